import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();
const NEW_CONTROLLER = { family: 'familyA_native', name: 'Back garden', timeZone: 'America/Phoenix' };

test('a connection test reports what it found, saves nothing and disconnects', async () => {
    const owner = await stack.createOwner();
    const simulator = await stack.createSimulator();
    const report = await owner.api.post('/controllers/test', { family: 'familyA_native', address: simulator.address });
    assert.deepEqual([report.reachable, report.bodies.length, report.circuits.length], [true, 2, 7]);
    assert.deepEqual(await owner.api.get('/controllers'), []);
    await waitUntil(() => simulator.getConnectionCount() === 0);
});

test('a connection test reports a controller that does not answer', async () => {
    const owner = await stack.createOwner();
    const simulator = await stack.createSimulator();
    await simulator.powerOff();
    const report = await owner.api.post('/controllers/test', { family: 'familyA_native', address: simulator.address });
    assert.deepEqual(report, { reachable: false, reason: 'unreachable' });
});

test('a connection test reports a wrong gateway password', async () => {
    const owner = await stack.createOwner();
    const { address } = await stack.createSimulator({ family: 'familyA_gateway', quirks: { password: '1234' } });
    const report = await owner.api.post('/controllers/test', { family: 'familyA_gateway', address, password: '4321' });
    assert.deepEqual(report, { reachable: false, reason: 'wrong_password' });
});

test('an address typed as a URL and a lower-case time zone are stored in their clean forms', async () => {
    const owner = await stack.createOwner();
    const { address } = await stack.createSimulator();
    const controller = await owner.api.post('/controllers', {
        ...NEW_CONTROLLER,
        address: ` http://${address}/ `,
        timeZone: 'america/new york',
    });
    assertIncludes(controller, { address, timeZone: 'America/New_York', hasPassword: false });
});

for (const [field, value] of [
    ['timeZone', 'Mars/Olympus'],
    ['address', 'rs485://127.0.0.1:8899'],
    ['family', 'familyC'],
]) {
    test(`an IntelliCenter with the ${field} ${value} is refused`, async () => {
        const owner = await stack.createOwner();
        const { address } = await stack.createSimulator();
        assertApiError(await owner.api.send('POST', '/controllers', { ...NEW_CONTROLLER, address, [field]: value }), {
            status: 400,
            field,
        });
    });
}

test('another account can neither add nor test a directly dialled address, under any name', async () => {
    const { pool } = await stack.createHousehold();
    const { api } = await stack.createOwner();
    const body = { ...NEW_CONTROLLER, address: `localhost:${pool.simulator.port}` };
    assertApiError(await api.send('POST', '/controllers', body), {
        status: 409,
        code: 'address_in_use',
        field: 'address',
    });
    assert.deepEqual(await api.post('/controllers/test', body), { reachable: false, reason: 'address_in_use' });
});

test('scenes still run after the address changes', async () => {
    const { owner, pool } = await stack.createHousehold();
    const items = [{ targetType: 'circuit', targetId: (await pool.getCircuit('Waterfall')).id, on: true }];
    const scene = await owner.api.post('/scenes', { name: 'Falls', items });
    const movedSimulator = await stack.createSimulator();
    await owner.api.patch(`/controllers/${pool.id}`, { address: movedSimulator.address });
    await pool.waitForStatus(({ controller }) => controller.online);
    await owner.api.post(`/scenes/${scene.id}/run`);
    assert.deepEqual(
        [pool.model.getCircuit('Waterfall').on, movedSimulator.model.getCircuit('Waterfall').on],
        [false, true],
    );
});

test('a gateway with another MAC stays offline until the owner accepts it', async () => {
    const { owner, pool } = await stack.createHousehold({ family: 'familyA_gateway' });
    const { address } = await stack.createSimulator({
        family: 'familyA_gateway',
        quirks: { macAddress: '00-C0-33-AA-BB-CC' },
    });
    await owner.api.patch(`/controllers/${pool.id}`, { address });
    await pool.waitForStatus(({ controller }) => controller.offlineReason === 'wrong_device');
    await owner.api.patch(`/controllers/${pool.id}`, { acceptNewDevice: true });
    assert.equal((await pool.waitForStatus(({ controller }) => controller.online)).controller.offlineReason, null);
});

test('an owner session lists controllers without their addresses', async () => {
    const { pool, kiosk } = await stack.createHousehold();
    const [controller] = await (await kiosk.unlock()).get('/controllers');
    assertIncludes(controller, { id: pool.id, online: true, address: undefined });
});

test('an edit in parallel with the removal leaves no connection open', async () => {
    const { owner, pool } = await stack.createHousehold();
    const path = `/controllers/${pool.id}`;
    await Promise.all([
        owner.api.send('PATCH', path, { password: 'new', acceptNewDevice: true }),
        owner.api.delete(path),
    ]);
    assert.equal(await waitUntil(() => pool.simulator.getConnectionCount() === 0), true);
});
