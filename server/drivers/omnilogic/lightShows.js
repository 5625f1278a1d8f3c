// A show's index is its number on the wire. The same number is a different colour on each model.
const COLOR_LOGIC_SHOWS = [
    'Voodoo Lounge',
    'Deep Blue Sea',
    'Afternoon Sky',
    'Emerald',
    'Sangria',
    'Cloud White',
    'Twilight',
    'Tranquility',
    'Gemstone',
    'USA',
    'Mardi Gras',
    'Cool Cabaret',
];
const UNIVERSAL_SHOWS = [
    'Voodoo Lounge',
    'Deep Blue Sea',
    'Royal Blue',
    'Afternoon Sky',
    'Aqua Green',
    'Emerald',
    'Cloud White',
    'Warm Red',
    'Flamingo',
    'Vivid Violet',
    'Sangria',
    'Twilight',
    'Tranquility',
    'Gemstone',
    'USA',
    'Mardi Gras',
    'Cool Cabaret',
];
const UNIVERSAL_V2_SHOWS = [
    ...UNIVERSAL_SHOWS,
    'Yellow',
    'Orange',
    'Gold',
    'Mint',
    'Teal',
    'Burnt Orange',
    'Pure White',
    'Crisp White',
    'Warm White',
    'Bright Yellow',
];
const PENTAIR_SHOWS = [
    'SAm',
    'Party',
    'Romance',
    'Caribbean',
    'American',
    'California Sunset',
    'Royal',
    'Blue',
    'Green',
    'Red',
    'White',
    'Magenta',
];
const ZODIAC_SHOWS = [
    'Alpine White',
    'Sky Blue',
    'Cobalt Blue',
    'Caribbean Blue',
    'Spring Green',
    'Emerald Green',
    'Emerald Rose',
    'Magenta',
    'Violet',
    'Slow Color Splash',
    'Fast Color Splash',
    'America the Beautiful',
    'Fat Tuesday',
    'Disco Tech',
];

const SHOWS_BY_LIGHT_TYPE = new Map([
    ['COLOR_LOGIC_2_5', COLOR_LOGIC_SHOWS],
    ['COLOR_LOGIC_4_0', COLOR_LOGIC_SHOWS],
    ['COLOR_LOGIC_UCL', UNIVERSAL_SHOWS],
    ['CL_P_COLOR', PENTAIR_SHOWS],
    ['CL_Z_COLOR', ZODIAC_SHOWS],
]);

/** Returns show names by wire number. The list is empty for a model whose numbering is unknown. */
export function getLightShows(lightType, isV2Active) {
    if (lightType === 'COLOR_LOGIC_UCL' && isV2Active) {
        return UNIVERSAL_V2_SHOWS;
    }
    return SHOWS_BY_LIGHT_TYPE.get(lightType) ?? [];
}
