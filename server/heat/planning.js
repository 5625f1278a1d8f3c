// `context` is `{ state, system, now }`. The benchmark adds `buildModel` to compare other heat models.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { createAirModel } from './airModel.js';
import { DAYS_PER_WEEK, findNextOccurrence, isSameOccurrence } from './calendar.js';
import { buildHeatModel } from './heatModel.js';
import { getBodyHistory } from './history.js';
import { mergePeriods } from './periods.js';
import { getHoldableTarget, getKeepWarmEnd, getRunEnd } from './requests.js';
import { findActiveRun } from './run.js';
import { findBody, findCompetingSpa } from './system.js';
import { WaterForecast } from './WaterForecast.js';

export const MAX_LEAD_MS = 48 * HOUR_MS;
const ROUNDING_TOLERANCE = 1e-9;

/** `options` may hold `caution`, and WaterForecast's `pauses` and `steadyUntil`. */
export function createForecast(body, { state, system, now, buildModel = buildHeatModel }, options = {}) {
    const model = buildModel(body, getBodyHistory(state.history, body), options.caution);
    const getAirTemp = createAirModel(state.history.air, system.online ? system.airTemp : null, now);
    return new WaterForecast({ body, model, getAirTemp, now, ...options });
}

/** Returns the latest start, to the minute, that is warm at `readyAt`, or else as warm as any start can make it. */
export function findStartTime(forecast, targetTemp, readyAt, now) {
    const getStartTime = (leadMinutes) => Math.max(now, readyAt - leadMinutes * MINUTE_MS);
    const getFinalTemp = (leadMinutes) => forecast.getHeatedTemp(getStartTime(leadMinutes), targetTemp, readyAt);
    let minLeadMinutes = 0;
    let maxLeadMinutes = Math.ceil(Math.min(MAX_LEAD_MS, readyAt - now) / MINUTE_MS);
    const goalTemp = Math.min(targetTemp - forecast.model.targetMargin, getFinalTemp(maxLeadMinutes));
    while (minLeadMinutes < maxLeadMinutes) {
        const leadMinutes = Math.floor((minLeadMinutes + maxLeadMinutes) / 2);
        if (getFinalTemp(leadMinutes) < goalTemp - ROUNDING_TOLERANCE) {
            minLeadMinutes = leadMinutes + 1;
        } else {
            maxLeadMinutes = leadMinutes;
        }
    }
    return getStartTime(minLeadMinutes);
}

/** Repeats a plan over the following week in 24-hour days. A repeat gets its exact times when it is next. */
function listPlannedPeriods({ schedule, startAt, readyAt, weekday }) {
    return Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayOffset) => dayOffset)
        .filter((dayOffset) => schedule.days.includes((weekday + dayOffset) % DAYS_PER_WEEK))
        .map((dayOffset) => ({
            from: startAt + dayOffset * DAY_MS,
            to: getKeepWarmEnd(schedule, readyAt + dayOffset * DAY_MS),
        }));
}

/** Returns the `{ from, to }` periods in which spa runs will have the pump that `body` needs. */
export function listSpaPauses(body, plans, context) {
    const spa = findCompetingSpa(context.system, body);
    if (!spa) {
        return [];
    }
    const spaRun = findActiveRun(context.state, spa.id);
    const spaPlans = plans.filter(({ schedule }) => schedule.bodyId === spa.id);
    return mergePeriods([
        ...(spaRun ? [{ from: context.now, to: getRunEnd(spaRun, spa) }] : []),
        ...spaPlans.flatMap(listPlannedPeriods),
    ]);
}

/** A run holds the temperature until it ends. Until there is history, a live reading is used as it stands. */
function getSteadyUntil(body, { state, now }) {
    const hasHistory = Object.keys(getBodyHistory(state.history, body).segments).length > 0;
    const run = findActiveRun(state, body.id);
    if (run) {
        return getRunEnd(run, body);
    }
    return body.waterTempLive && !hasHistory ? Infinity : now;
}

/** Returns the plan for one occurrence: `{ schedule, readyAt, weekday, startAt, forecastOptions }`. */
export function planOccurrence(schedule, occurrence, pauses, context) {
    const body = findBody(context.system, schedule.bodyId);
    const forecastOptions = { pauses, steadyUntil: getSteadyUntil(body, context) };
    const forecast = createForecast(body, context, forecastOptions);
    const startAt = findStartTime(forecast, getHoldableTarget(schedule, body), occurrence.readyAt, context.now);
    return { schedule, ...occurrence, startAt, forecastOptions };
}

/** Returns `started`, `postponed` or `failed`, or undefined for an occurrence that has not come up yet. */
export function findOccurrenceOutcome({ occurrences }, scheduleId, readyAt) {
    const isMatch = (stored) => stored.scheduleId === scheduleId && isSameOccurrence(stored.readyAt, readyAt);
    return occurrences.find(isMatch)?.outcome;
}

/** An occurrence stays pending through its keep-warm time, so that a server that was down starts it late. */
function findPendingOccurrence(schedule, { state, system, now }) {
    let after = Math.max(schedule.activeSince, now - schedule.keepWarmMinutes * MINUTE_MS);
    for (;;) {
        const occurrence = findNextOccurrence(schedule, system.timeZone, after);
        const outcome = findOccurrenceOutcome(state, schedule.id, occurrence.readyAt);
        const isSkipped = isSameOccurrence(schedule.skippedReadyAt ?? 0, occurrence.readyAt);
        if (!isSkipped && (outcome === undefined || outcome === 'postponed')) {
            return occurrence;
        }
        after = occurrence.readyAt;
    }
}

function planBody(body, spaPlans, context) {
    const schedules = context.state.schedules.filter(({ enabled, bodyId }) => enabled && bodyId === body.id);
    if (schedules.length === 0 || body.heaterModes.length === 0) {
        return [];
    }
    const pauses = listSpaPauses(body, spaPlans, context);
    return schedules.map((schedule) =>
        planOccurrence(schedule, findPendingOccurrence(schedule, context), pauses, context),
    );
}

/** Plans the next occurrence of every enabled schedule. Spas come first, because pools plan around them. */
export function planSchedules(context) {
    const listBodies = (kind) => context.system.bodies.filter((body) => body.kind === kind);
    const spaPlans = listBodies('spa').flatMap((body) => planBody(body, [], context));
    return [...spaPlans, ...listBodies('pool').flatMap((body) => planBody(body, spaPlans, context))];
}
