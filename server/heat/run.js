// A run is a body's one record of what smart heat has changed. It heats while it has requests, then restores.
import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '../../common/durations.js';

const RETRY_DELAY_MS = { step: 30 * SECOND_MS, max: 2 * MINUTE_MS };

/** `previousRun` is a run on the same body that has not finished restoring. The new run inherits what it found. */
export function createRun({ id, bodyId, heatSource, now }, previousRun) {
    return {
        id,
        bodyId,
        heatSource,
        // The first live reading.
        startTemp: null,
        startedAt: now,
        requests: [],
        // `expected` holds the body's fields that the run answers for, and `found` their values before it.
        found: previousRun?.found ?? {},
        expected: previousRun?.expected ?? {},
        unconfirmedFields: previousRun?.unconfirmedFields ?? [],
        // `{ changes, count, at }` for the latest command, until its effect is observed.
        attempt: null,
        // `{ temp, at }`: the lowest reading since the water last rose, and when it rose.
        lastRise: null,
        // Set by removeRequests once no request is left.
        ending: null,
        reportedEvents: [],
    };
}

export function findRun({ runs }, bodyId) {
    return runs.find((run) => run.bodyId === bodyId);
}

export function findActiveRun(state, bodyId) {
    const run = findRun(state, bodyId);
    return run?.ending === null ? run : undefined;
}

export function updateRequests(run, changes) {
    return { ...run, requests: run.requests.map((request) => ({ ...request, ...changes })) };
}

/** Removes the requests that match `shouldRemove`. Removing the last one begins the ending, for `reason`. */
export function removeRequests(run, { reason, now }, shouldRemove = () => true) {
    const requests = run.requests.filter((request) => !shouldRemove(request));
    if (requests.length === run.requests.length) {
        return run;
    }
    if (requests.length > 0) {
        return { ...run, requests };
    }
    const ending = {
        reason,
        since: now,
        lastRequest: run.requests.at(-1),
        isStartUnconfirmed: run.attempt !== null,
        lateWriteUntil: 0,
        isOffReliable: false,
        // True once no heat is left on, though the run may still be waiting to stop a pump.
        isRestored: false,
    };
    return { ...run, requests, attempt: null, ending };
}

export function isConfirmed(run, field) {
    return field in run.expected && !run.unconfirmedFields.includes(field);
}

export function markUnconfirmed(run, fields) {
    return { ...run, unconfirmedFields: [...new Set([...run.unconfirmedFields, ...fields])] };
}

/** The run neither sets nor restores a released field. */
export function releaseFields(run, fields) {
    if (fields.length === 0) {
        return run;
    }
    const isKept = (field) => !fields.includes(field);
    return {
        ...run,
        expected: pickFields(run.expected, Object.keys(run.expected).filter(isKept)),
        unconfirmedFields: run.unconfirmedFields.filter(isKept),
    };
}

export function pickFields(values, fields) {
    return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Returns how often exactly these `changes` have been sent without effect. */
export function countAttempts({ attempt }, changes) {
    return isDeepStrictEqual(attempt?.changes, changes) ? attempt.count : 0;
}

export function isAttemptDue(run, changes, now) {
    const count = countAttempts(run, changes);
    return count === 0 || now - run.attempt.at >= Math.min(count * RETRY_DELAY_MS.step, RETRY_DELAY_MS.max);
}

export function recordAttempt(run, changes, now) {
    return { ...run, attempt: { changes, count: countAttempts(run, changes) + 1, at: now } };
}
