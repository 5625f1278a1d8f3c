import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();

test('linking ends the account token that the tablet used', async () => {
    const owner = await stack.createOwner();
    const pool = await stack.addPool(owner);
    await owner.api.post('/kiosks', { controllerId: pool.id, ownerPin: '1234' });
    assertApiError(await owner.api.send('GET', '/account'), { status: 401 });
});

test('a kiosk on a metric controller starts in °C', async () => {
    const { kiosk } = await stack.createHousehold({ model: { unit: 'C' } });
    assertIncludes(await kiosk.api.get('/kiosk'), { tempUnit: 'C', autoLockMinutes: 5 });
});

for (const autoLockMinutes of [0, 31, 2.5]) {
    test(`an auto-lock time of ${autoLockMinutes} minutes is refused`, async () => {
        const session = await (await stack.createHousehold()).kiosk.unlock();
        assertApiError(await session.send('PATCH', '/kiosk', { autoLockMinutes }), {
            status: 400,
            field: 'autoLockMinutes',
        });
    });
}

const UNLINK_ACTIONS = {
    'unlinking from the phone': ({ owner, kiosk }) => owner.api.delete(`/kiosks/${kiosk.id}`),
    'signing out on the kiosk': async ({ kiosk }) => (await kiosk.unlock()).post('/auth/sign-out'),
    'removing its controller': ({ owner, pool }) => owner.api.delete(`/controllers/${pool.id}`),
};

for (const [cause, unlinkKiosk] of Object.entries(UNLINK_ACTIONS)) {
    test(`${cause} signs the kiosk out at once and ends its tokens`, async () => {
        const household = await stack.createHousehold();
        const kioskLive = await stack.connectLive(household.kiosk.token);
        const session = await household.kiosk.unlock();
        await unlinkKiosk(household);
        await kioskLive.waitForEvent('signed-out');
        await waitUntil(() => kioskLive.socket.disconnected);
        assertApiError(await household.kiosk.api.send('GET', '/kiosk'), { status: 401, code: 'unauthorized' });
        assertApiError(await session.send('GET', '/kiosk'), { status: 401, code: 'unauthorized' });
    });
}

test("switching controller sends the new controller's status and hides the old one", async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const secondPool = await stack.addPool(owner);
    const kioskLive = await stack.connectLive(kiosk.token);
    await (await kiosk.unlock()).patch('/kiosk', { controllerId: secondPool.id });
    await kioskLive.waitForEvent('status', ({ controller }) => controller.id === secondPool.id);
    assertApiError(await kiosk.api.send('GET', `/controllers/${pool.id}/status`), { status: 404 });
});

test('the phone sees whether a kiosk is connected', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const isOnline = async () => (await owner.api.get('/kiosks'))[0].online;
    assert.equal(await isOnline(), false);
    await stack.connectLive(kiosk.token);
    assert.equal(await isOnline(), true);
});
