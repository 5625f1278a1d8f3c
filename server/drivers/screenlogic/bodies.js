import { BODY_KINDS, HEATER_MODES } from '../../../common/enums.js';
import { SETPOINT_LIMITS } from '../../../common/limits.js';
import { toFahrenheit } from '../../../common/temperature.js';
import {
    BODY_CIRCUIT_FUNCTIONS,
    BODY_TYPES,
    EQUIPMENT_FLAGS,
    HEAT_MODES,
    STANDARD_BODY_CIRCUIT_IDS,
} from './protocol.js';

const WRITABLE_HEAT_MODES = Object.values(HEAT_MODES);
const MAX_PLAUSIBLE_CELSIUS_LIMIT = 50;

/** Returns the circuit that switches the body. Where several have its function, the standard one is preferred. */
export function findBodyCircuit(configuration, kind) {
    const circuits = configuration.circuits.filter(({ functionCode }) => functionCode === BODY_CIRCUIT_FUNCTIONS[kind]);
    return circuits.find(({ id }) => id === STANDARD_BODY_CIRCUIT_IDS[kind]) ?? circuits[0];
}

/** A status may list a body that is not installed, so only a body's circuit shows that it exists. */
export function getInstalledBodyKinds(configuration) {
    return BODY_KINDS.filter((kind) => findBodyCircuit(configuration, kind));
}

export function findBodyStatus(status, kind) {
    return status.bodies.find(({ bodyType }) => bodyType === BODY_TYPES[kind]);
}

export function getSetpointLimits({ setpointLimits, tempUnit }, kind) {
    const reportedLimits = setpointLimits[kind];
    const { min, max } = reportedLimits.min < reportedLimits.max ? reportedLimits : SETPOINT_LIMITS[tempUnit];
    // Whether a Celsius panel reports its limits in °C is unconfirmed, so their magnitude decides.
    const limitUnit = max > MAX_PLAUSIBLE_CELSIUS_LIMIT ? 'F' : 'C';
    return { minSetpoint: toFahrenheit(min, limitUnit), maxSetpoint: toFahrenheit(max, limitUnit) };
}

/** Converts the gateway's heat mode number. An unknown number reads as `heater`, since it may be using fuel. */
export function toHeaterMode(heatMode, { equipmentFlags }) {
    if (heatMode === HEAT_MODES.solar || heatMode === HEAT_MODES.solarPreferred) {
        return equipmentFlags & EQUIPMENT_FLAGS.solarIsHeatPump ? 'heatpump' : 'solar';
    }
    return heatMode === HEAT_MODES.off ? 'off' : 'heater';
}

/** The gateway cannot report whether a heater is installed, so that mode is always offered. */
function getOfferedHeatModes({ equipmentFlags }) {
    return [HEAT_MODES.off, HEAT_MODES.heater, ...(equipmentFlags & EQUIPMENT_FLAGS.solar ? [HEAT_MODES.solar] : [])];
}

export function getHeaterModes(configuration, currentHeatMode) {
    const heatModes = [currentHeatMode, ...getOfferedHeatModes(configuration)];
    return HEATER_MODES.filter((mode) => heatModes.some((heatMode) => toHeaterMode(heatMode, configuration) === mode));
}

/** Returns the heat mode number that selects `heaterMode`, or undefined if there is no such heat source. */
export function findHeatMode(configuration, currentHeatMode, { heaterMode, nativeHeaterMode }) {
    // The current mode precedes the offered ones, so that "solar" leaves "solar preferred" as it is.
    return [Number.parseInt(nativeHeaterMode, 10), currentHeatMode, ...getOfferedHeatModes(configuration)].find(
        (heatMode) => WRITABLE_HEAT_MODES.includes(heatMode) && toHeaterMode(heatMode, configuration) === heaterMode,
    );
}
