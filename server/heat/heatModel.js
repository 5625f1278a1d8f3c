import { clampValue, getSum } from './statistics.js';

export const DEFAULT_HEAT_RATES = { pool: 1, spa: 10 };
/** Water counts as ready this many °F below its target. */
export const READY_MARGIN = 1;

const SOURCES_FASTEST_FIRST = ['heater', 'heatpump', 'solar'];

// Until the readings say otherwise, output changes by this fraction for each °F of air.
const PRIOR_AIR_SENSITIVITY = { heater: 0, heatpump: 0.01, solar: 0.02 };
// The prior weighs as much as one segment this many °F from the mean air temperature.
const PRIOR_AIR_SPREAD = 20;

// One unit of caution assumes this much more loss, less output, and water this many °F colder than its reading.
const CAUTION_UNIT = { loss: 0.15, output: 0.03, reading: 0.2 };
// Sources that depend on the weather have the longer tail of late runs.
const CAUTION_STANDARD_DEVIATIONS = { heater: 1.6, heatpump: 2, solar: 2 };
const PRIOR_MISS = { count: 4, variance: 1.2 };
const CAUTION_LIMITS = { min: 0.5, max: 6 };

/** Fits the source's output (°F an hour before losses) to the air temperature by weighted ridge regression. */
function fitOutput(segments, source, coolingRate) {
    const totalHours = getSum(segments, ({ hours }) => hours);
    const getWeightedMean = (getValue) => getSum(segments, (segment) => segment.hours * getValue(segment)) / totalHours;
    const getOutput = ({ rate, waterTemp, airTemp }) => rate + coolingRate * (waterTemp - airTemp);
    const meanOutput = getWeightedMean(getOutput);
    const meanAirTemp = getWeightedMean(({ airTemp }) => airTemp);
    const airVariance = getWeightedMean(({ airTemp }) => (airTemp - meanAirTemp) ** 2);
    const covariance = getWeightedMean((segment) => (segment.airTemp - meanAirTemp) * getOutput(segment));
    const priorWeight = PRIOR_AIR_SPREAD ** 2 / segments.length;
    const priorSlope = PRIOR_AIR_SENSITIVITY[source] * meanOutput;
    const slope = (covariance + priorWeight * priorSlope) / (airVariance + priorWeight);
    return (airTemp) => Math.max(0, meanOutput + slope * (airTemp - meanAirTemp));
}

/** A miss is the caution that would have predicted a past run exactly. Returns one that covers nearly all of them. */
function getLearnedCaution(source, misses = []) {
    const count = misses.length + PRIOR_MISS.count;
    const mean = getSum(misses) / count;
    const squaredError = getSum(misses, (miss) => (miss - mean) ** 2) + PRIOR_MISS.count * PRIOR_MISS.variance;
    const caution = mean + CAUTION_STANDARD_DEVIATIONS[source] * Math.sqrt(squaredError / count);
    return clampValue(caution, CAUTION_LIMITS.min, CAUTION_LIMITS.max);
}

/** Returns the body's fastest heat source, or undefined if it has none. */
export function selectHeatSource({ heaterModes }, { segments }) {
    const getMeanRate = (source) =>
        getSum(segments[source], ({ rate, hours }) => rate * hours) / getSum(segments[source], ({ hours }) => hours);
    const isComparable = ['heater', 'heatpump'].every((source) => heaterModes.includes(source) && segments[source]);
    if (isComparable && getMeanRate('heatpump') > getMeanRate('heater')) {
        return 'heatpump';
    }
    return SOURCES_FASTEST_FIRST.find((source) => heaterModes.includes(source));
}

/** Returns a model whose lead is exactly (target − water) ÷ `heatRate`. */
export function buildConstantRateModel(heatRate, { cooling }) {
    return {
        learnedRunCount: 0,
        coolingRate: cooling.rate,
        readingMargin: 0,
        targetMargin: 0,
        getHeatRate: () => heatRate,
    };
}

/** Returns how a body warms and cools. A `caution` of 0 is the best guess; without one, past misses decide it. */
export function buildHeatModel(body, bodyHistory, caution) {
    const source = selectHeatSource(body, bodyHistory);
    const segments = bodyHistory.segments[source];
    if (!segments) {
        return buildConstantRateModel(DEFAULT_HEAT_RATES[body.kind], bodyHistory);
    }
    const appliedCaution = caution ?? getLearnedCaution(source, bodyHistory.misses[source]);
    const getOutput = fitOutput(segments, source, bodyHistory.cooling.rate);
    const outputFactor = 1 - appliedCaution * CAUTION_UNIT.output;
    const coolingRate = bodyHistory.cooling.rate * (1 + appliedCaution * CAUTION_UNIT.loss);
    return {
        learnedRunCount: new Set(segments.map(({ firingStartedAt }) => firingStartedAt)).size,
        coolingRate,
        readingMargin: appliedCaution * CAUTION_UNIT.reading,
        targetMargin: READY_MARGIN,
        getHeatRate: (waterTemp, airTemp) => outputFactor * getOutput(airTemp) - coolingRate * (waterTemp - airTemp),
    };
}
