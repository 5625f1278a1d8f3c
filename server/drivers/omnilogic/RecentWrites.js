/** Holds the effects of writes that telemetry may not show yet, since it can trail a write by `telemetryLagMs`. */
export class RecentWrites {
    #telemetryLagMs;
    #effectsById = new Map();

    constructor(telemetryLagMs) {
        this.#telemetryLagMs = telemetryLagMs;
    }

    /** In each of `effects`, `status` holds the telemetry attributes that a write is expected to give `item`. */
    recordEffects(effects) {
        for (const { item, status } of effects) {
            this.#effectsById.set(item.id, { status, writtenAt: performance.now() });
        }
    }

    /** Returns `telemetry` with the effects applied that it may predate. */
    applyEffects(telemetry) {
        const getStatus = (item) => {
            const effect = this.#effectsById.get(item.id);
            const isRecent = effect && telemetry.requestedAt < effect.writtenAt + this.#telemetryLagMs;
            return { ...telemetry.getStatus(item), ...(isRecent && effect.status) };
        };
        return { ...telemetry, getStatus };
    }
}
