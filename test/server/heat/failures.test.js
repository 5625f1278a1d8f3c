import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POOL_AS_FOUND, POOL_SCHEDULE, SPA_AS_FOUND, SPA_HEATING, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite } from './SimulatedSite.js';

async function goOfflineUntil(site, poolTime) {
    await site.setOnline(false);
    await site.advanceTo(poolTime);
    await site.setOnline(true);
}

async function setServiceModeUntil(site, poolTime) {
    site.model.setServiceMode(true);
    await site.advanceTo(poolTime);
    site.model.setServiceMode(false);
}

test('a run whose controller is offline at the start fails, alerts once and is not replayed', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await goOfflineUntil(site, '17:00');
    await site.advanceTo('22:00');
    assert.equal(site.getScheduleState(schedule), 'failed');
    assert.deepEqual(site.alerts, ['unavailable_at_start']);
    assert.deepEqual(site.commands, []);
});

test('a failed run does not block the next one', async () => {
    const { site, schedule } = await startScheduledSite({ ...SPA_SCHEDULE, days: [5, 6] }, '15:00');
    await goOfflineUntil(site, '17:00');
    await site.advanceTo('2027-06-12T19:00');
    assert.equal(site.getScheduleState(schedule), 'ready');
});

test('a brief disconnection at the start only delays the run', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:59');
    await goOfflineUntil(site, '16:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    assert.deepEqual(site.alerts, []);
});

test('an outage during a run alerts once, and the run carries on after it', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await goOfflineUntil(site, '18:00');
    await site.advanceTo('19:00');
    assert.deepEqual(site.alerts, ['offline_during_run']);
    assert.equal(site.getRun('spa').state, 'ready');
});

test('an ending that finds the controller offline alerts, and is delivered when it returns', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:58');
    await goOfflineUntil(site, '23:00');
    assert.deepEqual(site.alerts, ['ending_undelivered']);
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a late ending does not switch on a body that the run found on', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await site.changeAtPanel('spa', { on: true });
    await site.advanceTo('20:58');
    await site.setOnline(false);
    await site.changeAtPanel('spa', { on: false });
    await goOfflineUntil(site, '23:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('an ending that is ignored alerts once and is retried until it is observed', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:55');
    site.session.commandBehavior = 'drop';
    await site.advanceTo('22:00');
    assert.equal(site.getRun('spa').state, 'ending');
    site.session.commandBehavior = 'confirm';
    await site.advanceMinutes(3);
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
    assert.deepEqual(site.alerts, ['ending_undelivered']);
});

test('a refused setpoint does not keep the heater on', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:55');
    site.session.commandBehavior = 'refuse_setpoint';
    await site.advanceMinutes(15);
    assert.deepEqual(site.getEquipment('spa'), { ...SPA_AS_FOUND, setpoint: 98 });
});

test('a slow start is sent once', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:55');
    site.session.commandBehavior = 'slow';
    await site.advanceMinutes(15);
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    assert.equal(site.commands.length, 1);
});

test('a start that stops part-way is completed, and its setpoint is not taken for a change by others', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:55');
    site.session.commandBehavior = 'partial';
    await site.advanceTo('16:00');
    site.session.commandBehavior = 'confirm';
    await site.advanceMinutes(2);
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    await site.advanceTo('21:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a start that is never confirmed fails and alerts once', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '15:55');
    site.session.commandBehavior = 'drop';
    await site.advanceMinutes(20);
    assert.equal(site.getScheduleState(schedule), 'failed');
    assert.deepEqual(site.alerts, ['start_unconfirmed']);
    assert.deepEqual(site.heat.state.runs, []);
});

test('a new target that is never confirmed is not reported as a failed start', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '19:00');
    site.session.commandBehavior = 'drop';
    await site.editSchedule(schedule, { targetTemp: 99 });
    await site.advanceMinutes(10);
    assert.equal(site.alerts[0], 'setpoint_unconfirmed');
});

test('a start that takes effect after its run was stopped is undone', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:55');
    site.session.commandBehavior = 'late';
    await site.advanceTo('16:00');
    site.session.commandBehavior = 'confirm';
    await site.stopRun('spa');
    await site.advanceMinutes(5);
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a heater that never lights fails the run, alerts once and is switched off', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '15:55');
    await site.changeAtPanel('spa', { heaterBroken: true });
    await site.advanceTo('17:00');
    assert.equal(site.getScheduleState(schedule), 'failed');
    assert.deepEqual(site.alerts, ['water_not_rising']);
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a large pool on a slow heat pump is not taken for a failure', async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '05:00', {
        model: { heatSources: ['heatpump'], airTemp: 45 },
    });
    await site.changeAtPanel('pool', { gallons: 28_000 });
    await site.advanceTo('18:00');
    assert.equal(site.getRun('pool').state, 'heating');
    assert.deepEqual(site.alerts, []);
});

test('a run waits for service mode to end', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await setServiceModeUntil(site, '17:00');
    assert.deepEqual(site.heat.state.runs, []);
    await site.poll();
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
});

test('a run fails if service mode lasts until its ready-by time', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await setServiceModeUntil(site, '19:00');
    await site.advanceTo('20:00');
    assert.equal(site.getScheduleState(schedule), 'failed');
    assert.deepEqual(site.alerts, ['unavailable_at_start']);
});

test('an ending waits for service mode to end', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:00');
    await setServiceModeUntil(site, '22:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    await site.poll();
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a body that service mode leaves off is not switched on again', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await setServiceModeUntil(site, '17:00');
    await site.changeAtPanel('spa', { on: false });
    await site.advanceTo('19:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('under freeze protection an ending stops the heater at once, and the pump afterwards', async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '18:00');
    site.model.setAirTemp(30);
    await site.advanceTo('22:00');
    assert.deepEqual(site.getEquipment('pool'), { ...POOL_AS_FOUND, on: true });
    site.model.setAirTemp(45);
    await site.poll();
    assert.deepEqual(site.getEquipment('pool'), POOL_AS_FOUND);
    assert.deepEqual(site.alerts, []);
});

test('a heater that the controller does not list at the end is switched off when it is listed again', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:55');
    site.model.heatSources = [];
    await site.advanceTo('21:30');
    site.model.heatSources = ['heater'];
    await site.poll();
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});
