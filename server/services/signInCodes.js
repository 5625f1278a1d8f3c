import { Op } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { MINUTE_MS } from '../../common/durations.js';
import { SIGN_IN_CODE_LENGTH } from '../../common/limits.js';
import { createRateLimiter } from './rateLimits.js';
import { generateDigits } from './secrets.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

export function createSignInCodeService({ database, clock, secrets, mailer, logger, rateLimits }) {
    const { SignInCode, sequelize } = database;
    const sendLimiter = createRateLimiter(rateLimits.codesPerEmail);
    const failureLimiter = createRateLimiter(rateLimits.codeFailuresPerEmail);

    async function sendCode(email) {
        await sendLimiter.consume(email);
        const code = generateDigits(SIGN_IN_CODE_LENGTH);
        await SignInCode.upsert({
            email,
            codeHash: secrets.hashSignInCode(email, code),
            attemptCount: 0,
            expiresAt: clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
        });
        const paragraphs = [
            `Your Lanai code is ${code}.`,
            `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
            'If you did not ask for it, ignore this e-mail. Nobody can get in without the code.',
        ];
        try {
            await mailer.sendMail({ to: email, subject: 'Your Lanai code', paragraphs });
        } catch (error) {
            logger.error({ error }, 'SMTP delivery of a sign-in code failed');
            throw new AppError('mail_unavailable');
        }
    }

    async function consumeCode(email, code) {
        await failureLimiter.consume(email);
        const isAccepted = await sequelize.transaction(async (transaction) => {
            const signInCode = await SignInCode.findByPk(email, { transaction, lock: true });
            if (!signInCode || signInCode.expiresAt <= clock.now() || signInCode.attemptCount >= MAX_ATTEMPTS) {
                return false;
            }
            if (signInCode.codeHash !== secrets.hashSignInCode(email, code)) {
                await signInCode.increment('attemptCount', { transaction });
                return false;
            }
            await signInCode.destroy({ transaction });
            return true;
        });
        if (!isAccepted) {
            throw new AppError('code_wrong', { field: 'code' });
        }
        await failureLimiter.reset(email);
    }

    function deleteExpiredCodes() {
        return SignInCode.destroy({ where: { expiresAt: { [Op.lt]: new Date(clock.now()) } } });
    }

    return { sendCode, consumeCode, deleteExpiredCodes };
}
