import { AppError } from '../../../common/AppError.js';
import { clampSetpoint, toWholeDegrees } from '../../../common/temperature.js';
import { findBodyCircuit, findBodyStatus, findHeatMode, getSetpointLimits } from './bodies.js';
import { encodeIntegers } from './fields.js';
import { BODY_TYPES, CONTROLLER_INDEX, LIGHT_COMMANDS_BY_THEME, REQUEST_CODES } from './protocol.js';

export function buildControllerRequest(code, ...values) {
    return { code, payload: encodeIntegers(CONTROLLER_INDEX, ...values) };
}

function requireSupported(wireValue) {
    if (wireValue === undefined) {
        throw new AppError('change_unsupported');
    }
    return wireValue;
}

/** Returns the writes for a change. The switch comes last: after the theme, and after a body's heat settings. */
export function buildWriteRequests({ targetType, key, changes }, { configuration, status }) {
    const { tempUnit } = configuration;
    const requests = [];
    if (changes.setpoint !== undefined) {
        const setpoint = clampSetpoint(changes.setpoint, getSetpointLimits(configuration, key), tempUnit);
        const degrees = toWholeDegrees(setpoint, tempUnit);
        requests.push(buildControllerRequest(REQUEST_CODES.setSetpoint, BODY_TYPES[key], degrees));
    }
    if (changes.heaterMode !== undefined) {
        const heatMode = requireSupported(findHeatMode(configuration, findBodyStatus(status, key)?.heatMode, changes));
        requests.push(buildControllerRequest(REQUEST_CODES.setHeatMode, BODY_TYPES[key], heatMode));
    }
    if (changes.colorTheme !== undefined) {
        const lightCommand = requireSupported(LIGHT_COMMANDS_BY_THEME.get(changes.colorTheme));
        requests.push(buildControllerRequest(REQUEST_CODES.lightCommand, lightCommand));
    }
    if (changes.on !== undefined) {
        const circuitId = targetType === 'body' ? findBodyCircuit(configuration, key).id : Number(key);
        requests.push(buildControllerRequest(REQUEST_CODES.setCircuit, circuitId, Number(changes.on)));
    }
    return requests;
}
