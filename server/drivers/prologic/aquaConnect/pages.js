const LED_STATES = { 4: 'off', 5: 'on', 6: 'blinking' };
const NIBBLES_PATTERN = /^[3-6]{23}.$/;
const CONTROL_NIBBLE_INDEX = 23;
const NAMES_CHANGED_NIBBLES = ['4', '6'];
const CHECK_SYSTEM_NIBBLES = ['5', '6'];
const MAX_CELL_LENGTH = 1024;
const MAX_TEXT_LENGTH = 40;
const NAMED_ENTITIES = { nbsp: ' ', amp: '&', deg: '°', quot: '"', lt: '<', gt: '>' };

/** The box usually omits an entity's semicolon, as in `97&#176F`. */
function extractText(html) {
    return html
        .replace(/<[^<>]*>/g, '')
        .replace(/&(?:#(\d{1,3})|(nbsp|amp|deg|quot|lt|gt));?/g, (_, code, name) =>
            name ? NAMED_ENTITIES[name] : String.fromCharCode(Number(code)),
        )
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .slice(0, MAX_TEXT_LENGTH);
}

/** Parses the reply to a read, or returns null. `slotStates[slot]` is undefined for an absent slot. */
export function parseStatusPage(html) {
    const [, body = html] = html.split(/<body[^<>]*>/i, 2);
    const fields = body.split('xxx', 4);
    if (fields.length < 4) {
        return null;
    }
    const [firstLine, secondLine, ledField] = fields.map(extractText);
    const nibbles = Buffer.from(ledField, 'latin1').toString('hex');
    if (!NIBBLES_PATTERN.test(nibbles)) {
        return null;
    }
    return {
        lines: [firstLine, secondLine],
        slotStates: Array.from(nibbles.slice(0, CONTROL_NIBBLE_INDEX), (nibble) => LED_STATES[nibble]),
        hasNewNames: NAMES_CHANGED_NIBBLES.includes(nibbles[CONTROL_NIBBLE_INDEX]),
        hasWarning: CHECK_SYSTEM_NIBBLES.includes(nibbles[CONTROL_NIBBLE_INDEX]),
    };
}

function parseCell(html) {
    const slotText = /\bid ?= ?["']?Key_(\d\d)\b/i.exec(html)?.[1];
    const keyCode = /WebsProcessKey\( ?(?:["']|&quot;)?([0-9a-f]{2})\b/i.exec(html)?.[1].toUpperCase();
    if (!slotText || !keyCode || keyCode === '00' || Number(slotText) >= CONTROL_NIBBLE_INDEX) {
        return null;
    }
    const [content] = html.slice(html.indexOf('>') + 1).split(/<\/td/i);
    return { slot: Number(slotText), keyCode, label: extractText(content.replace(/<br ?\/?>/gi, ' ')) };
}

/** Returns `{ slot, keyCode, label }` for each key on the start page, in slot order. */
export function parseStartPage(html) {
    const cells = html.split(/<td\b/i).map((cellHtml) => parseCell(cellHtml.slice(0, MAX_CELL_LENGTH)));
    const cellsBySlot = new Map(cells.filter(Boolean).map((cell) => [cell.slot, cell]));
    return [...cellsBySlot.values()].sort((first, second) => first.slot - second.slot);
}
