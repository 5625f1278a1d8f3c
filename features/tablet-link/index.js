import { SocketForwarder } from './SocketForwarder.js';

// The server pings every 4 s and drops a connection that has not answered 3.5 s later.
export const MAX_SILENCE_MS = 10_000;

/**
 * Offers this kiosk's `sockets` (see socketAdapter.js) to the server whenever the Socket.IO `socket` is connected.
 * Returns a function that withdraws the offer and closes every controller socket.
 */
export function attachTabletLink({ socket, sockets }) {
    const forwarder = new SocketForwarder({ sockets, sendEvent });
    let lastReceivedAt;

    function sendEvent(...eventArguments) {
        if (socket.connected) {
            socket.emit(...eventArguments);
        }
    }

    function handleConnect() {
        lastReceivedAt = Date.now();
        sendEvent('link:offer');
    }

    function handleDisconnect() {
        forwarder.resetState();
        // Socket.IO queues emits once a heartbeat is overdue, and would send them on the next connection.
        socket.sendBuffer = socket.sendBuffer.filter(({ data: [event] }) => !event.startsWith('link:'));
    }

    /** An app that was suspended receives old commands on resuming. Disconnecting keeps them from the controller. */
    function disconnectIfStale() {
        if (socket.connected && Date.now() - lastReceivedAt > MAX_SILENCE_MS) {
            socket.disconnect();
        }
        lastReceivedAt = Date.now();
    }

    function createLinkListener(handlePayload) {
        return (payload, acknowledge) => {
            disconnectIfStale();
            if (!socket.connected) {
                return;
            }
            handlePayload(payload ?? {});
            if (typeof acknowledge === 'function') {
                acknowledge();
            }
        };
    }

    const listeners = Object.entries({
        connect: handleConnect,
        disconnect: handleDisconnect,
        'link:targets': createLinkListener((payload) => forwarder.setTargets(payload)),
        'link:open': createLinkListener((payload) => forwarder.openChannel(payload)),
        'link:data': createLinkListener((payload) => forwarder.writeToController(payload)),
        'link:close': createLinkListener((payload) => forwarder.closeChannel(payload)),
    });
    listeners.forEach(([event, listener]) => socket.on(event, listener));
    socket.io.on('ping', disconnectIfStale);
    if (socket.connected) {
        handleConnect();
    }

    return function detachTabletLink() {
        listeners.forEach(([event, listener]) => socket.off(event, listener));
        socket.io.off('ping', disconnectIfStale);
        sendEvent('link:withdraw');
        handleDisconnect();
    };
}
