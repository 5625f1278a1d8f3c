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

    /** `pauses` are sorted `{ from, to }` periods without heat. The water does not cool before `steadyUntil`. */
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

    /** Returns the temperature at `until` if the heater works toward `setpoint` from `startAt`. */
    getHeatedTemp(startAt, setpoint, until) {
        let water = { temp: this.getIdleTemp(startAt), at: startAt };
        while (water.at < until) {
            const { temp, at } = this.#heatOneStep(water, until);
            water = { temp: Math.min(temp, setpoint), at };
        }
        return water.temp;
    }

    /** Returns when heating from `startAt` first reaches `goalTemp`, or null if that is later than `until`. */
    findArrivalTime(startAt, goalTemp, until) {
        let water = { temp: this.getIdleTemp(startAt), at: startAt };
        if (water.temp >= goalTemp) {
            return startAt;
        }
        while (water.at < until) {
            const next = this.#heatOneStep(water, until);
            if (next.temp >= goalTemp) {
                return (
                    water.at + Math.round(((next.at - water.at) * (goalTemp - water.temp)) / (next.temp - water.temp))
                );
            }
            water = next;
        }
        return null;
    }

    getHeatRate(waterTemp, time) {
        return this.model.getHeatRate(waterTemp, this.#getAirTemp(time));
    }

    // Steps end on a fixed grid, so that two forecasts that both reach the setpoint agree exactly from then on.
    #heatOneStep({ temp, at }, until) {
        const pause = this.#pauses.find(({ to }) => to > at) ?? { from: Infinity };
        const isPaused = pause.from <= at;
        const stepEnd = Math.min(at - (at % this.#stepMs) + this.#stepMs, until, isPaused ? pause.to : pause.from);
        const airTemp = this.#getAirTemp((at + stepEnd) / 2);
        const rate = isPaused ? this.#getPausedRate(temp, airTemp) : this.model.getHeatRate(temp, airTemp);
        return { temp: temp + (rate * (stepEnd - at)) / HOUR_MS, at: stepEnd };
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
