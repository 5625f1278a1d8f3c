import * as Brightness from 'expo-brightness';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const NIGHT_BRIGHTNESS = 0.05;
const ORIENTATIONS = { kiosk: OrientationLock.LANDSCAPE, phone: OrientationLock.PORTRAIT_UP };

export function useOrientationLock(deviceMode) {
    useEffect(() => {
        // A browser rejects the lock outside full screen.
        lockAsync(ORIENTATIONS[deviceMode]).catch(() => {});
    }, [deviceMode]);
}

/** Lowers the backlight and resolves to a function that restores it, or to null if it cannot be controlled. */
async function lowerBacklight() {
    if (!(await Brightness.isAvailableAsync())) {
        return null;
    }
    const previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(NIGHT_BRIGHTNESS);
    return Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync
        : () => Brightness.setBrightnessAsync(previousBrightness);
}

/** Keeps the backlight low while the calling component is mounted. */
export function useLowBacklight() {
    useEffect(() => {
        const pendingRestore = lowerBacklight();
        return () => {
            pendingRestore.then((restoreBacklight) => restoreBacklight?.());
        };
    }, []);
}
