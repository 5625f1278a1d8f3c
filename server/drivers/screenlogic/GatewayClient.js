import { AppError } from '../../../common/AppError.js';
import { ConnectionError } from '../errors.js';
import { encodeFrame, FrameDecoder } from './frames.js';
import { ERROR_CODES, GREETING, REQUEST_CODES, STATUS_PUSH_CODE } from './protocol.js';

// The gateway uses id 32767 for pushes.
const REQUEST_ID_COUNT = 32767;

export function getNextRequestId(requestId) {
    return (requestId + 1) % REQUEST_ID_COUNT;
}

/** Each push holds a whole status, so only the last one of a read is kept. That bounds the cost of a flood. */
function dropSupersededPushes(frames) {
    const lastPush = frames.findLast(({ code }) => code === STATUS_PUSH_CODE);
    return frames.filter((frame) => frame.code !== STATUS_PUSH_CODE || frame === lastPush);
}

function isReplyTo(request, { id, code }) {
    return id === request.id && (code === request.code + 1 || Object.values(ERROR_CODES).includes(code));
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
            dropSupersededPushes(this.#frameDecoder.decodeChunk(chunk)).forEach((frame) => this.#handleFrame(frame));
        } catch (error) {
            this.#context.failConnection(error);
        }
    }

    #handleFrame(frame) {
        // The id of a push is arbitrary and may equal that of the pending request, so the code is checked first.
        if (frame.code === STATUS_PUSH_CODE) {
            this.#onStatus(frame.payload);
        } else if (this.#pendingRequest && isReplyTo(this.#pendingRequest, frame)) {
            this.#settleRequest(frame);
        }
    }

    #settleRequest({ code, payload }) {
        const request = this.#pendingRequest;
        this.#pendingRequest = null;
        if (code === request.code + 1) {
            if (request.code === REQUEST_CODES.status) {
                this.#onStatus(payload);
            }
            request.resolve(payload);
        } else if (code === ERROR_CODES.loginRefused) {
            request.reject(new ConnectionError('wrong_password'));
        } else {
            request.reject(new AppError('controller_refused'));
        }
    }
}
