const CONTROL_KEY_CODES = { right: '01', menu: '02', left: '03', minus: '05', plus: '06', poolSpa: '07', filter: '08' };
/** Cells that share a key code take these LED names in slot order. */
const STATUS_LED_NAMES = {
    '04': ['service', 'systemOff'],
    '07': ['pool', 'spa', 'spillover'],
    '08': ['filter'],
    13: ['heater'],
};
const OUTPUT_NAMES = {
    '09': 'lights',
    '0A': 'aux1',
    '0B': 'aux2',
    '0C': 'aux3',
    '0D': 'aux4',
    '0E': 'aux5',
    '0F': 'aux6',
    11: 'valve3',
    12: 'valve4',
};
const PANEL_FUNCTION_LABEL_PATTERN = /chlor|heat|service|system/i;

/** The codes of Aux7 and above are undocumented, so any unknown key is an output unless its label says otherwise. */
function getOutputName({ keyCode, label }) {
    const isPanelFunction =
        Object.values(CONTROL_KEY_CODES).includes(keyCode) || PANEL_FUNCTION_LABEL_PATTERN.test(label);
    return OUTPUT_NAMES[keyCode] ?? (isPanelFunction ? undefined : `key${keyCode}`);
}

/** Adds `name` and `isOutput` to start page cells. Slots differ between panels, so the key code gives the role. */
export function buildLayout(cells) {
    const namedCells = cells.map((cell) => {
        const statusLedNames = STATUS_LED_NAMES[cell.keyCode];
        const names = statusLedNames ?? [getOutputName(cell)];
        const occurrenceIndex = cells.filter(({ keyCode }) => keyCode === cell.keyCode).indexOf(cell);
        return { ...cell, name: names[occurrenceIndex], isOutput: !statusLedNames };
    });
    return namedCells.filter(({ name }) => name);
}

/** Only control keys and outputs have a code here, so the Service key cannot be sent. */
export function getKeyCode(layout, key) {
    const keyCode = CONTROL_KEY_CODES[key] ?? layout.find(({ name, isOutput }) => isOutput && name === key)?.keyCode;
    if (!keyCode) {
        throw new RangeError(`Key "${key}" cannot be sent`);
    }
    return keyCode;
}

export function buildReading(layout, { lines, slotStates, hasWarning }) {
    const presentCells = layout.filter(({ slot }) => slotStates[slot]);
    const leds = Object.fromEntries(presentCells.map(({ name, slot }) => [name, slotStates[slot]]));
    return {
        lines,
        leds: { ...leds, checkSystem: hasWarning ? 'on' : 'off' },
        outputs: presentCells.filter(({ isOutput }) => isOutput).map(({ name, label }) => ({ key: name, label })),
    };
}
