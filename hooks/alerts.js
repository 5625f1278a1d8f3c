import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/apiClient';
import { showErrorToast, showToast } from '../services/feedbackStore';
import { refreshResource } from '../services/queryClient';
import { usePool } from './pool';
import { useServices } from './services';
import { useIsOwner } from './session';

export function useAlerts() {
    return useQuery({ queryKey: ['alerts'], queryFn: () => api.get('/alerts') });
}

export async function markAlertsRead(throughId) {
    await api.post('/alerts/read', { throughId }).catch(showErrorToast);
    await refreshResource('alerts');
}

async function registerPushToken(push) {
    const registration = await push.register();
    if (registration) {
        await api.post('/push-tokens', registration);
    }
}

/** Registers for push once an owner has a pool system, and shows foreground messages as toasts. Mounted once. */
export function usePushAlerts() {
    const { push } = useServices();
    const { controllerId } = usePool();
    const isEnabled = useIsOwner() && controllerId !== undefined;

    useEffect(() => {
        if (isEnabled) {
            // Without push, alerts still arrive by e-mail and in the app.
            registerPushToken(push).catch(() => {});
            return push.onMessage(({ message }) => showToast(message));
        }
    }, [isEnabled, push]);
}
