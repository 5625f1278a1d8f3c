const SLOT_COUNT = 23;
const LINE_WIDTH = 20;
const ABSENT_NIBBLE = 3;
const LED_NIBBLES = { off: 4, on: 5, blinking: 6 };

/** Key names, indexed by key code. The codes of Aux7 and above are undocumented, so those are arbitrary. */
export const KEY_NAMES = [
    ...['none', 'right', 'menu', 'left', 'service', 'minus', 'plus', 'poolSpa', 'filter', 'lights'],
    ...['aux1', 'aux2', 'aux3', 'aux4', 'aux5', 'aux6', 'aux7', 'valve3', 'valve4', 'heater'],
    ...['aux8', 'aux9', 'aux10', 'aux11', 'aux12', 'aux13', 'aux14'],
];

/** LED names, indexed by slot. */
export const SLOT_LAYOUTS = {
    small: ['pool', 'spa', 'spillover', 'filter', 'lights', null, 'heater', 'valve3', null, 'aux1', 'aux2'],
    large: [
        ...['service', 'pool', 'spa', 'spillover', 'filter', 'lights', 'heater', 'valve3', 'valve4', 'aux1', 'aux2'],
        ...['aux7', 'aux3', 'aux4', 'aux5', 'aux6', 'aux8', 'aux9', 'aux10', 'aux11', 'aux12', 'aux13', 'aux14'],
    ],
};

function escapeHtml(text) {
    return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`).replace('°', '&#176');
}

function formatCell(panel, name, slot) {
    const keyName = ['pool', 'spa', 'spillover'].includes(name) ? 'poolSpa' : (name ?? 'none');
    const keyCode = KEY_NAMES.indexOf(keyName).toString(16).toUpperCase().padStart(2, '0');
    const label = panel.model.circuits[panel.outputs.indexOf(name)]?.name ?? name?.toUpperCase() ?? '';
    return `<td id="Key_${String(slot).padStart(2, '0')}" onclick='WebsProcessKey("${keyCode}")'>${escapeHtml(label)}</td>`;
}

export function formatStartPage(panel, slotNames) {
    const cells = Array.from({ length: SLOT_COUNT }, (_, slot) => formatCell(panel, slotNames[slot], slot));
    const warningCell = `<td id="Key_23" onclick='WebsProcessKey("xx")'>CHECK SYSTEM</td>`;
    return `<html><body><table><tr>\r\n${[...cells, warningCell].join('\r\n')}\r\n</tr></table></body></html>`;
}

function formatLine(text, isBlinking) {
    if (text === '') {
        return '&nbsp;';
    }
    const padding = ' '.repeat(Math.max(0, (LINE_WIDTH - text.length) / 2));
    return padding + (isBlinking ? `<span class="WBON">${escapeHtml(text)}</span>` : escapeHtml(text)) + padding;
}

export function formatStatusPage(panel, slotNames, hasNewNames) {
    const { lines, isBlinking } = panel.display.readScreen();
    const leds = { ...panel.readLeds(), ...(panel.model.getBody('pool') ? {} : { pool: undefined }) };
    const slotNibbles = Array.from(
        { length: SLOT_COUNT },
        (_, slot) => LED_NIBBLES[leds[slotNames[slot]]] ?? ABSENT_NIBBLE,
    );
    const controlNibble = ABSENT_NIBBLE + (hasNewNames ? 1 : 0) + (leds.checkSystem === 'on' ? 2 : 0);
    const ledField = Buffer.from([...slotNibbles, controlNibble].join(''), 'hex').toString('latin1');
    const fields = [formatLine(lines[0], false), formatLine(lines[1], isBlinking), ledField];
    return `<html><head></head><body>\r\n${fields.map((field) => `${field}xxx\r\n`).join('')}</body></html>`;
}
