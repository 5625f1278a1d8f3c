import { AppError } from '../../../common/AppError.js';
import { clampSetpoint, toWholeDegrees } from '../../../common/temperature.js';
import { getHeaterParams } from './heaterSelection.js';
import { OBJECT_TYPES } from './Inventory.js';
import { getSetpointLimits, getTempUnit } from './snapshot.js';
import { THEME_CODES_BY_NAME } from './themes.js';

// Larger subscription requests can stall the panel.
const MAX_KEYS_PER_SUBSCRIPTION = 50;

export function buildReadRequest(type) {
    return {
        command: 'GetParamList',
        condition: `OBJTYP=${type}`,
        objectList: [{ objnam: 'INCR', keys: ['OBJTYP', ...OBJECT_TYPES[type].keys] }],
    };
}

export function buildSubscribeRequests(objects) {
    const requests = [];
    let remainingKeyCount = 0;
    for (const { id, type } of objects) {
        const { keys } = OBJECT_TYPES[type];
        if (keys.length > remainingKeyCount) {
            requests.push({ command: 'RequestParamList', objectList: [] });
            remainingKeyCount = MAX_KEYS_PER_SUBSCRIPTION;
        }
        requests.at(-1).objectList.push({ objnam: id, keys });
        remainingKeyCount -= keys.length;
    }
    return requests;
}

function getSetpointParams(setpoint, tempUnit) {
    const clampedSetpoint = clampSetpoint(setpoint, getSetpointLimits(tempUnit), tempUnit);
    return { LOTMP: String(toWholeDegrees(clampedSetpoint, tempUnit)) };
}

function getThemeParams(colorTheme) {
    return THEME_CODES_BY_NAME.has(colorTheme) ? { ACT: THEME_CODES_BY_NAME.get(colorTheme), STATUS: 'ON' } : null;
}

/** Returns the writes for `changes`. The switch comes last, so that a body never starts on its old heat settings. */
export function buildWriteRequests(inventory, object, changes) {
    const paramsList = [];
    if (changes.setpoint !== undefined) {
        paramsList.push(getSetpointParams(changes.setpoint, getTempUnit(inventory)));
    }
    if (changes.heaterMode !== undefined) {
        paramsList.push(getHeaterParams(inventory, object, changes));
    }
    if (changes.colorTheme !== undefined) {
        paramsList.push(getThemeParams(changes.colorTheme));
    } else if (changes.on !== undefined) {
        paramsList.push({ STATUS: changes.on ? 'ON' : 'OFF' });
    }
    if (paramsList.includes(null)) {
        throw new AppError('change_unsupported');
    }
    return paramsList.map((params) => ({ command: 'SetParamList', objectList: [{ objnam: object.id, params }] }));
}
