import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { warnIfHeatLeftOn } from './feedback';
import { deleteItem, saveItem } from './resource';

const KIOSKS = { resource: 'kiosks', path: '/kiosks' };

export function useKiosks() {
    return useQuery({ queryKey: [KIOSKS.resource], queryFn: () => api.get(KIOSKS.path) });
}

export function saveKiosk(kiosk) {
    return saveItem(KIOSKS, kiosk);
}

export async function unlinkKiosk(id) {
    warnIfHeatLeftOn(await deleteItem(KIOSKS, id));
}
