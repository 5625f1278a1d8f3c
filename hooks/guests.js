import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { refreshResource } from '../services/queryClient';
import { deleteItem, saveItem } from './resource';

const GUESTS = { resource: 'guests', path: '/guests' };

export function useGuests() {
    // `access` changes at midnight without a live event, so the list is refetched on each mount.
    return useQuery({ queryKey: [GUESTS.resource], queryFn: () => api.get(GUESTS.path), staleTime: 0 });
}

export function saveGuest(guest) {
    return saveItem(GUESTS, guest);
}

export async function regenerateGuestPin(id) {
    const guest = await api.post(`${GUESTS.path}/${id}/pin`);
    refreshResource(GUESTS.resource);
    return guest;
}

export function deleteGuest(id) {
    return deleteItem(GUESTS, id);
}
