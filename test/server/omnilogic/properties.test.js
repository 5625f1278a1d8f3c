import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import * as fc from 'fast-check';
import { DEFAULT_OPTIONS } from '../../../dev/simulators/omnilogic/index.js';
import { parseRequest } from '../../../dev/simulators/omnilogic/parseRequest.js';
import { buildReplyMessages } from '../../../dev/simulators/omnilogic/replyMessages.js';
import { SimulatedBackyard } from '../../../dev/simulators/omnilogic/SimulatedBackyard.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { parseConfiguration } from '../../../server/drivers/omnilogic/configuration.js';
import { encodeMessage, MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { selectPumpSpeed } from '../../../server/drivers/omnilogic/pumpSpeed.js';
import { ReplyAssembler } from '../../../server/drivers/omnilogic/ReplyAssembler.js';
import { buildSnapshot } from '../../../server/drivers/omnilogic/snapshot.js';
import { parseTelemetry } from '../../../server/drivers/omnilogic/telemetry.js';
import { assertProperty } from '../../support/properties.js';
import { createFakeContext, readTelemetry } from './fakeTransport.js';
import { NO_RETRY_TIMING } from './simulatedSystem.js';

const backyard = new SimulatedBackyard(new PoolModel({ heatSources: ['heater', 'solar'] }), DEFAULT_OPTIONS);
const CONFIGURATION_XML = backyard.formatConfiguration().trim();
const TELEMETRY_XML = backyard.formatTelemetry().trim();

const bytesArbitrary = fc.uint8Array({ maxLength: 200, size: 'max' }).map((bytes) => Buffer.from(bytes));
const messageArbitrary = fc.record({
    id: fc.nat(20),
    type: fc.constantFrom(...Object.values(MESSAGE_TYPES)),
    isCompressed: fc.boolean(),
    payload: bytesArbitrary,
});
/** The lead and blocks of TELEMETRY_XML, with ids that may wrap around. */
const replyArbitrary = fc
    .record({
        firstId: fc.constantFrom(1, 2 ** 31 - 3, 2 ** 32 - 3),
        blockBytes: fc.integer({ min: 50, max: 1024 }),
        isCompressed: fc.boolean(),
    })
    .map(({ firstId, ...options }) =>
        buildReplyMessages(MESSAGE_TYPES.telemetry, TELEMETRY_XML, { ...options, shape: 'blocks' }).map(
            (message, index) => ({ ...message, id: (firstId + index) % 2 ** 32 }),
        ),
    );
const valueArbitrary = fc.oneof(
    fc.integer({ min: -2, max: 20 }).map(String),
    fc.constantFrom('', '1e999', '9'.repeat(400), 'NaN', '__proto__', 'constructor'),
    fc.stringMatching(/^[^<>"]{0,8}$/),
);

function shuffleItems(items) {
    return fc.shuffledSubarray(items, { minLength: items.length });
}

/** Returns an arbitrary of `xml` in which some matches of `pattern` are replaced. */
function mutateXml(xml, pattern, replacementArbitrary) {
    const replacementsArbitrary = fc.array(fc.tuple(fc.nat(xml.match(pattern).length), replacementArbitrary));
    return replacementsArbitrary.map((entries) => {
        const replacementsByIndex = new Map(entries);
        let matchIndex = 0;
        return xml.replace(pattern, (match) => replacementsByIndex.get(matchIndex++) ?? match);
    });
}

function assertValidSnapshot({ airTemp, bodies, circuits }) {
    const temperatures = [airTemp, ...bodies.flatMap((body) => [body.waterTemp, body.setpoint])];
    assert.ok(temperatures.every((temperature) => temperature === null || Number.isSafeInteger(temperature)));
    assert.ok(bodies.every((body) => body.minSetpoint >= 40 && body.maxSetpoint <= 104));
    assert.ok(circuits.every(({ name }) => typeof name === 'string' && name !== ''));
    for (const items of [bodies, circuits]) {
        assert.ok(items.every((item) => typeof item.on === 'boolean'));
        assert.equal(new Set(items.map(({ key }) => key)).size, items.length);
    }
}

test('a pump is never started at 1 % or above 100 %, whatever its limits and last speed', () => {
    const speedArbitrary = fc.oneof(fc.constantFrom(0, 1, null, undefined), fc.integer({ min: -5, max: 300 }));
    const pumpArbitrary = fc.record({
        speedType: fc.constantFrom('SINGLE_SPEED', 'DUAL_SPEED', 'VARIABLE_SPEED_PUMP', ''),
        minSpeed: speedArbitrary,
        maxSpeed: speedArbitrary,
    });
    const property = fc.property(pumpArbitrary, speedArbitrary, fc.nat(300), (pump, lastSpeed, requiredSpeed) => {
        const speed = selectPumpSpeed(pump, lastSpeed, requiredSpeed);
        return Number.isInteger(speed) && speed > 1 && speed <= 100;
    });
    assertProperty(property, { runCount: 5000 });
});

test('a two-speed pump runs at 50 or 100 %, and no slower than heating requires', () => {
    const lastSpeedArbitrary = fc.oneof(fc.constant(50), fc.nat(100));
    assertProperty(
        fc.property(lastSpeedArbitrary, fc.nat(100), (lastSpeed, requiredSpeed) => {
            const speed = selectPumpSpeed({ speedType: 'DUAL_SPEED' }, lastSpeed, requiredSpeed);
            return [50, 100].includes(speed) && speed >= requiredSpeed;
        }),
    );
});

test('a reply is assembled from reordered and duplicated messages', () => {
    const deliveryArbitrary = replyArbitrary.chain((messages) =>
        fc.subarray(messages).chain((duplicates) => shuffleItems([...messages, ...duplicates])),
    );
    assertProperty(
        fc.property(deliveryArbitrary, (messages) => {
            const assembler = new ReplyAssembler(MESSAGE_TYPES.telemetry);
            assert.equal(messages.map((message) => assembler.addMessage(message)).find(Boolean), TELEMETRY_XML);
        }),
    );
});

test('duplicates never make up for a missing message', () => {
    assertProperty(
        fc.property(replyArbitrary.chain(shuffleItems), ([, ...messages]) => {
            const assembler = new ReplyAssembler(MESSAGE_TYPES.telemetry);
            return [...messages, ...messages].every((message) => assembler.addMessage(message) === null);
        }),
    );
});

test('an exchange ends cleanly after truncated, split, joined, oversized and random datagrams', async () => {
    const datagramsArbitrary = replyArbitrary.chain((messages) => {
        const validArbitrary = fc.constantFrom(...messages.map((message) => encodeMessage(message)));
        const cutArbitrary = fc.tuple(validArbitrary, fc.nat(500));
        const datagramArbitrary = fc.oneof(
            validArbitrary,
            cutArbitrary.map(([datagram, offset]) => datagram.subarray(0, offset)),
            cutArbitrary.map(([datagram, offset]) => datagram.subarray(offset)),
            fc.tuple(validArbitrary, validArbitrary).map((pair) => Buffer.concat(pair)),
            validArbitrary.map((datagram) => Buffer.concat([datagram], 70_000)),
            messageArbitrary.map(encodeMessage),
            bytesArbitrary,
        );
        return fc.array(datagramArbitrary, { maxLength: 30, size: 'max' });
    });
    await assertProperty(
        fc.asyncProperty(datagramsArbitrary, async (datagrams) => {
            const context = createFakeContext(NO_RETRY_TIMING);
            const reply = readTelemetry(context);
            await flushPromises();
            const [socket] = context.sockets;
            try {
                datagrams.forEach((datagram) => socket.emit('message', datagram));
            } finally {
                context.expireRequest();
            }
            await reply;
            return socket.isClosed && socket.listenerCount('message') === 0;
        }),
    );
});

for (const [documentName, xml, parseDocument] of [
    ['configuration', CONFIGURATION_XML, parseConfiguration],
    ['telemetry', TELEMETRY_XML, parseTelemetry],
]) {
    test(`truncated ${documentName} is rejected`, () => {
        assertProperty(
            fc.property(fc.nat(xml.length - 1), (length) => assert.throws(() => parseDocument(xml.slice(0, length)))),
        );
    });

    test(`random text is rejected as ${documentName}`, () => {
        assertProperty(fc.property(bytesArbitrary, (bytes) => assert.throws(() => parseDocument(bytes.toString()))));
    });
}

test('documents with arbitrary values give a valid snapshot', () => {
    const configurationArbitrary = mutateXml(CONFIGURATION_XML, /(?<=>)[^<\n]+(?=<\/)/g, valueArbitrary);
    const telemetryArbitrary = mutateXml(TELEMETRY_XML, /(?<==")-?\d+(?=")/g, valueArbitrary);
    assertProperty(
        fc.property(configurationArbitrary, telemetryArbitrary, (configurationXml, telemetryXml) => {
            assertValidSnapshot(buildSnapshot(parseConfiguration(configurationXml), parseTelemetry(telemetryXml)));
        }),
    );
});

test('a configuration with missing, repeated and misplaced elements gives a valid snapshot', () => {
    const fieldPattern = /<[\w-]+>[^<\n]*<\/[\w-]+>/g;
    const elementArbitrary = fc.oneof(
        fc.constantFrom('', '<Filter/>', '<Heater/>', '<Body-of-water/>', '<Name><Name/></Name>'),
        fc.constantFrom(...CONFIGURATION_XML.match(fieldPattern)),
    );
    const telemetry = parseTelemetry(TELEMETRY_XML);
    assertProperty(
        fc.property(mutateXml(CONFIGURATION_XML, fieldPattern, elementArbitrary), (configurationXml) => {
            assertValidSnapshot(buildSnapshot(parseConfiguration(configurationXml), telemetry));
        }),
    );
});

test('the simulator ignores a request with a random payload', () => {
    assertProperty(fc.property(messageArbitrary, (message) => parseRequest(message) === null));
});
