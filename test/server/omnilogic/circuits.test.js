import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { CONFIRMED, startSystem, TIMED_OUT, UNREACHED_MS } from './simulatedSystem.js';

const LIGHT = 'Pool Light';
const SHOW_NUMBERS = { emerald: 5, flamingo: 8 };
const SLOW_LIGHTS = { lightWhiteMs: UNREACHED_MS, lightChangeMs: UNREACHED_MS, lightCoolDownMs: UNREACHED_MS };

/** Returns a system whose light shows white until `simulator.finishTransitions()` is called. */
async function startWithBusyLight(testContext, timing) {
    const system = await startSystem(testContext, { quirks: SLOW_LIGHTS, timing });
    system.model.setCircuit(LIGHT, { on: true });
    await waitUntil(() => system.getTarget(LIGHT).on);
    return system;
}

for (const [description, name] of [
    ['a backyard relay', 'Path Lights'],
    ['a valve actuator', 'Spa Jets'],
    ['a colour light', LIGHT],
]) {
    test(`${description} is switched with 1 and 0`, async (t) => {
        const system = await startSystem(t);
        await system.confirmChange(name, { on: true });
        await system.confirmChange(name, { on: false });
        assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [1, 0]);
    });
}

test('a pump circuit starts at its last speed', async (t) => {
    const system = await startSystem(t, { quirks: { initialPumpSpeed: 70 } });
    await system.confirmChange('Cleaner', { on: true });
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [70]);
});

test('a pump circuit whose last speed is 1 % starts at its maximum', async (t) => {
    const system = await startSystem(t, { quirks: { initialPumpSpeed: 1, minPumpSpeed: 0 } });
    await system.confirmChange('Cleaner', { on: true });
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [100]);
});

test('a theme turns the light on without a separate write', async (t) => {
    const system = await startSystem(t);
    await system.confirmChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    assert.deepEqual(system.getRequests('SetUIEquipmentCmd'), []);
});

test('a theme keeps the current speed and brightness', async (t) => {
    const system = await startSystem(t, { quirks: { initialShowSpeed: 7, initialBrightness: 0 } });
    await system.confirmChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    const [, , show, speed, brightness] = system.getRequests('SetStandAloneLightShow')[0].values;
    assert.deepEqual({ show, speed, brightness }, { show: SHOW_NUMBERS.emerald, speed: 7, brightness: 0 });
});

test('a theme is sent under the number that the light model uses', async (t) => {
    const system = await startSystem(t, { quirks: { lightType: 'COLOR_LOGIC_4_0' } });
    await system.confirmChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    assert.deepEqual(system.getWrittenValues('SetStandAloneLightShow'), [3]);
});

test('a theme that the light lacks is refused', async (t) => {
    const system = await startSystem(t);
    const outcome = await system.submitChange(LIGHT, { on: true, colorTheme: 'Disco Tech' }).outcome;
    assert.deepEqual(outcome, { result: 'failed', code: 'controller_refused' });
});

test('each light command is confirmed when its transition begins', async (t) => {
    const system = await startSystem(t, { quirks: SLOW_LIGHTS });
    for (const changes of [{ on: true }, { on: true, colorTheme: 'Emerald' }, { on: false }]) {
        assert.deepEqual(await system.submitChange(LIGHT, changes).outcome, CONFIRMED);
        system.simulator.finishTransitions();
    }
});

test('a command for a busy light is sent only once the light is ready', async (t) => {
    const system = await startWithBusyLight(t);
    const { outcome } = system.submitChange(LIGHT, { on: false });
    await system.waitForPolls(2);
    assert.deepEqual(system.getRequests('SetUIEquipmentCmd'), []);
    system.simulator.finishTransitions();
    assert.deepEqual(await outcome, CONFIRMED);
});

