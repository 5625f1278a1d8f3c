import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_HEAT_SCHEDULES } from '../../../common/limits.js';
import { assertApiError, assertIncludes, countParallelStatuses } from '../../support/assertions.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startHeatStack } from './heatStack.js';

const stack = await startHeatStack();

test('a new schedule has its defaults, its planned start and an estimate', async () => {
    const { owner, pool, createSchedule } = await stack.createHeatHousehold();
    const schedule = await createSchedule();
    assertIncludes(schedule, {
        accountId: owner.id,
        controllerId: pool.id,
        keepWarmMinutes: 120,
        enabled: true,
        showOnLock: false,
        state: 'idle',
        nextRunAt: '2027-06-11T16:00:00.000-04:00',
        skippedReadyAt: null,
    });
    assertIncludes(schedule.estimate, { readyAt: '2027-06-11T19:00:00.000-04:00', outlook: 'on_time', heatRate: 10 });
});

test('typed values are normalized', async () => {
    const { createSchedule } = await stack.createHeatHousehold();
    const schedule = await createSchedule({ readyBy: '7:30', days: [6, 0, 6], targetTemp: 120 });
    assertIncludes(schedule, { readyBy: '07:30', days: [0, 6], targetTemp: 104 });
});

test('bad input names its field', async () => {
    const { owner, draft } = await stack.createHeatHousehold();
    const badValues = { readyBy: '29:75', days: [], targetTemp: 'hot', keepWarmMinutes: 5 };
    for (const [field, value] of Object.entries(badValues)) {
        assertApiError(await owner.api.send('POST', '/heat-schedules', { ...draft, [field]: value }), {
            status: 400,
            field,
        });
    }
});

test('a body without a heater takes no schedule', async () => {
    const { owner, draft } = await stack.createHeatHousehold({ model: { heatSources: [] } });
    assertApiError(await owner.api.send('POST', '/heat-schedules', draft), { code: 'heater_missing', field: 'bodyId' });
});

test("a schedule cannot move to another controller's body", async () => {
    const { owner, createSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    const otherSpa = await (await stack.addPool(owner)).getBody('spa');
    assertApiError(await owner.api.send('PATCH', `/heat-schedules/${id}`, { bodyId: otherSpa.id }), { status: 404 });
});

test('the limit on schedules holds under parallel requests', async () => {
    const { owner, draft } = await stack.createHeatHousehold();
    const sendRequest = () => owner.api.send('POST', '/heat-schedules', { ...draft, enabled: false });
    assert.deepEqual(await countParallelStatuses(MAX_HEAT_SCHEDULES + 2, sendRequest), {
        201: MAX_HEAT_SCHEDULES,
        409: 2,
    });
});

test('a disabled schedule has no next run', async () => {
    const { owner, createSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    const schedule = await owner.api.patch(`/heat-schedules/${id}`, { enabled: false });
    assertIncludes(schedule, { readyBy: '19:00', nextRunAt: null, estimate: null });
});

test('a schedule created just after its ready-by time waits for the next one', async () => {
    const { createSchedule } = await stack.createHeatHousehold();
    assertIncludes(await createSchedule({ readyBy: '04:45' }), {
        state: 'idle',
        nextRunAt: '2027-06-18T01:45:00.000-04:00',
    });
});

test('an estimate saves nothing', async () => {
    const { owner, draft } = await stack.createHeatHousehold();
    assert.equal((await owner.api.post('/heat-schedules/estimate', draft)).startAt, '2027-06-11T16:00:00.000-04:00');
    assert.deepEqual(await owner.api.get('/heat-schedules'), []);
});

test('an edit announces the favourites only if it changes a tile', async () => {
    const { owner, createSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule({ showOnLock: true });
    const liveClient = await stack.connectLive(owner.token);
    const listResources = () => liveClient.getPayloads('changed').map(({ resource }) => resource);

    await owner.api.patch(`/heat-schedules/${id}`, { readyBy: '20:00' });
    await waitUntil(() => listResources().includes('heatSchedules'));
    assert.ok(!listResources().includes('favourites'));

    await owner.api.patch(`/heat-schedules/${id}`, { targetTemp: 100 });
    await waitUntil(() => listResources().includes('favourites'));
});

test('skipping, even twice, passes over only the next run', async () => {
    const { owner, createSchedule, waitForEntry } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    await owner.api.post(`/heat-schedules/${id}/skip`, { skip: true });
    assertIncludes(await owner.api.post(`/heat-schedules/${id}/skip`, { skip: true }), {
        skippedReadyAt: '2027-06-11T19:00:00.000-04:00',
        nextRunAt: '2027-06-18T16:00:00.000-04:00',
    });
    assertIncludes(await waitForEntry('heat.skip'), { source: 'phone', detail: { kind: 'spa', targetTemp: 98 } });
});

test('a skip can be undone', async () => {
    const { owner, createSchedule } = await stack.createHeatHousehold();
    const { id, nextRunAt } = await createSchedule();
    await owner.api.post(`/heat-schedules/${id}/skip`, { skip: true });
    assertIncludes(await owner.api.post(`/heat-schedules/${id}/skip`, { skip: false }), {
        skippedReadyAt: null,
        nextRunAt,
    });
});

test('a skip survives saving the schedule with the same times', async () => {
    const { owner, draft, createSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    const { skippedReadyAt } = await owner.api.post(`/heat-schedules/${id}/skip`, { skip: true });
    assertIncludes(await owner.api.patch(`/heat-schedules/${id}`, { ...draft, targetTemp: 100 }), { skippedReadyAt });
});

test('a new time zone moves the planned start', async () => {
    const { owner, pool, createSchedule, waitForRun } = await stack.createHeatHousehold();
    await createSchedule();
    await owner.api.patch(`/controllers/${pool.id}`, { timeZone: 'Asia/Tokyo' });
    assert.equal((await waitForRun('heating')).readyAt, '2027-06-11T19:00:00.000+09:00');
});

test('a skip survives a new time zone', async () => {
    const { owner, pool, createSchedule, getSchedule } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    await owner.api.post(`/heat-schedules/${id}/skip`, { skip: true });
    await owner.api.patch(`/controllers/${pool.id}`, { timeZone: 'America/Chicago' });
    assert.match((await getSchedule()).nextRunAt, /^2027-06-18/);
});
