import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runQuery } from '../../../dev/databases.js';
import { assertApiError } from '../../support/assertions.js';
import { createApiClient } from '../../support/apiClient.js';
import { startProductionStack } from '../../support/serverProcess.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Starts a server that reaches PostgreSQL through a proxy, with one connected pool. */
async function startProxiedServer(context) {
    let proxy;
    let directDatabaseUrl;
    const stack = await startProductionStack({
        async prepare({ databaseUrl }) {
            const url = new URL(databaseUrl);
            proxy = await startTcpProxy({ host: url.hostname, port: url.port || 5432 });
            directDatabaseUrl = databaseUrl;
            url.host = `127.0.0.1:${proxy.port}`;
            return { DATABASE_URL: url.href };
        },
    });
    context.after(() => Promise.all([stack.stop(), proxy.stop()]));
    stack.environment.DATABASE_URL = directDatabaseUrl;
    return { stack, proxy, ...(await stack.createHousehold()) };
}

function waitUntilDriving(serverUrl, { owner, pool }) {
    const getStatus = () => createApiClient(serverUrl, owner.token).get(`/controllers/${pool.id}/status`);
    return waitUntil(async () => (await getStatus().catch(() => null))?.controller.online, {
        intervalMs: 100,
        timeoutMs: 40_000,
    });
}

describe('the active-server lock', { concurrency: true }, () => {
    test('a second server answers 503 and dials no controller', async (context) => {
        const { stack, pool } = await startProxiedServer(context);
        const standby = await stack.addServer();
        assertApiError(await createApiClient(standby.url).send('GET', '/health'), { status: 503, code: 'unavailable' });
        assert.equal(pool.simulator.getConnectionCount(), 1);
    });

    test('the standby takes over when the active server is killed', async (context) => {
        const { stack, ...household } = await startProxiedServer(context);
        const standby = await stack.addServer();
        await stack.server.kill();
        assert.equal(await waitUntilDriving(standby.url, household), true);
    });

    test('a server that is cut off from PostgreSQL releases its controllers before the standby dials them', async (context) => {
        const { stack, proxy, ...household } = await startProxiedServer(context);
        const standby = await stack.addServer();
        proxy.stallConnections();
        await waitUntil(() => household.pool.simulator.getConnectionCount() === 0);
        await waitUntilDriving(standby.url, household);
        assert.equal(household.pool.simulator.getConnectionCount(), 1);
    });

    // Terminating every backend and then refusing connections is what a client sees of a PostgreSQL restart.
    test('a server stops driving while PostgreSQL restarts, and resumes with its data', async (context) => {
        const { stack, proxy, ...household } = await startProxiedServer(context);
        await household.owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
        await runQuery('postgres', 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
            stack.databaseName,
        ]);
        proxy.cutConnections();
        await waitUntil(() => household.pool.simulator.getConnectionCount() === 0);
        await waitUntil(async () => (await stack.anonymous.send('GET', '/health').catch(() => null))?.status === 503);
        proxy.acceptConnections();
        await waitUntilDriving(stack.url, household);
        assert.equal((await household.owner.api.get('/guests')).length, 1);
    });
});
