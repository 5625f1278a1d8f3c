import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { test } from 'node:test';
import { startOmniLogicSimulator } from '../../../dev/simulators/omnilogic/index.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { encodeMessage, encodeXmlPayload, MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { buildEquipmentRequest, TELEMETRY_REQUEST } from '../../../server/drivers/omnilogic/requests.js';
import { waitUntil } from '../../support/waitUntil.js';

const POOL_FILTER = { bodyId: 1, id: 2 };

/** Sends `requests` without pacing or acks, and resolves once the simulator has received them all. */
async function sendRawRequests(testContext, requests, quirks) {
    const model = new PoolModel();
    const onRequest = testContext.mock.fn();
    const isMessageLost = testContext.mock.fn(() => false);
    const simulator = await startOmniLogicSimulator({ model, onRequest, isMessageLost, ...quirks });
    const socket = dgram.createSocket('udp4').bind(0, LOOPBACK_HOST);
    testContext.after(() => socket.close());
    testContext.after(simulator.stop);
    requests.forEach(({ type, xml }, id) => {
        socket.send(encodeMessage({ id, type, payload: encodeXmlPayload(xml) }), simulator.port, LOOPBACK_HOST);
    });
    await waitUntil(() => onRequest.mock.callCount() === requests.length);

    function getMessages(messageType) {
        return isMessageLost.mock.calls.map((call) => call.arguments[0]).filter(({ type }) => type === messageType);
    }

    return { model, getMessages };
}

test('the simulator stops replying at the 25th request of a burst', async (t) => {
    const { getMessages } = await sendRawRequests(t, Array(30).fill(buildEquipmentRequest(POOL_FILTER, 50)));
    assert.equal(getMessages(MESSAGE_TYPES.controllerAck).length, 24);
});

test('the simulator retransmits an unacknowledged message under the same id', async (t) => {
    const { getMessages } = await sendRawRequests(t, [TELEMETRY_REQUEST], { retransmitIntervalMs: 1 });
    await waitUntil(() => getMessages(MESSAGE_TYPES.telemetry).length === 6);
    assert.equal(new Set(getMessages(MESSAGE_TYPES.telemetry).map(({ id }) => id)).size, 1);
});

test('the simulator acknowledges and ignores a write with the wrong body id', async (t) => {
    const { model, getMessages } = await sendRawRequests(t, [buildEquipmentRequest({ ...POOL_FILTER, bodyId: 0 }, 50)]);
    assert.deepEqual([getMessages(MESSAGE_TYPES.controllerAck).length, model.isBodyOn('pool')], [1, false]);
});
