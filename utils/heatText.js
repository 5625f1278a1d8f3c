import { MINUTE_MS } from '../common/durations';
import { DAY_PATTERNS, WEEK_DAYS } from '../constants/days';
import { t } from '../locales';
import { getBodyName } from './equipmentText';
import { formatDifference, formatReading, formatSetpoint } from './temperatureText';
import { joinParts } from './text';
import { formatDuration, formatPoolDay, formatPoolDayAndTime, formatPoolTime } from './time';

/** Returns the key of DAY_PATTERNS that equals `days`, or `custom`. */
export function findDayPattern(days) {
    const isMatch = (patternDays) =>
        patternDays.length === days.length && patternDays.every((day) => days.includes(day));
    return Object.keys(DAY_PATTERNS).find((pattern) => isMatch(DAY_PATTERNS[pattern])) ?? 'custom';
}

export function getDayName(day) {
    return t('heat.dayNames')[day];
}

export function describeDays(days) {
    const pattern = findDayPattern(days);
    const dayNames = WEEK_DAYS.filter((day) => days.includes(day)).map(getDayName);
    return pattern === 'custom' ? dayNames.join(', ') : t(`heat.patterns.${pattern}`);
}

/** Returns "Spa 102° by 19:00", or "Spa to 102°" without a `time`. */
export function describeHeatTarget({ kind, targetTemp, time }, unit) {
    const values = { body: getBodyName(kind), target: formatSetpoint(targetTemp, unit), time };
    return t(time ? 'heat.targetBy' : 'heat.targetNow', values);
}

export function describeSchedule({ targetTemp, readyBy }, { kind }, unit) {
    return describeHeatTarget({ kind, targetTemp, time: readyBy }, unit);
}

/** Returns a warning if an estimate or a run will miss its time, otherwise null. */
export function describeDelay({ outlook, expectedReadyAt }) {
    if (outlook === 'unreachable') {
        return t('heat.unreachable');
    }
    return outlook === 'late' ? t('heat.late', { time: formatPoolDayAndTime(expectedReadyAt) }) : null;
}

export function describeRun(run) {
    if (run.state === 'ready' && run.endsAt) {
        return t('heat.readyUntil', { time: formatPoolDayAndTime(run.endsAt) });
    }
    if (run.state !== 'heating') {
        return t(`heat.runStates.${run.state}`);
    }
    const isOnTime = run.readyAt !== null && !describeDelay(run);
    return joinParts(
        t('heat.heatingSince', { time: formatPoolDayAndTime(run.startedAt) }),
        isOnTime && t('heat.onTime'),
    );
}

/** Returns a lock-screen tile's short form of `run` at the time `now` (epoch milliseconds, or null while the status is not live). */
export function describeRunProgress({ state, expectedReadyAt }, now) {
    const minutesLeft = expectedReadyAt && now ? Math.ceil((Date.parse(expectedReadyAt) - now) / MINUTE_MS) : 0;
    const hasTimeLeft = state === 'heating' && minutesLeft > 0;
    return joinParts(
        t(`heat.runStates.${state}`),
        hasTimeLeft && t('heat.timeLeft', { duration: formatDuration(minutesLeft) }),
    );
}

export function describeNextRun({ enabled, nextRunAt, skippedReadyAt }) {
    if (!enabled) {
        return t('heat.disabled');
    }
    return joinParts(
        skippedReadyAt && t('heat.skipping', { time: formatPoolDayAndTime(skippedReadyAt) }),
        nextRunAt && t('heat.startsAbout', { time: formatPoolDayAndTime(nextRunAt) }),
    );
}

/** Returns what is wrong with a schedule's active `run`, or else with its last or next run. Empty if nothing is. */
export function describeHeatWarning(schedule, run) {
    if (run) {
        return run.state === 'heating' ? describeDelay(run) : null;
    }
    return joinParts(
        schedule.state === 'failed' && t('heat.failed'),
        schedule.estimate && describeDelay(schedule.estimate),
    );
}

export function describeEstimateStart({ startAt }) {
    const time = formatPoolTime(startAt);
    if (Date.parse(startAt) <= Date.now() + MINUTE_MS) {
        return t('heat.estimate.startsNow');
    }
    const day = formatPoolDay(startAt, 'dddd');
    return t(day ? 'heat.estimate.startsOn' : 'heat.estimate.startsToday', { time, day });
}

export function describeEstimateBasis({ outlook, startTemp, heatRate, learnedRunCount }, unit) {
    if (outlook === 'already_warm') {
        return t('heat.estimate.alreadyWarm');
    }
    return t(startTemp === null ? 'heat.estimate.basisWithoutReading' : 'heat.estimate.basis', {
        temperature: formatReading(startTemp, unit),
        rate: formatDifference(heatRate, unit),
        history: t('heat.estimate.history', { count: learnedRunCount }),
    });
}

export function describeRunOrigin({ startedBy, endsAt }) {
    return joinParts(
        t(`heat.startedBy.${startedBy}`),
        endsAt && t('heat.endsBy', { time: formatPoolDayAndTime(endsAt) }),
    );
}
