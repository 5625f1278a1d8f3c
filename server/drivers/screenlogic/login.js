import { createCipheriv } from 'node:crypto';
import { encodeByteArray, encodeIntegers, encodeString } from './fields.js';

const BLOCK_BYTES = 16;
const SCHEMA_VERSION = 348;
const CONNECTION_TYPE = 0;
const CLIENT_NAME = 'Android';
const PROCESS_ID = 2;

/** Truncates or zero-pads `text` to one AES block. */
function toBlock(text) {
    return Buffer.concat([Buffer.from(text)], BLOCK_BYTES);
}

export function encryptChallenge(challenge, password) {
    const cipher = createCipheriv('aes-128-ecb', toBlock(password), null).setAutoPadding(false);
    return Buffer.concat([cipher.update(toBlock(challenge)), cipher.final()]);
}

/** A gateway checks the password only for clients outside its subnet; the others may send zeros. */
export function encodeLogin(challenge, password) {
    return Buffer.concat([
        encodeIntegers(SCHEMA_VERSION, CONNECTION_TYPE),
        encodeString(CLIENT_NAME),
        encodeByteArray(password ? encryptChallenge(challenge, password) : Buffer.alloc(BLOCK_BYTES)),
        encodeIntegers(PROCESS_ID),
    ]);
}
