import { UniqueConstraintError } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { MAX_SCENES } from '../../common/limits.js';
import { getRequestOrigin } from './activity.js';

function describeScene({ id, accountId, controllerId, name, items, showOnLock, lockOrder, updatedAt }) {
    return { id, accountId, controllerId, name, items, showOnLock, lockOrder, updatedAt };
}

// Upper-casing first folds pairs such as ß and SS, which lower-casing alone keeps apart.
function getNameKey(name) {
    return name.normalize('NFKC').toUpperCase().toLowerCase();
}

function normalizeItem(controller, item, storedItems) {
    const { targetType, targetId } = item;
    const emptyValues = { setpoint: null, heaterMode: null, colorTheme: null };
    const storedItem = storedItems.find((candidate) => candidate.targetId === targetId);
    // An unchanged item is kept as stored, even if its equipment has since lost that mode or theme.
    if (
        storedItem &&
        Object.entries({ ...emptyValues, ...item }).every(([field, value]) => storedItem[field] === value)
    ) {
        return storedItem;
    }
    const hasNoHeater = controller.findTarget(targetType, targetId)?.heaterModes?.length === 0;
    const heaterMode = hasNoHeater && item.heaterMode === 'off' ? null : item.heaterMode;
    const { changes } = controller.prepareChange(targetType, targetId, { ...item, heaterMode });
    return { targetType, targetId, ...emptyValues, ...changes };
}

function normalizeItems(controller, items, storedItems = []) {
    if (new Set(items.map(({ targetId }) => targetId)).size < items.length) {
        throw new AppError('scene_item_repeated', { field: 'items' });
    }
    const activeBodyKinds = items
        .filter(({ targetType, on }) => targetType === 'body' && on)
        .map(({ targetId }) => controller.findTarget('body', targetId)?.kind);
    if (controller.state.sharedEquipment && activeBodyKinds.includes('pool') && activeBodyKinds.includes('spa')) {
        throw new AppError('scene_shared_equipment', { field: 'items' });
    }
    return items.map((item) => normalizeItem(controller, item, storedItems));
}

export function createSceneService({ database, live, equipment, favourites, sceneRunner }) {
    const { Scene } = database;

    function getScene(principal, id, transaction) {
        return Scene.findOne({ where: { ...equipment.getScope(principal), id }, transaction, rejectOnEmpty: true });
    }

    async function applyChanges(scene, controller, { name, items, showOnLock }, transaction) {
        if (name) {
            scene.set({ name, nameKey: getNameKey(name) });
        }
        if (items) {
            scene.set({ items: normalizeItems(controller, items, scene.items) });
        }
        await favourites.setShowOnLock(scene, showOnLock, transaction);
        transaction.afterCommit(() => live.announceChange(scene.accountId, 'scenes', 'favourites'));
        try {
            return describeScene(await scene.save({ transaction }));
        } catch (error) {
            throw error instanceof UniqueConstraintError ? new AppError('scene_name_taken', { field: 'name' }) : error;
        }
    }

    async function listScenes(principal, controllerId) {
        const where = equipment.getScope(principal, controllerId);
        return (await Scene.findAll({ where, order: ['createdAt'], raw: true })).map(describeScene);
    }

    function createScene(principal, attributes) {
        const { accountId } = principal;
        const [{ targetType, targetId }] = attributes.items;
        const { controller } = equipment.getTarget(principal, targetType, targetId);
        return database.withAccountLock(accountId, async (transaction) => {
            if ((await Scene.count({ where: { controllerId: controller.id }, transaction })) >= MAX_SCENES) {
                throw new AppError('too_many_scenes');
            }
            return applyChanges(
                Scene.build({ accountId, controllerId: controller.id }),
                controller,
                attributes,
                transaction,
            );
        });
    }

    function updateScene(principal, sceneId, changes) {
        return database.withAccountLock(principal.accountId, async (transaction) => {
            const scene = await getScene(principal, sceneId, transaction);
            return applyChanges(scene, equipment.getController(principal, scene.controllerId), changes, transaction);
        });
    }

    async function deleteScene(principal, sceneId) {
        await (await getScene(principal, sceneId)).destroy();
        live.announceChange(principal.accountId, 'scenes', 'favourites');
    }

    async function runScene(principal, sceneId) {
        const scene = await getScene(principal, sceneId);
        return sceneRunner.runScene(
            equipment.getController(principal, scene.controllerId),
            scene,
            getRequestOrigin(principal),
        );
    }

    return { listScenes, createScene, updateScene, deleteScene, runScene };
}
