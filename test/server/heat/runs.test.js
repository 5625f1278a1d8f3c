import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertIncludes } from '../../support/assertions.js';
import { POOL_SCHEDULE, SPA_AS_FOUND, SPA_HEATING, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite, startSite } from './SimulatedSite.js';

const MANUAL_SCHEDULE = { ...SPA_SCHEDULE, enabled: false };

async function assertRunEndsAt(site, poolTime) {
    await site.advanceTo(poolTime);
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
    assert.deepEqual(site.heat.state.runs, []);
}

test('a run switches on the body and its heater at ready-by minus the lead', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '15:59');
    assert.deepEqual(site.commands, []);
    await site.advanceTo('16:00');
    assert.deepEqual(site.commands, [{ kind: 'spa', changes: SPA_HEATING }]);
    assert.equal(site.getScheduleState(schedule), 'heating');
});

test('a run is ready one degree below its target, and heats on', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:05');
    await site.changeAtPanel('spa', { waterTemp: 96 });
    assert.equal(site.getRun('spa').state, 'heating');
    await site.changeAtPanel('spa', { waterTemp: 97 });
    assertIncludes(site.getRun('spa'), { state: 'ready', progress: 1 });
    assert.ok(site.model.isHeating('spa'));
});

test('a run restores what it found when keep-warm is over', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '20:59');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
    await assertRunEndsAt(site, '21:00');
    assert.deepEqual(site.alerts, []);
});

test('a run leaves on a body that it found on, and restores the native heater mode', async () => {
    const site = await startSite({ model: { heatSources: ['solar', 'heater'] } });
    await site.changeAtPanel('pool', { on: true, heaterMode: 'solar', nativeHeaterMode: 'preferred', setpoint: 60 });
    await site.addSchedule(POOL_SCHEDULE);
    await site.advanceTo('19:00');
    assert.deepEqual(
        site.commands.map(({ changes }) => changes),
        [
            { heaterMode: 'heater', setpoint: 76 },
            { heaterMode: 'solar', nativeHeaterMode: 'preferred', setpoint: 60 },
        ],
    );
});

test('a setpoint that was unknown is not restored', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    await site.changeAtPanel('spa', { setpoint: null });
    await site.advanceTo('21:00');
    assert.deepEqual(site.commands.at(-1).changes, { on: false, heaterMode: 'off' });
    assert.deepEqual(site.heat.state.runs, []);
});

test('a Celsius controller is heated to the nearest whole degree that it can hold', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '19:00', { model: { unit: 'C' } });
    assertIncludes(site.getRun('spa'), { state: 'ready', targetTemp: 98.6 });
    assert.equal(site.commands.length, 1);
});

test('a tile run keeps warm from reaching temperature', async () => {
    const { site, schedule } = await startScheduledSite(MANUAL_SCHEDULE, '05:00');
    await site.runFromTile(schedule);
    await site.advanceTo('07:25');
    assertIncludes(site.getRun('spa'), { readyAt: null, endsAt: '2027-06-11T07:30:00.000-04:00' });
    await assertRunEndsAt(site, '07:30');
});

test('a tile run that never reaches temperature keeps warm from six hours after its start', async () => {
    const { site, schedule } = await startScheduledSite(MANUAL_SCHEDULE, '05:00');
    await site.changeAtPanel('spa', { gallons: 10_000 });
    await site.runFromTile(schedule);
    await site.advanceTo('12:55');
    assert.equal(site.getRun('spa').state, 'heating');
    await assertRunEndsAt(site, '13:00');
});

test('a stopped run does not start again', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.stopRun('spa');
    await assertRunEndsAt(site, '19:00');
    assert.equal(site.commands.length, 2);
});

test('a second run on a body extends the first and restores what the first found', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '17:00');
    const { id } = site.getRun('spa');
    await site.addSchedule({ ...SPA_SCHEDULE, targetTemp: 100, readyBy: '20:30' });
    await site.advanceTo('22:25');
    assertIncludes(site.getRun('spa'), { id, targetTemp: 100 });
    await assertRunEndsAt(site, '22:30');
});

test('overlapping runs hold the higher target for as long as it is asked for', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '17:00');
    await site.addSchedule({ ...SPA_SCHEDULE, targetTemp: 90, readyBy: '20:30' });
    await site.advanceTo('20:55');
    assert.equal(site.getEquipment('spa').setpoint, 98);
    await site.advanceTo('21:00');
    assert.equal(site.getEquipment('spa').setpoint, 90);
});

test('a new target applies to a run under way', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '17:00');
    await site.editSchedule(schedule, { targetTemp: 104 });
    assert.equal(site.getEquipment('spa').setpoint, 104);
    await assertRunEndsAt(site, '21:00');
});

test('a new keep-warm time applies to a run under way', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '17:00');
    await site.editSchedule(schedule, { keepWarmMinutes: 30 });
    await assertRunEndsAt(site, '19:30');
});

const WITHDRAWING_EDITS = {
    deleted: null,
    disabled: { enabled: false },
    'moved to another day': { days: [1] },
    'moved to a later time': { readyBy: '23:30' },
    'moved to another body': { bodyId: 'pool', days: [2] },
};

for (const [description, changes] of Object.entries(WITHDRAWING_EDITS)) {
    test(`a run ends when its schedule is ${description}`, async () => {
        const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '16:10');
        await site.editSchedule(schedule, changes);
        await assertRunEndsAt(site, '16:10');
    });
}

test('a run moved to an earlier time heats on without a break', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.editSchedule(schedule, { readyBy: '17:00' });
    assert.equal(site.commands.length, 1);
    await assertRunEndsAt(site, '19:00');
});

test('a stopped run does not start again in a new time zone', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.stopRun('spa');
    site.controller.record.timeZone = 'America/Chicago';
    site.controller.publishStatus();
    await site.advanceTo('20:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
});

test('a stopped schedule runs again on the same day once it has a later ready-by time', async () => {
    const { site, schedule } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.stopRun('spa');
    await site.editSchedule(schedule, { readyBy: '20:00' });
    await site.advanceTo('20:00');
    assert.deepEqual(site.getEquipment('spa'), SPA_HEATING);
});
