import { hash } from '@node-rs/argon2';
import { DAY_MS } from '../common/durations.js';
import { PIN_LENGTH } from '../common/limits.js';
import { generateDigits } from '../server/services/secrets.js';
import { toHomeNetworkAddress } from './nodeSockets.js';
import { startSimulatedTablet } from './tabletLink.js';

const SIMULATED_TABLET_NAME = 'Simulated wall tablet';

export const TEST_LOGINS = {
    owner: { email: 'owner@lanai.test', password: 'lanai-owner', description: 'subscribed, with pool systems' },
    newcomer: { email: 'new@lanai.test', password: 'lanai-newcomer', description: 'no subscription, no pool system' },
};

async function ensureAccount({ Account }, { email, password }, attributes) {
    return Account.findCreateFind({
        where: { email },
        defaults: { passwordHash: await hash(password), ...attributes },
    });
}

async function linkSimulatedTablet({ accounts, tokens, kiosks }, controllerId) {
    const principal = await tokens.authenticateToken((await accounts.signIn(TEST_LOGINS.owner)).token);
    await kiosks.linkKiosk(principal, {
        controllerId,
        ownerPin: generateDigits(PIN_LENGTH.max),
        name: SIMULATED_TABLET_NAME,
    });
}

/** Creates the test accounts unless they exist, so that changes made to them survive a restart. */
export async function ensureTestLogins({ database, services }, systems) {
    await ensureAccount(database, TEST_LOGINS.newcomer);
    const [owner, isNew] = await ensureAccount(database, TEST_LOGINS.owner, {
        subscriptionExpiresAt: Date.now() + 365 * DAY_MS,
    });
    if (!isNew) {
        return;
    }
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    for (const { family, name, simulator, usesTablet } of systems.filter(({ isOwned }) => isOwned)) {
        const address = usesTablet ? toHomeNetworkAddress(simulator.address) : simulator.address;
        const { id } = await services.controllers.createController(
            { accountId: owner.id },
            { family, name, address, timeZone },
        );
        if (usesTablet) {
            await linkSimulatedTablet(services, id);
        }
    }
}

/** Connects the simulated wall tablet, unless it has been unlinked. A browser has no sockets to carry a controller. */
export async function connectSimulatedTablet({ database, services }, serverUrl) {
    const kiosk = await database.KioskDevice.findOne({ where: { name: SIMULATED_TABLET_NAME } });
    if (kiosk) {
        await services.tokens.revokeTokens({ kioskId: kiosk.id });
        const { token } = await services.tokens.issueToken({
            kind: 'kiosk',
            accountId: kiosk.accountId,
            kioskId: kiosk.id,
        });
        await startSimulatedTablet({ serverUrl, kioskToken: token });
    }
}
