import { DateTime } from 'luxon';
import { DAY_MS } from '../../common/durations.js';

export const DAYS_PER_WEEK = 7;

/** Compares two instants of one ready-by time. They differ for the same day if the time zone was edited in between. */
export function isSameOccurrence(firstReadyAt, secondReadyAt) {
    return Math.abs(firstReadyAt - secondReadyAt) < DAY_MS / 2;
}

/** Luxon moves a skipped wall time forward. Of a repeated one, the first instant is taken. */
function resolveWallTime({ year, month, day }, readyBy, zone) {
    const [hour, minute] = readyBy.split(':').map(Number);
    const candidates = DateTime.fromObject({ year, month, day, hour, minute }, { zone }).getPossibleOffsets();
    return Math.min(...candidates.map((candidate) => candidate.toMillis()));
}

/** Returns `{ readyAt, weekday }` for the first ready-by time later than `after`. `days` must not be empty. */
export function findNextOccurrence({ readyBy, days }, timeZone, after) {
    const { year, month, day, hour } = DateTime.fromMillis(after, { zone: timeZone });
    // A clock change just before midnight moves the previous day's time into the first hour of this one.
    for (let dayOffset = hour === 0 ? -1 : 0; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
        const date = DateTime.fromMillis(Date.UTC(year, month - 1, day + dayOffset), { zone: 'utc' });
        const weekday = date.weekday % DAYS_PER_WEEK;
        const readyAt = days.includes(weekday) ? resolveWallTime(date, readyBy, timeZone) : -Infinity;
        if (readyAt > after) {
            return { readyAt, weekday };
        }
    }
    throw new RangeError(`days must hold a weekday from 0 to 6, got [${days}]`);
}
