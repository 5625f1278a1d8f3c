import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { BODY_KINDS } from '../common/enums';
import { api } from '../services/apiClient';
import { useConnectionStore } from '../services/connectionStore';
import { getWallTime } from '../utils/time';
import { useMinuteClock } from './clock';
import { usePool } from './pool';

const EMPTY_STATUS = { controller: null, bodies: [], circuits: [] };

function summarizeStatus({ controller, bodies, circuits }, isSynced) {
    const allBodies = BODY_KINDS.flatMap((kind) => bodies.filter((body) => body.kind === kind));
    const visibleCircuits = circuits.filter((circuit) => !circuit.missing && !circuit.hidden);
    const isLive = isSynced && controller?.online === true;
    return {
        controller,
        allBodies,
        allCircuits: circuits,
        bodies: allBodies.filter((body) => !body.missing),
        circuits: visibleCircuits,
        lights: visibleCircuits.filter((circuit) => circuit.kind === 'light'),
        features: visibleCircuits.filter((circuit) => circuit.kind !== 'light'),
        isSynced,
        isLive,
        canControl: isLive && !controller.serviceMode,
    };
}

/**
 * Returns the current controller's status as the live channel last wrote it; `controller` is null until then.
 * Only the `all` lists hold hidden and missing equipment. Values may be shown as current only while `isLive`.
 */
export function useStatus() {
    const { controllerId } = usePool();
    const { data: status = EMPTY_STATUS } = useQuery({ queryKey: ['status', controllerId], queryFn: skipToken });
    const isSynced = useConnectionStore((connection) => connection.syncedControllerIds.includes(controllerId));
    return useMemo(() => summarizeStatus(status, isSynced), [status, isSynced]);
}

/** Returns the pool's wall time, updated each minute. */
export function usePoolClock() {
    return getWallTime(useMinuteClock(), useStatus().controller?.utcOffsetMinutes);
}

export function saveCircuit({ id, ...fields }) {
    return api.patch(`/circuits/${id}`, fields);
}
