import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../common/durations.js';
import { waitUntil } from '../../support/waitUntil.js';
import { AQUA_CONNECT, interceptPress, NO_PRESS_TIMEOUTS, OK, RS485, startReadyPanel } from './panelSession.js';

const RUNNING_POOL = { bodies: { pool: { on: true } } };
const HEATING_POOL = { bodies: { pool: { on: true, heaterMode: 'heater' } } };

test('presses nothing when the LED already matches', async (testContext) => {
    const { panel, switchCircuit } = await startReadyPanel(testContext);
    assert.deepEqual(await switchCircuit('lights', false), OK);
    assert.deepEqual(panel.pressedKeys, []);
});

test('decides on fresh LEDs, not on the last poll', async (testContext) => {
    const { model, panel, switchCircuit } = await startReadyPanel(testContext, { link: AQUA_CONNECT });
    model.setCircuit(0, { on: true });
    assert.deepEqual(await switchCircuit('lights', true), OK);
    assert.deepEqual(panel.pressedKeys, []);
});

for (const [link, expectedPressCount] of [
    [AQUA_CONNECT, 2],
    [RS485, 5],
]) {
    test(`${link.name} stops after ${expectedPressCount} unanswered presses`, async (testContext) => {
        const { simulator, panel, switchCircuit, waitForQueue } = await startReadyPanel(testContext, {
            link,
            timing: NO_PRESS_TIMEOUTS,
        });
        simulator.faults.dropCommands = true;
        switchCircuit('lights', true);
        await waitForQueue();
        assert.equal(panel.pressedKeys.length, expectedPressCount);
    });
}

test('presses no more once the command has timed out', async (testContext) => {
    const { simulator, panel, switchCircuit, waitForPolls } = await startReadyPanel(testContext, {
        timing: { commandTimeoutMs: 100 },
    });
    simulator.faults.dropCommands = true;
    assert.deepEqual(await switchCircuit('lights', true), { result: 'timeout', code: 'controller_timeout' });
    await waitForPolls();
    assert.ok(panel.pressedKeys.length <= 1);
});

test('a command that replaces another waits for the effect of its press', async (testContext) => {
    const { model, panel, switchCircuit } = await startReadyPanel(testContext, { timing: { toggleTimeoutMs: 9000 } });
    interceptPress(panel, 'lights', 1, () => {
        switchCircuit('lights', false);
        setTimeout(() => panel.pressKey('lights'), 60);
        return 0;
    });
    assert.deepEqual(await switchCircuit('lights', true), { ...OK, replaced: true });
    assert.deepEqual(panel.pressedKeys, ['lights', 'lights']);
    assert.equal(model.circuits[0].on, false);
});

test('does not repeat a press once service mode has begun', async (testContext) => {
    const { model, panel, switchCircuit } = await startReadyPanel(testContext, { timing: NO_PRESS_TIMEOUTS });
    interceptPress(panel, 'lights', 1, () => model.setServiceMode(true));
    assert.equal((await switchCircuit('lights', true)).code, 'service_mode');
    assert.deepEqual(panel.pressedKeys, ['lights']);
});

test('lists no spa when the owner says that there is none', async (testContext) => {
    const { session } = await startReadyPanel(testContext, {
        pool: { bodyKinds: ['pool'] },
        options: { hasSpa: false },
    });
    assert.deepEqual(
        session.snapshot.bodies.map(({ kind }) => kind),
        ['pool'],
    );
    assert.equal(session.snapshot.sharedEquipment, false);
});

test('spa on selects the spa, then starts the filter', async (testContext) => {
    const { panel, changeBody } = await startReadyPanel(testContext);
    assert.deepEqual(await changeBody('spa', { on: true }), OK);
    assert.deepEqual(panel.pressedKeys, ['poolSpa', 'filter']);
});

test('spa on is confirmed during the valve pause without pressing Filter', async (testContext) => {
    const { panel, getBody, changeBody } = await startReadyPanel(testContext, {
        pool: RUNNING_POOL,
        quirks: { valvePauseMs: HOUR_MS },
    });
    assert.deepEqual(await changeBody('spa', { on: true }), OK);
    assert.equal(getBody('spa').circulating, false);
    assert.deepEqual(panel.pressedKeys, ['poolSpa']);
});

test('pool on takes the pump from a running spa', async (testContext) => {
    const { panel, getBody, changeBody } = await startReadyPanel(testContext, {
        pool: { bodies: { spa: { on: true } } },
    });
    assert.deepEqual(await changeBody('pool', { on: true }), OK);
    assert.equal(getBody('spa').on, false);
    assert.deepEqual(panel.pressedKeys, ['poolSpa']);
});

test('spa off on a panel without a pool stops the filter', async (testContext) => {
    const pool = { bodyKinds: ['spa'], bodies: { spa: { on: true } } };
    const { panel, changeBody } = await startReadyPanel(testContext, { link: AQUA_CONNECT, pool });
    assert.deepEqual(await changeBody('spa', { on: false }), OK);
    assert.deepEqual(panel.pressedKeys, ['filter']);
});

