import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { startScreenLogicSimulator } from '../../../dev/simulators/screenlogic/index.js';
import { LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { encodeIntegers, encodeString, FieldReader } from '../../../server/drivers/screenlogic/fields.js';
import { encodeFrame, FrameDecoder, MAX_PAYLOAD_BYTES } from '../../../server/drivers/screenlogic/frames.js';
import { encodeLogin } from '../../../server/drivers/screenlogic/login.js';
import { decodeConfiguration, decodeStatus, MAX_CIRCUIT_COUNT } from '../../../server/drivers/screenlogic/payloads.js';
import { GREETING } from '../../../server/drivers/screenlogic/protocol.js';
import { buildSnapshot, MAX_CIRCUIT_NAME_LENGTH } from '../../../server/drivers/screenlogic/snapshot.js';
import { assertProperty } from '../../support/properties.js';
import { createSplittingTransport, splitBuffer } from '../intellicenter/driverHarness.js';
import { buildPayloads, connectToGateway, readGateway, readSnapshot, startGateway } from './fixtures.js';
import { CODES, MAC_ADDRESS } from './replayGateway.js';

const PAYLOADS = buildPayloads();
const DECODERS = { configuration: decodeConfiguration, status: decodeStatus };

const bytesArbitrary = fc.uint8Array({ maxLength: 200, size: 'max' }).map((bytes) => Buffer.from(bytes));
const frameArbitrary = fc.record(
    { id: fc.nat(65535), code: fc.nat(65535), payload: bytesArbitrary },
    { noNullPrototype: true },
);
const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

/** Draws copies of `payload` with a few bytes overwritten. */
function createCorruptedArbitrary(payload) {
    return fc.array(fc.tuple(fc.nat(payload.length - 1), fc.nat(255)), { maxLength: 6 }).map((edits) => {
        const copy = Buffer.from(payload);
        edits.forEach(([offset, value]) => copy.writeUInt8(value, offset));
        return copy;
    });
}

/** Returns null for a payload that is rejected with a RangeError, and fails on any other error. */
function tryDecode(decodePayload, payload) {
    try {
        return decodePayload(payload);
    } catch (error) {
        assert.ok(error instanceof RangeError, error);
        return null;
    }
}

describe('frames', () => {
    test('encodes "pool on" with id 7 to the documented bytes', () => {
        const frame = encodeFrame({ id: 7, code: CODES.circuit, payload: encodeIntegers(0, 505, 1) });
        assert.equal(frame.toString('hex'), '0700f2300c00000000000000f901000001000000');
    });

    test('decodes the same frames however the stream is split and joined', () => {
        assertProperty(
            fc.property(fc.array(frameArbitrary), chunkLengthsArbitrary, (frames, chunkLengths) => {
                const decoder = new FrameDecoder();
                const chunks = splitBuffer(Buffer.concat(frames.map(encodeFrame)), chunkLengths);
                assert.deepEqual(
                    chunks.flatMap((chunk) => decoder.decodeChunk(chunk)),
                    frames,
                );
            }),
        );
    });

    test('returns nothing for a truncated frame', () => {
        assertProperty(
            fc.property(frameArbitrary.map(encodeFrame), fc.nat(), (bytes, end) => {
                assert.deepEqual(new FrameDecoder().decodeChunk(bytes.subarray(0, end % bytes.length)), []);
            }),
        );
    });

    test('rejects an oversized frame from its header alone', () => {
        assertProperty(
            fc.property(fc.integer({ min: MAX_PAYLOAD_BYTES + 1, max: 0xffffffff }), (payloadLength) => {
                assert.throws(() => new FrameDecoder().decodeChunk(encodeIntegers(0, payloadLength)), RangeError);
            }),
        );
    });
});

describe('payloads', () => {
    test('reads a length with its top bit set as UTF-16LE', () => {
        assert.equal(new FieldReader(Buffer.from('060000805300700061000000', 'hex')).readString(), 'Spa');
    });

    test('any string is read back, and the next field stays aligned', () => {
        assertProperty(
            fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
                const reader = new FieldReader(Buffer.concat([encodeString(text), encodeIntegers(-7)]));
                assert.deepEqual([reader.readString(), reader.readInt32()], [text, -7]);
            }),
        );
    });

    for (const [name, decodePayload] of Object.entries(DECODERS)) {
        test(`a truncated ${name} is rejected unless only unused fields are missing`, () => {
            const expected = decodePayload(PAYLOADS[name]);
            for (const end of PAYLOADS[name].keys()) {
                assert.deepEqual(tryDecode(decodePayload, PAYLOADS[name].subarray(0, end)) ?? expected, expected);
            }
        });

        test(`a ${name} with too many circuits is rejected`, () => {
            const payloads = buildPayloads({ circuits: Array(MAX_CIRCUIT_COUNT + 1).fill({ id: 501, name: 'Jets' }) });
            assert.throws(() => decodePayload(payloads[name]), /exceeds/);
        });
    }

    test('corrupted or random payloads are rejected or give a valid snapshot', () => {
        const [configurationArbitrary, statusArbitrary] = [PAYLOADS.configuration, PAYLOADS.status].map((payload) =>
            fc.oneof({ arbitrary: createCorruptedArbitrary(payload), weight: 5 }, bytesArbitrary),
        );
        assertProperty(
            fc.property(configurationArbitrary, statusArbitrary, (configurationPayload, statusPayload) => {
                const configuration = tryDecode(decodeConfiguration, configurationPayload);
                const status = tryDecode(decodeStatus, statusPayload);
                fc.pre(configuration !== null && status !== null);
                for (const body of buildSnapshot({ configuration, status, colorTheme: null }).bodies) {
                    assert.ok(
                        [body.waterTemp, body.setpoint].every((value) => value === null || Number.isFinite(value)),
                    );
                    assert.ok(body.minSetpoint < body.maxSetpoint);
                    assert.ok(body.heaterModes.includes(body.heaterMode));
                }
            }),
        );
    });

    test('caps a name without splitting a character', async () => {
        const [{ name }] = (await readGateway({ light: { name: `x${'💧'.repeat(500)}` } })).circuits;
        assert.ok(name.length <= MAX_CIRCUIT_NAME_LENGTH && name.isWellFormed());
    });
});

