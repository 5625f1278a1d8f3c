import { DateTime } from 'luxon';

const FRIDAY = '2027-06-11';

export const TIME_ZONE = 'America/New_York';
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const SPA_AS_FOUND = { on: false, heaterMode: 'off', setpoint: 102 };
export const POOL_AS_FOUND = { on: false, heaterMode: 'off', setpoint: 84 };
export const SPA_HEATING = { on: true, heaterMode: 'heater', setpoint: 98 };
// With no reading the water is taken to be at the air's 68 °F, so at the default rates these start at 16:00 and 07:00.
export const SPA_SCHEDULE = { bodyId: 'spa', targetTemp: 98, readyBy: '19:00' };
export const POOL_SCHEDULE = { bodyId: 'pool', targetTemp: 76, readyBy: '15:00' };

/** Parses a wall time at the pool: HH:mm on the Friday on which a site starts, or a full ISO date and time. */
export function parsePoolTime(text) {
    return DateTime.fromISO(text.includes('T') ? text : `${FRIDAY}T${text}`, { zone: TIME_ZONE }).toMillis();
}
