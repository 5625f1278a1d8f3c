import { DarkTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { COLORS, FONTS } from './theme';

export const PAPER_THEME = {
    ...MD3DarkTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        ...MD3DarkTheme.colors,
        primary: COLORS.selection,
        onPrimary: COLORS.text,
        surfaceDisabled: COLORS.card,
        inverseSurface: COLORS.toast,
        inverseOnSurface: COLORS.text,
        error: COLORS.error,
    },
};

export const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } };

export const CHART_THEME = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: COLORS.border,
    axis: COLORS.border,
    text: COLORS.textMuted,
    mutedText: COLORS.textMuted,
    typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
};
