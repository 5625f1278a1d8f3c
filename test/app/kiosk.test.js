import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { HOUR_MS, SECOND_MS } from '../../common/durations';
import { createSubscriptionService } from '../../services/subscriptionService';
import {
    advanceClock,
    enterPin,
    findButton,
    findHeading,
    findSwitch,
    pressButton,
    pressSwitch,
    reportLayout,
    signIn,
} from './support/actions';
import { launchApp, launchLockedKiosk, launchUnlockedKiosk, OWNER_PIN, quitApp, unlockKiosk } from './support/app';
import { addSampleItems, getBody, getCircuit, server } from './support/server';

describe('access', () => {
    test('an owner signs in, subscribes, links the pool, unlocks and switches the spa on', async () => {
        server.household.entitlement.subscriptionActive = false;
        launchApp({ subscription: createSubscriptionService({ billing: { purchase: async () => 'receipt' } }) });
        await signIn();
        await pressButton('Subscribe');
        await pressButton('Back garden');
        await enterPin(OWNER_PIN);
        await findHeading('Enter it once more');
        await enterPin(OWNER_PIN);
        await unlockKiosk();
        await pressSwitch('Spa');

        expect(await findSwitch('Spa', { busy: false })).toBeChecked();
        expect(getBody('spa').on).toBe(true);
    });

    test('a lock-screen tile runs its scene without a PIN', async () => {
        await addSampleItems();
        const app = await launchLockedKiosk();
        await pressButton('Evening');

        await waitFor(() => expect(getCircuit('Waterfall').on).toBe(true));
        expect(app).toHavePathname('/locked');
    });

    test('a guest PIN opens the dashboard without Settings', async () => {
        const { guest } = await addSampleItems();
        await launchLockedKiosk();
        await unlockKiosk(guest.pin);

        expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
    });

    test('a wrong PIN is announced to the screen reader', async () => {
        await launchLockedKiosk();
        await pressButton('Unlock');
        await enterPin('0000');

        await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong PIN.'));
    });

    test('a deep link into the panel opens the lock screen', async () => {
        const app = await launchLockedKiosk({ initialUrl: '/panel/settings' });

        expect(app).toHavePathname('/locked');
    });
});

describe('server faults', () => {
    test('a dropped command reverts after 10 s with an error', async () => {
        await launchUnlockedKiosk();
        server.faults.dropsCommands = true;
        await pressSwitch('Pool Light');
        await findSwitch('Pool Light', { checked: true });
        await advanceClock(10 * SECOND_MS);

        expect(screen.getByRole('switch', { name: 'Pool Light' })).not.toBeChecked();
        expect(screen.getByText('Pool system did not respond.')).toBeOnTheScreen();
    });

    test('a switch shows its target state before a slow server answers', async () => {
        await launchUnlockedKiosk();
        server.faults.responseDelayMs = HOUR_MS;
        await pressSwitch('Waterfall');

        expect(await findSwitch('Waterfall', { busy: true })).toBeChecked();
        expect(getCircuit('Waterfall').on).toBe(false);
    });

    test('a slow answer still confirms the command', async () => {
        await launchUnlockedKiosk();
        server.faults.responseDelayMs = 300;
        await pressSwitch('Waterfall');

        expect(await findSwitch('Waterfall', { busy: false })).toBeChecked();
    });

    test('a 401 for the PIN session locks the panel', async () => {
        await launchUnlockedKiosk();
        const { tokenKinds } = server.household;
        const [sessionToken] = [...tokenKinds].find(([, kind]) => kind === 'owner');
        tokenKinds.delete(sessionToken);
        await pressSwitch('Spa');

        expect(await findButton('Unlock')).toBeOnTheScreen();
    });

    test('a 401 for the kiosk token returns to Sign-in', async () => {
        await launchLockedKiosk();
        server.faults.refusesTokens = true;
        await pressButton('Unlock');

        expect(await findHeading('Sign in')).toBeOnTheScreen();
    });

    test('the controls are disabled under a banner until an offline server returns', async () => {
        await launchUnlockedKiosk();
        server.setOffline(true);
        await screen.findByText('No connection');
        expect(await findSwitch('Spa')).toBeDisabled();

        server.setOffline(false);
        await findSwitch('Spa', { disabled: false });
        expect(screen.queryByText('No connection')).toBeNull();
    });

    test('a restart while offline shows the last values on the lock screen', async () => {
        await addSampleItems();
        await launchUnlockedKiosk();
        await quitApp();
        server.setOffline(true);
        launchApp();

        await screen.findByText('No connection');
        expect(await screen.findByText('Air 68°')).toBeOnTheScreen();
        expect(await findButton('Evening')).toBeDisabled();
    });
});

describe('routes', () => {
    test.each([
        ['Scenes', '/panel/scenes', 'Evening'],
        ['Smart heat', '/panel/heat', 'Spa 100° by 18:00'],
        ['Guests', '/panel/guests', 'Neighbour'],
        ['Favourites', '/panel/favourites', '2 of 12'],
        ['Activity', '/panel/activity', 'Pool turned on'],
        ['Settings', '/panel/settings', 'Auto-lock'],
    ])('%s renders %s with the server’s data', async (buttonName, pathname, expectedText) => {
        await addSampleItems();
        const app = await launchUnlockedKiosk();
        await pressButton(buttonName);

        await waitFor(() => expect(app).toHavePathname(pathname));
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    test('Activity draws the temperature chart', async () => {
        await launchUnlockedKiosk();
        await pressButton('Activity');
        await screen.findByText('Heating');
        reportLayout(screen.getByLabelText('Water and air'));

        expect(await screen.findByLabelText(/^Chart of water and air/)).toBeOnTheScreen();
    });
});
