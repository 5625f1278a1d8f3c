import { DateTime } from 'luxon';

/** Formats `time` (epoch milliseconds, a Date or null) as ISO 8601 with the offset of `zone`. */
export function formatZonedTime(time, zone) {
    return time === null || time === undefined ? null : DateTime.fromMillis(Number(time), { zone }).toISO();
}
