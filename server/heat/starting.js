import { randomUUID } from 'node:crypto';
import { selectHeatSource } from './heatModel.js';
import { getBodyHistory } from './history.js';
import { findOccurrenceOutcome } from './planning.js';
import { createRequest, getHoldableTarget } from './requests.js';
import { createRun, findActiveRun, findRun, markUnconfirmed, updateRequests } from './run.js';
import { invalidatePlans, setRun, setScheduleFailed } from './state.js';
import { findBody, getUnavailableCode, isInOutage } from './system.js';
import { predictWarmUp } from './warmUp.js';

function findOrCreateRun(body, { state, now }) {
    const activeRun = findActiveRun(state, body.id);
    if (activeRun) {
        return activeRun;
    }
    const heatSource = selectHeatSource(body, getBodyHistory(state.history, body));
    const run = createRun({ id: randomUUID(), bodyId: body.id, heatSource, now }, findRun(state, body.id));
    // An inherited value that no longer holds must be set again, not taken for a change during this run.
    const lapsedFields = Object.keys(run.expected).filter((field) => body[field] !== run.expected[field]);
    return markUnconfirmed(run, lapsedFields);
}

function addRequest(run, request, context) {
    const body = findBody(context.system, run.bodyId);
    const requests = [...run.requests, { ...request, prediction: predictWarmUp(request, { ...context, body }) }];
    const state = setRun(context.state, body.id, { ...run, requests });
    return invalidatePlans(setScheduleFailed(state, request.scheduleId, false));
}

/** Gives the heater back to the run, without bringing back a target that a person had replaced. */
function endOverride(run, body) {
    const hasOutsideSetpoint = !('setpoint' in run.expected) && run.requests.some(({ isOverridden }) => isOverridden);
    return updateRequests(run, { isOverridden: false, ...(hasOutsideSetpoint && { adoptedSetpoint: body.setpoint }) });
}

/** Returns the state with `schedule` heating from now. `startedBy` is `tile` or `person`. */
export function startByHand(schedule, startedBy, context) {
    const body = findBody(context.system, schedule.bodyId);
    const run = findOrCreateRun(body, context);
    if (run.requests.some(({ scheduleId }) => scheduleId === schedule.id)) {
        return context.state;
    }
    const request = createRequest(schedule, startedBy, context.now);
    return addRequest(endOverride(run, body), request, context);
}

function startOccurrence({ schedule, readyAt, weekday }, body, context) {
    const { state, now } = context;
    const run = findOrCreateRun(body, context);
    const targetTemp = getHoldableTarget(schedule, body);
    const isHeatedByOthers = !('setpoint' in run.expected) && body.on && body.heaterMode === run.heatSource;
    const request = {
        ...createRequest(schedule, 'schedule', now),
        occurrence: { readyAt, weekday, readyBy: schedule.readyBy },
        // A schedule never turns down heat that someone is already using.
        isOverridden: isHeatedByOthers && body.setpoint > targetTemp,
        mayPostpone: !body.waterTempLive && findOccurrenceOutcome(state, schedule.id, readyAt) !== 'postponed',
    };
    return {
        state: addRequest(run, request, context),
        effects: [
            { type: 'occurrence', scheduleId: schedule.id, readyAt, outcome: 'started' },
            { type: 'activity', action: 'heat.start', bodyId: body.id, targetTemp, result: null },
        ],
    };
}

function listFailedStartEffects({ schedule, readyAt }) {
    const { id: scheduleId, bodyId, targetTemp } = schedule;
    const deduplicationKey = `heat:${scheduleId}:${readyAt}`;
    return [
        { type: 'occurrence', scheduleId, readyAt, outcome: 'failed' },
        { type: 'failure', scheduleId },
        { type: 'alert', reason: 'unavailable_at_start', bodyId, targetTemp, deduplicationKey },
        { type: 'activity', action: 'heat.start', bodyId, targetTemp, result: 'failed' },
    ];
}

/** Starts a plan that is due. It waits for a reconnection, and for service mode until its ready-by time. */
export function startDuePlan(plan, context) {
    const { state, system, now } = context;
    const body = findBody(system, plan.schedule.bodyId);
    if (!getUnavailableCode(system, body)) {
        return startOccurrence(plan, body, context);
    }
    const hasFailed = system.online ? now >= plan.readyAt : isInOutage(system, now);
    return { state, effects: hasFailed ? listFailedStartEffects(plan) : [] };
}
