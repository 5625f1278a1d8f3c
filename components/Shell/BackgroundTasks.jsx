import { useMinuteTicker } from '../../hooks/clock';
import { useLiveChannel } from '../../hooks/connection';
import { useEntitlementMonitor } from '../../hooks/entitlement';

/** Mounted outside the error boundary and the routes, so that the tablet link survives a render error or a lock. */
export default function BackgroundTasks() {
    useLiveChannel();
    useEntitlementMonitor();
    useMinuteTicker();
    return null;
}
