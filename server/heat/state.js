// One controller's smart heat. `schedules`, `runs`, `occurrences` and `history` are stored; `plans` are derived.
import { DAY_MS } from '../../common/durations.js';
import { isSameOccurrence } from './calendar.js';
import { EMPTY_HISTORY, recordMiss } from './history.js';
import { findRun, removeRequests } from './run.js';
import { findBody } from './system.js';

export function createHeatState({ schedules = [], runs = [], occurrences = [], history = EMPTY_HISTORY } = {}) {
    return { schedules, runs, occurrences, history, plans: [], replanAt: 0 };
}

export function invalidatePlans(state) {
    return { ...state, replanAt: 0 };
}

/** A null `run` removes the body's run. */
export function setRun(state, bodyId, run) {
    const otherRuns = state.runs.filter((other) => other.bodyId !== bodyId);
    return { ...state, runs: run ? [...otherRuns, run] : otherRuns };
}

/** Drops the occurrences of a schedule that was deleted or has a new ready-by time. */
export function setSchedules(state, schedules) {
    const findReadyBy = (candidates, scheduleId) => candidates.find(({ id }) => id === scheduleId)?.readyBy;
    const occurrences = state.occurrences.filter(
        ({ scheduleId }) => findReadyBy(schedules, scheduleId) === findReadyBy(state.schedules, scheduleId),
    );
    return invalidatePlans({ ...state, schedules, occurrences });
}

export function setScheduleFailed(state, scheduleId, failed) {
    const schedules = state.schedules.map((schedule) =>
        schedule.id === scheduleId ? { ...schedule, failed } : schedule,
    );
    return { ...state, schedules };
}

/** A null `outcome` frees the occurrence. Those older than any keep-warm time are dropped along the way. */
function setOccurrenceOutcome(state, { scheduleId, readyAt, outcome }, { now }) {
    const others = state.occurrences
        .filter((other) => other.scheduleId !== scheduleId || !isSameOccurrence(other.readyAt, readyAt))
        .filter((other) => other.readyAt > now - DAY_MS);
    return invalidatePlans({ ...state, occurrences: outcome ? [...others, { scheduleId, readyAt, outcome }] : others });
}

const STATE_EFFECT_HANDLERS = {
    occurrence: setOccurrenceOutcome,
    failure: (state, { scheduleId }) => setScheduleFailed(state, scheduleId, true),
    miss: (state, { bodyId, source, miss }, { system }) => ({
        ...state,
        history: recordMiss(state.history, findBody(system, bodyId), source, miss),
    }),
};

/** Applies those of `effects` that change the state itself. */
export function applyStateEffects(initialState, effects, context) {
    return effects
        .filter(({ type }) => type in STATE_EFFECT_HANDLERS)
        .reduce((state, effect) => STATE_EFFECT_HANDLERS[effect.type](state, effect, context), initialState);
}

/** Returns the state after a person has stopped the body's requests that match `shouldStop`, by default all. */
export function stopRequests(bodyId, { state, now }, shouldStop) {
    const run = findRun(state, bodyId);
    if (!run) {
        return state;
    }
    // Clearing `attempt` makes a second stop retry an undelivered ending at once.
    const retriedRun = run.ending && { ...run, attempt: null };
    const stoppedRun = retriedRun ?? removeRequests(run, { reason: 'stopped', now }, shouldStop);
    return invalidatePlans(setRun(state, bodyId, stoppedRun));
}
