import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { omniLogicDriver } from '../../../server/drivers/omnilogic/index.js';
import { MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { openLoopbackTransport, startConnectedSession } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';
import { formatConfiguration, formatTelemetry } from './documents.js';
import { startReplayServer } from './replayServer.js';
import { CONFIRMED, NO_RETRY_TIMING, startSystem } from './simulatedSystem.js';

function assertCircuitNames({ session, model }) {
    const getNames = ({ circuits }) => circuits.map(({ name }) => name).sort();
    assert.deepEqual(getNames(session.snapshot), getNames(model));
}

function loseFirstMessage(messageType) {
    let messageCount = 0;
    return ({ type }) => type === messageType && ++messageCount === 1;
}

for (const [description, quirks] of [
    ['a controller that waits for the ack of each block', { blockBytes: 100, waitsForBlockAck: true }],
    ['a controller that sends all blocks at once', { blockBytes: 100, waitsForBlockAck: false }],
    [
        'a configuration in one message and telemetry in blocks',
        { configurationShape: 'single', telemetryShape: 'blocks' },
    ],
    ['uncompressed replies', { isCompressed: false }],
    ['old firmware', { hasOldFirmware: true }],
]) {
    test(`reads ${description}`, async (t) => {
        assertCircuitNames(await startSystem(t, { quirks }));
    });
}

test('reads a compact controller that has no air sensor', async (t) => {
    const { session } = await startSystem(t, { quirks: { variant: 'compact', hasAirSensor: false } });
    assert.deepEqual([session.snapshot.model, session.snapshot.airTemp], ['OmniPL', null]);
});

test('reads a system that has only a spa', async (t) => {
    const { session } = await startSystem(t, { model: new PoolModel({ bodyKinds: ['spa'] }) });
    assert.deepEqual(
        [session.snapshot.bodies.map(({ kind }) => kind), session.snapshot.sharedEquipment],
        [['spa'], false],
    );
});

test('reads 48 circuits whose names repeat and contain markup, digits and emoji', async (t) => {
    const names = ['Bob\'s <Slide> & "Falls"', '007', '噴水 💦', '&amp;', 'true', '<!DOCTYPE'];
    const kinds = ['light', 'feature', 'pump', 'aux'];
    const circuits = Array.from({ length: 48 }, (_, index) => ({
        name: names[index % names.length],
        kind: kinds[index % kinds.length],
    }));
    assertCircuitNames(await startSystem(t, { model: new PoolModel({ circuits }) }));
});

for (const messageName of ['lead', 'block', 'telemetry']) {
    test(`accepts the retransmission of a lost ${messageName} message`, async (t) => {
        const quirks = { isMessageLost: loseFirstMessage(MESSAGE_TYPES[messageName]), retransmitIntervalMs: 100 };
        assertCircuitNames(await startSystem(t, { quirks }));
    });
}

test('a lost write is repeated', async (t) => {
    const quirks = { isMessageLost: loseFirstMessage(MESSAGE_TYPES.setEquipment) };
    const system = await startSystem(t, { quirks, timing: { retryIntervalMs: 50 } });
    assert.deepEqual(await system.submitChange('pool', { on: true }).outcome, CONFIRMED);
});

test('a controller that replies more slowly than the retry interval is usable', async (t) => {
    const system = await startSystem(t, { timing: { retryIntervalMs: 20 } });
    system.simulator.faults.responseDelayMs = 100;
    assert.deepEqual(await system.submitChange('pool', { on: true }).outcome, CONFIRMED);
});

test('one failed poll does not take the controller offline', async (t) => {
    let requestCount = 0;
    const isMessageLost = ({ type }) => type === MESSAGE_TYPES.requestTelemetry && ++requestCount === 2;
    const timing = { requestTimeoutMs: 1000, maxPollFailures: omniLogicDriver.timing.maxPollFailures };
    const system = await startSystem(t, { quirks: { isMessageLost }, timing });
    const handleOffline = t.mock.fn();
    system.session.on('offline', handleOffline);
    await system.waitForPolls(1);
    assert.equal(handleOffline.mock.callCount(), 0);
});

test('a silent controller goes offline', async (t) => {
    const { session, simulator } = await startSystem(t, { timing: { requestTimeoutMs: 200 } });
    simulator.faults.silent = true;
    const [reason] = await once(session, 'offline');
    assert.equal(reason, 'unreachable');
});

test('concurrent commands use one socket at a time', async (t) => {
    const openSockets = new Set();
    let maxOpenSocketCount = 0;
    const openTransport = (settings) => ({
        async openDatagramSocket() {
            const socket = await openLoopbackTransport(settings).openDatagramSocket();
            openSockets.add(socket);
            maxOpenSocketCount = Math.max(maxOpenSocketCount, openSockets.size);
            const closeSocket = socket.close;
            socket.close = () => {
                openSockets.delete(socket);
                closeSocket();
            };
            return socket;
        },
    });
    const system = await startSystem(t, { openTransport });
    await Promise.all(system.model.circuits.map(({ name }) => system.confirmChange(name, { on: true })));
    assert.equal(maxOpenSocketCount, 1);
});

test('commands work again after a power cycle', async (t) => {
    const system = await startSystem(t, { timing: { requestTimeoutMs: 500 } });
    await system.simulator.powerOff();
    await once(system.session, 'offline');
    await system.simulator.powerOn();
    await waitUntil(() => system.session.snapshot);
    assert.deepEqual(await system.submitChange('pool', { on: true }).outcome, CONFIRMED);
});

test('the configuration is reloaded when its checksum changes', async (t) => {
    const system = await startSystem(t);
    const { key } = system.getTarget('Waterfall');
    system.model.setCircuit('Waterfall', { name: 'Grotto' });
    assert.equal((await waitUntil(() => system.getTarget('Grotto'))).key, key);
});

for (const [description, systemOptions, expectsReload] of [
    ['with a matching checksum is kept however old it is', { timing: { configurationMaxAgeMs: 0 } }, false],
    ['without a checksum is kept while it is recent', { quirks: { hasOldFirmware: true } }, false],
    [
        'without a checksum is reloaded once it is old',
        { quirks: { hasOldFirmware: true }, timing: { configurationMaxAgeMs: 0 } },
        true,
    ],
]) {
    test(`a configuration ${description}`, async (t) => {
        const system = await startSystem(t, systemOptions);
        await system.waitForPolls(1);
        assert.equal(system.getRequests('RequestConfiguration').length > 1, expectsReload);
    });
}

test('a checksum that never matches does not reload the configuration on every poll', async (t) => {
    const telemetry = formatTelemetry([['Backyard', { ConfigChksum: 999 }]]);
    const server = await startReplayServer(t, { configuration: formatConfiguration(), telemetry });
    await startConnectedSession(t, { driver: omniLogicDriver, simulator: server, timingOverrides: NO_RETRY_TIMING });
    await waitUntil(() => server.requests.length >= 5);
    assert.equal(server.requests.filter(({ name }) => name === 'RequestConfiguration').length, 1);
});
