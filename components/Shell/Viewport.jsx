import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { NAVIGATION_THEME, PAPER_THEME } from '../../constants/libraryThemes';
import { COLORS } from '../../constants/theme';
import { BlurTargetContext } from '../../hooks/dialogStack';
import { useOrientationLock } from '../../hooks/display';
import { reportUserInput } from '../../hooks/idle';
import { useDeviceMode, useIsLinkedKiosk } from '../../hooks/session';
import ConfirmationHost from './ConfirmationHost';
import KioskDisplay from './KioskDisplay';
import PageLayer from './PageLayer';
import ToastHost from './ToastHost';

/** Observes the start of every touch without claiming it. */
function observeTouch() {
    reportUserInput();
    return false;
}

/** Stacks the app's layers, from the bottom: the current route, dialogs, toasts and night dimming. */
export default function Viewport({ children }) {
    const deviceMode = useDeviceMode();
    const isLinkedKiosk = useIsLinkedKiosk();
    const blurTarget = useRef(null);
    useOrientationLock(deviceMode);

    return (
        <View style={styles.viewport} onStartShouldSetResponderCapture={observeTouch}>
            <StatusBar style="light" hidden={isLinkedKiosk} />
            <PaperProvider theme={PAPER_THEME}>
                <BlurTargetContext value={blurTarget}>
                    <Portal.Host>
                        <PageLayer ref={blurTarget}>
                            <ThemeProvider value={NAVIGATION_THEME}>{children}</ThemeProvider>
                        </PageLayer>
                        <ConfirmationHost />
                    </Portal.Host>
                </BlurTargetContext>
                <ToastHost />
                {isLinkedKiosk && <KioskDisplay />}
            </PaperProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
});
