import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertIncludes } from '../../support/assertions.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startHeatStack } from './heatStack.js';
import { SPA_HEATING } from './fixtures.js';

const stack = await startHeatStack();

function getHistory({ owner, pool }, range) {
    return owner.api.get(`/controllers/${pool.id}/history?range=${range}`);
}

async function createHouseholdWithHistory() {
    const household = await stack.createHeatHousehold();
    household.pool.model.setBody('spa', SPA_HEATING);
    await waitUntil(async () => (await getHistory(household, 'day')).heatingPeriods[0]);
    stack.setPoolTime('05:10');
    await waitUntil(async () => (await getHistory(household, 'day')).heatingPeriods[0].to.includes('T05:1'));
    return household;
}

test('a failed run alerts in the app, by e-mail and by push, in the unit of the account', async () => {
    const { owner, createSchedule, getSchedule, powerOffController, waitForAlert } = await stack.createHeatHousehold();
    await owner.api.patch('/account', { tempUnit: 'C' });
    await owner.api.post('/push-tokens', { token: owner.id, platform: 'ios' });
    await createSchedule({ targetTemp: 104 });
    await powerOffController();

    stack.setPoolTime('18:00');

    const { title, message } = await waitForAlert();
    assert.match(message, /the spa at Back garden to 40 °C, because the pool system is offline/);
    await waitUntil(() => stack.mail.getMessages(owner.email).some(({ subject }) => subject.includes(title)));
    await waitUntil(() => stack.push.messages.some((push) => push.token === owner.id && push.message === message));
    await waitUntil(async () => (await getSchedule()).state === 'failed');
});

test('heat that a lock-screen scene switched on alerts after four hours', async () => {
    const { owner, pool, draft, waitForAlert } = await stack.createHeatHousehold();
    const kiosk = await stack.linkKiosk(owner, pool);
    const items = [{ targetType: 'body', targetId: draft.bodyId, ...SPA_HEATING }];
    const { id } = await owner.api.post('/scenes', { name: 'Soak', items, showOnLock: true });
    await kiosk.api.post('/lock/run', { type: 'scene', id });

    stack.setPoolTime('09:05');

    assertIncludes(await waitForAlert(), { kind: 'heat_left_on', title: 'Spa heat is still on' });
});

test('a start by hand that times out is reported and withdrawn', async (context) => {
    const { byFamily } = stack.timing;
    const usualTiming = byFamily.familyA_native;
    byFamily.familyA_native = { ...usualTiming, commandTimeoutMs: 100 };
    context.after(() => Object.assign(byFamily, { familyA_native: usualTiming }));
    const { owner, pool, createSchedule, getSchedule, waitForRun } = await stack.createHeatHousehold();
    const { id } = await createSchedule();
    pool.simulator.faults.dropCommands = true;

    assert.deepEqual(await owner.api.post(`/heat-schedules/${id}/run`), {
        result: 'timeout',
        code: 'controller_timeout',
    });
    assert.equal((await getSchedule()).state, 'idle');
    await waitForRun(undefined);
});

for (const [range, pointCount] of Object.entries({ day: 97, week: 169 })) {
    test(`the history of a ${range} has evenly spaced points, null without a live reading`, async () => {
        const { points } = await getHistory(await createHouseholdWithHistory(), range);
        const intervals = points.slice(1).map(({ at }, index) => Date.parse(at) - Date.parse(points[index].at));
        assert.equal(points.length, pointCount);
        assert.equal(new Set(intervals).size, 1);
        assert.deepEqual(points.at(-1), { at: '2027-06-11T05:00:00.000-04:00', air: 68, pool: null, spa: 68 });
    });
}

test('the history survives a restart', async () => {
    const household = await createHouseholdWithHistory();
    await household.powerOffController();
    const { points, heatingPeriods } = await getHistory(household, 'day');
    await stack.restartServer();
    assertIncludes(await getHistory(household, 'day'), { points, heatingPeriods });
});

test('samples older than the longest range are deleted', async () => {
    await createHouseholdWithHistory();
    await stack.stopServer();
    stack.setPoolTime('2027-06-20T05:00');
    await stack.restartServer();
    await waitUntil(async () => (await stack.getActive().database.TemperatureSample.count()) === 0);
});
