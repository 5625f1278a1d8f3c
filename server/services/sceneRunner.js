import { AppError } from '../../common/AppError.js';
import { findBodyOfKind } from './equipment/observedState.js';

const BODY_NAMES = { pool: 'Pool', spa: 'Spa' };
const SUCCESS = { result: 'ok', code: null };

/** Keeps the scene's order, except for the two cases in which a later item would undo an earlier one. */
function orderItems({ status }, items) {
    let orderedItems = items;
    // A controller-wide theme turns on every colour light, so themes go before the switches.
    if (status.controller.themeScope === 'controller') {
        orderedItems = [...items.filter((item) => item.colorTheme), ...items.filter((item) => !item.colorTheme)];
    }
    // The pool resumes when the spa releases the shared pump, so the spa stops before the pool is set.
    const spa = findBodyOfKind(status, 'spa');
    const poolIndex = orderedItems.findIndex(({ targetId }) => targetId === findBodyOfKind(status, 'pool')?.id);
    const spaOffIndex = orderedItems.findIndex(({ targetId, on }) => targetId === spa?.id && !on);
    if (status.controller.sharedEquipment && spa?.on && poolIndex !== -1 && poolIndex < spaOffIndex) {
        return orderedItems.with(poolIndex, orderedItems[spaOffIndex]).with(spaOffIndex, orderedItems[poolIndex]);
    }
    return orderedItems;
}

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
        .filter(({ targetType }) => targetType === 'body')
        .map((item) => ({ item, body: controller.findTarget('body', item.targetId) }))
        .filter(({ item, body }) => (item.heaterMode ?? (item.on ? body.heaterMode : 'off')) !== 'off')
        .map(({ body }) => body.kind);
}

export function createSceneRunner({ activity }) {
    // Two scenes that overlap in time must not interleave on one target, so the newer run takes it over.
    const newestRunByTargetId = new Map();

    /** Resolves to `{ outcome }` once the item is sent, so that the next item need not wait for its confirmation. */
    async function sendItem(controller, { targetType, targetId, ...values }, origin) {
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
            return { outcome: { result: 'failed', code: error.code } };
        }
    }

    async function sendItems(controller, items, origin) {
        const run = Symbol('scene run');
        const ownsTarget = ({ targetId }) => newestRunByTargetId.get(targetId) === run;
        items.forEach(({ targetId }) => newestRunByTargetId.set(targetId, run));
        const outcomes = [];
        for (const item of items) {
            outcomes.push(ownsTarget(item) ? (await sendItem(controller, item, origin)).outcome : SUCCESS);
        }
        items.filter(ownsTarget).forEach(({ targetId }) => newestRunByTargetId.delete(targetId));
        return Promise.all(outcomes);
    }

    async function runScene(controller, scene, origin) {
        const detail = { name: scene.name, heatedKinds: getHeatedKinds(controller, scene.items), failedNames: [] };
        const entry = await activity.addEntry(controller, { origin, action: 'scene.run', detail });
        const items = orderItems(controller, scene.items);
        const outcomes = await sendItems(controller, items, origin);
        const failedNames = items
            .filter((_, index) => outcomes[index].result !== 'ok')
            .map((item) => getItemName(controller, item));
        const result = failedNames.length === 0 ? 'ok' : 'failed';
        await activity.finishEntry(entry, { result, detail: { ...detail, failedNames } });
        const code = outcomes.find((outcome) => outcome.code)?.code ?? null;
        return { result, code, itemCount: items.length, failedCount: failedNames.length, failedNames };
    }

    return { runScene };
}
