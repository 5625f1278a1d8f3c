import http from 'node:http';
import pTimeout from 'p-timeout';
import { createBackgroundTasks } from './backgroundTasks.js';
import { checkSecretKey } from './database/checkSecretKey.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { openDatabase } from './database/openDatabase.js';
import { startListening, stopListening } from './httpListener.js';
import { createLiveChannel } from './live/liveChannel.js';
import { createHttpApp } from './routes/httpApp.js';
import { createServices, startServices } from './services/index.js';
import { createMailer } from './services/mailer.js';
import { createSecrets } from './services/secrets.js';

const SHUTDOWN_GRACE_MS = 2000;

function waitAtMostGracePeriod(promise) {
    return pTimeout(promise, { milliseconds: SHUTDOWN_GRACE_MS, message: false });
}

/** Runs everything that only the holder of the active-server lock may run. */
export async function startActiveServer({ settings, logger, extraRouter, ...dependencies }) {
    const { rateLimits } = dependencies;
    const database = openDatabase(settings.databaseUrl);
    const secrets = createSecrets(settings.secretKey);
    const tasks = createBackgroundTasks(logger);
    const live = createLiveChannel({ eventRateLimit: rateLimits.liveEventsPerSocket });
    const { controllerNetworks } = settings;
    const mailer = createMailer(settings);
    const infrastructure = { ...dependencies, database, secrets, tasks, live, logger, mailer, controllerNetworks };
    const services = createServices(infrastructure);
    const httpServer = http.createServer(
        createHttpApp({ settings, logger, database, services, rateLimits, extraRouter }),
    );
    live.attachTo(httpServer);

    async function stop() {
        tasks.stopRepeating();
        services.heat.stop();
        services.equipment.disconnectAll();
        const listenerStopped = stopListening(httpServer, SHUTDOWN_GRACE_MS);
        live.closeConnections();
        await listenerStopped;
        // A request that was in progress may have started a session.
        services.equipment.disconnectAll();
        tasks.track('save controller states', services.equipment.saveAllStates());
        await waitAtMostGracePeriod(tasks.waitUntilIdle());
        await waitAtMostGracePeriod(database.sequelize.close());
    }

    function finishCommands() {
        return waitAtMostGracePeriod(services.equipment.waitForPendingCommands());
    }

    try {
        await migrateDatabase(database.sequelize);
        await checkSecretKey(database, secrets.getKeyFingerprint());
        await startServices(services, infrastructure);
        const port = await startListening(httpServer, settings);
        return { port, services, database, tasks, live, finishCommands, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
