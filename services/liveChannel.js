import { io } from 'socket.io-client';
import { AppError } from '../common/AppError';
import { getApiUrl } from './apiClient';
import { clearCommands, failAllCommands, handleCommandEvent } from './commandStore';
import { markControllerSynced, setConnectionState } from './connectionStore';
import { queryClient, refreshResource } from './queryClient';
import { clearPinSession, handleInvalidToken, useSessionStore } from './sessionStore';

const CONNECT_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = { min: 300, max: 1000 };

function replaceItems(items, changedItems = []) {
    return items?.map((item) => changedItems.find(({ id }) => id === item.id) ?? item);
}

function updateControllerList(controller) {
    // Merged, because list entries also hold the address, which live events omit.
    queryClient.setQueryData(['controllers'], (controllers) =>
        controllers?.map((entry) => (entry.id === controller.id ? { ...entry, ...controller } : entry)),
    );
}

function applySnapshot(status) {
    queryClient.setQueryData(['status', status.controller.id], status);
    updateControllerList(status.controller);
    markControllerSynced(status.controller.id);
}

function applyPatch({ controllerId, controller, bodies, circuits }) {
    queryClient.setQueryData(
        ['status', controllerId],
        (status) =>
            status && {
                controller: controller ?? status.controller,
                bodies: replaceItems(status.bodies, bodies),
                circuits: replaceItems(status.circuits, circuits),
            },
    );
    if (controller) {
        updateControllerList(controller);
    }
}

function handleSessionEnded({ sessionId }) {
    if (sessionId === useSessionStore.getState().pinSession?.sessionId) {
        clearPinSession();
    }
}

function handleConnect() {
    setConnectionState('connected');
    queryClient.invalidateQueries();
}

// Only the live channel writes a status, so it must outlive its observers.
queryClient.setQueryDefaults(['status'], { gcTime: Infinity });

/** Connects with `token`, writes events into the caches, and reconnects until `close()` is called. */
export function openLiveChannel(token) {
    // Socket.IO's own reconnection stops after a refusal or a server-side disconnect, so one timer covers every case.
    const socket = io(getApiUrl(), {
        auth: { token },
        transports: ['websocket'],
        timeout: CONNECT_TIMEOUT_MS,
        reconnection: false,
        forceNew: true,
    });
    let reconnectTimer;

    function handleConnectionLoss() {
        setConnectionState('offline');
        failAllCommands(new AppError('network'));
        const { min, max } = RECONNECT_DELAY_MS;
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => socket.connect(), min + Math.random() * (max - min));
    }

    function close() {
        clearTimeout(reconnectTimer);
        socket.off();
        socket.disconnect();
        setConnectionState('connecting');
        clearCommands();
    }

    socket.on('connect', handleConnect);
    socket.on('disconnect', handleConnectionLoss);
    socket.on('connect_error', (error) =>
        error.message === 'unauthorized' ? handleInvalidToken(token) : handleConnectionLoss(),
    );
    socket.on('refused', ({ code }) => code === 'unauthorized' && handleInvalidToken(token));
    socket.on('status', applySnapshot);
    socket.on('status:patch', applyPatch);
    socket.on('command', handleCommandEvent);
    socket.on('changed', ({ resource }) => refreshResource(resource));
    socket.on('session:ended', handleSessionEnded);
    socket.on('signed-out', () => handleInvalidToken(token));

    return { socket, close };
}
