import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../common/durations.js';
import { assertIncludes } from '../../support/assertions.js';
import { POOL_SCHEDULE, SPA_AS_FOUND, SPA_HEATING, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite, startSite } from './SimulatedSite.js';

function getLeadHours({ startAt, readyAt }) {
    return (Date.parse(readyAt) - Date.parse(startAt)) / HOUR_MS;
}

async function startSiteWithReading(kind, waterTemp) {
    const site = await startSite({ waterTemp });
    await site.changeAtPanel(kind, { on: true });
    await site.advanceMinutes(2);
    return site;
}

async function estimateSchedule(site, attributes) {
    return site.getEstimate(await site.addSchedule(attributes));
}

test('without history a spa is planned at 10 °F an hour', async () => {
    const estimate = await estimateSchedule(await startSiteWithReading('spa', 83), SPA_SCHEDULE);
    assertIncludes(estimate, { outlook: 'on_time', startTemp: 83, heatRate: 10, learnedRunCount: 0 });
    assert.equal(getLeadHours(estimate), 1.5);
});

test('without history a pool is planned at 1 °F an hour', async () => {
    const estimate = await estimateSchedule(await startSiteWithReading('pool', 71), POOL_SCHEDULE);
    assert.equal(getLeadHours(estimate), 5);
});

test('water that is already warm needs no lead', async () => {
    const estimate = await estimateSchedule(await startSiteWithReading('pool', 80), POOL_SCHEDULE);
    assert.equal(estimate.outlook, 'already_warm');
    assert.equal(getLeadHours(estimate), 0);
});

test('water that is already warm is left alone until its ready-by time, then kept warm', async () => {
    const site = await startSiteWithReading('pool', 80);
    const schedule = await site.addSchedule(POOL_SCHEDULE);
    await site.advanceTo('14:59');
    assert.deepEqual(site.commands, []);
    await site.advanceTo('15:00');
    assert.equal(site.getScheduleState(schedule), 'ready');
});

test('a stale reading is cooled toward the air', async () => {
    const site = await startSiteWithReading('spa', 100);
    await site.changeAtPanel('spa', { on: false });
    const { startTemp, outlook } = await estimateSchedule(site, SPA_SCHEDULE);
    assert.equal(outlook, 'on_time');
    assert.ok(startTemp > 68 && startTemp < 85, `startTemp is ${startTemp}`);
});

test('with no reading the estimate has no start temperature', async () => {
    assert.equal((await estimateSchedule(await startSite(), SPA_SCHEDULE)).startTemp, null);
});

test('water that proves warmer than estimated is planned again once it has circulated', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:05', { startTime: '15:55', waterTemp: 95 });
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
    await site.advanceTo('19:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    assert.deepEqual(site.activity, ['heat.start', 'heat.end', 'heat.start']);
});

test('a target that there is too little time for starts at once and shows as late', async () => {
    const site = await startSiteWithReading('spa', 78);
    await site.addSchedule({ ...SPA_SCHEDULE, readyBy: '06:00' });
    assertIncludes(site.getRun('spa'), { outlook: 'late', expectedReadyAt: '2027-06-11T06:56:00.000-04:00' });
});

test('a target beyond a lead of 48 hours is unreachable', async () => {
    const site = await startSiteWithReading('pool', 45);
    const estimate = await estimateSchedule(site, { ...POOL_SCHEDULE, targetTemp: 104, days: [3] });
    assertIncludes(estimate, { outlook: 'unreachable', expectedReadyAt: null });
    assert.equal(getLeadHours(estimate), 48);
});

for (const [sharedEquipment, expectedLeadHours] of [
    [true, 13],
    [false, 8],
]) {
    test(`a pool needing 8 hours around a 5-hour spa run has a lead of ${expectedLeadHours} if sharedEquipment is ${sharedEquipment}`, async () => {
        const site = await startSite({ model: { sharedEquipment } });
        await site.addSchedule({ ...SPA_SCHEDULE, readyBy: '12:00', days: [6, 0] });
        assert.equal(getLeadHours(await estimateSchedule(site, { ...POOL_SCHEDULE, days: [0] })), expectedLeadHours);
    });
}

test('the curve runs from now to the end of keep-warm, and heats from the start', async () => {
    const { curve, startAt } = await estimateSchedule(await startSite(), SPA_SCHEDULE);
    assert.deepEqual(curve[0], { at: '2027-06-11T05:00:00.000-04:00', temp: 68, heating: false });
    assert.equal(curve.find(({ heating }) => heating).at, startAt);
    assert.deepEqual(curve.at(-1), { at: '2027-06-11T21:00:00.000-04:00', temp: 98, heating: true });
});

test('one run replaces the default rate with the measured one', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '22:00');
    const estimate = site.getEstimate(schedule);
    assert.equal(estimate.learnedRunCount, 1);
    assert.ok(estimate.heatRate > 45 && estimate.heatRate < 60, `heatRate is ${estimate.heatRate}`);
    assert.ok(Math.abs(getLeadHours(estimate) - (98 - estimate.startTemp) / estimate.heatRate) < 0.01);
});
