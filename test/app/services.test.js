import Constants, { ExecutionEnvironment } from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createDeviceSockets } from '../../features/tablet-link/createDeviceSockets';
import { configureApiUrl } from '../../services/apiClient';
import { createPushService } from '../../services/pushService';
import { useSessionStore } from '../../services/sessionStore';
import { createSubscriptionService } from '../../services/subscriptionService';
import { createOwnerClient, server } from './support/server';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    addNotificationReceivedListener: jest.fn(),
}));

describe('the production PushService', () => {
    const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
    const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
    const DENIED = { status: 'denied', granted: false, canAskAgain: false };
    const removeListener = jest.fn();

    beforeEach(() => {
        Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
        Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
        Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
        Notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeListener });
    });

    test('registers with the device’s own token', async () => {
        expect(await createPushService().register()).toEqual({ token: 'device-token', platform: Platform.OS });
    });

    test('gives no token if the user refuses permission', async () => {
        Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

        expect(await createPushService().register()).toBeNull();
    });

    // On Android each request pauses the activity, which restarts the live channel and the tablet link.
    test.each([GRANTED, DENIED])('does not request a permission that is already $status', async (permission) => {
        Notifications.getPermissionsAsync.mockResolvedValue(permission);
        await createPushService().register();

        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test('creates the alerts channel on Android only', async () => {
        await createPushService().register();

        const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
        expect(channelIds).toEqual(Platform.select({ android: ['alerts'], ios: [] }));
    });

    test('passes a notification on as a title and a message', () => {
        const listener = jest.fn();
        createPushService().onMessage(listener);
        const [handleNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;
        handleNotification({ request: { content: { title: 'Heating failed', body: 'The spa is offline.' } } });

        expect(listener).toHaveBeenCalledWith({ title: 'Heating failed', message: 'The spa is offline.' });
    });

    test('removes its native listener on unsubscribe', () => {
        const unsubscribe = createPushService().onMessage(jest.fn());
        unsubscribe();

        expect(removeListener).toHaveBeenCalledTimes(1);
    });
});

describe('the production SubscriptionService', () => {
    beforeEach(async () => {
        configureApiUrl(server.url);
        useSessionStore.setState({ token: (await createOwnerClient()).token });
    });

    test('reads the entitlement from the server', async () => {
        expect(await createSubscriptionService().getEntitlement()).toEqual(server.household.entitlement);
    });

    test('reports an unreachable server as an error, not as a lapse', async () => {
        server.setOffline(true);

        await expect(createSubscriptionService().getEntitlement()).rejects.toMatchObject({ code: 'network' });
    });

    test('refuses a purchase without billing', async () => {
        await expect(createSubscriptionService().purchase()).rejects.toMatchObject({ code: 'billing_unavailable' });
    });

    test('has no receipt to restore without billing', async () => {
        expect(await createSubscriptionService().restore()).toBeNull();
    });

    test.each(['purchase', 'restore'])('reports a billing error in %s as a store refusal', async (methodName) => {
        const billing = { [methodName]: () => Promise.reject(new Error('Payment declined')) };

        await expect(createSubscriptionService({ billing })[methodName]()).rejects.toMatchObject({
            code: 'store_refused',
        });
    });
});

// The libraries' own JavaScript runs over mocks of their native modules, so no socket is opened.
describe('createDeviceSockets', () => {
    const TARGET = { host: '127.0.0.1', port: 6680 };
    const BASE64_DATA = 'AAH+/w==';
    const handlers = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };

    function createNativeModule(methodNames) {
        return Object.fromEntries([...methodNames, 'addListener', 'removeListeners'].map((name) => [name, jest.fn()]));
    }

    const TcpSockets = createNativeModule(['connect', 'setNoDelay', 'write', 'destroy']);
    const UdpSockets = createNativeModule(['createSocket', 'bind', 'send', 'close']);

    function createStandaloneSockets() {
        Constants.executionEnvironment = ExecutionEnvironment.Standalone;
        Object.assign(NativeModules, { TcpSockets, UdpSockets });
        return createDeviceSockets();
    }

    test('gives no sockets in Expo Go, which lacks the native modules', () => {
        Constants.executionEnvironment = ExecutionEnvironment.StoreClient;

        expect(createDeviceSockets()).toBeNull();
    });

    test('carries a stream both ways through react-native-tcp-socket', () => {
        const stream = createStandaloneSockets().openStream(TARGET, handlers);
        const [id, host, port] = TcpSockets.connect.mock.lastCall;
        DeviceEventEmitter.emit('connect', { id, connection: {} });
        DeviceEventEmitter.emit('data', { id, data: BASE64_DATA });
        stream.write(BASE64_DATA, jest.fn());

        expect({ host, port }).toEqual(TARGET);
        expect(handlers.onData).toHaveBeenCalledWith(BASE64_DATA);
        expect(TcpSockets.write).toHaveBeenCalledWith(id, BASE64_DATA, expect.any(Number));
    });

    test('carries datagrams both ways through react-native-udp', () => {
        // The library logs each bind in development builds.
        jest.spyOn(console, 'log').mockImplementation(() => {});
        const socket = createStandaloneSockets().openDatagramSocket(TARGET, handlers);
        const [id] = UdpSockets.bind.mock.lastCall;
        const reportBound = UdpSockets.bind.mock.lastCall.at(-1);
        reportBound(null, { address: '0.0.0.0', port: 50000 });
        DeviceEventEmitter.emit(`udp-${id}-data`, { data: BASE64_DATA, address: TARGET.host, port: TARGET.port });
        socket.write(BASE64_DATA, jest.fn());

        expect(handlers.onData).toHaveBeenCalledWith(BASE64_DATA);
        expect(UdpSockets.send).toHaveBeenCalledWith(id, BASE64_DATA, TARGET.port, TARGET.host, expect.any(Function));
    });
});