for (const wasPoolOn of [true, false]) {
    test(`spa off returns through spillover to the pool and leaves the filter ${wasPoolOn ? 'on' : 'off'} as it was`, async (testContext) => {
        const pool = { bodies: { pool: { on: wasPoolOn } } };
        const { model, panel, changeBody } = await startReadyPanel(testContext, {
            pool,
            quirks: { hasSpillover: true },
        });
        await changeBody('spa', { on: true });
        assert.deepEqual(await changeBody('spa', { on: false }), OK);
        assert.equal(panel.circulation.valvePosition, 'pool');
        assert.equal(model.isBodyOn('pool'), wasPoolOn);
    });
}

test('pool off leaves a running spa alone, and takes effect when the spa ends', async (testContext) => {
    const { model, changeBody } = await startReadyPanel(testContext, { pool: RUNNING_POOL });
    await changeBody('spa', { on: true });
    assert.deepEqual(await changeBody('pool', { on: false }), OK);
    assert.equal(model.isBodyOn('spa'), true);
    await changeBody('spa', { on: false });
    assert.equal(model.isBodyOn('pool'), false);
});

test('pool off waits for the valve pause to end before pressing Filter', async (testContext) => {
    const pool = { bodies: { spa: { on: true } } };
    const { panel, changeBody } = await startReadyPanel(testContext, { pool, quirks: { valvePauseMs: 150 } });
    let wasPausedAtPress;
    interceptPress(panel, 'filter', 1, () => {
        wasPausedAtPress = panel.circulation.isPaused;
    });
    await changeBody('spa', { on: false });
    assert.deepEqual(await changeBody('pool', { on: false }), OK);
    assert.equal(wasPausedAtPress, false);
});

test('pool off steps a two-speed pump through low speed', async (testContext) => {
    const { panel, changeBody } = await startReadyPanel(testContext, {
        pool: HEATING_POOL,
        quirks: { hasTwoSpeedPump: true },
    });
    assert.deepEqual(await changeBody('pool', { on: false }), OK);
    assert.deepEqual(panel.pressedKeys, ['filter', 'filter']);
});

test('a filter-off press is not repeated if the heater was lit', async (testContext) => {
    const { simulator, panel, changeBody, waitForQueue } = await startReadyPanel(testContext, {
        pool: HEATING_POOL,
        timing: NO_PRESS_TIMEOUTS,
    });
    simulator.faults.dropCommands = true;
    changeBody('pool', { on: false });
    await waitForQueue();
    assert.deepEqual(panel.pressedKeys, ['filter']);
});

async function startCoolDown(testContext) {
    const fixture = await startReadyPanel(testContext, { pool: HEATING_POOL, quirks: { coolDownMs: HOUR_MS } });
    const onProgress = testContext.mock.fn();
    const outcome = fixture.changeBody('pool', { on: false }, onProgress);
    await waitUntil(() => onProgress.mock.callCount() > 0);
    return { ...fixture, outcome };
}

test('pool off stays in progress until the heater has cooled down', async (testContext) => {
    const { panel, outcome } = await startCoolDown(testContext);
    panel.circulation.endCoolDown();
    assert.deepEqual(await outcome, OK);
});

test('a second pool off does not cut the cool-down short, even after a reconnect', async (testContext) => {
    const { panel, changeBody, reconnect, waitForQueue } = await startCoolDown(testContext);
    await reconnect();
    changeBody('pool', { on: false });
    await waitForQueue();
    assert.deepEqual(panel.pressedKeys, ['filter']);
});

test('pool on is refused during the cool-down', async (testContext) => {
    const { changeBody } = await startCoolDown(testContext);
    assert.equal((await changeBody('pool', { on: true })).code, 'controller_refused');
});

test("spa on is refused during the spa's cool-down, which the valve pause does not end", async (testContext) => {
    const { changeBody, getBody } = await startReadyPanel(testContext, { quirks: { coolDownMs: HOUR_MS } });
    await changeBody('spa', { on: true, heaterMode: 'heater', setpoint: 90 });
    await waitUntil(() => getBody('spa').heating);
    await changeBody('spa', { on: false });
    assert.equal((await changeBody('spa', { on: true })).code, 'controller_refused');
});

test('a filter-off press is not repeated once a freeze page has shown', async (testContext) => {
    const { model, panel, changeBody } = await startReadyPanel(testContext, {
        pool: RUNNING_POOL,
        timing: { toggleTimeoutMs: 0, minUnchangedReadings: 30 },
    });
    interceptPress(panel, 'filter', 1, () => model.setAirTemp(30));
    assert.equal((await changeBody('pool', { on: false })).code, 'freeze_protection');
    assert.deepEqual(panel.pressedKeys, ['filter']);
});
