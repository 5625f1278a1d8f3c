import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../common/durations.js';
import { generateDigits } from '../../../server/services/secrets.js';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';

// Tests put PINs here to force the collisions that random draws would almost never produce.
const scriptedPins = [];
const stack = await startSharedStack({ handedIn: { generatePin: () => scriptedPins.shift() ?? generateDigits(6) } });
const NO_LONGER_VALID = { status: 401, message: 'Access code no longer valid.' };

const addGuest = (owner, attributes) => owner.api.post('/guests', { name: 'Visitor', role: 'guest', ...attributes });
const tryPin = (kiosk, pin) => kiosk.api.send('POST', '/kiosk/pin', { pin });

test('a guest PIN has six digits and appears in no later reply', async () => {
    const { owner } = await stack.createHousehold();
    assert.match((await addGuest(owner)).pin, /^\d{6}$/);
    assert.doesNotMatch(Object.keys((await owner.api.get('/guests'))[0]).join(), /pin/i);
});

test('a guest PIN opens a guest session and records its use', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    assertIncludes((await tryPin(kiosk, (await addGuest(owner)).pin)).body, { role: 'guest', guestName: 'Visitor' });
    assert.notEqual((await owner.api.get('/guests'))[0].lastUsedAt, null);
});

const ACCESS_ENDINGS = {
    revoking: (owner, guest) => owner.api.patch(`/guests/${guest.id}`, { revoked: true }),
    regenerating: (owner, guest) => owner.api.post(`/guests/${guest.id}/pin`),
    removing: (owner, guest) => owner.api.delete(`/guests/${guest.id}`),
    'a past last day': (owner, guest) => owner.api.patch(`/guests/${guest.id}`, { expiresAt: '2020-01-01' }),
};

for (const [cause, endAccess] of Object.entries(ACCESS_ENDINGS)) {
    test(`${cause} ends the guest's open session and invalidates the PIN`, async () => {
        const { owner, kiosk } = await stack.createHousehold();
        const guest = await addGuest(owner);
        const kioskLive = await stack.connectLive(kiosk.token);
        const { token, sessionId } = (await tryPin(kiosk, guest.pin)).body;
        await endAccess(owner, guest);
        assert.deepEqual(await kioskLive.waitForEvent('session:ended'), { sessionId });
        assertApiError(await stack.createClient(token).send('GET', '/scenes'), { status: 401 });
        assertApiError(await tryPin(kiosk, guest.pin), NO_LONGER_VALID);
    });
}

for (const [time, expectedStatus] of [
    ['2027-06-10T23:59:00-04:00', 401],
    ['2027-06-11T00:00:00-04:00', 200],
    ['2027-06-13T23:59:00-04:00', 200],
    ['2027-06-14T00:00:00-04:00', 401],
]) {
    test(`a guest of 11 to 13 June gets ${expectedStatus} at ${time}`, async () => {
        const { owner, kiosk } = await stack.createHousehold();
        const guest = await addGuest(owner, { startsAt: '2027-06-11', expiresAt: '2027-06-13' });
        stack.clock.setTime(time);
        assert.equal((await tryPin(kiosk, guest.pin)).status, expectedStatus);
    });
}

test('the end of the last day ends an open session', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const kioskLive = await stack.connectLive(kiosk.token);
    stack.clock.setTime('2027-06-13T23:59:00-04:00');
    const session = await kiosk.unlock((await addGuest(owner, { expiresAt: '2027-06-13' })).pin);
    stack.clock.advance(MINUTE_MS);
    assertApiError(await session.send('GET', '/scenes'), { status: 401 });
    await kioskLive.waitForEvent('session:ended');
});

test('changing dates keeps the PIN', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const guest = await addGuest(owner, { expiresAt: '2020-01-01' });
    await owner.api.patch(`/guests/${guest.id}`, { expiresAt: null });
    assert.equal((await tryPin(kiosk, guest.pin)).status, 200);
});

test('a last day before the stored first day is refused', async () => {
    const { owner } = await stack.createHousehold();
    const guest = await addGuest(owner, { startsAt: '2027-06-11' });
    const response = await owner.api.send('PATCH', `/guests/${guest.id}`, { expiresAt: '2027-06-10' });
    assertApiError(response, { status: 400, code: 'date_order', field: 'expiresAt' });
});

test('a revoked guest is restored only with a new PIN', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const guest = await addGuest(owner);
    await owner.api.patch(`/guests/${guest.id}`, { revoked: true });
    assertApiError(await owner.api.send('PATCH', `/guests/${guest.id}`, { revoked: false }), { status: 409 });
    assert.equal((await tryPin(kiosk, (await owner.api.post(`/guests/${guest.id}/pin`)).pin)).status, 200);
});

test('parallel requests that draw the same PIN issue it once', async () => {
    const { owner } = await stack.createHousehold();
    scriptedPins.push(...Array(8).fill('111111'));
    const guests = await Promise.all(Array.from({ length: 8 }, () => addGuest(owner)));
    assert.equal(guests.filter(({ pin }) => pin === '111111').length, 1);
});

test("a removed guest's PIN is never issued again", async () => {
    const { owner } = await stack.createHousehold();
    scriptedPins.push('222222', '222222', '333333');
    await owner.api.delete(`/guests/${(await addGuest(owner)).id}`);
    assert.equal((await addGuest(owner)).pin, '333333');
});

test("a guest never gets any kiosk's owner PIN", async () => {
    const { owner, pool } = await stack.createHousehold();
    await stack.linkKiosk(owner, pool, { ownerPin: '444444' });
    scriptedPins.push('444444', '555555');
    assert.equal((await addGuest(owner)).pin, '555555');
});

test("a guest's PIN is refused on every route that sets an owner PIN", async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const { pin: ownerPin } = await addGuest(owner);
    const responses = [
        await owner.api.send('POST', '/kiosks', { controllerId: pool.id, ownerPin }),
        await owner.api.send('PATCH', `/kiosks/${kiosk.id}`, { ownerPin }),
        await (await kiosk.unlock()).send('PATCH', '/kiosk', { ownerPin }),
        await kiosk.api.send('POST', '/kiosk/pin/reset', { password: owner.password, ownerPin }),
    ];
    responses.forEach((response) => assertApiError(response, { status: 409, code: 'pin_in_use', field: 'ownerPin' }));
});

test('a parallel owner PIN change and new guest cannot share a PIN', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    scriptedPins.push('666666');
    const [guest, pinChange] = await Promise.all([
        addGuest(owner),
        owner.api.send('PATCH', `/kiosks/${kiosk.id}`, { ownerPin: '666666' }),
    ]);
    assert.equal(pinChange.status, guest.pin === '666666' ? 409 : 200);
});
