import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { DAY_MS } from '../common/durations.js';

export const STORE_MODES = ['active', 'expired', 'refusing'];
const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

/** Stands in for an app store: it issues receipts to the local SubscriptionService and verifies them for the server. */
export function createLocalStore() {
    const issuedReceipts = new Set();
    const store = {
        mode: 'active',
        /** The receipt that a restore returns, or null. */
        restorableReceipt: null,
        router: Router(),
        issueReceipt() {
            store.restorableReceipt = randomUUID();
            issuedReceipts.add(store.restorableReceipt);
            return store.restorableReceipt;
        },
        verifyReceipt(receipt) {
            const expiresAt = new Date(Date.now() + (store.mode === 'active' ? SUBSCRIPTION_PERIOD_MS : -DAY_MS));
            return issuedReceipts.has(receipt) ? { purchaseId: receipt, expiresAt } : null;
        },
    };

    store.router.use((_request, response, next) =>
        store.mode === 'refusing' ? response.status(409).json({}) : next(),
    );
    store.router.post('/purchase', (_request, response) => response.json({ receipt: store.issueReceipt() }));
    store.router.post('/restore', (_request, response) => response.json({ receipt: store.restorableReceipt }));
    return store;
}
