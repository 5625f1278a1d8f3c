import { create } from 'zustand';

export const useConnectionStore = create(() => ({
    // `connecting` until the first attempt settles, then `connected` or `offline`.
    state: 'connecting',
    // Controllers whose snapshot arrived on the current connection. Any other cached status is stale.
    syncedControllerIds: [],
    restartCount: 0,
}));

export function setConnectionState(state) {
    useConnectionStore.setState({ state, syncedControllerIds: [] });
}

export function markControllerSynced(controllerId) {
    useConnectionStore.setState(({ syncedControllerIds }) => ({
        syncedControllerIds: [...new Set([...syncedControllerIds, controllerId])],
    }));
}

/** Replaces the live channel with a new connection, which delivers new snapshots and refetches every query. */
export function restartLiveChannel() {
    useConnectionStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}
