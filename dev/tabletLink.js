import { io } from 'socket.io-client';
import { attachTabletLink } from '../features/tablet-link/index.js';
import { createNodeSockets } from './nodeSockets.js';

const RECONNECT_INTERVAL_MS = 500;

/** Wraps `sockets` so that `openSockets` holds those that have not closed yet. */
function trackOpenSockets(sockets, openSockets) {
    const wrapOpener = (openSocket) => (target, handlers) => {
        const socket = openSocket(target, {
            ...handlers,
            onClose() {
                openSockets.delete(socket);
                handlers.onClose();
            },
        });
        openSockets.add(socket);
        return socket;
    };
    return { openStream: wrapOpener(sockets.openStream), openDatagramSocket: wrapOpener(sockets.openDatagramSocket) };
}

/**
 * Runs the kiosk's side of the tablet link in Node, and resolves once the server has accepted its offer.
 * Like the app, it reconnects after any loss, until `disconnect()` or `stop()`.
 */
export async function startSimulatedTablet({ serverUrl, kioskToken, sockets = createNodeSockets() }) {
    const socket = io(serverUrl, {
        auth: { token: kioskToken },
        transports: ['websocket'],
        forceNew: true,
        autoConnect: false,
        reconnection: false,
    });
    const openSockets = new Set();
    const detachTabletLink = attachTabletLink({ socket, sockets: trackOpenSockets(sockets, openSockets) });
    let shouldReconnect = false;
    let reconnectTimer;

    function scheduleReconnect() {
        clearTimeout(reconnectTimer);
        if (shouldReconnect) {
            reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_INTERVAL_MS).unref();
        }
    }

    async function connect() {
        if (!socket.connected) {
            await new Promise((resolve, reject) => {
                socket.once('link:targets', resolve).once('connect_error', reject).connect();
            });
        }
        shouldReconnect = true;
    }

    function disconnect() {
        shouldReconnect = false;
        clearTimeout(reconnectTimer);
        socket.disconnect();
    }

    function stop() {
        disconnect();
        detachTabletLink();
    }

    socket.on('disconnect', scheduleReconnect);
    socket.on('connect_error', scheduleReconnect);
    socket.on('signed-out', disconnect);
    await connect();
    return { connect, disconnect, stop, getOpenSocketCount: () => openSockets.size };
}
