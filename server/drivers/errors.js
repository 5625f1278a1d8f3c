/** Ends a connection. `reason` becomes the controller's `offlineReason`. */
export class ConnectionError extends Error {
    constructor(reason, message = `Controller connection failed: ${reason}`, options) {
        super(message, options);
        this.name = 'ConnectionError';
        this.reason = reason;
    }
}

export class RequestTimeoutError extends Error {
    constructor(timeoutMs) {
        super(`Controller did not reply within ${timeoutMs} ms`);
        this.name = 'RequestTimeoutError';
    }
}
