import { toFahrenheit } from '../../../../common/temperature.js';

const TEMPERATURE_PATTERN = /^(-?\d{1,3}) ?[°_] ?([CF])$/;
const BLANK_VALUE_PATTERN = /^([°_] ?[CF])?$/;
const SENSOR_PATTERN = /^(Pool|Spa|Air) Temp ?(.+)$/;
const HEATER_ITEM_PATTERN = /^(Pool|Spa) (.+)$/;
const HEATER_NAME_PATTERN = /heat|htr|solar/i;
const WEEKDAY_PATTERN = /^(Sun|Mon|Tues|Wednes|Thurs|Fri|Satur)day$/;

function normalizeLine(line) {
    return line.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function parseTemperature(text) {
    const match = TEMPERATURE_PATTERN.exec(text);
    // Adding 0 converts -0 to 0.
    return match && { fahrenheit: toFahrenheit(Number(match[1]) + 0, match[2]), unit: match[2] };
}

export function getHeatSource(heaterName) {
    if (/solar/i.test(heaterName)) {
        return 'solar';
    }
    return /heat ?pump/i.test(heaterName) ? 'heatpump' : 'heater';
}

function parseSensorPage(label) {
    const match = SENSOR_PATTERN.exec(label);
    const temperature = match && parseTemperature(match[2]);
    return temperature && { type: 'sensor', idleId: match[1], sensor: match[1].toLowerCase(), ...temperature };
}

/** `item` is null in the blank half of a blink. Its `setpoint` is °F, or null for Off and Manual Off. */
function parseHeaterItemPage(label, value) {
    const [, bodyName, heaterName] = HEATER_ITEM_PATTERN.exec(label) ?? [];
    const temperature = parseTemperature(value);
    const isBlank = BLANK_VALUE_PATTERN.test(value);
    const hasHeaterValue = temperature || isBlank || value === 'Off' || value === 'Manual Off';
    if (!bodyName || !HEATER_NAME_PATTERN.test(heaterName) || !hasHeaterValue) {
        return null;
    }
    const item = {
        label,
        kind: bodyName.toLowerCase(),
        heaterName,
        setpoint: temperature?.fahrenheit ?? null,
        isManualOff: value === 'Manual Off',
    };
    return { type: 'heaterItem', isMenu: true, unit: temperature?.unit, item: isBlank ? null : item };
}

function classifyPage(label, value) {
    const text = `${label} ${value}`;
    if (/^Menu\b/.test(value)) {
        return { type: 'menuHeader', isMenu: true };
    }
    if (value === 'Auto Control' || value === 'Manual Off') {
        return { type: 'heaterStatus', idleId: label, isManualOff: value === 'Manual Off' };
    }
    if (/^Filter Off \d+ ?sec$/.test(value)) {
        return { type: 'valvePause' };
    }
    if (text.includes('Service Mode')) {
        return { type: 'service' };
    }
    if (/freeze/i.test(text)) {
        return { type: 'freeze' };
    }
    const isIdle = WEEKDAY_PATTERN.test(label) || label === 'Salt Level';
    return isIdle ? { type: 'other', idleId: label } : { type: 'other' };
}

/**
 * Interprets the two display lines. `idleId` identifies a page that appears only while every menu is closed, and
 * `isMenu` marks one that appears only in a menu. Pages such as `Pool Chlorinator` appear in both and have neither.
 */
export function parsePage(lines) {
    const [label, value] = lines.map(normalizeLine);
    return { label, ...(parseSensorPage(label) ?? parseHeaterItemPage(label, value) ?? classifyPage(label, value)) };
}

export function isMenuHeader(page, menuName) {
    return page.type === 'menuHeader' && page.label === menuName;
}
