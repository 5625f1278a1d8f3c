import { col, fn } from 'sequelize';
import { AppError } from '../../common/AppError.js';

export function isSubscribed({ subscriptionExpiresAt }, now) {
    return subscriptionExpiresAt !== null && subscriptionExpiresAt > now;
}

/** `verifyReceipt(receipt)` resolves to `{ purchaseId, expiresAt }`, or null to refuse. */
export function createEntitlementService({ database, clock, verifyReceipt, liveClients }) {
    const { Account, Purchase } = database;

    /** `holder` is an account or a principal. */
    function getEntitlement(holder) {
        return {
            subscriptionActive: isSubscribed(holder, clock.now()),
            subscriptionExpiresAt: holder.subscriptionExpiresAt,
        };
    }

    async function redeemReceipt(accountId, receipt) {
        const verifiedReceipt = await verifyReceipt?.(receipt);
        if (!verifiedReceipt) {
            throw new AppError('receipt_refused', { field: 'receipt' });
        }
        const { purchaseId, expiresAt } = verifiedReceipt;
        const [purchase] = await Purchase.findCreateFind({ where: { id: purchaseId }, defaults: { accountId } });
        if (purchase.accountId !== accountId) {
            throw new AppError('receipt_refused', { field: 'receipt' });
        }
        // An old receipt must not shorten a later purchase or grant.
        const [, [account]] = await Account.update(
            { subscriptionExpiresAt: fn('GREATEST', col('subscription_expires_at'), new Date(expiresAt)) },
            { where: { id: accountId }, returning: true },
        );
        await liveClients.announceEntitlement(accountId);
        return getEntitlement(account);
    }

    return { getEntitlement, redeemReceipt };
}
