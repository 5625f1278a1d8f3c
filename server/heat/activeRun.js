// Transitions for a run that still has requests.
import { MINUTE_MS } from '../../common/durations.js';
import { getEffectiveTarget, getRequestEnd, isStillRequested } from './requests.js';
import {
    countAttempts,
    isAttemptDue,
    isConfirmed,
    markUnconfirmed,
    pickFields,
    recordAttempt,
    removeRequests,
} from './run.js';
import { isPumpTaken, isReturningToPool, mayBeCoolingDown } from './sharedPump.js';
import { getUnavailableCode, isBodyChanging, isInOutage } from './system.js';
import { alertOnce, failRun, keepRun } from './transitions.js';
import { measureMisses } from './warmUp.js';

const MAX_ATTEMPTS = 3;
const OUTAGE_ALERT_MS = 10 * MINUTE_MS;

function copyScheduleValues(request, { targetTemp, keepWarmMinutes }) {
    if (targetTemp === request.targetTemp) {
        return { ...request, keepWarmMinutes };
    }
    const reachedAt = targetTemp > request.targetTemp ? null : request.reachedAt;
    return { ...request, keepWarmMinutes, targetTemp, reachedAt, prediction: null };
}

/** A new target or keep-warm time applies at once. Any other edit withdraws the request and frees its occurrence. */
export function followScheduleEdits(run, { state, body, now }) {
    const findSchedule = ({ scheduleId }) => state.schedules.find(({ id }) => id === scheduleId);
    const isWithdrawn = (request) => !isStillRequested(request, findSchedule(request), body);
    const effects = run.requests
        .filter((request) => request.occurrence && isWithdrawn(request))
        .map(({ scheduleId, occurrence: { readyAt } }) => ({ type: 'occurrence', scheduleId, readyAt, outcome: null }));
    const remainingRun = removeRequests(run, { reason: 'edited', now }, isWithdrawn);
    const requests = remainingRun.requests.map((request) => copyScheduleValues(request, findSchedule(request)));
    return { run: { ...remainingRun, requests }, effects };
}

export function expireRequests(run, { body, now }) {
    const isExpired = (request) => now >= getRequestEnd(request, body);
    const isOverdue = ({ startedAt, prediction }) => prediction !== null && now > startedAt + prediction.expectedMs;
    return {
        run: removeRequests(run, { reason: 'finished', now }, isExpired),
        effects: measureMisses(run, run.requests.filter(isExpired).filter(isOverdue), now),
    };
}

function getRequiredValues({ requests, heatSource }, body) {
    if (requests.some(({ isOverridden }) => isOverridden)) {
        return { on: true };
    }
    const setpoint = Math.max(...requests.map((request) => getEffectiveTarget(request, body)));
    return { on: true, heaterMode: heatSource, setpoint };
}

/** Makes the run answer for `field`, first noting what it found there. */
function claimField(run, body, field, value) {
    // A body that only freeze protection is running would stop with it, so it counts as off.
    const presentValue = field === 'on' ? body.on && !body.freezeProtected : body[field];
    const nativeMode = field === 'heaterMode' && { nativeHeaterMode: body.nativeHeaterMode };
    const found = field in run.expected ? run.found : { ...run.found, [field]: presentValue, ...nativeMode };
    const claimedRun = { ...run, found, expected: { ...run.expected, [field]: value } };
    return presentValue === value ? claimedRun : markUnconfirmed(claimedRun, [field]);
}

function claimRequiredValues(run, context) {
    const { body } = context;
    return Object.entries(getRequiredValues(run, body))
        .filter(([field, value]) => run.expected[field] !== value)
        .filter(([field]) => field !== 'on' || !mayBeCoolingDown(context))
        .reduce((claimedRun, [field, value]) => claimField(claimedRun, body, field, value), run);
}

function failUnconfirmedRun(run, now) {
    const isHeatOn = isConfirmed(run, 'on') && isConfirmed(run, 'heaterMode');
    return failRun(run, isHeatOn ? 'setpoint_unconfirmed' : 'start_unconfirmed', now);
}

function sendUnconfirmedFields(run, now) {
    if (run.unconfirmedFields.length === 0) {
        return keepRun({ ...run, attempt: null });
    }
    const changes = pickFields(run.expected, run.unconfirmedFields);
    if (!isAttemptDue(run, changes, now)) {
        return keepRun(run);
    }
    if (countAttempts(run, changes) >= MAX_ATTEMPTS) {
        return failUnconfirmedRun(run, now);
    }
    // What the run has to switch on it also switches off, even if the body was on when the run began.
    const found = changes.on ? { ...run.found, on: false } : run.found;
    return {
        run: recordAttempt({ ...run, found }, changes, now),
        effects: [{ type: 'command', bodyId: run.bodyId, changes }],
    };
}

export function driveActiveRun(run, context) {
    const { system, body, now } = context;
    // A start is never replayed after an outage.
    if (run.attempt && isInOutage(system, now)) {
        return failUnconfirmedRun(run, now);
    }
    if (isInOutage(system, now, OUTAGE_ALERT_MS)) {
        return alertOnce(run, 'offline_during_run');
    }
    const isWaitingForPump = isPumpTaken(context) || isReturningToPool(context);
    if (getUnavailableCode(system, body) || isBodyChanging(system, body) || isWaitingForPump) {
        return keepRun(run);
    }
    return sendUnconfirmedFields(claimRequiredValues(run, context), now);
}
