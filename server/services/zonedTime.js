import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { DAY_MS } from '../../common/durations.js';

// Asking Intl for an offset is slow, and a status or a chart asks many times about the same few days.
const steadyDayByZone = new Map();

export function getUtcOffsetMinutes(time, zoneName) {
    const dayStart = Math.floor(time / DAY_MS) * DAY_MS;
    const steadyDay = steadyDayByZone.get(zoneName);
    if (steadyDay?.dayStart === dayStart) {
        return steadyDay.offset;
    }
    const zone = IANAZone.create(zoneName);
    const offset = zone.offset(dayStart);
    const hasClockChange = offset !== zone.offset(dayStart + DAY_MS);
    if (hasClockChange) {
        return zone.offset(Number(time));
    }
    steadyDayByZone.set(zoneName, { dayStart, offset });
    return offset;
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
