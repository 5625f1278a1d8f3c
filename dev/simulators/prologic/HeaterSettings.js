import { toFahrenheit, toWholeDegrees } from '../../../common/temperature.js';

export const HEATER_NAMES = { heater: 'Heater1', heatpump: 'Heat Pump', solar: 'Solar' };
export const BODY_NAMES = { spa: 'Spa', pool: 'Pool' };
const DEGREE_RANGES = { F: { min: 65, max: 104 }, C: { min: 18, max: 40 } };

/** One menu item for each body and heat source. An item's `degrees` are in the panel's unit, or null for Off. */
export class HeaterSettings {
    /** The Heater1 key's override. It covers both bodies, but not solar. */
    isManualOff = false;
    #model;

    constructor(model) {
        this.#model = model;
        const sources = Object.keys(HEATER_NAMES).filter((source) => model.heatSources.includes(source));
        const kinds = Object.keys(BODY_NAMES).filter((kind) => model.getBody(kind));
        this.items = sources.flatMap((source) =>
            kinds.map((kind) => ({
                label: `${BODY_NAMES[kind]} ${HEATER_NAMES[source]}`,
                kind,
                source,
                degrees: null,
            })),
        );
    }

    getItem(label) {
        return this.items.find((item) => item.label === label);
    }

    formatValue(item) {
        if (this.#isOverridden(item)) {
            return 'Manual Off';
        }
        return item.degrees === null ? 'Off' : `${item.degrees}°${this.#model.unit}`;
    }

    /** Moves `item` one position around the ring Off, minimum … maximum. `direction` is 1 or -1. */
    stepItem(item, direction) {
        const { min, max } = DEGREE_RANGES[this.#model.unit];
        if (this.#isOverridden(item)) {
            this.isManualOff = direction < 0;
        } else if (item.degrees === null) {
            item.degrees = direction > 0 ? min : max;
        } else {
            const degrees = item.degrees + direction;
            item.degrees = degrees < min || degrees > max ? null : degrees;
        }
    }

    /** Returns the model's view of a body's items. */
    getBodyChanges(kind) {
        const item = this.items.find(
            (candidate) => candidate.kind === kind && candidate.degrees !== null && !this.#isOverridden(candidate),
        );
        return item
            ? { heaterMode: item.source, setpoint: toFahrenheit(item.degrees, this.#model.unit) }
            : { heaterMode: 'off' };
    }

    /** Follows a change made in the model, and returns the body's items. */
    loadBody({ kind, heaterMode, setpoint }) {
        const { min, max } = DEGREE_RANGES[this.#model.unit];
        const degrees = Math.min(max, Math.max(min, toWholeDegrees(setpoint, this.#model.unit)));
        const items = this.items.filter((item) => item.kind === kind);
        for (const item of items) {
            item.degrees = item.source === heaterMode ? degrees : null;
        }
        return items;
    }

    #isOverridden(item) {
        return this.isManualOff && item.source !== 'solar';
    }
}
