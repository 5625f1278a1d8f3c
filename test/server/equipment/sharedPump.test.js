import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '../../../common/durations.js';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack();

async function switchAtPanel(pool, kind, on) {
    pool.model.setBody(kind, { on });
    return pool.waitForBody(kind, (body) => body.on === on);
}

async function listLoggedSwitches(owner) {
    await stack.getActive().tasks.waitUntilIdle();
    return (await owner.api.get('/activity'))
        .map(({ detail }) => `${detail.kind} ${detail.changes.on ? 'on' : 'off'}`)
        .reverse();
}

test('a pool that pauses and resumes around the spa is not logged as switched', async () => {
    const { owner, pool } = await stack.createHousehold({ quirks: { poolWhileSpaOn: 'paused' } });
    await switchAtPanel(pool, 'pool', true);
    await switchAtPanel(pool, 'spa', true);
    await switchAtPanel(pool, 'spa', false);
    await pool.waitForBody('pool', ({ on }) => on);
    assert.deepEqual(await listLoggedSwitches(owner), ['pool on', 'spa on', 'spa off']);
});

test('an idle pool that is switched on just after the spa stops is logged', async () => {
    const { owner, pool } = await stack.createHousehold();
    await switchAtPanel(pool, 'spa', true);
    await switchAtPanel(pool, 'spa', false);
    await switchAtPanel(pool, 'pool', true);
    assert.deepEqual(await listLoggedSwitches(owner), ['spa on', 'spa off', 'pool on']);
});

test('a pool that is switched off a while after the spa starts is not paused', async () => {
    const { pool } = await stack.createHousehold();
    await switchAtPanel(pool, 'pool', true);
    await switchAtPanel(pool, 'spa', true);
    stack.clock.advance(20 * SECOND_MS);
    assert.equal((await switchAtPanel(pool, 'pool', false)).paused, false);
});

test("a guest's pool heat is still the guest's after a pause for the spa", async () => {
    const { owner, pool, kiosk } = await stack.createHousehold({ family: 'familyB_standard' });
    const session = await kiosk.unlock((await owner.api.post('/guests', { name: 'Visitor', role: 'guest' })).pin);
    await session.post('/commands', {
        targetType: 'body',
        targetId: (await pool.getBody('pool')).id,
        on: true,
        heaterMode: 'heater',
    });
    const { heatCause } = await pool.waitForBody('pool', ({ heating }) => heating);
    await switchAtPanel(pool, 'spa', true);
    await switchAtPanel(pool, 'spa', false);
    assert.deepEqual((await pool.waitForBody('pool', ({ heating }) => heating)).heatCause, {
        ...heatCause,
        actor: 'guest',
    });
});
