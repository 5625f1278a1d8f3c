import { api } from '../services/apiClient';
import { selectEntitlementState } from '../services/entitlementGrace';
import { clearSession, useSessionStore } from '../services/sessionStore';
import { warnIfHeatLeftOn } from './feedback';

/** Returns the name of the only top-level route that the session may see. */
function selectAllowedRoute(session) {
    if (!session.token) {
        return 'sign-in';
    }
    if (session.deviceMode === 'phone') {
        return 'phone';
    }
    if (selectEntitlementState(session) !== 'active') {
        return 'subscribe';
    }
    if (!session.kioskId) {
        return 'link';
    }
    return session.pinSession ? 'panel' : 'locked';
}

export function useAllowedRoute() {
    return useSessionStore(selectAllowedRoute);
}

export function useDeviceMode() {
    return useSessionStore((session) => session.deviceMode);
}

export function useIsLinkedKiosk() {
    return useSessionStore((session) => session.kioskId !== null);
}

export function useIsSignedInPhone() {
    return useSessionStore((session) => selectAllowedRoute(session) === 'phone');
}

export function useIsOwner() {
    return useSessionStore(
        (session) => selectAllowedRoute(session) === 'phone' || session.pinSession?.role === 'owner',
    );
}

export function setDeviceMode(deviceMode) {
    useSessionStore.setState({ deviceMode });
}

export function requestSignInCode(email) {
    return api.post('/auth/code', { email });
}

/** `action` is `sign-in`, `sign-up` or `reset`. */
export async function authenticateAccount(action, credentials) {
    const { token } = await api.post(`/auth/${action}`, credentials);
    useSessionStore.setState({ token });
}

/** Unlinks this kiosk. `ownerToken` defaults to the open PIN session's token. */
export async function signOutKiosk(ownerToken) {
    const response = await api.postLongRunning('/auth/sign-out', undefined, { token: ownerToken });
    clearSession();
    warnIfHeatLeftOn(response);
}

/** Discards the account token, even if the server cannot be reached to revoke it. */
export function signOutAccount() {
    api.post('/auth/sign-out').catch(() => {});
    clearSession();
}
