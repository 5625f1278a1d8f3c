import { encodeFrame } from '../../../server/drivers/prologic/rs485/frames.js';

const KEY_FRAME_NAMES = { 0x0002: 'local', 0x0003: 'remote', 0x0083: 'wireless' };
const LONG_DISPLAY_HEADER = [0x83, 0x00, 0x03];
const LONG_DISPLAY_WIDTH = 20;
const UPPER_AUX_NAMES = ['aux8', 'aux9', 'aux10', 'aux11', 'aux12', 'aux13', 'aux14'];

/** Names indexed by bit. They are listed apart from the driver's tables, so that an error in either one shows. */
const KEY_NAMES = [
    ...['right', 'menu', 'left', 'service', 'minus', 'plus', 'poolSpa', 'filter', 'lights'],
    ...['aux1', 'aux2', 'aux3', 'aux4', 'aux5', 'aux6', 'aux7', 'valve3', 'valve4', 'heater', ...UPPER_AUX_NAMES],
];
const LED_NAMES = [
    ...['heater', 'valve3', 'checkSystem', 'pool', 'spa', 'filter', 'lights', 'aux1', 'aux2', 'service'],
    ...['aux3', 'aux4', 'aux5', 'aux6', 'valve4', 'spillover', 'systemOff', 'aux7', ...UPPER_AUX_NAMES],
];
/** A real panel reports these as lit when they are not fitted. */
const STUCK_LED_NAMES = ['aux7', ...UPPER_AUX_NAMES];

export const KEEP_ALIVE_FRAME = encodeFrame(0x0101, []);
export const BUS_NOISE = Buffer.from([0x00, 0xe0, 0x18, 0x1e]);

export function encodeLedFrame(leds) {
    const states = LED_NAMES.map((name) => leds[name] ?? (STUCK_LED_NAMES.includes(name) ? 'on' : 'off'));
    const buildMask = (isSet) => states.reduce((mask, state, bit) => (isSet(state) ? mask | (1 << bit) : mask), 0);
    const data = Buffer.alloc(8);
    data.writeUInt32LE(
        buildMask((state) => state !== 'off'),
        0,
    );
    data.writeUInt32LE(
        buildMask((state) => state === 'blinking'),
        4,
    );
    return encodeFrame(0x0102, data);
}

function encodeLines(lines, width) {
    const centeredLines = lines.map((line) =>
        line
            .padStart((width + line.length) / 2)
            .padEnd(width)
            .slice(0, width),
    );
    return [...Buffer.from(centeredLines.join('').replace('°', '\xdf'), 'latin1'), 0];
}

export function encodeDisplayFrame(lines, width) {
    return encodeFrame(0x0103, encodeLines(lines, width));
}

export function encodeLongDisplayFrame(lines) {
    return encodeFrame(0x040a, [...LONG_DISPLAY_HEADER, ...encodeLines(lines, LONG_DISPLAY_WIDTH)]);
}

/** Returns `{ keyFrame, key }` for a new press, or null. A held key has an empty second mask. */
export function parseKeyFrame({ type, data }) {
    const keyFrame = KEY_FRAME_NAMES[type];
    if (!keyFrame || data.length !== (keyFrame === 'wireless' ? 10 : 4)) {
        return null;
    }
    const pressedMask = keyFrame === 'wireless' ? data.readUInt32LE(5) : data.readUInt16LE(2);
    const key = KEY_NAMES.find((_, bit) => pressedMask === 1 << bit);
    return key ? { keyFrame, key } : null;
}
