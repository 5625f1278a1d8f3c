import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { api } from '../services/apiClient';
import { refreshResource } from '../services/queryClient';
import { useSessionStore } from '../services/sessionStore';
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

/** Resolves to whether `pin` was copied. A kiosk clears its clipboard on locking, since a passer-by could paste it. */
export function copyGuestPin(pin) {
    if (useSessionStore.getState().pinSession) {
        const unsubscribe = useSessionStore.subscribe(({ pinSession }) => {
            if (!pinSession) {
                unsubscribe();
                // A browser's fallback for copying ignores empty text.
                setStringAsync(' ');
            }
        });
    }
    return setStringAsync(pin);
}

export function deleteGuest(id) {
    return deleteItem(GUESTS, id);
}
