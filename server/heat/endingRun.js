// The transition for a run without requests: it restores what it found, and finishes only once that is observed.
import { MINUTE_MS } from '../../common/durations.js';
import { clampSetpoint } from '../../common/temperature.js';
import {
    countAttempts,
    isAttemptDue,
    isConfirmed,
    markUnconfirmed,
    pickFields,
    recordAttempt,
    releaseFields,
} from './run.js';
import { mayResumeAfterSpa } from './sharedPump.js';
import { getUnavailableCode, isBodyChanging, isInOutage } from './system.js';
import { alertOnce, applyTransitions, keepRun, reportOnce } from './transitions.js';

const FIELDS_MOST_URGENT_FIRST = ['heaterMode', 'on', 'setpoint'];
const ATTEMPTS_BEFORE_ALERT = 2;
const LATE_WRITE_MS = 2 * MINUTE_MS;

/** Returns the found values that can and need to be written back. An ending never switches a body on. */
function getRestoreValues(run, body) {
    const { found, expected } = run;
    const hasHeater = body.heaterModes.length > 0;
    const values = {
        ...(hasHeater && { heaterMode: body.heaterModes.includes(found.heaterMode) ? found.heaterMode : 'off' }),
        ...(!found.on && { on: false }),
        ...(hasHeater && found.setpoint && { setpoint: clampSetpoint(found.setpoint, body, body.tempUnit) }),
    };
    const isUnchanged = (field) => isConfirmed(run, field) && expected[field] === found[field];
    const isRestorable = (field) => field in expected && field in values && !isUnchanged(field);
    return pickFields(values, FIELDS_MOST_URGENT_FIRST.filter(isRestorable));
}

function updateEnding(run, changes) {
    return { ...run, ending: { ...run.ending, ...changes } };
}

function markRestored(run) {
    const { reason } = run.ending;
    const { targetTemp } = run.ending.lastRequest;
    const restoredRun = updateEnding(run, { isRestored: true });
    // A person's stop has its own activity entry, which is enough unless the stop was held up.
    if (reason === 'stopped' && !run.reportedEvents.includes('ending_undelivered')) {
        return keepRun(restoredRun);
    }
    const result = reason === 'failed' ? 'failed' : 'ok';
    const entry = { type: 'activity', action: 'heat.end', bodyId: run.bodyId, targetTemp, result };
    return reportOnce(restoredRun, 'restored', entry);
}

function releaseRestoredFields(run, context) {
    const { body, now } = context;
    // A controller that shows the pool as on beside the spa is not hiding it, so its "off" can be trusted.
    const isOffReliable = run.ending.isOffReliable || (body.on && body.paused);
    const isFinal = (field) => field !== 'on' || isOffReliable || !mayResumeAfterSpa(context);
    const restoredFields = Object.entries(getRestoreValues(run, body))
        .filter(([field, value]) => body[field] === value && isFinal(field) && now >= run.ending.lateWriteUntil)
        .map(([field]) => field);
    return keepRun(releaseFields(updateEnding(run, { isOffReliable }), restoredFields));
}

function createRestoreCommand({ bodyId, found }, changes) {
    const isFoundMode = 'heaterMode' in changes && changes.heaterMode === found.heaterMode;
    const nativeMode = isFoundMode && { nativeHeaterMode: found.nativeHeaterMode };
    return { type: 'command', bodyId, changes: { ...changes, ...nativeMode } };
}

/** Later attempts take one field at a time, so that one refused value cannot hold up the others. */
function selectAttemptFields(fields, attemptCount) {
    const singleAttemptCount = attemptCount - ATTEMPTS_BEFORE_ALERT;
    return singleAttemptCount < 0 ? fields : [fields[singleAttemptCount % fields.length]];
}

function sendRestoreValues(run, { body, now }) {
    const values = getRestoreValues(run, body);
    const isLeftToFreezeProtection = (field) => field === 'on' && body.freezeProtected;
    const fields = Object.keys(values).filter(
        (field) => body[field] !== values[field] && !isLeftToFreezeProtection(field),
    );
    if (fields.length === 0) {
        return markRestored(run);
    }
    const outstandingChanges = pickFields(values, fields);
    const attemptCount = countAttempts(run, outstandingChanges);
    const unrestoredRun = updateEnding(run, { isRestored: false });
    const alerted =
        attemptCount >= ATTEMPTS_BEFORE_ALERT ? alertOnce(unrestoredRun, 'ending_undelivered') : keepRun(unrestoredRun);
    if (!isAttemptDue(run, outstandingChanges, now)) {
        return alerted;
    }
    const changes = pickFields(values, selectAttemptFields(fields, attemptCount));
    return {
        run: recordAttempt(markUnconfirmed(alerted.run, fields), outstandingChanges, now),
        effects: [...alerted.effects, createRestoreCommand(run, changes)],
    };
}

/**
 * A start that was never confirmed may have changed the heater unseen, or may still take effect. So the heater is
 * restored whatever it reads, and the body is watched for a while longer.
 */
function undoUnconfirmedStart(run, { body, now }) {
    const values = getRestoreValues(run, body);
    const fields = Object.keys(values).filter((field) => field !== 'on' || (body.on && !body.freezeProtected));
    const changes = pickFields(values, fields);
    const watchingRun = updateEnding(run, { isStartUnconfirmed: false, lateWriteUntil: now + LATE_WRITE_MS });
    return {
        run: recordAttempt(markUnconfirmed(watchingRun, fields), changes, now),
        effects: fields.length > 0 ? [createRestoreCommand(run, changes)] : [],
    };
}

function restoreBody(run, context) {
    const { system, body, now } = context;
    if (getUnavailableCode(system, body)) {
        const isReconnecting = !system.online && !isInOutage(system, now);
        return isReconnecting || run.ending.isRestored ? keepRun(run) : alertOnce(run, 'ending_undelivered');
    }
    if (isBodyChanging(system, body)) {
        return keepRun(run);
    }
    if (run.ending.isStartUnconfirmed) {
        return undoUnconfirmedStart(run, context);
    }
    return applyTransitions(run, context, [releaseRestoredFields, sendRestoreValues]);
}

function isFinished(run, body) {
    // A heater that the controller has stopped listing may come back in the run's mode.
    const isHeaterUnlisted = body.heaterModes.length === 0 && 'heaterMode' in run.expected;
    return Object.keys(getRestoreValues(run, body)).length === 0 && !isHeaterUnlisted;
}

export function driveEndingRun(initialRun, context) {
    const { body } = context;
    const { run, effects } = isFinished(initialRun, body) ? markRestored(initialRun) : restoreBody(initialRun, context);
    return { run: isFinished(run, body) ? null : run, effects };
}
