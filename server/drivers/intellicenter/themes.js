export const THEME_NAMES_BY_CODE = new Map([
    ['WHITER', 'White'],
    ['REDR', 'Red'],
    ['GREENR', 'Green'],
    ['BLUER', 'Blue'],
    ['MAGNTAR', 'Magenta'],
    ['SAMMOD', 'SAm'],
    ['PARTY', 'Party'],
    ['ROMAN', 'Romance'],
    ['CARIB', 'Caribbean'],
    ['AMERCA', 'American'],
    ['SSET', 'Sunset'],
    ['ROYAL', 'Royal'],
]);
export const THEME_CODES_BY_NAME = new Map([...THEME_NAMES_BY_CODE].map(([code, name]) => [name, code]));
export const THEME_NAMES = [...THEME_NAMES_BY_CODE.values()];
