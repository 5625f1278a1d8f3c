// There is no weather feed, so the air is forecast from the controller's own sensor.
import { HOUR_MS } from '../../common/durations.js';
import { getMean } from './statistics.js';

const HOURS_PER_DAY = 24;
const HISTORY_HOURS = 7 * HOURS_PER_DAY;
const ANOMALY_DECAY_HOURS = 36;
const AIR_TEMP_WITHOUT_SENSOR = 65;

/**
 * `temps` holds one reading for each hour up to `lastHour` (hours since the epoch), and `dailyProfile` their mean for
 * each hour of the day. Both hold null where there was no reading.
 */
export const EMPTY_AIR_HISTORY = { lastHour: 0, temps: [], dailyProfile: [] };

function getDailyProfile(temps, firstHour) {
    const tempsByHourOfDay = Array.from({ length: HOURS_PER_DAY }, () => []);
    temps.forEach((temp, index) => {
        if (temp !== null) {
            tempsByHourOfDay[(firstHour + index) % HOURS_PER_DAY].push(temp);
        }
    });
    return tempsByHourOfDay.map((hourTemps) => (hourTemps.length > 0 ? getMean(hourTemps) : null));
}

export function recordAirTemp(airHistory, airTemp, now) {
    const hour = Math.floor(now / HOUR_MS);
    if (airTemp === null || hour <= airHistory.lastHour) {
        return airHistory;
    }
    const missedHours = Array(Math.min(hour - airHistory.lastHour - 1, HISTORY_HOURS)).fill(null);
    const temps = [...airHistory.temps, ...missedHours, airTemp].slice(-HISTORY_HOURS);
    return { lastHour: hour, temps, dailyProfile: getDailyProfile(temps, hour - temps.length + 1) };
}

function interpolateHours(getHourTemp, time) {
    const hour = Math.floor(time / HOUR_MS);
    const fraction = time / HOUR_MS - hour;
    return getHourTemp(hour) * (1 - fraction) + getHourTemp(hour + 1) * fraction;
}

/**
 * Returns `getAirTemp(time)`. The past is as recorded. The future is the past week's mean for that hour of the day,
 * plus the present departure from it, which fades.
 */
export function createAirModel({ lastHour, temps, dailyProfile }, airTemp, now) {
    const firstHour = lastHour - temps.length + 1;
    const fallbackTemp = airTemp ?? temps.at(-1) ?? AIR_TEMP_WITHOUT_SENSOR;
    const getTypicalTemp = (hour) => dailyProfile[hour % HOURS_PER_DAY] ?? fallbackTemp;
    const anomaly = airTemp === null ? 0 : airTemp - interpolateHours(getTypicalTemp, now);
    const nextHour = Math.floor(now / HOUR_MS) + 1;
    // Planning asks for the same hours thousands of times.
    const forecastCache = [];

    function forecastHourTemp(hour) {
        return getTypicalTemp(hour) + anomaly * Math.exp((now / HOUR_MS - hour) / ANOMALY_DECAY_HOURS);
    }

    function getHourTemp(hour) {
        if (hour < nextHour) {
            return temps[hour - firstHour] ?? getTypicalTemp(hour);
        }
        forecastCache[hour - nextHour] ??= forecastHourTemp(hour);
        return forecastCache[hour - nextHour];
    }

    return (time) => interpolateHours(getHourTemp, time);
}
