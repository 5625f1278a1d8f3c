import { t } from '../locales';
import { joinParts } from './text';
import { formatDate, formatPoolDayAndTime } from './time';

export function describeGuest({ role, access, expiresAt, lastUsedAt }) {
    return joinParts(
        t(`guests.roles.${role}`),
        lastUsedAt ? t('guests.lastUsed', { time: formatPoolDayAndTime(lastUsedAt) }) : t('guests.neverUsed'),
        access === 'active' && expiresAt && t('guests.until', { date: formatDate(expiresAt) }),
    );
}

/** Returns why the guest's PIN does not work today, or null if it does. */
export function describeDeniedAccess({ access, startsAt, expiresAt }) {
    const date = access === 'upcoming' ? startsAt : expiresAt;
    return access === 'active' ? null : t(`guests.access.${access}`, { date: date && formatDate(date) });
}
