import { fromFahrenheit } from '../common/temperature';
import { getOffsetMinutes } from './time';

const READING_KEYS = ['pool', 'spa', 'air'];
const AXIS_STEPS = { F: 10, C: 5 };

/** Returns whether a heating period lies within `stepMs` of `time`, so that even a short one spans two points. */
function isNearHeating(time, stepMs, heatingPeriods) {
    return heatingPeriods.some(({ from, to }) => time > Date.parse(from) - stepMs && time < Date.parse(to) + stepMs);
}

/**
 * Converts a temperature history to chart rows in `unit`, or returns null if it has no readings.
 * A row's `heating` is the top of the axis during a heating period, which the chart fills as a band.
 */
export function buildHistoryPlot({ to, points, heatingPeriods }, unit) {
    const readingKeys = READING_KEYS.filter((key) => points.some((point) => point[key] !== null));
    if (readingKeys.length === 0) {
        return null;
    }
    const convertReading = (fahrenheit) => (fahrenheit === null ? null : fromFahrenheit(fahrenheit, unit));
    const readings = points
        .flatMap((point) => readingKeys.map((key) => convertReading(point[key])))
        .filter(Number.isFinite);
    const axisStep = AXIS_STEPS[unit];
    const axisMin = Math.floor((Math.min(...readings) - 1) / axisStep) * axisStep;
    const axisMax = Math.ceil((Math.max(...readings) + 1) / axisStep) * axisStep;
    const stepMs = Date.parse(points[1].at) - Date.parse(points[0].at);

    const rows = points.map((point) => ({
        time: new Date(point.at),
        heating: isNearHeating(Date.parse(point.at), stepMs, heatingPeriods) ? axisMax : null,
        ...Object.fromEntries(readingKeys.map((key) => [key, convertReading(point[key])])),
    }));
    return { rows, readingKeys, domain: [axisMin, axisMax], offsetMinutes: getOffsetMinutes(to) };
}
