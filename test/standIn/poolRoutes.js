import { AppError } from '../../common/AppError.js';
import { HOUR_MS } from '../../common/durations.js';
import { findItem, getStatus } from './household.js';

const OK_OUTCOME = { result: 'ok', code: null };

function createHistory() {
    const times = [2, 1, 0].map((hoursAgo) => new Date(Date.now() - hoursAgo * HOUR_MS).toISOString());
    const points = times.map((at) => ({ at, air: 68, pool: 80, spa: null }));
    return { from: times[0], to: times.at(-1), points, heatingPeriods: [] };
}

export function createPoolRoutes({ household, faults, broadcast }) {
    const { controller, circuits, activity } = household;
    const controllerId = controller.id;
    const itemsByTileType = { scene: household.scenes, heatSchedule: household.heatSchedules, circuit: circuits };

    function logActivity(actor, source, action, detail) {
        const device = source === 'kiosk' ? household.kiosk : { id: null, name: null };
        activity.unshift({
            ...{ id: String(activity.length + 1), at: new Date().toISOString(), controllerId, actor, source, action },
            ...{ deviceId: device.id, deviceName: device.name, guestId: null, guestName: null, result: 'ok', detail },
        });
        broadcast('changed', { resource: 'activity' });
    }

    /** Changes the equipment at once, and returns the `detail` of its activity entry. */
    function applyCommand({ targetType, targetId, ...values }) {
        const listName = targetType === 'body' ? 'bodies' : 'circuits';
        const target = findItem(household[listName], targetId);
        const changes = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
        if ('setpoint' in changes) {
            changes.setpoint = Math.min(target.maxSetpoint, Math.max(target.minSetpoint, changes.setpoint));
        }
        broadcast('status:patch', { controllerId, [listName]: [Object.assign(target, changes)] });
        return targetType === 'body' ? { kind: target.kind, changes } : { name: target.name, changes };
    }

    function relayCommand({ body: { requestId, ...command }, tokenKind }) {
        const { targetType, targetId } = command;
        const id = String(activity.length + 1);
        if (!faults.dropsCommands) {
            const source = tokenKind === 'account' ? 'phone' : 'kiosk';
            logActivity(tokenKind === 'guest' ? 'guest' : 'owner', source, `${targetType}.set`, applyCommand(command));
            broadcast('command', { id, requestId, controllerId, targetType, targetId, state: 'ok', code: null });
        }
        return { id };
    }

    function listTiles() {
        const tiles = Object.entries(itemsByTileType).flatMap(([type, items]) =>
            items
                .filter((item) => item.showOnLock)
                .map(({ id, name, bodyId, targetTemp }) => ({ type, id, name, bodyId, targetTemp })),
        );
        return tiles.map((tile, lockOrder) => ({ ...tile, controllerId, lockOrder }));
    }

    function runTile({ body: { type, id, on } }) {
        const item = findItem(itemsByTileType[type], id);
        if (!item.showOnLock) {
            throw new AppError('not_found');
        }
        if (type === 'scene') {
            item.items.forEach(applyCommand);
            logActivity('lock', 'kiosk', 'scene.run', { name: item.name, heatedKinds: [], failedNames: [] });
            return { ...OK_OUTCOME, itemCount: item.items.length, failedCount: 0, failedNames: [] };
        }
        if (type === 'circuit') {
            logActivity('lock', 'kiosk', 'circuit.set', applyCommand({ targetType: type, targetId: id, on }));
            return OK_OUTCOME;
        }
        const { bodyId: targetId, targetTemp } = item;
        const heatCommand = { targetType: 'body', targetId, on: true, heaterMode: 'heater', setpoint: targetTemp };
        logActivity('lock', 'kiosk', 'heat.start', { kind: applyCommand(heatCommand).kind, targetTemp });
        return OK_OUTCOME;
    }

    return {
        'GET /controllers': () => [{ ...controller, address: '127.0.0.1', hasPassword: false, options: {} }],
        'GET /controllers/:id/status': () => getStatus(household),
        'GET /controllers/:id/history': createHistory,
        'GET /time-zones': () => [controller.timeZone],
        'POST /commands': relayCommand,
        'GET /favourites': listTiles,
        'POST /lock/run': runTile,
        'GET /activity': () => activity,
    };
}
