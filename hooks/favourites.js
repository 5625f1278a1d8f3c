import { api } from '../services/apiClient';
import { showErrorToast } from '../services/feedbackStore';
import { queryClient, refreshResource } from '../services/queryClient';
import { usePoolList } from './poolList';
import { useRun } from './resource';

const FAVOURITES = { resource: 'favourites', path: '/favourites' };

export function useFavourites() {
    return usePoolList(FAVOURITES);
}

/** `start(on)` takes the target state of a circuit, false to stop a heat run, or nothing. */
export function useTileRun({ type, id }) {
    return useRun((on) => api.postLongRunning('/lock/run', { type, id, on }));
}

/** Writes the order to the cache first, because the dragged list needs its new data synchronously. */
export async function saveTileOrder(tiles) {
    queryClient.setQueryData([FAVOURITES.resource, tiles[0].controllerId], tiles);
    const items = tiles.map(({ type, id }) => ({ type, id }));
    await api.put(`${FAVOURITES.path}/order`, { items }).catch(showErrorToast);
    await refreshResource(FAVOURITES.resource);
}
