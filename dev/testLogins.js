import { hash } from '@node-rs/argon2';
import { DAY_MS } from '../common/durations.js';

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
    for (const { family, name, simulator } of systems.filter(({ isOwned }) => isOwned)) {
        await services.controllers.createController(
            { accountId: owner.id },
            { family, name, address: simulator.address, timeZone },
        );
    }
}
