import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { POOL_AS_FOUND, POOL_SCHEDULE, SPA_AS_FOUND, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite } from './SimulatedSite.js';

for (const displacedPool of ['reads_on', 'resumes', 'stays_off']) {
    describe(`a controller whose displaced pool ${displacedPool}`, () => {
        const startPoolRun = async (poolTime) =>
            (await startScheduledSite(POOL_SCHEDULE, poolTime, { displacedPool })).site;

        test('a spa run pauses a pool run, which resumes after it', async () => {
            const site = await startPoolRun('08:00');
            await site.addSchedule({ ...SPA_SCHEDULE, readyBy: '09:00' });
            await site.advanceTo('10:00');
            assert.equal(site.getRun('pool').state, 'paused');
            await site.advanceTo('11:10');
            assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
            assert.ok(site.model.isHeating('pool'));
            assert.deepEqual(site.alerts, []);
        });

        test("a pool run that falls due waits for a person's spa", async () => {
            const site = await startPoolRun('06:30');
            await site.sendPersonCommand('spa', { on: true });
            await site.advanceTo('08:00');
            assert.deepEqual(site.commands, []);
            await site.sendPersonCommand('spa', { on: false });
            await site.advanceMinutes(1);
            assert.ok(site.model.isHeating('pool'));
        });

        test("a pool run that ends while displaced does not stop a person's spa", async () => {
            const site = await startPoolRun('18:30');
            await site.changeAtPanel('spa', { on: true });
            await site.advanceTo('20:00');
            assert.equal(site.getEquipment('spa').on, true);
            assert.equal(site.getEquipment('pool').heaterMode, 'off');
            assert.equal(site.getRun('pool'), null);
        });

        test('a pool run that ended while displaced leaves the pool off after the spa', async () => {
            const site = await startPoolRun('18:30');
            await site.changeAtPanel('spa', { on: true });
            await site.advanceTo('20:00');
            await site.changeAtPanel('spa', { on: false });
            await site.advanceMinutes(10);
            assert.deepEqual(site.getEquipment('pool'), POOL_AS_FOUND);
            assert.deepEqual(site.heat.state.runs, []);
        });
    });
}

test('a pool reported off just before the spa is reported on counts as displaced', async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '08:00', { displacedPool: 'stays_off' });
    await site.changeAtPanel('pool', { on: false });
    await site.changeAtPanel('spa', { on: true });
    await site.advanceMinutes(10);
    assert.equal(site.getRun('pool').state, 'paused');
});

test('a person taking the pump for the pool ends a spa run without an alert', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10', { displacedPool: 'resumes' });
    await site.sendPersonCommand('pool', { on: true });
    assert.deepEqual(site.getEquipment('spa'), SPA_AS_FOUND);
    assert.deepEqual(site.alerts, []);
});

test('with separate equipment both bodies heat at once', async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '08:00', { model: { sharedEquipment: false } });
    await site.addSchedule({ ...SPA_SCHEDULE, readyBy: '09:00' });
    await site.advanceMinutes(5);
    assert.deepEqual([site.getRun('pool').state, site.getRun('spa').state], ['heating', 'heating']);
});

test('a pool run starts even if the previous one is still watching for the pool to resume', async () => {
    const { site, schedule } = await startScheduledSite(POOL_SCHEDULE, '08:00');
    await site.changeAtPanel('spa', { on: true });
    await site.changeAtPanel('spa', { on: false });
    await site.sendPersonCommand('pool', { on: false });
    await site.advanceMinutes(2);
    await site.runFromTile(schedule);
    assert.ok(site.model.isHeating('pool'));
    assert.deepEqual(site.alerts, []);
});

test("a waiting pool run does not take the end of the spa's cool-down for a switch-off", async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '06:30');
    await site.changeAtPanel('spa', { on: true });
    await site.advanceTo('08:00');
    site.model.setBody('pool', { on: true });
    await site.changeAtPanel('spa', { on: false });
    await site.advanceMinutes(5);
    await site.changeAtPanel('pool', { on: false });
    await site.advanceMinutes(5);
    assert.ok(site.model.isHeating('pool'));
    assert.deepEqual(site.alerts, []);
});

test('a person switching the heater off ends a pool run that is still waiting for the pump', async () => {
    const { site } = await startScheduledSite(POOL_SCHEDULE, '06:30');
    await site.changeAtPanel('pool', { heaterMode: 'heater' });
    await site.changeAtPanel('spa', { on: true });
    await site.advanceTo('08:00');
    await site.sendPersonCommand('pool', { heaterMode: 'off' });
    await site.changeAtPanel('spa', { on: false });
    await site.advanceMinutes(10);
    assert.deepEqual(site.commands, []);
});
