import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorIcon, InfoIcon, SuccessIcon } from '../../constants/icons';
import { COLORS, RADII, SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import { usePushAlerts } from '../../hooks/alerts';
import { useAnnouncement } from '../../hooks/announcement';
import { useHasOpenDialog } from '../../hooks/dialogStack';
import { dismissToast, useToast } from '../../hooks/feedback';
import { useIsSignedInPhone } from '../../hooks/session';
import Text from '../Text';

const TONES = {
    info: { Icon: InfoIcon, color: COLORS.water, durationMs: 7000 },
    success: { Icon: SuccessIcon, color: COLORS.success, durationMs: 3000 },
    error: { Icon: ErrorIcon, color: COLORS.errorText, durationMs: 7000 },
};

export default function ToastHost() {
    const toast = useToast();
    const isPhone = useIsSignedInPhone();
    const insets = useSafeAreaInsets();
    // A sheet and its keyboard occupy the bottom of a phone.
    const isAtTop = useHasOpenDialog() && isPhone;
    usePushAlerts();
    useAnnouncement(toast?.message);

    if (!toast) {
        return null;
    }
    const { Icon, color, durationMs } = TONES[toast.tone];
    return (
        <View style={[styles.host, isPhone && styles.aboveTabBar]}>
            <Snackbar
                key={toast.id}
                visible
                role="status"
                pointerEvents="none"
                duration={durationMs}
                onDismiss={dismissToast}
                wrapperStyle={isAtTop && { top: insets.top }}
                style={styles.toast}
            >
                <View style={styles.content}>
                    <Icon size={22} color={color} />
                    <Text style={styles.message}>{toast.message}</Text>
                </View>
            </Snackbar>
        </View>
    );
}

const styles = StyleSheet.create({
    host: {
        position: 'absolute',
        top: 0,
        bottom: SPACING.lg,
        left: SPACING.lg,
        right: SPACING.lg,
        pointerEvents: 'none',
    },
    aboveTabBar: { bottom: TAB_BAR_HEIGHT + SPACING.lg },
    toast: { width: '100%', maxWidth: 520, alignSelf: 'center', borderRadius: RADII.tile },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    message: { flex: 1 },
});
