import { AppError } from '../../common/AppError.js';
import { orderSceneItems } from './sceneOrder.js';

const BODY_NAMES = { pool: 'Pool', spa: 'Spa' };
const SUCCESS = { result: 'ok', code: null };
const STOPPING_VALUES = Object.entries({ heaterMode: 'off', on: false });

/**
 * Circuits that already match are skipped: writes are slow, and repeating a theme power-cycles the light.
 * Bodies, and colour lights under a controller-wide theme, are always sent, since earlier items may change them.
 */
function isAlreadyApplied(controller, { targetType, target, changes }) {
    const { online, serviceMode, themeScope } = controller.status.controller;
    const isIndependent = targetType === 'circuit' && !(target.supportsColor && themeScope === 'controller');
    const isKnown = online && !serviceMode && !target.missing && !controller.hasRecentCommand(targetType, target.id);
    return isIndependent && isKnown && Object.entries(changes).every(([field, value]) => target[field] === value);
}

function getItemName(controller, { targetType, targetId }) {
    const target = controller.findTarget(targetType, targetId);
    return targetType === 'body' ? BODY_NAMES[target.kind] : target.name;
}

function getHeatedKinds(controller, items) {
    return items
        .filter(({ targetType, on }) => targetType === 'body' && on)
        .map((item) => ({ item, body: controller.findTarget('body', item.targetId) }))
        .filter(({ item, body }) => (item.heaterMode ?? body.heaterMode) !== 'off')
        .map(({ body }) => body.kind);
}

/** Resolves to `{ outcome }` once the item is sent, so that the next need not wait for its confirmation. */
async function submitItem(controller, { targetType, targetId, ...values }, origin) {
    try {
        const change = controller.prepareChange(targetType, targetId, values);
        if (isAlreadyApplied(controller, change)) {
            return { outcome: SUCCESS };
        }
        const { sent, outcome } = controller.submitChange(change, { origin });
        await sent;
        return { outcome };
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        return { outcome: { result: 'failed', code: error.code }, isRefused: true };
    }
}

/** One refused value fails the item, but must not keep the item's other values from stopping a heater. */
async function sendItem(controller, item, origin) {
    const submission = await submitItem(controller, item, origin);
    const { targetType, targetId } = item;
    for (const [field, value] of submission.isRefused ? STOPPING_VALUES : []) {
        if (item[field] === value) {
            await submitItem(controller, { targetType, targetId, [field]: value }, origin);
        }
    }
    return submission;
}

export function createSceneRunner({ activity, equipment }) {
    // Items that running scenes have yet to send. The newest request for a target has the last word.
    const waitingStepsByTargetId = new Map();

    function addWaitingStep(item) {
        const step = { item };
        step.outcome = new Promise((resolve) => {
            step.resolveOutcome = resolve;
        });
        waitingStepsByTargetId.get(item.targetId)?.resolveOutcome(step.outcome);
        waitingStepsByTargetId.set(item.targetId, step);
        return step;
    }

    async function sendItems(controller, items, origin) {
        const steps = items.map(addWaitingStep);
        for (const step of steps) {
            if (waitingStepsByTargetId.get(step.item.targetId) === step) {
                waitingStepsByTargetId.delete(step.item.targetId);
                step.resolveOutcome((await sendItem(controller, step.item, origin)).outcome);
            }
        }
        return Promise.all(steps.map(({ outcome }) => outcome));
    }

    async function runScene(controller, scene, origin) {
        const detail = { name: scene.name, heatedKinds: getHeatedKinds(controller, scene.items), failedNames: [] };
        const entry = await activity.addEntry(controller, { origin, action: 'scene.run', detail });
        const items = orderSceneItems(scene.items, controller.status);
        const outcomes = await sendItems(controller, items, origin);
        const failedNames = items
            .filter((_, index) => outcomes[index].result !== 'ok')
            .map((item) => getItemName(controller, item));
        const result = failedNames.length === 0 ? 'ok' : 'failed';
        await activity.finishEntry(entry, { result, detail: { ...detail, failedNames } });
        const code = outcomes.find((outcome) => outcome.code)?.code ?? null;
        return { result, code, itemCount: items.length, failedCount: failedNames.length, failedNames };
    }

    equipment.events.on('command', (_controller, { target, changes }, { source }) => {
        const step = waitingStepsByTargetId.get(target.id);
        if (step && source !== 'schedule') {
            step.item = { ...step.item, ...changes };
        }
    });

    return { runScene };
}
