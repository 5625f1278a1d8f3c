import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { COLORS, RADII, TYPOGRAPHY } from '../constants/theme';
import { addHapticTick } from '../utils/haptics';

const VARIANTS = {
    primary: { mode: 'contained', buttonColor: COLORS.selection, textColor: COLORS.text },
    secondary: { mode: 'contained', buttonColor: COLORS.button, textColor: COLORS.text },
    danger: { mode: 'contained', buttonColor: COLORS.errorFill, textColor: COLORS.text },
    link: { mode: 'text', textColor: COLORS.scene },
    quiet: { mode: 'text', textColor: COLORS.textMuted },
    destructive: { mode: 'text', textColor: COLORS.errorText },
};

export default function Button({
    label,
    variant = 'secondary',
    icon: Icon,
    isLoading = false,
    disabled = false,
    height = 52,
    onPress,
    style,
}) {
    return (
        <PaperButton
            {...VARIANTS[variant]}
            accessibilityLabel={label}
            icon={Icon && (({ color }) => <Icon size={20} color={color} />)}
            loading={isLoading}
            disabled={disabled || isLoading}
            onPress={addHapticTick(onPress)}
            maxFontSizeMultiplier={1.3}
            style={[styles.button, style]}
            contentStyle={{ minHeight: height }}
            labelStyle={TYPOGRAPHY.subheading}
        >
            {label}
        </PaperButton>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: RADII.tile },
});
