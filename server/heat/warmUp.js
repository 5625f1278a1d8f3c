// Transitions that follow the water temperature during a run.
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { READY_MARGIN } from './heatModel.js';
import { createForecast, findStartTime, listSpaPauses, MAX_LEAD_MS } from './planning.js';
import { getEffectiveTarget, getHoldableTarget, getRunEnd } from './requests.js';
import { removeRequests, updateRequests } from './run.js';
import { isPumpTaken } from './sharedPump.js';
import { clampValue } from './statistics.js';
import { getUnavailableCode } from './system.js';
import { applyTransitions, failRun, keepRun } from './transitions.js';

const READING_STEP = { F: 1, C: 1.8 };
// The longest that working equipment takes to add 1 °F. A heat pump may only hold a pool level through a cold night.
const MAX_MS_PER_DEGREE = {
    spa: { heater: 30 * MINUTE_MS, heatpump: HOUR_MS, solar: 24 * HOUR_MS },
    pool: { heater: 4 * HOUR_MS, heatpump: 18 * HOUR_MS, solar: 24 * HOUR_MS },
};
const MIN_POSTPONEMENT = { durationMs: 30 * MINUTE_MS, leadFraction: 0.1 };
const MISS_LIMITS = { min: -3, max: 6 };

/** Predicts how long the reading will take to show ready, with a caution of 0 and of 1. Null if that tests nothing. */
export function predictWarmUp(request, context) {
    const { body, now } = context;
    const step = READING_STEP[body.tempUnit];
    const lowestReadyReading = getHoldableTarget(request, body) - Math.floor(READY_MARGIN / step) * step;
    const [expectedMs, cautiousMs] = [0, 1].map((caution) => {
        const until = now + 2 * MAX_LEAD_MS;
        const forecast = createForecast(body, context, { caution });
        return (forecast.findArrivalTime(now, lowestReadyReading - step / 2, until) ?? until) - now;
    });
    return body.waterTemp !== null && expectedMs > 0 && cautiousMs > expectedMs ? { expectedMs, cautiousMs } : null;
}

/** Returns a `miss` effect for each of `requests` that has a prediction, taking its warm-up to have lasted until now. */
export function measureMisses({ bodyId, heatSource }, requests, now) {
    return requests
        .filter(({ prediction }) => prediction !== null)
        .map(({ startedAt, prediction: { expectedMs, cautiousMs } }) => {
            const miss = (now - startedAt - expectedMs) / (cautiousMs - expectedMs);
            return {
                type: 'miss',
                bodyId,
                source: heatSource,
                miss: clampValue(miss, MISS_LIMITS.min, MISS_LIMITS.max),
            };
        });
}

/** Plans again from the first live reading, and gives the occurrence back if the water is much warmer than estimated. */
function postponeIfEarly(run, context) {
    const { body, state, now } = context;
    const [request] = run.requests;
    if (!request.mayPostpone) {
        return keepRun(run);
    }
    const { readyAt } = request.occurrence;
    const forecast = createForecast(body, context, { pauses: listSpaPauses(body, state.plans, context) });
    const delayMs = findStartTime(forecast, getHoldableTarget(request, body), readyAt, now) - now;
    const minDelayMs = Math.max(MIN_POSTPONEMENT.durationMs, MIN_POSTPONEMENT.leadFraction * (readyAt - now));
    if (delayMs < minDelayMs || run.requests.length > 1 || request.isOverridden) {
        return keepRun(updateRequests(run, { mayPostpone: false }));
    }
    return {
        run: removeRequests(run, { reason: 'postponed', now }),
        effects: [{ type: 'occurrence', scheduleId: request.scheduleId, readyAt, outcome: 'postponed' }],
    };
}

function markReachedRequests(run, { body, now }) {
    const isNewlyReached = (request) =>
        request.reachedAt === null &&
        body.waterTemp >= Math.min(getHoldableTarget(request, body), getEffectiveTarget(request, body)) - READY_MARGIN;
    const reachedRequests = run.requests.filter(isNewlyReached);
    if (reachedRequests.length === 0) {
        return keepRun(run);
    }
    const requests = run.requests.map((request) =>
        reachedRequests.includes(request) ? { ...request, reachedAt: now, prediction: null } : request,
    );
    return { run: { ...run, requests }, effects: measureMisses(run, reachedRequests, now) };
}

function checkWaterRises(run, { body, now }) {
    const { lastRise } = run;
    const isWarmingUp =
        run.requests.some(({ reachedAt }) => reachedAt === null) && body.waterTemp < body.setpoint - READY_MARGIN;
    if (!isWarmingUp || now >= getRunEnd(run, body)) {
        return keepRun({ ...run, lastRise: null });
    }
    if (lastRise === null || body.waterTemp > lastRise.temp) {
        return keepRun({ ...run, lastRise: { temp: body.waterTemp, at: now } });
    }
    const limitsBySource = MAX_MS_PER_DEGREE[body.kind];
    const timeoutMs = (limitsBySource[body.heaterMode] ?? limitsBySource[run.heatSource]) * READING_STEP[body.tempUnit];
    if (now - lastRise.at >= timeoutMs) {
        return failRun(run, 'water_not_rising', now);
    }
    return keepRun({ ...run, lastRise: { ...lastRise, temp: body.waterTemp } });
}

export function observeWarmUp(run, context) {
    const { system, body } = context;
    if (run.ending) {
        return keepRun(run);
    }
    const isInterrupted = getUnavailableCode(system, body) !== null || isPumpTaken(context);
    const isFairTest = !isInterrupted && !run.requests.some(({ isOverridden }) => isOverridden);
    const observedRun = isFairTest ? run : updateRequests(run, { prediction: null });
    if (isInterrupted || !body.waterTempLive) {
        return keepRun({ ...observedRun, lastRise: isInterrupted ? null : run.lastRise });
    }
    const measuredRun = { ...observedRun, startTemp: run.startTemp ?? body.waterTemp };
    return applyTransitions(measuredRun, context, [postponeIfEarly, markReachedRequests, checkWaterRises]);
}
