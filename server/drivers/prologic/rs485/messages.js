import { encodeFrame } from './frames.js';

const FRAME_TYPES = { keepAlive: 0x0101, leds: 0x0102, display: 0x0103, longDisplay: 0x040a };
const KEY_FRAME_TYPES = { local: 0x0002, remote: 0x0003, wireless: 0x0083 };
const MAX_WIRED_KEY_BIT = 15;
const LED_DATA_LENGTH = 8;
const DISPLAY_LENGTHS = [32, 40];
const LONG_DISPLAY_LENGTH = 40;
const DEGREE_SIGN_BYTE = 0xdf;

function mapAuxBits(firstNumber, lastNumber, firstBit) {
    const length = lastNumber - firstNumber + 1;
    return Object.fromEntries(Array.from({ length }, (_, index) => [`aux${firstNumber + index}`, firstBit + index]));
}

// The Service key (bit 3) is omitted so that it cannot be sent.
const KEY_BITS = {
    right: 0,
    menu: 1,
    left: 2,
    minus: 4,
    plus: 5,
    poolSpa: 6,
    filter: 7,
    lights: 8,
    ...mapAuxBits(1, 7, 9),
    valve3: 16,
    valve4: 17,
    ...mapAuxBits(8, 14, 19),
};
const LED_BITS = {
    heater: 0,
    valve3: 1,
    checkSystem: 2,
    pool: 3,
    spa: 4,
    filter: 5,
    lights: 6,
    ...mapAuxBits(1, 2, 7),
    service: 9,
    ...mapAuxBits(3, 6, 10),
    valve4: 14,
    spillover: 15,
    systemOff: 16,
    ...mapAuxBits(7, 14, 17),
};

function parseLeds(data) {
    const litMask = data.readUInt32LE(0);
    const blinkingMask = data.readUInt32LE(4);
    function getLedState(bit) {
        if (blinkingMask & (1 << bit)) {
            return 'blinking';
        }
        return litMask & (1 << bit) ? 'on' : 'off';
    }
    return Object.fromEntries(Object.entries(LED_BITS).map(([name, bit]) => [name, getLedState(bit)]));
}

function parseLines(bytes) {
    const text = Array.from(bytes, (byte) => (byte === DEGREE_SIGN_BYTE ? '°' : String.fromCharCode(byte & 0x7f))).join(
        '',
    );
    return [text.slice(0, text.length / 2), text.slice(text.length / 2)];
}

/** Returns one of `{ isKeepAlive }`, `{ leds }` and `{ lines }`, or `{}` for a frame that the driver ignores. */
export function parseMessage({ type, data }) {
    // Display data ends with one flag byte.
    const displayBytes = data.subarray(0, -1);
    if (type === FRAME_TYPES.keepAlive) {
        return { isKeepAlive: true };
    }
    if (type === FRAME_TYPES.leds && data.length >= LED_DATA_LENGTH) {
        return { leds: parseLeds(data) };
    }
    if (type === FRAME_TYPES.display && DISPLAY_LENGTHS.includes(displayBytes.length)) {
        return { lines: parseLines(displayBytes) };
    }
    if (type === FRAME_TYPES.longDisplay && displayBytes.length >= LONG_DISPLAY_LENGTH) {
        return { lines: parseLines(displayBytes.subarray(-LONG_DISPLAY_LENGTH)) };
    }
    return {};
}

/** Encodes one press of `key`. A key above bit 15 fits only the wireless frame, whatever `keyFrame` says. */
export function encodeKeyPress(key, keyFrame) {
    const bit = KEY_BITS[key];
    if (bit === undefined) {
        throw new RangeError(`Key "${key}" cannot be sent`);
    }
    const mask = Buffer.alloc(4);
    mask.writeUInt32LE(1 << bit);
    if (keyFrame === 'wireless' || bit > MAX_WIRED_KEY_BIT) {
        return encodeFrame(KEY_FRAME_TYPES.wireless, [1, ...mask, ...mask, 0]);
    }
    const wiredMask = mask.subarray(0, 2);
    return encodeFrame(KEY_FRAME_TYPES[keyFrame], [...wiredMask, ...wiredMask]);
}
