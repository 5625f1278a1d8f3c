import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { describe, test } from 'node:test';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { startScreenLogicSimulator } from '../../../dev/simulators/screenlogic/index.js';
import { encodeIntegers } from '../../../server/drivers/screenlogic/fields.js';
import { encodeFrame, FrameDecoder } from '../../../server/drivers/screenlogic/frames.js';
import { encodeLogin } from '../../../server/drivers/screenlogic/login.js';
import { GREETING } from '../../../server/drivers/screenlogic/protocol.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
    changeBody,
    changeCircuit,
    CONFIRMED,
    findBody,
    NO_POLLING,
    recordEvents,
    toRows,
} from '../intellicenter/driverHarness.js';
import { connectDriver, readSnapshot, startDriver } from './fixtures.js';
import { CODES, MAC_ADDRESS } from './replayGateway.js';

const LOGIN = { code: CODES.login, payload: encodeLogin(MAC_ADDRESS, null) };
const POOL_ON = { code: CODES.circuit, payload: encodeIntegers(0, 505, 1) };

/** Writes the greeting joined to `requests`, and returns the codes of all replies. */
async function exchangeRequests(t, requests, simulatorOptions) {
    const simulator = await startScreenLogicSimulator(simulatorOptions);
    t.after(simulator.stop);
    const socket = net.connect(simulator.port, '127.0.0.1');
    socket.end(Buffer.concat([GREETING, ...requests.map((request, id) => encodeFrame({ id, ...request }))]));
    return new FrameDecoder().decodeChunk(Buffer.concat(await socket.toArray())).map(({ code }) => code);
}

async function connectToSimulator(t, { modelOptions, timing, ...quirks } = {}) {
    const simulator = await startScreenLogicSimulator({ model: new PoolModel(modelOptions), ...quirks });
    return { ...simulator, session: await connectDriver(t, simulator, { timing: { ...NO_POLLING, ...timing } }) };
}

describe('wire protocol', () => {
    const paddedLogin = Buffer.concat([LOGIN.payload.subarray(0, -4), Buffer.alloc(1), LOGIN.payload.subarray(-4)]);
    for (const [title, requests, expectedCodes, simulatorOptions] of [
        ['accepts the greeting joined to the first frames', [{ code: CODES.challenge }, LOGIN], [15, 28]],
        ['accepts a stray zero before the last login field', [{ ...LOGIN, payload: paddedLogin }], [28]],
        ['refuses requests after a failed login', [LOGIN, POOL_ON], [13, 13], { password: '1234' }],
        ['answers an unknown request with 30', [LOGIN, { code: 4242 }], [28, 30]],
        ['answers an unknown circuit with 31', [LOGIN, { ...POOL_ON, payload: encodeIntegers(0, 599, 1) }], [28, 31]],
        ['answers controller 100 with 31', [LOGIN, { ...POOL_ON, payload: encodeIntegers(100, 505, 1) }], [28, 31]],
        ['pushes nothing without a subscription', [LOGIN, POOL_ON], [28, 12531]],
        [
            'pushes only when the status changes',
            [LOGIN, { code: CODES.subscribe }, POOL_ON, POOL_ON],
            [28, 12523, 12531, 12500, 12531],
        ],
        ['loses the second write of a burst', [LOGIN, POOL_ON, POOL_ON], [28, 12531], { minWriteGapMs: 60_000 }],
    ]) {
        test(title, async (t) => {
            assert.deepEqual(await exchangeRequests(t, requests, simulatorOptions), expectedCodes);
        });
    }
});

