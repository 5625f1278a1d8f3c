import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { useDeviceMode } from './session';

const MIN_WIDE_WIDTH = 840;
const MIN_REGULAR_WIDTH = 1200;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_HEIGHT = 960;

/** `isWide` selects side-by-side layouts over a single column. The other flags select sizes and spacing. */
export function useLayout() {
    const { width, height } = useWindowDimensions();
    const hasWideWindow = width >= MIN_WIDE_WIDTH;
    const isWide = useDeviceMode() === 'kiosk' && hasWideWindow;
    const isShort = height < MIN_REGULAR_HEIGHT;
    const isDense = isShort || width < MIN_REGULAR_WIDTH;
    return { width, height, hasWideWindow, isWide, isShort, isDense, isLarge: !isDense && height >= MIN_LARGE_HEIGHT };
}

/** Returns the padding that keeps the end of a scrolling page clear of the home indicator and the phone's tab bar. */
export function useScrollEndPadding() {
    const { bottom } = useSafeAreaInsets();
    return useDeviceMode() === 'phone' ? bottom + TAB_BAR_HEIGHT + SPACING.xxl : SPACING.lg;
}

export function useIsKeyboardVisible() {
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
            Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return isVisible;
}

/** Returns a view's `width` and `height`, which are 0 until the view reports them through `onLayout`. */
export function useMeasuredSize() {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
