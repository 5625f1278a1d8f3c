import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatRecord } from '../../../dev/simulators/omnilogic/formatXml.js';
import { parseConfiguration } from '../../../server/drivers/omnilogic/configuration.js';
import { buildSnapshot } from '../../../server/drivers/omnilogic/snapshot.js';
import { parseTelemetry } from '../../../server/drivers/omnilogic/telemetry.js';
import { BODY_ID, formatConfiguration, formatTelemetry } from './documents.js';

const ITEM_ID = 40;
const FIRST_SOURCE_ID = 50;
const STATE_CODES = Array.from({ length: 14 }, (_, code) => code);

function readSnapshot(equipment, statuses, startingIds) {
    return buildSnapshot(
        parseConfiguration(formatConfiguration(equipment)),
        parseTelemetry(formatTelemetry(statuses)),
        startingIds,
    );
}

/** Returns the snapshot of a pool whose only equipment is one `elementName`. */
function readItem(elementName, { fields, status, backyard = {}, startingIds }) {
    return readSnapshot(
        [formatRecord(elementName, { 'System-Id': ITEM_ID, ...fields })],
        [
            ['Backyard', backyard],
            [elementName, { systemId: ITEM_ID, ...status }],
        ],
        startingIds,
    );
}

/** `sources` maps a Heater-Type, without its prefix, to the telemetry attributes of that source. */
function readHeatedBody(sources, thermostatStatus = { enable: 1 }) {
    const operations = Object.keys(sources).map((type, index) =>
        formatRecord('Operation', {}, [
            formatRecord('Heater-Equipment', { 'System-Id': FIRST_SOURCE_ID + index, 'Heater-Type': `HTR_${type}` }),
        ]),
    );
    const statuses = Object.values(sources).map((status, index) => [
        'Heater',
        { systemId: FIRST_SOURCE_ID + index, ...status },
    ]);
    const thermostat = formatRecord(
        'Heater',
        { 'System-Id': ITEM_ID, Enabled: 'no', 'Current-Set-Point': 70 },
        operations,
    );
    return readSnapshot([thermostat], [['VirtualHeater', { systemId: ITEM_ID, ...thermostatStatus }], ...statuses])
        .bodies[0];
}

function isAnythingOn({ bodies, circuits }) {
    return [...bodies, ...circuits].some((item) => item.on);
}

for (const [elementName, attribute, expectedCodes] of [
    ['Filter', 'filterState', [1, 2, 5, 8, 9, 10]],
    ['Pump', 'pumpState', [1, 2, 4]],
    ['Relay', 'relayState', [1, 2]],
    ['ColorLogic-Light', 'lightState', [2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13]],
]) {
    test(`${attribute} reads as on for the codes ${expectedCodes.join(', ')}`, () => {
        const onCodes = STATE_CODES.filter((code) =>
            isAnythingOn(readItem(elementName, { status: { [attribute]: code } })),
        );
        assert.deepEqual(onCodes, expectedCodes);
    });
}

for (const [elementName, status] of [
    ['Filter', { filterState: 12 }],
    ['Pump', { pumpState: 3 }],
    ['Relay', { relayState: 5 }],
]) {
    test(`a ${elementName} that waits to start reads as on after a write turned it on`, () => {
        assert.equal(isAnythingOn(readItem(elementName, { status, startingIds: new Set([ITEM_ID]) })), true);
    });
}

for (const [elementName, status] of [
    ['Filter', { filterState: 1, whyFilterIsOn: 15 }],
    ['Pump', { pumpState: 2 }],
    ['Relay', { relayState: 2 }],
    ['Relay', { relayState: 1, whyOn: 9 }],
]) {
    test(`a ${elementName} with ${JSON.stringify(status)} means freeze protection`, () => {
        assert.equal(readItem(elementName, { status }).freezeProtection, true);
    });
}

test('every backyard state except 1 is service mode', () => {
    const normalStates = STATE_CODES.filter((state) => !readSnapshot([], [['Backyard', { state }]]).serviceMode);
    assert.deepEqual(normalStates, [1]);
});

test('service mode shows equipment as off despite leftover states', () => {
    assert.equal(isAnythingOn(readItem('Filter', { status: { filterState: 1 }, backyard: { state: 2 } })), false);
    assert.equal(isAnythingOn(readItem('Pump', { status: { pumpState: 1 }, backyard: { state: 2 } })), false);
});

for (const [description, state, reading, expectedTemp] of [
    ['-1 is no reading', 1, -1, null],
    ['255 is no reading', 1, 255, null],
    ['65535 is no reading', 1, 65535, null],
    ['an empty attribute is no reading', 1, '', null],
    ['0 is a reading', 1, 0, 0],
    ['-5 is a reading', 1, -5, -5],
    ['a value in service mode is no reading', 2, 70, null],
]) {
    test(`as a temperature, ${description}`, () => {
        const { airTemp, bodies } = readSnapshot(
            [],
            [
                ['Backyard', { state, airTemp: reading }],
                ['BodyOfWater', { systemId: BODY_ID, waterTemp: reading }],
            ],
        );
        assert.deepEqual([airTemp, bodies[0].waterTemp], [expectedTemp, expectedTemp]);
    });
}

