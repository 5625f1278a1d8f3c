import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findBody, findCircuit, toRows } from './driverHarness.js';
import { createHeater, readPanel, readSnapshot, startPanel } from './fixtures.js';

async function readSpa(params, otherOverrides) {
    return findBody(await readPanel({ BSPA: params, ...otherOverrides }), 'spa');
}

function getCircuitNames({ circuits }) {
    return circuits.map(({ name }) => name);
}

describe('circuits', () => {
    for (const [subtypes, kind, supportsColor] of [
        [['INTELLI', 'GLOW', 'MAGIC2', 'CLRCASC', 'LITSHO'], 'light', true],
        [['LIGHT', 'DIMMER', 'GLOWT'], 'light', false],
        [['MASTER', 'MASTER2'], 'pump', false],
        [['CIRCGRP'], 'feature', false],
        [['GENERIC', '11', 'SUBTYP'], 'aux', false],
    ]) {
        test(`reads ${subtypes.join(', ')} as ${kind} with supportsColor ${supportsColor}`, async () => {
            for (const SUBTYP of subtypes) {
                const circuit = findCircuit(await readPanel({ CBLOWER: { SUBTYP } }), 'Blower');
                assert.deepEqual([circuit.kind, circuit.supportsColor], [kind, supportsColor], SUBTYP);
            }
        });
    }

    test('FEATR makes a feature of any circuit but a light', async () => {
        const { circuits } = await readPanel({ CLIGHT: { FEATR: 'ON' }, CBLOWER: { FEATR: 'ON' } });
        assert.deepEqual(
            circuits.map(({ kind }) => kind),
            ['light', 'feature'],
        );
    });

    test('leaves out internal circuits and body switches', async () => {
        const snapshot = await readPanel({ X0043: { OBJTYP: 'CIRCUIT', SUBTYP: 'Generic', SNAME: 'Cleaner' } });
        assert.deepEqual(getCircuitNames(snapshot), ['Light', 'Blower']);
    });

    test('reads USE as a theme for colour lights only', async () => {
        assert.deepEqual(toRows((await readPanel()).circuits, 'name', 'colorTheme'), [
            ['Light', 'White'],
            ['Blower', null],
        ]);
    });

    test('orders by LISTORD as a number', async () => {
        const snapshot = await readPanel({ CLIGHT: { LISTORD: '10' }, CBLOWER: { LISTORD: '9' } });
        assert.deepEqual(getCircuitNames(snapshot), ['Blower', 'Light']);
    });

    test('trims names', async () => {
        assert.deepEqual(getCircuitNames(await readPanel({ CLIGHT: { SNAME: 'Light ' } })), ['Light', 'Blower']);
    });

    test('uses the id for a name that echoes its key', async () => {
        assert.deepEqual(getCircuitNames(await readPanel({ CLIGHT: { SNAME: 'SNAME' } })), ['CLIGHT', 'Blower']);
    });
});

describe('system', () => {
    test('skips the _FDR object of firmware 3.008, whose every key is an echo', async () => {
        const panel = await startPanel();
        panel.respond = (request, reply) => {
            const params = Object.fromEntries(request.objectList[0].keys.map((key) => [key, key]));
            panel.sendMessage({ ...reply, objectList: [{ objnam: '_FDR', params }, ...reply.objectList] });
        };
        assert.deepEqual(await readSnapshot(panel), await readPanel());
    });

    test('treats a key that comes back under an empty name as absent', async () => {
        const panel = await startPanel();
        panel.respond = (_request, reply) =>
            panel.webSocket.send(JSON.stringify(reply).replace('"SOURCE":"70"', '"":"SOURCE"'));
        assert.equal((await readSnapshot(panel)).airTemp, null);
    });

    for (const [SOURCE, expected] of [
        ['70', 70],
        ['0', 0],
        ['-5', -5],
        ['ERR', null],
        ['', null],
        ['65535', null],
    ]) {
        test(`reads the calibrated air value "${SOURCE}" as ${expected}`, async () => {
            assert.equal((await readPanel({ _AIR: { SOURCE } })).airTemp, expected);
        });
    }

    for (const [SERVICE, expected] of [
        ['AUTO', false],
        ['SERVICE', false],
        ['MANUAL', true],
        ['TIMEOUT', true],
    ]) {
        test(`reads SERVICE=${SERVICE} as serviceMode ${expected}`, async () => {
            assert.equal((await readPanel({ _SYS: { SERVICE } })).serviceMode, expected);
        });
    }

    test('FREEZE on a running circuit does not mean that freeze protection is active', async () => {
        const snapshot = await readPanel({ CBLOWER: { FREEZE: 'ON', STATUS: 'ON' } });
        assert.deepEqual([snapshot.freezeProtection, findCircuit(snapshot, 'Blower').freezeProtected], [false, false]);
    });

    test('the FRZ circuit protects the running equipment that takes part', async () => {
        const running = { STATUS: 'ON' };
        const participating = { STATUS: 'ON', FREEZE: 'ON' };
        const { freezeProtection, bodies, circuits } = await readPanel({
            _FRZ: running,
            BPOOL: running,
            BSPA: running,
            CPOOL: participating,
            CBLOWER: participating,
            CLIGHT: running,
        });
        const protectedKeys = [...bodies, ...circuits].filter((item) => item.freezeProtected).map(({ key }) => key);
        assert.equal(freezeProtection, true);
        assert.deepEqual(protectedKeys, ['BPOOL', 'CBLOWER']);
    });
});

