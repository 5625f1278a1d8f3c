import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server } from 'socket.io';

// A client that hears no ping for the sum of these two closes its connection and shows the offline banner.
const PING_INTERVAL_MS = 4000;
const PING_TIMEOUT_MS = 3500;
const MAX_MESSAGE_BYTES = 128 * 1024;

export const rooms = {
    /** Connections that use an account token. */
    getPhones: (accountId) => `phones:${accountId}`,
    /** Every connection of an account, kiosks included. */
    getHousehold: (accountId) => `household:${accountId}`,
    /** Subscribed kiosks that show this controller. */
    getControllerKiosks: (controllerId) => `controller:${controllerId}`,
    getKiosk: (kioskId) => `kiosk:${kioskId}`,
    getToken: (tokenId) => `token:${tokenId}`,
};

export function createLiveChannel({ eventRateLimit }) {
    const io = new Server({
        transports: ['websocket'],
        serveClient: false,
        pingInterval: PING_INTERVAL_MS,
        pingTimeout: PING_TIMEOUT_MS,
        connectTimeout: 10_000,
        maxHttpBufferSize: MAX_MESSAGE_BYTES,
    });
    const eventLimiter = new RateLimiterMemory(eventRateLimit);
    const tcpSockets = new Set();

    io.on('connection', (socket) => {
        socket.onAny(() => eventLimiter.consume(socket.id).catch(() => refuseSocket(socket, 'rate_limited')));
    });

    function attachTo(httpServer) {
        io.attach(httpServer);
        httpServer.on('upgrade', (_request, tcpSocket) => {
            tcpSockets.add(tcpSocket);
            tcpSocket.once('close', () => tcpSockets.delete(tcpSocket));
            if (!httpServer.listening) {
                tcpSocket.destroy();
            }
        });
    }

    /** Drops the TCP connections: clients redial after that, and a dead one cannot delay shutdown. */
    function closeConnections() {
        tcpSockets.forEach((tcpSocket) => tcpSocket.destroy());
    }

    function refuseSocket(socket, code) {
        socket.emit('refused', { code });
        socket.disconnect(true);
    }

    function getSockets(room) {
        return [...(io.sockets.adapter.rooms.get(room) ?? [])].map((socketId) => io.sockets.sockets.get(socketId));
    }

    function emitToControllerAudience({ accountId, controllerId }, event, payload) {
        io.to([rooms.getPhones(accountId), rooms.getControllerKiosks(controllerId)]).emit(event, payload);
    }

    /** Tells clients to fetch `resources` again. It carries no data, so a locked kiosk learns nothing from it. */
    function announceChange(accountId, ...resources) {
        for (const resource of resources) {
            io.to(rooms.getHousehold(accountId)).emit('changed', { resource });
        }
    }

    function announceEndedToken({ id, kind, kioskId }) {
        if (kind === 'owner' || kind === 'guest') {
            io.to(rooms.getKiosk(kioskId)).emit('session:ended', { sessionId: id });
        }
        for (const socket of getSockets(rooms.getToken(id))) {
            socket.emit('signed-out');
            socket.disconnect(true);
        }
    }

    return {
        io,
        attachTo,
        closeConnections,
        getSockets,
        refuseSocket,
        emitToControllerAudience,
        announceChange,
        announceEndedToken,
    };
}
