import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` instead of the default action of Android's back button. The last hook to be enabled wins. */
export function useBackKey(onBack, isEnabled = true) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (isEnabled) {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                handleBack();
                return true;
            });
            return () => subscription.remove();
        }
    }, [isEnabled]);
}

/** React Native reports no key events outside a text input, so only the web version listens. */
export function useKeyDown() {}
