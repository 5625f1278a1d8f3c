import * as argon2 from '@node-rs/argon2';
import { Op } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { createRateLimiter } from './rateLimits.js';

export function createAccountService({ database, live, rateLimits, tokens, signInCodes, entitlements }) {
    const { Account } = database;
    const passwordLimiter = createRateLimiter(rateLimits.passwordFailuresPerEmail);

    /** Refuses if the password changed after it was checked, so that a sign-in cannot slip past a reset. */
    function issueAccountToken({ id, passwordHash }) {
        return database.withAccountLock(id, async (transaction) => {
            if (!(await Account.count({ where: { id, passwordHash }, transaction }))) {
                throw new AppError('credentials_wrong', { field: 'password' });
            }
            const { token } = await tokens.issueToken({ kind: 'account', accountId: id }, transaction);
            return { token };
        });
    }

    async function isPasswordCorrect(account, password) {
        if (!account) {
            // Hashing takes as long as verifying, so the reply's timing does not reveal that the account is missing.
            await argon2.hash(password);
            return false;
        }
        return argon2.verify(account.passwordHash, password);
    }

    async function checkPasswordAttempt(email, account, password) {
        await passwordLimiter.consume(email);
        const isCorrect = await isPasswordCorrect(account, password);
        if (isCorrect) {
            await passwordLimiter.reset(email);
        }
        return isCorrect;
    }

    async function confirmPassword(accountId, password, field) {
        const account = await Account.findByPk(accountId, { rejectOnEmpty: true });
        if (!(await checkPasswordAttempt(account.email, account, password))) {
            throw new AppError('password_wrong', { field });
        }
    }

    function replacePassword(accountId, passwordHash, keptTokenId = null) {
        return database.withAccountLock(accountId, async (transaction) => {
            await Account.update({ passwordHash }, { where: { id: accountId }, transaction });
            await tokens.revokeTokens({ accountId, kind: 'account', id: { [Op.not]: keptTokenId } }, transaction);
        });
    }

    /** Serves both sign-up and reset, so that neither reply reveals whether the address had an account. */
    async function setPasswordWithCode({ email, code, password }) {
        await signInCodes.consumeCode(email, code);
        const passwordHash = await argon2.hash(password);
        const [account, isNew] = await Account.findCreateFind({ where: { email }, defaults: { passwordHash } });
        if (!isNew) {
            await replacePassword(account.id, passwordHash);
        }
        await passwordLimiter.reset(email);
        return issueAccountToken({ id: account.id, passwordHash });
    }

    async function signIn({ email, password, code }) {
        const account = await Account.findOne({ where: { email } });
        if (code) {
            await signInCodes.consumeCode(email, code);
            if (!account) {
                throw new AppError('code_wrong', { field: 'code' });
            }
        } else if (!(await checkPasswordAttempt(email, account, password))) {
            throw new AppError('credentials_wrong', { field: 'password' });
        }
        return issueAccountToken(account);
    }

    async function changePassword({ accountId, tokenId }, { currentPassword, newPassword }) {
        await confirmPassword(accountId, currentPassword, 'currentPassword');
        await replacePassword(accountId, await argon2.hash(newPassword), tokenId);
    }

    async function getAccount(accountId) {
        const account = await Account.findByPk(accountId, { rejectOnEmpty: true });
        const { id, email, tempUnit, emailAlerts, pushAlerts } = account;
        return { id, email, tempUnit, emailAlerts, pushAlerts, ...entitlements.getEntitlement(account) };
    }

    async function updateAccount(accountId, changes) {
        await Account.update(changes, { where: { id: accountId } });
        live.announceChange(accountId, 'account');
        return getAccount(accountId);
    }

    return {
        setPasswordWithCode,
        signIn,
        isPasswordCorrect,
        confirmPassword,
        changePassword,
        getAccount,
        updateAccount,
    };
}
