import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../common/durations.js';
import { startActiveServer } from './activeServer.js';
import { tryAcquireActiveServerLock } from './database/activeServerLock.js';
import { checkSecretKey } from './database/checkSecretKey.js';
import { openDatabase } from './database/openDatabase.js';
import { startListening, stopListening } from './httpListener.js';
import { createLogger } from './logger.js';
import { createStandbyApp } from './routes/httpApp.js';
import { DEFAULT_RATE_LIMITS } from './services/rateLimits.js';
import { createSecrets } from './services/secrets.js';
import { SettingsError } from './settings.js';

const LOCK_RETRY_INTERVAL_MS = 500;
const DEFAULT_TIMING = {
    // The water sensor sits in the pipe, so a reading is live only after this much circulation.
    readingDelayMs: 2 * MINUTE_MS,
    /** Overrides of session and driver timing, keyed by controller family. */
    byFamily: {},
};

async function checkStandbySettings({ databaseUrl, secretKey }) {
    const database = openDatabase(databaseUrl);
    try {
        await checkSecretKey(database, createSecrets(secretKey).getKeyFingerprint());
    } finally {
        await database.sequelize.close();
    }
}

/**
 * Starts the server: active while it holds the database's lock, and a standby otherwise.
 * `handedIn` may hold `verifyReceipt`, `sendPush`, `clock`, `logger`, `extraRouter`, `rateLimits` and `timing`.
 */
export async function startServer(initialSettings, handedIn = {}) {
    const settings = { ...initialSettings };
    const logger = handedIn.logger ?? createLogger(settings.logLevel);
    const dependencies = {
        clock: { now: Date.now },
        ...handedIn,
        settings,
        logger,
        rateLimits: { ...DEFAULT_RATE_LIMITS, ...handedIn.rateLimits },
        timing: { ...DEFAULT_TIMING, ...handedIn.timing },
    };
    const standbyServer = http.createServer(createStandbyApp(dependencies));
    const shutdown = new AbortController();
    const shutdownRequested = once(shutdown.signal, 'abort');
    let active = null;

    async function becomeActive(lock) {
        await stopListening(standbyServer);
        try {
            active = { ...(await startActiveServer(dependencies)), lock };
        } catch (error) {
            await lock.release();
            throw error;
        }
        settings.port = active.port;
        logger.info({ host: settings.host, port: settings.port }, 'Listening as the active server');
    }

    async function becomeStandby() {
        settings.port = await startListening(standbyServer, settings);
        logger.info({ host: settings.host, port: settings.port }, 'Waiting as a standby');
    }

    async function serveUntilLockIsLost() {
        const { lock, stop: stopActiveServer } = active;
        const error = await Promise.race([lock.lost, shutdownRequested]);
        if (shutdown.signal.aborted) {
            await active.finishCommands();
        } else {
            logger.error({ error }, 'Lost the active-server lock');
        }
        active = null;
        await stopActiveServer();
        await lock.release();
    }

    async function retryLock() {
        try {
            if (!standbyServer.listening) {
                await becomeStandby();
            }
            await sleep(LOCK_RETRY_INTERVAL_MS);
            if (shutdown.signal.aborted) {
                return;
            }
            const lock = await tryAcquireActiveServerLock(settings.databaseUrl);
            if (lock) {
                await becomeActive(lock);
            }
        } catch (error) {
            logger.warn({ error }, 'Could not become the active server');
        }
    }

    async function superviseRole() {
        while (active || !shutdown.signal.aborted) {
            await (active ? serveUntilLockIsLost() : retryLock());
        }
        await stopListening(standbyServer);
    }

    const firstLock = await tryAcquireActiveServerLock(settings.databaseUrl).catch((error) => {
        throw new SettingsError(`DATABASE_URL is unusable: PostgreSQL said "${error.message || error.code}".`);
    });
    if (firstLock) {
        await becomeActive(firstLock);
    } else {
        await checkStandbySettings(settings);
        await becomeStandby();
    }
    const supervision = superviseRole();

    return {
        port: settings.port,
        /** Returns `{ services, database, tasks, live }`, or null on a standby. */
        getActive: () => active,
        async stop() {
            shutdown.abort();
            await supervision;
        },
    };
}
