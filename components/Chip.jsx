import { StyleSheet } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is `radio` or `checkbox`. */
export default function Chip({ role, label, isSelected, disabled, style, onPress }) {
    const selectedStyle = disabled ? styles.selectedDisabled : styles.selected;
    return (
        <Touchable
            role={role}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={onPress}
            style={[styles.chip, style, isSelected && selectedStyle]}
        >
            <Text
                variant="label"
                tone={isSelected && !disabled ? 'default' : 'muted'}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexGrow: 1,
        minWidth: MIN_TARGET_SIZE,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.control,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: COLORS.control,
    },
    selected: { backgroundColor: COLORS.selection },
    selectedDisabled: { backgroundColor: COLORS.switchTrack },
    label: { fontSize: 15 },
});
