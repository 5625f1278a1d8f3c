import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { useSessionStore } from '../services/sessionStore';
import { warnIfHeatLeftOn } from './feedback';
import { deleteItem, saveItem } from './resource';

const CONTROLLERS = { resource: 'controllers', path: '/controllers' };

export function useControllers({ enabled = true } = {}) {
    // A kiosk gets live events for its own controller only, so the list is refetched on each mount.
    return useQuery({
        queryKey: [CONTROLLERS.resource],
        queryFn: () => api.get(CONTROLLERS.path),
        staleTime: 0,
        enabled,
    });
}

export function useTimeZones() {
    return useQuery({ queryKey: ['timeZones'], queryFn: () => api.get('/time-zones') });
}

export function selectController(selectedControllerId) {
    useSessionStore.setState({ selectedControllerId });
}

export function testConnection(connection) {
    return api.postLongRunning('/controllers/test', connection);
}

export function saveController(controller) {
    return saveItem(CONTROLLERS, controller);
}

export async function removeController(id) {
    warnIfHeatLeftOn(await deleteItem(CONTROLLERS, id));
}
