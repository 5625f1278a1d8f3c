import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { CONFIRMED, startSystem, UNREACHED_MS } from './simulatedSystem.js';

// The simulator numbers a body, then its filter, thermostat and sources. Every source starts enabled.
const POOL_HEATERS_BY_ID = { 3: 'thermostat', 4: 'gas', 5: 'heatPump', 6: 'solar' };
const GAS_MIN_SPEED = 80;
const TRAILING_TELEMETRY = { quirks: { telemetryLagMs: UNREACHED_MS }, timing: { telemetryLagMs: UNREACHED_MS } };

function startHeatedSystem(testContext, { pool, airTemp, ...systemOptions } = {}) {
    const model = new PoolModel({ heatSources: ['heater', 'heatpump', 'solar'], airTemp });
    model.setBody('pool', pool);
    return startSystem(testContext, { model, ...systemOptions });
}

function getEnabledWrites(system) {
    return system
        .getRequests('SetHeaterEnable')
        .map(({ values: [, id, value] }) => `${POOL_HEATERS_BY_ID[id]}=${value}`);
}

test('a mode enables its source, disables the others and then enables the thermostat', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'solar' } });
    await system.confirmChange('pool', { heaterMode: 'heatpump' });
    assert.deepEqual(getEnabledWrites(system), ['heatPump=1', 'solar=0', 'thermostat=1']);
});

test('mode off disables only the thermostat', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'solar' } });
    await system.confirmChange('pool', { heaterMode: 'off' });
    assert.deepEqual(getEnabledWrites(system), ['thermostat=0']);
});

test('sources that already give the requested mode are left alone', async (t) => {
    const system = await startHeatedSystem(t);
    await system.confirmChange('pool', { heaterMode: 'heater' });
    assert.deepEqual(getEnabledWrites(system), ['thermostat=1']);
});

for (const heaterMode of ['off', 'heater']) {
    test(`nativeHeaterMode restores the exact combination of sources behind mode ${heaterMode}`, async (t) => {
        const system = await startHeatedSystem(t);
        await system.confirmChange('pool', { heaterMode });
        const { nativeHeaterMode } = system.getTarget('pool');
        await system.confirmChange('pool', { heaterMode: 'solar' });
        await system.confirmChange('pool', { heaterMode, nativeHeaterMode });
        assert.equal(system.getTarget('pool').nativeHeaterMode, nativeHeaterMode);
    });
}

test('a nativeHeaterMode that contradicts the requested mode is ignored', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'heater' } });
    await system.confirmChange('pool', {
        heaterMode: 'off',
        nativeHeaterMode: system.getTarget('pool').nativeHeaterMode,
    });
    assert.deepEqual(getEnabledWrites(system), ['thermostat=0']);
});

test('bodies that share a heater keep their own mode and setpoint', async (t) => {
    const system = await startHeatedSystem(t);
    await system.confirmChange('spa', { heaterMode: 'heatpump', setpoint: 100 });
    const { heaterMode, setpoint } = system.getTarget('pool');
    assert.deepEqual({ heaterMode, setpoint }, { heaterMode: 'off', setpoint: 84 });
});

for (const [description, heatSources, changes] of [
    ['a mode whose source is not installed', ['heater'], { heaterMode: 'solar' }],
    ['a setpoint for a body without a heater', [], { setpoint: 80 }],
]) {
    test(`${description} is refused`, async (t) => {
        const system = await startSystem(t, { model: new PoolModel({ heatSources }) });
        assert.deepEqual(await system.submitChange('pool', changes).outcome, {
            result: 'failed',
            code: 'controller_refused',
        });
    });
}

test('a setpoint is written in whole °F to a metric controller', async (t) => {
    const system = await startSystem(t, { model: new PoolModel({ unit: 'C' }) });
    await system.confirmChange('spa', { setpoint: 101 });
    assert.deepEqual(system.getWrittenValues('SetUIHeaterCmd'), [101]);
    assert.equal(system.session.snapshot.tempUnit, 'F');
});

test('a setpoint is clamped to the limits of its body', async (t) => {
    const system = await startSystem(t, { quirks: { minSetpoint: 55, maxSetpoint: 90 } });
    await system.submitChange('pool', { setpoint: 104 }).sent;
    await system.submitChange('pool', { setpoint: 40 }).sent;
    assert.deepEqual(system.getWrittenValues('SetUIHeaterCmd'), [90, 55]);
});

