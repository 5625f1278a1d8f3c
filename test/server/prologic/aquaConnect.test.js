import assert from 'node:assert/strict';
import { Duplex, PassThrough } from 'node:stream';
import { test } from 'node:test';
import { SLOT_LAYOUTS } from '../../../dev/simulators/prologic/aquaConnectPages.js';
import { openAquaConnectKeypad } from '../../../server/drivers/prologic/aquaConnect/keypad.js';
import { aquaConnectDriver } from '../../../server/drivers/prologic/index.js';
import { openLoopbackTransport } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';
import { AQUA_CONNECT, interceptPress, NO_PRESS_TIMEOUTS, OK, startReadyPanel } from './panelSession.js';

const CIRCUITS = [
    { name: 'Niche Lamp', kind: 'light' },
    { name: 'Falls & Jets', kind: 'feature', on: true },
    { name: 'Path Lights', kind: 'light' },
];

/** `handleWrite(text, socket)` replaces each write, and must forward it to `socket` itself. */
function interceptWrites(handleWrite) {
    return (transportOptions) => ({
        async openStream() {
            const socket = await openLoopbackTransport(transportOptions).openStream();
            const stream = new Duplex({
                read() {},
                write(chunk, _encoding, callback) {
                    handleWrite(chunk.toString('latin1'), socket);
                    callback();
                },
            });
            socket.on('data', (chunk) => stream.push(chunk)).once('close', () => stream.destroy());
            return stream.once('close', () => socket.destroy());
        },
    });
}

function startBox(testContext, options) {
    return startReadyPanel(testContext, { link: AQUA_CONNECT, pool: { circuits: CIRCUITS }, ...options });
}

async function recordWrites(testContext) {
    const writes = [];
    const openTransport = interceptWrites((text, socket) => {
        writes.push({ text, socket });
        socket.write(text);
    });
    const { simulator, switchCircuit } = await startBox(testContext, { openTransport });
    await switchCircuit('aux1', false);
    return { writes, address: simulator.address };
}

for (const [layoutName, slotNames] of Object.entries(SLOT_LAYOUTS)) {
    test(`takes circuits and their names from the ${layoutName} layout`, async (testContext) => {
        const { session } = await startBox(testContext, { quirks: { slotNames } });
        assert.deepEqual(
            session.snapshot.circuits.map(({ key, name, kind, on }) => [key, name, kind, on]),
            [
                ['lights', 'Niche Lamp', 'light', false],
                ['aux1', 'Falls & Jets', 'aux', true],
                ['aux2', 'Path Lights', 'light', false],
            ],
        );
    });
}

test('fetches the names again when the box says that they changed', async (testContext) => {
    const { model, getCircuit } = await startBox(testContext);
    model.setCircuit(1, { name: 'Slide' });
    await waitUntil(() => getCircuit('aux1').name !== 'Falls & Jets');
    assert.equal(getCircuit('aux1').name, 'Slide');
});

test('sends reads and presses in one write with only three headers', async (testContext) => {
    const { writes, address } = await recordWrites(testContext);
    const head = `POST /WNewSt.htm HTTP/1.1\r\nHost: ${address}\r\nContent-Type: application/x-www-form-urlencoded\r\n`;
    const texts = writes.map(({ text }) => text);
    assert.ok(texts.includes(`${head}Content-Length: 20\r\n\r\nUpdate Local Server&`));
    assert.ok(texts.includes(`${head}Content-Length: 9\r\n\r\nKeyId=0A&`));
});

test('opens a new connection for each request', async (testContext) => {
    const { writes } = await recordWrites(testContext);
    assert.equal(new Set(writes.map(({ socket }) => socket)).size, writes.length);
});

test('polls without sending a key code', async (testContext) => {
    const { panel, waitForPolls } = await startBox(testContext);
    await waitForPolls();
    assert.deepEqual(panel.pressedKeys, []);
});

test('keeps at least 700 ms between requests by default', () => {
    assert.ok(aquaConnectDriver.timing.requestGapMs >= 700);
});

test('does not repeat a press whose request timed out after it arrived', async (testContext) => {
    const { simulator, panel, switchCircuit } = await startBox(testContext, { timing: { requestTimeoutMs: 1500 } });
    interceptPress(panel, 'lights', 1, () => {
        simulator.faults.silent = true;
        setImmediate(() => Object.assign(simulator.faults, { silent: false }));
    });
    assert.deepEqual(await switchCircuit('lights', true), OK);
    assert.deepEqual(panel.pressedKeys, ['lights']);
});

test('does not repeat a press whose connection closed without a reply', async (testContext) => {
    const openTransport = interceptWrites((text, socket) =>
        socket.write(text, () => text.endsWith('KeyId=09&') && socket.destroy()),
    );
    const { panel, switchCircuit } = await startBox(testContext, { openTransport });
    assert.deepEqual(await switchCircuit('lights', true), OK);
    assert.deepEqual(panel.pressedKeys, ['lights']);
});

test('asks for a power cycle while reads work and presses keep failing', async (testContext) => {
    const { simulator, session, switchCircuit } = await startBox(testContext, { timing: NO_PRESS_TIMEOUTS });
    simulator.faults.dropCommands = true;
    switchCircuit('lights', true);
    switchCircuit('aux2', true);
    await waitUntil(() => session.snapshot.notice === 'power_cycle');
    simulator.faults.dropCommands = false;
    await switchCircuit('lights', true);
    assert.equal(session.snapshot.notice, null);
});

test('sends no press on a connection that opens after its request has timed out', async (testContext) => {
    const startPageStream = new PassThrough();
    startPageStream.write(`<td id="Key_03" onclick='WebsProcessKey("08")'>FILTER</td></body>`);
    const lateStream = new PassThrough();
    const write = testContext.mock.method(lateStream, 'write');
    const streams = [startPageStream, lateStream];
    const requestSignals = [new AbortController().signal, AbortSignal.abort()];
    const keypad = await openAquaConnectKeypad({
        transport: { openStream: async () => streams.shift() },
        address: { host: '127.0.0.1', port: 80 },
        runRequest: (task) => task(requestSignals.shift()),
    });
    await keypad.pressKey('filter', () => true);
    assert.equal(write.mock.callCount(), 0);
    assert.equal(lateStream.destroyed, true);
});
