import { AppError } from '../../common/AppError.js';
import { getRequestOrigin } from './activity.js';

export function createCommandService({ live, tasks, equipment, activity }) {
    /** Logs a command, then relays it. Resolves to `{ id, outcome }` without waiting for the outcome. */
    async function relayCommand(controller, { targetType, targetId, requestId = null, ...requestedChanges }, origin) {
        const change = controller.prepareChange(targetType, targetId, requestedChanges);
        const entry = await activity.addChangeEntry(controller, change, { origin });
        const audience = { accountId: controller.accountId, controllerId: controller.id };
        const command = { id: entry.id, requestId, controllerId: controller.id, targetType, targetId };
        const emitState = (state) => live.emitToControllerAudience(audience, 'command', { ...command, ...state });

        async function reportOutcome(outcome) {
            emitState({ state: outcome.result, code: outcome.code });
            const replacedDetail = outcome.replaced && { detail: { ...entry.detail, replaced: true } };
            await tasks.track(
                'log a command result',
                activity.finishEntry(entry, { result: outcome.result, ...replacedDetail }),
            );
            return outcome;
        }

        try {
            const onProgress = (timeoutMs) => emitState({ state: 'working', code: null, timeoutMs });
            const { outcome } = controller.submitChange(change, { origin, onProgress });
            return { id: entry.id, outcome: outcome.then(reportOutcome) };
        } catch (error) {
            await activity.finishEntry(entry, { result: 'failed' });
            throw error;
        }
    }

    async function sendCommand(principal, command) {
        const { controller, target } = equipment.getTarget(principal, command.targetType, command.targetId);
        if (target.hidden && principal.kind === 'guest') {
            throw new AppError('forbidden');
        }
        const { id } = await relayCommand(controller, command, getRequestOrigin(principal));
        return { id };
    }

    return { relayCommand, sendCommand };
}
