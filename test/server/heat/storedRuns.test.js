import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertIncludes } from '../../support/assertions.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startHeatStack } from './heatStack.js';
import { SPA_AS_FOUND, SPA_HEATING } from './fixtures.js';

const stack = await startHeatStack({ settings: { logLevel: 'silent' } });

async function restartServer({ pool }) {
    await stack.restartServer();
    await waitUntil(() => stack.getActive().services.equipment.findController(pool.id).status.controller.online);
}

async function startScheduledRun() {
    const household = await stack.createHeatHousehold();
    await household.createSchedule();
    stack.setPoolTime('18:30');
    await household.waitForEntry('heat.start');
    return household;
}

/** Returns a function that makes the database accept writes again. */
function refuseWrites(context) {
    const { sequelize } = stack.getActive().database;
    const { mock } = context.mock.method(sequelize, 'transaction', () => Promise.reject(new Error('Test failure')));
    return () => mock.restore();
}

test('a restart while waiting, heating, ready and finished gives exactly one run', async () => {
    const household = await stack.createHeatHousehold();
    const { owner, pool, waitForRun } = household;
    await household.createSchedule();
    await restartServer(household);

    stack.setPoolTime('18:30');
    await household.waitForEntry('heat.start');
    const { id } = await waitForRun('heating');
    await restartServer(household);

    pool.model.setBody('spa', { waterTemp: 98 });
    await waitForRun('ready');
    await restartServer(household);

    await owner.api.post(`/heat-runs/${id}/stop`);
    await restartServer(household);

    assert.deepEqual(household.getSpaEquipment(), SPA_AS_FOUND);
    assert.match((await household.getSchedule()).nextRunAt, /^2027-06-18/);
    const actions = (await owner.api.get('/activity')).map(({ action }) => action);
    assert.deepEqual(
        actions.filter((action) => action.startsWith('heat.')),
        ['heat.stop', 'heat.start'],
    );
    assert.deepEqual(await owner.api.get('/alerts'), []);
});

test('a controller that is still connecting after a restart is not offline at the start', async () => {
    const { owner, createSchedule, waitForSpaEquipment } = await stack.createHeatHousehold();
    await createSchedule();
    await stack.stopServer();
    stack.setPoolTime('18:30');
    await stack.restartServer();
    await waitForSpaEquipment(SPA_HEATING);
    assert.deepEqual(await owner.api.get('/alerts'), []);
});

test('a restart during an unconfirmed start completes it', async () => {
    const household = await stack.createHeatHousehold();
    household.pool.simulator.faults.dropCommands = true;
    await household.createSchedule({ readyBy: '06:00' });
    await restartServer(household);
    household.pool.simulator.faults.dropCommands = false;
    stack.setPoolTime('05:02');
    await household.waitForSpaEquipment(SPA_HEATING);
});

test('a restart during an unconfirmed ending completes it', async () => {
    const household = await startScheduledRun();
    household.pool.simulator.faults.dropCommands = true;
    stack.setPoolTime('21:00');
    await household.waitForRun('ending');
    await restartServer(household);
    household.pool.simulator.faults.dropCommands = false;
    stack.setPoolTime('21:02');
    await household.waitForSpaEquipment(SPA_AS_FOUND);
});

test('a run that ended while no server was running is restored by the next', async () => {
    const { waitForSpaEquipment } = await startScheduledRun();
    await stack.stopServer();
    stack.setPoolTime('23:00');
    await stack.restartServer();
    await waitForSpaEquipment(SPA_AS_FOUND);
});

test('no command is sent for a run that could not be stored', async (context) => {
    const { owner, pool, createSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    const { database, services } = stack.getActive();
    const submitChange = context.mock.method(services.equipment.findController(pool.id), 'submitChange');
    context.mock.method(database.HeatRun, 'upsert', () => Promise.reject(new Error('Test failure')));

    assert.equal((await owner.api.send('POST', `/heat-schedules/${id}/run`)).status, 500);
    assert.equal(submitChange.mock.callCount(), 0);
});

test('the learned rate survives a restart', async () => {
    const household = await startScheduledRun();
    const { owner, pool } = household;
    for (const [poolTime, waterTemp] of [
        ['18:35', 72],
        ['18:45', 82],
    ]) {
        const { progress } = await household.waitForRun('heating');
        stack.setPoolTime(poolTime);
        pool.model.setBody('spa', { waterTemp });
        await pool.waitForBody('spa', ({ heatRun }) => heatRun.progress > progress);
    }
    await owner.api.post(`/heat-runs/${(await household.waitForRun('heating')).id}/stop`);
    await restartServer(household);
    assertIncludes((await household.getSchedule()).estimate, { learnedRunCount: 1 });
});

test('a run ends on time even if the database refuses writes', async (context) => {
    const { waitForSpaEquipment } = await startScheduledRun();
    refuseWrites(context);
    stack.setPoolTime('21:00');
    await waitForSpaEquipment(SPA_AS_FOUND);
});

test('an ending that could not be stored does not switch off a spa that a person starts afterwards', async (context) => {
    const { owner, draft, waitForRun, waitForEntry, ...household } = await startScheduledRun();
    const acceptWrites = refuseWrites(context);
    stack.setPoolTime('21:00');
    await household.waitForSpaEquipment(SPA_AS_FOUND);
    stack.setPoolTime('21:01');
    await waitForRun(undefined);

    await owner.api.post('/commands', { targetType: 'body', targetId: draft.bodyId, on: true });
    await household.pool.waitForBody('spa', ({ on }) => on);
    acceptWrites();
    stack.setPoolTime('21:10');

    await waitForEntry('heat.end');
    assert.equal(household.getSpaEquipment().on, true);
    assert.equal(await stack.getActive().database.HeatRun.count(), 0);
});

test('a stop succeeds if the command that held it up settles during its save', async (context) => {
    const { owner, pool, draft, waitForRun } = await startScheduledRun();
    const { id } = await waitForRun('heating');
    const { database, services } = stack.getActive();
    const controller = services.equipment.findController(pool.id);
    const upsertRun = database.HeatRun.upsert.bind(database.HeatRun);
    const outcome = new Promise((resolve) => {
        context.mock.method(database.HeatRun, 'upsert', (row, options) => {
            if (row.state.ending) {
                resolve({ result: 'ok', code: null });
            }
            return upsertRun(row, options);
        });
    });
    const change = controller.prepareChange('body', draft.bodyId, { on: true });
    services.equipment.events.emit('command', controller, change, { actor: 'owner', source: 'phone' }, outcome);

    assertIncludes(await owner.api.post(`/heat-runs/${id}/stop`), { result: 'ok' });
});
