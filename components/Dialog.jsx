import { BlurView } from 'expo-blur';
import { use, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseIcon } from '../constants/icons';
import { COLORS, MAX_COLUMN_WIDTH, RADII, SPACING } from '../constants/theme';
import { BlurTargetContext, useIsDialogCovered } from '../hooks/dialogStack';
import { useBackKey } from '../hooks/hardwareKeys';
import { useLayout } from '../hooks/layout';
import { PoolContext, usePool } from '../hooks/pool';
import { t } from '../locales';
import IconButton from './IconButton';
import SlideInView from './SlideInView';
import Text from './Text';

/**
 * A centred dialog on a tablet and a bottom sheet on a phone, open while it is mounted. It renders in a portal, not in
 * a native modal, so that toasts appear above it and its touches restart the auto-lock timeout.
 */
export default function Dialog({ title, width = 520, hasHeader = true, closesOnScrim = true, onClose, children }) {
    const isSheet = !useLayout().hasWideWindow;
    const insets = useSafeAreaInsets();
    const isCovered = useIsDialogCovered();
    const blurTarget = use(BlurTargetContext);
    const pool = usePool();
    useBackKey(onClose, !isCovered);
    // A keyboard that is already open would cover the dialog.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    const frameStyle = isSheet
        ? [styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]
        : [styles.dialog, { width }];
    return (
        <Portal>
            <View aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
                <BlurView
                    tint="dark"
                    intensity={60}
                    blurTarget={blurTarget}
                    blurMethod="dimezisBlurViewSdk31Plus"
                    style={StyleSheet.absoluteFill}
                />
                <Pressable aria-hidden tabIndex={-1} onPress={() => closesOnScrim && onClose()} style={styles.scrim} />
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[
                        styles.placement,
                        isSheet && styles.sheetPlacement,
                        { paddingTop: insets.top + SPACING.md },
                    ]}
                >
                    <SlideInView
                        isAnimated={isSheet}
                        role="dialog"
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        style={[styles.frame, frameStyle]}
                    >
                        {hasHeader && (
                            <View style={styles.header}>
                                <Text variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
                                    {title}
                                </Text>
                                <IconButton
                                    icon={CloseIcon}
                                    label={t('common.close')}
                                    color={COLORS.textMuted}
                                    onPress={onClose}
                                    style={styles.closeButton}
                                />
                            </View>
                        )}
                        {/* A portal updates after its owner, so its content must not see a new pool system sooner. */}
                        <PoolContext value={pool}>{children}</PoolContext>
                    </SlideInView>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim, cursor: 'auto' },
    placement: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    sheetPlacement: { justifyContent: 'flex-end' },
    frame: { flexShrink: 1, gap: SPACING.lg, borderColor: COLORS.border, backgroundColor: COLORS.dialog },
    dialog: { marginBottom: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card, borderWidth: 1 },
    sheet: {
        width: '100%',
        maxWidth: MAX_COLUMN_WIDTH,
        paddingTop: 20,
        paddingHorizontal: SPACING.lg,
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    closeButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
