import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { COLORS, DISABLED_OPACITY, MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import Touchable from './Touchable';

const WEB_SWITCH_PROPS = Platform.select({ web: { activeThumbColor: COLORS.text } });

/** A platform switch is smaller than the minimum target, so a larger pressable around it takes the input. */
export default function Toggle({ label, value, disabled = false, isBusy = false, onChange }) {
    const trackColor = value && !disabled ? COLORS.water : COLORS.switchTrack;
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            aria-busy={isBusy}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[styles.target, disabled && styles.disabled]}
        >
            <View aria-hidden inert style={[styles.frame, Platform.OS === 'web' && { backgroundColor: trackColor }]}>
                <Switch
                    value={value}
                    thumbColor={COLORS.text}
                    trackColor={{ true: trackColor, false: trackColor }}
                    ios_backgroundColor={trackColor}
                    style={styles.switch}
                    {...WEB_SWITCH_PROPS}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {
        minWidth: 68,
        minHeight: MIN_TARGET_SIZE,
        borderRadius: RADII.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: DISABLED_OPACITY },
    frame: { padding: SPACING.xs, borderRadius: RADII.pill, pointerEvents: 'none' },
    switch: Platform.select({ web: { height: 30 }, android: { transform: [{ scale: 1.3 }] }, default: {} }),
});
