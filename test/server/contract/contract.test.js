import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { OWNER_PIN } from '../../support/households.js';
import { connectLiveClient } from '../../support/liveClient.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { openRealServer, openStandInServer } from './contractServers.js';

const WRONG_PIN = '0000';
const ITEM_CHANGES = {
    '/scenes': { name: 'Night' },
    '/heat-schedules': { readyBy: '19:30' },
    '/guests': { role: 'service' },
};

const stack = await startSharedStack();

function testBothServers(title, runTest) {
    test(`stand-in: ${title}`, async (testContext) => runTest(await openStandInServer(testContext)));
    test(`real server: ${title}`, async (testContext) => runTest(await openRealServer(testContext, stack)));
}

testBothServers('a wrong password is refused', async ({ createClient, credentials }) => {
    const response = await createClient().send('POST', '/auth/sign-in', { ...credentials, password: 'wrong-password' });
    assertApiError(response, { status: 401, code: 'credentials_wrong' });
});

testBothServers('the live channel refuses an unknown token', async ({ url }) => {
    await assert.rejects(connectLiveClient(url, 'unknown-token'), { message: 'unauthorized' });
});

testBothServers('linking exchanges the account token for a kiosk token', async (server) => {
    assertApiError(await server.linkingClient.send('GET', '/account'), { status: 401, code: 'unauthorized' });
    assertIncludes(await server.kiosk.get('/kiosk'), { id: server.link.id, controllerId: server.controllerId });
});

testBothServers('a locked kiosk may not send commands', async ({ kiosk, waterfallCommand }) => {
    assertApiError(await kiosk.send('POST', '/commands', waterfallCommand), { status: 403, code: 'forbidden' });
});

testBothServers('a lapsed subscription refuses the kiosk but not the phone', async (server) => {
    await server.endSubscription();
    assertApiError(await server.kiosk.send('GET', '/favourites'), { status: 402, code: 'subscription_required' });
    assert.deepEqual(await server.phone.get('/favourites'), []);
});

testBothServers('an owner session lasts until it is locked', async ({ kiosk, createClient }) => {
    const session = createClient((await kiosk.post('/kiosk/pin', { pin: OWNER_PIN })).token);
    assert.deepEqual(await session.get('/guests'), []);
    await session.delete('/kiosk/session');
    assertApiError(await session.send('GET', '/guests'), { status: 401, code: 'unauthorized' });
});

testBothServers('a guest PIN opens a guest session', async ({ phone, kiosk, newItems }) => {
    const { pin } = await phone.post('/guests', newItems['/guests']);
    assertIncludes(await kiosk.post('/kiosk/pin', { pin }), { role: 'guest', guestName: 'Neighbour' });
});

testBothServers('a revoked PIN is no longer valid', async ({ phone, kiosk, newItems }) => {
    const { id, pin } = await phone.post('/guests', newItems['/guests']);
    await phone.patch(`/guests/${id}`, { revoked: true });
    const response = await kiosk.send('POST', '/kiosk/pin', { pin });
    assertApiError(response, { status: 401, message: 'Access code no longer valid.' });
});

testBothServers('the fifth wrong PIN locks the pad for 60 s', async ({ kiosk }) => {
    const tryPin = (pin) => kiosk.send('POST', '/kiosk/pin', { pin });
    for (const retryAfterSeconds of [undefined, undefined, undefined, undefined, 60]) {
        assertApiError(await tryPin(WRONG_PIN), { status: 401, code: 'pin_wrong', retryAfterSeconds });
    }
    assertApiError(await tryPin(OWNER_PIN), { status: 429, code: 'pin_locked' });
});

testBothServers('a command is confirmed after the patch that shows it', async ({ phone, live, waterfallCommand }) => {
    await phone.post('/commands', { ...waterfallCommand, requestId: 'request-1' });
    assertIncludes(await live.waitForEvent('command'), { requestId: 'request-1', state: 'ok' });
    const eventNames = live.events
        .filter(({ name, payload }) => name === 'command' || payload?.circuits?.some(({ on }) => on))
        .map(({ name }) => name);
    assert.equal(eventNames[0], 'status:patch');
});

