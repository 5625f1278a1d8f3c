import { Text as NativeText, StyleSheet } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../constants/theme';

// Large type needs less of the system's text scaling than small type does.
const MAX_FONT_SCALES = { display: 1, title: 1.2, value: 1.2, small: 1.2 };
const DEFAULT_MAX_FONT_SCALE = 1.6;

export default function Text({ variant = 'body', tone = 'default', style, ...props }) {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
            style={[variantStyles[variant], toneStyles[tone], style]}
            {...props}
        />
    );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const toneStyles = StyleSheet.create({
    default: { color: COLORS.text },
    muted: { color: COLORS.textMuted },
    heat: { color: COLORS.heatText },
    warning: { color: COLORS.light },
    error: { color: COLORS.errorText },
});
