import { BlurView } from 'expo-blur';
import { use, useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Keyboard, KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseIcon } from '../constants/icons';
import { COLORS, MAX_COLUMN_WIDTH, RADII, SPACING } from '../constants/theme';
import { BlurTargetContext, useIsDialogCovered } from '../hooks/dialogStack';
import { useBackKey } from '../hooks/hardwareKeys';
import { useLayout } from '../hooks/layout';
import { t } from '../locales';
import IconButton from './IconButton';
import Text from './Text';

const SLIDE_DISTANCE = 80;
const SLIDE_ANIMATION = {
    toValue: 0,
    duration: 180,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
};

/**
 * A centred dialog on a tablet and a bottom sheet on a phone, open while it is mounted. It renders in a portal, not in
 * a native modal, so that toasts appear above it and its touches restart the auto-lock timeout.
 */
export default function Dialog({ title, width = 520, hasHeader = true, onClose, children }) {
    const isSheet = !useLayout().hasWideWindow;
    const insets = useSafeAreaInsets();
    const isCovered = useIsDialogCovered();
    const blurTarget = use(BlurTargetContext);
    const [translateY] = useState(() => new Animated.Value(isSheet ? SLIDE_DISTANCE : 0));
    useBackKey(onClose, !isCovered);
    // A keyboard that is already open would cover the dialog.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    useEffect(() => {
        if (isSheet) {
            Animated.timing(translateY, SLIDE_ANIMATION).start();
        }
    }, [isSheet, translateY]);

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
                <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[
                        styles.placement,
                        isSheet && styles.sheetPlacement,
                        { paddingTop: insets.top + SPACING.md },
                    ]}
                >
                    <Animated.View
                        role="dialog"
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        style={[styles.frame, frameStyle, { transform: [{ translateY }] }]}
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
                        {children}
                    </Animated.View>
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
