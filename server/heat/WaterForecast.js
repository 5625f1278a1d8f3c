import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { coolWater } from './cooling.js';

const STEP_MS = { pool: 30 * MINUTE_MS, spa: 5 * MINUTE_MS };
const MAX_TEMP_WITHOUT_READING = 70;

/** Predicts one body's water temperature under one heat model. */
export class WaterForecast {
    #stepMs;
    #getAirTemp;
    #pauses;
    #idleStart;

    /** `pauses` are `{ from, to }` periods without heat. The water keeps its present temperature until `steadyUntil`. */
    constructor({ body, model, getAirTemp, now, pauses = [], steadyUntil = now }) {
        this.model = model;
        this.#stepMs = STEP_MS[body.kind];
        this.#getAirTemp = getAirTemp;
        this.#pauses = pauses;
        this.#idleStart = { temp: this.#estimatePresentTemp(body, now) - model.readingMargin, at: steadyUntil };
    }

    /** Returns the temperature at `time` if no heating starts before it. */
    getIdleTemp(time) {
        return coolWater(this.#idleStart, time, this.model.coolingRate, this.#getAirTemp);
    }

    /** Returns when heating from `startAt` reaches `goalTemp`, or null if that is later than `until`. */
    findArrivalTime(startAt, goalTemp, until) {
        const { temp, at } = this.heatWater({ temp: this.getIdleTemp(startAt), at: startAt }, goalTemp, until);
        return temp >= goalTemp ? at : null;
    }

    /** Returns `{ temp, at }` when the water reaches `goalTemp`, or at `until` if that comes first. */
    heatWater(start, goalTemp, until) {
        let { temp, at } = start;
        while (temp < goalTemp && at < until) {
            const { isPaused, stepEnd } = this.#getStep(at, until);
            const airTemp = this.#getAirTemp((at + stepEnd) / 2);
            const rate = isPaused ? this.#getPausedRate(temp, airTemp) : this.model.getHeatRate(temp, airTemp);
            const arrivalAt = rate > 0 ? at + Math.round(((goalTemp - temp) / rate) * HOUR_MS) : Infinity;
            if (arrivalAt <= stepEnd) {
                return { temp: goalTemp, at: arrivalAt };
            }
            temp += (rate * (stepEnd - at)) / HOUR_MS;
            at = stepEnd;
        }
        return { temp, at };
    }

    getHeatRate(waterTemp, time) {
        return this.model.getHeatRate(waterTemp, this.#getAirTemp(time));
    }

    #getStep(time, until) {
        let stepEnd = Math.min(time + this.#stepMs, until);
        for (const { from, to } of this.#pauses) {
            if (to > time) {
                stepEnd = Math.min(stepEnd, from > time ? from : to);
            }
        }
        return { isPaused: this.#pauses.some(({ from, to }) => from <= time && time < to), stepEnd };
    }

    // The default rates know no losses, so under them a pause only adds its own length to the lead.
    #getPausedRate(waterTemp, airTemp) {
        return this.model.learnedRunCount > 0 ? this.model.coolingRate * (airTemp - waterTemp) : 0;
    }

    #estimatePresentTemp({ waterTemp, waterTempLive, waterTempAt }, now) {
        if (waterTemp === null) {
            return Math.min(this.#getAirTemp(now), MAX_TEMP_WITHOUT_READING);
        }
        const reading = { temp: waterTemp, at: waterTempLive ? now : waterTempAt };
        return coolWater(reading, now, this.model.coolingRate, this.#getAirTemp);
    }
}
