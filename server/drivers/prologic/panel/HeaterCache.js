import { HEATER_MODES } from '../../../../common/enums.js';
import { getHeatSource } from './displayPages.js';
import { formatNativeMode, isItemActive } from './heaterModes.js';

const MAX_ITEM_COUNT = 8;

/** The heater items as last seen, since reading them takes a menu walk. */
export class HeaterCache {
    #memory;
    #timing;
    /** True once a heater whose numbers were hidden by Manual Off has returned to Auto Control. */
    #hasOverrideEnded = false;

    constructor(memory, timing) {
        this.#memory = memory;
        this.#timing = timing;
    }

    get items() {
        return this.#memory.values.heaterItems;
    }

    get isTrusted() {
        const { heaterItemsReadAt, hasUnverifiedSetpoint } = this.#memory.values;
        return heaterItemsReadAt !== null && !hasUnverifiedSetpoint && !this.#hasOverrideEnded;
    }

    get isReadDue() {
        const ageMs = Date.now() - this.#memory.values.heaterItemsReadAt;
        if (this.#hasOverrideEnded) {
            // The delay prevents constant walks if the status page and the menu keep disagreeing.
            return ageMs >= this.#timing.setpointRetryDelayMs;
        }
        return !this.isTrusted || ageMs >= this.#timing.setpointRefreshIntervalMs;
    }

    getBodyItems(kind) {
        return this.items.filter((item) => item.kind === kind);
    }

    getBodySettings(kind) {
        const items = this.getBodyItems(kind);
        const activeItems = items.filter(isItemActive);
        const offSetpoint = items.length > 0 ? this.#memory.values.offSetpoints[kind] : null;
        return {
            setpoint: activeItems[0]?.setpoint ?? offSetpoint ?? null,
            heaterMode: activeItems[0] ? getHeatSource(activeItems[0].heaterName) : 'off',
            nativeHeaterMode: formatNativeMode(activeItems),
        };
    }

    /** `otherSources` are heat sources known without a menu item. */
    getHeaterModes(kind, otherSources) {
        const sources = [
            ...this.getBodyItems(kind).map(({ heaterName }) => getHeatSource(heaterName)),
            ...otherSources,
        ];
        return sources.length > 0 ? HEATER_MODES.filter((mode) => mode === 'off' || sources.includes(mode)) : [];
    }

    recordItem(item) {
        const index = this.items.findIndex(({ label }) => label === item.label);
        const items = index === -1 ? [...this.items, item] : this.items.with(index, item);
        this.#memory.updateValues({ heaterItems: items.slice(0, MAX_ITEM_COUNT) });
    }

    recordAllItems(items) {
        this.#hasOverrideEnded = false;
        this.#memory.updateValues({
            heaterItems: items.slice(0, MAX_ITEM_COUNT),
            heaterItemsReadAt: Date.now(),
            hasUnverifiedSetpoint: false,
        });
        this.items.forEach(({ kind }) => this.rememberSetpoint(kind, this.getBodySettings(kind).setpoint));
    }

    recordOverride(heaterName, isManualOff) {
        for (const item of this.items.filter((candidate) => candidate.heaterName === heaterName)) {
            const isNumberUnknown = item.isManualOff && item.setpoint === null;
            if (isNumberUnknown) {
                this.#hasOverrideEnded = !isManualOff;
            } else {
                this.recordItem({ ...item, isManualOff });
            }
        }
    }

    rememberSetpoint(kind, setpoint) {
        this.#memory.updateValues({ offSetpoints: { ...this.#memory.values.offSetpoints, [kind]: setpoint } });
    }
}
