import { Platform } from 'react-native';

export const COLORS = {
    backdrop: ['#1a1b2e', '#16161e', '#000000'],
    background: '#16161e',
    card: 'rgba(255, 255, 255, 0.05)',
    control: 'rgba(255, 255, 255, 0.06)',
    controlStrong: 'rgba(255, 255, 255, 0.1)',
    inset: 'rgba(0, 0, 0, 0.25)',
    border: 'rgba(255, 255, 255, 0.08)',
    dialog: '#1E1E2C',
    navigation: '#101018',
    button: '#333342',
    toast: '#34344a',
    scrim: 'rgba(0, 0, 0, 0.5)',
    nightScrim: 'rgba(0, 0, 0, 0.75)',
    switchTrack: '#4a4a58',
    text: '#FFFFFF',
    textMuted: '#B0B0BE',
    selection: '#8947ca',
    scene: '#C39BF0',
    water: '#03A9F4',
    heat: '#FF7043',
    heatText: '#FF8A65',
    light: '#FFD700',
    success: '#4CAF50',
    error: '#FF5252',
    errorText: '#FF8080',
    errorFill: '#C62828',
};

/** Returns a six-digit hex `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color, opacity) {
    const alpha = Math.round(opacity * 255).toString(16);
    return color + alpha.padStart(2, '0');
}

/** Returns the fill and border of an active tile, or null if `accent` is unset. */
export function getTintStyle(accent) {
    return accent ? { backgroundColor: applyOpacity(accent, 0.11), borderColor: applyOpacity(accent, 0.38) } : null;
}

// The web font files cover Latin only, so a browser needs a fallback for names in other scripts.
const FONT_FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const FONTS = {
    light: `InterLight${FONT_FALLBACK}`,
    regular: `InterRegular${FONT_FALLBACK}`,
    medium: `InterMedium${FONT_FALLBACK}`,
    semiBold: `InterSemiBold${FONT_FALLBACK}`,
};

export const TYPOGRAPHY = {
    display: { fontFamily: FONTS.light, includeFontPadding: false },
    title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 34 },
    value: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
    subheading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 20 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
    small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36 };
export const RADII = { control: 12, tile: 16, card: 20, pill: 999 };
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 68;
export const DISABLED_OPACITY = 0.45;
export const MAX_COLUMN_WIDTH = 640;
export const CONTROL_WIDTH = 176;

export const SLIDE_IN = { distance: 80, durationMs: 180 };
