import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { MINUTE_MS } from '../../common/durations.js';

// Asking Intl for an offset is slow, and each status asks several times about the present minute.
const latestOffsetByZone = new Map();

export function getUtcOffsetMinutes(time, zone) {
    const minute = Math.floor(time / MINUTE_MS);
    if (latestOffsetByZone.get(zone)?.minute !== minute) {
        latestOffsetByZone.set(zone, { minute, offset: IANAZone.create(zone).offset(Number(time)) });
    }
    return latestOffsetByZone.get(zone).offset;
}

/** Formats `time` (epoch milliseconds, a Date or null) as ISO 8601 with the offset of `zone`. */
export function formatZonedTime(time, zone = 'UTC') {
    if (time === null || time === undefined) {
        return null;
    }
    return DateTime.fromMillis(Number(time), {
        zone: FixedOffsetZone.instance(getUtcOffsetMinutes(time, zone)),
    }).toISO();
}
