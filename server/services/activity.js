import { Op } from 'sequelize';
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

export function createActivityService({ database, clock, live, tasks, equipment }) {
    const { CommandLog } = database;

    /** Stores an entry for `controller` (`id, accountId`). Leave `result` out while unconfirmed, then call finishEntry. */
    async function addEntry(controller, { origin, action, detail, result = null }) {
        const entry = await CommandLog.create(
            {
                ...origin,
                accountId: controller.accountId,
                controllerId: controller.id,
                action,
                detail,
                affectsHeat: isHeatRelated(action, detail),
                result,
                at: clock.now(),
            },
            { validate: false, returning: ['id'] },
        );
        if (result) {
            live.announceChange(entry.accountId, 'activity');
        }
        return entry;
    }

    /** `changes` holds `result`, and optionally a new `detail`. */
    async function finishEntry(entry, changes) {
        await entry.update(changes, { validate: false });
        live.announceChange(entry.accountId, 'activity');
    }

    /** Commands are never replayed, so one that a crash left unconfirmed has timed out. */
    function closeUnconfirmedEntries() {
        return CommandLog.update({ result: 'timeout' }, { where: { result: null } });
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

    equipment.events.on('externalChange', (controller, change) => {
        const logged = addChangeEntry(controller, change, { origin: CONTROLLER_ORIGIN, result: 'ok' });
        tasks.track('log a change made at the controller', logged);
    });

    return { addEntry, addChangeEntry, finishEntry, closeUnconfirmedEntries, listEntries, deleteEntriesBefore };
}
