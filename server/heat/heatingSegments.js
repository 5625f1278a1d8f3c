// A segment measures the heat rate while the heater fires. Readings are whole degrees, so it runs from one step of the
// reading to a later one: those are the only moments at which the temperature is known exactly.
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { getMean } from './statistics.js';

// Leaves out a spa thermostat's short cycles, which would crowd out the real warm-ups.
const MIN_SEGMENT_MS = 5 * MINUTE_MS;
const LONG_SEGMENT_MS = 6 * HOUR_MS;
const MAX_SEGMENTS_PER_SOURCE = 30;
const AIR_SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

function getDuration({ firstStep, lastStep }) {
    return firstStep === null ? 0 : lastStep.at - firstStep.at;
}

function appendSegment(segmentsBySource, { source, startedAt, firstStep, lastStep }, getAirTemp) {
    const durationMs = lastStep.at - firstStep.at;
    const hours = durationMs / HOUR_MS;
    const segment = {
        firingStartedAt: startedAt,
        hours,
        rate: (lastStep.temp - firstStep.temp) / hours,
        waterTemp: (firstStep.temp + lastStep.temp) / 2,
        airTemp: getMean(AIR_SAMPLE_FRACTIONS, (fraction) => getAirTemp(firstStep.at + fraction * durationMs)),
    };
    const segments = [...(segmentsBySource[source] ?? []), segment];
    return { ...segmentsBySource, [source]: segments.slice(-MAX_SEGMENTS_PER_SOURCE) };
}

/** Returns the body history's `firing` (the measurement under way, or null) and `segments` after an observation. */
export function trackFiring({ firing, segments }, body, { now, getAirTemp }) {
    const isFiring = body.heating && body.waterTempLive;
    if (firing && (!isFiring || firing.source !== body.heaterMode)) {
        const isUsable = getDuration(firing) >= MIN_SEGMENT_MS;
        return { firing: null, segments: isUsable ? appendSegment(segments, firing, getAirTemp) : segments };
    }
    const reading = { temp: body.waterTemp, at: now };
    if (!firing && isFiring) {
        return { firing: { source: body.heaterMode, startedAt: now, firstStep: null, lastStep: reading }, segments };
    }
    if (!firing || reading.temp <= firing.lastStep.temp) {
        return { firing, segments };
    }
    const extendedFiring = { ...firing, firstStep: firing.firstStep ?? reading, lastStep: reading };
    if (getDuration(extendedFiring) >= LONG_SEGMENT_MS) {
        return {
            firing: { ...extendedFiring, firstStep: reading },
            segments: appendSegment(segments, extendedFiring, getAirTemp),
        };
    }
    return { firing: extendedFiring, segments };
}
