import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_NETWORK_HOST } from '../../../dev/nodeSockets.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createHomeSockets, createRefusingSockets } from './fakeSockets.js';
import { startLinkStack, waitForOnline } from './linkStack.js';

const stack = await startLinkStack();

/** Returns two homes on one account whose controllers have the same address and report no identity. */
async function createTwinHomes() {
    const owner = await stack.createOwner();
    const homes = [];
    for (const name of ['Town house', 'Lake house']) {
        const pool = await stack.addHomePool(owner, { name, getAddress: () => HOME_NETWORK_HOST });
        const kiosk = await stack.linkKiosk(owner, pool);
        const tablet = await stack.startTablet(kiosk, createHomeSockets(pool.simulator));
        await waitForOnline(pool);
        homes.push({ owner, pool, kiosk, tablet });
    }
    return homes;
}

async function showPool(kiosk, pool) {
    await (await kiosk.unlock()).patch('/kiosk', { controllerId: pool.id });
}

test('a command reaches only its own home', async () => {
    const [town, lake] = await createTwinHomes();

    assert.equal(await stack.switchSpaOn(lake), 'ok');

    assert.equal(lake.pool.model.getBody('spa').on, true);
    assert.equal(town.pool.model.getBody('spa').on, false);
});

test("the other home's tablet does not take over a shared address", async () => {
    const [, lake] = await createTwinHomes();

    lake.tablet.disconnect();

    assert.equal(await stack.getReasonAfterRetries(lake.pool), 'tablet_offline');
});

test('a tablet switched between two controllers with one address dials neither', async () => {
    const [town, lake] = await createTwinHomes();
    await showPool(town.kiosk, lake.pool);

    lake.tablet.disconnect();
    town.tablet.disconnect();
    await town.tablet.connect();

    assert.equal(await stack.getReasonAfterRetries(lake.pool), 'tablet_offline');
    assert.equal(await stack.getReasonAfterRetries(town.pool), 'tablet_offline');
});

test('a tablet switched between controllers with different addresses carries both', async () => {
    const { owner, pool, kiosk } = await stack.createWaitingHousehold();
    const otherPool = await stack.addHomePool(owner, { name: 'Lap pool' });
    await showPool(kiosk, otherPool);

    const tablet = await stack.startTablet(kiosk);

    await Promise.all([pool, otherPool].map(waitForOnline));
    assert.equal(tablet.getOpenSocketCount(), 2);
});

test("a tablet whose controller was removed does not take over the other home's address", async () => {
    const [town, lake] = await createTwinHomes();
    await showPool(town.kiosk, lake.pool);
    await town.owner.api.delete(`/controllers/${town.pool.id}`);

    lake.tablet.disconnect();

    assert.equal(await stack.getReasonAfterRetries(lake.pool), 'tablet_offline');
});

test('a tablet linked to another controller takes over an address that is not shared', async () => {
    const { owner, pool, tablet } = await stack.createLinkedHousehold();
    const otherKiosk = await stack.linkKiosk(owner, await stack.addHomePool(owner, { name: 'Lap pool' }));
    const otherTablet = await stack.startTablet(otherKiosk);

    tablet.disconnect();

    await waitUntil(() => otherTablet.getOpenSocketCount() === 2);
    assert.equal((await waitForOnline(pool)).controller.route, 'tablet');
});

test("a failed dial from another home's tablet is reported as the tablet being offline", async () => {
    const { owner, pool, tablet } = await stack.createLinkedHousehold();
    const otherKiosk = await stack.linkKiosk(owner, await stack.addHomePool(owner, { name: 'Lake house' }));
    await stack.startTablet(otherKiosk, createRefusingSockets());

    tablet.disconnect();

    assert.equal(await stack.getReasonAfterRetries(pool), 'tablet_offline');
});
