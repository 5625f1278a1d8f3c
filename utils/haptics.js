import { selectionAsync } from 'expo-haptics';

/** Wraps a press handler so that it also gives a haptic tick. The press event is not passed on. */
export function addHapticTick(onPress) {
    return () => {
        onPress();
        selectionAsync();
    };
}
