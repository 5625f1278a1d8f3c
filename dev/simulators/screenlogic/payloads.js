// These encoders take the shapes that the driver's decoders return, plus the fields that the driver skips.
import { encodeIntegers, encodeString } from '../../../server/drivers/screenlogic/fields.js';

const PUMP_SLOT_COUNT = 8;
const CHEMISTRY_VALUE_COUNT = 7;
const VERSION_TRAILER = [2, 5, 2, 2, 2, 12];

function encodeList(items, encodeItem) {
    return Buffer.concat([encodeIntegers(items.length), ...items.map(encodeItem)]);
}

function encodeCircuitDefinition(circuit) {
    const { nameIndex = 0, functionCode, interfaceCode, flags, colorBytes = [0, 0, 0], deviceId = 0 } = circuit;
    return Buffer.concat([
        encodeIntegers(circuit.id),
        encodeString(circuit.name),
        Buffer.from([nameIndex, functionCode, interfaceCode, flags, ...colorBytes, deviceId]),
        encodeIntegers(circuit.eggTimerMinutes),
    ]);
}

function encodeColor({ name, rgb }) {
    return Buffer.concat([encodeString(name), encodeIntegers(...rgb)]);
}

export function encodeConfiguration(configuration) {
    const { pool, spa } = configuration.setpointLimits;
    const { tempUnit, controllerType, hardwareType, controllerData = 0 } = configuration;
    const { colors = [], pumpData = [], interfaceTabFlags = 0, showAlarms = 0 } = configuration;
    return Buffer.concat([
        encodeIntegers(configuration.controllerId),
        Buffer.from([pool.min, pool.max, spa.min, spa.max]),
        Buffer.from([Number(tempUnit === 'C'), controllerType, hardwareType, controllerData]),
        encodeIntegers(configuration.equipmentFlags),
        encodeString(configuration.defaultCircuitName),
        encodeList(configuration.circuits, encodeCircuitDefinition),
        encodeList(colors, encodeColor),
        Buffer.concat([Buffer.from(pumpData)], PUMP_SLOT_COUNT),
        encodeIntegers(interfaceTabFlags, showAlarms),
    ]);
}

function encodeBodyStatus({ bodyType, lastTemp, heatState, heatSetpoint, coolSetpoint, heatMode }) {
    return encodeIntegers(bodyType, lastTemp, heatState, heatSetpoint, coolSetpoint, heatMode);
}

function encodeCircuitStatus({ id, on, colorBytes = [0, 0, 0], delay = 0 }) {
    return Buffer.concat([encodeIntegers(id, Number(on)), Buffer.from([...colorBytes, delay])]);
}

export function encodeStatus(status) {
    const { freezeFlags, remotes = 0, delays, chemistry = Array(CHEMISTRY_VALUE_COUNT).fill(0) } = status;
    return Buffer.concat([
        encodeIntegers(status.state),
        Buffer.from([freezeFlags, remotes, delays.pool, delays.spa, delays.cleaner ?? 0, 0, 0, 0]),
        encodeIntegers(status.airTemp),
        encodeList(status.bodies, encodeBodyStatus),
        encodeList(status.circuits, encodeCircuitStatus),
        encodeIntegers(...chemistry),
    ]);
}

export function encodeVersion(firmwareBuild) {
    return Buffer.concat([encodeString(`POOL: 5.2 Build ${firmwareBuild}.0 Rel`), encodeIntegers(...VERSION_TRAILER)]);
}
