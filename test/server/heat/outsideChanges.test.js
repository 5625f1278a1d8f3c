import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POOL_AS_FOUND, POOL_SCHEDULE, SPA_AS_FOUND, SPA_HEATING, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite, startSite } from './SimulatedSite.js';

const EGG_TIMER = { runTimeLimitMinutes: 120 };
const GUEST_ORIGIN = { actor: 'guest', source: 'kiosk' };

for (const changes of [{ on: false }, { heaterMode: 'off' }]) {
    test(`a person's ${JSON.stringify(changes)} ends the run without an alert`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
        await site.sendPersonCommand('spa', changes);
        await site.advanceTo('19:00');
        assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
        assert.deepEqual(site.alerts, []);
    });

    test(`the controller's own ${JSON.stringify(changes)} ends the run with an alert`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10', EGG_TIMER);
        await site.changeAtPanel('spa', changes);
        await site.advanceTo('19:00');
        assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
        assert.deepEqual(site.alerts, ['switched_off_at_controller']);
    });
}

test('switching the body off does not cancel the next day', async () => {
    const { site } = await startScheduledSite({ ...SPA_SCHEDULE, days: [5, 6] }, '16:10');
    await site.sendPersonCommand('spa', { on: false });
    await site.advanceTo('2027-06-12T19:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
});

test("the controller's filter schedule switching the pool off ends a pool run", async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '09:00');
    await site.changeAtPanel('pool', { on: false });
    await site.advanceMinutes(1);
    assert.deepEqual(site.getEquipment('pool'), POOL_AS_FOUND);
    assert.deepEqual(site.alerts, ['switched_off_at_controller']);
});

test('a run carries on after the egg timer', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '18:05', EGG_TIMER);
    assert.deepEqual(site.commands.at(-1).changes, { on: true });
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    assert.deepEqual(site.alerts, []);
});

test('a body found on, but switched on again after its egg timer, is switched off at the end', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:30', EGG_TIMER);
    await site.changeAtPanel('spa', { on: true });
    await site.advanceTo('20:55');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    await site.advanceTo('21:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

for (const method of ['sendPersonCommand', 'changeAtPanel']) {
    test(`a setpoint changed by ${method} outlasts the run`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
        await site[method]('spa', { setpoint: 90 });
        await site.advanceTo('20:00');
        assert.equal(site.getRun('spa').targetTemp, 90);
        await site.advanceTo('21:00');
        assert.deepEqual(site.getEquipment('spa'), { ...SPA_AS_FOUND, setpoint: 90 });
        assert.deepEqual(site.alerts, []);
    });
}

test('a heater mode that a person chose outlasts the run', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '17:00', { model: { heatSources: ['heater', 'solar'] } });
    await site.sendPersonCommand('spa', { heaterMode: 'solar' });
    await site.advanceTo('21:00');
    assert.deepEqual(site.getEquipment('spa'), { ...SPA_AS_FOUND, heaterMode: 'solar' });
});

test("a person repeating the run's own values does not keep the heater on", async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:59');
    await site.sendPersonCommand('spa', SPA_HEATING);
    await site.advanceTo('21:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test("a second schedule does not override a person's setpoint", async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '17:00');
    await site.sendPersonCommand('spa', { setpoint: 95 });
    await site.addSchedule({ ...SPA_SCHEDULE, targetTemp: 104, readyBy: '18:00' });
    await site.advanceTo('19:00');
    assert.deepEqual(site.getEquipment('spa'), { ...SPA_HEATING, setpoint: 95 });
});

test('a schedule leaves alone a spa that a person is already heating higher', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await site.sendPersonCommand('spa', { on: true, heaterMode: 'heater', setpoint: 103 });
    await site.advanceTo('22:00');
    assert.deepEqual(site.commands, []);
});

for (const [kind, hours] of Object.entries({ spa: 4, pool: 12 })) {
    test(`${kind} heat that a guest switched on alerts once, after ${hours} hours`, async () => {
        const site = await startSite();
        await site.sendPersonCommand(kind, SPA_HEATING, GUEST_ORIGIN);
        await site.advanceMinutes(hours * 60 - 1, 10);
        assert.deepEqual(site.alerts, []);
        await site.advanceMinutes(10);
        assert.deepEqual(site.alerts, ['unattended']);
    });
}

test("a run in between does not hide a guest's heat", async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:30');
    await site.sendPersonCommand('spa', { ...SPA_HEATING, setpoint: 80 }, GUEST_ORIGIN);
    await site.advanceTo('21:10');
    assert.deepEqual(site.alerts, ['unattended']);
});

test('heat that the owner switched on raises no alert', async () => {
    const site = await startSite();
    await site.sendPersonCommand('spa', SPA_HEATING);
    await site.advanceTo('10:00');
    assert.deepEqual(site.alerts, []);
});

async function startTileOverLoweredRun() {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.sendPersonCommand('spa', { setpoint: 90 });
    const tileSchedule = await site.addSchedule({ ...SPA_SCHEDULE, id: 'tile', targetTemp: 92, enabled: false });
    await site.runFromTile(tileSchedule);
    return { site, tileSchedule };
}

test('a tile does not bring back a higher target that a person had lowered', async () => {
    const { site } = await startTileOverLoweredRun();
    assert.equal(site.getEquipment('spa').setpoint, 92);
});

test("a person's setpoint returns when a tile's part of the run ends", async () => {
    const { site, tileSchedule } = await startTileOverLoweredRun();
    await site.editSchedule(tileSchedule, null);
    assert.deepEqual(site.getEquipment('spa'), { ...SPA_HEATING, setpoint: 90 });
});

test('a ready run shows as heating again after its setpoint is raised', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '19:00');
    assert.equal(site.getRun('spa').state, 'ready');
    await site.sendPersonCommand('spa', { setpoint: 104 });
    assert.deepEqual([site.getRun('spa').state, site.getScheduleState(schedule)], ['heating', 'heating']);
});
