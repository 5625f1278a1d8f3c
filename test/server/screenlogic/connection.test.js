import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { getNextRequestId } from '../../../server/drivers/screenlogic/GatewayClient.js';
import { screenLogicDriver } from '../../../server/drivers/screenlogic/index.js';
import { openLoopbackTransport } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';
import { changeCircuit, recordEvents } from '../intellicenter/driverHarness.js';
import {
    buildPayloads,
    CELSIUS,
    connectToGateway,
    readGateway,
    readSnapshot,
    startDriver,
    startGateway,
} from './fixtures.js';
import { CODES, decodeIntegers, MAC_ADDRESS } from './replayGateway.js';

const HANDSHAKE_CODES = [
    CODES.challenge,
    CODES.login,
    CODES.version,
    CODES.configuration,
    CODES.subscribe,
    CODES.status,
];

describe('handshake', () => {
    test('writes the greeting alone', async (t) => {
        let writeSpy;
        const openTransport = (options) => ({
            async openStream() {
                const stream = await openLoopbackTransport(options).openStream();
                writeSpy = t.mock.method(stream, 'write');
                return stream;
            },
        });
        await readSnapshot(await startGateway(), { openTransport });
        assert.equal(writeSpy.mock.calls[0].arguments[0].toString(), 'CONNECTSERVERHOST\r\n\r\n');
    });

    test('pauses for greetingDelayMs before the first frame', async () => {
        const gaps = [];
        function connect(context) {
            function runRequest(task, options) {
                gaps.push(options?.gapMs);
                return context.runRequest(task, options);
            }
            return screenLogicDriver.connect({ ...context, runRequest });
        }
        await readSnapshot(await startGateway(), {
            driver: { ...screenLogicDriver, connect },
            timing: { greetingDelayMs: 7 },
        });
        assert.equal(gaps[1], 7);
    });

    test('defaults to 250 ms pauses, a 3 s timeout and a poll every 30 s', () => {
        const { greetingDelayMs, requestGapMs, requestTimeoutMs, pollIntervalMs } = screenLogicDriver.timing;
        assert.deepEqual([greetingDelayMs, requestGapMs, requestTimeoutMs, pollIntervalMs], [250, 250, 3000, 30_000]);
    });

    test('repeats the whole handshake, with the subscription, after the gateway drops the connection', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        gateway.socket.destroy();
        await once(session, 'snapshot');
        assert.deepEqual(gateway.getRequestCodes(), [...HANDSHAKE_CODES, ...HANDSHAKE_CODES]);
    });

    test('a read-only connection does not subscribe', async () => {
        const gateway = await startGateway();
        await readSnapshot(gateway);
        assert.deepEqual(
            gateway.getRequestCodes(),
            HANDSHAKE_CODES.filter((code) => code !== CODES.subscribe),
        );
    });

    for (const [title, password, expectedHex] of [
        ['logs in with 16 zero bytes when there is no password', null, '00'.repeat(16)],
        ['logs in with the challenge encrypted under the password', '1234', '4c18c5c12e7a6a309707f3cae7f71374'],
    ]) {
        test(title, async (t) => {
            const { gateway } = await connectToGateway(t, { password });
            const loginHex = gateway.getRequestPayload(CODES.login).toString('hex');
            assert.equal(loginHex, `5c0100000000000007000000416e64726f69640010000000${expectedHex}02000000`);
        });
    }

    test('subscribes with a client id from 32767 to 65535', async (t) => {
        const { gateway } = await connectToGateway(t);
        const [, clientId] = decodeIntegers(gateway.getRequestPayload(CODES.subscribe));
        assert.ok(clientId >= 32767 && clientId <= 65535);
    });

    test('reads the MAC from a challenge that has spare bytes', async () => {
        const gateway = await startGateway();
        gateway.payloads[CODES.challenge] = Buffer.concat([gateway.payloads[CODES.challenge], Buffer.from('spare')]);
        assert.equal((await readSnapshot(gateway)).identity, MAC_ADDRESS);
    });

    test('rejects another gateway at the same address', async (t) => {
        const session = startDriver(t, await startGateway(), { identity: '00-C0-33-AA-BB-CC' });
        assert.equal((await once(session, 'offline'))[0], 'wrong_device');
    });
});

