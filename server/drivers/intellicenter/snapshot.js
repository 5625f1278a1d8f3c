import { normalizeText } from '../../../common/inputs.js';
import { toFahrenheit } from '../../../common/temperature.js';
import { getHeaterState } from './heaterSelection.js';
import { MAX_VALUE_LENGTH } from './Inventory.js';
import { parseNumber } from './messages.js';
import { THEME_NAMES, THEME_NAMES_BY_CODE } from './themes.js';

// The panel reports no range, and may refuse 4 °C.
export const PANEL_SETPOINT_LIMITS = { F: { min: 40, max: 104 }, C: { min: 5, max: 40 } };
const BODY_SUBTYPES = ['POOL', 'SPA'];
const NON_CIRCUIT_SUBTYPES = [...BODY_SUBTYPES, 'FRZ'];
const COLOR_LIGHT_SUBTYPES = ['INTELLI', 'GLOW', 'MAGIC2', 'CLRCASC', 'LITSHO'];
const LIGHT_SUBTYPES = [...COLOR_LIGHT_SUBTYPES, 'LIGHT', 'DIMMER', 'GLOWT'];
const CLEANER_SUBTYPES = ['MASTER', 'MASTER2'];
// HTMODE 0 is idle; 9 and 10 are cooling.
const HEATING_HTMODE_PATTERN = /^[1-8]$/;

function getSystemParams(inventory) {
    return inventory.getObjects('SYSTEM')[0]?.params ?? {};
}

export function getTempUnit(inventory) {
    return getSystemParams(inventory).MODE === 'METRIC' ? 'C' : 'F';
}

export function getSetpointLimits(tempUnit) {
    const { min, max } = PANEL_SETPOINT_LIMITS[tempUnit];
    return { minSetpoint: toFahrenheit(min, tempUnit), maxSetpoint: toFahrenheit(max, tempUnit) };
}

function parseTemperature(value, tempUnit) {
    const degrees = parseNumber(value);
    return degrees === null ? null : toFahrenheit(degrees, tempUnit);
}

function isOn(object) {
    return object?.params.STATUS === 'ON';
}

function getRunTimeLimitMinutes({ TIME, DNTSTP }) {
    const minutes = parseNumber(TIME);
    return DNTSTP !== 'ON' && minutes > 0 ? minutes : null;
}

function getCircuitKind({ SUBTYP, FEATR }) {
    if (LIGHT_SUBTYPES.includes(SUBTYP)) {
        return 'light';
    }
    if (CLEANER_SUBTYPES.includes(SUBTYP)) {
        return 'pump';
    }
    return FEATR === 'ON' || SUBTYP === 'CIRCGRP' ? 'feature' : 'aux';
}

function findSharingBody(bodies, body) {
    return bodies.find((other) => other !== body && other.id === body.params.SHARE);
}

function buildBody(body, { inventory, bodies, tempUnit, serviceMode, freezeProtection }) {
    const { SUBTYP, FILTER, LSTTMP, LOTMP, HTMODE = '' } = body.params;
    const switchParams = (inventory.getObject(FILTER) ?? inventory.findBySubtype('CIRCUIT', SUBTYP))?.params ?? {};
    const on = isOn(body);
    const isDisplacedBySpa = SUBTYP === 'POOL' && isOn(findSharingBody(bodies, body));
    return {
        key: body.id,
        kind: SUBTYP.toLowerCase(),
        on,
        circulating: on && !isDisplacedBySpa && !serviceMode,
        // TEMP is the shared pipe sensor, copied to both bodies; LSTTMP is this body's own last reading.
        waterTemp: parseTemperature(LSTTMP, tempUnit),
        setpoint: parseTemperature(LOTMP, tempUnit),
        ...getSetpointLimits(tempUnit),
        ...getHeaterState(inventory, body),
        heating: HEATING_HTMODE_PATTERN.test(HTMODE),
        freezeProtected: freezeProtection && on && switchParams.FREEZE === 'ON',
        runTimeLimitMinutes: getRunTimeLimitMinutes(switchParams),
    };
}

function buildCircuit(circuit, { pendingThemes, freezeProtection }) {
    const { id, params } = circuit;
    const supportsColor = COLOR_LIGHT_SUBTYPES.includes(params.SUBTYP);
    const colorTheme = pendingThemes.get(id)?.colorTheme ?? THEME_NAMES_BY_CODE.get(params.USE) ?? null;
    const name = normalizeText(params.SNAME ?? '').slice(0, MAX_VALUE_LENGTH);
    return {
        key: id,
        kind: getCircuitKind(params),
        name: name.toWellFormed() || id,
        on: isOn(circuit),
        supportsColor,
        // Blowers and valves report a USE value too.
        colorTheme: supportsColor ? colorTheme : null,
        colorThemes: supportsColor ? THEME_NAMES : [],
        hiddenByDefault: false,
        freezeProtected: freezeProtection && isOn(circuit) && params.FREEZE === 'ON',
    };
}

/** `pendingThemes` maps a light's id to an acknowledged `{ colorTheme }` that its USE value does not show yet. */
export function buildSnapshot(inventory, pendingThemes) {
    const { SERVICE = 'AUTO', VER = '' } = getSystemParams(inventory);
    const firmwareVersion = /\d+\.\d+/.exec(VER)?.[0];
    const tempUnit = getTempUnit(inventory);
    const serviceMode = SERVICE !== 'AUTO';
    const freezeProtection = isOn(inventory.findBySubtype('CIRCUIT', 'FRZ'));
    const bodies = inventory.getObjects('BODY').filter(({ params }) => BODY_SUBTYPES.includes(params.SUBTYP));
    const circuits = inventory
        .getObjects('CIRCUIT')
        .filter(({ params }) => !NON_CIRCUIT_SUBTYPES.includes(params.SUBTYP));
    return {
        model: firmwareVersion ? `IntelliCenter ${firmwareVersion}` : 'IntelliCenter',
        identity: null,
        tempUnit,
        airTemp: parseTemperature(inventory.findBySubtype('SENSE', 'AIR')?.params.SOURCE, tempUnit),
        serviceMode,
        freezeProtection,
        sharedEquipment: bodies.some((body) => findSharingBody(bodies, body)),
        themeScope: 'circuit',
        notice: null,
        bodies: bodies.map((body) => buildBody(body, { inventory, bodies, tempUnit, serviceMode, freezeProtection })),
        circuits: circuits.map((circuit) => buildCircuit(circuit, { pendingThemes, freezeProtection })),
    };
}
