import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NEEDS_CAPTURES, readCapture } from '../../support/captures.js';
import { runProbe } from '../../support/serverCommands.js';
import { changeBody, CONFIRMED, NO_POLLING, toRows } from './driverHarness.js';
import { connectDriver, readSnapshot } from './fixtures.js';
import { startReplayPanel } from './replayPanel.js';

function readLoggedMessages(fileName, direction) {
    const prefix = `[${direction}] `;
    const lines = readCapture('intellicenter', fileName).toString().split('\n');
    return lines.filter((line) => line.startsWith(prefix)).map((line) => JSON.parse(line.slice(prefix.length)));
}

/** Merges a nested object list into `objects`, leaving out keys that echo their own name. */
function mergeObjectList(objects, objectList, objectType) {
    for (const { objnam, params } of objectList) {
        objects[objnam] ??= {};
        objects[objnam].OBJTYP ??= objectType;
        for (const [key, value] of Object.entries(params)) {
            if (Array.isArray(value)) {
                mergeObjectList(objects, value);
            } else if (value !== key) {
                objects[objnam][key] = value;
            }
        }
    }
    return objects;
}

function replayTraffic() {
    const requests = readLoggedMessages('traffic-1.064.txt', 'OUTGOING');
    const objects = {};
    for (const { messageID, objectList = [] } of readLoggedMessages('traffic-1.064.txt', 'INCOMING')) {
        // Some replies give an object's type only through their request's condition.
        const condition = requests.find((request) => request.messageID === messageID)?.condition;
        mergeObjectList(objects, objectList, /^OBJTYP ?= ?(\w+)/.exec(condition)?.[1]);
    }
    return startReplayPanel(objects);
}

async function readHardwareCapture(name) {
    const { answer } = JSON.parse(readCapture('intellicenter', `hardware-${name}.json`));
    return readSnapshot(await startReplayPanel(mergeObjectList({}, answer)));
}

describe('recorded traffic of firmware 1.064', NEEDS_CAPTURES, () => {
    test('reads the system values', async () => {
        const { bodies, circuits, ...system } = await readSnapshot(await replayTraffic());
        assert.deepEqual(system, {
            model: 'IntelliCenter 1.064',
            identity: null,
            tempUnit: 'F',
            airTemp: 46,
            serviceMode: false,
            freezeProtection: false,
            sharedEquipment: true,
            themeScope: 'circuit',
            notice: null,
        });
    });

    test('reads both bodies', async () => {
        const { bodies } = await readSnapshot(await replayTraffic());
        assert.deepEqual(
            toRows(bodies, 'key', 'kind', 'on', 'waterTemp', 'setpoint', 'heaterMode', 'heating', 'heaterModes'),
            [
                ['B1101', 'pool', false, 55, 78, 'off', false, ['off', 'heater']],
                ['B1202', 'spa', false, 58, 104, 'off', false, ['off', 'heater']],
            ],
        );
    });

    test('reads exactly the nine circuits of the owner', async () => {
        const { circuits } = await readSnapshot(await replayTraffic());
        assert.deepEqual(toRows(circuits, 'key', 'name', 'kind', 'on', 'supportsColor', 'colorTheme'), [
            ['C0002', 'Air Blower', 'feature', false, false, null],
            ['C0003', 'Water Feature', 'feature', false, false, null],
            ['C0004', 'Pool Light', 'light', false, true, 'White'],
            ['C0005', 'Bubbler Light', 'light', false, true, 'White'],
            ['C0007', 'Spa Light', 'light', false, true, 'White'],
            ['C0008', 'Fountain valve', 'feature', false, false, null],
            ['C0009', 'Spa Fountain', 'feature', false, false, null],
            ['C0010', 'Infloor Cleaner', 'feature', false, false, null],
            ['C0011', 'Spillway', 'feature', false, false, null],
        ]);
    });

    test('the probe prints the recorded values', async (t) => {
        const panel = await replayTraffic();
        t.after(panel.stop);
        const { airTemp, bodies, circuits } = await runProbe('familyA_native', panel.address);
        assert.equal(airTemp, 46);
        assert.deepEqual(toRows(bodies, 'kind', 'waterTemp', 'setpoint'), [
            ['pool', 55, 78],
            ['spa', 58, 104],
        ]);
        assert.equal(circuits.length, 9);
    });

    test('switches the pool on with the recorded request, and accepts the recorded reply', async (t) => {
        const [recordedRequest] = readLoggedMessages('turn-body-on.txt', 'OUTGOING');
        const [recordedReply] = readLoggedMessages('turn-body-on.txt', 'INCOMING');
        const panel = await replayTraffic();
        panel.onWrite(({ messageID }) => {
            panel.sendMessage({ ...recordedReply, messageID });
            panel.pushParams('B1101', { STATUS: 'ON' });
        });
        const session = await connectDriver(t, panel, { timing: NO_POLLING });
        assert.deepEqual(await changeBody(session, 'pool', { on: true }), CONFIRMED);
        assert.deepEqual(panel.getWrites(), [recordedRequest.objectList]);
    });
});

describe('recorded hardware definitions', NEEDS_CAPTURES, () => {
    for (const [name, spaSetpoint, spaHeaterMode] of [
        ['circuits', 104, 'heater'],
        ['groups', 103, 'heater'],
        ['heaters', 103, 'off'],
        ['sensors', 103, 'heater'],
        ['pumps', 103, 'heater'],
    ]) {
        test(`reads the setpoints and heater modes in the ${name} definition`, async () => {
            const { bodies } = await readHardwareCapture(name);
            assert.deepEqual(toRows(bodies, 'kind', 'setpoint', 'heaterMode', 'waterTemp'), [
                ['pool', 86, 'off', null],
                ['spa', spaSetpoint, spaHeaterMode, null],
            ]);
        });
    }

    test('reads the lights and features', async () => {
        const { circuits } = await readHardwareCapture('circuits');
        assert.deepEqual(toRows(circuits, 'key', 'name', 'kind', 'supportsColor'), [
            ['C0002', 'Scuppers', 'feature', false],
            ['C0003', 'Air Blower', 'feature', false],
            ['C0004', 'Spa Light', 'light', true],
            ['C0005', 'Pool Light', 'light', true],
            ['C0007', 'Cleaner', 'feature', false],
            ['C0008', 'Pool High Speed', 'feature', false],
            ['C0009', 'Pool Low Speed', 'feature', false],
        ]);
    });

    test('finds the one feature among twenty internal circuits', async () => {
        const { circuits } = await readHardwareCapture('groups');
        assert.deepEqual(toRows(circuits, 'key', 'name', 'kind'), [['FTR01', 'Spa Return', 'feature']]);
    });

    test('offers a heater that is listed twice only once', async () => {
        const { bodies } = await readHardwareCapture('heaters');
        assert.deepEqual(
            bodies.map((body) => body.heaterModes),
            [
                ['off', 'heater'],
                ['off', 'heater'],
            ],
        );
    });

    test('reads the air sensor among the three sensors', async () => {
        assert.equal((await readHardwareCapture('sensors')).airTemp, 48);
    });

    test('does not offer solar for a solar sensor with no solar heater', async () => {
        const { bodies } = await readHardwareCapture('sensors');
        assert.deepEqual(
            bodies.map((body) => body.heaterModes.includes('solar')),
            [false, false],
        );
    });

    test('does not list pumps as circuits', async () => {
        assert.deepEqual((await readHardwareCapture('pumps')).circuits, []);
    });
});
