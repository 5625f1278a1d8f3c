import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { Server as LiveServer } from 'socket.io';
import { AppError } from '../../common/AppError.js';
import { DAY_MS } from '../../common/durations.js';
import { createErrorHandler } from '../../server/routes/errorHandler.js';
import { parseInput } from '../../server/routes/fields.js';
import { ROUTES } from '../../server/routes/index.js';
import { createAccessRoutes } from './accessRoutes.js';
import { createHousehold, getStatus } from './household.js';
import { createPoolRoutes } from './poolRoutes.js';
import { createResourceRoutes } from './resourceRoutes.js';

// App tests advance the client's clock by days, which must not count as a missed heartbeat.
const PING_TIMEOUT_MS = 20 * DAY_MS;

/** Each route takes its token kinds, body schema and status from the real server's route table. */
function addRoutes(app, context) {
    const { household, faults, getTokenKind } = context;
    const handlers = { ...createAccessRoutes(context), ...createPoolRoutes(context), ...createResourceRoutes(context) };

    function authorizeRequest(tokenKind, { tokenKinds, allowsLapsed }) {
        if (!tokenKinds.includes(tokenKind)) {
            throw new AppError(tokenKind ? 'forbidden' : 'unauthorized');
        }
        if (tokenKind !== 'account' && !allowsLapsed && !household.entitlement.subscriptionActive) {
            throw new AppError('subscription_required');
        }
    }

    for (const [routeName, handleRequest] of Object.entries(handlers)) {
        const [method, path] = routeName.split(' ');
        const route = ROUTES[routeName];
        app[method.toLowerCase()](path, async (request, response) => {
            await sleep(faults.responseDelayMs, undefined, { ref: false });
            const token = request.get('authorization')?.replace('Bearer ', '');
            const tokenKind = getTokenKind(token);
            if (route.tokenKinds) {
                authorizeRequest(tokenKind, route);
            }
            const body = route.body && parseInput(route.body, request.body ?? {});
            const result = handleRequest({ id: request.params.id, body, token, tokenKind });
            response.status(route.status ?? 200).json(result);
        });
    }
}

/** Starts an in-memory server on loopback. Tests change its `faults` and its `household` data directly. */
export async function startStandInServer() {
    const household = createHousehold();
    const faults = { dropsCommands: false, responseDelayMs: 0, refusesTokens: false };
    const getTokenKind = (token) => (faults.refusesTokens ? undefined : household.tokenKinds.get(token));
    const app = express().use(express.json());
    // Closing idle connections would race with a client that reuses one after a long compilation.
    const httpServer = createServer({ keepAliveTimeout: 0 }, app);
    const liveServer = new LiveServer(httpServer, { transports: ['websocket'], pingTimeout: PING_TIMEOUT_MS });
    const broadcast = (eventName, payload) => liveServer.emit(eventName, payload);
    const tcpSockets = [];
    let isOffline = false;

    function setOffline(value) {
        isOffline = value;
        if (isOffline) {
            tcpSockets.splice(0).forEach((tcpSocket) => tcpSocket.destroy());
        }
    }

    async function stop() {
        setOffline(true);
        await liveServer.close();
    }

    addRoutes(app, { household, faults, getTokenKind, broadcast });
    app.use(createErrorHandler(console));
    liveServer.use(({ handshake }, next) =>
        next(getTokenKind(handshake.auth.token) ? null : new Error('unauthorized')),
    );
    liveServer.on('connection', (socket) => {
        if (getTokenKind(socket.handshake.auth.token) === 'account' || household.entitlement.subscriptionActive) {
            socket.emit('status', getStatus(household));
        }
    });
    // The port stays bound while offline, so that no other process can take it.
    httpServer.on('connection', (tcpSocket) => (isOffline ? tcpSocket.destroy() : tcpSockets.push(tcpSocket)));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');

    return { url: `http://127.0.0.1:${httpServer.address().port}`, household, faults, liveServer, setOffline, stop };
}
