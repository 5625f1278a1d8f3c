import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../support/waitUntil.js';
import { changeBody, changeCircuit, CONFIRMED, findCircuit, recordEvents, REFUSED } from './driverHarness.js';
import { connectToPanel, createHeater } from './fixtures.js';

const CELSIUS = { _SYS: { MODE: 'METRIC' } };
const HYBRID = { HGAS: { SUBTYP: 'HCOMBO' } };
const SOLAR = { HSUN: createHeater('SOLAR'), HPREF: createHeater('HXSLR') };
const ERROR_MESSAGE = { command: 'Error', messageID: 'unrelated', response: '404', description: 'Refused' };

function getLightTheme(snapshot) {
    return findCircuit(snapshot, 'Light').colorTheme;
}

describe('body writes', () => {
    for (const [title, overrides, changes, ...expectedParams] of [
        ['switches with STATUS', {}, { on: false }, { STATUS: 'OFF' }],
        ['sets whole degrees with LOTMP', {}, { setpoint: 100.6 }, { LOTMP: '101' }],
        ['sets °C on a Celsius panel', CELSIUS, { setpoint: 100.4 }, { LOTMP: '38' }],
        ['clamps to 104 °F', {}, { setpoint: 120 }, { LOTMP: '104' }],
        ['clamps to 5 °C', CELSIUS, { setpoint: 39.2 }, { LOTMP: '5' }],
        ['chooses a heater with HEATER, never HTSRC', {}, { heaterMode: 'heater' }, { HEATER: 'HGAS' }],
        ['chooses no heater with 00000', { BSPA: { HTSRC: 'HGAS' } }, { heaterMode: 'off' }, { HEATER: '00000' }],
        ['chooses the gas of a hybrid with MODE', HYBRID, { heaterMode: 'heater' }, { MODE: '7' }],
        ['chooses the heat pump of a hybrid with MODE', HYBRID, { heaterMode: 'heatpump' }, { MODE: '8' }],
        ['turns a hybrid off with MODE', { ...HYBRID, BSPA: { MODE: '7' } }, { heaterMode: 'off' }, { MODE: '1' }],
        ['chooses the solar device, not solar preferred', SOLAR, { heaterMode: 'solar' }, { HEATER: 'HSUN' }],
        [
            'keeps solar preferred when solar is chosen again',
            { ...SOLAR, BSPA: { HTSRC: 'HPREF' } },
            { heaterMode: 'solar' },
            { HEATER: 'HPREF' },
        ],
        [
            'keeps a solar preferred that only MODE shows',
            { ...SOLAR, BSPA: { HTSRC: 'HSUN', MODE: '4' } },
            { heaterMode: 'solar' },
            { MODE: '4' },
        ],
        [
            'restores a native mode',
            SOLAR,
            { heaterMode: 'solar', nativeHeaterMode: 'HEATER=HPREF' },
            { HEATER: 'HPREF' },
        ],
        [
            'ignores a native mode whose heater was removed',
            {},
            { heaterMode: 'heater', nativeHeaterMode: 'HEATER=HOLD' },
            { HEATER: 'HGAS' },
        ],
        [
            'starts the body after its heat settings',
            {},
            { on: true, heaterMode: 'heater', setpoint: 99 },
            { LOTMP: '99' },
            { HEATER: 'HGAS' },
            { STATUS: 'ON' },
        ],
    ]) {
        test(title, async (t) => {
            const { panel, session } = await connectToPanel(t, { overrides });
            await session.submit({ targetType: 'body', key: 'BSPA', changes }).sent;
            assert.deepEqual(
                panel.getWrites(),
                expectedParams.map((params) => [{ objnam: 'BSPA', params }]),
            );
        });
    }

    test('writes nothing for a command with a heat source that the body lacks', async (t) => {
        const { panel, session } = await connectToPanel(t);
        const outcome = await changeBody(session, 'spa', { setpoint: 99, heaterMode: 'solar' });
        assert.deepEqual([outcome.code, panel.getWrites()], ['change_unsupported', []]);
    });

    test('stops writing a command that a newer one has replaced', async (t) => {
        const { panel, session } = await connectToPanel(t);
        const heldReplies = [];
        panel.onWrite((reply) => heldReplies.push(reply));
        changeBody(session, 'spa', { setpoint: 99, on: true });
        await waitUntil(() => heldReplies.length > 0);
        const { sent } = session.submit({ targetType: 'body', key: 'BSPA', changes: { setpoint: 98, on: false } });
        panel.onWrite(panel.sendMessage);
        panel.sendMessage(heldReplies[0]);
        await sent;
        const writtenParams = panel.getWrites().map(([{ params }]) => params);
        assert.deepEqual(writtenParams, [{ LOTMP: '99' }, { LOTMP: '98' }, { STATUS: 'OFF' }]);
    });
});

