import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';
import { queryClient } from './queryClient';
import { useSessionStore } from './sessionStore';

const PERSISTED_RESOURCES = {
    kiosk: ['status', 'kiosk', 'favourites'],
    phone: ['status', 'account', 'controllers'],
};
const LOCK_SCREEN_RESOURCES = [...PERSISTED_RESOURCES.kiosk, 'entitlement'];

function shouldDehydrateQuery({ queryKey: [resource], state }) {
    const { deviceMode } = useSessionStore.getState();
    return state.data !== undefined && PERSISTED_RESOURCES[deviceMode].includes(resource);
}

/** Stores what the first screen needs to show its last values after a restart with no network. */
export const persistOptions = {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'lanai.cache' }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
};

export function removePinSessionQueries() {
    queryClient.removeQueries({ predicate: ({ queryKey: [resource] }) => !LOCK_SCREEN_RESOURCES.includes(resource) });
}
