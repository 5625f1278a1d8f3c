import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, countParallelStatuses } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const rateLimits = {
    requestsPerDevice: { points: 100, duration: 600 },
    liveEventsPerSocket: { points: 20, duration: 600 },
};
const stack = await startSharedStack({ handedIn: { rateLimits } });

async function postRawBody(text) {
    const response = await fetch(`${stack.url}/auth/code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: text,
    });
    return { status: response.status, body: await response.json() };
}

test('a body over 64 kB is refused', async () => {
    assertApiError(await postRawBody(JSON.stringify({ email: 'x'.repeat(66_000) })), {
        status: 413,
        code: 'payload_too_large',
    });
});

test('a body nested more than 8 levels is refused', async () => {
    assertApiError(await postRawBody('['.repeat(30_000) + ']'.repeat(30_000)), {
        status: 400,
        code: 'payload_too_nested',
    });
});

test('malformed JSON is refused', async () => {
    assertApiError(await postRawBody('{"email":'), { status: 400, code: 'invalid_json' });
});

test('a malformed path is refused', async () => {
    assertApiError(await stack.anonymous.send('GET', '/controllers/%E0%A4%A/status'), { status: 400 });
});

test("a device past its request rate is refused, and the account's other devices are not", async () => {
    const owner = await stack.createOwner();
    const floodingPhone = await owner.signIn();
    assert.deepEqual(await countParallelStatuses(105, () => floodingPhone.send('GET', '/entitlement')), {
        200: 100,
        429: 5,
    });
    assert.equal((await owner.api.send('GET', '/entitlement')).status, 200);
});

test('a live client past its event rate is told why and disconnected', async () => {
    const phoneLive = await stack.connectLive((await stack.createOwner()).token);
    Array.from({ length: 21 }, () => phoneLive.socket.emit('noise'));
    assert.deepEqual(await phoneLive.waitForEvent('refused'), { code: 'rate_limited' });
    await waitUntil(() => phoneLive.socket.disconnected);
});

test('a live message over 128 kB ends the connection', async () => {
    const { socket } = await stack.connectLive((await stack.createOwner()).token);
    socket.emit('noise', 'x'.repeat(140_000));
    assert.equal(await waitUntil(() => socket.disconnected), true);
});

test('a client that stops reading is dropped, while another still gets its pushes', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const [kioskLive, phoneLive] = [await stack.connectLive(kiosk.token), await stack.connectLive(owner.token)];
    const stalledSocketId = kioskLive.socket.id;
    const stalledWebSocket = kioskLive.socket.io.engine.transport.ws;
    // The client's own heartbeat timeout would otherwise close the connection first.
    stalledWebSocket.close = () => {};
    stalledWebSocket.pause();
    await waitUntil(
        () => {
            pool.model.setCircuit('Waterfall', { on: !pool.model.getCircuit('Waterfall').on });
            return !stack.getActive().live.io.sockets.sockets.has(stalledSocketId);
        },
        { intervalMs: 100 },
    );
    stalledWebSocket.terminate();
    pool.model.setAirTemp(75);
    assert.ok(await phoneLive.waitForEvent('status:patch', ({ controller }) => controller?.airTemp === 75));
});
