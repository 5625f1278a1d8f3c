/** `send` resolves to `{ status, body, headers }`. The verb methods resolve to the body, and throw unless it is a 2xx. */
export function createApiClient(serverUrl, token) {
    async function send(method, path, body) {
        const response = await fetch(`${serverUrl}${path}`, {
            method,
            headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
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
