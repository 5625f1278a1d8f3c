import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { SECOND_MS } from '../../common/durations';
import { useIdleTimeout } from '../../hooks/idle';
import { useKiosk } from '../../hooks/kiosk';
import { useAllowedRoute } from '../../hooks/session';
import { usePoolClock } from '../../hooks/status';
import { isHourInRange } from '../../utils/time';
import NightOverlay from './NightOverlay';

const DIM_AFTER_IDLE_MS = 30 * SECOND_MS;

/** Keeps a linked kiosk's screen on, and dims it at night while it is locked and untouched. */
export default function KioskDisplay() {
    const { data: kiosk } = useKiosk();
    const hour = usePoolClock().hour();
    const isUnlocked = useAllowedRoute() === 'panel';
    const [isIdle, setIsIdle] = useState(false);
    const isNight = kiosk?.dimEnabled === true && isHourInRange(hour, kiosk.dimStartHour, kiosk.dimEndHour);
    const isDimmed = isNight && isIdle && !isUnlocked;

    useKeepAwake('kiosk', { suppressDeactivateWarnings: true });
    // The overlay stays until the waking touch ends, so that no part of that touch reaches a tile.
    useIdleTimeout(
        DIM_AFTER_IDLE_MS,
        () => setIsIdle(true),
        () => setIsIdle(isDimmed),
    );

    return isDimmed && <NightOverlay onWake={() => setIsIdle(false)} />;
}
