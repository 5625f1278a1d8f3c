import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { configureApiUrl } from '../services/apiClient';
import { restartLiveChannel, useConnectionStore } from '../services/connectionStore';
import { updateEntitlementAge } from '../services/entitlementGrace';
import { queryClient } from '../services/queryClient';
import { persistOptions } from '../services/queryPersistence';
import { useSessionStore } from '../services/sessionStore';
import { useAssetsReady } from './assets';
import { lockPanel } from './pinSession';
import { useServices } from './services';

export const queryProviderProps = { client: queryClient, persistOptions };

/** Restores the stored session and returns whether the first screen can render. */
export function useStartup() {
    const { apiUrl } = useServices();
    const areAssetsReady = useAssetsReady();
    const [isSessionRestored, setIsSessionRestored] = useState(false);

    useEffect(() => {
        async function restoreSession() {
            configureApiUrl(apiUrl);
            await useSessionStore.persist.rehydrate();
            updateEntitlementAge();
            setIsSessionRestored(true);
        }
        restoreSession();
    }, [apiUrl]);

    return areAssetsReady && isSessionRestored;
}

/** Locks the panel and discards the cached data that may have caused the render `error`. */
export function recoverFromRenderError(error) {
    lockPanel();
    // A server upgrade replaces the web build's chunks, and only a reload fetches their new names.
    if (error.name === 'AsyncRequireError' && useConnectionStore.getState().state === 'connected') {
        reloadAppAsync();
        return;
    }
    queryClient.resetQueries();
    restartLiveChannel();
}
