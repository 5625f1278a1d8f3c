import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase, runQuery } from '../../dev/databases.js';
import { startStandIns } from '../../dev/standIns.js';
import { startServer } from '../../server/startServer.js';
import { getFastTimingByFamily } from './fastFamilies.js';
import { createHouseholdFactory } from './households.js';
import { createTestClock } from './testClock.js';

// All of a file's tests share one IP address, and poll faster than any screen does.
const UNREACHED_LIMIT = { points: 1_000_000, duration: 1 };
const TEST_RATE_LIMITS = {
    authRequestsPerIp: UNREACHED_LIMIT,
    requestsPerDevice: UNREACHED_LIMIT,
    liveEventsPerSocket: UNREACHED_LIMIT,
};

export function generateDatabaseName() {
    return `lanai_test_${randomUUID().replaceAll('-', '')}`;
}

/**
 * Starts the real server in this process on a new database, with the dev stand-ins and a test clock.
 * Readings are live at once unless `readingDelayMs` is set. `sessionTiming` overrides every family's timing.
 */
export async function startTestStack({
    webDirectory,
    settings: settingOverrides,
    handedIn,
    readingDelayMs = 0,
    sessionTiming,
    initialSql = '',
    initialTime = Date.now(),
} = {}) {
    const databaseName = generateDatabaseName();
    const databaseUrl = await ensureDatabase(databaseName);
    await runQuery(databaseName, initialSql);
    const { mail, store, push, ...standIns } = await startStandIns();
    const clock = createTestClock();
    clock.setTime(initialTime);
    const timing = { readingDelayMs, byFamily: getFastTimingByFamily(sessionTiming), ...handedIn?.timing };
    const settings = { ...standIns.settings, databaseUrl, webDirectory, ...settingOverrides };
    const rateLimits = { ...TEST_RATE_LIMITS, ...handedIn?.rateLimits };
    const dependencies = { ...standIns.handedIn, clock, ...handedIn, rateLimits, timing };
    let server = await startServer(settings, dependencies);
    settings.port = server.port;
    const url = `http://${settings.host}:${settings.port}`;
    const getActive = () => server.getActive();

    async function setSubscriptionExpiry(accountId, subscriptionExpiresAt) {
        await getActive().database.Account.update({ subscriptionExpiresAt }, { where: { id: accountId } });
        await getActive().services.liveClients.announceEntitlement(accountId);
    }

    const households = createHouseholdFactory({ url, mail, setSubscriptionExpiry });

    /** Deletes every account and stops every simulator, so that one test's pools do not load the next. */
    async function reset() {
        const { database, services, tasks } = getActive();
        services.equipment.listAllControllers().forEach(services.equipment.removeController);
        await households.stopClients();
        await tasks.waitUntilIdle();
        await database.Account.destroy({ where: {} });
        clock.setTime(Date.now());
        Object.assign(store, { mode: 'active', restorableReceipt: null });
        mail.faults.refuseConnections = false;
    }

    return {
        ...households,
        ...{ url, databaseName, settings, timing, mail, store, push, clock },
        getActive,
        setSubscriptionExpiry,
        reset,
        stopServer: () => server.stop(),
        async restartServer() {
            await server.stop();
            server = await startServer(settings, dependencies);
        },
        async stop() {
            await server.stop();
            await Promise.all([households.stopClients(), mail.stop()]);
            await dropDatabase(databaseName);
        },
    };
}
