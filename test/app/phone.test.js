import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import {
    fillField,
    findSwitch,
    pressButton,
    pressSwitch,
    reportLayout,
    selectPickerOption,
    setAppState,
    signIn,
} from './support/actions';
import { launchApp, launchSignedInPhone, PHONE_SIZE } from './support/app';
import { addSampleItems, getBody, server } from './support/server';

test('an owner without a subscription signs in and switches the spa on, with no gate or PIN', async () => {
    server.household.entitlement.subscriptionActive = false;
    launchApp({ size: PHONE_SIZE });
    await signIn();
    await pressSwitch('Spa');

    expect(await findSwitch('Spa', { busy: false })).toBeChecked();
    expect(getBody('spa').on).toBe(true);
});

describe('routes', () => {
    test.each([
        ['/phone/scenes', ['Scenes'], '1 item · On the lock screen'],
        ['/phone/heat', ['Heat'], 'Spa 100° by 18:00'],
        ['/phone/guests', ['Guests'], 'Neighbour'],
        ['/phone/account', ['Account'], 'owner@lanai.test'],
        ['/phone/favourites', ['Account', 'Favourites'], '2 of 12'],
        ['/phone/activity', ['Account', 'Activity'], 'Pool turned on'],
        ['/phone/add-system', ['Account', 'Add pool system', 'Hayward ProLogic or AquaLogic'], 'Test connection'],
    ])('%s renders', async (pathname, buttonNames, expectedText) => {
        await addSampleItems();
        const app = await launchSignedInPhone();
        for (const buttonName of buttonNames) {
            await pressButton(buttonName);
        }

        await waitFor(() => expect(app).toHavePathname(pathname));
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
});

describe('editors', () => {
    async function openEditor(tabName, buttonName) {
        await launchSignedInPhone();
        await pressButton(tabName);
        await pressButton(buttonName);
    }

    test('the current setup is saved as a scene', async () => {
        await openEditor('Scenes', 'Save current setup');
        await fillField('Name', 'All off');
        await pressButton('Save');

        expect(await screen.findByText('4 items')).toBeOnTheScreen();
    });

    test('a ready-by time is typed on a number pad, which has no colon', async () => {
        await openEditor('Heat', 'New schedule');
        reportLayout(await screen.findByLabelText('Estimate'));
        await fillField('Ready by', '730');
        await screen.findByText(/ at 10°.* an hour/);
        await pressButton('Save');

        expect(await screen.findByText(/by 07:30$/)).toBeOnTheScreen();
    });

    test('a guest’s role is chosen in the native picker', async () => {
        await openEditor('Guests', 'Add guest');
        await fillField('Name', 'Visitor');
        selectPickerOption('Role', 'Pool service');
        await pressButton('Save');

        await waitFor(() => expect(server.household.guests).toMatchObject([{ name: 'Visitor', role: 'service' }]));
    });

    test('Copy puts a new guest’s PIN on the clipboard', async () => {
        await openEditor('Guests', 'Add guest');
        await fillField('Name', 'Visitor');
        await pressButton('Save');
        await pressButton('Copy');

        const [issuedPin] = server.household.guestsByPin.keys();
        expect(setStringAsync).toHaveBeenCalledWith(issuedPin);
    });
});

describe('display', () => {
    test('the phone is locked to portrait', async () => {
        await launchSignedInPhone();

        expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
    });

    test('the phone lets the screen sleep', async () => {
        await launchSignedInPhone();

        expect(useKeepAwake).not.toHaveBeenCalled();
    });
});

// Writing to `household` sends no live event, like a change that a suspended app has missed.
describe('returning from the background', () => {
    test('reconnects for a new status', async () => {
        await launchSignedInPhone();
        setAppState('background');
        getBody('spa').on = true;
        setAppState('active');

        expect(await findSwitch('Spa', { checked: true })).toBeOnTheScreen();
    });

    test('fetches the lists again', async () => {
        await addSampleItems();
        await launchSignedInPhone();
        setAppState('background');
        server.household.scenes[0].name = 'Night';
        setAppState('active');

        expect(await screen.findByText('Night')).toBeOnTheScreen();
    });

    test('keeps the connection if the app was only inactive', async () => {
        await launchSignedInPhone();
        setAppState('inactive');
        setAppState('active');

        expect(screen.getByRole('switch', { name: 'Spa' })).toBeEnabled();
    });
});

describe('the handed-in PushService', () => {
    const REGISTRATION = { token: 'device-token', platform: 'ios' };
    const push = { register: async () => REGISTRATION, onMessage: jest.fn(() => () => {}) };

    test('has its token sent to the server', async () => {
        await launchSignedInPhone({ push });

        await waitFor(() => expect(server.household.pushTokens).toEqual([REGISTRATION]));
    });

    test('has its foreground messages shown', async () => {
        await launchSignedInPhone({ push });
        const [listener] = push.onMessage.mock.lastCall;
        act(() => listener({ title: 'Heating failed', message: 'The spa did not warm up.' }));

        expect(await screen.findByText('The spa did not warm up.')).toBeOnTheScreen();
    });
});
