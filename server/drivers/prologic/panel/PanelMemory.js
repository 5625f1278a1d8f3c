import { isDeepStrictEqual } from 'node:util';

const DEFAULT_VALUES = {
    tempUnit: 'F',
    /** The Settings menu's heater items as last seen, in menu order. */
    heaterItems: [],
    heaterItemsReadAt: null,
    /** True from a walk's first Plus or Minus until its result has been read. */
    hasUnverifiedSetpoint: false,
    /** By body kind: the setpoint to report while the panel shows only Off. */
    offSetpoints: {},
    /** When this driver opened a menu that it has not yet seen closed. */
    menuOpenedAt: null,
    /** Null if the spa was already on when first seen. */
    wasFilterOnBeforeSpa: null,
    coolDownEndsAt: 0,
};

/** What the panel cannot report, kept across connections. Times are epoch milliseconds. */
export class PanelMemory {
    #context;

    constructor(context) {
        this.#context = context;
        this.values = { ...DEFAULT_VALUES, ...context.memory };
    }

    updateValues(changes) {
        const values = { ...this.values, ...changes };
        if (isDeepStrictEqual(values, this.values)) {
            return;
        }
        this.values = values;
        // Work that unwinds after a disconnect must not overwrite what the next connection has saved.
        if (!this.#context.signal.aborted) {
            this.#context.saveMemory(values);
        }
    }
}
