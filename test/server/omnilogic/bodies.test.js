import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { waitUntil } from '../../support/waitUntil.js';
import { CONFIRMED, startSystem, TIMED_OUT, UNREACHED_MS } from './simulatedSystem.js';

const START_SPEED_CASES = [
    ['its last speed', { initialPumpSpeed: 65 }, 65],
    ['its maximum when the last speed is below its minimum', { initialPumpSpeed: 12 }, 100],
    [
        'its maximum, not 1 %, even when 1 % is the last speed and is allowed',
        { initialPumpSpeed: 1, minPumpSpeed: 0 },
        100,
    ],
    ['100 % when it has a single speed', { filterType: 'FMT_SINGLE_SPEED' }, 100],
    ['50 % when it has two speeds and last ran at the lower', { filterType: 'FMT_DUAL_SPEED' }, 50],
];

for (const [description, quirks, expectedSpeed] of START_SPEED_CASES) {
    test(`a body's filter starts at ${description}`, async (t) => {
        const system = await startSystem(t, { quirks });
        await system.confirmChange('pool', { on: true });
        assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [expectedSpeed]);
    });
}

test('a body is turned off with speed 0', async (t) => {
    const system = await startSystem(t);
    await system.confirmChange('spa', { on: true });
    await system.confirmChange('spa', { on: false });
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [50, 0]);
});

test('priming confirms an on command', async (t) => {
    const system = await startSystem(t, { quirks: { primingMs: UNREACHED_MS } });
    assert.deepEqual(await system.submitChange('pool', { on: true }).outcome, CONFIRMED);
});

test('an on command during priming does not adopt the priming speed', async (t) => {
    const system = await startSystem(t, { quirks: { primingMs: UNREACHED_MS } });
    await system.confirmChange('pool', { on: true });
    await system.confirmChange('pool', { on: true });
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [50, 50]);
});

test('a valve change confirms an on command before the body circulates', async (t) => {
    const system = await startSystem(t, { quirks: { valveChangeMs: UNREACHED_MS } });
    await system.confirmChange('spa', { on: true });
    assert.equal(system.getTarget('spa').circulating, false);
});

test('a heater cool-down confirms an off command', async (t) => {
    const system = await startSystem(t, { quirks: { heaterCoolDownMs: UNREACHED_MS } });
    await system.confirmChange('spa', { on: true });
    assert.deepEqual(await system.submitChange('spa', { on: false }).outcome, CONFIRMED);
});

test('turning on the spa pauses a running pool that shares its pump', async (t) => {
    const system = await startSystem(t);
    await system.confirmChange('pool', { on: true });
    await system.confirmChange('spa', { on: true });
    const { on, paused, circulating, waterTemp } = system.getTarget('pool');
    assert.deepEqual(
        { on, paused, circulating, waterTemp },
        { on: false, paused: true, circulating: false, waterTemp: null },
    );
});

test('turning on a paused pool takes the pump back from the spa', async (t) => {
    const system = await startSystem(t);
    await system.confirmChange('pool', { on: true });
    await system.confirmChange('spa', { on: true });
    await system.confirmChange('pool', { on: true });
    assert.equal(system.getTarget('spa').on, false);
});

test('bodies with their own pumps circulate together', async (t) => {
    const system = await startSystem(t, { model: new PoolModel({ sharedEquipment: false }) });
    await system.confirmChange('spa', { on: true });
    await system.confirmChange('pool', { on: true });
    assert.deepEqual(
        system.session.snapshot.bodies.map((body) => body.circulating),
        [true, true],
    );
});

test('a change made by the panel after a command is shown and not undone', async (t) => {
    const system = await startSystem(t, { timing: { telemetryLagMs: UNREACHED_MS } });
    await system.confirmChange('pool', { on: true });
    system.model.setBody('pool', { on: false });
    await system.waitForPolls(2);
    assert.equal(system.getTarget('pool').on, false);
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [50]);
});

test('a write that is acknowledged and ignored times out', async (t) => {
    const system = await startSystem(t, { timing: { commandTimeoutMs: 150, telemetryLagMs: UNREACHED_MS } });
    system.simulator.faults.dropCommands = true;
    assert.deepEqual(await system.submitChange('pool', { on: true }).outcome, TIMED_OUT);
});

test('a body that freeze protection runs is shown as on, with the reason', async (t) => {
    const system = await startSystem(t, { model: new PoolModel({ airTemp: 30 }) });
    const { on, freezeProtected } = system.getTarget('pool');
    assert.deepEqual([on, freezeProtected, system.session.snapshot.freezeProtection], [true, true, true]);
});

test('a body that freeze protection runs cannot be turned off', async (t) => {
    const system = await startSystem(t, { model: new PoolModel({ airTemp: 30 }) });
    assert.throws(() => system.submitChange('pool', { on: false }), { code: 'freeze_protection' });
});

test('a command in service mode is refused and not sent afterwards', async (t) => {
    const system = await startSystem(t);
    system.model.setServiceMode(true);
    await waitUntil(() => system.session.snapshot.serviceMode);
    assert.throws(() => system.submitChange('pool', { on: true }), { code: 'service_mode' });
    system.model.setServiceMode(false);
    await system.waitForPolls(2);
    assert.deepEqual(system.getRequests('SetUIEquipmentCmd'), []);
});
