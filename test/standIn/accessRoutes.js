import { randomUUID } from 'node:crypto';
import { AppError } from '../../common/AppError.js';
import { MINUTE_MS, SECOND_MS } from '../../common/durations.js';
import { createKiosk, CREDENTIALS } from './household.js';

const FAILURES_PER_LOCKOUT = 5;

export function createAccessRoutes({ household }) {
    const { pinPad, tokenKinds } = household;
    const getLockedForSeconds = () => Math.max(0, Math.ceil((pinPad.lockedUntil - Date.now()) / SECOND_MS));
    const describeKiosk = () => ({ ...household.kiosk, lockedForSeconds: getLockedForSeconds() });

    function issueToken(kind) {
        const token = randomUUID();
        tokenKinds.set(token, kind);
        return token;
    }

    function signIn({ body: { email, password } }) {
        if (email !== CREDENTIALS.email || password !== CREDENTIALS.password) {
            throw new AppError('credentials_wrong');
        }
        return { token: issueToken('account') };
    }

    function linkKiosk({ body, token }) {
        tokenKinds.delete(token);
        household.kiosk = createKiosk(household.controller);
        pinPad.ownerPin = body.ownerPin;
        return { id: household.kiosk.id, token: issueToken('kiosk') };
    }

    function openSession(role, guestName = null) {
        return { token: issueToken(role), role, sessionId: randomUUID(), guestName };
    }

    function checkPin({ body: { pin } }) {
        if (getLockedForSeconds() > 0) {
            throw new AppError('pin_locked', { retryAfterSeconds: getLockedForSeconds() });
        }
        if (pin === pinPad.ownerPin) {
            pinPad.failureCount = 0;
            return openSession('owner');
        }
        const guest = household.guestsByPin.get(pin);
        if (household.guests.includes(guest) && !guest.revoked) {
            return openSession('guest', guest.name);
        }
        pinPad.failureCount += 1;
        if (pinPad.failureCount % FAILURES_PER_LOCKOUT === 0) {
            pinPad.lockedUntil = Date.now() + MINUTE_MS;
        }
        const retryAfterSeconds = getLockedForSeconds() || undefined;
        throw new AppError(guest ? 'pin_no_longer_valid' : 'pin_wrong', { field: 'pin', retryAfterSeconds });
    }

    return {
        'POST /auth/sign-in': signIn,
        'GET /account': () => ({ ...household.account, ...household.entitlement }),
        'GET /entitlement': () => household.entitlement,
        'POST /receipts': () => Object.assign(household.entitlement, { subscriptionActive: true }),
        'POST /push-tokens': ({ body }) => household.pushTokens.push(body),
        'GET /alerts': () => [],
        'POST /kiosks': linkKiosk,
        'GET /kiosks': () => (household.kiosk ? [describeKiosk()] : []),
        'GET /kiosk': describeKiosk,
        'POST /kiosk/pin': checkPin,
        'POST /kiosk/session/touch': () => {},
        'DELETE /kiosk/session': ({ token }) => tokenKinds.delete(token),
    };
}
