import { normalizeText } from '../../../common/inputs.js';
import { toFahrenheit } from '../../../common/temperature.js';
import {
    findBodyCircuit,
    findBodyStatus,
    getHeaterModes,
    getInstalledBodyKinds,
    getSetpointLimits,
    toHeaterMode,
} from './bodies.js';
import {
    BODY_CIRCUIT_FUNCTIONS,
    CIRCUIT_FREEZE_FLAG,
    FREEZE_ACTIVE_FLAG,
    HEAT_MODES,
    LIGHT_COMMANDS_BY_THEME,
    PANEL_STATES,
    SEPARATE_EQUIPMENT_CONTROLLER_TYPE,
} from './protocol.js';

export const MAX_CIRCUIT_NAME_LENGTH = 64;
const MAX_PLAUSIBLE_DEGREES = 200;
const THEME_NAMES = [...LIGHT_COMMANDS_BY_THEME.keys()];

const BODY_FUNCTIONS = Object.values(BODY_CIRCUIT_FUNCTIONS);
const INTELLIBRITE_FUNCTION = 16;
// Light, dimmer, SAm, SAL, photon generator, colour wheel, IntelliBrite, MagicStream, dimmer.
const LIGHT_FUNCTIONS = [7, 8, 9, 10, 11, 12, INTELLIBRITE_FUNCTION, 17, 18];
const CLEANER_FUNCTIONS = [5, 6];
// Valve, spillway, floor cleaner.
const FEATURE_FUNCTIONS = [13, 14, 15];

// A circuit's interface is the tab that shows it in Pentair's app.
const FEATURE_INTERFACE = 2;
const LIGHT_INTERFACES = [3, 4];
const HIDDEN_INTERFACES = [5, 6];
const FACTORY_NAME_PATTERN = /^(aux ?\d+|aux ?ex|feature ?\d+)$/i;

const MAX_INTELLITOUCH_TYPE = 6;
const SUNTOUCH_TYPES = [10, 11];
const EASYTOUCH_NAMES_BY_TYPE = { 13: 'EasyTouch2', 14: 'EasyTouch' };
const EASYTOUCH_SIZES_BY_HARDWARE_TYPE = { 0: '8', 1: '8P', 2: '4', 3: '4P', 5: 'PL4', 6: 'PSL4' };

function getProductName({ controllerType, hardwareType }) {
    if (controllerType in EASYTOUCH_NAMES_BY_TYPE) {
        const size = EASYTOUCH_SIZES_BY_HARDWARE_TYPE[hardwareType] ?? '';
        return `${EASYTOUCH_NAMES_BY_TYPE[controllerType]} ${size}`.trim();
    }
    if (SUNTOUCH_TYPES.includes(controllerType)) {
        return 'SunTouch';
    }
    return controllerType <= MAX_INTELLITOUCH_TYPE ? 'IntelliTouch' : 'ScreenLogic';
}

/** What a missing sensor reports is unknown, so a value that no sensor could measure becomes null. */
function convertTemperature(degrees, { tempUnit }) {
    return Math.abs(degrees) <= MAX_PLAUSIBLE_DEGREES ? toFahrenheit(degrees, tempUnit) : null;
}

function getCircuitKind({ functionCode, interfaceCode }) {
    if (LIGHT_FUNCTIONS.includes(functionCode) || LIGHT_INTERFACES.includes(interfaceCode)) {
        return 'light';
    }
    if (CLEANER_FUNCTIONS.includes(functionCode)) {
        return 'pump';
    }
    return FEATURE_FUNCTIONS.includes(functionCode) || interfaceCode === FEATURE_INTERFACE ? 'feature' : 'aux';
}

function isFreezeActive(status) {
    return (status.freezeFlags & FREEZE_ACTIVE_FLAG) !== 0;
}

function getSwitchState(circuit, status) {
    const on = status.circuits.some((circuitStatus) => circuitStatus.id === circuit.id && circuitStatus.on);
    return { on, freezeProtected: on && isFreezeActive(status) && (circuit.flags & CIRCUIT_FREEZE_FLAG) !== 0 };
}

function buildBody(kind, { configuration, status, sharedEquipment }) {
    const circuit = findBodyCircuit(configuration, kind);
    const { on, freezeProtected } = getSwitchState(circuit, status);
    const { lastTemp, heatSetpoint, heatState = 0, heatMode = HEAT_MODES.off } = findBodyStatus(status, kind) ?? {};
    const isDisplacedBySpa =
        sharedEquipment && kind === 'pool' && getSwitchState(findBodyCircuit(configuration, 'spa'), status).on;
    return {
        key: kind,
        kind,
        on,
        // During a delay the circuit already reads on while the pump waits for the valves.
        circulating: on && !isDisplacedBySpa && status.delays[kind] === 0 && status.state === PANEL_STATES.ready,
        waterTemp: convertTemperature(lastTemp, configuration),
        setpoint: convertTemperature(heatSetpoint, configuration),
        ...getSetpointLimits(configuration, kind),
        heaterMode: toHeaterMode(heatMode, configuration),
        nativeHeaterMode: String(heatMode),
        heaterModes: getHeaterModes(configuration, heatMode),
        heating: heatState !== 0,
        freezeProtected,
        runTimeLimitMinutes: circuit.eggTimerMinutes || null,
    };
}

function buildCircuit(circuit, { status, colorTheme }) {
    const name = normalizeText(circuit.name).slice(0, MAX_CIRCUIT_NAME_LENGTH).toWellFormed();
    const supportsColor = circuit.functionCode === INTELLIBRITE_FUNCTION;
    return {
        key: String(circuit.id),
        kind: getCircuitKind(circuit),
        name: name || `Circuit ${circuit.id}`,
        ...getSwitchState(circuit, status),
        supportsColor,
        colorTheme: supportsColor ? colorTheme : null,
        colorThemes: supportsColor ? THEME_NAMES : [],
        hiddenByDefault: HIDDEN_INTERFACES.includes(circuit.interfaceCode) || FACTORY_NAME_PATTERN.test(name),
    };
}

/** `colorTheme` is the last theme that the gateway acknowledged, since it cannot report one. */
export function buildSnapshot({ macAddress, firmwareBuild, configuration, status, colorTheme }) {
    const productName = getProductName(configuration);
    const bodyKinds = getInstalledBodyKinds(configuration);
    const sharedEquipment = bodyKinds.length > 1 && configuration.controllerType !== SEPARATE_EQUIPMENT_CONTROLLER_TYPE;
    const uniqueCircuits = [...new Map(configuration.circuits.map((circuit) => [circuit.id, circuit])).values()];
    return {
        model: firmwareBuild ? `${productName}, build ${firmwareBuild}` : productName,
        identity: macAddress,
        tempUnit: configuration.tempUnit,
        airTemp: convertTemperature(status.airTemp, configuration),
        serviceMode: status.state === PANEL_STATES.service,
        freezeProtection: isFreezeActive(status),
        sharedEquipment,
        themeScope: 'controller',
        notice: null,
        bodies: bodyKinds.map((kind) => buildBody(kind, { configuration, status, sharedEquipment })),
        circuits: uniqueCircuits
            .filter(({ functionCode }) => !BODY_FUNCTIONS.includes(functionCode))
            .map((circuit) => buildCircuit(circuit, { status, colorTheme })),
    };
}
