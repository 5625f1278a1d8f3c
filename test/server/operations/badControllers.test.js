import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { startSharedStack } from '../../support/sharedStack.js';

const LOGGED_CHANGE_LIMIT = { points: 10, duration: 600 };

// With these timeouts a hung controller stays hung for the whole test.
const stack = await startSharedStack({
    handedIn: { rateLimits: { loggedChangesPerController: LOGGED_CHANGE_LIMIT } },
    sessionTiming: { floodWindowMs: 1000, requestTimeoutMs: 600_000, commandTimeoutMs: 600_000 },
});

async function switchPoolOn(owner, pool) {
    return owner.api.post('/commands', { targetType: 'body', targetId: (await pool.getBody('pool')).id, on: true });
}

test('commands that hang on one controller of each protocol do not hold up another controller', async () => {
    const { owner, pool: healthyPool } = await stack.createHousehold();
    const phoneLive = await stack.connectLive(owner.token);
    for (const family of ['familyA_native', 'familyA_gateway', 'familyB_standard', 'familyB_legacy']) {
        const hungPool = await stack.addPool(owner, { family });
        hungPool.simulator.faults.silent = true;
        await switchPoolOn(owner, hungPool);
    }
    const { id } = await switchPoolOn(owner, healthyPool);
    assert.equal((await phoneLive.waitForEvent('command', (command) => command.id === id)).state, 'ok');
});

test('a flood of changes reaches clients thinned out, and ends on the true value', async () => {
    const changeCount = 3000;
    const { owner, pool } = await stack.createHousehold();
    const phoneLive = await stack.connectLive(owner.token);
    for (let index = 0; index < changeCount; index += 1) {
        pool.model.setAirTemp(50 + (index % 20));
        await yieldToEventLoop();
    }
    pool.model.setAirTemp(99);
    await phoneLive.waitForEvent('status:patch', ({ controller }) => controller?.airTemp === 99);
    assert.ok(phoneLive.getPayloads('status:patch').length < changeCount / 3);
});

test('a controller that flaps is logged only up to its limit', async () => {
    const { owner, pool } = await stack.createHousehold();
    for (const on of [true, false, true]) {
        pool.model.circuits.forEach(({ name }) => pool.model.setCircuit(name, { on }));
        await pool.waitForStatus(({ circuits }) => circuits.every((circuit) => circuit.on === on));
    }
    await stack.getActive().tasks.waitUntilIdle();
    assert.equal((await owner.api.get('/activity')).length, LOGGED_CHANGE_LIMIT.points);
});
