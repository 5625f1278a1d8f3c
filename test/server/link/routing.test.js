import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTROLLER_FAMILIES } from '../../../common/enums.js';
import { toHomeNetworkAddress } from '../../../dev/nodeSockets.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createRefusingSockets } from './fakeSockets.js';
import { startLinkStack, waitForOfflineReason, waitForOnline } from './linkStack.js';

const stack = await startLinkStack();

for (const family of CONTROLLER_FAMILIES) {
    test(`${family} takes a command through the tablet`, async () => {
        const household = await stack.createLinkedHousehold({ family });

        assert.equal(await stack.switchSpaOn(household), 'ok');
        assert.equal(household.pool.model.getBody('spa').on, true);
    });
}

test('a system saved before any tablet waits for one, then comes online through it', async () => {
    const owner = await stack.createOwner();
    const pool = await stack.addHomePool(owner);
    assert.equal((await pool.getStatus()).controller.offlineReason, 'waiting_for_tablet');

    await stack.startTablet(await stack.linkKiosk(owner, pool));

    assert.equal((await waitForOnline(pool)).controller.route, 'tablet');
});

test('a controller that is switched off is unreachable until its tablet also goes offline', async () => {
    const { pool, tablet } = await stack.createLinkedHousehold();

    await pool.simulator.powerOff();
    const { controller } = await pool.waitForStatus((status) => !status.controller.online);
    assert.equal(controller.offlineReason, 'unreachable');

    tablet.disconnect();
    await waitForOfflineReason(pool, 'tablet_offline');
});

test('a tablet carries a second controller that is added later', async () => {
    const { owner } = await stack.createLinkedHousehold();

    const secondPool = await stack.addHomePool(owner, { name: 'Lap pool' });

    assert.equal((await waitForOnline(secondPool)).controller.route, 'tablet');
});

test('a changed address is dialled through the link that is already open', async () => {
    const { owner, pool } = await stack.createLinkedHousehold();
    const simulator = await stack.createSimulator({ model: { airTemp: 55 } });

    await owner.api.patch(`/controllers/${pool.id}`, { address: toHomeNetworkAddress(simulator.address) });

    assert.equal((await waitForOnline(pool)).controller.airTemp, 55);
    await waitUntil(() => pool.simulator.getConnectionCount() === 0);
});

test('a connection test of an unsaved address waits for a tablet and dials nothing', async () => {
    const { owner, kiosk } = await stack.createWaitingHousehold();
    const sockets = createRefusingSockets();
    await stack.startTablet(kiosk, sockets);

    const result = await owner.api.post('/controllers/test', { family: 'familyA_native', address: '10.0.0.9' });

    assert.deepEqual(result, { reachable: false, reason: 'waiting_for_tablet' });
    assert.ok(sockets.dials.every(({ host }) => host !== '10.0.0.9'));
});

test('a connection test of a saved address goes through the tablet', async () => {
    const { owner, pool } = await stack.createLinkedHousehold();
    const address = toHomeNetworkAddress(pool.simulator.address);
    const input = { family: 'familyA_native', address, controllerId: pool.id, password: 'forces-a-dial' };

    assert.equal((await owner.api.post('/controllers/test', input)).reachable, true);
});

test('the second tablet takes over when the first goes offline', async () => {
    const household = await stack.createLinkedHousehold();
    const secondTablet = await stack.startTablet(await stack.linkKiosk(household.owner, household.pool));
    assert.equal(secondTablet.getOpenSocketCount(), 0);

    household.tablet.disconnect();
    await waitUntil(() => secondTablet.getOpenSocketCount() === 1);
    await waitForOnline(household.pool);

    assert.equal(await stack.switchSpaOn(household), 'ok');
});

test('the second tablet takes over when the first cannot reach the controller', async () => {
    const { owner, pool, kiosk } = await stack.createWaitingHousehold();
    await stack.startTablet(kiosk, createRefusingSockets());
    await waitForOfflineReason(pool, 'unreachable');

    const secondTablet = await stack.startTablet(await stack.linkKiosk(owner, pool));

    await waitForOnline(pool);
    assert.equal(secondTablet.getOpenSocketCount(), 1);
});

test("a kiosk's new connection replaces its earlier link", async () => {
    const { pool, kiosk, tablet } = await stack.createLinkedHousehold();

    const restartedTablet = await stack.startTablet(kiosk);

    await waitUntil(() => restartedTablet.getOpenSocketCount() === 1);
    await waitForOnline(pool);
    assert.equal(tablet.getOpenSocketCount(), 0);
});

test('the link stays up when the subscription lapses', async () => {
    const household = await stack.createLinkedHousehold();

    await stack.setSubscriptionExpiry(household.owner.id, new Date(0));

    assert.equal(await stack.switchSpaOn(household), 'ok');
});

test('a lapsed kiosk can offer a link', async () => {
    const { owner, pool, kiosk } = await stack.createWaitingHousehold();
    await stack.setSubscriptionExpiry(owner.id, new Date(0));

    await stack.startTablet(kiosk);

    assert.equal((await waitForOnline(pool)).controller.route, 'tablet');
});

test('the link returns after a server restart', async () => {
    const household = await stack.createLinkedHousehold();

    await stack.restartServer();
    await waitForOnline(household.pool);

    assert.equal(await stack.switchSpaOn(household), 'ok');
    assert.equal(household.tablet.getOpenSocketCount(), 1);
});
