import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LEGACY_KEY_FRAMES } from '../../../common/enums.js';
import { BUS_NOISE, encodeLedFrame, KEEP_ALIVE_FRAME } from '../../../dev/simulators/prologic/rs485Frames.js';
import { openRs485Keypad } from '../../../server/drivers/prologic/rs485/keypad.js';
import { OK, startReadyPanel } from './panelSession.js';
import { probeAddress, startReplayServer } from './replayServer.js';

/** Requests one press, delivers `chunks`, and returns the number of writes after each chunk. */
async function countWritesAfterChunks(chunks) {
    const writes = [];
    const stream = Object.assign(new EventEmitter(), { write: (bytes) => writes.push(bytes) });
    const context = { transport: { openStream: () => stream }, options: {}, runRequest: (task) => task() };
    const keypad = await openRs485Keypad(context, () => {});
    keypad.pressKey('lights', () => true);
    const writeCounts = [];
    for (const chunk of chunks) {
        stream.emit('data', chunk);
        await yieldToEventLoop();
        writeCounts.push(writes.length);
    }
    return writeCounts;
}

test('sends a key once, right after a keep-alive', async () => {
    assert.deepEqual(await countWritesAfterChunks([encodeLedFrame({}), KEEP_ALIVE_FRAME, KEEP_ALIVE_FRAME]), [0, 1, 1]);
});

test('does not answer a keep-alive that another frame has already followed', async () => {
    assert.deepEqual(await countWritesAfterChunks([Buffer.concat([KEEP_ALIVE_FRAME, encodeLedFrame({})])]), [0]);
});

for (const keyFrame of [undefined, ...LEGACY_KEY_FRAMES]) {
    test(`the keyFrame option ${keyFrame} selects the ${keyFrame ?? 'remote'} frame`, async (testContext) => {
        const quirks = { keyFrames: [keyFrame ?? 'remote'] };
        const { switchCircuit } = await startReadyPanel(testContext, { quirks, options: { keyFrame } });
        assert.deepEqual(await switchCircuit('lights', true), OK);
    });
}

test('lists only the outputs that the owner selected, whatever LEDs are stuck on', async (testContext) => {
    const { session } = await startReadyPanel(testContext, { options: { outputs: ['aux3', 'lights'] } });
    assert.deepEqual(
        session.snapshot.circuits.map(({ name }) => name),
        ['Lights', 'Aux3'],
    );
});

for (const quirks of [{ displayWidth: 20 }, { usesLongDisplayForMenus: true }]) {
    test(`reads setpoints from a panel with ${JSON.stringify(quirks)}`, async (testContext) => {
        const pool = { bodies: { spa: { heaterMode: 'heater' } } };
        const { getBody } = await startReadyPanel(testContext, { pool, quirks });
        assert.equal(getBody('spa').setpoint, 102);
    });
}

test('noise without a valid frame counts as silence', async (testContext) => {
    const server = await startReplayServer(testContext, (socket) => {
        const noiseTimer = setInterval(() => socket.write(BUS_NOISE), 5);
        socket.once('close', () => clearInterval(noiseTimer));
    });
    await assert.rejects(probeAddress(server.address, { timingOverrides: { requestTimeoutMs: 100 } }), {
        name: 'RequestTimeoutError',
    });
});
