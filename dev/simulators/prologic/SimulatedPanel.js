import { LEGACY_OUTPUTS } from '../../../common/enums.js';
import { Circulation } from './Circulation.js';
import { Display } from './Display.js';
import { BODY_NAMES, HeaterSettings } from './HeaterSettings.js';
import { Menus } from './Menus.js';

const DEFAULT_OPTIONS = {
    pageDurationMs: 4000,
    menuTimeoutMs: 120_000,
    valvePauseMs: 35_000,
    /** Above 0, a Filter press while heating stops only the heater, and the pump runs on for this long. */
    coolDownMs: 0,
    /** Above 0, Plus and Minus set the pump's speed for this long after a Filter press starts it. */
    speedSelectionMs: 0,
    hasSpillover: false,
    hasTwoSpeedPump: false,
    hasMaintenanceMenu: false,
    /** Decides in which readings a blinking value is blank. */
    isBlank: (readCount) => readCount % 3 === 0,
    /** Returns how many times the panel acts on a received key: 0 loses the press. */
    countKeyEffects: () => 1,
};
const MAX_LOG_LENGTH = 10_000;
const KEY_DIRECTIONS = { right: 1, left: -1, plus: 1, minus: -1 };

function appendToLog(log, entry) {
    log.push(entry);
    log.splice(0, log.length - MAX_LOG_LENGTH);
}

/** A ProLogic panel over a PoolModel: keys in, a display and LEDs out. */
export class SimulatedPanel {
    /** The names of the keys received over the wire, in order, including those that had no effect. */
    pressedKeys = [];
    /** `{ label, value }` after each Plus or Minus that reached a setting. */
    adjustments = [];
    /** The Check System message, or null. */
    warning = null;
    #isSavingModel = false;
    #savedHeaterSettings = new Map();
    #speedSelectionEndsAt = 0;

    constructor(model, options) {
        this.model = model;
        this.options = { ...DEFAULT_OPTIONS, ...options };
        /** The output that each of the model's circuits is wired to. */
        this.outputs = LEGACY_OUTPUTS.slice(0, model.circuits.length);
        this.heaters = new HeaterSettings(model);
        this.circulation = new Circulation(model, this.options, () => this.#saveModel());
        this.menus = new Menus(this.heaters, this.options);
        this.display = new Display(this, this.options);
        this.#loadModel();
        this.display.clearMessages();
        model.on('change', () => this.#loadModel());
    }

    get isSelectingSpeed() {
        return performance.now() < this.#speedSelectionEndsAt;
    }

    get #isHeaterLit() {
        const { bodyKind, isRunning } = this.circulation;
        return isRunning && this.model.isHeating(bodyKind) && this.model.getBody(bodyKind).heaterMode !== 'solar';
    }

    /** Returns `on`, `off` or `blinking` for each fitted LED. */
    readLeds() {
        const { valvePosition, isRunning, filterSpeed } = this.circulation;
        const litByName = {
            ...Object.fromEntries(
                ['pool', 'spa', 'spillover'].map((position) => [position, position === valvePosition]),
            ),
            ...Object.fromEntries(this.outputs.map((name, index) => [name, this.model.circuits[index].on])),
            filter: isRunning,
            heater: this.#isHeaterLit,
            service: this.model.serviceMode,
            checkSystem: this.warning !== null,
        };
        const leds = Object.fromEntries(Object.entries(litByName).map(([name, isLit]) => [name, isLit ? 'on' : 'off']));
        return isRunning && filterSpeed === 'low' ? { ...leds, filter: 'blinking' } : leds;
    }

    /** Handles a key that arrived over the wire. */
    receiveKey(key, { isIgnored }) {
        appendToLog(this.pressedKeys, key);
        const effectCount = isIgnored ? 0 : this.options.countKeyEffects(key);
        for (let index = 0; index < effectCount; index += 1) {
            this.pressKey(key);
        }
    }

    /** Acts on a key. Calling it from a test is a press on the panel's own keypad. */
    pressKey(key) {
        if (this.model.serviceMode) {
            return;
        }
        this.menus.restartTimeout();
        if (key === 'menu') {
            this.display.clearMessages();
            this.menus.openNextMenu();
        } else if (key === 'right' || key === 'left') {
            this.menus.moveSelection(KEY_DIRECTIONS[key]);
        } else if (key === 'plus' || key === 'minus') {
            this.#adjustSetting(KEY_DIRECTIONS[key]);
        } else if (key === 'poolSpa') {
            this.#pressPoolSpa();
        } else if (key === 'filter') {
            this.#pressFilter();
        } else if (key === 'heater') {
            this.heaters.isManualOff = !this.heaters.isManualOff;
        } else if (key === 'service') {
            this.model.setServiceMode(true);
        } else if (this.outputs.includes(key)) {
            this.#toggleCircuit(this.outputs.indexOf(key));
        }
        this.#saveModel();
    }

    #adjustSetting(direction) {
        const item = this.isSelectingSpeed ? { label: 'Filter Speed', value: 'Spd2' } : this.menus.item;
        if (item?.source) {
            this.heaters.stepItem(item, direction);
        }
        if (item) {
            appendToLog(this.adjustments, { label: item.label, value: item.value ?? this.heaters.formatValue(item) });
        }
    }

    #pressPoolSpa() {
        this.circulation.pressPoolSpa();
        const { valvePosition } = this.circulation;
        const label = valvePosition === 'spillover' ? 'Spillover' : `${BODY_NAMES[valvePosition]} Only`;
        this.display.showEcho(() => [label, this.circulation.isPaused ? 'Filter Off 35sec' : '']);
    }

    #pressFilter() {
        const wasRunning = this.circulation.isRunning;
        this.circulation.pressFilter(this.#isHeaterLit);
        if (!wasRunning) {
            this.#speedSelectionEndsAt = performance.now() + this.options.speedSelectionMs;
        }
        this.display.showEcho(() => ['Filter', this.circulation.filterSpeed === 'off' ? 'Turned Off' : 'Turned On']);
    }

    #toggleCircuit(index) {
        const { name, on } = this.model.circuits[index];
        this.model.setCircuit(index, { on: !on });
        this.display.showEcho(() => [name, on ? 'Turned Off' : 'Turned On']);
    }

    #saveModel() {
        this.#isSavingModel = true;
        for (const body of this.model.bodies) {
            const { kind } = body;
            this.model.setBody(kind, { on: this.circulation.isBodyOn(kind), ...this.heaters.getBodyChanges(kind) });
            this.#savedHeaterSettings.set(kind, { heaterMode: body.heaterMode, setpoint: body.setpoint });
        }
        this.#isSavingModel = false;
    }

    #loadModel() {
        if (this.#isSavingModel) {
            return;
        }
        this.circulation.loadModel();
        for (const { kind, heaterMode, setpoint } of this.model.bodies) {
            const saved = this.#savedHeaterSettings.get(kind);
            if (saved?.heaterMode !== heaterMode || saved.setpoint !== setpoint) {
                this.#savedHeaterSettings.set(kind, { heaterMode, setpoint });
                this.heaters.loadBody({ kind, heaterMode, setpoint }).forEach((item) => this.display.showItem(item));
            }
        }
    }
}
