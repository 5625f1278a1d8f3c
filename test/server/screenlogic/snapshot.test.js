import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findBody, findCircuit, toRows } from '../intellicenter/driverHarness.js';
import { CELSIUS, readGateway } from './fixtures.js';

const BOTH_ON = { pool: { on: true }, spa: { on: true } };

async function readSpa(overrides) {
    return findBody(await readGateway(overrides), 'spa');
}

async function readBlower(blower) {
    return (await readGateway({ blower })).circuits.at(-1);
}

describe('circuits', () => {
    for (const [field, values, kind, supportsColor] of [
        ['functionCode', [16], 'light', true],
        ['functionCode', [7, 8, 9, 10, 11, 12, 17, 18], 'light', false],
        ['interfaceCode', [3, 4], 'light', false],
        ['functionCode', [5, 6], 'pump', false],
        ['functionCode', [13, 14, 15], 'feature', false],
        ['interfaceCode', [2], 'feature', false],
        ['functionCode', [0, 3, 4, 99], 'aux', false],
    ]) {
        test(`reads ${field} ${values.join(', ')} as ${kind} with supportsColor ${supportsColor}`, async () => {
            for (const value of values) {
                const circuit = await readBlower({ [field]: value });
                assert.deepEqual([circuit.kind, circuit.supportsColor], [kind, supportsColor], String(value));
            }
        });
    }

    for (const [fields, expected] of [
        [{ interfaceCode: 5 }, true],
        [{ interfaceCode: 6 }, true],
        [{ name: 'Aux 4' }, true],
        [{ name: 'Feature 2' }, true],
        [{ name: 'AuxEx' }, true],
        [{ name: 'Aux Pump' }, false],
    ]) {
        test(`reads ${JSON.stringify(fields)} as hiddenByDefault ${expected}`, async () => {
            assert.equal((await readBlower(fields)).hiddenByDefault, expected);
        });
    }

    test('keeps circuits with the same trimmed name apart by id', async () => {
        const { circuits } = await readGateway({ blower: { name: 'Light  ' } });
        assert.deepEqual(toRows(circuits, 'key', 'name'), [
            ['525', 'Light'],
            ['529', 'Light'],
        ]);
    });

    test('does not take the stored colour set for a theme', async () => {
        const snapshot = await readGateway({ light: { on: true, colorBytes: [6, 1, 10] } });
        assert.equal(findCircuit(snapshot, 'Light').colorTheme, null);
    });
});

describe('system', () => {
    for (const [airTemp, expected] of [
        [-12, -12],
        [0, 0],
        [65535, null],
    ]) {
        test(`reads the air value ${airTemp} as ${expected}`, async () => {
            assert.equal((await readGateway({ airTemp })).airTemp, expected);
        });
    }

    test('only bit 0x08 means freeze protection', async () => {
        assert.equal((await readGateway({ freezeFlags: 0x08 })).freezeProtection, true);
        assert.equal((await readGateway({ freezeFlags: 0xf7 })).freezeProtection, false);
    });

    test('freeze protection covers running circuits with flag 1', async () => {
        const flagged = { on: true, flags: 1 };
        const { bodies, circuits } = await readGateway({
            freezeFlags: 8,
            pool: flagged,
            spa: { flags: 1 },
            light: { on: true },
            blower: flagged,
        });
        assert.deepEqual(
            [...bodies, ...circuits].map((item) => item.freezeProtected),
            [true, false, false, true],
        );
    });
});

describe('bodies', () => {
    test('offers only a body that has a circuit, although the status lists both', async () => {
        const { bodies, sharedEquipment } = await readGateway({ spa: { functionCode: 0 } });
        assert.deepEqual([bodies.map(({ kind }) => kind), sharedEquipment], [['pool'], false]);
    });

    test('a body that the status leaves out has no readings', async () => {
        const { waterTemp, setpoint } = await readSpa({ bodies: [] });
        assert.deepEqual([waterTemp, setpoint], [null, null]);
    });

    test('takes circuit 505 as the pool switch where two circuits have the pool function', async () => {
        const snapshot = await readGateway({ blower: { id: 505, functionCode: 2, on: true } });
        assert.equal(findBody(snapshot, 'pool').on, true);
    });

    for (const [title, overrides, expected] of [
        ['a pool that reads on does not circulate while the spa is on', BOTH_ON, [false, true]],
        ['both bodies circulate on controller type 5', { ...BOTH_ON, controllerType: 5 }, [true, true]],
        ['a body does not circulate during its delay', { ...BOTH_ON, delays: { pool: 0, spa: 1 } }, [false, false]],
        ['nothing counts as circulating in service mode', { ...BOTH_ON, state: 3 }, [false, false]],
    ]) {
        test(title, async () => {
            assert.deepEqual(
                (await readGateway(overrides)).bodies.map((body) => body.circulating),
                expected,
            );
        });
    }

    test('any heat state but 0 is heating', async () => {
        for (const heatState of [0, 1, 2, 3]) {
            assert.equal((await readSpa({ spa: { heatState } })).heating, heatState > 0);
        }
    });

    test('ignores the cool setpoint', async () => {
        assert.deepEqual(await readGateway({ spa: { coolSetpoint: 33 } }), await readGateway());
    });

    test('reports the egg timer of the body circuit', async () => {
        assert.equal((await readSpa({ spa: { eggTimerMinutes: 90 } })).runTimeLimitMinutes, 90);
    });

    test('converts a Celsius panel to °F', async () => {
        const { waterTemp, setpoint } = await readSpa(CELSIUS);
        assert.deepEqual([waterTemp, setpoint], [86, 100.4]);
    });

    for (const [title, overrides, expected] of [
        ['offers the reported limits', { limits: { min: 50, max: 100 } }, [50, 100]],
        ['converts limits that a Celsius panel reports in °C', CELSIUS, [39.2, 104]],
        ['keeps limits that a Celsius panel reports in °F', { ...CELSIUS, limits: { min: 40, max: 104 } }, [40, 104]],
        ['replaces zero limits with 40 to 104 °F', { limits: { min: 0, max: 0 } }, [40, 104]],
    ]) {
        test(title, async () => {
            const { minSetpoint, maxSetpoint } = await readSpa(overrides);
            assert.deepEqual([minSetpoint, maxSetpoint], expected);
        });
    }
});

describe('heat modes', () => {
    for (const [title, equipmentFlags, expected] of [
        ['always offers the heater, for which there is no flag', 0, ['off', 'heater']],
        ['offers solar with flag 0x1', 0x1, ['off', 'heater', 'solar']],
        ['offers the solar output as a heat pump with flag 0x2', 0x3, ['off', 'heater', 'heatpump']],
        ['ignores the upper flags that build 736 fills with ones', 0xffff8038, ['off', 'heater']],
    ]) {
        test(title, async () => {
            assert.deepEqual((await readSpa({ equipmentFlags })).heaterModes, expected);
        });
    }

    for (const [heatMode, expected] of ['off', 'solar', 'solar', 'heater', 'heater'].entries()) {
        test(`reads mode ${heatMode} as ${expected}`, async () => {
            const { heaterMode, nativeHeaterMode } = await readSpa({ equipmentFlags: 1, spa: { heatMode } });
            assert.deepEqual([heaterMode, nativeHeaterMode], [expected, String(heatMode)]);
        });
    }
});
