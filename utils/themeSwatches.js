const MULTICOLOUR_SWATCH = ['#FF4D8D', '#FFC53D', '#2ED9A3', '#4D7CFF'];

// Approximate colours of the makers' light shows. The first pattern that matches a theme's name applies.
const SWATCHES = [
    [/america|usa/i, ['#F0383B', '#FFFFFF', '#2F5BEA']],
    [/caribbean|tranquility/i, ['#3D5AFE', '#03A9F4', '#1DE9B6']],
    [/sunset/i, ['#FFC53D', '#FF7043', '#E0348B']],
    [/romance|twilight|voodoo/i, ['#FF6FB1', '#7B4DFF']],
    [/emerald rose|gemstone/i, ['#12C77B', '#E0348B']],
    [/warm white/i, ['#FFF6E0', '#FFDFA3']],
    [/white/i, ['#FFFFFF', '#D5E1F2']],
    [/sky/i, ['#9BE0FF', '#2FA8FF']],
    [/blue/i, ['#3D8BFF', '#1A3FD6']],
    [/aqua|mint|teal/i, ['#7DF5D4', '#00B3A4']],
    [/green|emerald/i, ['#5BE584', '#0E9F55']],
    [/\bred\b/i, ['#FF6B5E', '#D91E2E']],
    [/magenta|flamingo|sangria/i, ['#FF7AC8', '#C81E8F']],
    [/violet|royal/i, ['#B07CFF', '#4F2BD9']],
    [/orange/i, ['#FFAA4D', '#F2600C']],
    [/yellow|gold/i, ['#FFF07A', '#F5B800']],
];

/** Returns the gradient stops that preview `theme`, which may be null. */
export function getThemeSwatch(theme) {
    return SWATCHES.find(([pattern]) => pattern.test(theme ?? ''))?.[1] ?? MULTICOLOUR_SWATCH;
}
