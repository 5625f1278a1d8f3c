// Unheated water closes a fixed fraction of its gap to the air each hour: the cooling rate.
import { DAY_MS, HOUR_MS } from '../../common/durations.js';
import { clampValue } from './statistics.js';

const MAX_COOLING_MS = 21 * DAY_MS;
const DEFAULT_COOLING_RATES = { pool: 0.012, spa: 0.08 };
const COOLING_RATE_LIMITS = { min: 0.001, max: 0.5 };

// Variances of the rate's logarithm: before any reading, its drift between two readings, and one period's wind.
const INITIAL_VARIANCE = 0.5;
const DRIFT_VARIANCE = 0.002;
const WIND_VARIANCE = 0.04;
const READING_VARIANCE = 0.5;
const MAX_LOG_CORRECTION = 0.7;
const LOG_RATE_STEP = 0.1;

export function getDefaultCooling(kind) {
    return { rate: DEFAULT_COOLING_RATES[kind], variance: INITIAL_VARIANCE };
}

/** Returns the temperature at `until` of water that was `temp` at `at`. */
export function coolWater({ temp, at }, until, coolingRate, getAirTemp) {
    let waterTemp = temp;
    for (let time = Math.max(at, until - MAX_COOLING_MS); time < until; time += HOUR_MS) {
        const stepMs = Math.min(HOUR_MS, until - time);
        const gap = waterTemp - getAirTemp(time + stepMs / 2);
        waterTemp -= gap * (1 - Math.exp((-coolingRate * stepMs) / HOUR_MS));
    }
    return waterTemp;
}

/** Corrects the rate from two readings with no heating between them: one Kalman filter step on its logarithm. */
export function updateCooling(cooling, firstReading, secondReading, getAirTemp) {
    const predictTemp = (rate) => coolWater(firstReading, secondReading.at, rate, getAirTemp);
    const predictedTemp = predictTemp(cooling.rate);
    const sensitivity = (predictTemp(cooling.rate * Math.exp(LOG_RATE_STEP)) - predictedTemp) / LOG_RATE_STEP;
    const variance = Math.min(INITIAL_VARIANCE, cooling.variance + DRIFT_VARIANCE);
    const gain = (variance * sensitivity) / ((variance + WIND_VARIANCE) * sensitivity ** 2 + READING_VARIANCE);
    const correction = clampValue(gain * (secondReading.temp - predictedTemp), -MAX_LOG_CORRECTION, MAX_LOG_CORRECTION);
    return {
        rate: clampValue(cooling.rate * Math.exp(correction), COOLING_RATE_LIMITS.min, COOLING_RATE_LIMITS.max),
        variance: variance * (1 - gain * sensitivity),
    };
}