describe('gateway quirks', () => {
    test('the right password is accepted', async () => {
        const simulator = await startScreenLogicSimulator({ password: 'secret' });
        assert.equal((await readSnapshot(simulator, { password: 'secret' })).identity, MAC_ADDRESS);
    });

    for (const password of ['other', null]) {
        test(`the password ${password} is reported as wrong`, async () => {
            const simulator = await startScreenLogicSimulator({ password: 'secret' });
            await assert.rejects(readSnapshot(simulator, { password }), { reason: 'wrong_password' });
        });
    }

    test('a booting gateway is retried, and not taken for a wrong password', async (t) => {
        const simulator = await startScreenLogicSimulator();
        simulator.setBooting(true);
        const session = startDriver(t, simulator);
        const [reason] = await once(session, 'offline');
        simulator.setBooting(false);
        await waitUntil(() => session.snapshot);
        assert.equal(reason, 'unreachable');
    });

    test('the zeros of a syncing gateway are never published', async (t) => {
        const { session, setSyncing } = await connectToSimulator(t);
        const expectedSnapshot = session.snapshot;
        const snapshots = recordEvents(session, 'snapshot');
        const offlineReasons = recordEvents(session, 'offline');
        setSyncing(true);
        await waitUntil(() => offlineReasons.length >= 2);
        setSyncing(false);
        await waitUntil(() => session.snapshot);
        assert.deepEqual(new Set(offlineReasons), new Set(['syncing']));
        assert.deepEqual(snapshots, [expectedSnapshot]);
    });

    test('paced writes all reach a gateway that loses bursts', async (t) => {
        const { model, session } = await connectToSimulator(t, { minWriteGapMs: 20, timing: { requestGapMs: 40 } });
        await Promise.all(model.circuits.map(({ name }) => changeCircuit(session, name, { on: true })));
        assert.ok(model.circuits.every((circuit) => circuit.on));
    });

    test('the driver reconnects after the gateway closes an idle subscribed connection', async (t) => {
        const session = startDriver(t, await startScreenLogicSimulator({ idleTimeoutMs: 300 }), { timing: NO_POLLING });
        await once(session, 'snapshot');
        const [reason] = await once(session, 'offline');
        await once(session, 'snapshot');
        assert.equal(reason, 'unreachable');
    });

    test('a gateway that has stopped answering comes back after a power cycle', async (t) => {
        const timing = { pollIntervalMs: 10, requestTimeoutMs: 500 };
        const { model, faults, powerOff, powerOn, session } = await connectToSimulator(t, { timing });
        faults.silent = true;
        await once(session, 'offline');
        await powerOff();
        faults.silent = false;
        model.setAirTemp(50);
        await powerOn();
        assert.equal((await waitUntil(() => session.snapshot)).airTemp, 50);
    });

    for (const [poolWhileSpaOn, expectedOn] of [
        ['on', true],
        ['paused', false],
    ]) {
        test(`a displaced pool that is "${poolWhileSpaOn}" does not circulate`, async (t) => {
            const { session } = await connectToSimulator(t, { poolWhileSpaOn });
            await changeBody(session, 'pool', { on: true });
            await changeBody(session, 'spa', { on: true });
            const { on, circulating } = findBody(session.snapshot, 'pool');
            assert.deepEqual([on, circulating], [expectedOn, false]);
        });
    }
});

describe('model configurations', () => {
    for (const [heatSources, heaterMode, expectedSource] of [
        [['heater', 'solar'], 'solar', 'solar'],
        [['heater', 'heatpump'], 'heatpump', 'heatpump'],
        [['heatpump'], 'heater', 'heatpump'],
        [['solar'], 'solar', 'solar'],
        [[], 'heater', 'off'],
    ]) {
        test(`with sources [${heatSources}], mode ${heaterMode} selects ${expectedSource}`, async (t) => {
            const { model, session } = await connectToSimulator(t, {
                modelOptions: { heatSources },
                firmwareBuild: 736,
            });
            assert.deepEqual(await changeBody(session, 'pool', { heaterMode }), CONFIRMED);
            assert.equal(model.getBody('pool').heaterMode, expectedSource);
        });
    }

    for (const kind of ['pool', 'spa']) {
        test(`heats a Celsius system with only a ${kind}`, async (t) => {
            const { session } = await connectToSimulator(t, { modelOptions: { unit: 'C', bodyKinds: [kind] } });
            await changeBody(session, kind, { on: true, heaterMode: 'heater', setpoint: 98.6 });
            assert.deepEqual(toRows(session.snapshot.bodies, 'kind', 'setpoint', 'heating'), [[kind, 98.6, true]]);
        });
    }

    test('freeze protection keeps the pool from being switched off', async (t) => {
        const { session } = await connectToSimulator(t, { modelOptions: { airTemp: -4 } });
        assert.throws(() => changeBody(session, 'pool', { on: false }), { code: 'freeze_protection' });
    });

    test('reads 60 circuits with UTF-16 names', async () => {
        const circuits = Array.from({ length: 60 }, (_, index) => ({ name: `Baño ${index} 💧`, kind: 'aux' }));
        const snapshot = await readSnapshot(await startScreenLogicSimulator({ model: new PoolModel({ circuits }) }));
        assert.deepEqual(toRows(snapshot.circuits, 'name', 'kind'), toRows(circuits, 'name', 'kind'));
    });
});
