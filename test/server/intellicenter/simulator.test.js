import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { describe, test } from 'node:test';
import { WebSocket } from 'ws';
import { HOUR_MS } from '../../../common/durations.js';
import { startIntelliCenterSimulator } from '../../../dev/simulators/intellicenter/index.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { waitUntil } from '../../support/waitUntil.js';
import { changeBody, changeCircuit, CONFIRMED, findBody, NO_POLLING, toRows } from './driverHarness.js';
import { connectDriver, readSnapshot } from './fixtures.js';

/** Connects a bare WebSocket client, so that the simulator is checked without the driver. */
async function connectClient(t, simulatorOptions) {
    const simulator = await startIntelliCenterSimulator(simulatorOptions);
    t.after(simulator.stop);
    const webSocket = new WebSocket(`ws://${simulator.address}/`);
    const messages = on(webSocket, 'message');
    await once(webSocket, 'open');
    const readMessage = async () => JSON.parse((await messages.next()).value[0]);
    function sendText(text) {
        webSocket.send(text);
        return readMessage();
    }
    const sendRequest = (command, entry) =>
        sendText(JSON.stringify({ command, messageID: 'request', objectList: [entry] }));
    const readParams = async (objnam, keys) =>
        (await sendRequest('GetParamList', { objnam, keys })).objectList[0].params;
    return { ...simulator, readMessage, sendText, sendRequest, readParams };
}

async function connectToSimulator(t, modelOptions, quirks) {
    const model = new PoolModel(modelOptions);
    const simulator = await startIntelliCenterSimulator({ model, ...quirks });
    return { model, session: await connectDriver(t, simulator, { timing: NO_POLLING }) };
}

describe('wire protocol', () => {
    test('echoes a key that has no value', async (t) => {
        const { readParams } = await connectClient(t);
        assert.deepEqual(await readParams('B1202', ['LOTMP', 'BOOST']), { LOTMP: '102', BOOST: 'BOOST' });
    });

    test('accepts upper-case commands', async (t) => {
        const { sendRequest } = await connectClient(t);
        assert.equal((await sendRequest('GETPARAMLIST', { objnam: 'ALL', keys: [] })).command, 'SendParamList');
    });

    test('answers text that is not JSON with a 400 Error', async (t) => {
        const { sendText } = await connectClient(t);
        const { command, response } = await sendText('ping');
        assert.deepEqual([command, response], ['Error', '400']);
    });

    for (const [objnam, key] of [
        ['B1202', 'HTSRC'],
        ['C0002', 'USE'],
    ]) {
        test(`answers a write to ${key} with a 404 Error under a new id`, async (t) => {
            const { sendRequest } = await connectClient(t);
            const reply = await sendRequest('SetParamList', { objnam, params: { [key]: '00000' } });
            assert.deepEqual([reply.command, reply.response], ['Error', '404']);
            assert.notEqual(reply.messageID, 'request');
        });
    }

    test('pushes only subscribed values that changed', async (t) => {
        const { model, sendRequest, readMessage } = await connectClient(t);
        await sendRequest('RequestParamList', { objnam: 'B1202', keys: ['STATUS', 'LOTMP'] });
        model.setAirTemp(50);
        model.setBody('spa', { on: true });
        const { messageID, ...push } = await readMessage();
        assert.deepEqual(push, { command: 'NotifyList', objectList: [{ objnam: 'B1202', params: { STATUS: 'ON' } }] });
    });

    test('stops pushing released keys', async (t) => {
        const { model, sendRequest, readParams } = await connectClient(t);
        await sendRequest('RequestParamList', { objnam: 'B1202', keys: ['STATUS'] });
        await sendRequest('ReleaseParamList', { objnam: 'B1202', keys: ['STATUS'] });
        model.setBody('spa', { on: true });
        assert.deepEqual(await readParams('B1202', ['SNAME']), { SNAME: 'Spa' });
    });

    test('a MODE write moves HEATER and HTSRC, and reaches an unsubscribed client', async (t) => {
        const { sendRequest, readMessage } = await connectClient(t);
        await sendRequest('SetParamList', { objnam: 'B1202', params: { MODE: '2' } });
        const expectedChanges = [{ objnam: 'B1202', params: { HEATER: 'H0001', HTSRC: 'H0001' } }];
        assert.deepEqual((await readMessage()).objectList, [{ changes: expectedChanges }]);
    });

    test('a hybrid heater ignores HEATER', async (t) => {
        const { sendRequest, readParams } = await connectClient(t, { hybridHeater: true });
        await sendRequest('SetParamList', { objnam: 'B1202', params: { HEATER: 'H0001' } });
        assert.deepEqual(await readParams('B1202', ['MODE']), { MODE: '1' });
    });

    for (const [condition, applyCondition] of [
        ['service mode', ({ model }) => model.setServiceMode(true)],
        ['freeze protection', ({ model }) => model.setAirTemp(30)],
        ['the dropCommands fault', ({ faults }) => Object.assign(faults, { dropCommands: true })],
    ]) {
        test(`acknowledges and ignores a pool stop under ${condition}`, async (t) => {
            const client = await connectClient(t);
            client.model.setBody('pool', { on: true });
            applyCondition(client);
            const { response } = await client.sendRequest('SetParamList', {
                objnam: 'B1101',
                params: { STATUS: 'OFF' },
            });
            assert.deepEqual([response, await client.readParams('B1101', ['STATUS'])], ['200', { STATUS: 'ON' }]);
        });
    }
});

