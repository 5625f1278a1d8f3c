import dgram from 'node:dgram';
import { once } from 'node:events';
import { decodeMessage, encodeMessage, MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { LOOPBACK_HOST } from '../simulatorHost.js';
import { parseRequest } from './parseRequest.js';

const CONTROLLER = { version: '1.20', clientType: 3 };
const MAX_RETRANSMIT_COUNT = 5;
const FLOOD_WINDOW_MS = 2000;

/** Returns a function that counts a request, and returns whether a flood of them has silenced the controller. */
function createFloodDetector({ floodRequestCount, floodSilenceMs }) {
    let requestTimes = [];
    let silenceEndsAt = 0;

    return function countRequest() {
        const now = performance.now();
        requestTimes = [...requestTimes.filter((time) => now - time < FLOOD_WINDOW_MS), now];
        if (requestTimes.length >= floodRequestCount) {
            silenceEndsAt = now + floodSilenceMs;
        }
        return now < silenceEndsAt;
    };
}

/**
 * Serves the controller's side of the UDP protocol: acks, message ids and retransmission.
 * `handleRequest({ id, type, name, values })` returns the messages of the reply, which is none for a write.
 */
export async function startDatagramServer({ port, sendReply, handleRequest, options }) {
    const socket = dgram.createSocket('udp4');
    const countRequest = createFloodDetector(options);
    const unackedById = new Map();
    let nextMessageId = 1;
    let isClosed = false;

    function sendMessage(message, client) {
        const datagram = encodeMessage({ ...message, sender: CONTROLLER });
        sendReply(() => {
            if (!isClosed && !options.isMessageLost(message)) {
                socket.send(datagram, client.port, client.address);
            }
        });
    }

    function sendUntilAcked(message, client, onAck, retransmitCount = 0) {
        sendMessage(message, client);
        const timer = setTimeout(() => {
            unackedById.delete(message.id);
            if (retransmitCount < MAX_RETRANSMIT_COUNT) {
                sendUntilAcked(message, client, onAck, retransmitCount + 1);
            }
        }, options.retransmitIntervalMs);
        unackedById.set(message.id, { timer, onAck });
    }

    function sendInSequence([message, ...laterMessages], client) {
        if (message) {
            sendUntilAcked(message, client, () => sendInSequence(laterMessages, client));
        }
    }

    function handleAck(messageId) {
        const { timer, onAck } = unackedById.get(messageId) ?? {};
        unackedById.delete(messageId);
        clearTimeout(timer);
        onAck?.();
    }

    function answerRequest(request, client) {
        sendMessage({ id: request.id, type: MESSAGE_TYPES.controllerAck, payload: Buffer.alloc(0) }, client);
        const messages = handleRequest(request).map((message) => ({ ...message, id: nextMessageId++ }));
        if (options.waitsForBlockAck) {
            sendInSequence(messages, client);
        } else {
            messages.forEach((message) => sendUntilAcked(message, client));
        }
    }

    socket.on('message', (datagram, client) => {
        const message = decodeMessage(datagram);
        const request = message && !options.isMessageLost(message) ? parseRequest(message) : null;
        if (request?.type === MESSAGE_TYPES.clientAck) {
            handleAck(request.id);
        } else if (request) {
            options.onRequest(request);
            const isSilenced = countRequest();
            if (!isSilenced) {
                answerRequest(request, client);
            }
        }
    });
    socket.bind(port, LOOPBACK_HOST);
    await once(socket, 'listening');

    return {
        port: socket.address().port,
        async close() {
            isClosed = true;
            unackedById.forEach(({ timer }) => clearTimeout(timer));
            await once(socket.close(), 'close');
        },
    };
}
