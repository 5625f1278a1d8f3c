import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { sendWrite } from '../../../server/drivers/omnilogic/exchange.js';
import { omniLogicDriver } from '../../../server/drivers/omnilogic/index.js';
import { MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { buildEquipmentRequest } from '../../../server/drivers/omnilogic/requests.js';
import { formatTelemetry } from './documents.js';
import { createFakeContext, FakeSocket, readTelemetry } from './fakeTransport.js';

const BACKYARD = { airTemp: 70 };
const TELEMETRY_MESSAGE = {
    id: 900,
    type: MESSAGE_TYPES.telemetry,
    payload: Buffer.from(formatTelemetry([['Backyard', BACKYARD]])),
};
const WRITE_REQUEST = buildEquipmentRequest({ bodyId: 1, id: 2 }, 50);

/** Uses the driver's real timing on a mocked clock. */
function createExchangeFixture(testContext) {
    testContext.mock.timers.enable({ apis: ['setTimeout'] });
    const context = createFakeContext(omniLogicDriver.timing);

    async function advanceRetryIntervals(intervalCount) {
        for (let index = 0; index < intervalCount; index += 1) {
            testContext.mock.timers.tick(1500);
            await flushPromises();
        }
    }

    return { context, sockets: context.sockets, advanceRetryIntervals };
}

async function startRead(testContext) {
    const fixture = createExchangeFixture(testContext);
    const reply = readTelemetry(fixture.context);
    await flushPromises();
    return { ...fixture, reply };
}

function acknowledgeRequest(socket) {
    socket.receiveMessage({ id: socket.sentMessages[0].id, type: MESSAGE_TYPES.controllerAck });
}

test('an unanswered request is sent four times, each from a new socket under a new id', async (t) => {
    const { sockets, advanceRetryIntervals } = await startRead(t);
    await advanceRetryIntervals(10);
    assert.deepEqual(
        sockets.map((socket) => socket.sentMessages.length),
        [1, 1, 1, 1],
    );
    assert.equal(new Set(sockets.map((socket) => socket.sentMessages[0].id)).size, 4);
});

test('a reply that overtakes its ack completes the read', async (t) => {
    const { sockets, reply } = await startRead(t);
    sockets[0].receiveMessage(TELEMETRY_MESSAGE);
    assert.deepEqual((await reply).backyard, BACKYARD);
});

for (const [description, disturbAttempt] of [
    ['an ack that no reply follows', acknowledgeRequest],
    ['its socket closes', (socket) => socket.close()],
    ['a corrupt reply', (socket) => socket.receiveMessage({ ...TELEMETRY_MESSAGE, isCompressed: true })],
]) {
    test(`a read is repeated after ${description}`, async (t) => {
        const { sockets, reply, advanceRetryIntervals } = await startRead(t);
        disturbAttempt(sockets[0]);
        await advanceRetryIntervals(1);
        sockets[1].receiveMessage(TELEMETRY_MESSAGE);
        assert.deepEqual((await reply).backyard, BACKYARD);
    });
}

test('a read is not repeated while its blocks keep arriving', async (t) => {
    const { sockets } = await startRead(t);
    for (let id = 1; id <= 5; id += 1) {
        t.mock.timers.tick(1000);
        sockets[0].receiveMessage({ id, type: MESSAGE_TYPES.block });
    }
    assert.equal(sockets.length, 1);
});

test('a late reply to the first attempt closes every socket and ends the retries', async (t) => {
    const { sockets, reply, advanceRetryIntervals } = await startRead(t);
    await advanceRetryIntervals(1);
    sockets[0].receiveMessage(TELEMETRY_MESSAGE);
    await reply;
    await advanceRetryIntervals(3);
    assert.deepEqual(
        sockets.map((socket) => socket.isClosed),
        [true, true],
    );
});

test('every message except an ack is acknowledged under its own id, even a duplicate or an unknown one', async (t) => {
    const [socket] = (await startRead(t)).sockets;
    acknowledgeRequest(socket);
    socket.receiveMessage({ id: 21, type: MESSAGE_TYPES.block });
    socket.receiveMessage({ id: 21, type: MESSAGE_TYPES.block });
    socket.receiveMessage({ id: 35, type: 4242 });
    const acks = socket.sentMessages.filter(({ type }) => type === MESSAGE_TYPES.clientAck);
    assert.deepEqual(
        acks.map(({ id }) => id),
        [21, 21, 35],
    );
});

test('a socket that is flooded with messages is closed', async (t) => {
    const [socket] = (await startRead(t)).sockets;
    for (let id = 0; id < 3000; id += 1) {
        socket.receiveMessage({ id, type: 4242 });
    }
    assert.equal(socket.isClosed, true);
});

test('a socket that opens after the request has timed out is closed unused', async (t) => {
    const { context } = createExchangeFixture(t);
    const socket = new FakeSocket();
    context.transport.openDatagramSocket = async () => {
        context.expireRequest();
        return socket;
    };
    await readTelemetry(context);
    assert.deepEqual([socket.isClosed, socket.sentMessages], [true, []]);
});

test('a failure to open a socket fails the exchange', async (t) => {
    const { context } = createExchangeFixture(t);
    context.transport.openDatagramSocket = () => Promise.reject(new Error('No route'));
    await assert.rejects(readTelemetry(context), /No route/);
});

test('a write is completed only by the ack that has its id', async (t) => {
    const { context, sockets } = createExchangeFixture(t);
    const write = sendWrite(context, WRITE_REQUEST, { signal: new AbortController().signal });
    await flushPromises();
    sockets[0].receiveMessage({ id: 0, type: MESSAGE_TYPES.controllerAck });
    assert.equal(sockets[0].isClosed, false);
    acknowledgeRequest(sockets[0]);
    await write;
});

test('a write is not repeated after its command has settled', async (t) => {
    const { context, sockets, advanceRetryIntervals } = createExchangeFixture(t);
    const command = new AbortController();
    sendWrite(context, WRITE_REQUEST, { signal: command.signal });
    await flushPromises();
    command.abort();
    await advanceRetryIntervals(3);
    assert.equal(sockets.length, 1);
});

test('a write is not sent if its command settled while it waited for its turn', async (t) => {
    const { context, sockets } = createExchangeFixture(t);
    await sendWrite(context, WRITE_REQUEST, { signal: AbortSignal.abort() });
    assert.deepEqual(sockets, []);
});
