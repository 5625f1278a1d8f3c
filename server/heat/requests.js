// A request is one reason for a run to heat: an occurrence of a schedule, or a start by hand.
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { clampSetpoint } from '../../common/temperature.js';

// A thermostat lets warm water fall by about this many °F before the heater fires again.
const THERMOSTAT_DEADBAND = 2;
const MAX_MANUAL_WARM_UP_MS = { spa: 6 * HOUR_MS, pool: 48 * HOUR_MS };

export function createRequest(schedule, startedBy, now) {
    return {
        scheduleId: schedule.id,
        targetTemp: schedule.targetTemp,
        keepWarmMinutes: schedule.keepWarmMinutes,
        startedBy,
        startedAt: now,
        // `{ readyAt, readyBy, weekday }`, or null when started by hand.
        occurrence: null,
        reachedAt: null,
        // True once someone else has chosen the setpoint or the heater mode.
        isOverridden: false,
        // A setpoint that someone else chose. It replaces `targetTemp` once a start by hand has ended their override.
        adoptedSetpoint: null,
        // True while the start still rests on an estimated temperature.
        mayPostpone: false,
        // The predicted warm-up, kept for as long as the real one is a fair test of it.
        prediction: null,
    };
}

export function getKeepWarmEnd({ keepWarmMinutes }, keepWarmStart) {
    return keepWarmStart + keepWarmMinutes * MINUTE_MS;
}

export function getRequestEnd(request, body) {
    const warmUpEnd = Math.min(request.reachedAt ?? Infinity, request.startedAt + MAX_MANUAL_WARM_UP_MS[body.kind]);
    return getKeepWarmEnd(request, request.occurrence?.readyAt ?? warmUpEnd);
}

/** Returns -Infinity for a run that has no request left. */
export function getRunEnd(run, body) {
    return Math.max(...run.requests.map((request) => getRequestEnd(request, body)));
}

/** Returns the `targetTemp` of a schedule or a request as `body` can hold it. */
export function getHoldableTarget({ targetTemp }, body) {
    return clampSetpoint(targetTemp, body, body.tempUnit);
}

/** Returns the temperature that the water is heading for under `request`. */
export function getEffectiveTarget(request, body) {
    const chosenSetpoint = request.isOverridden ? body.setpoint : request.adoptedSetpoint;
    return chosenSetpoint ?? getHoldableTarget(request, body);
}

/** Water that has reached its target stops being ready if it cools, or if the setpoint is raised. */
export function isWaterReady(request, body) {
    return request.reachedAt !== null && body.waterTemp >= getEffectiveTarget(request, body) - THERMOSTAT_DEADBAND;
}

/** False once the schedule has been deleted, or edited so that it no longer asks for this heat. */
export function isStillRequested({ occurrence }, schedule, body) {
    if (schedule?.bodyId !== body.id) {
        return false;
    }
    return (
        occurrence === null ||
        (schedule.enabled && schedule.readyBy === occurrence.readyBy && schedule.days.includes(occurrence.weekday))
    );
}
