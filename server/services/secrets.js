import {
    createCipheriv,
    createDecipheriv,
    createHash,
    createHmac,
    hkdfSync,
    randomBytes,
    randomInt,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const KEY_BYTES = 32;

export function generateToken() {
    return randomBytes(KEY_BYTES).toString('base64url');
}

export function hashToken(token) {
    return createHash('sha256').update(token).digest('base64url');
}

export function generateDigits(length) {
    return String(randomInt(10 ** length)).padStart(length, '0');
}

/** PINs and codes are too short for a slow hash to protect, so they are keyed with a secret kept outside the database. */
export function createSecrets(secretKey) {
    const deriveKey = (purpose) => Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_BYTES));
    const hashKey = deriveKey('hash');
    const encryptionKey = deriveKey('encryption');
    const computeKeyedHash = (...parts) => createHmac('sha256', hashKey).update(parts.join('\n')).digest('base64url');

    function encryptText(text) {
        const iv = randomBytes(IV_BYTES);
        const cipher = createCipheriv(CIPHER, encryptionKey, iv);
        const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
        return [iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url')).join('.');
    }

    function decryptText(encryptedText) {
        const [iv, authTag, ciphertext] = encryptedText.split('.').map((part) => Buffer.from(part, 'base64url'));
        const decipher = createDecipheriv(CIPHER, encryptionKey, iv).setAuthTag(authTag);
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
    }

    return {
        hashPin: (accountId, pin) => computeKeyedHash('pin', accountId, pin),
        hashSignInCode: (email, code) => computeKeyedHash('code', email, code),
        getKeyFingerprint: () => computeKeyedHash('fingerprint'),
        encryptText,
        decryptText,
    };
}
