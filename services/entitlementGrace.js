import { DAY_MS } from '../common/durations';
import { useSessionStore } from './sessionStore';

const GRACE_PERIOD_MS = DAY_MS;

export function recordEntitlementCheck({ subscriptionActive }) {
    useSessionStore.setState({ entitlement: { subscriptionActive, ageMs: 0, ageUpdatedAt: Date.now() } });
}

/** Adds the time since the previous call to the last check's age. Setting the clock back also adds to it. */
export function updateEntitlementAge() {
    const { entitlement } = useSessionStore.getState();
    if (entitlement) {
        const now = Date.now();
        const ageMs = entitlement.ageMs + Math.abs(now - entitlement.ageUpdatedAt);
        useSessionStore.setState({ entitlement: { ...entitlement, ageMs, ageUpdatedAt: now } });
    }
}

/** Returns `unknown` (never checked), `inactive`, `active`, or `unconfirmed` (the grace period has ended). */
export function selectEntitlementState({ entitlement }) {
    if (!entitlement) {
        return 'unknown';
    }
    if (!entitlement.subscriptionActive) {
        return 'inactive';
    }
    return entitlement.ageMs < GRACE_PERIOD_MS ? 'active' : 'unconfirmed';
}
