import { AppError } from '../../common/AppError.js';
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { getAccessEnd, getGuestAccess, getLocalDate } from './guestAccess.js';
import { getLockedForSeconds } from './kiosks.js';

const FAILURES_PER_LOCKOUT = 5;
const LOCKOUT_MS = MINUTE_MS;
const FAILURE_MEMORY_MS = 15 * MINUTE_MS;
const LOCKOUTS_PER_ALERT = 3;

function getFailureChanges(kiosk, now) {
    const earlierFailures = now - kiosk.lastFailureAt < FAILURE_MEMORY_MS ? kiosk.failedAttempts : 0;
    const changes = { failedAttempts: earlierFailures + 1, lastFailureAt: now };
    if (changes.failedAttempts % FAILURES_PER_LOCKOUT !== 0) {
        return changes;
    }
    const recentLockoutTimes = [...kiosk.recentLockoutTimes.filter((time) => now - time < HOUR_MS), now];
    return { ...changes, lockedUntil: now + LOCKOUT_MS, recentLockoutTimes };
}

export function createPinService({ database, clock, live, secrets, tokens, accounts, kiosks, equipment, alerts }) {
    const { Account, Guest, IssuedPin, KioskDevice } = database;

    async function openSession(kiosk, attributes, transaction) {
        const { id, token } = await tokens.issueSessionToken(kiosk, attributes, transaction);
        return { token, role: attributes.kind, sessionId: id, guestName: null };
    }

    async function openOwnerSession(kiosk, transaction) {
        await kiosk.set({ failedAttempts: 0 }).save({ transaction });
        return { session: await openSession(kiosk, { kind: 'owner' }, transaction) };
    }

    async function openGuestSession(kiosk, pinHash, transaction) {
        const where = { accountId: kiosk.accountId, pinHash };
        const guest = await Guest.findOne({ where, transaction });
        if (!guest) {
            return {
                refusalCode: (await IssuedPin.count({ where, transaction })) ? 'pin_no_longer_valid' : 'pin_wrong',
            };
        }
        const { timeZone } = equipment.findController(kiosk.controllerId);
        const access = getGuestAccess(guest, getLocalDate(clock.now(), timeZone));
        if (access !== 'active') {
            return { refusalCode: access === 'upcoming' ? 'pin_not_yet_valid' : 'pin_no_longer_valid' };
        }
        await guest.update({ lastUsedAt: clock.now() }, { transaction });
        transaction.afterCommit(() => live.announceChange(kiosk.accountId, 'guests'));
        const attributes = { kind: 'guest', guestId: guest.id, accessEndsAt: getAccessEnd(guest, timeZone) };
        return { session: { ...(await openSession(kiosk, attributes, transaction)), guestName: guest.name } };
    }

    function alertRepeatedLockouts({ accountId, controllerId, name }) {
        return alerts.raiseAlert({
            accountId,
            controllerId,
            kind: 'pin_lockouts',
            title: 'Someone keeps trying PINs',
            message: `The PIN pad on “${name}” has locked ${LOCKOUTS_PER_ALERT} times in the last hour after wrong tries.`,
        });
    }

    /**
     * Runs `checkAttempt(kiosk, transaction)`, which resolves to `{ session }` or `{ refusalCode }`, under the lockout.
     * The account lock makes parallel attempts count one by one, and orders them against a revocation.
     */
    async function runAttempt({ accountId, kioskId }, field, checkAttempt) {
        const { kiosk, session, refusalCode } = await database.withAccountLock(accountId, async (transaction) => {
            const lockedKiosk = await KioskDevice.findByPk(kioskId, { transaction, rejectOnEmpty: true });
            const retryAfterSeconds = getLockedForSeconds(lockedKiosk, clock.now());
            if (retryAfterSeconds > 0) {
                throw new AppError('pin_locked', { retryAfterSeconds });
            }
            const attempt = await checkAttempt(lockedKiosk, transaction);
            if (attempt.refusalCode) {
                await lockedKiosk.update(getFailureChanges(lockedKiosk, clock.now()), { transaction });
            }
            return { kiosk: lockedKiosk, ...attempt };
        });
        if (session) {
            return session;
        }
        const retryAfterSeconds = getLockedForSeconds(kiosk, kiosk.lastFailureAt) || undefined;
        if (retryAfterSeconds && kiosk.recentLockoutTimes.length === LOCKOUTS_PER_ALERT) {
            await alertRepeatedLockouts(kiosk);
        }
        throw new AppError(refusalCode, { field, retryAfterSeconds });
    }

    function unlockWithPin(principal, pin) {
        const pinHash = secrets.hashPin(principal.accountId, pin);
        return runAttempt(principal, 'pin', (kiosk, transaction) =>
            pinHash === kiosk.ownerPinHash
                ? openOwnerSession(kiosk, transaction)
                : openGuestSession(kiosk, pinHash, transaction),
        );
    }

    function resetOwnerPin(principal, { password, ownerPin }) {
        return runAttempt(principal, 'password', async (kiosk, transaction) => {
            const account = await Account.findByPk(kiosk.accountId, { transaction });
            if (!(await accounts.isPasswordCorrect(account, password))) {
                return { refusalCode: 'password_wrong' };
            }
            kiosk.set({ ownerPinHash: await kiosks.hashOwnerPin(kiosk.accountId, ownerPin, transaction) });
            await tokens.revokeTokens({ kioskId: kiosk.id, kind: 'owner' }, transaction);
            return openOwnerSession(kiosk, transaction);
        });
    }

    return { unlockWithPin, resetOwnerPin };
}
