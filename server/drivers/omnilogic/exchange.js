import { randomInt } from 'node:crypto';
import { decodeMessage, encodeMessage, encodeXmlPayload, MESSAGE_TYPES } from './message.js';
import { ReplyAssembler } from './ReplyAssembler.js';
import { ACK_REQUEST } from './requests.js';

const MAX_ATTEMPT_COUNT = 4;
const MAX_MESSAGES_PER_ATTEMPT = 2048;
const MESSAGE_ID_LIMIT = 2 ** 32;

function sendRequest(socket, id, { type, xml }) {
    socket.send(encodeMessage({ id, type, payload: encodeXmlPayload(xml) }));
}

/**
 * Sends `request` once under a new id, and calls `onResult` if it is answered before `signal` aborts.
 * Each attempt has its own socket, which stays open during later attempts. A late reply therefore still counts,
 * and the blocks of two replies never mix.
 */
async function startAttempt(transport, { request, createMessageHandler, signal, onSend }, { onBlock, onResult }) {
    const socket = await transport.openDatagramSocket();
    if (signal.aborted) {
        socket.close();
        return;
    }
    const requestId = randomInt(1, MESSAGE_ID_LIMIT);
    const handleMessage = createMessageHandler(requestId);
    let messageCount = 0;

    function closeSocket() {
        signal.removeEventListener('abort', closeSocket);
        socket.off('message', handleDatagram);
        socket.close();
    }

    function handleDatagram(datagram) {
        messageCount += 1;
        const message = decodeMessage(datagram);
        if (messageCount > MAX_MESSAGES_PER_ATTEMPT) {
            closeSocket();
        } else if (message) {
            processMessage(message);
        }
    }

    function processMessage(message) {
        try {
            if (message.type !== MESSAGE_TYPES.controllerAck) {
                sendRequest(socket, message.id, ACK_REQUEST);
            }
            const result = handleMessage(message);
            if (result) {
                closeSocket();
                onResult(result);
            } else if (message.type === MESSAGE_TYPES.block) {
                onBlock();
            }
        } catch {
            // A corrupt or oversized reply is treated as a lost one: the next attempt requests it again.
            closeSocket();
        }
    }

    signal.addEventListener('abort', closeSocket);
    socket.on('message', handleDatagram);
    sendRequest(socket, requestId, request);
    onSend?.();
}

/** Resolves to the result of the first attempt that has one, or to null if `exchange.signal` aborts first. */
function runExchange({ transport, timing }, exchange) {
    const { signal } = exchange;
    if (signal.aborted) {
        return null;
    }
    return new Promise((resolve, reject) => {
        let attemptCount = 0;
        let retryTimer;

        function restartRetryTimer() {
            clearTimeout(retryTimer);
            if (attemptCount < MAX_ATTEMPT_COUNT) {
                retryTimer = setTimeout(sendAttempt, timing.retryIntervalMs);
            }
        }

        function sendAttempt() {
            attemptCount += 1;
            restartRetryTimer();
            startAttempt(transport, exchange, { onBlock: restartRetryTimer, onResult: resolve }).catch(reject);
        }

        function cancelRetries() {
            clearTimeout(retryTimer);
            resolve(null);
        }

        signal.addEventListener('abort', cancelRetries, { once: true });
        sendAttempt();
    });
}

/** Resolves to `parseReply(xml)`. The request's ack is ignored: a reply can overtake it, or never follow it. */
export function readDocument(context, { request, replyType, parseReply, timeoutMs }) {
    function createMessageHandler() {
        const assembler = new ReplyAssembler(replyType);
        return (message) => {
            const xml = assembler.addMessage(message);
            return xml === null ? null : parseReply(xml);
        };
    }

    return context.runRequest((signal) => runExchange(context, { request, createMessageHandler, signal }), {
        timeoutMs,
    });
}

/**
 * Resolves once `request` is acknowledged, or once `signal` aborts, after which no copy of it is sent.
 * `onSend` is called for each copy, since one may take effect without its ack arriving.
 */
export async function sendWrite(context, request, { signal: commandSignal, onSend }) {
    function createMessageHandler(requestId) {
        return (message) => message.type === MESSAGE_TYPES.controllerAck && message.id === requestId;
    }

    await context.runRequest((requestSignal) => {
        const signal = AbortSignal.any([requestSignal, commandSignal]);
        return runExchange(context, { request, createMessageHandler, signal, onSend });
    });
}
