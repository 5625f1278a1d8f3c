import { AppError } from '../../../common/AppError.js';
import { ConnectionError } from '../errors.js';
import { encodeFrame, FrameDecoder } from './frames.js';
import { ERROR_CODES, GREETING, REQUEST_CODES, STATUS_PUSH_CODE } from './protocol.js';

// The gateway uses id 32767 for pushes.
const REQUEST_ID_COUNT = 32767;

export function getNextRequestId(requestId) {
    return (requestId + 1) % REQUEST_ID_COUNT;
}

/** Exchanges frames with a gateway over one stream. */
export class GatewayClient {
    #context;
    #onStatus;
    #stream;
    #frameDecoder = new FrameDecoder();
    #nextRequestId = 0;
    #pendingRequest = null;

    /** `onStatus(payload)` receives status replies and pushes in their order of arrival. */
    constructor(context, onStatus) {
        this.#context = context;
        this.#onStatus = onStatus;
    }

    open() {
        const { transport, runRequest, failConnection } = this.#context;
        return runRequest(async () => {
            this.#stream = await transport.openStream();
            this.#stream.on('data', (chunk) => this.#handleChunk(chunk));
            this.#stream.on('error', failConnection);
            this.#stream.on('end', () => this.#stream.destroy());
            this.#stream.on('close', () => failConnection(new ConnectionError('unreachable', 'Stream closed')));
            this.#stream.write(GREETING);
        });
    }

    /** Resolves to the payload of the reply. Sends nothing if `signal` aborts before the request gap has passed. */
    sendRequest({ code, payload }, { gapMs, signal } = {}) {
        const task = () => {
            signal?.throwIfAborted();
            return this.#exchangeFrames(code, payload);
        };
        return this.#context.runRequest(task, { gapMs });
    }

    #exchangeFrames(code, payload) {
        const id = this.#nextRequestId;
        this.#nextRequestId = getNextRequestId(id);
        return new Promise((resolve, reject) => {
            this.#pendingRequest = { id, code, resolve, reject };
            this.#stream.write(encodeFrame({ id, code, payload }));
        });
    }

    #handleChunk(chunk) {
        try {
            this.#frameDecoder.decodeChunk(chunk).forEach((frame) => this.#handleFrame(frame));
        } catch (error) {
            this.#context.failConnection(error);
        }
    }

    #handleFrame(frame) {
        // The id of a push is arbitrary and may equal that of the pending request, so the code is checked first.
        if (frame.code === STATUS_PUSH_CODE) {
            this.#onStatus(frame.payload);
        } else if (frame.id === this.#pendingRequest?.id) {
            this.#handleReply(frame, this.#pendingRequest);
        }
    }

    #handleReply({ code, payload }, request) {
        if (code === request.code + 1) {
            if (request.code === REQUEST_CODES.status) {
                this.#onStatus(payload);
            }
            request.resolve(payload);
        } else if (code === ERROR_CODES.loginRefused) {
            request.reject(new ConnectionError('wrong_password'));
        } else if (code === ERROR_CODES.unknownRequest || code === ERROR_CODES.badParameter) {
            request.reject(new AppError('controller_refused'));
        }
    }
}