test('a command for a busy light reports progress once', async (t) => {
    const system = await startWithBusyLight(t);
    const reportedTimeouts = [];
    system.submitChange(LIGHT, { on: false }, (timeoutMs) => reportedTimeouts.push(timeoutMs));
    await system.waitForPolls(3);
    assert.deepEqual(reportedTimeouts, [90_000]);
});

test('a busy light does not block other commands', async (t) => {
    const system = await startWithBusyLight(t);
    system.submitChange(LIGHT, { on: false });
    assert.deepEqual(await system.submitChange('Waterfall', { on: true }).outcome, CONFIRMED);
});

test('only the newest command for a busy light is sent', async (t) => {
    const system = await startWithBusyLight(t);
    await system.submitChange(LIGHT, { on: true, colorTheme: 'Emerald' }).sent;
    const { outcome } = system.submitChange(LIGHT, { on: true, colorTheme: 'Flamingo' });
    system.simulator.finishTransitions();
    await outcome;
    assert.deepEqual(system.getWrittenValues('SetStandAloneLightShow'), [SHOW_NUMBERS.flamingo]);
});

test('a plain on command does not discard a theme that waits for a busy light', async (t) => {
    const system = await startWithBusyLight(t, { busyLightTimeoutMs: 10_000 });
    const themeCommand = system.submitChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    await system.confirmChange(LIGHT, { on: true });
    system.simulator.finishTransitions();
    assert.deepEqual(await themeCommand.outcome, CONFIRMED);
});

test('a command that timed out while the light was busy is never sent', async (t) => {
    const system = await startWithBusyLight(t, { busyLightTimeoutMs: 30 });
    assert.deepEqual(await system.submitChange(LIGHT, { on: false }).outcome, TIMED_OUT);
    system.simulator.finishTransitions();
    await system.waitForPolls(2);
    assert.deepEqual(system.getRequests('SetUIEquipmentCmd'), []);
});

test('service mode discards a command that waits for a busy light', async (t) => {
    const system = await startWithBusyLight(t);
    const { sent, outcome } = system.submitChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    await sent;
    system.model.setServiceMode(true);
    system.simulator.finishTransitions();
    assert.deepEqual(await outcome, { result: 'failed', code: 'service_mode' });
    system.model.setServiceMode(false);
    await system.waitForPolls(2);
    assert.deepEqual(system.getRequests('SetStandAloneLightShow'), []);
});

test('a command is repeated if the light became busy between the last poll and the write', async (t) => {
    const system = await startSystem(t, { quirks: SLOW_LIGHTS, timing: { pollIntervalMs: UNREACHED_MS } });
    system.model.setCircuit(LIGHT, { on: true });
    const { sent, outcome } = system.submitChange(LIGHT, { on: true, colorTheme: 'Emerald' });
    await sent;
    system.simulator.finishTransitions();
    assert.deepEqual(await outcome, CONFIRMED);
});

test('a write that a ready light ignores is not repeated by later polls', async (t) => {
    const system = await startSystem(t);
    system.simulator.faults.dropCommands = true;
    await system.submitChange(LIGHT, { on: true }).sent;
    await system.waitForPolls(3);
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [1]);
});

test('an ignored write does not hold back the next command for that light', async (t) => {
    const system = await startSystem(t, { timing: { telemetryLagMs: 50 } });
    system.simulator.faults.dropCommands = true;
    await system.submitChange(LIGHT, { on: true }).sent;
    system.simulator.faults.dropCommands = false;
    assert.deepEqual(await system.submitChange(LIGHT, { on: true }).outcome, CONFIRMED);
});

test('trailing telemetry does not confirm an off command that follows an on command at once', async (t) => {
    const system = await startSystem(t, {
        quirks: { telemetryLagMs: 100, lightWhiteMs: 150 },
        timing: { telemetryLagMs: UNREACHED_MS },
    });
    await system.submitChange(LIGHT, { on: true }).sent;
    await system.confirmChange(LIGHT, { on: false });
    assert.equal(system.model.getCircuit(LIGHT).on, false);
});