describe('circuit writes', () => {
    test('sends each circuit in a request of its own', async (t) => {
        const { panel, session } = await connectToPanel(t);
        const keys = ['CLIGHT', 'CBLOWER'];
        await Promise.all(
            keys.map((key) => session.submit({ targetType: 'circuit', key, changes: { on: false } }).sent),
        );
        assert.deepEqual(
            panel.getWrites(),
            keys.map((objnam) => [{ objnam, params: { STATUS: 'OFF' } }]),
        );
    });

    test('sets each theme with ACT and STATUS, never USE', async (t) => {
        const expectedCodes = {
            White: 'WHITER',
            Red: 'REDR',
            Green: 'GREENR',
            Blue: 'BLUER',
            Magenta: 'MAGNTAR',
            SAm: 'SAMMOD',
            Party: 'PARTY',
            Romance: 'ROMAN',
            Caribbean: 'CARIB',
            American: 'AMERCA',
            Sunset: 'SSET',
            Royal: 'ROYAL',
        };
        const { panel, session } = await connectToPanel(t);
        for (const [colorTheme, ACT] of Object.entries(expectedCodes)) {
            await session.submit({ targetType: 'circuit', key: 'CLIGHT', changes: { on: true, colorTheme } }).sent;
            assert.deepEqual(panel.getWrites().at(-1), [{ objnam: 'CLIGHT', params: { ACT, STATUS: 'ON' } }]);
        }
    });
});

describe('a theme that USE does not show yet', () => {
    async function setPartyTheme(t, timing) {
        const { panel, session } = await connectToPanel(t, { overrides: { CLIGHT: { STATUS: 'ON' } }, timing });
        return { panel, session, outcome: await changeCircuit(session, 'Light', { on: true, colorTheme: 'Party' }) };
    }

    test('is confirmed by the acknowledgement', async (t) => {
        assert.deepEqual((await setPartyTheme(t)).outcome, CONFIRMED);
    });

    test('survives a poll that reads the old USE', async (t) => {
        const { session } = await setPartyTheme(t, { pollIntervalMs: 10, inventoryIntervalMs: 0 });
        const snapshots = recordEvents(session, 'snapshot');
        await waitUntil(() => snapshots.length >= 2);
        assert.equal(getLightTheme(snapshots[1]), 'Party');
    });

    test('gives way to a theme chosen at the panel', async (t) => {
        const { panel, session } = await setPartyTheme(t);
        panel.pushParams('CLIGHT', { USE: 'ROYAL' });
        await waitUntil(() => getLightTheme(session.snapshot) !== 'Party');
        assert.equal(getLightTheme(session.snapshot), 'Royal');
    });

    test('is dropped if USE never follows', async (t) => {
        const { session } = await setPartyTheme(t, { pollIntervalMs: 20, themeSettleMs: 200 });
        await waitUntil(() => getLightTheme(session.snapshot) !== 'Party');
        assert.equal(getLightTheme(session.snapshot), 'White');
    });
});

describe('refusals', () => {
    test('an Error with an unrelated id fails the write in flight', async (t) => {
        const { panel, session } = await connectToPanel(t);
        panel.onWrite(() => panel.sendMessage(ERROR_MESSAGE));
        assert.deepEqual(await changeCircuit(session, 'Blower', { on: true }), REFUSED);
    });

    test('a reply other than 200 fails the write', async (t) => {
        const { panel, session } = await connectToPanel(t);
        panel.onWrite((reply) => panel.sendMessage({ ...reply, response: '400' }));
        assert.deepEqual(await changeCircuit(session, 'Blower', { on: true }), REFUSED);
    });

    test('repeated Errors for one write leave the connection open', async (t) => {
        const { panel, session } = await connectToPanel(t);
        panel.onWrite(() => [ERROR_MESSAGE, ERROR_MESSAGE, ERROR_MESSAGE].forEach(panel.sendMessage));
        await changeCircuit(session, 'Blower', { on: true });
        panel.pushParams('_AIR', { SOURCE: '71' });
        await waitUntil(() => session.snapshot?.airTemp === 71);
        assert.equal(panel.upgradeRequests.length, 1);
    });

    test('a refused write is not resent after the panel has dropped its clients', async (t) => {
        const { panel, session } = await connectToPanel(t, { timing: { pollIntervalMs: 10 } });
        panel.onWrite(() => {
            panel.sendMessage(ERROR_MESSAGE);
            panel.webSocket.close();
        });
        await changeCircuit(session, 'Blower', { on: true });
        await waitUntil(() => panel.upgradeRequests.length === 2);
        const snapshots = recordEvents(session, 'snapshot');
        await waitUntil(() => snapshots.length >= 2);
        assert.equal(panel.getWrites().length, 1);
    });
});
