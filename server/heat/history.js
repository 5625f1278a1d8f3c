// What one controller's past says about its future. Every list in it is capped, so it does not grow with age.
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { createAirModel, EMPTY_AIR_HISTORY, recordAirTemp } from './airModel.js';
import { getDefaultCooling, updateCooling } from './cooling.js';
import { trackFiring } from './heatingSegments.js';

const MIN_COOLING_MS = { pool: 10 * HOUR_MS, spa: 2 * HOUR_MS };
const MAX_FIRING_BEFORE_READING_MS = 10 * MINUTE_MS;
const MAX_MISSES_PER_SOURCE = 40;

export const EMPTY_HISTORY = { air: EMPTY_AIR_HISTORY, bodies: {} };

export function getBodyHistory(history, body) {
    return (
        history.bodies[body.id] ?? {
            on: false,
            switchedOnAt: 0,
            switchedOffAt: 0,
            heatingSince: null,
            cooling: getDefaultCooling(body.kind),
            coolingStart: null,
            firing: null,
            // `segments` and `misses` are keyed by heat source.
            segments: {},
            misses: {},
            unattendedHeat: null,
        }
    );
}

export function updateBodyHistory(history, body, changes) {
    return { ...history, bodies: { ...history.bodies, [body.id]: { ...getBodyHistory(history, body), ...changes } } };
}

function trackSwitch({ on, switchedOnAt, switchedOffAt }, body, now) {
    return {
        on: body.on,
        switchedOnAt: body.on && !on ? now : switchedOnAt,
        switchedOffAt: !body.on && on ? now : switchedOffAt,
    };
}

function trackCooling(bodyHistory, body, { now, getAirTemp }) {
    const { cooling, coolingStart, segments } = bodyHistory;
    const heatingSince = body.heating ? (bodyHistory.heatingSince ?? now) : null;
    if (!body.waterTempLive) {
        return { heatingSince };
    }
    const reading = { temp: body.waterTemp, at: now };
    const firingMs = now - (bodyHistory.heatingSince ?? now);
    const hasCooled = coolingStart !== null && now - coolingStart.at >= MIN_COOLING_MS[body.kind];
    if (hasCooled && firingMs <= MAX_FIRING_BEFORE_READING_MS) {
        // The heater has usually fired for two minutes by the time that the first reading is live.
        const firingRise = ((segments[body.heaterMode]?.at(-1).rate ?? 0) * firingMs) / HOUR_MS;
        const unheatedReading = { temp: reading.temp - firingRise, at: now };
        const updatedCooling = updateCooling(cooling, coolingStart, unheatedReading, getAirTemp);
        return { heatingSince, cooling: updatedCooling, coolingStart: reading };
    }
    const wasHeated = body.heating || bodyHistory.heatingSince !== null;
    return { heatingSince, coolingStart: wasHeated ? reading : (coolingStart ?? reading) };
}

export function recordObservation(history, system, now) {
    const air = system.online ? recordAirTemp(history.air, system.airTemp, now) : history.air;
    const conditions = { now, getAirTemp: createAirModel(air, system.airTemp, now) };
    const bodies = { ...history.bodies };
    for (const body of system.bodies) {
        const bodyHistory = getBodyHistory(history, body);
        bodies[body.id] = {
            ...bodyHistory,
            ...(system.online && trackSwitch(bodyHistory, body, now)),
            ...trackCooling(bodyHistory, body, conditions),
            ...trackFiring(bodyHistory, body, conditions),
        };
    }
    return { air, bodies };
}

export function recordMiss(history, body, source, miss) {
    const { misses } = getBodyHistory(history, body);
    const sourceMisses = [...(misses[source] ?? []), miss].slice(-MAX_MISSES_PER_SOURCE);
    return updateBodyHistory(history, body, { misses: { ...misses, [source]: sourceMisses } });
}
