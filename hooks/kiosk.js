import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { queryClient } from '../services/queryClient';
import { getDeviceToken, useSessionStore } from '../services/sessionStore';
import { useCountdown } from './clock';
import { useSettings } from './resource';
import { useIsLinkedKiosk } from './session';

const kioskQuery = { queryKey: ['kiosk'], queryFn: () => api.get('/kiosk', { token: getDeviceToken() }) };

export function useKiosk() {
    return useQuery({ ...kioskQuery, enabled: useIsLinkedKiosk() });
}

export function useKioskSettings() {
    return useSettings(kioskQuery, '/kiosk');
}

export function changeOwnerPin(ownerPin) {
    return api.patch('/kiosk', { ownerPin });
}

/** Returns the seconds until the PIN pad accepts another attempt, or 0. */
export function usePinLockoutSeconds() {
    const { data: kiosk, dataUpdatedAt } = useQuery({ ...kioskQuery, refetchOnMount: 'always' });
    return useCountdown(dataUpdatedAt, kiosk?.lockedForSeconds ?? 0);
}

export function recordPinLockout(lockedForSeconds) {
    queryClient.setQueryData(kioskQuery.queryKey, (kiosk) => kiosk && { ...kiosk, lockedForSeconds });
}

/** Exchanges the account token for a kiosk token. */
export async function linkKiosk({ controllerId, ownerPin }) {
    useSessionStore.setState({ isLinking: true });
    try {
        const { id, token } = await api.post('/kiosks', { controllerId, ownerPin });
        useSessionStore.setState({ token, kioskId: id });
    } finally {
        useSessionStore.setState({ isLinking: false });
    }
}
