export const GREETING = Buffer.from('CONNECTSERVERHOST\r\n\r\n');

/** The code of a reply is that of its request plus 1. */
export const REQUEST_CODES = {
    challenge: 14,
    ping: 16,
    login: 27,
    version: 8120,
    subscribe: 12522,
    unsubscribe: 12524,
    status: 12526,
    setSetpoint: 12528,
    setCircuit: 12530,
    configuration: 12532,
    setHeatMode: 12538,
    lightCommand: 12556,
};
export const ERROR_CODES = { loginRefused: 13, unknownRequest: 30, badParameter: 31 };
export const STATUS_PUSH_CODE = 12500;

// Requests address the controller as 0, although the configuration gives its id as 100.
export const CONTROLLER_INDEX = 0;
export const SEPARATE_EQUIPMENT_CONTROLLER_TYPE = 5;

export const PANEL_STATES = { ready: 1, syncing: 2, service: 3 };
export const BODY_TYPES = { pool: 0, spa: 1 };
export const BODY_CIRCUIT_FUNCTIONS = { pool: 2, spa: 1 };
export const STANDARD_BODY_CIRCUIT_IDS = { pool: 505, spa: 500 };
export const HEAT_MODES = { off: 0, solar: 1, solarPreferred: 2, heater: 3 };
export const EQUIPMENT_FLAGS = { solar: 0x1, solarIsHeatPump: 0x2 };
export const FREEZE_ACTIVE_FLAG = 0x08;
export const CIRCUIT_FREEZE_FLAG = 0x01;

export const LIGHT_COMMANDS_BY_THEME = new Map([
    ['White', 16],
    ['Red', 15],
    ['Green', 14],
    ['Blue', 13],
    ['Magenta', 17],
    ['Party', 5],
    ['Romance', 6],
    ['Caribbean', 7],
    ['American', 8],
    ['Sunset', 9],
    ['Royal', 10],
]);
