import assert from 'node:assert/strict';
import { getEventListeners, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_SILENCE_MS } from '../../../features/tablet-link/index.js';
import { MAX_CHANNELS, MAX_UNACKNOWLEDGED_LENGTH } from '../../../server/equipment/transports/TabletLink.js';
import { MAX_UNREAD_BYTES } from '../../../server/equipment/transports/tabletTransport.js';
import { waitUntil } from '../../support/waitUntil.js';
import { connectLinkEnds } from './linkEnds.js';

const BLOCK = Buffer.alloc(48 * 1024, 'abcdefg');

function getWrittenBytes({ writes }) {
    return Buffer.concat(writes.map(({ data }) => Buffer.from(data, 'base64')));
}

test('bytes that the controller sends just before closing are delivered', async (testContext) => {
    const { transport, dials } = await connectLinkEnds(testContext);
    const stream = await transport.openStream();

    dials[0].onData(btoa('response'));
    dials[0].close();

    assert.equal(await text(stream), 'response');
});

test('a write larger than one live message arrives whole', async (testContext) => {
    const { transport, dials } = await connectLinkEnds(testContext);
    const bytes = Buffer.concat([BLOCK, BLOCK, BLOCK]);

    (await transport.openStream()).write(bytes);

    await waitUntil(() => dials[0].writes.length === 2);
    assert.deepEqual(getWrittenBytes(dials[0]), bytes);
});

test('the largest datagram stays one message', async (testContext) => {
    const { transport, dials } = await connectLinkEnds(testContext);
    const datagram = Buffer.alloc(65_507, 'abcdefg');
    const socket = await transport.openDatagramSocket();

    dials[0].onData(datagram.toString('base64'));

    assert.deepEqual(await once(socket, 'message'), [datagram]);
});

test('a refused connection rejects as unreachable and leaves no listener', async (testContext) => {
    const { transport, connection } = await connectLinkEnds(testContext, (dial) => setImmediate(dial.close));
    const countListeners = () => getEventListeners(connection.signal, 'abort').length;
    const initialCount = countListeners();

    await assert.rejects(transport.openStream(), { reason: 'unreachable' });

    await waitUntil(() => countListeners() === initialCount);
});

test('ending a connection closes its sockets on the tablet, opened or not', async (testContext) => {
    const { transport, connection, dials } = await connectLinkEnds(testContext);
    await transport.openDatagramSocket();
    const pendingStream = transport.openStream();

    connection.abort();

    await assert.rejects(pendingStream, { name: 'AbortError' });
    await waitUntil(() => dials.length === 2 && dials.every(({ isClosed }) => isClosed));
});

test('detaching the link closes its sockets and reports the tablet as offline', async (testContext) => {
    const { transport, connection, dials, detachTabletLink } = await connectLinkEnds(testContext);
    const stream = await transport.openStream();

    detachTabletLink();

    await once(stream, 'close');
    assert.equal(connection.signal.reason.reason, 'tablet_offline');
    assert.equal(dials[0].isClosed, true);
});

test('the server opens a limited number of channels on one link', async (testContext) => {
    const { transport, dials } = await connectLinkEnds(testContext);
    await Promise.all(Array.from({ length: MAX_CHANNELS }, transport.openStream));

    await assert.rejects(transport.openStream(), /already has 64 channels/);
    assert.equal(dials.length, MAX_CHANNELS);
});

test('a stream that nobody reads is destroyed at the buffer limit', async (testContext) => {
    const { transport, serverSocket, dials } = await connectLinkEnds(testContext);
    const stream = await transport.openStream();

    for (let sentBytes = 0; sentBytes <= MAX_UNREAD_BYTES; sentBytes += BLOCK.length) {
        dials[0].onData(BLOCK.toString('base64'));
        await once(serverSocket, 'link:data');
    }

    assert.match(stream.errored.message, /Unread data exceeds/);
    await waitUntil(() => dials[0].isClosed);
});

test('a tablet that stops acknowledging is disconnected', async (testContext) => {
    const { transport, clientSocket, serverSocket, connection } = await connectLinkEnds(testContext);
    const stream = await transport.openStream();
    clientSocket.off('link:data');

    for (let sentBytes = 0; sentBytes <= MAX_UNACKNOWLEDGED_LENGTH; sentBytes += BLOCK.length) {
        stream.write(BLOCK);
    }

    assert.equal(serverSocket.connected, false);
    assert.equal(connection.signal.reason.reason, 'tablet_offline');
});

test('an error thrown by a driver ends its connection and not the link', async (testContext) => {
    const { transport, serverSocket, connection, dials } = await connectLinkEnds(testContext);
    (await transport.openDatagramSocket()).on('message', (message) => message.readUInt32BE(0));

    dials[0].onData(btoa('x'));

    await once(connection.signal, 'abort');
    assert.ok(connection.signal.reason instanceof RangeError);
    assert.equal(serverSocket.connected, true);
});

test('events that Socket.IO queued before a disconnect are not sent after it', async (testContext) => {
    const { transport, ioServer, clientSocket, dials } = await connectLinkEnds(testContext);
    await transport.openStream();
    const receivedEvents = [];
    ioServer.on('connection', (socket) => socket.onAny((event) => receivedEvents.push(event)));

    // With its heartbeat overdue, Socket.IO still reports `connected` but queues each emit.
    testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60_000 });
    dials[0].onData(btoa('stale'));
    assert.equal(clientSocket.sendBuffer.length, 1);
    await once(clientSocket, 'disconnect');
    clientSocket.connect();

    await waitUntil(() => receivedEvents.includes('link:offer'));
    assert.deepEqual(receivedEvents, ['link:offer']);
});

test('a command that waited while the app was suspended never reaches the controller', async (testContext) => {
    const { transport, clientSocket, dials } = await connectLinkEnds(testContext);
    const stream = await transport.openStream();

    stream.write('heater on');
    testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() + MAX_SILENCE_MS + 1 });

    await once(clientSocket, 'disconnect');
    assert.deepEqual(dials[0].writes, []);
    assert.equal(dials[0].isClosed, true);
});
