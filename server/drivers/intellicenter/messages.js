const OBJECT_ID_PATTERN = /^[\x21-\x7e]{1,32}$/;

function isRecord(value) {
    return typeof value === 'object' && value !== null;
}

function toArray(value) {
    return Array.isArray(value) ? value : [];
}

function isValidObject(entry) {
    return typeof entry?.objnam === 'string' && OBJECT_ID_PATTERN.test(entry.objnam) && isRecord(entry.params);
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/**
 * Returns `{ command, messageId, response, objects }`, or null if `text` is not a panel message.
 * `response` is null on an unsolicited NotifyList.
 */
export function parseMessage(text) {
    const message = parseJson(text);
    if (typeof message?.command !== 'string') {
        return null;
    }
    // WriteParamList nests its objects under `changes` or `created`.
    const entries = toArray(message.objectList).flatMap((entry) => [
        entry,
        ...toArray(entry?.changes),
        ...toArray(entry?.created),
    ]);
    return {
        command: message.command,
        messageId: message.messageID,
        response: typeof message.response === 'string' ? message.response : null,
        objects: entries.filter(isValidObject).map(({ objnam, params }) => ({ id: objnam, params })),
    };
}

/** Returns the number in a parameter value, or null if it holds none. */
export function parseNumber(value = '') {
    return /^-?\d{1,4}(\.\d+)?$/.test(value) ? Number(value) : null;
}
