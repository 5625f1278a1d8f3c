import { MINUTE_MS } from '../../../common/durations.js';

// A command that has timed out may still take effect for this long.
const LATE_EFFECT_MS = 2 * MINUTE_MS;

/** The recent commands to one controller's bodies: which are pending, and which values a person asked for. */
export class BodyCommands {
    #pendingCommands = new Set();
    #personCommands = [];

    /** Tracks `command` (`bodyId, isFromPerson, outcome`) until `settleCommand`. */
    addCommand(command) {
        this.#pendingCommands.add(command);
    }

    /** Notes `changes` to `bodyId` as intended by the person who sent `command`. */
    addPersonChanges(command, bodyId, changes) {
        this.#personCommands.push({ command, bodyId, changes, expiresAt: Infinity });
    }

    settleCommand(command, now) {
        this.#pendingCommands.delete(command);
        this.#personCommands = this.#personCommands
            .map((entry) => (entry.command === command ? { ...entry, expiresAt: now + LATE_EFFECT_MS } : entry))
            .filter(({ expiresAt }) => expiresAt > now);
    }

    listPendingCommands() {
        return [...this.#pendingCommands];
    }

    hasPendingCommand(bodyId) {
        return this.listPendingCommands().some((command) => command.bodyId === bodyId);
    }

    getPersonChanges(bodyId, now) {
        return this.#personCommands
            .filter((entry) => entry.bodyId === bodyId && entry.expiresAt > now)
            .reduce((allChanges, { changes }) => ({ ...allChanges, ...changes }), {});
    }

    forgetPersonChanges(bodyId) {
        this.#personCommands = this.#personCommands.filter((entry) => entry.bodyId !== bodyId);
    }
}
