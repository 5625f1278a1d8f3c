import { useShallow } from 'zustand/react/shallow';
import { useCommandStore } from '../services/commandStore';

export { sendCommand } from '../services/commandStore';

function mergePendingChanges(commands, targetId) {
    const changes = commands
        .filter((command) => command.targetId === targetId)
        .map((command) => (command.state === 'working' ? { ...command.changes, changing: true } : command.changes));
    return Object.assign({}, ...changes);
}

/** Returns a body or circuit with its unconfirmed changes applied. Other targets' commands cause no render. */
export function useOptimisticTarget(target) {
    const pendingChanges = useCommandStore(useShallow(({ commands }) => mergePendingChanges(commands, target.id)));
    return { ...target, ...pendingChanges, isPending: Object.keys(pendingChanges).length > 0 };
}
