import { api } from '../../services/apiClient';
import { createSubscriptionService } from '../../services/subscriptionService';

async function requestReceipt(operation) {
    const { receipt } = await api.post(`/dev/store/${operation}`);
    return receipt;
}

/** Bills against the dev server's in-memory store, which the dev console sets to active, expired or refusing. */
export const localSubscriptionService = createSubscriptionService({
    billing: { purchase: () => requestReceipt('purchase'), restore: () => requestReceipt('restore') },
});
