import { EventEmitter } from 'node:events';
import { readDocument } from '../../../server/drivers/omnilogic/exchange.js';
import { decodeMessage, encodeMessage, MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { TELEMETRY_REQUEST } from '../../../server/drivers/omnilogic/requests.js';
import { parseTelemetry } from '../../../server/drivers/omnilogic/telemetry.js';

export class FakeSocket extends EventEmitter {
    sentMessages = [];
    isClosed = false;

    send(datagram) {
        this.sentMessages.push(decodeMessage(datagram));
    }

    close() {
        this.isClosed = true;
        this.emit('close');
    }

    receiveMessage(message) {
        this.emit('message', encodeMessage({ payload: Buffer.alloc(0), ...message }));
    }
}

/** Returns a driver context for one exchange over in-memory sockets. `expireRequest()` stands for its timeout. */
export function createFakeContext(timing) {
    const sockets = [];
    const requestLifetime = new AbortController();
    const expireRequest = () => requestLifetime.abort();
    return {
        sockets,
        timing,
        expireRequest,
        runRequest: (task) => Promise.resolve(task(requestLifetime.signal)).finally(expireRequest),
        transport: {
            async openDatagramSocket() {
                sockets.push(new FakeSocket());
                return sockets.at(-1);
            },
        },
    };
}

export function readTelemetry(context) {
    return readDocument(context, {
        request: TELEMETRY_REQUEST,
        replyType: MESSAGE_TYPES.telemetry,
        parseReply: parseTelemetry,
    });
}
