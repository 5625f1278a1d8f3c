import { toDisplaySetpoint, toWholeDegrees } from '../common/temperature';

const MISSING_VALUE = '—';

export function formatReading(fahrenheit, unit) {
    return Number.isFinite(fahrenheit) ? `${toWholeDegrees(fahrenheit, unit)}°` : MISSING_VALUE;
}

export function formatSetpoint(fahrenheit, unit) {
    return Number.isFinite(fahrenheit) ? `${toDisplaySetpoint(fahrenheit, unit)}°` : MISSING_VALUE;
}

/** Formats a temperature difference, which converts without the 32° offset. */
export function formatDifference(fahrenheit, unit) {
    const degrees = unit === 'C' ? fahrenheit / 1.8 : fahrenheit;
    return `${Number(degrees.toFixed(1))}°`;
}
