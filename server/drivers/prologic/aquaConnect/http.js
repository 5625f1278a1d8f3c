import { ConnectionError } from '../../errors.js';

export const MAX_RESPONSE_LENGTH = 128 * 1024;
const MAX_HEAD_LENGTH = 2048;
const HEAD_PATTERN = /^HTTP\/.*?\r?\n\r?\n/s;
const BODY_END_TAG = '</body>';
const DEFAULT_HTTP_PORT = 80;

/** Formats a POST, or a GET if `body` is undefined. Some boxes ignore key presses that carry any further header. */
export function formatRequest({ host, port }, path, body) {
    const hostHeader = `Host: ${port === DEFAULT_HTTP_PORT ? host : `${host}:${port}`}`;
    if (body === undefined) {
        return `GET ${path} HTTP/1.1\r\n${hostHeader}\r\n\r\n`;
    }
    const headers = [hostHeader, 'Content-Type: application/x-www-form-urlencoded', `Content-Length: ${body.length}`];
    return `POST ${path} HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n${body}`;
}

function decodeChunkedBody(text) {
    const sizeLinePattern = /(?:\r\n)?([0-9a-f]{1,8})\r\n/iy;
    let body = '';
    for (let match = sizeLinePattern.exec(text); match; match = sizeLinePattern.exec(text)) {
        const startIndex = sizeLinePattern.lastIndex;
        sizeLinePattern.lastIndex += parseInt(match[1], 16);
        body += text.slice(startIndex, sizeLinePattern.lastIndex);
    }
    return body;
}

/** Collects one response. The box's status line and headers are undocumented, so all of them are optional. */
class ResponseBuffer {
    text = '';
    #head = '';
    #contentLength = Infinity;
    #tail = '';

    appendText(text) {
        const mayCompleteHead = this.#head === '' && this.text.length < MAX_HEAD_LENGTH;
        this.text += text;
        this.#tail = this.#tail.slice(-BODY_END_TAG.length) + text.toLowerCase();
        if (mayCompleteHead) {
            this.#head = HEAD_PATTERN.exec(this.text.slice(0, MAX_HEAD_LENGTH))?.[0] ?? '';
            this.#contentLength = Number(/^content-length: *(\d+)/im.exec(this.#head)?.[1] ?? Infinity);
        }
    }

    get isComplete() {
        return this.#tail.includes(BODY_END_TAG) || this.text.length >= this.#head.length + this.#contentLength;
    }

    get body() {
        const body = this.text.slice(this.#head.length);
        return /^transfer-encoding: *chunked/im.test(this.#head) ? decodeChunkedBody(body) : body;
    }
}

/** Resolves to the response body once it is complete, or to what has arrived once `stream` closes. */
export function readResponseBody(stream) {
    const response = new ResponseBuffer();
    return new Promise((resolve, reject) => {
        stream.on('data', (chunk) => {
            if (response.text.length + chunk.length > MAX_RESPONSE_LENGTH) {
                reject(new ConnectionError('unreachable', `AquaConnect response exceeds ${MAX_RESPONSE_LENGTH} bytes`));
                stream.destroy();
                return;
            }
            response.appendText(chunk.toString('latin1'));
            if (response.isComplete) {
                resolve(response.body);
            }
        });
        stream.once('close', () => resolve(response.body));
    });
}
