import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { changeBody, changeCircuit, CONFIRMED, recordEvents, REFUSED } from '../intellicenter/driverHarness.js';
import { buildPayloads, CELSIUS, CIRCUIT_IDS, connectToGateway } from './fixtures.js';
import { CODES } from './replayGateway.js';

const SOLAR = { equipmentFlags: 0x1 };
const PARTY = { on: true, colorTheme: 'Party' };

describe('spa writes, which address controller 0 and body 1', () => {
    const { circuit, setpoint, heatMode } = CODES;
    for (const [title, overrides, changes, ...expectedWrites] of [
        ['switches the body by its circuit', {}, { on: true }, [circuit, 0, CIRCUIT_IDS.spa, 1]],
        ['sets whole degrees', {}, { setpoint: 100.6 }, [setpoint, 0, 1, 101]],
        ['sets °C on a Celsius panel', CELSIUS, { setpoint: 102.2 }, [setpoint, 0, 1, 39]],
        ['clamps to the reported limits', { limits: { min: 50, max: 100 } }, { setpoint: 104 }, [setpoint, 0, 1, 100]],
        ['writes off as mode 0', { spa: { heatMode: 3 } }, { heaterMode: 'off' }, [heatMode, 0, 1, 0]],
        ['writes heater as mode 3', {}, { heaterMode: 'heater' }, [heatMode, 0, 1, 3]],
        ['writes solar as mode 1', SOLAR, { heaterMode: 'solar' }, [heatMode, 0, 1, 1]],
        ['writes heat pump as mode 1', { equipmentFlags: 0x3 }, { heaterMode: 'heatpump' }, [heatMode, 0, 1, 1]],
        ['keeps solar preferred', { ...SOLAR, spa: { heatMode: 2 } }, { heaterMode: 'solar' }, [heatMode, 0, 1, 2]],
        ['restores solar preferred', SOLAR, { heaterMode: 'solar', nativeHeaterMode: '2' }, [heatMode, 0, 1, 2]],
        ['never writes mode 4', {}, { heaterMode: 'heater', nativeHeaterMode: '4' }, [heatMode, 0, 1, 3]],
        [
            'starts the body after its heat settings',
            {},
            { on: true, heaterMode: 'heater', setpoint: 99 },
            [setpoint, 0, 1, 99],
            [heatMode, 0, 1, 3],
            [circuit, 0, CIRCUIT_IDS.spa, 1],
        ],
    ]) {
        test(title, async (t) => {
            const { gateway, session } = await connectToGateway(t, { overrides });
            await session.submit({ targetType: 'body', key: 'spa', changes }).sent;
            assert.deepEqual(gateway.getWrites(), expectedWrites);
        });
    }

    test('writes nothing for a command with a heat source that is not installed', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        const { code } = await changeBody(session, 'spa', { setpoint: 99, heaterMode: 'solar' });
        assert.deepEqual([code, gateway.getWrites()], ['change_unsupported', []]);
    });

    test('does not cancel a running delay', async (t) => {
        const { gateway, session } = await connectToGateway(t, { overrides: { delays: { pool: 1, spa: 1 } } });
        gateway.requests.length = 0;
        await session.submit({ targetType: 'body', key: 'spa', changes: { on: true } }).sent;
        assert.deepEqual(gateway.getRequestCodes(), [circuit]);
    });
});

describe('confirmation', () => {
    test('an acknowledgement alone does not confirm a switch', async (t) => {
        const { session } = await connectToGateway(t, { timing: { commandTimeoutMs: 200, confirmPollIntervalMs: 20 } });
        assert.equal((await changeCircuit(session, 'Blower', { on: true })).result, 'timeout');
    });

    test('reads the status again until it shows the new value', async (t) => {
        const { gateway, session } = await connectToGateway(t, { timing: { confirmPollIntervalMs: 10 } });
        const snapshots = recordEvents(session, 'snapshot');
        const outcome = changeCircuit(session, 'Blower', { on: true });
        await waitUntil(() => snapshots.length >= 2);
        gateway.payloads[CODES.status] = buildPayloads({ blower: { on: true } }).status;
        assert.deepEqual(await outcome, CONFIRMED);
    });

    for (const errorCode of [30, 31]) {
        test(`error ${errorCode} fails the command`, async (t) => {
            const { gateway, session } = await connectToGateway(t);
            gateway.onRequest(CODES.circuit, ({ id }) => gateway.sendFrames({ id, code: errorCode }));
            assert.deepEqual(await changeCircuit(session, 'Blower', { on: true }), REFUSED);
        });
    }

    test('refuses commands in service mode', async (t) => {
        const { session } = await connectToGateway(t, { overrides: { state: 3 } });
        assert.throws(() => changeCircuit(session, 'Blower', { on: true }), { code: 'service_mode' });
    });

    test('does not send a write that was replaced during the request gap', async (t) => {
        const { gateway, session } = await connectToGateway(t, { timing: { requestGapMs: 100 } });
        const setSetpoint = (setpoint) =>
            session.submit({ targetType: 'body', key: 'spa', changes: { setpoint } }).sent;
        await setSetpoint(97);
        await Promise.all([setSetpoint(98), setSetpoint(99)]);
        assert.deepEqual(
            gateway.getWrites().map((write) => write.at(-1)),
            [97, 99],
        );
    });
});

describe('themes', () => {
    test('sends the light command of each theme before the switch', async (t) => {
        const expectedCommands = {
            Party: 5,
            Romance: 6,
            Caribbean: 7,
            American: 8,
            Sunset: 9,
            Royal: 10,
            Blue: 13,
            Green: 14,
            Red: 15,
            White: 16,
            Magenta: 17,
        };
        const { gateway, session } = await connectToGateway(t, { overrides: { light: { on: true } } });
        for (const [colorTheme, lightCommand] of Object.entries(expectedCommands)) {
            await changeCircuit(session, 'Light', { on: true, colorTheme });
            assert.deepEqual(gateway.getWrites().slice(-2), [
                [CODES.light, 0, lightCommand],
                [CODES.circuit, 0, CIRCUIT_IDS.light, 1],
            ]);
        }
    });

    test('the acknowledgement confirms a theme for every colour light', async (t) => {
        const { session } = await connectToGateway(t, {
            overrides: { light: { on: true }, blower: { functionCode: 16 } },
        });
        assert.deepEqual(await changeCircuit(session, 'Light', PARTY), CONFIRMED);
        assert.deepEqual(
            session.snapshot.circuits.map(({ colorTheme }) => colorTheme),
            ['Party', 'Party'],
        );
    });

    test('a new session shows the theme that an earlier one saved', async (t) => {
        const { session } = await connectToGateway(t, { overrides: { light: { on: true } } });
        const savedMemories = recordEvents(session, 'memory');
        await changeCircuit(session, 'Light', PARTY);
        const { session: nextSession } = await connectToGateway(t, { memory: savedMemories.at(-1) });
        assert.equal(nextSession.snapshot.circuits[0].colorTheme, 'Party');
    });

    test('a refused theme is not saved', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        const savedMemories = recordEvents(session, 'memory');
        gateway.onRequest(CODES.light, ({ id }) => gateway.sendFrames({ id, code: 31 }));
        assert.deepEqual([await changeCircuit(session, 'Light', PARTY), savedMemories], [REFUSED, []]);
    });
});
