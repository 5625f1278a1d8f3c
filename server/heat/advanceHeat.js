import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../common/durations.js';
import { driveActiveRun, expireRequests, followScheduleEdits } from './activeRun.js';
import { driveEndingRun } from './endingRun.js';
import { recordObservation } from './history.js';
import { observeOutsideChanges } from './outsideChanges.js';
import { planSchedules } from './planning.js';
import { startDuePlan } from './starting.js';
import { applyStateEffects, invalidatePlans, setRun } from './state.js';
import { clampValue } from './statistics.js';
import { findBody } from './system.js';
import { applyTransitions } from './transitions.js';
import { watchUnattendedHeat } from './unattendedHeat.js';
import { observeWarmUp } from './warmUp.js';

const RUN_INTERVAL_MS = 10 * SECOND_MS;
const HEATING_INTERVAL_MS = MINUTE_MS;
// Plans are renewed after this fraction of the time that is left until the first of them starts.
const REPLAN_FRACTION = 0.5;

function transitionRun(previousRun, context, transitions) {
    const body = findBody(context.system, previousRun.bodyId);
    const { run, effects } = applyTransitions(previousRun, { ...context, body }, transitions);
    const state = setRun(context.state, body.id, run);
    const hasSameRequests = run?.requests.length === previousRun.requests.length;
    return { state: hasSameRequests ? state : invalidatePlans(state), effects };
}

function reviewRun(run, context) {
    return transitionRun(run, context, [observeOutsideChanges, followScheduleEdits, observeWarmUp, expireRequests]);
}

function driveRun(run, context) {
    return transitionRun(run, context, [run.ending ? driveEndingRun : driveActiveRun]);
}

function getFirstStartTime(plans) {
    return Math.min(...plans.map(({ startAt }) => startAt));
}

function renewPlans(context) {
    const { state, now } = context;
    if (now < state.replanAt) {
        return state;
    }
    const plans = planSchedules(context);
    const firstStartAt = getFirstStartTime(plans);
    const delayMs = clampValue((firstStartAt - now) * REPLAN_FRACTION, MINUTE_MS, HOUR_MS);
    return { ...state, plans, replanAt: Math.min(now + delayMs, firstStartAt) };
}

/**
 * Advances one controller's smart heat to `now`. Takes `{ state, system, now }` and returns `{ state, effects }`.
 * The caller must store the state before it sends the commands among the effects (see transitions.js).
 */
export function advanceHeat(input) {
    const { system, now } = input;
    let state = { ...input.state, history: recordObservation(input.state.history, system, now) };
    const effects = [];

    function applyToEach(items, applyStep) {
        for (const item of items) {
            const result = applyStep(item, { ...input, state });
            state = applyStateEffects(result.state, result.effects, input);
            effects.push(...result.effects);
        }
    }

    applyToEach(state.runs, reviewRun);
    state = renewPlans({ ...input, state });
    const duePlans = system.areStartsSuspended ? [] : state.plans.filter(({ startAt }) => startAt <= now);
    applyToEach(duePlans, startDuePlan);
    applyToEach(state.runs, driveRun);
    applyToEach(system.bodies, watchUnattendedHeat);
    return { state: renewPlans({ ...input, state }), effects };
}

/** Returns when advanceHeat is next needed if the controller reports no change before then. */
export function getNextAdvanceTime({ state, system, now }) {
    if (state.runs.length > 0 || state.replanAt <= now) {
        return now + RUN_INTERVAL_MS;
    }
    const isHeatOn = system.bodies.some(({ heatCause }) => heatCause);
    return Math.min(state.replanAt, isHeatOn ? now + HEATING_INTERVAL_MS : Infinity);
}
