import { t } from '../locales';
import { getBodyName } from './equipmentText';
import { formatSetpoint } from './temperatureText';

function describeChanges({ on, setpoint, heaterMode, colorTheme }, unit) {
    const phrases = [
        typeof on === 'boolean' && t(on ? 'activity.changes.on' : 'activity.changes.off'),
        heaterMode && t(`activity.changes.heaterModes.${heaterMode}`),
        Number.isFinite(setpoint) && t('activity.changes.value', { value: formatSetpoint(setpoint, unit) }),
        colorTheme && t('activity.changes.value', { value: colorTheme }),
    ];
    return phrases.filter(Boolean).join(', ');
}

export function describeAction({ action, detail }, unit) {
    return t(`activity.actions.${action}`, {
        name: detail.name ?? getBodyName(detail.kind),
        changes: describeChanges(detail.changes ?? {}, unit),
        target: formatSetpoint(detail.targetTemp, unit),
    });
}

export function describeActor({ actor, source, guestName, deviceName }) {
    return t(`activity.actors.${source === 'kiosk' ? actor : source}`, {
        guest: guestName ?? t('activity.unknownGuest'),
        device: deviceName ?? t('activity.unknownDevice'),
    });
}

/** Returns why an entry did not succeed, or null if it did or is still unconfirmed. */
export function describeFailure({ result, detail }) {
    if (detail.replaced) {
        return t('activity.results.replaced');
    }
    if (detail.failedNames?.length > 0) {
        return t('activity.failedItems', { names: detail.failedNames.join(', ') });
    }
    return result === 'failed' || result === 'timeout' ? t(`activity.results.${result}`) : null;
}
