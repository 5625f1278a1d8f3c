import { useIsRestoring } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { attachTabletLink } from '../features/tablet-link';
import { flushUnsentCommands } from '../services/commandStore';
import { restartLiveChannel, useConnectionStore } from '../services/connectionStore';
import { openLiveChannel } from '../services/liveChannel';
import { useSessionStore } from '../services/sessionStore';
import { useServices } from './services';
import { useIsLinkedKiosk } from './session';

export function useIsOffline() {
    return useConnectionStore((connection) => connection.state === 'offline');
}

/** A suspended app's socket can look open after it has died, so it is replaced without waiting for a heartbeat. */
function useRestartOnForeground() {
    useEffect(() => {
        let wasInBackground = false;
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'background') {
                wasInBackground = true;
                flushUnsentCommands();
            } else if (appState === 'active' && wasInBackground) {
                wasInBackground = false;
                restartLiveChannel();
            }
        });
        return () => subscription.remove();
    }, []);
}

/** Keeps the live channel open while there is a device token, and carries the tablet link over it. Mounted once. */
export function useLiveChannel() {
    const { sockets } = useServices();
    const token = useSessionStore((session) => session.token);
    const isLinkedKiosk = useIsLinkedKiosk();
    const restartCount = useConnectionStore((connection) => connection.restartCount);
    // Values restored from storage after the first snapshot could replace it.
    const isRestoringCache = useIsRestoring();
    useRestartOnForeground();

    useEffect(() => {
        if (!token || isRestoringCache) {
            return undefined;
        }
        const { socket, close } = openLiveChannel(token);
        const detachTabletLink = isLinkedKiosk && sockets ? attachTabletLink({ socket, sockets }) : null;
        // The operating system reports a lost network seconds before a heartbeat is missed.
        const networkSubscription = addNetworkStateListener(({ isConnected }) => {
            if (!isConnected && socket.connected) {
                socket.disconnect();
            }
        });
        return () => {
            networkSubscription.remove();
            detachTabletLink?.();
            close();
        };
    }, [token, isRestoringCache, isLinkedKiosk, sockets, restartCount]);
}
