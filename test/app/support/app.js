import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { DAY_MS } from '../../../common/durations';
import { ServicesContext } from '../../../hooks/services';
import { useFeedbackStore } from '../../../services/feedbackStore';
import { queryClient } from '../../../services/queryClient';
import { useSessionStore } from '../../../services/sessionStore';
import { createSubscriptionService } from '../../../services/subscriptionService';
import { enterPin, findSwitch, pressButton } from './actions';
import { createOwnerClient, server } from './server';

export const OWNER_PIN = '2468';
const TABLET_SIZE = { width: 1280, height: 800, scale: 2, fontScale: 1 };
export const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 30_000 });
jest.useFakeTimers();

beforeEach(() => {
    // Real sockets update the app at any time, so its updates cannot all be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    // Each test starts at noon on a later day, because the cache persister's throttle outlives a test.
    jest.setSystemTime(new Date(Date.now() + 7 * DAY_MS).setUTCHours(12, 0, 0, 0));
});

afterEach(async () => {
    await quitApp();
    await AsyncStorage.clear();
});

/** Unmounts the app and discards what it holds in memory. AsyncStorage is kept, as it is across a restart. */
export async function quitApp() {
    await cleanupAsync();
    await jest.runOnlyPendingTimersAsync();
    queryClient.clear();
    useFeedbackStore.setState(useFeedbackStore.getInitialState());
}

/** Renders the routes as Root does, whose `require.context` exists only under Metro. */
export function launchApp({ size = TABLET_SIZE, initialUrl, ...serviceOverrides } = {}) {
    const services = {
        apiUrl: server.url,
        subscription: createSubscriptionService(),
        push: { register: async () => null, onMessage: () => () => {} },
        ...serviceOverrides,
    };
    Dimensions.set({ window: size, screen: size });
    return renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
}

/** Keeps a fault that a test sets next from hitting a request that is still in flight. */
function waitForIdleQueries() {
    return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

function storeSession(session) {
    useSessionStore.setState({ ...useSessionStore.getInitialState(), ...session });
}

export async function launchLockedKiosk({ kioskSettings, ...options } = {}) {
    const client = await createOwnerClient();
    const link = await client.post('/kiosks', { controllerId: server.household.controller.id, ownerPin: OWNER_PIN });
    Object.assign(server.household.kiosk, kioskSettings);
    storeSession({ deviceMode: 'kiosk', token: link.token, kioskId: link.id });
    const app = launchApp(options);
    await screen.findByText('Air 68°');
    await waitForIdleQueries();
    return app;
}

export async function unlockKiosk(pin = OWNER_PIN) {
    await pressButton('Unlock');
    await enterPin(pin);
    await findSwitch('Spa', { disabled: false });
    await waitForIdleQueries();
}

export async function launchUnlockedKiosk(options) {
    const app = await launchLockedKiosk(options);
    await unlockKiosk();
    return app;
}

export async function launchSignedInPhone(options) {
    storeSession({ deviceMode: 'phone', token: (await createOwnerClient()).token });
    const app = launchApp({ size: PHONE_SIZE, ...options });
    await findSwitch('Spa', { disabled: false });
    await waitForIdleQueries();
    return app;
}
