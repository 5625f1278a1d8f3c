import { BODY_KINDS } from '../../../../common/enums.js';
import { getHeatSource, parsePage } from './displayPages.js';
import { HeaterCache } from './HeaterCache.js';
import { isLit, PumpState } from './PumpState.js';

/** Everything known about the panel, built from the screens and LEDs that a keypad reports. */
export class PanelState {
    /** `on`, `off` or `blinking` by LED name. Absent LEDs are omitted. */
    leds = {};
    /** `{ key, label }` for each switchable output. */
    outputs = [];
    page = parsePage(['', '']);
    /** Heat sources named by idle pages, which do not say which bodies they serve. */
    listedHeatSources = new Set();
    /** Presses since the last one that had a visible effect. */
    unansweredPressCount = 0;
    /** While true, the walk records heater items itself. */
    isMenuWalkActive = false;
    #timing;
    #temperatures = new Map();
    #isMenuOpen = false;
    #showsServicePage = false;
    #freezeHint = null;
    #lastIdleId = null;

    constructor(memory, timing) {
        this.#timing = timing;
        this.memory = memory;
        this.pump = new PumpState(memory, timing);
        this.heaters = new HeaterCache(memory, timing);
    }

    get isInService() {
        return this.#showsServicePage || isLit(this.leds.service) || isLit(this.leds.systemOff);
    }

    get isFreezeProtecting() {
        return this.#isRecent(this.#freezeHint);
    }

    /** `sensor` is `air`, `pool` or `spa`. Returns °F or null. */
    getTemperature(sensor) {
        const reading = this.#temperatures.get(sensor);
        return this.#isRecent(reading) ? reading.fahrenheit : null;
    }

    observeReading({ leds, lines, outputs }) {
        this.outputs = outputs;
        if (leds) {
            this.leds = leds;
            this.pump.observeLeds(leds);
            BODY_KINDS.filter((kind) => !this.pump.isCirculating(kind)).forEach((kind) =>
                this.#temperatures.delete(kind),
            );
        }
        if (lines) {
            this.#observePage(parsePage(lines));
        }
    }

    #isRecent(observation) {
        return Boolean(observation) && Date.now() - observation.seenAt <= this.#timing.readingMaxAgeMs;
    }

    #observePage(page) {
        this.page = page;
        this.#isMenuOpen ||= Boolean(page.isMenu);
        if (page.unit) {
            this.memory.updateValues({ tempUnit: page.unit });
        }
        if (page.idleId) {
            this.#observeIdlePage(page);
        }
        if (page.type === 'sensor') {
            this.#temperatures.set(page.sensor, { fahrenheit: page.fahrenheit, seenAt: Date.now() });
        } else if (page.type === 'heaterStatus') {
            this.listedHeatSources.add(getHeatSource(page.label));
            this.heaters.recordOverride(page.label, page.isManualOff);
        } else if (page.item && !this.isMenuWalkActive) {
            this.heaters.recordItem(page.item);
        } else if (page.type === 'valvePause') {
            this.pump.observeValvePausePage();
        } else if (page.type === 'service') {
            this.#showsServicePage = true;
        } else if (page.type === 'freeze' && !this.#isMenuOpen) {
            this.#freezeHint = { seenAt: Date.now(), airPageCount: 0 };
        }
    }

    #observeIdlePage({ idleId, sensor }) {
        this.#isMenuOpen = false;
        this.#showsServicePage = false;
        if (!this.isMenuWalkActive) {
            this.memory.updateValues({ menuOpenedAt: null });
        }
        if (this.#freezeHint && sensor === 'air' && idleId !== this.#lastIdleId) {
            // Two air pages with no freeze page between them enclose a whole round without it.
            this.#freezeHint.airPageCount += 1;
            this.#freezeHint = this.#freezeHint.airPageCount < 2 ? this.#freezeHint : null;
        }
        this.#lastIdleId = idleId;
    }
}
