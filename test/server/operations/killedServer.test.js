import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertIncludes } from '../../support/assertions.js';
import { startProductionStack } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startProductionStack();
after(stack.stop);

async function restartAndReconnect(pool) {
    await stack.server.kill();
    Object.assign(pool.simulator.faults, { dropCommands: false, responseDelayMs: 0 });
    await stack.replaceServer();
    await pool.waitForStatus(({ controller }) => controller.online);
}

test('a command that was unconfirmed at a kill is logged as timed out and is not sent again', async () => {
    const { owner, pool } = await stack.createHousehold();
    pool.simulator.faults.responseDelayMs = 60_000;
    await owner.api.post('/commands', {
        targetType: 'circuit',
        targetId: (await pool.getCircuit('Waterfall')).id,
        on: true,
    });
    await waitUntil(() => pool.model.getCircuit('Waterfall').on);
    pool.model.setCircuit('Waterfall', { on: false });
    await restartAndReconnect(pool);
    assert.deepEqual(
        (await owner.api.get('/activity')).map(({ result }) => result),
        ['timeout'],
    );
    assertIncludes(await pool.getCircuit('Waterfall'), { on: false, changing: false });
});

test('a scene that was cut by a kill is logged as timed out and does not resume', async () => {
    const { owner, pool } = await stack.createHousehold();
    const items = (await pool.getStatus()).circuits.map(({ id }) => ({
        targetType: 'circuit',
        targetId: id,
        on: true,
    }));
    const scene = await owner.api.post('/scenes', { name: 'Everything', items });
    pool.simulator.faults.responseDelayMs = 60_000;
    const runRejected = assert.rejects(owner.api.post(`/scenes/${scene.id}/run`));
    await waitUntil(() => pool.model.circuits[0].on);
    await restartAndReconnect(pool);
    await runRejected;
    assertIncludes((await owner.api.get('/activity'))[0], { action: 'scene.run', result: 'timeout' });
    assert.equal((await pool.getStatus()).circuits.filter(({ on }) => on).length, 1);
});

test('a heat run survives a kill as the same run, and still restores what it found', async () => {
    const { owner, pool } = await stack.createHousehold();
    const { id: bodyId } = await pool.getBody('spa');
    const schedule = await owner.api.post('/heat-schedules', {
        bodyId,
        targetTemp: 99,
        readyBy: '19:00',
        days: [5],
        enabled: false,
    });
    await owner.api.post(`/heat-schedules/${schedule.id}/run`);
    const { heatRun } = await pool.getBody('spa');
    await restartAndReconnect(pool);
    assert.equal(pool.model.isHeating('spa'), true);
    await owner.api.post(`/heat-runs/${heatRun.id}/stop`);
    assertIncludes(pool.model.getBody('spa'), { on: false, heaterMode: 'off', setpoint: 102 });
});

test('every acknowledged write survives a kill among parallel writes', async () => {
    const { owner, pool } = await stack.createHousehold();
    const writes = Array.from({ length: 40 }, (_, index) =>
        owner.api.post('/guests', { name: `Guest ${index}`, role: 'guest' }),
    );
    const settledWrites = Promise.allSettled(writes);
    await writes[10];
    await restartAndReconnect(pool);
    const storedIds = new Set((await owner.api.get('/guests')).map(({ id }) => id));
    assert.deepEqual(
        (await settledWrites).filter(({ value }) => value && !storedIds.has(value.id)),
        [],
    );
});
