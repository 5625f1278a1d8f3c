import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { ErrorIcon, InfoIcon, SuccessIcon } from '../../constants/icons';
import { COLORS, RADII, SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import { usePushAlerts } from '../../hooks/alerts';
import { useAnnouncement } from '../../hooks/announcement';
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
    const isAboveTabBar = useIsSignedInPhone();
    usePushAlerts();
    useAnnouncement(toast?.message);

    if (!toast) {
        return null;
    }
    const { Icon, color, durationMs } = TONES[toast.tone];
    return (
        <View style={[styles.host, isAboveTabBar && styles.aboveTabBar]}>
            <Snackbar
                key={toast.id}
                visible
                role="status"
                pointerEvents="none"
                duration={durationMs}
                onDismiss={dismissToast}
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
        width: '100%',
        maxWidth: 520,
        alignSelf: 'center',
        pointerEvents: 'none',
    },
    aboveTabBar: { bottom: TAB_BAR_HEIGHT + SPACING.lg },
    toast: { borderRadius: RADII.tile, marginHorizontal: SPACING.lg },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    message: { flex: 1 },
});
