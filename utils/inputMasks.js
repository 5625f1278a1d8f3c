// Masks for react-native-mask-input. Each depends on the typed text, so that unpadded forms are kept intact.
const DIGIT = /\d/;

/** Accepts `07:30`, `7:30`, `730` and `7:30 pm`. */
export function getTimeMask(text = '') {
    const hasOneDigitHour = /^\s*([3-9]|\d\D)/.test(text);
    const hourMask = hasOneDigitHour ? [DIGIT] : [DIGIT, DIGIT];
    const hasMeridiem = /[ap]/i.test(text);
    const minuteMask = /^\s*\d{1,2}\s*[ap]/i.test(text) ? [] : [':', DIGIT, DIGIT];
    return [...hourMask, ...minuteMask, ...(hasMeridiem ? [' ', /[ap]/i, /m/i] : [])];
}

/** Accepts `2027-06-05`, `20270605` and `2027/6/5`. */
export function getDateMask(text = '') {
    const hasOneDigitMonth = /^\s*\d{4}\D\d\D/.test(text);
    const monthMask = hasOneDigitMonth ? [DIGIT] : [DIGIT, DIGIT];
    return [DIGIT, DIGIT, DIGIT, DIGIT, '-', ...monthMask, '-', DIGIT, DIGIT];
}
