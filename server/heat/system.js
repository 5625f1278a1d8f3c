// `system` is one controller as smart heat sees it: its observed state, plus `timeZone`, `online`, `offlineSince` and
// `areStartsSuspended`. Each body also has `id`, `paused`, `tempUnit`, `hasPendingCommand` and `personChanges` (the
// values that a person has recently commanded through Lanai).
import { MINUTE_MS } from '../../common/durations.js';

// A reconnection or a server restart must not count as an outage.
const OFFLINE_GRACE_MS = 2 * MINUTE_MS;

export function findBody(system, bodyId) {
    return system.bodies.find(({ id }) => id === bodyId);
}

/** Returns the spa that can take `body`'s pump, if there is one. */
export function findCompetingSpa(system, body) {
    const isSharedPool = system.sharedEquipment && body.kind === 'pool';
    return isSharedPool ? system.bodies.find(({ kind, missing }) => kind === 'spa' && !missing) : undefined;
}

/** Returns the error code for why `body` takes no commands, or null if it does. */
export function getUnavailableCode(system, body) {
    if (!system.online) {
        return 'controller_offline';
    }
    if (system.serviceMode) {
        return 'service_mode';
    }
    return body.missing ? 'not_found' : null;
}

export function isInOutage(system, now, minDurationMs = OFFLINE_GRACE_MS) {
    return !system.online && now - system.offlineSince >= minDurationMs;
}

/** True while a command may be moving the body through intermediate values. */
export function isBodyChanging(system, body) {
    return (system.sharedEquipment ? system.bodies : [body]).some(({ hasPendingCommand }) => hasPendingCommand);
}
