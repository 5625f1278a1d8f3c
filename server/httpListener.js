import { once } from 'node:events';
import { SettingsError } from './settings.js';

// Room for every kiosk to reconnect at once.
const CONNECTION_BACKLOG = 4096;
// Longer than the idle timeout of common proxies, so that they never reuse a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Resolves to the bound port. */
export async function startListening(httpServer, { host, port }) {
    httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    httpServer.listen({ host, port, backlog: CONNECTION_BACKLOG });
    try {
        await once(httpServer, 'listening');
    } catch (error) {
        throw new SettingsError(`HOST and PORT are unusable: cannot listen on ${host}:${port} (${error.code}).`);
    }
    return httpServer.address().port;
}

/** Stops accepting connections, and gives requests in progress `gracePeriodMs` to finish. */
export async function stopListening(httpServer, gracePeriodMs = 0) {
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), gracePeriodMs);
    await new Promise((resolve) => httpServer.close(resolve));
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
}
