import { AppError } from '../common/AppError';
import { api } from './apiClient';
import { getDeviceToken } from './sessionStore';

function throwStoreRefusal(cause) {
    throw new AppError('store_refused', { cause });
}

/**
 * Creates the SubscriptionService. `billing` adapts an app store: its `purchase()` resolves to a receipt string, and
 * its `restore()` to a receipt string or null. The app posts receipts to the server, which decides the entitlement.
 */
export function createSubscriptionService({ billing } = {}) {
    return {
        getEntitlement: () => api.get('/entitlement', { token: getDeviceToken() }),
        async purchase() {
            if (!billing) {
                throw new AppError('billing_unavailable');
            }
            return billing.purchase().catch(throwStoreRefusal);
        },
        async restore() {
            return billing ? billing.restore().catch(throwStoreRefusal) : null;
        },
    };
}
