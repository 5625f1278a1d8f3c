import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { toHomeNetworkAddress } from '../../../dev/nodeSockets.js';
import { startSimulatedTablet } from '../../../dev/tabletLink.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

export function waitForOnline(pool) {
    return pool.waitForStatus(({ controller }) => controller.online);
}

export function waitForOfflineReason(pool, expectedReason) {
    return pool.waitForStatus(({ controller }) => controller.offlineReason === expectedReason);
}

/** Resolves to the spa once its heater is known. ProLogic learns that from its menu after it has connected. */
export async function waitForSpaHeater(pool) {
    await pool.waitForStatus(({ bodies }) =>
        bodies.some(({ kind, heaterModes }) => kind === 'spa' && heaterModes.length > 0),
    );
    return pool.getBody('spa');
}

/** Starts a shared stack that may dial nothing itself, so that every controller needs a tablet. */
export async function startLinkStack(options) {
    const tablets = [];
    afterEach(() => tablets.splice(0).forEach((tablet) => tablet.stop()));
    const stack = await startSharedStack({ settings: { controllerNetworks: [] }, ...options });

    function addHomePool(owner, poolOptions) {
        return stack.addPool(owner, { getAddress: toHomeNetworkAddress, waitsForOnline: false, ...poolOptions });
    }

    async function startTablet(kiosk, sockets) {
        const tablet = await startSimulatedTablet({ serverUrl: stack.url, kioskToken: kiosk.token, sockets });
        tablets.push(tablet);
        return tablet;
    }

    /** Returns an owner, a pool and a kiosk that has not offered a link yet. */
    function createWaitingHousehold(poolOptions) {
        return stack.createHousehold({ getAddress: toHomeNetworkAddress, waitsForOnline: false, ...poolOptions });
    }

    async function createLinkedHousehold(poolOptions, sockets) {
        const household = await createWaitingHousehold(poolOptions);
        const tablet = await startTablet(household.kiosk, sockets);
        await waitForOnline(household.pool);
        return { ...household, tablet };
    }

    /** Resolves to the command's final `command` event. */
    async function runCommand(owner, command) {
        const phone = await stack.connectLive(owner.token);
        const requestId = randomUUID();
        await owner.api.post('/commands', { ...command, requestId });
        return phone.waitForEvent('command', (event) => event.requestId === requestId && event.state !== 'working');
    }

    async function switchSpaOn({ owner, pool }) {
        const { id } = await pool.getBody('spa');
        return (await runCommand(owner, { targetType: 'body', targetId: id, on: true })).state;
    }

    /** Resolves to the offline reason once three more connections have failed. */
    async function getReasonAfterRetries(pool) {
        let failureCount = 0;
        stack
            .getActive()
            .services.equipment.findController(pool.id)
            .session.on('offline', () => {
                failureCount += 1;
            });
        await waitUntil(() => failureCount >= 3);
        return (await pool.getStatus()).controller.offlineReason;
    }

    return {
        ...stack,
        addHomePool,
        startTablet,
        createWaitingHousehold,
        createLinkedHousehold,
        runCommand,
        switchSpaOn,
        getReasonAfterRetries,
    };
}
