import { DarkTheme } from 'expo-router';
import { configureFonts } from 'react-native-paper';
import { applyOpacity, COLORS, DISABLED_OPACITY, FONTS } from './theme';

const ELEVATION_LEVELS = ['level0', 'level1', 'level2', 'level3', 'level4', 'level5'];

// Lists each colour that Button, Card, Switch and Snackbar read. Importing MD3DarkTheme as a base would bundle all
// of Paper, because its Babel plugin has no mapping for that export.
export const PAPER_THEME = {
    dark: true,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
        primary: COLORS.selection,
        onPrimary: COLORS.text,
        surface: COLORS.dialog,
        onSurface: COLORS.text,
        surfaceVariant: COLORS.card,
        surfaceDisabled: COLORS.card,
        onSurfaceDisabled: applyOpacity(COLORS.text, DISABLED_OPACITY),
        outline: COLORS.border,
        inverseSurface: COLORS.toast,
        inverseOnSurface: COLORS.text,
        elevation: Object.fromEntries(ELEVATION_LEVELS.map((level) => [level, COLORS.dialog])),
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
