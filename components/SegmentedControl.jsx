import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import Chip from './Chip';

// More segments than this are sized by their labels, so that the longest still fits a phone.
const MAX_EQUAL_SEGMENTS = 3;

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, disabled, style, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    disabled={disabled}
                    style={options.length <= MAX_EQUAL_SEGMENTS && styles.equalSegment}
                    onPress={() => option.value !== value && onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    control: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    equalSegment: { flexBasis: 0 },
});
