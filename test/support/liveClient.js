import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/** Connects to the live channel and records its events. Rejects with the server's error code if refused. */
export async function connectLiveClient(serverUrl, token, socketOptions) {
    const socket = io(serverUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnection: false,
        ...socketOptions,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve, reject) => {
        socket.once('connect', resolve);
        socket.once('connect_error', reject);
    });

    function getPayloads(eventName) {
        return events.filter(({ name }) => name === eventName).map(({ payload }) => payload ?? {});
    }

    /** Resolves to the first matching payload, past or future. */
    function waitForEvent(eventName, isMatch = () => true) {
        return waitUntil(() => getPayloads(eventName).find(isMatch));
    }

    return { socket, events, getPayloads, waitForEvent, close: () => socket.disconnect() };
}
