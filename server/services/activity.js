import { Op } from 'sequelize';
import { createActivityStore } from './activityStore.js';
import { createRateLimiter } from './rateLimits.js';
import { formatZonedTime } from './zonedTime.js';

export const CONTROLLER_ORIGIN = { actor: null, source: 'controller' };
export const SCHEDULE_ORIGIN = { actor: 'owner', source: 'schedule' };

/** Returns who made a request and from where, as the command log stores it. */
export function getRequestOrigin({ kind, kioskId, kioskName, guestId, guestName }) {
    return {
        actor: kind === 'guest' ? 'guest' : 'owner',
        source: kind === 'account' ? 'phone' : 'kiosk',
        deviceId: kioskId,
        deviceName: kioskName,
        guestId,
        guestName,
    };
}

export function getLockScreenOrigin({ kioskId, kioskName }) {
    return { actor: 'lock', source: 'kiosk', deviceId: kioskId, deviceName: kioskName };
}

function isHeatRelated(action, detail) {
    return action === 'scene.run' ? detail.heatedKinds.length > 0 : action !== 'circuit.set';
}

export function createActivityService({ database, clock, live, tasks, rateLimits, equipment }) {
    const { CommandLog } = database;
    const store = createActivityStore(database.sequelize);
    const externalChangeLimiter = createRateLimiter(rateLimits.loggedChangesPerController);

    /** Stores an entry for `controller` (`id, accountId`). Leave `result` out while unconfirmed, then call finishEntry. */
    async function addEntry(controller, { origin, action, detail, result = null }) {
        const entry = await store.insertEntry({
            ...origin,
            accountId: controller.accountId,
            controllerId: controller.id,
            action,
            detail,
            affectsHeat: isHeatRelated(action, detail),
            result,
            at: new Date(clock.now()),
        });
        if (result) {
            live.announceChange(entry.accountId, 'activity');
        }
        return entry;
    }

    /** `changes` holds `result`, and optionally a new `detail`. */
    async function finishEntry(entry, changes) {
        await store.saveResult({ ...entry, ...changes });
        live.announceChange(entry.accountId, 'activity');
    }

    /** Commands are never replayed, so one whose result a crash or a failed write lost has timed out. */
    function closeUnconfirmedEntries({ before } = {}) {
        const where = { result: null, ...(before && { at: { [Op.lt]: new Date(before) } }) };
        return CommandLog.update({ result: 'timeout' }, { where });
    }

    async function listEntries(principal, { controllerId, before, limit, heatOnly }) {
        const entries = await CommandLog.findAll({
            attributes: { exclude: ['accountId', 'affectsHeat'] },
            where: {
                ...equipment.getScope(principal, controllerId),
                ...(before && { id: { [Op.lt]: before } }),
                ...(heatOnly && { affectsHeat: true }),
            },
            order: [['id', 'DESC']],
            limit,
            raw: true,
        });
        return entries.map((entry) => ({
            ...entry,
            at: formatZonedTime(entry.at, equipment.findController(entry.controllerId)?.timeZone),
        }));
    }

    function deleteEntriesBefore(time) {
        return CommandLog.destroy({ where: { at: { [Op.lt]: new Date(time) } } });
    }

    /** `change` is `{ targetType, target, changes }`, with `target` as in the status. */
    function addChangeEntry(controller, { targetType, target, changes }, { origin, result }) {
        const subject = targetType === 'body' ? { kind: target.kind } : { name: target.name };
        return addEntry(controller, { origin, action: `${targetType}.set`, detail: { ...subject, changes }, result });
    }

    // A faulty controller that flaps must not take the database from the others.
    async function logExternalChange(controller, change) {
        if (await externalChangeLimiter.tryConsume(controller.id)) {
            await addChangeEntry(controller, change, { origin: CONTROLLER_ORIGIN, result: 'ok' });
        }
    }

    equipment.events.on('externalChange', (controller, change) => {
        tasks.track('log a change made at the controller', logExternalChange(controller, change));
    });

    return { addEntry, addChangeEntry, finishEntry, closeUnconfirmedEntries, listEntries, deleteEntriesBefore };
}