for (const [elementName, functions, expectedKind] of [
    ['Relay', ['RLY_LIGHT', 'RLY_POOL_LIGHT', 'RLY_BACKYARD_LIGHT'], 'light'],
    ['Relay', ['RLY_WATER_FEATURE', 'RLY_WATERFALL', 'RLY_LAMINARS', 'RLY_BLOWER'], 'feature'],
    ['Pump', ['PMP_WATER_SLIDE', 'PMP_FOUNTAIN', 'PMP_JETS'], 'feature'],
    ['Pump', ['PMP_PUMP', 'PMP_CLEANER_IN_FLOOR', 'PMP_UNKNOWN'], 'pump'],
    ['Relay', ['RLY_ACCESSORY', 'RLY_CLEANER', 'RLY_UNKNOWN'], 'aux'],
]) {
    test(`the functions ${functions.join(', ')} give the kind ${expectedKind}`, () => {
        for (const circuitFunction of functions) {
            assert.equal(
                readItem(elementName, { fields: { Function: circuitFunction } }).circuits[0].kind,
                expectedKind,
            );
        }
    });
}

test('a fire pit is not offered as a circuit', () => {
    assert.deepEqual(readItem('Relay', { fields: { Function: 'RLY_FIREPIT' } }).circuits, []);
});

test('an item without a system id is left out', () => {
    assert.deepEqual(readSnapshot([formatRecord('Relay', { Name: 'Aux' })]).circuits, []);
});

for (const [fields, expectedCount, expectedTheme] of [
    [{ Type: 'COLOR_LOGIC_2_5' }, 12, 'Afternoon Sky'],
    [{ Type: 'COLOR_LOGIC_UCL', 'V2-Active': 'no' }, 17, 'Royal Blue'],
    [{ Type: 'COLOR_LOGIC_UCL', 'V2-Active': 'yes' }, 27, 'Royal Blue'],
    [{ Type: 'CL_P_COLOR' }, 12, 'Romance'],
    [{ Type: 'CL_Z_COLOR' }, 14, 'Cobalt Blue'],
    [{ Type: 'COLOR_LOGIC_SAM' }, 0, null],
]) {
    test(`a ${fields.Type} light with ${expectedCount} themes reads show 2 as ${expectedTheme}`, () => {
        const [light] = readItem('ColorLogic-Light', { fields, status: { currentShow: 2 } }).circuits;
        assert.deepEqual(
            [light.colorThemes.length, light.colorTheme, light.supportsColor],
            [expectedCount, expectedTheme, expectedCount > 0],
        );
    });
}

for (const [sourceTypes, expectedModes] of [
    [
        ['GAS', 'ELECTRIC', 'SMART'],
        ['off', 'heater'],
    ],
    [
        ['HEAT_PUMP', 'SMART_HEAT_PUMP', 'GEOTHERMAL'],
        ['off', 'heatpump'],
    ],
    [['SOLAR'], ['off', 'solar']],
    [['CHILLER'], []],
]) {
    test(`a source of type ${sourceTypes.join(' or ')} offers the modes [${expectedModes}]`, () => {
        for (const sourceType of sourceTypes) {
            assert.deepEqual(readHeatedBody({ [sourceType]: {} }).heaterModes, expectedModes);
        }
    });
}

test('among several enabled sources, heater precedes heatpump, which precedes solar', () => {
    const sources = { SOLAR: { enable: 1 }, HEAT_PUMP: { enable: 1 } };
    assert.equal(readHeatedBody({ ...sources, GAS: { enable: 1 } }).heaterMode, 'heater');
    assert.equal(readHeatedBody({ ...sources, GAS: { enable: 0 } }).heaterMode, 'heatpump');
});

test('an enabled thermostat without an enabled source is in mode off', () => {
    assert.equal(readHeatedBody({ GAS: { enable: 0 } }).heaterMode, 'off');
});

test('setpoint and mode come from telemetry, not from the configuration', () => {
    const { setpoint, heaterMode } = readHeatedBody({ GAS: { enable: 1 } }, { enable: 1, 'Current-Set-Point': 88 });
    assert.deepEqual({ setpoint, heaterMode }, { setpoint: 88, heaterMode: 'heater' });
});

test('a body is heating only in heaterState 1, whatever whyHeaterIsOn says', () => {
    const heatingCodes = STATE_CODES.filter(
        (heaterState) => readHeatedBody({ GAS: { heaterState } }, { whyHeaterIsOn: 1 }).heating,
    );
    assert.deepEqual(heatingCodes, [1]);
});

test('a heat pump that runs in cool mode is not heating', () => {
    assert.equal(readHeatedBody({ HEAT_PUMP: { heaterState: 1 } }, { Mode: 1 }).heating, false);
});

test('unknown elements and attributes are ignored', () => {
    const snapshot = readSnapshot(
        [formatRecord('Cover', { 'System-Id': 9 })],
        [['Cover', { systemId: 9, position: 'open' }]],
    );
    assert.deepEqual(snapshot, readSnapshot());
});
