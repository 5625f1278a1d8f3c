import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { AQUA_CONNECT, interceptPress, NO_PRESS_TIMEOUTS, OK, startReadyPanel } from './panelSession.js';

function startWithPool(testContext, pool, { heatSources, ...options } = {}) {
    return startReadyPanel(testContext, { link: AQUA_CONNECT, pool: { heatSources, bodies: { pool } }, ...options });
}

function startInManualOff(testContext) {
    const bodies = {
        pool: { on: true, heaterMode: 'heater', setpoint: 66 },
        spa: { heaterMode: 'heater', setpoint: 102 },
    };
    return startReadyPanel(testContext, {
        link: AQUA_CONNECT,
        pool: { bodies },
        prepare: ({ panel }) => panel.pressKey('heater'),
    });
}

for (const heatSources of [[], ['heatpump'], ['solar'], ['heater', 'solar', 'heatpump']]) {
    test(`offers only the modes of the fitted sources [${heatSources}]`, async (testContext) => {
        const { getBody } = await startWithPool(testContext, {}, { heatSources });
        assert.deepEqual(getBody('pool').heaterModes, heatSources.length > 0 ? ['off', ...heatSources] : []);
    });
}

test('a setpoint for a body whose mode is off is only remembered', async (testContext) => {
    const { panel, getBody, changeBody, reconnect } = await startWithPool(testContext, {});
    assert.deepEqual(await changeBody('pool', { setpoint: 88 }), OK);
    await reconnect();
    assert.equal(getBody('pool').setpoint, 88);
    assert.deepEqual(panel.pressedKeys, []);
});

test('a setpoint is not written to an item that was turned off unseen', async (testContext) => {
    const { panel, changeBody } = await startWithPool(testContext, { heaterMode: 'heater' });
    panel.heaters.getItem('Pool Heater1').degrees = null;
    assert.deepEqual(await changeBody('pool', { setpoint: 88 }), OK);
    assert.deepEqual(panel.adjustments, []);
});

test('heater off is checked on the panel even if the cache says off', async (testContext) => {
    const { panel, changeBody, listAdjustments } = await startWithPool(testContext, {});
    panel.heaters.getItem('Pool Heater1').degrees = 65;
    assert.deepEqual(await changeBody('pool', { heaterMode: 'off' }), OK);
    assert.deepEqual(listAdjustments(), ['Pool Heater1 Off']);
});

test('heater on with no known setpoint stops at the minimum', async (testContext) => {
    const { changeBody, listAdjustments } = await startWithPool(testContext, {});
    assert.deepEqual(await changeBody('pool', { heaterMode: 'heater' }), OK);
    assert.deepEqual(listAdjustments(), ['Pool Heater1 65°F']);
});

test('heater on restores the number that heater off remembered', async (testContext) => {
    const { model, changeBody } = await startWithPool(testContext, { heaterMode: 'heater', setpoint: 68 });
    await changeBody('pool', { heaterMode: 'off' });
    assert.deepEqual(await changeBody('pool', { heaterMode: 'heater' }), OK);
    assert.equal(model.getBody('pool').setpoint, 68);
});

for (const [title, pool, changes, expectedKey] of [
    ['Off to 104 °F', {}, { heaterMode: 'heater', setpoint: 104 }, 'plus'],
    ['104 °F to Off', { heaterMode: 'heater', setpoint: 104 }, { heaterMode: 'off' }, 'minus'],
]) {
    test(`goes from ${title} the long way round, without the Heater1 key`, async (testContext) => {
        const { panel, changeBody } = await startWithPool(testContext, pool);
        assert.deepEqual(await changeBody('pool', changes), OK);
        assert.deepEqual(
            panel.pressedKeys.filter((key) => key !== 'menu' && key !== 'right'),
            Array(40).fill(expectedKey),
        );
    });
}

test('turning everything off stops the pump first and never writes the restored setpoint', async (testContext) => {
    const { panel, changeBody, listAdjustments } = await startWithPool(testContext, {
        on: true,
        heaterMode: 'heater',
        setpoint: 66,
    });
    assert.deepEqual(await changeBody('pool', { on: false, heaterMode: 'off', setpoint: 90 }), OK);
    assert.equal(panel.pressedKeys[0], 'filter');
    assert.deepEqual(listAdjustments(), ['Pool Heater1 65°F', 'Pool Heater1 Off']);
});

