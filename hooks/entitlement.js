import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppError } from '../common/AppError';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import { api } from '../services/apiClient';
import { recordEntitlementCheck, selectEntitlementState, updateEntitlementAge } from '../services/entitlementGrace';
import { queryClient, refreshResource } from '../services/queryClient';
import { useSessionStore } from '../services/sessionStore';
import { subscribeToMinuteClock } from './clock';
import { lockPanel } from './pinSession';
import { useAction } from './resource';
import { useServices } from './services';

const QUERY_KEY = ['entitlement'];
const RECHECK_INTERVAL_MS = { min: MINUTE_MS, max: 6 * HOUR_MS };

/** Rechecks every six hours, at the expiry if that is sooner, and every minute after a failed check. */
function getRecheckInterval({ state: { data, error } }) {
    const { min, max } = RECHECK_INTERVAL_MS;
    if (error) {
        return min;
    }
    if (!data?.subscriptionActive || !data.subscriptionExpiresAt) {
        return max;
    }
    return Math.min(max, Math.max(min, Date.parse(data.subscriptionExpiresAt) - Date.now()));
}

export function useEntitlement() {
    const { subscription } = useServices();
    return useQuery({
        queryKey: QUERY_KEY,
        queryFn: async ({ signal }) => {
            const entitlement = await subscription.getEntitlement();
            if (!signal.aborted) {
                recordEntitlementCheck(entitlement);
            }
            return entitlement;
        },
        enabled: useSessionStore((session) => session.token !== null),
        refetchInterval: getRecheckInterval,
        refetchIntervalInBackground: true,
    });
}

export function useEntitlementState() {
    return useSessionStore(selectEntitlementState);
}

function handleEntitlementState(entitlementState) {
    if (entitlementState === 'active') {
        // Requests made during a lapse were refused.
        queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
        return;
    }
    lockPanel();
    if (entitlementState === 'unconfirmed') {
        // A clock correction can end the grace period while the server is reachable.
        refreshResource('entitlement');
    }
}

/** Keeps the stored entitlement current, and ends an open PIN session when it lapses. Mounted once. */
export function useEntitlementMonitor() {
    const entitlementState = useEntitlementState();
    useEntitlement();
    useEffect(() => subscribeToMinuteClock(updateEntitlementAge), []);
    useEffect(() => handleEntitlementState(entitlementState), [entitlementState]);
}

async function applyEntitlement(entitlement, inactiveErrorCode) {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, entitlement);
    recordEntitlementCheck(entitlement);
    if (!entitlement.subscriptionActive) {
        throw new AppError(inactiveErrorCode);
    }
}

async function submitReceipt(receipt, token) {
    await applyEntitlement(await api.post('/receipts', { receipt }, { token }), 'subscription_expired');
}

/**
 * Returns the `purchase` and `restore` mutations. A kiosk token may not send receipts, so a linked kiosk passes
 * `runAsOwner(task)`, which calls `task` with an owner session's token.
 */
export function useSubscriptionActions(runAsOwner = (task) => task()) {
    const { subscription } = useServices();
    const purchase = useAction(() => runAsOwner(async (token) => submitReceipt(await subscription.purchase(), token)));
    const restore = useAction(async () => {
        const receipt = await subscription.restore();
        if (receipt) {
            await runAsOwner((token) => submitReceipt(receipt, token));
        } else {
            await applyEntitlement(await subscription.getEntitlement(), 'nothing_to_restore');
        }
    });
    return { purchase, restore };
}
