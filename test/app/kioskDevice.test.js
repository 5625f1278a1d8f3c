import { screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../common/durations';
import { createSubscriptionService } from '../../services/subscriptionService';
import {
    advanceClock,
    emitNativeEvent,
    findButton,
    findHeading,
    pressButton,
    pressHardwareBack,
    setAppState,
} from './support/actions';
import { launchApp, launchLockedKiosk, launchUnlockedKiosk, OWNER_PIN, quitApp } from './support/app';
import { server } from './support/server';

describe('display', () => {
    const AFTERNOON_DIMMING = { dimEnabled: true, dimStartHour: 13, dimEndHour: 18 };

    test('the kiosk is locked to landscape', async () => {
        await launchLockedKiosk();

        expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
    });

    test('the kiosk keeps the screen awake', async () => {
        await launchLockedKiosk();

        expect(useKeepAwake).toHaveBeenCalled();
    });

    test('the backlight is lowered when the dimming hours begin', async () => {
        await launchLockedKiosk({ kioskSettings: AFTERNOON_DIMMING });
        await advanceClock(55 * MINUTE_MS);
        expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();

        await advanceClock(5 * MINUTE_MS);
        await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.05));
    });

    test('a touch restores the backlight', async () => {
        const [restoreBacklight, expectedArguments] = Platform.select({
            android: [Brightness.restoreSystemBrightnessAsync, []],
            ios: [Brightness.setBrightnessAsync, [await Brightness.getBrightnessAsync()]],
        });
        await launchLockedKiosk({ kioskSettings: AFTERNOON_DIMMING });
        await advanceClock(HOUR_MS);
        await pressButton('Wake the screen');

        await waitFor(() => expect(restoreBacklight).toHaveBeenLastCalledWith(...expectedArguments));
    });
});

describe('operating system events', () => {
    test('a panel that was suspended past its auto-lock time resumes locked', async () => {
        await launchUnlockedKiosk();
        setAppState('background');
        jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
        setAppState('active');

        expect(await findButton('Unlock')).toBeOnTheScreen();
    });

    test('a reported network loss shows the banner without waiting for a heartbeat', async () => {
        await launchLockedKiosk();
        emitNativeEvent(addNetworkStateListener, { isConnected: false });

        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });
});

if (Platform.OS === 'android') {
    describe('the back button', () => {
        test('does not leave the lock screen', async () => {
            const app = await launchLockedKiosk();

            expect(pressHardwareBack()).toEqual({ hasLeftApp: false });
            expect(app).toHavePathname('/locked');
        });

        test('closes the PIN pad without submitting the typed PIN', async () => {
            await launchLockedKiosk();
            for (const buttonName of ['Unlock', ...OWNER_PIN]) {
                await pressButton(buttonName);
            }

            expect(pressHardwareBack()).toEqual({ hasLeftApp: false });
            expect(await findButton('Unlock')).toBeOnTheScreen();
        });

        test('does not return to an owner screen after Lock', async () => {
            const app = await launchUnlockedKiosk();
            await pressButton('Settings');
            await pressButton('Lock');
            await findButton('Unlock');

            expect(pressHardwareBack()).toEqual({ hasLeftApp: false });
            expect(app).toHavePathname('/locked');
        });

        test('does not leave a linked kiosk’s subscription gate', async () => {
            await launchLockedKiosk();
            server.household.entitlement.subscriptionActive = false;
            server.liveServer.emit('changed', { resource: 'entitlement' });
            await findButton('Subscribe');

            expect(pressHardwareBack()).toEqual({ hasLeftApp: false });
        });

        test('goes from an owner screen to the dashboard', async () => {
            const app = await launchUnlockedKiosk();
            await pressButton('Settings');
            await findHeading('Settings');
            pressHardwareBack();

            await waitFor(() => expect(app).toHavePathname('/panel'));
        });
    });
}

describe('subscription checks', () => {
    const GRACE_ENDED_TEXT = /could not be checked for 24 hours/;

    async function launchOfflineKiosk() {
        const app = await launchLockedKiosk();
        server.setOffline(true);
        await screen.findByText('No connection');
        return app;
    }

    /** Runs only the last minute's timers, because an offline kiosk redials thousands of times a day. */
    async function skipOfflineTime(durationMs) {
        jest.setSystemTime(Date.now() + durationMs - MINUTE_MS);
        await advanceClock(MINUTE_MS);
    }

    test('a lapse is found by the recheck after 6 hours', async () => {
        const subscription = createSubscriptionService();
        await launchLockedKiosk({ subscription });
        const getEntitlement = jest.spyOn(subscription, 'getEntitlement');
        server.household.entitlement.subscriptionActive = false;
        await advanceClock(6 * HOUR_MS - 5 * MINUTE_MS);
        expect(getEntitlement).not.toHaveBeenCalled();

        await advanceClock(5 * MINUTE_MS);
        expect(await findButton('Subscribe')).toBeOnTheScreen();
    });

    test('offline, the last check holds for 24 hours', async () => {
        const app = await launchOfflineKiosk();
        await skipOfflineTime(24 * HOUR_MS - 5 * MINUTE_MS);
        expect(app).toHavePathname('/locked');

        await skipOfflineTime(10 * MINUTE_MS);
        expect(await screen.findByText(GRACE_ENDED_TEXT)).toBeOnTheScreen();
    });

    test('setting the clock back does not extend the 24 hours', async () => {
        await launchOfflineKiosk();
        await skipOfflineTime(20 * HOUR_MS);
        jest.setSystemTime(Date.now() - 2 * HOUR_MS);
        await advanceClock(MINUTE_MS);
        await skipOfflineTime(4 * HOUR_MS + 5 * MINUTE_MS);

        expect(await screen.findByText(GRACE_ENDED_TEXT)).toBeOnTheScreen();
    });

    test('the 24 hours include time when the tablet was off', async () => {
        await launchOfflineKiosk();
        await quitApp();
        jest.setSystemTime(Date.now() + 24 * HOUR_MS);
        launchApp();

        expect(await screen.findByText(GRACE_ENDED_TEXT)).toBeOnTheScreen();
    });

    test('the panel returns by itself when the server does', async () => {
        await launchOfflineKiosk();
        await skipOfflineTime(25 * HOUR_MS);
        await screen.findByText(GRACE_ENDED_TEXT);
        server.setOffline(false);

        expect(await findButton('Unlock')).toBeOnTheScreen();
    });

    test('an online kiosk whose clock jumps past the 24 hours checks again at once', async () => {
        await launchLockedKiosk();
        jest.setSystemTime(Date.now() + 48 * HOUR_MS);
        await advanceClock(MINUTE_MS);

        expect(await findButton('Unlock')).toBeOnTheScreen();
    });
});