test('rapid setpoint steps are merged into one write', async (t) => {
    const system = await startSystem(t);
    const outcomes = [85, 86, 87].map((setpoint) => system.submitChange('pool', { setpoint }).outcome);
    const replaced = { ...CONFIRMED, replaced: true };
    assert.deepEqual(await Promise.all(outcomes), [replaced, replaced, CONFIRMED]);
    assert.deepEqual(system.getWrittenValues('SetUIHeaterCmd'), [87]);
});

test('in solar mode a setpoint is also written to the solar target', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'solar' } });
    await system.confirmChange('pool', { setpoint: 80 });
    assert.deepEqual(system.getWrittenValues('SetUISolarSetPointCmd'), [80]);
});

test('in other modes the solar target is left alone', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'heater' } });
    await system.confirmChange('pool', { setpoint: 80 });
    assert.deepEqual(system.getRequests('SetUISolarSetPointCmd'), []);
});

test('a body with heat enabled starts at the minimum speed of its source', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'heater' } });
    await system.confirmChange('pool', { on: true });
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [GAS_MIN_SPEED]);
});

for (const [description, systemOptions, expectedSpeeds] of [
    ['raises a slow filter to the minimum speed of the source', { pool: { on: true } }, [GAS_MIN_SPEED]],
    ['leaves a filter alone that is fast enough', { pool: { on: true }, quirks: { initialPumpSpeed: 90 } }, []],
    ['does not start a filter that is off', {}, []],
    ['does not take over a filter that freeze protection runs', { airTemp: 30 }, []],
]) {
    test(`enabling heat ${description}`, async (t) => {
        const system = await startHeatedSystem(t, systemOptions);
        await system.confirmChange('pool', { heaterMode: 'heater' });
        assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), expectedSpeeds);
    });
}

test('enabling heat does not restart a filter that was stopped at the panel since the last poll', async (t) => {
    const system = await startHeatedSystem(t, { pool: { on: true }, timing: { pollIntervalMs: UNREACHED_MS } });
    system.model.setBody('pool', { on: false });
    await system.confirmChange('pool', { heaterMode: 'heater' });
    assert.deepEqual(system.getRequests('SetUIEquipmentCmd'), []);
});

test('enabling heat writes nothing if service mode began since the last poll', async (t) => {
    const system = await startHeatedSystem(t, { timing: { pollIntervalMs: UNREACHED_MS } });
    system.model.setServiceMode(true);
    const outcome = await system.submitChange('pool', { on: true, heaterMode: 'heater' }).outcome;
    assert.deepEqual(outcome, { result: 'failed', code: 'service_mode' });
    assert.deepEqual(getEnabledWrites(system), []);
});

test('enabling heat does not restart a filter whose stop telemetry does not show yet', async (t) => {
    const system = await startHeatedSystem(t, { pool: { on: true }, ...TRAILING_TELEMETRY });
    await system.submitChange('pool', { on: false }).sent;
    await system.submitChange('pool', { heaterMode: 'heater' }).sent;
    assert.equal(system.model.isBodyOn('pool'), false);
});

test('enabling pool heat does not take the pump from a spa whose start telemetry does not show yet', async (t) => {
    const system = await startHeatedSystem(t, { pool: { on: true }, ...TRAILING_TELEMETRY });
    await system.submitChange('spa', { on: true }).sent;
    await system.submitChange('pool', { heaterMode: 'heater' }).sent;
    assert.equal(system.model.isCirculating('spa'), true);
});

test('a mode that telemetry does not show yet is reversed in full', async (t) => {
    const system = await startHeatedSystem(t, { pool: { heaterMode: 'heater' }, ...TRAILING_TELEMETRY });
    await system.submitChange('pool', { heaterMode: 'solar' }).sent;
    await system.submitChange('pool', { heaterMode: 'heater' }).sent;
    assert.equal(system.model.getBody('pool').heaterMode, 'heater');
});

test('a mode that telemetry does not show yet sets the start speed', async (t) => {
    const system = await startHeatedSystem(t, TRAILING_TELEMETRY);
    await system.submitChange('pool', { heaterMode: 'heater' }).sent;
    await system.submitChange('pool', { on: true }).sent;
    assert.deepEqual(system.getWrittenValues('SetUIEquipmentCmd'), [GAS_MIN_SPEED]);
});
