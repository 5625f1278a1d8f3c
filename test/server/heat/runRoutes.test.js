import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTROLLER_FAMILIES } from '../../../common/enums.js';
import { assertApiError, assertIncludes, countParallelStatuses } from '../../support/assertions.js';
import { startHeatStack } from './heatStack.js';
import { SPA_AS_FOUND, SPA_HEATING } from './fixtures.js';

const SUCCESS = { result: 'ok', code: null };
const OFFLINE = { result: 'failed', code: 'controller_offline' };
const stack = await startHeatStack();

async function createTileHousehold() {
    const household = await stack.createHeatHousehold();
    const kiosk = await stack.linkKiosk(household.owner, household.pool);
    const { id } = await household.createSchedule({ showOnLock: true });
    const tapTile = (on) => kiosk.api.send('POST', '/lock/run', { type: 'heatSchedule', id, on });
    return { ...household, tapTile };
}

async function startRunByHand() {
    const household = await stack.createHeatHousehold();
    const schedule = await household.createSchedule();
    assert.deepEqual(await household.owner.api.post(`/heat-schedules/${schedule.id}/run`), SUCCESS);
    return { ...household, schedule, run: await household.waitForRun('heating') };
}

for (const family of CONTROLLER_FAMILIES) {
    test(`${family}: a scheduled run heats, becomes ready and switches off`, async () => {
        const { pool, createSchedule, waitForRun, ...household } = await stack.createHeatHousehold({ family });
        await pool.waitForBody('spa', ({ heaterModes }) => heaterModes.length > 0);
        await createSchedule();
        stack.setPoolTime('18:30');
        await household.waitForSpaEquipment(SPA_HEATING);
        assertIncludes(await household.waitForEntry('heat.start'), { source: 'schedule', result: 'ok' });
        pool.model.setBody('spa', { waterTemp: 98 });
        await waitForRun('ready');

        stack.setPoolTime('21:00');

        await household.waitForEntry('heat.end');
        assertIncludes(household.getSpaEquipment(), { on: false, heaterMode: 'off' });
    });
}

test('a run started by hand shows its progress', async () => {
    const { pool, schedule, getSchedule } = await startRunByHand();
    await pool.waitForBody('spa', ({ heatRun }) => heatRun.startTemp === 68);
    pool.model.setBody('spa', { waterTemp: 90 });
    const { heatRun } = await pool.waitForBody('spa', (body) => body.heatRun.progress > 0);
    assertIncludes(heatRun, { scheduleId: schedule.id, startedBy: 'person', readyAt: null, progress: 0.76 });
    assert.equal((await getSchedule()).state, 'heating');
});

test('stop answers once the body is restored', async () => {
    const { owner, run, getSpaEquipment, waitForEntry } = await startRunByHand();
    assert.deepEqual(await owner.api.post(`/heat-runs/${run.id}/stop`), SUCCESS);
    assert.deepEqual(getSpaEquipment(), SPA_AS_FOUND);
    assertIncludes(await waitForEntry('heat.stop'), { actor: 'owner', source: 'phone', result: 'ok' });
});

test('a stop while offline fails, and is delivered when the controller returns', async () => {
    const { owner, pool, run, powerOffController, waitForSpaEquipment } = await startRunByHand();
    await powerOffController();
    assert.deepEqual(await owner.api.post(`/heat-runs/${run.id}/stop`), OFFLINE);
    await pool.simulator.powerOn();
    await waitForSpaEquipment(SPA_AS_FOUND);
});

test('a start while offline fails and leaves no run', async () => {
    const { pool, tapTile, powerOffController } = await createTileHousehold();
    await powerOffController();
    assert.deepEqual((await tapTile()).body, OFFLINE);
    assert.equal((await pool.getBody('spa')).heatRun, null);
});

test('switching the body off restores the heater mode', async () => {
    const { owner, run, waitForSpaEquipment } = await startRunByHand();
    await owner.api.post('/commands', { targetType: 'body', targetId: run.bodyId, on: false });
    await waitForSpaEquipment(SPA_AS_FOUND);
    assert.deepEqual(await owner.api.get('/alerts'), []);
});

test('deleting a schedule ends its run', async () => {
    const { owner, schedule, waitForSpaEquipment } = await startRunByHand();
    await owner.api.delete(`/heat-schedules/${schedule.id}`);
    await waitForSpaEquipment(SPA_AS_FOUND);
});

test('removing a controller first ends its run', async () => {
    const { owner, pool, getSpaEquipment } = await startRunByHand();
    assert.deepEqual(await owner.api.delete(`/controllers/${pool.id}`), { heatLeftOn: [] });
    assert.deepEqual(getSpaEquipment(), SPA_AS_FOUND);
});

test('removing an unreachable controller reports the heat that is left on', async () => {
    const { owner, pool, powerOffController } = await startRunByHand();
    await powerOffController();
    assert.deepEqual(await owner.api.delete(`/controllers/${pool.id}`), { heatLeftOn: ['Back garden'] });
});

test('a tile starts heating now, logged with the lock as its actor', async () => {
    const { tapTile, getSpaEquipment, waitForEntry } = await createTileHousehold();
    assert.deepEqual((await tapTile()).body, SUCCESS);
    assert.deepEqual(getSpaEquipment(), SPA_HEATING);
    assertIncludes(await waitForEntry('heat.start'), { actor: 'lock', detail: { kind: 'spa', targetTemp: 98 } });
});

test('one stop undoes any number of parallel tile starts', async () => {
    const { tapTile, getSpaEquipment } = await createTileHousehold();
    assert.deepEqual(await countParallelStatuses(5, () => tapTile()), { 200: 5 });
    assert.deepEqual((await tapTile(false)).body, SUCCESS);
    assert.deepEqual(getSpaEquipment(), SPA_AS_FOUND);
});

test('a tile cannot stop a run that its schedule started', async () => {
    const { tapTile, waitForRun } = await createTileHousehold();
    stack.setPoolTime('18:00');
    await waitForRun('heating');
    await tapTile();
    assertApiError(await tapTile(false), { status: 403, code: 'heat_run_not_from_tile' });
});

test('a tile starts nothing once the runs have been ended for a removal', async () => {
    const { pool, tapTile, getSpaEquipment } = await createTileHousehold();
    const { equipment, heat } = stack.getActive().services;
    await heat.endAllRuns(equipment.findController(pool.id));
    assert.deepEqual((await tapTile()).body, { result: 'failed', code: 'unavailable' });
    assert.deepEqual(getSpaEquipment(), SPA_AS_FOUND);
});

test('heat that a run restores is attributed to whoever had it on before', async () => {
    const { owner, pool, createSchedule, waitForRun } = await stack.createHeatHousehold();
    pool.model.setBody('spa', { on: true, heaterMode: 'heater', setpoint: 80 });
    const { heatCause } = await pool.waitForBody('spa', (body) => body.heatCause);
    await owner.api.post(`/heat-schedules/${(await createSchedule()).id}/run`);
    await owner.api.post(`/heat-runs/${(await waitForRun('heating')).id}/stop`);
    assert.deepEqual((await pool.waitForBody('spa', ({ heatRun }) => !heatRun)).heatCause, heatCause);
});
