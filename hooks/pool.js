import { createContext, use, useMemo } from 'react';
import { useSessionStore } from '../services/sessionStore';
import { useAccount } from './account';
import { useControllers } from './controllers';
import { useKiosk } from './kiosk';
import { useIsSignedInPhone } from './session';

export const PoolContext = createContext(null);

/** Returns `{ controllerId, displayUnit }`: the pool system that this device shows, and its temperature unit. */
export function usePool() {
    return use(PoolContext);
}

/** Computes PoolContext's value: from the kiosk's settings, or from the phone's account and selection. */
export function usePoolContextValue() {
    const isPhone = useIsSignedInPhone();
    const selectedId = useSessionStore((session) => session.selectedControllerId);
    const { data: kiosk } = useKiosk();
    const { data: account } = useAccount();
    const { data: controllers = [] } = useControllers({ enabled: isPhone });

    const phoneController = controllers.find(({ id }) => id === selectedId) ?? controllers[0];
    const controllerId = isPhone ? phoneController?.id : kiosk?.controllerId;
    const displayUnit = (isPhone ? account : kiosk)?.tempUnit ?? 'F';
    return useMemo(() => ({ controllerId, displayUnit }), [controllerId, displayUnit]);
}