describe('frame routing', () => {
    test('request ids wrap to 0 after 32766', () => {
        assert.deepEqual([0, 32765, 32766].map(getNextRequestId), [1, 32766, 0]);
    });

    test('keeps one request in flight', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        const events = [];
        gateway.onRequest(CODES.circuit, (reply) => {
            events.push('request');
            setTimeout(() => {
                events.push('reply');
                gateway.sendFrames(reply);
            }, 20);
        });
        ['Light', 'Blower'].forEach((name) => changeCircuit(session, name, { on: true }));
        await waitUntil(() => events.length === 4);
        assert.deepEqual(events, ['request', 'reply', 'request', 'reply']);
    });

    for (const code of [CODES.statusPush, 12501, 12504, 12505, 9806, 4242]) {
        test(`does not take push ${code} for a reply when it has the id of the request`, async () => {
            const gateway = await startGateway();
            const payload = gateway.payloads[CODES.status];
            gateway.respond = (request, reply) => gateway.sendFrames({ id: request.id, code, payload }, reply);
            assert.deepEqual(await readSnapshot(gateway), await readGateway());
        });
    }

    test('ignores a reply with the id of another request', async () => {
        const gateway = await startGateway();
        gateway.respond = (_request, reply) => gateway.sendFrames({ id: reply.id + 100, code: reply.code }, reply);
        assert.deepEqual(await readSnapshot(gateway), await readGateway());
    });

    test('a push joined to a status reply is not overwritten by it', async () => {
        const gateway = await startGateway();
        const push = { id: 531, code: CODES.statusPush, payload: buildPayloads({ airTemp: 71 }).status };
        gateway.onRequest(CODES.status, (reply) => gateway.sendFrames(reply, push));
        assert.equal((await readSnapshot(gateway)).airTemp, 71);
    });
});

describe('status', () => {
    for (const state of [0, 2, 9]) {
        test(`state ${state} makes the gateway unavailable`, async () => {
            await assert.rejects(readGateway({ state }), { reason: 'syncing' });
        });
    }

    test('publishes only the last status of a burst of pushes', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        const payloads = [71, 72, 73].map((airTemp) => buildPayloads({ airTemp }).status);
        gateway.sendFrames(...payloads.map((payload) => ({ id: 0, code: CODES.statusPush, payload })));
        const [{ airTemp }] = await once(session, 'snapshot');
        assert.equal(airTemp, 73);
    });

    test('a poll pings and reads the status', async (t) => {
        const { gateway } = await connectToGateway(t, {
            timing: { pollIntervalMs: 10, configurationIntervalMs: Infinity },
        });
        const expectedCodes = [...HANDSHAKE_CODES, CODES.ping, CODES.status];
        await waitUntil(() => gateway.requests.length >= expectedCodes.length);
        assert.deepEqual(gateway.getRequestCodes().slice(0, expectedCodes.length), expectedCodes);
    });

    test('reads the configuration again periodically', async (t) => {
        const { gateway, session } = await connectToGateway(t, {
            timing: { pollIntervalMs: 10, configurationIntervalMs: 30 },
        });
        gateway.payloads[CODES.configuration] = buildPayloads({ blower: { name: 'Slide' } }).configuration;
        await waitUntil(() => session.snapshot.circuits[1].name !== 'Blower');
        assert.equal(session.snapshot.circuits[1].name, 'Slide');
    });

    test('never reads pushed °C values as °F when the unit changes', async (t) => {
        const { gateway, session } = await connectToGateway(t);
        const snapshots = recordEvents(session, 'snapshot');
        const { configuration, status } = buildPayloads(CELSIUS);
        gateway.payloads[CODES.configuration] = configuration;
        gateway.pushStatus(status);
        gateway.pushStatus(status);
        const { tempUnit, airTemp } = await waitUntil(() => snapshots[0]);
        assert.deepEqual([tempUnit, airTemp], ['C', 68]);
    });
});
