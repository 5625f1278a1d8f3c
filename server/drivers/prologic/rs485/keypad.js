import { EventEmitter, once } from 'node:events';
import { DEFAULT_LEGACY_OPTIONS, LEGACY_OUTPUTS } from '../../../../common/enums.js';
import { ConnectionError } from '../../errors.js';
import { FrameDecoder } from './frames.js';
import { encodeKeyPress, parseMessage } from './messages.js';

/** Opens a keypad over a serial-to-TCP adapter. The panel broadcasts its state, so each read awaits the next frame. */
export async function openRs485Keypad({ transport, options, readOnly, runRequest, failConnection }, observeReadings) {
    const outputKeys = options.outputs ?? DEFAULT_LEGACY_OPTIONS.outputs;
    const keyFrame = options.keyFrame ?? DEFAULT_LEGACY_OPTIONS.keyFrame;
    const outputs = LEGACY_OUTPUTS.filter((key) => outputKeys.includes(key)).map((key) => ({ key, label: '' }));
    const decoder = new FrameDecoder();
    const bus = new EventEmitter();
    let closeError = null;
    const stream = await runRequest(() => transport.openStream());

    stream.on('data', (chunk) => {
        const messages = decoder.decodeChunk(chunk).map(parseMessage);
        const readings = messages.filter(({ leds, lines }) => leds || lines);
        if (readings.length > 0) {
            observeReadings(readings.map((reading) => ({ ...reading, outputs })));
        }
        readings.forEach(({ leds }) => bus.emit(leds ? 'leds' : 'screen'));
        if (messages.length > 0) {
            bus.emit('frame');
        }
        // A keep-alive invites a key only until the next frame starts.
        if (messages.at(-1)?.isKeepAlive) {
            bus.emit('keepAlive');
        }
    });
    stream.once('close', () => {
        closeError = new ConnectionError('unreachable', 'RS-485 adapter closed the connection');
        // A read-only connection stays up, so that it can report what it has received.
        if (!readOnly) {
            failConnection(closeError);
        }
        if (bus.listenerCount('error') > 0) {
            bus.emit('error', closeError);
        }
    });

    function waitForEvent(eventName, { timeoutMs, onEvent } = {}) {
        async function listen(signal) {
            if (closeError) {
                throw closeError;
            }
            await once(bus, eventName, { signal });
            onEvent?.();
        }
        return runRequest(listen, { timeoutMs });
    }

    function pressKey(key, shouldPress) {
        const frame = encodeKeyPress(key, keyFrame);
        return waitForEvent('keepAlive', { onEvent: () => shouldPress() && stream.write(frame) });
    }

    return {
        checkLink: (timeoutMs) => waitForEvent('frame', { timeoutMs }),
        readLeds: () => waitForEvent('leds'),
        readScreen: () => waitForEvent('screen'),
        pressKey,
    };
}
