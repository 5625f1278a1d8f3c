import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HEATER_MODES } from '../../../common/enums.js';
import { ClientConnection } from '../../../dev/simulators/intellicenter/ClientConnection.js';
import { SimulatedPanel } from '../../../dev/simulators/intellicenter/SimulatedPanel.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { Inventory, MAX_VALUE_LENGTH, OBJECT_TYPES } from '../../../server/drivers/intellicenter/Inventory.js';
import { parseMessage } from '../../../server/drivers/intellicenter/messages.js';
import { MAX_MESSAGE_BYTES } from '../../../server/drivers/intellicenter/PanelClient.js';
import { buildSnapshot } from '../../../server/drivers/intellicenter/snapshot.js';
import { assertProperty } from '../../support/properties.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createSplittingTransport } from './driverHarness.js';
import { connectToPanel, readPanel, readSnapshot, startPanel } from './fixtures.js';

const KEYS = [...new Set(Object.values(OBJECT_TYPES).flatMap(({ keys }) => keys)), 'ACT'];
const IDS = ['BSPA', 'CLIGHT', 'HGAS', 'B1202', 'C0002', 'C0006', 'H0001', 'HXSLR', '__proto__'];
const WORDS = ['ON', 'OFF', 'POOL', 'SPA', 'INTELLI', 'HCOMBO', 'SOLAR', 'AIR', '4', '8', '99', 'constructor'];

const jsonArbitrary = fc.jsonValue({ maxDepth: 2 });
/** Draws from `arbitrary` most of the time, and otherwise any JSON value. */
const mixWithJson = (arbitrary) => fc.oneof({ arbitrary, weight: 8 }, jsonArbitrary);
const valueArbitrary = mixWithJson(
    fc.oneof(fc.constantFrom(...IDS, ...WORDS), fc.string({ unit: 'binary', maxLength: 100, size: 'max' })),
);
const objectArbitrary = fc.record({
    objnam: mixWithJson(fc.constantFrom(...IDS)),
    keys: mixWithJson(fc.subarray(KEYS)),
    params: mixWithJson(fc.dictionary(fc.constantFrom(...KEYS), valueArbitrary, { maxKeys: 5 })),
});
const objectListArbitrary = mixWithJson(fc.array(mixWithJson(objectArbitrary), { maxLength: 4 }));
const messageArbitrary = fc
    .record({
        command: mixWithJson(
            fc.constantFrom('NotifyList', 'Error', 'GetParamList', 'RequestParamList', 'SetParamList'),
        ),
        messageID: mixWithJson(fc.string()),
        objectList: fc.oneof(
            objectListArbitrary,
            objectListArbitrary.map((changes) => [{ changes }]),
        ),
    })
    .map((message) => JSON.stringify(message));
const truncatedArbitrary = fc.tuple(messageArbitrary, fc.nat()).map(([text, end]) => text.slice(0, end % text.length));
const joinedArbitrary = fc.tuple(messageArbitrary, messageArbitrary).map((texts) => texts.join(''));
const textArbitrary = fc.oneof({ arbitrary: messageArbitrary, weight: 6 }, truncatedArbitrary, fc.json(), fc.string());

function assertValidSnapshot({ airTemp, bodies, circuits }) {
    for (const temperature of [airTemp, ...bodies.flatMap((body) => [body.waterTemp, body.setpoint])]) {
        assert.ok(temperature === null || Number.isFinite(temperature));
    }
    assert.ok(bodies.every(({ heaterMode }) => HEATER_MODES.includes(heaterMode)));
    assert.ok(circuits.every(({ name }) => name.length > 0 && name.length <= MAX_VALUE_LENGTH && name.isWellFormed()));
}

function createSimulatorInventory() {
    const objects = [...new SimulatedPanel(new PoolModel(), {}).objects].map(([id, params]) => ({ id, params }));
    const inventory = new Inventory();
    Object.keys(OBJECT_TYPES).forEach((type) => inventory.replaceObjects(type, objects));
    return inventory;
}

