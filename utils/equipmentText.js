import { t } from '../locales';
import { joinParts } from './text';
import { formatPoolDay, formatPoolDayAndTime, formatPoolTime } from './time';

// For these offline reasons the pool system itself is not known to be down.
const REASONS_WITH_OWN_TITLE = ['connecting', 'waiting_for_tablet', 'tablet_offline'];

export function getBodyName(kind) {
    return t(`equipment.bodies.${kind}`);
}

function describeOnState(isOn) {
    return t(isOn ? 'common.on' : 'common.off');
}

export function listHeaterModeOptions(body) {
    return body.heaterModes.map((mode) => ({ value: mode, label: t(`equipment.heaterModes.${mode}`) }));
}

export function describeBodyState({ on, paused, heating, changing }) {
    if (changing) {
        return t('equipment.changing');
    }
    if (paused) {
        return t('equipment.paused');
    }
    return on && heating ? t('equipment.heating') : describeOnState(on);
}

/** Returns the note beside a water temperature: its age if it is not live, otherwise when a run will be ready. */
export function describeReading({ on, paused, waterTemp, waterTempLive, waterTempAt, heatRun }, isLive) {
    if (waterTemp === null) {
        return t(isLive && on && !paused ? 'equipment.measuring' : 'equipment.noReading');
    }
    if (!isLive || !waterTempLive) {
        return waterTempAt
            ? t('equipment.asOf', { time: formatPoolDayAndTime(waterTempAt) })
            : t('equipment.lastKnown');
    }
    if (heatRun?.state === 'ready') {
        return t('heat.ready');
    }
    if (heatRun?.state === 'heating' && heatRun.expectedReadyAt) {
        return t('heat.readyAt', { time: formatPoolDayAndTime(heatRun.expectedReadyAt) });
    }
    return null;
}

/** Says who turned the body's heat on, or returns null while it is off. */
export function describeHeatCause({ on, paused, heaterMode, heatCause }) {
    if (!heatCause || !on || paused || heaterMode === 'off') {
        return null;
    }
    const { actor, source, at } = heatCause;
    const cause = t(`equipment.heatCauses.${source === 'kiosk' ? actor : source}`);
    return joinParts(cause, at && formatPoolDayAndTime(at));
}

export function describeCircuitState({ on, colorTheme, changing, missing }) {
    if (missing) {
        return t('equipment.missing');
    }
    if (changing) {
        return t('equipment.changing');
    }
    return on && colorTheme ? colorTheme : describeOnState(on);
}

function describeControllerState({ online, offlineReason }) {
    if (online) {
        return t('connection.online');
    }
    return REASONS_WITH_OWN_TITLE.includes(offlineReason)
        ? t(`connection.titles.${offlineReason}`)
        : t('connection.offline');
}

/** While this device is offline, the controller's state is unknown and left out. */
export function describeController(controller, isDeviceOffline) {
    return joinParts(
        t(`systems.families.${controller.family}.name`),
        !isDeviceOffline && describeControllerState(controller),
    );
}

/** Returns the `{ title, detail }` of the banner for an offline controller. */
export function describeOfflineController({ offlineReason, lastSeenAt }) {
    const reason = t(`connection.reasons.${offlineReason ?? 'unreachable'}`);
    if (offlineReason === 'tablet_offline' && lastSeenAt) {
        const lastContact = t('connection.lastContact', { time: formatPoolDayAndTime(lastSeenAt) });
        return { title: t('connection.titles.tablet_offline'), detail: `${lastContact} ${reason}` };
    }
    if (REASONS_WITH_OWN_TITLE.includes(offlineReason)) {
        return { title: t(`connection.titles.${offlineReason}`), detail: reason };
    }
    if (!lastSeenAt) {
        return { title: t('connection.neverSeen'), detail: reason };
    }
    const day = formatPoolDay(lastSeenAt);
    return {
        title: t('connection.offlineSince', { time: formatPoolTime(lastSeenAt) }),
        detail: day ? `${t('connection.lastSeenOn', { day })} ${reason}` : reason,
    };
}
