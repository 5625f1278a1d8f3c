import { SETPOINT_LIMITS } from '../../../common/limits.js';
import {
    BODY_CIRCUIT_FUNCTIONS,
    CIRCUIT_FREEZE_FLAG,
    EQUIPMENT_FLAGS,
    SEPARATE_EQUIPMENT_CONTROLLER_TYPE,
    STANDARD_BODY_CIRCUIT_IDS,
} from '../../../server/drivers/screenlogic/protocol.js';

const EASYTOUCH_2_CONTROLLER_TYPE = 13;
const HARDWARE_TYPES = { twoBodies: 0, oneBody: 1 };
const LAST_BUILD_WITH_FILLED_FLAGS = 736;
const EGG_TIMER_MINUTES = 720;
const BODY_CIRCUITS = { pool: { name: 'Pool', interfaceCode: 0 }, spa: { name: 'Spa', interfaceCode: 1 } };
const COLOR_LIGHT_CODES = { functionCode: 16, interfaceCode: 3 };
const CIRCUIT_CODES_BY_KIND = {
    light: { functionCode: 7, interfaceCode: 4 },
    pump: { functionCode: 5, interfaceCode: 0 },
    feature: { functionCode: 0, interfaceCode: 2 },
    aux: { functionCode: 0, interfaceCode: 0 },
};
const FLAGS_BY_SOLAR_SLOT_SOURCE = {
    off: 0,
    solar: EQUIPMENT_FLAGS.solar,
    heatpump: EQUIPMENT_FLAGS.solar | EQUIPMENT_FLAGS.solarIsHeatPump,
};

/** The model's circuits take the ids that the two body circuits leave free. */
export function getCircuitId(circuitIndex) {
    const id = STANDARD_BODY_CIRCUIT_IDS.spa + 1 + circuitIndex;
    return id < STANDARD_BODY_CIRCUIT_IDS.pool ? id : id + 1;
}

/** The panel has one heater output and one solar output. A heat pump takes whichever is free; `off` means unwired. */
export function assignHeatSlots(heatSources) {
    const findSource = (candidates) => candidates.find((source) => heatSources.includes(source)) ?? 'off';
    const heaterSlot = findSource(['heater', 'heatpump']);
    return { heaterSlot, solarSlot: findSource(heaterSlot === 'heatpump' ? ['solar'] : ['solar', 'heatpump']) };
}

/** Returns every circuit with the fields of both the configuration and the status. */
export function buildCircuits(model, isBodyReportedOn) {
    const bodyCircuits = model.bodies.map(({ kind }, index) => ({
        ...BODY_CIRCUITS[kind],
        id: STANDARD_BODY_CIRCUIT_IDS[kind],
        functionCode: BODY_CIRCUIT_FUNCTIONS[kind],
        flags: index === 0 ? CIRCUIT_FREEZE_FLAG : 0,
        on: isBodyReportedOn(kind),
    }));
    const otherCircuits = model.circuits.map(({ name, kind, supportsColor, on }, index) => ({
        ...(supportsColor ? COLOR_LIGHT_CODES : CIRCUIT_CODES_BY_KIND[kind]),
        id: getCircuitId(index),
        name,
        flags: 0,
        on,
    }));
    return [...bodyCircuits, ...otherCircuits]
        .map((circuit) => ({ ...circuit, eggTimerMinutes: EGG_TIMER_MINUTES }))
        .sort((first, second) => first.id - second.id);
}

export function buildConfiguration(model, { circuits, firmwareBuild }) {
    const hasTwoBodies = model.bodies.length > 1;
    const hasSeparateEquipment = hasTwoBodies && !model.sharedEquipment;
    const upperFlags = firmwareBuild <= LAST_BUILD_WITH_FILLED_FLAGS ? 0xffff0000 : 0;
    return {
        controllerId: 100,
        setpointLimits: { pool: SETPOINT_LIMITS[model.unit], spa: SETPOINT_LIMITS[model.unit] },
        tempUnit: model.unit,
        controllerType: hasSeparateEquipment ? SEPARATE_EQUIPMENT_CONTROLLER_TYPE : EASYTOUCH_2_CONTROLLER_TYPE,
        hardwareType: hasTwoBodies ? HARDWARE_TYPES.twoBodies : HARDWARE_TYPES.oneBody,
        equipmentFlags: upperFlags | FLAGS_BY_SOLAR_SLOT_SOURCE[assignHeatSlots(model.heatSources).solarSlot],
        defaultCircuitName: 'Water Features',
        circuits,
    };
}