test('truncated or joined JSON is not a message', () => {
    assertProperty(
        fc.property(fc.oneof(truncatedArbitrary, joinedArbitrary), (text) => assert.equal(parseMessage(text), null)),
    );
});

test('any reply gives a valid snapshot', () => {
    assertProperty(
        fc.property(fc.constantFrom(...Object.keys(OBJECT_TYPES)), textArbitrary, (type, text) => {
            const inventory = createSimulatorInventory();
            inventory.replaceObjects(type, parseMessage(text)?.objects ?? []);
            assertValidSnapshot(buildSnapshot(inventory, new Map()));
        }),
    );
});

test('pushes never add an object or a key to the inventory', () => {
    const inventory = createSimulatorInventory();
    const listKeys = () => inventory.getAllObjects().map(({ id, params }) => [id, ...Object.keys(params)]);
    const expectedKeys = listKeys();
    assertProperty(
        fc.property(textArbitrary, (text) => {
            inventory.mergeUpdates(parseMessage(text)?.objects ?? []);
            assert.deepEqual(listKeys(), expectedKeys);
        }),
    );
});

test('a connection survives any messages and keeps publishing valid snapshots', async (t) => {
    const { panel, session } = await connectToPanel(t);
    let airTemp = 0;
    await assertProperty(
        fc.asyncProperty(fc.array(textArbitrary, { minLength: 15, maxLength: 15 }), async (texts) => {
            airTemp += 1;
            texts.forEach((text) => panel.webSocket.send(text));
            panel.pushParams('_AIR', { SOURCE: String(airTemp) });
            await waitUntil(() => session.snapshot.airTemp === airTemp, { intervalMs: 1 });
            assertValidSnapshot(session.snapshot);
        }),
        { runCount: 40 },
    );
});

test('reads the same snapshot over a plain Duplex, however it splits the bytes', async () => {
    const expectedSnapshot = await readPanel();
    await assertProperty(
        fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 }), async (chunkLengths) => {
            const openTransport = createSplittingTransport(chunkLengths);
            assert.deepEqual(await readSnapshot(await startPanel(), { openTransport }), expectedSnapshot);
        }),
        { runCount: 20 },
    );
});

test('a stream that ends in random bytes fails the connection without a timeout', async () => {
    await assertProperty(
        fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
            const panel = await startPanel();
            panel.respond = () => panel.upgradeRequests[0].socket.end(bytes);
            await assert.rejects(readSnapshot(panel), (error) => error.name !== 'RequestTimeoutError');
        }),
        { runCount: 40 },
    );
});

test('a name that is not valid UTF-8 does not fail the connection', async () => {
    const panel = await startPanel({ CLIGHT: { SNAME: 'Café' } });
    panel.respond = (_request, reply) =>
        panel.webSocket.send(Buffer.from(JSON.stringify(reply), 'latin1'), { binary: false });
    assert.equal((await readSnapshot(panel)).circuits[0].name, 'Caf\ufffd');
});

test('an oversized message ends the connection', async (t) => {
    const { panel, session } = await connectToPanel(t);
    panel.webSocket.send(' '.repeat(MAX_MESSAGE_BYTES + 1));
    const [, error] = await once(session, 'offline');
    assert.equal(error.code, 'WS_ERR_UNSUPPORTED_MESSAGE_LENGTH');
});

test('an oversized inventory is capped', () => {
    const objects = Array.from({ length: 5000 }, (_, index) => ({ id: `C${index}`, params: { STATUS: 'ON' } }));
    const inventory = new Inventory();
    inventory.replaceObjects('CIRCUIT', objects);
    assert.equal(inventory.getAllObjects().length, OBJECT_TYPES.CIRCUIT.maxCount);
});

test('the simulator answers any request exactly once', () => {
    assertProperty(
        fc.property(textArbitrary, (text) => {
            const replies = [];
            const panel = new SimulatedPanel(new PoolModel(), {});
            new ClientConnection({ panel, faults: {}, sendMessage: (reply) => replies.push(reply) }).handleRequest(
                text,
            );
            assert.equal(replies.length, 1);
        }),
    );
});
