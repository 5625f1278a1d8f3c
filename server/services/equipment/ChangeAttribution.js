import { findSnapshotTarget } from '../../equipment/PendingCommand.js';

const LATE_CONFIRMATION_MS = 60_000;
const CONTROLLED_FIELDS = { body: ['on', 'setpoint', 'heaterMode'], circuit: ['on', 'colorTheme'] };

/** Tells the effects of this server's commands from changes made at the controller. */
export class ChangeAttribution {
    #commands = new Set();

    /** Remembers a command while it is pending. An unconfirmed one may still take effect shortly after it settles. */
    trackCommand({ targetType, key, changes, origin }, outcome) {
        const command = { targetType, key, changes, origin, isPending: true, expiresAt: Infinity };
        this.#commands.add(command);
        outcome.then(({ result }) => {
            command.isPending = false;
            command.expiresAt = performance.now() + LATE_CONFIRMATION_MS;
            if (result === 'ok') {
                this.#commands.delete(command);
            }
        });
    }

    /** Returns the newest remembered command for a target. */
    findCommand(targetType, key) {
        return this.#getCommands().findLast((command) => command.targetType === targetType && command.key === key);
    }

    /** Returns `{ targetType, key, changes }` for each target whose change no command explains. */
    findExternalChanges(previousState, snapshot, { sideEffectKind, includeCircuits }) {
        const targets = [
            ...snapshot.bodies.map((target) => ({ targetType: 'body', target })),
            ...(includeCircuits ? snapshot.circuits : []).map((target) => ({ targetType: 'circuit', target })),
        ];
        return targets.flatMap(({ targetType, target }) => {
            const previousTarget = findSnapshotTarget(previousState, targetType, target.key);
            if (!previousTarget || previousTarget.missing) {
                return [];
            }
            const fields = CONTROLLED_FIELDS[targetType]
                .filter((field) => target[field] !== previousTarget[field])
                .filter((field) => target[field] !== null && previousTarget[field] !== null)
                .filter((field) => !(field === 'on' && target.kind === sideEffectKind))
                .filter((field) => !this.findCause({ targetType, target, field, themeScope: snapshot.themeScope }));
            const changes = Object.fromEntries(fields.map((field) => [field, target[field]]));
            return fields.length > 0 ? [{ targetType, key: target.key, changes }] : [];
        });
    }

    /** Returns the newest command that explains the present value of `field`. */
    findCause({ targetType, target, field, themeScope }) {
        return this.#getCommands().findLast(({ changes, isPending, ...command }) => {
            const isSharedTheme = themeScope === 'controller' && target.supportsColor && 'colorTheme' in changes;
            if (!isSharedTheme && (command.targetType !== targetType || command.key !== target.key)) {
                return false;
            }
            // A menu walk passes through other heater values on its way.
            const isHeaterChangePending = isPending && ('setpoint' in changes || 'heaterMode' in changes);
            return changes[field] === target[field] || (isHeaterChangePending && field !== 'on');
        });
    }

    #getCommands() {
        for (const command of this.#commands) {
            if (command.expiresAt < performance.now()) {
                this.#commands.delete(command);
            }
        }
        return [...this.#commands];
    }
}
