import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../common/durations.js';
import { assertApiError, countParallelStatuses } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack();
const WRONG_PIN = '0000';

const tryPin = (kiosk, pin) => kiosk.api.send('POST', '/kiosk/pin', { pin });
const failPin = (kiosk, count) => countParallelStatuses(count, () => tryPin(kiosk, WRONG_PIN));
const isPadLocked = async (kiosk) => (await kiosk.api.get('/kiosk')).lockedForSeconds > 0;
const isSessionOpen = async (session) => (await session.send('GET', '/scenes')).status === 200;

test('the fifth failure reports a 60 s lockout', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 4);
    assertApiError(await tryPin(kiosk, WRONG_PIN), { status: 401, code: 'pin_wrong', retryAfterSeconds: 60 });
});

test('a locked pad refuses the right PIN until 60 s have passed', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 5);
    assertApiError(await tryPin(kiosk, kiosk.ownerPin), { status: 429, code: 'pin_locked' });
    stack.clock.advance(MINUTE_MS);
    assert.equal((await tryPin(kiosk, kiosk.ownerPin)).body.role, 'owner');
});

test('only five of 30 parallel tries are checked', async () => {
    const { kiosk } = await stack.createHousehold();
    assert.deepEqual(await failPin(kiosk, 30), { 401: 5, 429: 25 });
});

test('a lockout survives a restart', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 5);
    await stack.restartServer();
    assert.equal(await isPadLocked(kiosk), true);
});

test('the owner PIN clears the failure count', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 4);
    await kiosk.unlock();
    await failPin(kiosk, 4);
    assert.equal(await isPadLocked(kiosk), false);
});

test('a guest PIN does not clear the failure count', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    await failPin(kiosk, 4);
    await kiosk.unlock((await owner.api.post('/guests', { name: 'Visitor', role: 'guest' })).pin);
    await failPin(kiosk, 1);
    assert.equal(await isPadLocked(kiosk), true);
});

test('15 minutes without a failure clear the count', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 4);
    stack.clock.advance(15 * MINUTE_MS);
    await failPin(kiosk, 4);
    assert.equal(await isPadLocked(kiosk), false);
});

test('a revoked PIN counts as a failure', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const guest = await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
    await owner.api.patch(`/guests/${guest.id}`, { revoked: true });
    await countParallelStatuses(5, () => tryPin(kiosk, guest.pin));
    assert.equal(await isPadLocked(kiosk), true);
});

test('the third lockout in an hour alerts the owner, and the fourth does not again', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const alertCounts = [];
    for (let lockoutCount = 0; lockoutCount < 4; lockoutCount += 1) {
        await failPin(kiosk, 5);
        alertCounts.push((await owner.api.get('/alerts')).length);
        stack.clock.advance(2 * MINUTE_MS);
    }
    assert.deepEqual(alertCounts, [0, 0, 1, 1]);
});

test('the account password replaces a forgotten owner PIN', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    await kiosk.api.post('/kiosk/pin/reset', { password: owner.password, ownerPin: '97531' });
    assert.deepEqual([(await tryPin(kiosk, kiosk.ownerPin)).status, (await tryPin(kiosk, '97531')).status], [401, 200]);
});

test('a wrong password on Forgot PIN counts toward the lockout', async () => {
    const { kiosk } = await stack.createHousehold();
    await failPin(kiosk, 4);
    const response = await kiosk.api.send('POST', '/kiosk/pin/reset', { password: 'wrong', ownerPin: '97531' });
    assertApiError(response, { status: 401, code: 'password_wrong', retryAfterSeconds: 60 });
});

test('a new owner PIN from the phone ends the open owner session and the lockout', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const session = await kiosk.unlock();
    await failPin(kiosk, 5);
    await owner.api.patch(`/kiosks/${kiosk.id}`, { ownerPin: '97531' });
    assert.deepEqual([await isSessionOpen(session), (await tryPin(kiosk, '97531')).status], [false, 200]);
});

test('a session expires on the server after the idle time, which reads do not restart', async () => {
    const session = await (await stack.createHousehold()).kiosk.unlock();
    stack.clock.advance(4 * MINUTE_MS);
    assert.equal(await isSessionOpen(session), true);
    stack.clock.advance(2 * MINUTE_MS);
    assert.equal(await isSessionOpen(session), false);
});

test('a touch restarts the idle time', async () => {
    const session = await (await stack.createHousehold()).kiosk.unlock();
    stack.clock.advance(4 * MINUTE_MS);
    await session.post('/kiosk/session/touch');
    stack.clock.advance(4 * MINUTE_MS);
    assert.equal(await isSessionOpen(session), true);
});

test('a new auto-lock time applies to the open session', async () => {
    const session = await (await stack.createHousehold()).kiosk.unlock();
    await session.patch('/kiosk', { autoLockMinutes: 30 });
    stack.clock.advance(29 * MINUTE_MS);
    assert.equal(await isSessionOpen(session), true);
});

test('locking ends the session', async () => {
    const session = await (await stack.createHousehold()).kiosk.unlock();
    await session.delete('/kiosk/session');
    assert.equal(await isSessionOpen(session), false);
});
