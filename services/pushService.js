import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../locales';

/** Asks only if needed, because on Android every request pauses the app, which restarts the live channel. */
async function ensurePermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

/**
 * Creates the PushService. `register()` resolves to the device's own `{ token, platform }`, or null without
 * permission. `onMessage(listener)` passes foreground messages as `{ title, message }` and returns an unsubscribe.
 */
export function createPushService() {
    return {
        async register() {
            if (Platform.OS === 'android') {
                // Android 13 shows the permission prompt only once a channel exists.
                await Notifications.setNotificationChannelAsync('alerts', {
                    name: t('alerts.title'),
                    importance: Notifications.AndroidImportance.HIGH,
                });
            }
            if (!(await ensurePermission())) {
                return null;
            }
            const { data, type } = await Notifications.getDevicePushTokenAsync();
            return { token: data, platform: type };
        },
        onMessage(listener) {
            const subscription = Notifications.addNotificationReceivedListener(({ request: { content } }) =>
                listener({ title: content.title, message: content.body }),
            );
            return () => subscription.remove();
        },
    };
}
