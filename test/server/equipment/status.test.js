import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../common/durations.js';
import { assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack({ readingDelayMs: 2 * MINUTE_MS });

async function circulateSpa(pool, waterTemp) {
    pool.model.setBody('spa', { on: true, waterTemp });
    await pool.waitForBody('spa', ({ on }) => on);
    stack.clock.advance(2 * MINUTE_MS);
    return pool.waitForBody('spa', ({ waterTempLive }) => waterTempLive);
}

test('a body that has just started has no reading yet', async () => {
    const { pool } = await stack.createHousehold();
    pool.model.setBody('spa', { on: true });
    assertIncludes(await pool.waitForBody('spa', ({ on }) => on), { waterTemp: null, waterTempLive: false });
});

test('a reading is live after two minutes of circulation, even at 0 °F', async () => {
    const { pool } = await stack.createHousehold();
    assert.equal((await circulateSpa(pool, 0)).waterTemp, 0);
});

test("a stopped body keeps its last live reading, with the time in the pool's zone", async () => {
    const { pool } = await stack.createHousehold();
    stack.clock.setTime('2027-06-11T17:03:00-04:00');
    await circulateSpa(pool, 96);
    pool.model.setBody('spa', { on: false });
    const spa = await pool.waitForBody('spa', ({ on }) => !on);
    assertIncludes(spa, { waterTemp: 96, waterTempLive: false });
    assert.match(spa.waterTempAt, /^2027-06-11T17:05:.*-04:00$/);
});

test('after a restart with the controller away, the last values are kept but none is live', async () => {
    const { pool } = await stack.createHousehold();
    await circulateSpa(pool, 96);
    await pool.simulator.powerOff();
    await stack.restartServer();
    const { controller } = await pool.getStatus();
    assert.deepEqual([controller.online, controller.lastSeenAt === null], [false, false]);
    assertIncludes(await pool.getBody('spa'), { on: true, waterTemp: 96, waterTempLive: false });
});

test('a guest who turns the heat on is its cause', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const session = await kiosk.unlock((await owner.api.post('/guests', { name: 'Visitor', role: 'guest' })).pin);
    await session.post('/commands', {
        targetType: 'body',
        targetId: (await pool.getBody('spa')).id,
        on: true,
        heaterMode: 'heater',
    });
    const { heatCause } = await pool.waitForBody('spa', ({ heating }) => heating);
    assertIncludes(heatCause, { actor: 'guest', source: 'kiosk' });
});

test('a circuit that disappears is flagged, and returns with its id, name and tile', async () => {
    const { owner, pool } = await stack.createHousehold();
    const { id } = await pool.getCircuit('Cleaner');
    const renamedCircuit = await owner.api.patch(`/circuits/${id}`, { name: 'Robot', showOnLock: true });
    const modelCircuit = pool.model.circuits.pop();
    pool.model.emit('change');
    await waitUntil(async () => (await pool.getCircuit('Robot')).missing);
    pool.model.circuits.push(modelCircuit);
    pool.model.emit('change');
    await waitUntil(async () => !(await pool.getCircuit('Robot')).missing);
    assert.deepEqual(await pool.getCircuit('Robot'), renamedCircuit);
});

test('a patch holds only what changed', async () => {
    const { owner, pool } = await stack.createHousehold();
    const phoneLive = await stack.connectLive(owner.token);
    pool.model.setCircuit('Waterfall', { on: true });
    const patch = await phoneLive.waitForEvent('status:patch');
    assert.deepEqual(patch, { controllerId: pool.id, circuits: [await pool.getCircuit('Waterfall')] });
});

test('an unconfirmed command for another value is not the cause of heat lit at the panel', async () => {
    const { owner, pool } = await stack.createHousehold();
    pool.model.setBody('spa', { heaterMode: 'heater' });
    const { id: targetId } = await pool.waitForBody('spa', ({ heaterMode }) => heaterMode === 'heater');
    pool.simulator.faults.dropCommands = true;
    await owner.api.post('/commands', { targetType: 'body', targetId, setpoint: 90 });
    pool.model.setBody('spa', { on: true });
    assert.equal((await pool.waitForBody('spa', ({ heating }) => heating)).heatCause.source, 'controller');
});
