import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { FrameDecoder } from '../../../server/drivers/prologic/rs485/frames.js';
import { parseMessage } from '../../../server/drivers/prologic/rs485/messages.js';
import { NEEDS_CAPTURES, readCapture } from '../../support/captures.js';
import { runProbe } from '../../support/serverCommands.js';
import { createPanelState } from './panelState.js';
import { probeAddress, startReplayServer } from './replayServer.js';

const HEATER_MODES = ['off', 'heater'];
const CAPTURES = {
    'idle.bin': { frameCount: 308, poolTemp: 32, airTemp: 33.8, heaterModes: HEATER_MODES },
    'lights_on.bin': { frameCount: 243, poolTemp: null, airTemp: null, heaterModes: HEATER_MODES, areLightsOn: true },
    'aux1_on_off.bin': { frameCount: 242, poolTemp: 19.4, airTemp: 21.2, heaterModes: [] },
    'pool_on.bin': { frameCount: 523, poolTemp: 19.4, airTemp: 21.2, heaterModes: HEATER_MODES },
    'settings_menu.bin': { frameCount: 417, poolTemp: 19.4, airTemp: 23, heaterModes: HEATER_MODES },
};

function assertSnapshot(snapshot, { poolTemp, airTemp, heaterModes, areLightsOn = false }) {
    assert.equal(snapshot.airTemp, airTemp);
    assert.deepEqual(
        snapshot.bodies.map((body) => [
            body.kind,
            body.on,
            body.waterTemp,
            body.setpoint,
            body.heaterMode,
            body.heaterModes,
        ]),
        [
            ['pool', true, poolTemp, null, 'off', heaterModes],
            ['spa', false, null, null, 'off', heaterModes],
        ],
    );
    assert.deepEqual(
        snapshot.circuits.map(({ name, kind, on, supportsColor }) => [name, kind, on, supportsColor]),
        [
            ['Lights', 'light', areLightsOn, false],
            ['Aux1', 'aux', false, false],
            ['Aux2', 'aux', false, false],
        ],
    );
}

/** Returns the successive distinct results of `getValue(panel)` over a capture, from its first LED frame on. */
function traceCapture(fileName, getValue) {
    const { panel } = createPanelState();
    const messages = new FrameDecoder().decodeChunk(readCapture('prologic', fileName)).map(parseMessage);
    const values = messages.slice(messages.findIndex(({ leds }) => leds)).map((message) => {
        panel.observeReading({ ...message, outputs: [] });
        return getValue(panel);
    });
    return values.filter((value, index) => index === 0 || value !== values[index - 1]);
}

describe('ProLogic captures', { ...NEEDS_CAPTURES, concurrency: true }, () => {
    for (const [fileName, expected] of Object.entries(CAPTURES)) {
        test(`decodes every frame of ${fileName}`, () => {
            assert.equal(new FrameDecoder().decodeChunk(readCapture('prologic', fileName)).length, expected.frameCount);
        });

        test(`reads ${fileName} from a stream that ends`, async (testContext) => {
            const server = await startReplayServer(testContext, (socket) =>
                socket.end(readCapture('prologic', fileName)),
            );
            const snapshot = await probeAddress(server.address);
            assertSnapshot(snapshot, expected);
            assert.deepEqual([snapshot.serviceMode, snapshot.freezeProtection, snapshot.notice], [false, false, null]);
        });

        test(`reads ${fileName} in small chunks from a stream that goes quiet`, async (testContext) => {
            const bytes = readCapture('prologic', fileName);
            const server = await startReplayServer(testContext, async (socket) => {
                for (let offset = 0; offset < bytes.length; offset += 23) {
                    socket.write(bytes.subarray(offset, offset + 23));
                    await yieldToEventLoop();
                }
            });
            assertSnapshot(await probeAddress(server.address, { timingOverrides: { quietTimeoutMs: 1500 } }), expected);
        });
    }

    test('the probe command prints a capture and sends no byte', async (testContext) => {
        const server = await startReplayServer(testContext, (socket) =>
            socket.write(readCapture('prologic', 'idle.bin')),
        );
        assertSnapshot(await runProbe('familyB_legacy', server.address), CAPTURES['idle.bin']);
        assert.equal(await server.countReceivedBytes(), 0);
    });

    test('follows the air temperature through idle.bin', () => {
        assert.deepEqual(
            traceCapture('idle.bin', (panel) => panel.getTemperature('air')),
            [null, 33.8, 35.6, 33.8],
        );
    });

    test('follows Aux1 through aux1_on_off.bin', () => {
        assert.deepEqual(
            traceCapture('aux1_on_off.bin', (panel) => panel.leds.aux1),
            ['off', 'on', 'off'],
        );
    });

    test('recognises the valve pause in pool_on.bin', () => {
        const describePump = ({ pump }) => `${pump.valvePosition} on=${pump.isSwitchedOn} paused=${pump.isPaused}`;
        assert.deepEqual(traceCapture('pool_on.bin', describePump), [
            'spa on=true paused=false',
            'pool on=true paused=true',
            'pool on=true paused=false',
        ]);
    });

    test('takes no page of the Settings menu in settings_menu.bin for an idle page', () => {
        const pages = traceCapture('settings_menu.bin', ({ page }) => page);
        const menuPages = pages.slice(pages.findIndex(({ label }) => label === 'Settings'));
        assert.ok(menuPages.some(({ label }) => label === 'Set Day and Time'));
        assert.deepEqual(
            menuPages.filter(({ idleId }) => idleId),
            [],
        );
    });
});
