import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { clearSession } from '../services/sessionStore';
import { warnIfHeatLeftOn } from './feedback';
import { useSettings } from './resource';
import { useIsSignedInPhone } from './session';

const accountQuery = { queryKey: ['account'], queryFn: () => api.get('/account') };

export function useAccount() {
    return useQuery({ ...accountQuery, enabled: useIsSignedInPhone() });
}

export function useAccountSettings() {
    return useSettings(accountQuery, '/account');
}

export function changePassword({ currentPassword, newPassword }) {
    return api.post('/account/password', { currentPassword, newPassword });
}

export async function deleteAccount({ password }) {
    const response = await api.deleteLongRunning('/account', { password });
    clearSession();
    warnIfHeatLeftOn(response);
}
