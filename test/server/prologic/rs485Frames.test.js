import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rs485Driver } from '../../../server/drivers/prologic/index.js';
import { encodeFrame, FrameDecoder, MAX_FRAME_LENGTH } from '../../../server/drivers/prologic/rs485/frames.js';
import { encodeKeyPress, parseMessage } from '../../../server/drivers/prologic/rs485/messages.js';
import { readSnapshotOnce } from '../../../server/equipment/driverConnection.js';
import { assertProperty } from '../../support/properties.js';
import { chunkLengths, splitIntoChunks } from './arbitraries.js';

const KEEP_ALIVE_BYTES = Buffer.from('1002010100141003', 'hex');
const KEEP_ALIVE = { type: 0x0101, data: Buffer.alloc(0) };

const busByte = fc.oneof(fc.constantFrom(0x10, 0x02, 0x03, 0x00), fc.nat(255));
const busBytes = fc.array(busByte, { maxLength: 60, size: 'max' }).map((bytes) => Buffer.from(bytes));
const busFrame = fc.record(
    { type: fc.oneof(fc.constantFrom(0x0102, 0x0103, 0x040a), fc.nat(0xffff)), data: busBytes },
    { noNullPrototype: true },
);

function decodeChunks(...chunks) {
    const decoder = new FrameDecoder();
    return chunks.flatMap((chunk) => decoder.decodeChunk(chunk));
}

function parseDisplay(type, text) {
    return parseMessage({ type, data: Buffer.from(text, 'latin1') }).lines;
}

for (const [title, key, keyFrame, expectedHex] of [
    ['Lights as a remote keypad', 'lights', 'remote', '100200030001000100171003'],
    ['Lights as the local keypad', 'lights', 'local', '100200020001000100161003'],
    ['Lights as a wireless remote', 'lights', 'wireless', '100200830100010000000100000000981003'],
    ['Minus with byte stuffing', 'minus', 'remote', '1002000310000010000000351003'],
    ['a key above bit 15 as a wireless remote', 'valve3', 'remote', '100200830100000100000001000000981003'],
]) {
    test(`encodes ${title}`, () => {
        assert.equal(encodeKeyPress(key, keyFrame).toString('hex'), expectedHex);
    });
}

test('refuses to encode the Service key', () => {
    assert.throws(() => encodeKeyPress('service', 'remote'), RangeError);
});

test('drops a frame with a wrong checksum', () => {
    assert.deepEqual(decodeChunks(Buffer.from('1002010100151003', 'hex')), []);
});

test('reads the second LED mask as blinking', () => {
    const { leds } = parseMessage({ type: 0x0102, data: Buffer.from('0900000020000000', 'hex') });
    assert.deepEqual([leds.heater, leds.pool, leds.spa, leds.filter], ['on', 'on', 'off', 'blinking']);
});

test('splits a 2 x 20 display in half', () => {
    const lines = ['Pool Heater1'.padStart(20), 'Manual Off'.padEnd(20)];
    assert.deepEqual(parseDisplay(0x0103, `${lines.join('')}\x05`), lines);
});

test('clears the top bit of display bytes other than the degree sign', () => {
    assert.equal(parseDisplay(0x0103, '\xb8\xb8\xdfF'.padEnd(33))[0].trim(), '88°F');
});

test('skips a long display frame that holds no text', () => {
    assert.equal(parseDisplay(0x040a, 'x'.repeat(40)), undefined);
});

test('frames survive any splitting and joining', () => {
    assertProperty(
        fc.property(fc.array(busFrame), chunkLengths, (frames, lengths) => {
            const bytes = Buffer.concat(frames.map(({ type, data }) => encodeFrame(type, data)));
            assert.deepEqual(decodeChunks(...splitIntoChunks(bytes, lengths)), frames);
        }),
    );
});

test('a truncated frame is dropped without affecting the next', () => {
    assertProperty(
        fc.property(busFrame, fc.nat(), ({ type, data }, length) => {
            const bytes = encodeFrame(type, data);
            assert.deepEqual(decodeChunks(bytes.subarray(0, length % bytes.length), KEEP_ALIVE_BYTES), [KEEP_ALIVE]);
        }),
    );
});

test('an oversized frame is dropped without affecting the next', () => {
    assertProperty(
        fc.property(fc.integer({ min: MAX_FRAME_LENGTH, max: 20_000 }), busByte, (length, byte) => {
            assert.deepEqual(decodeChunks(encodeFrame(0x0103, Buffer.alloc(length, byte)), KEEP_ALIVE_BYTES), [
                KEEP_ALIVE,
            ]);
        }),
        { runCount: 20 },
    );
});

test('a frame is found after any noise', () => {
    assertProperty(
        fc.property(busBytes, (noise) => {
            assert.deepEqual(decodeChunks(noise, KEEP_ALIVE_BYTES).at(-1), KEEP_ALIVE);
        }),
    );
});

test('a frame with any data yields at most two lines of display width', () => {
    assertProperty(
        fc.property(busFrame, (frame) => {
            const { lines = [] } = parseMessage(frame);
            assert.ok(lines.every((line) => line.length === 16 || line.length === 20));
        }),
        { runCount: 1000 },
    );
});

test('the driver still reads a page that follows random frames and noise', async () => {
    const traffic = fc.oneof(
        busBytes,
        busFrame.map(({ type, data }) => encodeFrame(type, data)),
        fc.uint8Array({ minLength: 33, maxLength: 33 }).map((data) => encodeFrame(0x0103, data)),
    );
    const ledFrame = encodeFrame(0x0102, Buffer.alloc(8));
    const airPageFrame = encodeFrame(0x0103, Buffer.from('Air Temp   70_F'.padEnd(33)));
    await assertProperty(
        fc.asyncProperty(fc.array(traffic, { minLength: 20 }), async (parts) => {
            const openStream = async () => Readable.from([Buffer.concat([...parts, ledFrame, airPageFrame])]);
            const snapshot = await readSnapshotOnce({
                driver: rs485Driver,
                settings: { address: 'rs485://127.0.0.1:8899' },
                openTransport: () => ({ openStream }),
            });
            assert.equal(snapshot.airTemp, 70);
        }),
        { runCount: 100 },
    );
});