describe('with the driver', () => {
    for (const pushBeforeReply of [false, true]) {
        test(`a push confirms a write with pushBeforeReply ${pushBeforeReply}`, async (t) => {
            const { session } = await connectToSimulator(t, {}, { pushBeforeReply });
            assert.deepEqual(
                await changeBody(session, 'spa', { on: true, setpoint: 99, heaterMode: 'heater' }),
                CONFIRMED,
            );
        });
    }

    for (const [poolWhileSpaOn, expected] of [
        ['on', { duringSpa: true, afterSpa: true }],
        ['paused', { duringSpa: false, afterSpa: true }],
        ['stopped', { duringSpa: false, afterSpa: false }],
    ]) {
        test(`shows what the panel reports for a displaced pool that is "${poolWhileSpaOn}"`, async (t) => {
            const { session } = await connectToSimulator(t, {}, { poolWhileSpaOn });
            await changeBody(session, 'pool', { on: true });
            await changeBody(session, 'spa', { on: true });
            const duringSpa = findBody(session.snapshot, 'pool').on;
            await changeBody(session, 'spa', { on: false });
            assert.deepEqual({ duringSpa, afterSpa: findBody(session.snapshot, 'pool').on }, expected);
        });
    }

    for (const hybridHeater of [false, true]) {
        test(`selects each heat source with hybridHeater ${hybridHeater}`, async (t) => {
            const heatSources = ['heater', 'solar', 'heatpump'];
            const { model, session } = await connectToSimulator(t, { heatSources }, { hybridHeater });
            for (const heaterMode of [...heatSources, 'off']) {
                assert.deepEqual(await changeBody(session, 'pool', { heaterMode }), CONFIRMED);
                assert.equal(model.getBody('pool').heaterMode, heaterMode);
            }
        });
    }

    test('choosing a heater does not start the body', async (t) => {
        const { session } = await connectToSimulator(t);
        await changeBody(session, 'spa', { heaterMode: 'heater' });
        const { heaterMode, on: isOn, heating } = findBody(session.snapshot, 'spa');
        assert.deepEqual([heaterMode, isOn, heating], ['heater', false, false]);
    });

    test('a theme changes one light', async (t) => {
        const { model, session } = await connectToSimulator(t);
        await changeCircuit(session, 'Spa Light', { on: true, colorTheme: 'Sunset' });
        assert.deepEqual(toRows(model.circuits.slice(0, 2), 'on', 'colorTheme'), [
            [false, null],
            [true, 'Sunset'],
        ]);
    });

    test('the reading of a stopped body stays frozen while the other warms', async (t) => {
        const { model, session } = await connectToSimulator(t, { airTemp: 40 });
        model.setBody('spa', { on: true, heaterMode: 'heater' });
        model.advanceTime(12 * HOUR_MS);
        await waitUntil(() => findBody(session.snapshot, 'spa').waterTemp > 100);
        const { waterTemp, circulating } = findBody(session.snapshot, 'pool');
        assert.deepEqual([waterTemp, circulating], [78, false]);
    });

    test('switches the right one of 60 circuits with non-ASCII names', async (t) => {
        const circuits = Array.from({ length: 60 }, (_, index) => ({ name: `滝 "${index}" 💧`, kind: 'feature' }));
        const { model, session } = await connectToSimulator(t, { circuits });
        await changeCircuit(session, circuits[57].name, { on: true });
        assert.equal(
            model.circuits.findIndex((circuit) => circuit.on),
            57,
        );
    });

    for (const kind of ['pool', 'spa']) {
        test(`reads a system with only an unheated ${kind}`, async () => {
            const model = new PoolModel({ bodyKinds: [kind], heatSources: [] });
            const { bodies } = await readSnapshot(await startIntelliCenterSimulator({ model }));
            assert.deepEqual(toRows(bodies, 'kind', 'heaterModes'), [[kind, []]]);
        });
    }

    test('a silent panel times out during the WebSocket handshake', async () => {
        const simulator = await startIntelliCenterSimulator();
        simulator.faults.silent = true;
        await assert.rejects(readSnapshot(simulator, { timing: { requestTimeoutMs: 100 } }), {
            name: 'RequestTimeoutError',
        });
    });

    test('a change made while the panel was powered off shows after power-on', async () => {
        const simulator = await startIntelliCenterSimulator();
        await simulator.powerOff();
        simulator.model.setAirTemp(50);
        await simulator.powerOn();
        assert.equal((await readSnapshot(simulator)).airTemp, 50);
    });
});
