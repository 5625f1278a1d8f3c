import { encodeConfiguration, encodeStatus } from '../../../dev/simulators/screenlogic/payloads.js';
import { screenLogicDriver } from '../../../server/drivers/screenlogic/index.js';
import { createDriverHarness, NO_POLLING } from '../intellicenter/driverHarness.js';
import { FAST_TIMING } from './fastTiming.js';
import { startReplayGateway } from './replayGateway.js';

// None of these ids is the standard one, so that the tests also show that the driver discovers them.
export const CIRCUIT_IDS = { spa: 520, pool: 522, light: 525, blower: 529 };
const DEFAULT_CIRCUITS = {
    spa: { name: 'Hot Tub', functionCode: 1 },
    pool: { name: 'Filter', functionCode: 2 },
    light: { name: 'Light', functionCode: 16 },
    blower: { name: 'Blower', functionCode: 0 },
};
const CIRCUIT = { interfaceCode: 0, flags: 0, eggTimerMinutes: 720, on: false };
const BODY = { lastTemp: 80, heatState: 0, heatSetpoint: 90, coolSetpoint: 70, heatMode: 0 };

export const CELSIUS = {
    tempUnit: 'C',
    airTemp: 20,
    limits: { min: 4, max: 40 },
    pool: { lastTemp: 25, heatSetpoint: 28 },
    spa: { lastTemp: 30, heatSetpoint: 38 },
};

export const { startDriver, connectDriver, readSnapshot } = createDriverHarness(screenLogicDriver, FAST_TIMING);

/**
 * Returns the `configuration` and `status` payloads of a small system. `overrides` holds fields of either payload;
 * under `pool`, `spa`, `light` and `blower` it holds fields of that circuit or body.
 */
export function buildPayloads({ limits = { min: 40, max: 104 }, ...overrides } = {}) {
    const fields = {
        controllerId: 100,
        tempUnit: 'F',
        controllerType: 13,
        hardwareType: 0,
        equipmentFlags: 0,
        defaultCircuitName: '',
        setpointLimits: { pool: limits, spa: limits },
        state: 1,
        freezeFlags: 0,
        delays: { pool: 0, spa: 0 },
        airTemp: 70,
        bodies: ['pool', 'spa'].map((kind, bodyType) => ({ ...BODY, bodyType, ...overrides[kind] })),
        circuits: Object.entries(CIRCUIT_IDS).map(([key, id]) => ({
            ...CIRCUIT,
            ...DEFAULT_CIRCUITS[key],
            id,
            ...overrides[key],
        })),
        ...overrides,
    };
    return { configuration: encodeConfiguration(fields), status: encodeStatus(fields) };
}

export function startGateway(overrides) {
    return startReplayGateway(buildPayloads(overrides));
}

export async function readGateway(overrides) {
    return readSnapshot(await startGateway(overrides));
}

/** Connects a session to a replay gateway. It does not poll unless `timing` says so. */
export async function connectToGateway(t, { overrides, timing, ...sessionOptions } = {}) {
    const gateway = await startGateway(overrides);
    const session = await connectDriver(t, gateway, { timing: { ...NO_POLLING, ...timing }, ...sessionOptions });
    return { gateway, session };
}
