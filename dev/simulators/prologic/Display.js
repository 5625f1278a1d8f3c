import { toWholeDegrees } from '../../../common/temperature.js';
import { BODY_NAMES, HEATER_NAMES } from './HeaterSettings.js';

function formatTemperaturePage(name, fahrenheit, unit) {
    return [`${`${name} Temp`.padEnd(9)}${String(toWholeDegrees(fahrenheit, unit)).padStart(4)}°${unit}`, ''];
}

function buildIdlePages({ model, circulation, heaters, warning }) {
    const body = model.getBody(circulation.bodyKind);
    const heaterPages = model.heatSources
        .filter((source) => source !== 'solar')
        .map((source) => [HEATER_NAMES[source], heaters.isManualOff ? 'Manual Off' : 'Auto Control']);
    // A page that does not apply keeps its index, so that the round continues in order.
    return [
        formatTemperaturePage('Air', model.airTemp, model.unit),
        circulation.isRunning && formatTemperaturePage(BODY_NAMES[body.kind], body.sensorTemp, model.unit),
        model.freezeProtection && ['Filter On', 'Freeze Protect'],
        warning && ['Check System', warning],
        ['Pool Chlorinator', '50%'],
        ['Salt Level', model.unit === 'C' ? '3.1 g/L' : '3100 PPM'],
        ...heaterPages,
        ['Wednesday', '2:26P'],
    ];
}

/** Chooses what the display shows. A page's time starts when it is first read, so a slow client misses none. */
export class Display {
    #panel;
    #options;
    #idleIndex = 0;
    /** Pages that interrupt the idle round, each shown once. */
    #messages = [];
    #pageEndsAt = null;
    #readCount = 0;

    constructor(panel, options) {
        this.#panel = panel;
        this.#options = options;
    }

    /** Replaces the previous key echo. */
    showEcho(getLines) {
        this.#showMessage('echo', getLines);
    }

    /** Shows a menu item for one page time, as after a person has changed it. */
    showItem(item) {
        this.#showMessage(item.label, () => this.#formatItem(item));
    }

    clearMessages() {
        this.#messages = [];
    }

    /** Returns `{ lines, isBlinking }`. A blinking second line is blank in some readings. */
    readScreen() {
        const { model, menus } = this.#panel;
        this.#readCount += 1;
        if (model.serviceMode) {
            return { lines: ['Service Mode', 'System Locked'] };
        }
        if (this.#panel.isSelectingSpeed) {
            return { lines: ['Filter On:Spd2', '+/- to change'] };
        }
        if (menus.item) {
            const [label, value] = this.#formatItem(menus.item);
            return { lines: [label, this.#options.isBlank(this.#readCount) ? '' : value], isBlinking: true };
        }
        return { lines: menus.header ?? this.#readIdlePage() };
    }

    #showMessage(id, getLines) {
        this.#messages = [{ id, getLines }, ...this.#messages.filter((message) => message.id !== id)];
        this.#pageEndsAt = null;
    }

    #formatItem(item) {
        return [item.label, item.value ?? this.#panel.heaters.formatValue(item)];
    }

    #readIdlePage() {
        const pages = buildIdlePages(this.#panel);
        if (this.#pageEndsAt !== null && performance.now() >= this.#pageEndsAt) {
            const endedMessage = this.#messages.shift();
            this.#idleIndex += endedMessage ? 0 : 1;
            this.#pageEndsAt = null;
        }
        while (!pages[this.#idleIndex % pages.length]) {
            this.#idleIndex += 1;
        }
        this.#pageEndsAt ??= performance.now() + this.#options.pageDurationMs;
        return this.#messages[0]?.getLines() ?? pages[this.#idleIndex % pages.length];
    }
}
