import { AppError } from '../../common/AppError.js';
import { rooms } from '../live/liveChannel.js';
import { isSubscribed } from './entitlements.js';

/** Authenticates live connections and keeps each in the rooms that its token allows. */
export function createLiveClientService({ database, clock, live, tasks, tokens, equipment }) {
    const { KioskDevice, sequelize } = database;

    async function authenticateSocket(socket) {
        socket.data.principal = await tokens.authenticateToken(socket.handshake.auth.token);
    }

    function getRefusalCode(error) {
        return error instanceof AppError ? error.code : 'unavailable';
    }

    function joinStatusRoom(socket) {
        const { principal, statusRoom: previousRoom } = socket.data;
        socket.data.isSubscribed = isSubscribed(principal, clock.now());
        const kioskRoom = socket.data.isSubscribed ? rooms.getControllerKiosks(principal.controllerId) : null;
        const statusRoom = principal.kind === 'account' ? rooms.getPhones(principal.accountId) : kioskRoom;
        if (statusRoom === previousRoom) {
            return;
        }
        socket.data.statusRoom = statusRoom;
        socket.leave(previousRoom);
        if (statusRoom) {
            socket.join(statusRoom);
            equipment.listControllers(principal).forEach((controller) => socket.emit('status', controller.status));
        }
    }

    function recordKioskPresence({ kind, kioskId, accountId }) {
        if (kind === 'kiosk') {
            const saved = KioskDevice.update({ lastSeenAt: clock.now() }, { where: { id: kioskId } });
            tasks.track(
                'record kiosk presence',
                saved.then(() => live.announceChange(accountId, 'kiosks')),
            );
        }
    }

    async function reauthorizeSocket(socket) {
        try {
            await authenticateSocket(socket);
            joinStatusRoom(socket);
        } catch (error) {
            live.refuseSocket(socket, getRefusalCode(error));
        }
    }

    function handleConnection(socket) {
        const { principal } = socket.data;
        socket.join([rooms.getToken(principal.tokenId), rooms.getHousehold(principal.accountId)]);
        if (principal.kioskId) {
            socket.join(rooms.getKiosk(principal.kioskId));
        }
        joinStatusRoom(socket);
        recordKioskPresence(principal);
        socket.once('disconnect', () => recordKioskPresence(principal));
    }

    async function reauthorizeKiosk(kioskId) {
        await Promise.all(live.getSockets(rooms.getKiosk(kioskId)).map(reauthorizeSocket));
    }

    async function announceEntitlement(accountId) {
        await Promise.all(live.getSockets(rooms.getHousehold(accountId)).map(reauthorizeSocket));
        live.announceChange(accountId, 'entitlement', 'account');
    }

    /** Catches what no request reports: a subscription that ran out, an operator's grant, a token revoked mid-handshake. */
    async function auditConnections() {
        const sockets = [...live.io.sockets.sockets.values()];
        if (sockets.length === 0) {
            return;
        }
        const [rows] = await sequelize.query(
            `SELECT t.id, a.subscription_expires_at AS "subscriptionExpiresAt"
            FROM tokens t JOIN accounts a ON a.id = t.account_id WHERE t.id = ANY($tokenIds)`,
            { bind: { tokenIds: sockets.map((socket) => socket.data.principal.tokenId) } },
        );
        const subscribedByTokenId = new Map(rows.map((row) => [row.id, isSubscribed(row, clock.now())]));
        const staleAccountIds = sockets
            .filter(({ data }) => subscribedByTokenId.get(data.principal.tokenId) !== data.isSubscribed)
            .map(({ data }) => data.principal.accountId);
        for (const accountId of new Set(staleAccountIds)) {
            await announceEntitlement(accountId);
        }
    }

    function isKioskOnline(kioskId) {
        return live.getSockets(rooms.getKiosk(kioskId)).length > 0;
    }

    live.io.use((socket, next) => {
        authenticateSocket(socket).then(next, (error) => next(new Error(getRefusalCode(error))));
    });
    live.io.on('connection', handleConnection);

    return { reauthorizeKiosk, announceEntitlement, auditConnections, isKioskOnline };
}
