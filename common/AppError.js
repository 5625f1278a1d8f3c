import { ERROR_MESSAGES } from './errorMessages.js';

/** An expected failure whose `message` may be shown to a user. `code` is a key of ERROR_MESSAGES. */
export class AppError extends Error {
    constructor(code, { message = ERROR_MESSAGES[code], field, retryAfterSeconds, cause } = {}) {
        super(message, { cause });
        this.name = 'AppError';
        this.code = code;
        this.field = field;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}
