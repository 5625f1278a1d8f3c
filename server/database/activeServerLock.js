import pg from 'pg';

const ADVISORY_LOCK_KEY = 0x4c414e41;
const HEARTBEAT_INTERVAL_MS = 1000;
// The holder gives up before PostgreSQL releases its lock, so two servers never drive controllers at once.
const HEARTBEAT_TIMEOUT_MS = 6000;
const IDLE_SESSION_TIMEOUT_MS = 8000;

/** Tries once to become the database's active server. Returns `{ lost, release }`, or null if another server is. */
export async function tryAcquireActiveServerLock(databaseUrl) {
    const client = new pg.Client({
        connectionString: databaseUrl,
        application_name: 'lanai-active-server',
        connectionTimeoutMillis: HEARTBEAT_TIMEOUT_MS,
        query_timeout: HEARTBEAT_TIMEOUT_MS,
    });
    let reportLoss;
    const lost = new Promise((resolve) => {
        reportLoss = resolve;
    });
    client.on('error', reportLoss);

    let isAcquired = false;
    try {
        await client.connect();
        await client.query(`SET idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
        const { rows } = await client.query('SELECT pg_try_advisory_lock($1) AS acquired', [ADVISORY_LOCK_KEY]);
        isAcquired = rows[0].acquired;
    } finally {
        if (!isAcquired) {
            await client.end();
        }
    }
    if (!isAcquired) {
        return null;
    }

    const heartbeatTimer = setInterval(() => client.query('SELECT 1').catch(reportLoss), HEARTBEAT_INTERVAL_MS);
    return {
        lost,
        async release() {
            clearInterval(heartbeatTimer);
            await client.end();
        },
    };
}
