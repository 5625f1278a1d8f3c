import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../common/durations.js';
import { assertApiError } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack();
const sendReceipt = (api, receipt) => api.send('POST', '/receipts', { receipt });

test('a verified receipt activates the subscription', async () => {
    const owner = await stack.createOwner({ isSubscribed: false });
    await sendReceipt(owner.api, stack.store.issueReceipt());
    assert.equal((await owner.api.get('/entitlement')).subscriptionActive, true);
});

test('a receipt that the verifier does not know is refused', async () => {
    const owner = await stack.createOwner({ isSubscribed: false });
    assertApiError(await sendReceipt(owner.api, 'forged'), { status: 400, code: 'receipt_refused' });
});

test('one purchase cannot subscribe a second account', async () => {
    const receipt = stack.store.issueReceipt();
    await sendReceipt((await stack.createOwner({ isSubscribed: false })).api, receipt);
    const secondOwner = await stack.createOwner({ isSubscribed: false });
    assertApiError(await sendReceipt(secondOwner.api, receipt), { code: 'receipt_refused' });
});

test('an expired receipt does not shorten a running subscription', async () => {
    const owner = await stack.createOwner();
    stack.store.mode = 'expired';
    assert.equal((await sendReceipt(owner.api, stack.store.issueReceipt())).body.subscriptionActive, true);
});

test('a subscription that runs out is announced to the kiosk, which then gets no status', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    await stack.setSubscriptionExpiry(owner.id, new Date(Date.now() + DAY_MS));
    const kioskLive = await stack.connectLive(kiosk.token);
    stack.clock.advance(2 * DAY_MS);
    await stack.getActive().services.liveClients.auditConnections();
    await kioskLive.waitForEvent('changed', ({ resource }) => resource === 'entitlement');
    pool.model.setCircuit('Waterfall', { on: true });
    await kioskLive.waitForEvent('changed', ({ resource }) => resource === 'activity');
    assert.deepEqual(
        kioskLive.getPayloads('status:patch').filter(({ circuits }) => circuits),
        [],
    );
});

test('a lapsed kiosk gets the status again once its owner renews', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    await stack.setSubscriptionExpiry(owner.id, null);
    const kioskLive = await stack.connectLive(kiosk.token);
    const ownerSession = await kiosk.unlock();
    assert.deepEqual(kioskLive.getPayloads('status'), []);
    await sendReceipt(ownerSession, stack.store.issueReceipt());
    assert.equal((await kioskLive.waitForEvent('status')).controller.id, pool.id);
});