test('the heater is turned off even if the pump cannot be', async (testContext) => {
    const pool = { on: true, heaterMode: 'heater', setpoint: 80 };
    const { model, panel, changeBody, waitForQueue } = await startWithPool(testContext, pool, {
        timing: NO_PRESS_TIMEOUTS,
    });
    interceptPress(panel, 'filter', 1, () => 0);
    changeBody('pool', { on: false, heaterMode: 'off' });
    await waitForQueue();
    assert.deepEqual([model.isBodyOn('pool'), model.getBody('pool').heaterMode], [true, 'off']);
});

test('a body is turned on only after its setpoint has been lowered', async (testContext) => {
    const { panel, changeBody } = await startWithPool(testContext, { heaterMode: 'heater', setpoint: 90 });
    assert.deepEqual(await changeBody('pool', { on: true, setpoint: 88 }), OK);
    assert.equal(panel.pressedKeys.indexOf('filter'), panel.pressedKeys.length - 1);
});

test('a change of source turns the old one off before the new one on', async (testContext) => {
    const { changeBody, listAdjustments } = await startWithPool(
        testContext,
        { heaterMode: 'solar', setpoint: 65 },
        { heatSources: ['heatpump', 'solar'] },
    );
    assert.deepEqual(await changeBody('pool', { heaterMode: 'heatpump' }), OK);
    assert.deepEqual(listAdjustments(), ['Pool Solar Off', 'Pool Heat Pump 65°F']);
});

test('nativeHeaterMode restores a second source with its own number', async (testContext) => {
    const { panel, getBody, changeBody } = await startWithPool(
        testContext,
        { heaterMode: 'heater', setpoint: 66 },
        {
            heatSources: ['heater', 'solar'],
            prepare: (simulator) => Object.assign(simulator.panel.heaters.getItem('Pool Solar'), { degrees: 68 }),
        },
    );
    const { heaterMode, nativeHeaterMode } = getBody('pool');
    const listPoolDegrees = () => ['Pool Heater1', 'Pool Solar'].map((label) => panel.heaters.getItem(label).degrees);
    await changeBody('pool', { heaterMode: 'off' });
    assert.deepEqual(listPoolDegrees(), [null, null]);
    await changeBody('pool', { heaterMode, nativeHeaterMode });
    assert.deepEqual(listPoolDegrees(), [66, 68]);
});

test('heater off under Manual Off leaves the override in place', async (testContext) => {
    const { panel, changeBody } = await startInManualOff(testContext);
    assert.deepEqual(await changeBody('spa', { heaterMode: 'off', setpoint: 99 }), OK);
    assert.deepEqual(panel.adjustments, []);
});

test('heater on under Manual Off lowers the hidden numbers and keeps the other body off', async (testContext) => {
    const { getBody, changeBody, listAdjustments } = await startInManualOff(testContext);
    assert.deepEqual(await changeBody('spa', { heaterMode: 'heater', setpoint: 101 }), OK);
    assert.deepEqual(listAdjustments(), [
        'Pool Heater1 66°F',
        'Pool Heater1 65°F',
        'Pool Heater1 Off',
        'Spa Heater1 101°F',
    ]);
    assert.deepEqual([getBody('pool').heaterMode, getBody('pool').setpoint], ['off', 66]);
});

test('the other body is kept off even if the command is replaced just after Manual Off ended', async (testContext) => {
    const { model, panel, changeBody } = await startInManualOff(testContext);
    interceptPress(panel, 'plus', 1, () => {
        changeBody('spa', { heaterMode: 'off' });
    });
    await changeBody('spa', { heaterMode: 'heater' });
    assert.deepEqual(
        model.bodies.map(({ heaterMode }) => heaterMode),
        ['off', 'off'],
    );
});

test('reads the hidden numbers once Manual Off lapses', async (testContext) => {
    const { panel, getBody } = await startInManualOff(testContext);
    assert.equal(getBody('spa').heaterMode, 'off');
    panel.pressKey('heater');
    await waitUntil(() => getBody('spa').heaterMode === 'heater');
    assert.equal(getBody('spa').setpoint, 102);
});
