import { FieldReader } from './fields.js';

const MAX_BODY_COUNT = 8;
export const MAX_CIRCUIT_COUNT = 256;

function readCircuitDefinition(reader) {
    const id = reader.readUint32();
    const name = reader.readString();
    // The bytes left out are the name index, three colour settings and the device id.
    const [, functionCode, interfaceCode, flags] = reader.readBytes(8);
    const eggTimerMinutes = reader.readUint16();
    reader.readBytes(2);
    return { id, name, functionCode, interfaceCode, flags, eggTimerMinutes };
}

/** Decodes a configuration up to its circuit list. The colour table and pump data that follow are not used. */
export function decodeConfiguration(payload) {
    const reader = new FieldReader(payload);
    const controllerId = reader.readUint32();
    const [poolMin, poolMax, spaMin, spaMax, isCelsius, controllerType, hardwareType] = reader.readBytes(8);
    return {
        controllerId,
        setpointLimits: { pool: { min: poolMin, max: poolMax }, spa: { min: spaMin, max: spaMax } },
        tempUnit: isCelsius ? 'C' : 'F',
        controllerType,
        hardwareType,
        // Builds up to 736 fill the upper 16 bits with ones, and no flag in use here lies among them.
        equipmentFlags: reader.readUint32() & 0xffff,
        defaultCircuitName: reader.readString(),
        circuits: reader.readList(readCircuitDefinition, MAX_CIRCUIT_COUNT),
    };
}

function readBodyStatus(reader) {
    return {
        bodyType: reader.readInt32(),
        lastTemp: reader.readInt32(),
        heatState: reader.readInt32(),
        heatSetpoint: reader.readInt32(),
        coolSetpoint: reader.readInt32(),
        heatMode: reader.readInt32(),
    };
}

function readCircuitStatus(reader) {
    const circuitStatus = { id: reader.readUint32(), on: reader.readUint32() !== 0 };
    // The colour bytes are a stored preference, not the colour that the light shows.
    reader.readBytes(4);
    return circuitStatus;
}

/** Decodes a status reply or push up to its circuit list. The chemistry values that follow are not used. */
export function decodeStatus(payload) {
    const reader = new FieldReader(payload);
    const state = reader.readUint32();
    const [freezeFlags, , poolDelay, spaDelay] = reader.readBytes(8);
    return {
        state,
        freezeFlags,
        delays: { pool: poolDelay, spa: spaDelay },
        airTemp: reader.readInt32(),
        bodies: reader.readList(readBodyStatus, MAX_BODY_COUNT),
        circuits: reader.readList(readCircuitStatus, MAX_CIRCUIT_COUNT),
    };
}

/** Decodes the challenge or version reply, which may have further bytes after its string. */
export function decodeLeadingString(payload) {
    return new FieldReader(payload).readString();
}
