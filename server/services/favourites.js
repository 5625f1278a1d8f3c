import { AppError } from '../../common/AppError.js';
import { MAX_FAVOURITES } from '../../common/limits.js';

/** One order spans a controller's scenes, heat schedules and circuits. */
export function createFavouriteService({ database, live, equipment }) {
    const modelsByType = { scene: database.Scene, heatSchedule: database.HeatSchedule, circuit: database.Circuit };

    async function findFavourites(controllerId, transaction) {
        const favourites = [];
        for (const [type, model] of Object.entries(modelsByType)) {
            const items = await model.findAll({ where: { controllerId, showOnLock: true }, transaction });
            favourites.push(...items.map((item) => ({ type, item })));
        }
        return favourites.sort((first, second) => first.item.lockOrder - second.item.lockOrder);
    }

    function describeTile({ type, item }) {
        const { id, controllerId, lockOrder, bodyId, targetTemp } = item;
        const name =
            type === 'circuit' ? equipment.findController(controllerId)?.findTarget(type, id)?.name : item.name;
        return { type, id, controllerId, lockOrder, name, bodyId, targetTemp };
    }

    async function listTiles(principal, controllerId) {
        const controllerIds = equipment
            .listControllers(equipment.getScope(principal, controllerId))
            .map(({ id }) => id);
        return (await findFavourites(controllerIds)).map(describeTile);
    }

    /** Returns the item behind one of this kiosk's tiles. */
    function getTileItem({ controllerId }, type, id) {
        return modelsByType[type].findOne({ where: { id, controllerId, showOnLock: true }, rejectOnEmpty: true });
    }

    /** Sets `showOnLock` and `lockOrder` on a model instance without saving it. Call it under the account lock. */
    async function setShowOnLock(item, showOnLock, transaction) {
        if (showOnLock === undefined || showOnLock === item.showOnLock) {
            return;
        }
        if (!showOnLock) {
            item.set({ showOnLock, lockOrder: 0 });
            return;
        }
        const favourites = await findFavourites(item.controllerId, transaction);
        if (favourites.length >= MAX_FAVOURITES) {
            throw new AppError('too_many_favourites', { field: 'showOnLock' });
        }
        item.set({ showOnLock, lockOrder: (favourites.at(-1)?.item.lockOrder ?? -1) + 1 });
    }

    /** Tiles that `orderedTiles` leaves out, because another screen has just added them, go last. */
    async function reorderTiles(principal, orderedTiles) {
        const firstItem = await modelsByType[orderedTiles[0].type].findByPk(orderedTiles[0].id, {
            rejectOnEmpty: true,
        });
        const controller = equipment.getController(principal, firstItem.controllerId);
        const getRank = ({ item }) => {
            const index = orderedTiles.findIndex(({ id }) => id === item.id);
            return index === -1 ? orderedTiles.length : index;
        };
        const orderedFavourites = await database.withAccountLock(principal.accountId, async (transaction) => {
            const favourites = await findFavourites(controller.id, transaction);
            favourites.sort((first, second) => getRank(first) - getRank(second));
            for (const [lockOrder, { item }] of favourites.entries()) {
                await item.update({ lockOrder }, { transaction, silent: true });
            }
            return favourites;
        });
        const circuitRows = orderedFavourites.filter(({ type }) => type === 'circuit').map(({ item }) => item.toJSON());
        controller.inventory.setRows('circuit', circuitRows);
        controller.publishStatus();
        live.announceChange(principal.accountId, 'favourites', 'scenes', 'heatSchedules');
        return orderedFavourites.map(describeTile);
    }

    return { listTiles, getTileItem, setShowOnLock, reorderTiles };
}
