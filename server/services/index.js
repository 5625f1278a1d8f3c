import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../common/durations.js';
import { createAccountService } from './accounts.js';
import { createActivityService } from './activity.js';
import { createAlertService } from './alerts.js';
import { BACKGROUND_PACING } from './batches.js';
import { createCircuitService } from './circuits.js';
import { createCommandService } from './commands.js';
import { createControllerService } from './controllers.js';
import { createEntitlementService } from './entitlements.js';
import { createEquipmentService } from './equipment/index.js';
import { createFavouriteService } from './favourites.js';
import { createGuestService } from './guests.js';
import { createHeatService } from './heat/index.js';
import { createKioskService } from './kiosks.js';
import { createLiveClientService } from './liveClients.js';
import { createLockScreenService } from './lockScreen.js';
import { createPinService } from './pins.js';
import { createRemovalService } from './removals.js';
import { createSceneRunner } from './sceneRunner.js';
import { createSceneService } from './scenes.js';
import { createSignInCodeService } from './signInCodes.js';
import { createTabletLinkService } from './tabletLinks.js';
import { createTokenService } from './tokens.js';
import { createTransportService } from './transports.js';

const HISTORY_RETENTION_MS = 90 * DAY_MS;

// In dependency order: each factory receives the infrastructure and the services above it.
const SERVICE_FACTORIES = {
    tokens: createTokenService,
    transports: createTransportService,
    equipment: createEquipmentService,
    liveClients: createLiveClientService,
    tabletLinks: createTabletLinkService,
    entitlements: createEntitlementService,
    signInCodes: createSignInCodeService,
    accounts: createAccountService,
    alerts: createAlertService,
    activity: createActivityService,
    controllers: createControllerService,
    commands: createCommandService,
    kiosks: createKioskService,
    pins: createPinService,
    guests: createGuestService,
    favourites: createFavouriteService,
    circuits: createCircuitService,
    sceneRunner: createSceneRunner,
    scenes: createSceneService,
    heat: createHeatService,
    lockScreen: createLockScreenService,
    removals: createRemovalService,
};

export function createServices(infrastructure) {
    const services = {};
    for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
        services[name] = createService({ ...infrastructure, ...services });
    }
    return services;
}

/** Recovers from the previous run, connects the controllers and starts the periodic work. */
export async function startServices(
    { activity, alerts, equipment, heat, liveClients, signInCodes, tokens },
    { clock, tasks },
) {
    async function cleanUpRecords() {
        await activity.closeUnconfirmedEntries({ before: clock.now() - HOUR_MS });
        await activity.deleteEntriesBefore(clock.now() - HISTORY_RETENTION_MS);
        await alerts.deleteAlertsBefore(clock.now() - HISTORY_RETENTION_MS);
        await signInCodes.deleteExpiredCodes();
    }

    await activity.closeUnconfirmedEntries();
    await equipment.loadControllers();
    await heat.start();
    equipment.connectAll();
    tasks.track('clean up records', cleanUpRecords());
    tasks.repeat('clean up records', HOUR_MS, cleanUpRecords);
    tasks.repeat('end expired sessions', 2 * SECOND_MS, tokens.revokeExpiredSessions);
    tasks.repeat('audit live connections', 15 * SECOND_MS, liveClients.auditConnections);
    tasks.repeat('retry alert deliveries', 30 * SECOND_MS, alerts.retryDeliveries);
    tasks.repeat('save controller states', MINUTE_MS, () => equipment.saveAllStates(BACKGROUND_PACING));
}
