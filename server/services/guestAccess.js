import { DateTime } from 'luxon';

/** Returns the instant at which the guest's last day ends in `zone`, or null without a last day. */
export function getAccessEnd({ expiresAt }, zone) {
    return expiresAt && DateTime.fromISO(expiresAt, { zone }).plus({ days: 1 }).startOf('day').toJSDate();
}

/** Returns `revoked`, `upcoming`, `expired` or `active`. The first and last day count whole. */
export function getGuestAccess({ revoked, startsAt, expiresAt }, today) {
    if (revoked) {
        return 'revoked';
    }
    if (startsAt && today < startsAt) {
        return 'upcoming';
    }
    return expiresAt && today > expiresAt ? 'expired' : 'active';
}

/** Returns the date at `time` in `zone`, as YYYY-MM-DD. */
export function getLocalDate(time, zone) {
    return DateTime.fromMillis(time, { zone }).toISODate();
}
