import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** `send` resolves to `{ status, body }`. The verb methods resolve to the body, and throw unless it is a 2xx. */
export function createApiClient(serverUrl, token) {
    async function send(method, path, body) {
        const payload = JSON.stringify(body) ?? '';
        const headers = {
            'Content-Type': 'application/json',
            'Content-Length': Buffer.byteLength(payload),
            ...(token && { Authorization: `Bearer ${token}` }),
        };
        // node:http costs far less than fetch, whose overhead would be part of every benchmark figure.
        const [response] = await once(
            http.request(`${serverUrl}${path}`, { method, headers }).end(payload),
            'response',
        );
        const text = await readText(response);
        return { status: response.statusCode, body: text ? JSON.parse(text) : null };
    }

    async function sendExpectingSuccess(method, path, body) {
        const response = await send(method, path, body);
        if (response.status >= 300) {
            throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
        }
        return response.body;
    }

    return {
        token,
        send,
        get: (path) => sendExpectingSuccess('GET', path),
        post: (path, body) => sendExpectingSuccess('POST', path, body),
        put: (path, body) => sendExpectingSuccess('PUT', path, body),
        patch: (path, body) => sendExpectingSuccess('PATCH', path, body),
        delete: (path, body) => sendExpectingSuccess('DELETE', path, body),
    };
}
