import { useEffect } from 'react';
import { MINUTE_MS, SECOND_MS } from '../common/durations';
import { AUTO_LOCK_MINUTES } from '../common/limits';
import { api } from '../services/apiClient';
import { flushUnsentCommands } from '../services/commandStore';
import { removePinSessionQueries } from '../services/queryPersistence';
import { clearPinSession, useSessionStore } from '../services/sessionStore';
import { subscribeToUserInput } from '../services/userInput';
import { useIdleTimeout } from './idle';
import { recordPinLockout, useKiosk } from './kiosk';

const KEEP_ALIVE_INTERVAL_MS = 30 * SECOND_MS;

async function requestPinSession(url, credentials) {
    try {
        return await api.post(url, credentials);
    } catch (error) {
        if (error.retryAfterSeconds) {
            recordPinLockout(error.retryAfterSeconds);
        }
        throw error;
    }
}

export function verifyPin(pin) {
    return requestPinSession('/kiosk/pin', { pin });
}

export function resetOwnerPin({ password, ownerPin }) {
    return requestPinSession('/kiosk/pin/reset', { password, ownerPin });
}

/** A failure is ignored, because the server also ends the session after the idle time. */
export function endPinSession({ token }) {
    return api.delete('/kiosk/session', { token }).catch(() => {});
}

export function unlockPanel(pinSession) {
    useSessionStore.setState({ pinSession });
}

export async function lockPanel() {
    const { pinSession } = useSessionStore.getState();
    if (!pinSession) {
        return;
    }
    // A debounced setpoint needs the session's token, so it is sent before the session ends.
    const pendingFlush = flushUnsentCommands();
    clearPinSession();
    await pendingFlush;
    await endPinSession(pinSession);
}

export function useGuestName() {
    return useSessionStore((session) => session.pinSession?.guestName);
}

/** Restarts the server's idle time after each interval in which the panel was touched. Returns a stop function. */
function startKeepAlive() {
    let hasNewInput = false;
    const unsubscribe = subscribeToUserInput(() => {
        hasNewInput = true;
    });
    const timer = setInterval(() => {
        if (hasNewInput) {
            hasNewInput = false;
            api.post('/kiosk/session/touch').catch(() => {});
        }
    }, KEEP_ALIVE_INTERVAL_MS);
    return () => {
        unsubscribe();
        clearInterval(timer);
    };
}

/** Runs while the panel is unlocked: locks it when idle, and removes the session's cached data afterwards. */
export function usePinSessionLifecycle() {
    const autoLockMinutes = useKiosk().data?.autoLockMinutes ?? AUTO_LOCK_MINUTES.default;
    useIdleTimeout(autoLockMinutes * MINUTE_MS, lockPanel);
    useEffect(() => startKeepAlive(), []);
    useEffect(() => removePinSessionQueries, []);
}
