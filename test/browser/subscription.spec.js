import { DAY_MS, HOUR_MS } from '../../common/durations.js';
import { enterPin, getButton, getHeading, getRegion, getToast, installClock, pressButton } from './support/actions.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { createGuest } from './support/records.js';
import { interceptLiveEvents } from './support/traffic.js';

const getPastExpiry = () => new Date(Date.now() - DAY_MS);

const test = baseTest.extend({
    async gate({ stack, openDevice }, provide) {
        const { token } = await stack.createOwner({ isSubscribed: false });
        await provide(await openDevice('kiosk', { token }));
    },
    async lapsedKiosk({ stack, household, openKiosk }, provide) {
        await stack.setSubscriptionExpiry(household.owner.id, getPastExpiry());
        await provide(await openKiosk({ path: '/panel' }));
    },
    /** A subscribed kiosk with a controllable clock, which has just lost its network. */
    async offlineKiosk({ openKiosk }, provide) {
        const page = await openKiosk({ beforeLoad: installClock });
        await expect(getRegion(page, 'Pool')).toBeVisible();
        await page.waitForLoadState('networkidle');
        await page.context().setOffline(true);
        await expect(page.getByRole('alert')).toBeVisible();
        await provide(page);
    },
});

test('Subscribe leads to System link', async ({ gate }) => {
    await pressButton(gate, 'Subscribe');
    await expect(getHeading(gate, 'Choose your pool system')).toBeVisible();
});

test('Restore of an earlier purchase leads to System link', async ({ stack, gate }) => {
    stack.store.issueReceipt();
    await pressButton(gate, 'Restore');
    await expect(getHeading(gate, 'Choose your pool system')).toBeVisible();
});

for (const { storeMode, button, toast } of [
    { storeMode: 'refusing', button: 'Subscribe', toast: 'The store refused the request.' },
    { storeMode: 'expired', button: 'Subscribe', toast: 'That subscription has expired.' },
    { storeMode: 'active', button: 'Restore', toast: 'No active subscription was found.' },
]) {
    test(`${button} stays on the gate with the toast "${toast}"`, async ({ stack, gate }) => {
        stack.store.mode = storeMode;
        await pressButton(gate, button);
        await expect(getToast(gate)).toHaveText(toast);
        await expect(getButton(gate, 'Subscribe')).toBeEnabled();
    });
}

test('a lapse replaces an unlocked panel with the gate', async ({ stack, household, panel }) => {
    await stack.setSubscriptionExpiry(household.owner.id, getPastExpiry());
    await expect(panel.getByRole('button')).toHaveText(['Subscribe', 'Restore', 'Sign out']);
});

test('a lapsed kiosk renews with the owner PIN and returns locked', async ({ household, lapsedKiosk }) => {
    await pressButton(lapsedKiosk, 'Subscribe');
    await enterPin(lapsedKiosk, household.kiosk.ownerPin);
    await expect(getRegion(lapsedKiosk, 'Pool')).toBeVisible();
    await expect(getButton(lapsedKiosk, 'Unlock')).toBeEnabled();
});

test('a guest PIN cannot sign a lapsed kiosk out', async ({ household, lapsedKiosk }) => {
    const { pin } = await createGuest(household);
    await pressButton(lapsedKiosk, 'Sign out');
    await enterPin(lapsedKiosk, pin);
    await expect(lapsedKiosk.getByRole('dialog')).toContainText('Only the owner can do that.');
});

test('the subscription is rechecked after 6 hours', async ({ openKiosk }) => {
    const page = await openKiosk({
        beforeLoad: (newPage) => Promise.all([installClock(newPage), interceptLiveEvents(newPage, () => {})]),
    });
    await expect(getRegion(page, 'Pool')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.route('/entitlement', (route) => route.fulfill({ json: { subscriptionActive: false } }));
    await page.clock.fastForward(6 * HOUR_MS);
    await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('an offline kiosk keeps its subscription for 24 hours', async ({ offlineKiosk }) => {
    await offlineKiosk.clock.fastForward(23.9 * HOUR_MS);
    await expect(getButton(offlineKiosk, 'Unlock')).toBeVisible();
    await offlineKiosk.clock.fastForward(0.2 * HOUR_MS);
    await expect(offlineKiosk.getByText('could not be checked for 24 hours')).toBeVisible();
    await offlineKiosk.context().setOffline(false);
    await expect(getButton(offlineKiosk, 'Unlock')).toBeEnabled();
});

test('setting the clock back does not stretch the grace period', async ({ offlineKiosk }) => {
    await offlineKiosk.clock.fastForward(20 * HOUR_MS);
    await offlineKiosk.clock.setSystemTime(Date.now() + 10 * HOUR_MS);
    await offlineKiosk.clock.fastForward(5 * HOUR_MS);
    await expect(getButton(offlineKiosk, 'Subscribe')).toBeVisible();
});
