import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPA_AS_FOUND, SPA_HEATING, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite } from './SimulatedSite.js';

async function assertOneCompleteRun(site) {
    await site.advanceTo('23:30');
    assert.deepEqual(
        site.commands.map(({ changes }) => changes),
        [SPA_HEATING, SPA_AS_FOUND],
    );
    assert.deepEqual(site.alerts, []);
    assert.deepEqual(site.heat.state.runs, []);
}

const PHASE_TIMES = { waiting: '15:00', starting: '16:00', heating: '16:15', ready: '18:00', finished: '21:00' };

for (const [phase, poolTime] of Object.entries(PHASE_TIMES)) {
    test(`a restart while ${phase} neither repeats nor loses the run`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, poolTime);
        await site.restartServer();
        await assertOneCompleteRun(site);
    });
}

for (const [command, poolTime, sentCount] of [
    ['start', '15:59', 0],
    ['ending', '20:59', 1],
]) {
    test(`a kill between storing and sending the ${command} sends it after the restart`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, poolTime);
        site.stopsAfterNextRunSave = true;
        await site.advanceMinutes(1);
        assert.equal(site.commands.length, sentCount);
        await site.restartServer();
        await assertOneCompleteRun(site);
    });
}

test('a kill between sending the start and seeing it confirmed does not send it again', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:59');
    site.session.commandBehavior = 'slow';
    await site.advanceMinutes(1);
    site.stopServer();
    site.session.commandBehavior = 'confirm';
    site.model.setBody('spa', SPA_HEATING);
    await site.restartServer();
    await assertOneCompleteRun(site);
});

for (const [missedEvent, stopTime, restartTime] of [
    ['start', '15:00', '19:30'],
    ['end', '20:00', '23:00'],
]) {
    test(`a server that was down at the ${missedEvent} makes up for it`, async () => {
        const { site } = await startScheduledSite(SPA_SCHEDULE, stopTime);
        site.stopServer();
        await site.advanceTo(restartTime);
        await site.restartServer();
        await assertOneCompleteRun(site);
    });
}

test('a server that was down for a whole run does not start it', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '15:00');
    site.stopServer();
    await site.advanceTo('21:00');
    await site.restartServer();
    await site.advanceTo('23:00');
    assert.deepEqual(site.commands, []);
});

test('a restart does not revive a stopped run', async () => {
    const { site } = await startScheduledSite(SPA_SCHEDULE, '16:10');
    await site.stopRun('spa');
    await site.restartServer();
    await assertOneCompleteRun(site);
});
