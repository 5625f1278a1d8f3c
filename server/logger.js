import pino from 'pino';

// Database and SMTP errors carry statements, parameters and addresses in other properties, so only these are logged.
function serializeError(error) {
    return { type: error?.name, message: error?.message ?? String(error), stack: error?.stack };
}

export function createLogger(level, destination) {
    return pino({ level, serializers: { error: serializeError } }, destination);
}
