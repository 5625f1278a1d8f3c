import { once } from 'node:events';
import { WebSocket } from 'ws';
import { AppError } from '../../../common/AppError.js';
import { ConnectionError, RequestTimeoutError } from '../errors.js';
import { parseMessage } from './messages.js';

export const MAX_MESSAGE_BYTES = 256 * 1024;
const PUSH_COMMANDS = new Set(['NotifyList', 'WriteParamList']);

/** Exchanges requests, replies and pushes with a panel over one WebSocket. */
export class PanelClient {
    #context;
    #onPush;
    #webSocket;
    #requestCount = 0;
    #pendingRequest = null;

    constructor(context, onPush) {
        this.#context = context;
        this.#onPush = onPush;
    }

    open() {
        const { transport, address, runRequest, failConnection } = this.#context;
        return runRequest(async (signal) => {
            const stream = await transport.openStream();
            this.#webSocket = new WebSocket(`ws://${address.host}:${address.port}/`, {
                createConnection: () => stream,
                perMessageDeflate: false,
                maxPayload: MAX_MESSAGE_BYTES,
                // One message for each event loop turn: a flood cannot stall other controllers, and a reply is
                // applied before the push that follows it.
                allowSynchronousEvents: false,
                // One badly encoded circuit name must not make the whole panel unreachable.
                skipUTF8Validation: true,
            });
            this.#webSocket.on('message', (data) => this.#handleMessage(parseMessage(data.toString())));
            this.#webSocket.on('error', failConnection);
            this.#webSocket.on('close', () => failConnection(new ConnectionError('unreachable', 'WebSocket closed')));
            await once(this.#webSocket, 'open', { signal });
        });
    }

    /** Resolves to the objects in the reply. Rejects with an AppError if the panel refuses `request`. */
    async sendRequest(request) {
        try {
            return await this.#context.runRequest(() => this.#exchangeMessages(request));
        } catch (error) {
            // Some firmware keeps pushing after it has stopped taking writes, and only a new connection recovers.
            if (error instanceof RequestTimeoutError) {
                this.#context.failConnection(error);
            }
            throw error;
        }
    }

    #exchangeMessages(request) {
        this.#requestCount += 1;
        const messageId = String(this.#requestCount);
        return new Promise((resolve, reject) => {
            this.#pendingRequest = { messageId, resolve, reject };
            this.#webSocket.send(JSON.stringify({ ...request, messageID: messageId }));
        });
    }

    #handleMessage(message) {
        if (!message) {
            return;
        }
        if (this.#isPendingReply(message)) {
            this.#settleRequest(message);
        }
        if (PUSH_COMMANDS.has(message.command)) {
            this.#onPush(message.objects);
        }
    }

    #isPendingReply({ command, messageId, response }) {
        if (!this.#pendingRequest) {
            return false;
        }
        // An Error carries a new id, so it can only be attributed to the one request in flight.
        return command === 'Error' || (messageId === this.#pendingRequest.messageId && response !== null);
    }

    #settleRequest({ command, response, objects }) {
        const { resolve, reject } = this.#pendingRequest;
        this.#pendingRequest = null;
        if (command === 'Error' || response !== '200') {
            reject(new AppError('controller_refused'));
        } else {
            resolve(objects);
        }
    }
}
