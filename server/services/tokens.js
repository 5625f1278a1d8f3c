import { Op, QueryTypes } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { MINUTE_MS, SECOND_MS } from '../../common/durations.js';
import { generateToken, hashToken } from './secrets.js';

// The tablet reports activity every 30 s, and must reach its own auto-lock before the server ends the session.
const IDLE_MARGIN_MS = 59 * SECOND_MS;
const MIN_IDLE_EXTENSION_MS = 25 * SECOND_MS;

const PRINCIPAL_QUERY = `
    SELECT t.id AS "tokenId", t.kind, t.account_id AS "accountId", t.idle_expires_at AS "idleExpiresAt",
        t.kiosk_id AS "kioskId", t.guest_id AS "guestId", k.home_controller_id AS "homeControllerId",
        k.name AS "kioskName", k.controller_id AS "controllerId", k.auto_lock_minutes AS "autoLockMinutes",
        (SELECT name FROM guests WHERE id = t.guest_id) AS "guestName",
        (SELECT subscription_expires_at FROM accounts WHERE id = t.account_id) AS "subscriptionExpiresAt"
    FROM tokens t LEFT JOIN kiosk_devices k ON k.id = t.kiosk_id
    WHERE t.token_hash = $tokenHash AND LEAST(t.idle_expires_at, t.access_ends_at, 'infinity') > $now`;

export function createTokenService({ database, clock, live }) {
    const { Token, sequelize } = database;

    function getIdleExpiry(autoLockMinutes) {
        return clock.now() + autoLockMinutes * MINUTE_MS + IDLE_MARGIN_MS;
    }

    async function issueToken(attributes, transaction) {
        const token = generateToken();
        const { id } = await Token.create({ ...attributes, tokenHash: hashToken(token) }, { transaction });
        return { id, token };
    }

    function issueSessionToken(kiosk, attributes, transaction) {
        const idleExpiresAt = getIdleExpiry(kiosk.autoLockMinutes);
        return issueToken({ ...attributes, accountId: kiosk.accountId, kioskId: kiosk.id, idleExpiresAt }, transaction);
    }

    /** Returns the principal: the token's kind, account, kiosk, controller and guest. */
    async function authenticateToken(token) {
        if (typeof token !== 'string') {
            throw new AppError('unauthorized');
        }
        const [principal] = await sequelize.query(PRINCIPAL_QUERY, {
            bind: { tokenHash: hashToken(token), now: new Date(clock.now()) },
            type: QueryTypes.SELECT,
        });
        if (!principal) {
            throw new AppError('unauthorized');
        }
        return principal;
    }

    async function restartIdleTime({ tokenId, idleExpiresAt, autoLockMinutes }) {
        if (idleExpiresAt === null) {
            return;
        }
        const newExpiry = getIdleExpiry(autoLockMinutes);
        if (Math.abs(newExpiry - idleExpiresAt) >= MIN_IDLE_EXTENSION_MS) {
            await Token.update({ idleExpiresAt: newExpiry }, { where: { id: tokenId } });
        }
    }

    /** Deletes the tokens that match `where` and, once that has committed, tells and disconnects their clients. */
    async function revokeTokens(where, transaction) {
        const revokedTokens = await Token.findAll({ where, transaction, raw: true });
        if (revokedTokens.length === 0) {
            return;
        }
        await Token.destroy({ where: { id: revokedTokens.map(({ id }) => id) }, transaction });
        const announceTokens = () => revokedTokens.forEach(live.announceEndedToken);
        if (transaction) {
            transaction.afterCommit(announceTokens);
        } else {
            announceTokens();
        }
    }

    function revokeExpiredSessions() {
        const isPast = { [Op.lte]: new Date(clock.now()) };
        return revokeTokens({ [Op.or]: { idleExpiresAt: isPast, accessEndsAt: isPast } });
    }

    return { issueToken, issueSessionToken, authenticateToken, restartIdleTime, revokeTokens, revokeExpiredSessions };
}
