import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { encodeConfiguration, encodeStatus } from '../../../dev/simulators/screenlogic/payloads.js';
import { NEEDS_CAPTURES, readCapture } from '../../support/captures.js';
import { runProbe } from '../../support/serverCommands.js';
import { toRows } from '../intellicenter/driverHarness.js';
import { readSnapshot } from './fixtures.js';
import { MAC_ADDRESS, startReplayGateway } from './replayGateway.js';

function readHexCapture(fileName) {
    return Buffer.from(readCapture('screenlogic', fileName).toString().replace(/\s/g, ''), 'hex');
}

function readRecordedPayloads() {
    return {
        configuration: readHexCapture('intellitouch-i7.config.hex'),
        status: readHexCapture('intellitouch-i7.status.hex'),
    };
}

function convertCircuit(circuit) {
    return {
        id: circuit.circuit_id,
        name: circuit.name,
        nameIndex: circuit.name_index,
        functionCode: circuit.function,
        interfaceCode: circuit.interface,
        flags: circuit.flags,
        colorBytes: [circuit.color_set, circuit.color_position, circuit.color_stagger],
        deviceId: circuit.device_id,
        eggTimerMinutes: circuit.default_runtime,
        on: circuit.value === 1,
        delay: circuit.delay,
    };
}

function convertConfiguration({ configuration, body, circuit, color }) {
    const [pool, spa] = body.map((limits) => ({ min: limits.min_setpoint, max: limits.max_setpoint }));
    return {
        controllerId: configuration.controller_id,
        setpointLimits: { pool, spa },
        tempUnit: configuration.is_celsius ? 'C' : 'F',
        controllerType: configuration.controller_type,
        hardwareType: configuration.hardware_type,
        controllerData: configuration.controller_data,
        equipmentFlags: configuration.equipment_flags,
        defaultCircuitName: configuration.generic_circuit_name,
        circuits: circuit.map(convertCircuit),
        colors: color.map(({ name, value }) => ({ name, rgb: value })),
        pumpData: configuration.pump_data,
        interfaceTabFlags: configuration.interface_tab_flags,
        showAlarms: configuration.show_alarms,
    };
}

function convertStatus({ sensor, body: bodies, circuit }) {
    return {
        state: sensor.state,
        freezeFlags: sensor.freeze_mode,
        remotes: sensor.remotes,
        delays: { pool: sensor.pool_delay, spa: sensor.spa_delay, cleaner: sensor.cleaner_delay },
        airTemp: sensor.air_temperature,
        bodies: bodies.map((body) => ({
            bodyType: body.body_type,
            lastTemp: body.last_temperature,
            heatState: body.heat_state,
            heatSetpoint: body.heat_setpoint,
            coolSetpoint: body.cool_setpoint,
            heatMode: body.heat_mode,
        })),
        circuits: circuit.map(convertCircuit),
        chemistry: [
            sensor.ph * 100,
            sensor.orp,
            sensor.saturation * 100,
            sensor.salt_ppm / 50,
            sensor.ph_supply_level,
            sensor.orp_supply_level,
            sensor.active_alert,
        ].map(Math.round),
    };
}

function encodeJsonCapture(fileName) {
    const capture = JSON.parse(readCapture('screenlogic', fileName));
    return {
        firmware: capture.firmware,
        configuration: encodeConfiguration(convertConfiguration(capture)),
        status: encodeStatus(convertStatus(capture)),
    };
}

const BODY_FIELDS = ['kind', 'on', 'circulating', 'waterTemp', 'setpoint', 'heaterMode', 'heating'];
const CIRCUIT_FIELDS = ['key', 'name', 'kind', 'on', 'supportsColor', 'colorTheme', 'hiddenByDefault'];
const INTELLITOUCH = {
    system: { model: 'IntelliTouch, build 738', airTemp: 91 },
    bodies: [
        ['pool', true, true, 86, 85, 'off', false],
        ['spa', false, false, 84, 102, 'heater', false],
    ],
    circuits: [
        ['501', 'Cleaner', 'pump', false, false, null, true],
        ['502', 'Jets', 'aux', false, false, null, true],
        ['503', 'Pool Light', 'light', false, true, null, false],
        ['504', 'Spa Light', 'light', false, true, null, false],
        ['506', 'Air Blower', 'aux', false, false, null, true],
    ],
};
const EASYTOUCH = {
    system: { model: 'EasyTouch2 8, build 736', airTemp: 69 },
    bodies: [
        ['pool', false, false, 81, 83, 'off', false],
        ['spa', false, false, 84, 94, 'off', false],
    ],
    circuits: [
        ['501', 'Waterfall', 'feature', false, false, null, false],
        ['502', 'Pool Light', 'light', false, true, null, false],
        ['503', 'Spa Light', 'light', false, true, null, false],
        ['504', 'Cleaner', 'pump', false, false, null, false],
        ['506', 'Yard Light', 'light', false, false, null, false],
        ['507', 'Cameras', 'feature', true, false, null, false],
        ['508', 'Pool High', 'aux', false, false, null, false],
        ['510', 'Spillway', 'feature', false, false, null, false],
        ['511', 'Pool High', 'aux', false, false, null, true],
    ],
};

for (const [title, getPayloads, expected] of [
    ['recorded IntelliTouch i7 bytes', readRecordedPayloads, INTELLITOUCH],
    ['recorded IntelliTouch i7 values', () => encodeJsonCapture('intellitouch-i7.json'), INTELLITOUCH],
    ['recorded EasyTouch2 8 values', () => encodeJsonCapture('easytouch2-8.json'), EASYTOUCH],
]) {
    describe(title, NEEDS_CAPTURES, () => {
        const readCaptureSnapshot = async () => readSnapshot(await startReplayGateway(getPayloads()));

        test('reads the system values', async () => {
            const { bodies, circuits, ...system } = await readCaptureSnapshot();
            assert.deepEqual(system, {
                ...expected.system,
                identity: MAC_ADDRESS,
                tempUnit: 'F',
                serviceMode: false,
                freezeProtection: false,
                sharedEquipment: true,
                themeScope: 'controller',
                notice: null,
            });
        });

        test('reads both bodies', async () => {
            assert.deepEqual(toRows((await readCaptureSnapshot()).bodies, ...BODY_FIELDS), expected.bodies);
        });

        test('offers 40 to 104 °F and only the heater', async () => {
            const { bodies } = await readCaptureSnapshot();
            const expectedRow = [40, 104, ['off', 'heater']];
            assert.deepEqual(toRows(bodies, 'minSetpoint', 'maxSetpoint', 'heaterModes'), [expectedRow, expectedRow]);
        });

        test('reads the circuits', async () => {
            assert.deepEqual(toRows((await readCaptureSnapshot()).circuits, ...CIRCUIT_FIELDS), expected.circuits);
        });
    });
}

test('the simulator encodes the IntelliTouch i7 values to the recorded bytes', NEEDS_CAPTURES, () => {
    const { configuration, status } = encodeJsonCapture('intellitouch-i7.json');
    assert.deepEqual({ configuration, status }, readRecordedPayloads());
});

test('the probe prints the recorded values', NEEDS_CAPTURES, async (t) => {
    const gateway = await startReplayGateway(readRecordedPayloads());
    t.after(gateway.stop);
    const { airTemp, bodies, circuits } = await runProbe('familyA_gateway', gateway.address);
    assert.equal(airTemp, 91);
    assert.deepEqual(toRows(bodies, 'kind', 'on', 'waterTemp'), [
        ['pool', true, 86],
        ['spa', false, 84],
    ]);
    assert.equal(circuits.length, 5);
});