describe('bodies', () => {
    test('reads the water from LSTTMP, not the shared TEMP', async () => {
        assert.equal((await readSpa({ TEMP: '49', LSTTMP: '58' })).waterTemp, 58);
    });

    test('does not take HITMP for a maximum', async () => {
        const { setpoint, maxSetpoint } = await readSpa({ LOTMP: '104', HITMP: '103' });
        assert.deepEqual([setpoint, maxSetpoint], [104, 104]);
    });

    test('converts a Celsius panel to °F, with 5 °C as its minimum', async () => {
        const spa = await readSpa({ LSTTMP: '30', LOTMP: '38' }, { _SYS: { MODE: 'METRIC' } });
        assert.deepEqual([spa.waterTemp, spa.setpoint, spa.minSetpoint, spa.maxSetpoint], [86, 100.4, 41, 104]);
    });

    test('a pool that reads on does not circulate while the spa has the shared pump', async () => {
        const { bodies } = await readPanel({ BPOOL: { STATUS: 'ON' }, BSPA: { STATUS: 'ON' } });
        assert.deepEqual(toRows(bodies, 'kind', 'on', 'circulating'), [
            ['pool', true, false],
            ['spa', true, true],
        ]);
    });

    test('bodies with separate equipment circulate together', async () => {
        const separate = { STATUS: 'ON', SHARE: '00000' };
        const { bodies } = await readPanel({ BPOOL: separate, BSPA: separate });
        assert.deepEqual(
            bodies.map((body) => body.circulating),
            [true, true],
        );
    });

    test('reports the egg timer of the body switch unless DNTSTP disables it', async () => {
        const { bodies } = await readPanel({ CPOOL: { DNTSTP: 'ON' }, CSPA: { TIME: '90' } });
        assert.deepEqual(
            bodies.map((body) => body.runTimeLimitMinutes),
            [null, 90],
        );
    });

    test('only HTMODE 1 to 8 is heating, whatever the STATUS of the heater', async () => {
        for (const [HTMODE, expected] of Object.entries({ 0: false, 1: true, 4: true, 8: true, 9: false, 10: false })) {
            assert.equal((await readSpa({ HTMODE }, { HGAS: { STATUS: 'ON' } })).heating, expected, HTMODE);
        }
    });
});

describe('heaters', () => {
    for (const [subtypes, expected] of [
        [
            ['GENERIC', 'MASTER', 'MAXE', 'ETI250'],
            ['off', 'heater'],
        ],
        [['SOLAR'], ['off', 'solar']],
        [
            ['ULTRA', 'HTPMP'],
            ['off', 'heatpump'],
        ],
        [['HCOMBO'], ['off', 'heater', 'heatpump']],
        [['HXSLR', 'HXULT'], []],
    ]) {
        test(`offers [${expected}] for ${subtypes.join(', ')}`, async () => {
            for (const SUBTYP of subtypes) {
                assert.deepEqual((await readSpa({}, { HGAS: { SUBTYP } })).heaterModes, expected, SUBTYP);
            }
        });
    }

    test('offers a heater only to the bodies that it lists', async () => {
        const { bodies } = await readPanel({ HGAS: { BODY: 'BSPA' } });
        assert.deepEqual(
            bodies.map((body) => body.heaterModes),
            [[], ['off', 'heater']],
        );
    });

    test('shows solar preferred as solar', async () => {
        const spa = await readSpa({ HTSRC: 'HPREF' }, { HSUN: createHeater('SOLAR'), HPREF: createHeater('HXSLR') });
        assert.equal(spa.heaterMode, 'solar');
    });

    test('reads the source of a hybrid heater from MODE', async () => {
        for (const [MODE, expected] of Object.entries({ 1: 'off', 7: 'heater', 8: 'heatpump' })) {
            const spa = await readSpa({ HTSRC: 'HGAS', MODE }, { HGAS: { SUBTYP: 'HCOMBO' } });
            assert.equal(spa.heaterMode, expected);
        }
    });
});
