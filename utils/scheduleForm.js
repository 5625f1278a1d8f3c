import { AppError } from '../common/AppError';
import { parseTimeOfDay } from '../common/inputs';
import { KEEP_WARM_MINUTES } from '../common/limits';
import { clampSetpoint } from '../common/temperature';
import { DAY_PATTERNS } from '../constants/days';
import { DEFAULT_SETPOINTS } from '../constants/setpoints';

const DEFAULT_READY_BY = '18:00';
const KEEP_WARM_STEPS = [KEEP_WARM_MINUTES.min, 30, 60, 120, 180, 240, 360, 480, 600, KEEP_WARM_MINUTES.max];

/** The form holds days as a bit mask, because react-hook-form would merge a remote edit into an array by index. */
export function encodeDays(days) {
    return days.reduce((mask, day) => mask | (1 << day), 0);
}

export function decodeDays(mask) {
    return DAY_PATTERNS.everyDay.filter((day) => mask & (1 << day));
}

function parseDays(mask) {
    if (mask === 0) {
        throw new AppError('days_required');
    }
    return decodeDays(mask);
}

export const SCHEDULE_PARSERS = { readyBy: parseTimeOfDay, days: parseDays };

export function getBodyDefaults(body, controllerUnit) {
    return {
        bodyId: body.id,
        targetTemp: clampSetpoint(DEFAULT_SETPOINTS[body.kind], body, controllerUnit),
        keepWarmMinutes: KEEP_WARM_MINUTES.default[body.kind],
    };
}

export function createDefaultSchedule(body, controllerUnit) {
    return {
        ...getBodyDefaults(body, controllerUnit),
        readyBy: DEFAULT_READY_BY,
        days: DAY_PATTERNS.everyDay,
        enabled: true,
        showOnLock: false,
    };
}

export function getScheduleFormValues({ bodyId, targetTemp, readyBy, days, keepWarmMinutes, enabled, showOnLock }) {
    return { bodyId, targetTemp, readyBy, days: encodeDays(days), keepWarmMinutes, enabled, showOnLock };
}

/** Returns the estimate request for the form's values, or null while one of them is invalid. */
export function buildEstimateRequest({ bodyId, targetTemp, readyBy, days, keepWarmMinutes }) {
    try {
        return { bodyId, targetTemp, readyBy: parseTimeOfDay(readyBy), days: parseDays(days), keepWarmMinutes };
    } catch {
        return null;
    }
}

export function stepKeepWarmMinutes(minutes, direction) {
    const nextStep =
        direction > 0
            ? KEEP_WARM_STEPS.find((step) => step > minutes)
            : KEEP_WARM_STEPS.findLast((step) => step < minutes);
    return nextStep ?? minutes;
}
