import { toWholeDegrees } from '../../../common/temperature.js';
import { THEME_CODES_BY_NAME } from '../../../server/drivers/intellicenter/themes.js';

export const BODY_IDS = { pool: 'B1101', spa: 'B1202' };
const BODY_NAMES = { pool: 'Pool', spa: 'Spa' };
const BODY_RELAY_NUMBERS = { spa: 1, pool: 6 };
const ACTIVE_HTMODES = { heater: '1', solar: '2', heatpump: '4' };
const SUBTYPES_BY_KIND = { light: 'LIGHT', pump: 'MASTER', feature: 'GENERIC', aux: 'GENERIC' };

function formatSwitch(isOn) {
    return isOn ? 'ON' : 'OFF';
}

function formatTemperature(fahrenheit, { unit }) {
    return fahrenheit === null ? undefined : String(toWholeDegrees(fahrenheit, unit));
}

function formatCircuitId(relayNumber) {
    return `C${String(relayNumber).padStart(4, '0')}`;
}

/** The model's circuits take the relays that the two body switches leave free. */
function getRelayNumber(circuitIndex) {
    const relayNumber = BODY_RELAY_NUMBERS.spa + 1 + circuitIndex;
    return relayNumber < BODY_RELAY_NUMBERS.pool ? relayNumber : relayNumber + 1;
}

export function getCircuitId(circuitIndex) {
    return formatCircuitId(getRelayNumber(circuitIndex));
}

function buildRelay(relayNumber, params) {
    const defaults = { FEATR: 'OFF', FREEZE: 'OFF', USE: 'WHITER', ACT: '65535', TIME: '720', DNTSTP: 'OFF' };
    return [formatCircuitId(relayNumber), { OBJTYP: 'CIRCUIT', LISTORD: String(relayNumber), ...defaults, ...params }];
}

function buildCircuit({ name, kind, on, supportsColor, colorTheme }, circuitIndex) {
    return buildRelay(getRelayNumber(circuitIndex), {
        SUBTYP: supportsColor ? 'INTELLI' : SUBTYPES_BY_KIND[kind],
        SNAME: name,
        STATUS: formatSwitch(on),
        FEATR: formatSwitch(kind === 'feature'),
        USE: THEME_CODES_BY_NAME.get(colorTheme) ?? 'WHITER',
    });
}

function buildBodySwitch(panel, { kind }, bodyIndex) {
    return buildRelay(BODY_RELAY_NUMBERS[kind], {
        SUBTYP: kind.toUpperCase(),
        SNAME: BODY_NAMES[kind],
        STATUS: formatSwitch(panel.isBodyReportedOn(kind)),
        FREEZE: formatSwitch(bodyIndex === 0),
    });
}

function getPipeTemp(model) {
    return (model.bodies.find(({ kind }) => model.isCirculating(kind)) ?? model.bodies[0])?.sensorTemp ?? null;
}

function buildBody(panel, { kind, sensorTemp, setpoint, heaterMode }, bodyIndex) {
    const { model } = panel;
    const { heaterId, modeNumber } = panel.getHeatChoice(kind);
    const sharingBody = model.sharedEquipment && model.bodies.find((body) => body.kind !== kind);
    const params = {
        OBJTYP: 'BODY',
        SUBTYP: kind.toUpperCase(),
        SNAME: BODY_NAMES[kind],
        LISTORD: String(bodyIndex + 1),
        STATUS: formatSwitch(panel.isBodyReportedOn(kind)),
        TEMP: formatTemperature(sharingBody ? getPipeTemp(model) : sensorTemp, model),
        LSTTMP: formatTemperature(sensorTemp, model),
        LOTMP: formatTemperature(setpoint, model),
        HITMP: formatTemperature(100, model),
        HEATER: heaterId,
        HTSRC: heaterId,
        MODE: modeNumber,
        HTMODE: model.isHeating(kind) ? ACTIVE_HTMODES[heaterMode] : '0',
        FILTER: formatCircuitId(BODY_RELAY_NUMBERS[kind]),
        SHARE: sharingBody ? BODY_IDS[sharingBody.kind] : '00000',
    };
    return [BODY_IDS[kind], params];
}

function buildHeaters({ model, heatChoices }) {
    const bodyIds = model.bodies.map(({ kind }) => BODY_IDS[kind]).join(' ');
    return heatChoices
        .filter(({ heaterMode }) => heaterMode !== 'off')
        .map(({ heaterId, subtype, name }) => [
            heaterId,
            { OBJTYP: 'HEATER', SUBTYP: subtype, SNAME: name, BODY: bodyIds, STATUS: 'OFF', COOL: 'OFF' },
        ]);
}

function buildSensor(subtype, reading) {
    return { OBJTYP: 'SENSE', SUBTYP: subtype, SOURCE: reading, PROBE: reading, STATUS: 'OK' };
}

function buildSystem({ unit, serviceMode }) {
    return {
        OBJTYP: 'SYSTEM',
        MODE: unit === 'C' ? 'METRIC' : 'ENGLISH',
        // The real word for service mode is unconfirmed; anything but AUTO means it.
        SERVICE: serviceMode ? 'MANUAL' : 'AUTO',
        VER: 'IC: 1.064 , ICWEB:2021-10-19 1.007',
        PROPNAME: 'Simulator',
    };
}

/** Returns the panel's present state as a Map from object id to parameters. */
export function buildPanelObjects(panel) {
    const { model } = panel;
    return new Map([
        ['_5451', buildSystem(model)],
        ...model.bodies.map((body, index) => buildBody(panel, body, index)),
        ...model.bodies.map((body, index) => buildBodySwitch(panel, body, index)),
        ...model.circuits.map(buildCircuit),
        ['X0043', { OBJTYP: 'CIRCUIT', SUBTYP: 'Generic', SNAME: 'Cleaner', STATUS: 'OFF' }],
        ['_FEA2', { OBJTYP: 'CIRCUIT', SUBTYP: 'FRZ', SNAME: 'Freeze', STATUS: formatSwitch(model.freezeProtection) }],
        ...buildHeaters(panel),
        ['SSW11', buildSensor('POOL', formatTemperature(getPipeTemp(model), model))],
        ['_A135', buildSensor('AIR', formatTemperature(model.airTemp, model))],
    ]);
}
