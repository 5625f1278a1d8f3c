import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseAddress } from '../../common/address.js';
import { AppError } from '../../common/AppError.js';
import {
    parseDate,
    parseEmail,
    parseName,
    parseNewPassword,
    parsePin,
    parseSignInCode,
    parseTimeOfDay,
} from '../../common/inputs.js';
import { assertProperty } from '../support/properties.js';

const FAMILY_EMOJI = '👨‍👩‍👧';

const ACCEPTED_INPUTS = [
    [parseEmail, '  Owner@Example.COM\n', 'owner@example.com'],
    [parseEmail, '\u200bowner+pool@example.com\u00a0', 'owner+pool@example.com'],
    [parseSignInCode, ' 123 456 ', '123456'],
    [parseSignInCode, '１２３-４５６', '123456'],
    [parsePin, '0042', '0042'],
    [parseName, '  Evening \t soak ', 'Evening soak'],
    [parseName, 'Cafe\u0301', 'Café'],
    [parseName, '夜のスパ 🌙', '夜のスパ 🌙'],
    [parseName, FAMILY_EMOJI.repeat(30), FAMILY_EMOJI.repeat(30)],
    [parseName, 'a\u0000b', 'a b'],
    [parseTimeOfDay, '7:30', '07:30'],
    [parseTimeOfDay, '730', '07:30'],
    [parseTimeOfDay, '19.05', '19:05'],
    [parseTimeOfDay, '7', '07:00'],
    [parseTimeOfDay, '7:30 PM', '19:30'],
    [parseTimeOfDay, '12 a.m.', '00:00'],
    [parseDate, '2028/2/29', '2028-02-29'],
    [parseAddress, 'http://192.168.1.40/', '192.168.1.40'],
    [parseAddress, ' 192.168.001.040 : 6680 ', '192.168.1.40:6680'],
    [parseAddress, 'Pool.Local.', 'pool.local'],
    [parseAddress, 'RS485://10.0.0.9:8899', 'rs485://10.0.0.9:8899'],
];

const REFUSED_INPUTS = [
    [parseEmail, 'owner@example', 'email_invalid'],
    [parseEmail, 'a@example.com, b@example.com', 'email_invalid'],
    [parseEmail, 'a@example.com\r\nBcc: b@example.com', 'email_invalid'],
    [parseNewPassword, 'short', 'password_length'],
    [parseSignInCode, '12345', 'code_format'],
    [parsePin, '123', 'pin_format'],
    [parsePin, '123456789', 'pin_format'],
    [parseName, ' \u200b ', 'name_required'],
    [parseName, 'x'.repeat(31), 'name_too_long'],
    [parseTimeOfDay, '29:75', 'time_invalid'],
    [parseTimeOfDay, '24:00', 'time_invalid'],
    [parseTimeOfDay, '7:3', 'time_invalid'],
    [parseTimeOfDay, '13 pm', 'time_invalid'],
    [parseDate, '2027-02-29', 'date_invalid'],
    [parseDate, '01/02/2027', 'date_invalid'],
    [parseAddress, '192.168.1', 'address_invalid'],
    [parseAddress, '192.168.1.256', 'address_invalid'],
    [parseAddress, '0x7f000001', 'address_invalid'],
    [parseAddress, '192.168.1.40:70000', 'address_invalid'],
    [parseAddress, 'user@192.168.1.40', 'address_invalid'],
    [parseAddress, 'rs485://192.168.1.40', 'address_port_required'],
];

for (const [parseText, text, expected] of ACCEPTED_INPUTS) {
    test(`${parseText.name} accepts ${JSON.stringify(text.slice(0, 40))}`, () => {
        assert.equal(parseText(text), expected);
    });
}

for (const [parseText, text, code] of REFUSED_INPUTS) {
    test(`${parseText.name} refuses ${JSON.stringify(text)} with ${code}`, () => {
        assert.throws(() => parseText(text), { code });
    });
}

const typedText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0129:.-/ @apm') }),
    fc.emailAddress(),
    fc.webUrl(),
    fc.ipV4(),
);

for (const parseText of [parseEmail, parseSignInCode, parsePin, parseName, parseTimeOfDay, parseDate, parseAddress]) {
    test(`${parseText.name} refuses any text with a message, or returns a form that parses to itself`, () => {
        assertProperty(
            fc.property(typedText, (text) => {
                let parsed;
                try {
                    parsed = parseText(text);
                } catch (error) {
                    return error instanceof AppError && error.message !== '';
                }
                return parseText(parsed) === parsed;
            }),
            { runCount: 1000 },
        );
    });
}

test('every time of day parses the same on a 12-hour and a 24-hour clock', () => {
    assertProperty(
        fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
            const minuteText = String(minute).padStart(2, '0');
            const twelveHourText = `${hour % 12 || 12}:${minuteText}${hour < 12 ? 'am' : 'pm'}`;
            assert.equal(parseTimeOfDay(twelveHourText), `${String(hour).padStart(2, '0')}:${minuteText}`);
        }),
    );
});
