import AsyncStorage from '@react-native-async-storage/async-storage';
import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { answerConfirmation } from './feedbackStore';
import { queryClient } from './queryClient';

const MIN_KIOSK_SHORT_SIDE = 500;
const SIGNED_OUT_STATE = {
    // The account token, or the kiosk token once `kioskId` is set.
    token: null,
    kioskId: null,
    entitlement: null,
    selectedControllerId: null,
    pinSession: null,
    isLinking: false,
};

function getDefaultDeviceMode() {
    const screen = Dimensions.get('screen');
    const shortSide = Math.min(screen.width, screen.height, Dimensions.get('window').width);
    return shortSide >= MIN_KIOSK_SHORT_SIDE ? 'kiosk' : 'phone';
}

export const useSessionStore = create(
    persist(() => ({ ...SIGNED_OUT_STATE, deviceMode: getDefaultDeviceMode() }), {
        name: 'lanai.session',
        storage: createJSONStorage(() => AsyncStorage),
        // A PIN session is never stored, so a restart lands on the lock screen.
        partialize: ({ pinSession, isLinking, ...persistedState }) => persistedState,
        merge: (persistedState) => ({ ...SIGNED_OUT_STATE, deviceMode: getDefaultDeviceMode(), ...persistedState }),
        skipHydration: true,
    }),
);

export function getDeviceToken() {
    return useSessionStore.getState().token;
}

export function getRequestToken() {
    return useSessionStore.getState().pinSession?.token ?? getDeviceToken();
}

export function clearPinSession() {
    answerConfirmation(false);
    useSessionStore.setState({ pinSession: null });
}

export function clearSession() {
    useSessionStore.setState(SIGNED_OUT_STATE);
    queryClient.clear();
}

/** Handles the server's report that `invalidToken` is no longer valid. A token already replaced is ignored. */
export function handleInvalidToken(invalidToken) {
    const { token, pinSession, isLinking } = useSessionStore.getState();
    if (invalidToken === pinSession?.token) {
        clearPinSession();
    }
    // Linking ends the account token before the response with the kiosk token arrives.
    if (invalidToken === token && !isLinking) {
        clearPinSession();
        clearSession();
    }
}
