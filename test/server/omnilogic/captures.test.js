import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omniLogicDriver } from '../../../server/drivers/omnilogic/index.js';
import { readSnapshotOnce } from '../../../server/equipment/driverConnection.js';
import { NEEDS_CAPTURES, readCapture } from '../../support/captures.js';
import { runProbe } from '../../support/serverCommands.js';
import { openLoopbackTransport, startConnectedSession } from '../../support/driverSession.js';
import { startReplayServer } from './replayServer.js';
import { NO_RETRY_TIMING } from './simulatedSystem.js';

const EMPTY_TELEMETRY = '<STATUS version="1.11" />';
const SYSTEM_FIELDS = ['model', 'airTemp', 'sharedEquipment', 'serviceMode', 'freezeProtection'];
const BODY_FIELDS = [
    'key',
    'kind',
    'on',
    'waterTemp',
    'setpoint',
    'minSetpoint',
    'maxSetpoint',
    'heaterMode',
    'heaterModes',
    'heating',
];
// Each expected circuit ends with its number of themes.
const CIRCUIT_FIELDS = ['key', 'name', 'kind', 'on', 'colorTheme'];

// `startWrites` pairs a target with the body id, equipment id and value of the write that turns it on.
const RECORDINGS = [
    {
        name: 'shared-pool-spa',
        hasTelemetry: true,
        system: ['OmniLogic', 67, true, false, false],
        bodies: [
            ['1', 'pool', true, 74, 84, 65, 104, 'off', ['off', 'heater', 'solar'], false],
            ['8', 'spa', false, null, 99, 65, 104, 'off', ['off', 'heater', 'solar'], false],
        ],
        circuits: [
            ['13', 'Spa Light', 'light', false, 'Tranquility', 27],
            ['14', 'Jet', 'feature', false, null, 0],
            ['15', 'Blower', 'feature', false, null, 0],
            ['22', 'Water Ft', 'feature', false, null, 0],
            ['23', 'Pool Light', 'light', false, 'Tranquility', 27],
            ['24', 'Sheer Lts', 'light', false, 'Voodoo Lounge', 17],
            ['27', 'Yard Lights', 'light', true, null, 0],
            ['36', 'UV Ozone', 'aux', true, null, 0],
        ],
        startWrites: [
            ['body', '8', [8, 10, 50]],
            ['circuit', '14', [8, 14, 50]],
            ['circuit', '22', [1, 22, 1]],
            ['circuit', '27', [0, 27, 1]],
        ],
    },
    {
        name: 'pool-no-heater',
        hasTelemetry: true,
        system: ['OmniPL', 110, false, false, false],
        bodies: [['10', 'pool', true, 84, null, 40, 104, 'off', [], false]],
        circuits: [
            ['14', 'Fountain', 'feature', false, null, 0],
            ['15', 'Color Lights', 'light', false, 'Afternoon Sky', 12],
        ],
        startWrites: [
            // The filter already runs at 60 %, and must not drop to its last speed of 18 %.
            ['body', '10', [10, 11, 60]],
            ['circuit', '14', [10, 14, 100]],
        ],
    },
    {
        name: 'two-speed-many-lights',
        hasTelemetry: false,
        system: ['OmniLogic', null, false, false, false],
        bodies: [['1', 'pool', false, null, null, 65, 90, 'off', ['off', 'heater'], false]],
        circuits: [
            ['9', 'Bubblers', 'feature', false, null, 0],
            ['10', 'Tanning', 'light', false, null, 17],
            ['23', 'Main', 'light', false, null, 17],
            ['24', 'SM-WATERFALL', 'light', false, null, 17],
            ['25', 'Small Falls', 'light', false, null, 27],
            ['26', 'Large Falls', 'light', false, null, 17],
            ['27', 'LG-WATERFALL', 'light', false, null, 17],
            ['28', 'Waterfall', 'feature', false, null, 0],
        ],
        startWrites: [
            ['body', '1', [1, 2, 100]],
            ['circuit', '25', [0, 25, 1]],
            ['circuit', '28', [1, 28, 100]],
        ],
    },
];

function replayRecording(testContext, { name, hasTelemetry }) {
    return startReplayServer(testContext, {
        configuration: readCapture('omnilogic', `${name}.config.xml`).toString(),
        telemetry: hasTelemetry ? readCapture('omnilogic', `${name}.telemetry.xml`).toString() : EMPTY_TELEMETRY,
    });
}

function getValues(item, fields) {
    return fields.map((field) => item[field]);
}

for (const recording of RECORDINGS) {
    test(`${recording.name}: a snapshot has the recorded values`, NEEDS_CAPTURES, async (t) => {
        const server = await replayRecording(t, recording);
        const snapshot = await readSnapshotOnce({
            driver: omniLogicDriver,
            settings: { address: server.address },
            timingOverrides: NO_RETRY_TIMING,
            openTransport: openLoopbackTransport,
        });
        const bodies = snapshot.bodies.map((body) => getValues(body, BODY_FIELDS));
        const circuits = snapshot.circuits
            .toSorted((left, right) => left.key - right.key)
            .map((circuit) => [...getValues(circuit, CIRCUIT_FIELDS), circuit.colorThemes.length]);
        assert.deepEqual(getValues(snapshot, SYSTEM_FIELDS), recording.system);
        assert.deepEqual(bodies, recording.bodies);
        assert.deepEqual(circuits, recording.circuits);
    });

    test(`${recording.name}: equipment is turned on under its recorded ids and speed`, NEEDS_CAPTURES, async (t) => {
        const server = await replayRecording(t, recording);
        const session = await startConnectedSession(t, {
            driver: omniLogicDriver,
            simulator: server,
            timingOverrides: NO_RETRY_TIMING,
        });
        for (const [targetType, key, expectedValues] of recording.startWrites) {
            await session.submit({ targetType, key, changes: { on: true } }).sent;
            const write = server.requests.findLast(({ name }) => name === 'SetUIEquipmentCmd');
            assert.deepEqual(write.values.slice(0, 3), expectedValues);
        }
    });
}

test('the probe command prints a recording and sends only reads', NEEDS_CAPTURES, async (t) => {
    const server = await replayRecording(t, RECORDINGS[0]);
    const { airTemp, bodies, circuits } = await runProbe('familyB_standard', server.address);
    assert.deepEqual([airTemp, bodies.map((body) => body.waterTemp), circuits.length], [67, [74, null], 8]);
    assert.deepEqual(
        new Set(server.requests.map(({ name }) => name)),
        new Set(['RequestTelemetryData', 'RequestConfiguration']),
    );
});
