import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { AQUA_CONNECT, interceptPress, NO_PRESS_TIMEOUTS, OK, startPanel, startReadyPanel } from './panelSession.js';

function startHeatedSpa(testContext, { setpoint = 100, isPoolOn = false, ...options } = {}) {
    const bodies = { pool: { on: isPoolOn }, spa: { heaterMode: 'heater', setpoint } };
    return startReadyPanel(testContext, { link: AQUA_CONNECT, pool: { bodies }, ...options });
}

test('comes online before pressing a key', async (testContext) => {
    const { session, panel } = await startPanel(testContext);
    await once(session, 'snapshot');
    assert.deepEqual(panel.pressedKeys, []);
});

test('a command queued behind the first read is told to wait', async (testContext) => {
    const { panel, changeBody } = await startPanel(testContext);
    const onProgress = testContext.mock.fn();
    const outcome = await new Promise((resolve) => {
        interceptPress(panel, 'right', 1, () => resolve(changeBody('pool', { on: true }, onProgress)));
    });
    assert.deepEqual(outcome, OK);
    assert.ok(onProgress.mock.callCount() > 0);
    assert.equal(panel.pressedKeys.at(-1), 'filter');
});

test('a setpoint change reports progress', async (testContext) => {
    const { changeBody } = await startHeatedSpa(testContext);
    const onProgress = testContext.mock.fn();
    await changeBody('spa', { setpoint: 101 }, onProgress);
    assert.ok(onProgress.mock.callCount() > 0);
});

test('reads the setpoints again after the refresh interval', async (testContext) => {
    const { panel, getBody } = await startHeatedSpa(testContext, { timing: { setpointRefreshIntervalMs: 300 } });
    panel.heaters.getItem('Spa Heater1').degrees = 90;
    await waitUntil(() => getBody('spa').setpoint === 90);
    assert.deepEqual(panel.adjustments, []);
});

test('leaves the menu of a panel with an extra Maintenance menu', async (testContext) => {
    const { panel } = await startHeatedSpa(testContext, { quirks: { hasMaintenanceMenu: true } });
    assert.equal(panel.menus.isOpen, false);
});

test('presses nothing while a person has a menu open on a page that is also an idle page', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext, { timing: { busyDisplayTimeoutMs: 50 } });
    ['menu', 'right', 'right', 'right', 'right', 'right'].forEach((key) => panel.pressKey(key));
    assert.equal(panel.menus.item.label, 'Pool Chlorinator');
    assert.equal((await changeBody('spa', { setpoint: 101 })).code, 'controller_busy');
    assert.deepEqual(panel.pressedKeys, []);
});

test('starts once the menu that a person left open has timed out', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext);
    panel.pressKey('menu');
    const closeMenuOnce = testContext.mock.fn(
        () => {},
        () => panel.menus.closeMenu(),
        { times: 1 },
    );
    assert.deepEqual(await changeBody('spa', { setpoint: 101 }, closeMenuOnce), OK);
});

test('does not step the pump speed just after the filter has started', async (testContext) => {
    const { changeBody, listAdjustments } = await startHeatedSpa(testContext, {
        quirks: { speedSelectionMs: 100 },
        timing: { speedSelectionMs: 120 },
    });
    await changeBody('spa', { on: true });
    assert.deepEqual(await changeBody('spa', { setpoint: 101 }), OK);
    assert.deepEqual(listAdjustments(), ['Spa Heater1 101°F']);
});

test('starts no walk during a valve pause, which ends with a filter start', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext, { isPoolOn: true, quirks: { valvePauseMs: 150 } });
    let wasPausedAtPress;
    interceptPress(panel, 'menu', 1, () => {
        wasPausedAtPress = panel.circulation.isPaused;
    });
    await changeBody('spa', { on: true });
    await changeBody('spa', { setpoint: 101 });
    assert.equal(wasPausedAtPress, false);
});

