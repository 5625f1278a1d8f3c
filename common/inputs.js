// Each parser takes text as typed and returns its canonical form, or throws an AppError.
// Forms and routes call the same parsers.
import { AppError } from './AppError.js';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, PASSWORD_LENGTH, PIN_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.js';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;
// Code points that extend the preceding character: combining marks, skin tones and zero-width-joiner sequences.
const CHARACTER_EXTENSIONS = /\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d./gu;
const MAX_NAME_CODE_UNITS = 240;
const EMAIL_PATTERN = /^[^\s@<>(),;:"[\]\\]+@[^\s@<>(),;:"[\]\\.]+(\.[^\s@<>(),;:"[\]\\.]+)+$/;

/** Maps full-width forms to ASCII and removes the invisible characters that pasted text carries. */
export function normalizeText(text) {
    return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(CONTROL_CHARACTERS, ' ').trim();
}

function padTwoDigits(value) {
    return String(value).padStart(2, '0');
}

function parseDigits(text, { min, max }, errorCode) {
    const digits = normalizeText(text).replace(/[\s-]/g, '');
    if (!/^\d+$/.test(digits) || digits.length < min || digits.length > max) {
        throw new AppError(errorCode);
    }
    return digits;
}

export function parseEmail(text) {
    const email = normalizeText(text).toLowerCase();
    if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
        throw new AppError('email_invalid');
    }
    return email;
}

/** Parses a password that is being verified, to which the length rules do not apply. */
export function parsePassword(text) {
    if (text === '') {
        throw new AppError('password_required');
    }
    return text.normalize('NFKC');
}

export function parseNewPassword(text) {
    const password = parsePassword(text);
    if (password.length < PASSWORD_LENGTH.min || password.length > PASSWORD_LENGTH.max) {
        throw new AppError('password_length');
    }
    return password;
}

export function parseSignInCode(text) {
    return parseDigits(text, { min: SIGN_IN_CODE_LENGTH, max: SIGN_IN_CODE_LENGTH }, 'code_format');
}

export function parsePin(text) {
    return parseDigits(text, PIN_LENGTH, 'pin_format');
}

export function parseName(text) {
    const name = text
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\p{Cs}/gu, '')
        .replace(CONTROL_CHARACTERS, ' ')
        .replace(/\s+/g, ' ')
        .trim();
    if (name === '') {
        throw new AppError('name_required');
    }
    const characterCount = [...name.replace(CHARACTER_EXTENSIONS, '')].length;
    if (characterCount > MAX_NAME_LENGTH || name.length > MAX_NAME_CODE_UNITS) {
        throw new AppError('name_too_long');
    }
    return name;
}

/** Returns HH:mm for forms such as `07:30`, `7:30`, `7.30`, `730`, `7` and `7:30 pm`. */
export function parseTimeOfDay(text) {
    const match = /^(\d{1,2})[:.h ]?(\d{2})? ?(?:([ap])\.?m\.?)?$/.exec(normalizeText(text).toLowerCase());
    if (!match) {
        throw new AppError('time_invalid');
    }
    const [, hourText, minuteText = '00', meridiem] = match;
    const typedHour = Number(hourText);
    const isHourValid = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
    if (!isHourValid || Number(minuteText) > 59) {
        throw new AppError('time_invalid');
    }
    const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
    return `${padTwoDigits(hour)}:${minuteText}`;
}

/** Returns YYYY-MM-DD. The year must come first, because day-first and month-first dates are ambiguous. */
export function parseDate(text) {
    const match = /^([1-9]\d{3})[-/. ](\d{1,2})[-/. ](\d{1,2})$/.exec(normalizeText(text));
    if (!match) {
        throw new AppError('date_invalid');
    }
    const [year, month, day] = match.slice(1).map(Number);
    const date = new Date(Date.UTC(year, month - 1, day));
    if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) {
        throw new AppError('date_invalid');
    }
    return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}
