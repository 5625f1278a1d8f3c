import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { ChevronDownIcon } from '../../constants/icons';
import { COLORS, CONTROL_WIDTH, FONTS, RADII, SPACING } from '../../constants/theme';
import FieldRow from './FieldRow';

/** `options` is a list of `{ value, label }`. Values are strings, because the web picker returns nothing else. */
export default function PickerRow({ label, options, value, onChange }) {
    return (
        <FieldRow label={label}>
            <View style={styles.frame}>
                <Picker
                    aria-label={label}
                    accessibilityLabel={label}
                    selectedValue={value}
                    onValueChange={(selectedValue) => onChange(selectedValue)}
                    mode="dropdown"
                    dropdownIconColor={COLORS.textMuted}
                    style={styles.picker}
                    itemStyle={styles.wheel}
                >
                    {options.map((option) => (
                        <Picker.Item key={option.value} {...option} />
                    ))}
                </Picker>
                {Platform.OS === 'web' && (
                    <View style={styles.chevron}>
                        <ChevronDownIcon size={20} color={COLORS.textMuted} />
                    </View>
                )}
            </View>
        </FieldRow>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: CONTROL_WIDTH,
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADII.control,
        backgroundColor: COLORS.controlStrong,
    },
    picker: {
        color: COLORS.text,
        ...Platform.select({
            web: {
                height: 52,
                paddingHorizontal: SPACING.lg,
                borderWidth: 0,
                borderRadius: RADII.control,
                outlineOffset: -1,
                backgroundColor: 'transparent',
                fontFamily: FONTS.medium,
                fontSize: 16,
                cursor: 'pointer',
            },
        }),
    },
    wheel: { height: 112, color: COLORS.text, fontFamily: FONTS.medium, fontSize: 17 },
    chevron: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
});
