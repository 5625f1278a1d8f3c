// A transition is `(run, context) => ({ run, effects })`, where a null run has finished. Effects are plain objects:
//   { type: 'command', bodyId, changes }
//   { type: 'alert', reason, bodyId, targetTemp, deduplicationKey }
//   { type: 'activity', action, bodyId, targetTemp, result }
// and, for the state itself: `failure` (scheduleId), `miss` (bodyId, source, miss) and `occurrence` (scheduleId,
// readyAt, outcome).
import { removeRequests } from './run.js';

export function keepRun(run) {
    return { run, effects: [] };
}

/** Applies `transitions` in order and collects their effects. */
export function applyTransitions(initialRun, context, transitions) {
    let run = initialRun;
    const effects = [];
    for (const applyTransition of transitions) {
        const result = applyTransition(run, context);
        run = result.run;
        effects.push(...result.effects);
    }
    return { run, effects };
}

/** Returns `effect` only the first time that the run reports `eventName`. */
export function reportOnce(run, eventName, effect) {
    if (run.reportedEvents.includes(eventName)) {
        return keepRun(run);
    }
    return { run: { ...run, reportedEvents: [...run.reportedEvents, eventName] }, effects: [effect] };
}

export function alertOnce(run, reason) {
    const { targetTemp } = run.ending?.lastRequest ?? run.requests.at(-1);
    const deduplicationKey = `heat:${run.id}:${reason}`;
    return reportOnce(run, reason, { type: 'alert', reason, bodyId: run.bodyId, targetTemp, deduplicationKey });
}

/** Ends the run, marks its schedules as failed and alerts the owner with `alertReason`. */
export function failRun(run, alertReason, now) {
    const failures = run.requests.map(({ scheduleId }) => ({ type: 'failure', scheduleId }));
    const alerted = alertOnce(removeRequests(run, { reason: 'failed', now }), alertReason);
    return { run: alerted.run, effects: [...failures, ...alerted.effects] };
}