testBothServers('a setpoint is clamped to 104 °F', async ({ phone, live, spaId, getSpa }) => {
    await phone.post('/commands', { targetType: 'body', targetId: spaId, setpoint: 110 });
    await live.waitForEvent('command');
    assert.equal((await getSpa()).setpoint, 104);
});

for (const [path, changes] of Object.entries(ITEM_CHANGES)) {
    testBothServers(`${path} lists an item as it is created, updated and deleted`, async ({ phone, newItems }) => {
        const { id } = await phone.post(path, newItems[path]);
        await phone.patch(`${path}/${id}`, changes);
        assertIncludes((await phone.get(path))[0], { id, ...changes });
        await phone.delete(`${path}/${id}`);
        assert.deepEqual(await phone.get(path), []);
    });
}

testBothServers('the kiosk is told of a change from the phone', async ({ phone, live, newItems }) => {
    await phone.post('/scenes', newItems['/scenes']);
    await assert.doesNotReject(live.waitForEvent('changed', ({ resource }) => resource === 'scenes'));
});

testBothServers('a tile runs without a PIN, as actor lock', async ({ phone, kiosk, newItems, getWaterfall }) => {
    const { id } = await phone.post('/scenes', newItems['/scenes']);
    assertIncludes(await kiosk.post('/lock/run', { type: 'scene', id }), { result: 'ok', itemCount: 1 });
    assert.equal((await getWaterfall()).on, true);
    assertIncludes((await phone.get('/activity'))[0], { actor: 'lock', action: 'scene.run' });
});

testBothServers('a scene that is not a favourite cannot be run as a tile', async ({ phone, kiosk, newItems }) => {
    const { id } = await phone.post('/scenes', { ...newItems['/scenes'], showOnLock: false });
    assertApiError(await kiosk.send('POST', '/lock/run', { type: 'scene', id }), { status: 404, code: 'not_found' });
});

/** Returns a response of each of the stand-in's routes that has one, and a payload of each of its live events. */
async function collectObjects({ phone, kiosk, link, live, controllerId, getStatus, newItems, waterfallCommand }) {
    const objects = { link, command: await phone.post('/commands', { ...waterfallCommand, requestId: 'request-1' }) };
    objects.commandEvent = await live.waitForEvent('command');
    objects.patchedCircuits = (await live.waitForEvent('status:patch', ({ circuits }) => circuits)).circuits;
    objects.statusEvent = await live.waitForEvent('status');
    objects.status = await getStatus();
    objects.history = await phone.get(`/controllers/${controllerId}/history`);
    objects.estimate = await phone.post('/heat-schedules/estimate', newItems['/heat-schedules']);
    objects.kiosk = await kiosk.get('/kiosk');
    objects.session = await kiosk.post('/kiosk/pin', { pin: OWNER_PIN });
    for (const [path, item] of Object.entries(newItems)) {
        objects[`POST ${path}`] = await phone.post(path, item);
        objects[`GET ${path}`] = await phone.get(path);
    }
    objects.changedEvent = await live.waitForEvent('changed');
    for (const { type, id } of await kiosk.get('/favourites')) {
        objects[`${type} outcome`] = await kiosk.post('/lock/run', { type, id });
    }
    for (const path of ['/account', '/entitlement', '/controllers', '/kiosks', '/favourites', '/activity']) {
        objects[`GET ${path}`] = await phone.get(path);
    }
    return objects;
}

/** Returns the dotted path of every field in `value`. The items of an array share one path. */
function listFieldPaths(value, path = '') {
    if (value === null || typeof value !== 'object') {
        return [path];
    }
    const childPaths = Object.entries(value).flatMap(([key, child]) =>
        listFieldPaths(child, Array.isArray(value) ? path : `${path}.${key}`),
    );
    return [...new Set([path, ...childPaths])].sort();
}

test('both servers give objects with the same fields', async (testContext) => {
    const standInObjects = await collectObjects(await openStandInServer(testContext));
    const realObjects = await collectObjects(await openRealServer(testContext, stack));
    assert.deepEqual(listFieldPaths(standInObjects), listFieldPaths(realObjects));
});