for (const [title, interrupt, expectedCode] of [
    ['a person moves to another item', ({ panel }) => panel.pressKey('right'), 'controller_busy'],
    ['a person steps the other way', ({ panel }) => panel.pressKey('minus'), 'controller_busy'],
    ['a person forces the heater off', ({ panel }) => panel.pressKey('heater'), 'controller_busy'],
    ['the menu closes', ({ panel }) => panel.menus.closeMenu(), 'controller_busy'],
    ['a timer starts the filter', ({ model }) => model.setBody('pool', { on: true }), 'controller_busy'],
    ['service mode begins', ({ model }) => model.setServiceMode(true), 'service_mode'],
]) {
    test(`stops stepping when ${title}`, async (testContext) => {
        const fixture = await startHeatedSpa(testContext, {
            timing: { ...NO_PRESS_TIMEOUTS, speedSelectionMs: 60_000 },
        });
        interceptPress(fixture.panel, 'plus', 2, () => {
            interrupt(fixture);
            return 0;
        });
        assert.equal((await fixture.changeBody('spa', { setpoint: 104 })).code, expectedCode);
        assert.equal(fixture.panel.pressedKeys.filter((key) => key === 'plus').length, 2);
    });
}

test('gives up and leaves the menu when Plus has no effect', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext, { timing: NO_PRESS_TIMEOUTS });
    panel.options.countKeyEffects = (key) => (key === 'plus' ? 0 : 1);
    assert.equal((await changeBody('spa', { setpoint: 101 })).code, 'controller_timeout');
    assert.equal(panel.pressedKeys.filter((key) => key === 'plus').length, 3);
    assert.equal(panel.menus.isOpen, false);
});

test('repeats the step to Off only after Left and Right have shown that it was lost', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext, { setpoint: 65, timing: NO_PRESS_TIMEOUTS });
    interceptPress(panel, 'minus', 1, () => 0);
    assert.deepEqual(await changeBody('spa', { heaterMode: 'off' }), OK);
    assert.match(panel.pressedKeys.join(' '), /^menu right minus left right minus menu/);
});

test('steps back down if the panel takes one Minus as two and passes Off', async (testContext) => {
    const { model, panel, changeBody } = await startHeatedSpa(testContext, { setpoint: 65 });
    interceptPress(panel, 'minus', 1, () => 2);
    assert.deepEqual(await changeBody('spa', { heaterMode: 'off' }), OK);
    assert.equal(model.getBody('spa').heaterMode, 'off');
});

test('a replaced command stops stepping and leaves the menu before its successor starts', async (testContext) => {
    const { panel, changeBody } = await startHeatedSpa(testContext);
    interceptPress(panel, 'plus', 1, () => {
        changeBody('spa', { setpoint: 99 });
    });
    assert.deepEqual(await changeBody('spa', { setpoint: 104 }), { ...OK, replaced: true });
    const exitKeys = 'menu menu menu menu right';
    assert.equal(panel.pressedKeys.join(' '), `menu right plus ${exitKeys} menu right minus minus ${exitKeys}`);
});

test('refuses a change to an item that no longer exists, and drops its mode', async (testContext) => {
    const { panel, getBody, changeBody } = await startHeatedSpa(testContext);
    panel.heaters.items.shift();
    assert.equal((await changeBody('spa', { setpoint: 101 })).code, 'controller_refused');
    await waitUntil(() => getBody('spa').heaterModes.length === 0);
    assert.deepEqual(panel.adjustments, []);
});

test('a later poll leaves a menu that the walk could not', async (testContext) => {
    const { simulator, panel, changeBody, waitForSetpoints } = await startHeatedSpa(testContext, {
        timing: NO_PRESS_TIMEOUTS,
    });
    interceptPress(panel, 'plus', 1, () => {
        simulator.faults.dropCommands = true;
    });
    await changeBody('spa', { setpoint: 101 });
    assert.equal(panel.menus.isOpen, true);
    simulator.faults.dropCommands = false;
    await waitForSetpoints();
    assert.equal(panel.menus.isOpen, false);
});

test('does not report the heater as off after the link dropped on the press that turned it on', async (testContext) => {
    const { simulator, session, panel, changeBody } = await startReadyPanel(testContext);
    interceptPress(panel, 'plus', 1, () => {
        simulator.powerOff();
    });
    await changeBody('spa', { heaterMode: 'heater', setpoint: 100 });
    panel.menus.closeMenu();
    const [[firstSnapshot]] = await Promise.all([once(session, 'snapshot'), simulator.powerOn()]);
    assert.equal(firstSnapshot.bodies[1].heaterMode, 'heater');
});
