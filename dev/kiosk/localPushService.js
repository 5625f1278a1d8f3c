import { Platform } from 'react-native';
import { api } from '../../services/apiClient';
import { useConnectionStore } from '../../services/connectionStore';

const POLL_INTERVAL_MS = 3000;

/** A PushService that polls the dev server for the messages that its push sender captured. */
export function createLocalPushService() {
    const token = `local-push-${Math.random().toString(36).slice(2)}`;

    async function fetchMessages() {
        if (useConnectionStore.getState().state !== 'connected') {
            return [];
        }
        return api.get('/dev/push/messages', { params: { token } }).catch(() => []);
    }

    return {
        register: async () => ({ token, platform: Platform.OS }),
        onMessage(listener) {
            const timer = setInterval(async () => {
                const messages = await fetchMessages();
                messages.forEach((message) => listener(message));
            }, POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        },
    };
}
