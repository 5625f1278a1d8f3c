// A wall time is a dayjs object in UTC mode whose fields are the local clock's. Formatting it needs no time zone data.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { t } from '../locales';

dayjs.extend(utc);

const TIME_FORMAT = 'HH:mm';
const MAX_WEEKDAY_DISTANCE = 6;

/** Returns the wall time of `instant` at `offsetMinutes` from UTC, which defaults to this device's offset. */
export function getWallTime(instant, offsetMinutes = dayjs(instant).utcOffset()) {
    return dayjs.utc(dayjs(instant).valueOf()).add(offsetMinutes, 'minute');
}

/** Returns the UTC offset that an ISO 8601 string carries. */
export function getOffsetMinutes(isoTime) {
    const match = /([+-])(\d{2}):(\d{2})$/.exec(isoTime);
    if (!match) {
        return 0;
    }
    const [, sign, hours, minutes] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns '' for today, a weekday within six days of today, and otherwise a date. */
function formatDay(instant, offsetMinutes, weekdayFormat = 'ddd') {
    const wallTime = getWallTime(instant, offsetMinutes);
    const today = getWallTime(Date.now(), offsetMinutes).startOf('day');
    const dayDistance = Math.abs(wallTime.startOf('day').diff(today, 'day'));
    if (dayDistance === 0) {
        return '';
    }
    return wallTime.format(dayDistance <= MAX_WEEKDAY_DISTANCE ? weekdayFormat : 'D MMM');
}

/** Formats `instant` as `17:05`, `Sat 17:05` or `3 Jun 17:05`, by default in this device's time zone. */
export function formatDayAndTime(instant, offsetMinutes) {
    return `${formatDay(instant, offsetMinutes)}\u00a0${getWallTime(instant, offsetMinutes).format(TIME_FORMAT)}`.trim();
}

export function formatPoolDay(isoTime, weekdayFormat) {
    return formatDay(isoTime, getOffsetMinutes(isoTime), weekdayFormat);
}

export function formatPoolDayAndTime(isoTime) {
    return formatDayAndTime(isoTime, getOffsetMinutes(isoTime));
}

export function formatPoolTime(isoTime, format = TIME_FORMAT) {
    return getWallTime(isoTime, getOffsetMinutes(isoTime)).format(format);
}

export function formatDate(date) {
    return dayjs(date).format('D MMM YYYY');
}

export function formatHour(hour) {
    return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return t('common.minutes', { minutes });
    }
    return t(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', { hours, minutes });
}

/** The range includes `startHour`, excludes `endHour`, and may span midnight. */
export function isHourInRange(hour, startHour, endHour) {
    return startHour <= endHour ? hour >= startHour && hour < endHour : hour >= startHour || hour < endHour;
}