describe('connections', () => {
    test('reads the same snapshot over a plain Duplex that delivers single bytes', async () => {
        const snapshot = await readSnapshot(await startGateway(), { openTransport: createSplittingTransport([1]) });
        assert.deepEqual(snapshot, await readGateway());
    });

    test('a stream that ends in random bytes at any handshake step fails without a timeout', async () => {
        const codeArbitrary = fc.constantFrom(CODES.challenge, CODES.login, CODES.version, CODES.configuration);
        await assertProperty(
            fc.asyncProperty(codeArbitrary, bytesArbitrary, fc.boolean(), async (code, payload, isFramed) => {
                const gateway = await startGateway();
                gateway.onRequest(code, (reply) =>
                    gateway.socket.end(isFramed ? encodeFrame({ ...reply, payload }) : payload),
                );
                await assert.rejects(readSnapshot(gateway), (error) => error.name !== 'RequestTimeoutError');
            }),
            { runCount: 60 },
        );
    });

    for (const [title, bytes] of [
        ['a truncated status push', encodeFrame({ id: 0, code: CODES.statusPush, payload: encodeIntegers(1) })],
        ['an HTTP response, which reads as an oversized frame,', Buffer.from('HTTP/1.1 400 Bad Request\r\n\r\n')],
    ]) {
        test(`${title} ends only the connection`, async (t) => {
            const { gateway, session } = await connectToGateway(t);
            gateway.socket.write(bytes);
            const [reason, error] = await once(session, 'offline');
            assert.deepEqual([reason, error.name], ['unreachable', 'RangeError']);
        });
    }

    test('the simulator keeps serving after random requests', async (t) => {
        const simulator = await startScreenLogicSimulator();
        t.after(simulator.stop);
        const login = encodeFrame({ id: 0, code: CODES.login, payload: encodeLogin(MAC_ADDRESS, null) });
        const fieldsArbitrary = fc.array(fc.nat(510), { maxLength: 3 }).map((values) => encodeIntegers(0, ...values));
        const requestArbitrary = fc
            .record({
                id: fc.nat(65535),
                code: fc.constantFrom(...Object.values(CODES)),
                payload: fc.oneof(fieldsArbitrary, bytesArbitrary),
            })
            .map(encodeFrame);
        await assertProperty(
            fc.asyncProperty(fc.array(requestArbitrary), bytesArbitrary, async (requests, trailingBytes) => {
                const socket = net.connect(simulator.port, LOOPBACK_HOST);
                socket.end(Buffer.concat([GREETING, login, ...requests, trailingBytes]));
                await Promise.allSettled([socket.toArray()]);
            }),
            { runCount: 60 },
        );
        assert.equal((await readSnapshot(simulator)).airTemp, 68);
    });
});
