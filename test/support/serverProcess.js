import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { dropDatabase, ensureDatabase, runQuery } from '../../dev/databases.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createHouseholdFactory } from './households.js';
import { getCommandPath, getSpawnOptions } from './serverCommands.js';
import { generateDatabaseName } from './testStack.js';
import { waitUntil } from './waitUntil.js';

const PROCESS_SECRET_KEY = 'test-only-secret-key-0123456789abcdef';

/** Starts the production entry and resolves once it listens, as the active server or as a standby. */
async function spawnServer(environment, nodeArguments) {
    const child = spawn(process.execPath, [...nodeArguments, getCommandPath('start')], {
        ...getSpawnOptions(environment),
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const exited = once(child, 'exit');
    const port = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            if (line.includes('"port":')) {
                resolve(JSON.parse(line).port);
            }
        });
        exited.then(([exitCode]) => reject(new Error(`Server exited with status ${exitCode} before listening`)));
    });

    async function kill(signalName = 'SIGKILL') {
        child.kill(signalName);
        return (await exited)[0];
    }

    return { child, port, url: `http://127.0.0.1:${port}`, kill };
}

/**
 * Runs the production server as its own process on a new database. `prepare({ databaseName, databaseUrl })` runs first,
 * and may return further environment variables.
 */
export async function startProductionStack({ prepare, nodeArguments = [] } = {}) {
    const databaseName = generateDatabaseName();
    const databaseUrl = await ensureDatabase(databaseName);
    const mail = await startMailCatcher();
    const environment = {
        DATABASE_URL: databaseUrl,
        SECRET_KEY: PROCESS_SECRET_KEY,
        SMTP_URL: mail.url,
        MAIL_FROM: 'lanai@lanai.test',
        HOST: '127.0.0.1',
        PORT: '0',
        CONTROLLER_NETWORKS: '127.0.0.1',
        ...(await prepare?.({ databaseName, databaseUrl })),
    };
    const servers = [];

    async function addServer(port = 0) {
        servers.push(await spawnServer({ ...environment, PORT: String(port) }, nodeArguments));
        return servers.at(-1);
    }

    function setSubscriptionExpiry(accountId, expiresAt) {
        return runQuery(databaseName, 'UPDATE accounts SET subscription_expires_at = $2 WHERE id = $1', [
            accountId,
            expiresAt,
        ]);
    }

    const server = await addServer();
    const households = createHouseholdFactory({ url: server.url, mail, setSubscriptionExpiry });
    const stack = {
        ...households,
        ...{ url: server.url, server, databaseName, environment, mail },
        addServer,
        /** Kills the server, unless it has exited already, and starts another on its port. */
        async replaceServer() {
            await stack.server.kill();
            stack.server = await addServer(server.port);
            await waitUntil(() => households.anonymous.get('/health').catch(() => null));
        },
        async stop() {
            await Promise.all([...servers.map(({ kill }) => kill()), households.stopClients(), mail.stop()]);
            await dropDatabase(databaseName);
        },
    };
    return stack;
}
