import { findBody } from '../../heat/system.js';
import { SCHEDULE_ORIGIN } from '../activity.js';
import { describeAlert } from './alertMessages.js';

/** Turns smart heat's events into alerts and activity entries. */
export function createHeatReporter({ database, tasks, alerts, activity }) {
    async function raiseAlerts({ id: controllerId, accountId, record }, system, effects) {
        for (const effect of effects.filter(({ type }) => type === 'alert')) {
            const { tempUnit } = await database.Account.findByPk(accountId, { rejectOnEmpty: true });
            const body = findBody(system, effect.bodyId);
            const text = describeAlert(effect, { system, body, controllerName: record.name, tempUnit });
            await alerts.raiseAlert({ accountId, controllerId, deduplicationKey: effect.deduplicationKey, ...text });
        }
    }

    function addEntry(controller, { action, bodyId, targetTemp, result }, origin) {
        const detail = { kind: controller.findTarget('body', bodyId).kind, targetTemp };
        return activity.addEntry(controller, { origin, action, detail, result });
    }

    /** Logs `event` (`action, bodyId, targetTemp`), then runs `getOutcome` and logs its result. Returns the outcome. */
    async function logAction(controller, event, origin, getOutcome) {
        const entry = await addEntry(controller, event, origin);
        let outcome;
        try {
            outcome = await getOutcome();
            return outcome;
        } finally {
            await tasks.track(
                'log a heat result',
                activity.finishEntry(entry, { result: outcome?.result ?? 'failed' }),
            );
        }
    }

    /** An activity effect without a result takes that of the command sent with it, if any. */
    function logActivity(controller, effects, outcomesByBodyId) {
        for (const effect of effects.filter(({ type }) => type === 'activity')) {
            const getOutcome = () => outcomesByBodyId.get(effect.bodyId) ?? { result: 'ok' };
            const logged = effect.result
                ? addEntry(controller, effect, SCHEDULE_ORIGIN)
                : logAction(controller, effect, SCHEDULE_ORIGIN, getOutcome);
            tasks.track('log smart heat', logged);
        }
    }

    return { raiseAlerts, addEntry, logAction, logActivity };
}
