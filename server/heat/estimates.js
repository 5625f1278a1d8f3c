// What the screens say about a plan or a run. Times are epoch milliseconds.
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { READY_MARGIN } from './heatModel.js';
import { createForecast, listSpaPauses } from './planning.js';
import {
    getEffectiveTarget,
    getHoldableTarget,
    getKeepWarmEnd,
    getRequestEnd,
    getRunEnd,
    isWaterReady,
} from './requests.js';
import { isPumpTaken } from './sharedPump.js';
import { clampValue, roundToTenth } from './statistics.js';
import { findBody } from './system.js';

const CURVE_POINTS_PER_PHASE = 12;
const MIN_RISE_FOR_MEAN_RATE = 3;

function findExpectedReadyTime(forecast, { startAt, targetTemp, endsAt }) {
    const arrivalAt = forecast.findArrivalTime(startAt, targetTemp - READY_MARGIN, endsAt);
    return arrivalAt === null ? null : Math.ceil(arrivalAt / MINUTE_MS) * MINUTE_MS;
}

function getOutlook(expectedReadyAt, readyAt) {
    if (expectedReadyAt === null) {
        return 'unreachable';
    }
    return readyAt !== null && expectedReadyAt > readyAt ? 'late' : 'on_time';
}

function listPhaseTimes(from, to) {
    const pointCount = to > from ? CURVE_POINTS_PER_PHASE : 0;
    return Array.from({ length: pointCount }, (_, index) => Math.round(from + ((to - from) * index) / pointCount));
}

function buildCurve(forecast, { now, startAt, readyAt, endsAt, targetTemp }) {
    const keepWarmStart = Math.max(startAt, readyAt);
    const heatingTimes = [...listPhaseTimes(startAt, keepWarmStart), ...listPhaseTimes(keepWarmStart, endsAt), endsAt];
    return [...listPhaseTimes(now, startAt), ...heatingTimes].map((at) => {
        const heating = at >= startAt;
        const heatedTemp = heating ? forecast.getHeatedTemp(startAt, targetTemp, at) : -Infinity;
        return { at, temp: roundToTenth(Math.max(heatedTemp, forecast.getIdleTemp(at))), heating };
    });
}

/** For a plan that is on time, returns the rate for which its lead is (target − water) ÷ rate. */
function getPlannedRate(forecast, { startAt, readyAt, targetTemp, outlook }) {
    const startTemp = forecast.getIdleTemp(startAt);
    const rise = targetTemp - startTemp;
    const isShaded = forecast.model.learnedRunCount > 0 && outlook === 'on_time' && rise >= MIN_RISE_FOR_MEAN_RATE;
    return isShaded ? rise / ((readyAt - startAt) / HOUR_MS) : Math.max(0, forecast.getHeatRate(startTemp, startAt));
}

/** The start is planned with caution; the temperatures and the expected time are the best guess. */
function forecastPlan({ schedule, startAt, readyAt, forecastOptions }, context) {
    const body = findBody(context.system, schedule.bodyId);
    const forecast = createForecast(body, context, { ...forecastOptions, caution: 0 });
    const targetTemp = getHoldableTarget(schedule, body);
    const course = { now: context.now, startAt, readyAt, endsAt: getKeepWarmEnd(schedule, readyAt), targetTemp };
    const expectedReadyAt = findExpectedReadyTime(forecast, course);
    const startTemp = body.waterTemp === null ? null : roundToTenth(forecast.getIdleTemp(startAt));
    const isAlreadyWarm = startTemp !== null && startAt >= readyAt && startTemp >= targetTemp - READY_MARGIN;
    const outlook = isAlreadyWarm ? 'already_warm' : getOutlook(expectedReadyAt, readyAt);
    return { forecast, course, expectedReadyAt, startTemp, outlook };
}

export function getPlanOutlook(plan, context) {
    return forecastPlan(plan, context).outlook;
}

export function buildEstimate(plan, context) {
    const { forecast, course, expectedReadyAt, startTemp, outlook } = forecastPlan(plan, context);
    return {
        startAt: plan.startAt,
        readyAt: plan.readyAt,
        expectedReadyAt,
        outlook,
        startTemp,
        heatRate: roundToTenth(getPlannedRate(forecast, { ...course, outlook })),
        learnedRunCount: forecast.model.learnedRunCount,
        curve: buildCurve(forecast, course),
    };
}

/** A run shows a request that was started by hand, or else the next one that is still warming up. */
function selectShownRequest({ requests }) {
    return (
        requests.findLast(({ occurrence }) => occurrence === null) ??
        requests.find(({ reachedAt }) => reachedAt === null) ??
        requests.at(-1)
    );
}

function getProgress({ startTemp }, { waterTemp }, targetTemp) {
    const readyTemp = targetTemp - READY_MARGIN;
    if (startTemp === null || startTemp >= readyTemp) {
        return 0;
    }
    return clampValue(Math.round((100 * (waterTemp - startTemp)) / (readyTemp - startTemp)) / 100, 0, 1);
}

function getRunState(run, request, context) {
    if (run.ending) {
        return 'ending';
    }
    if (context.system.serviceMode || isPumpTaken(context)) {
        return 'paused';
    }
    return isWaterReady(request, context.body) ? 'ready' : 'heating';
}

/** Returns null once the run has nothing left to show. */
export function summarizeRun(run, context) {
    if (run.ending?.isRestored) {
        return null;
    }
    const { state, system, now } = context;
    const body = findBody(system, run.bodyId);
    const request = run.ending?.lastRequest ?? selectShownRequest(run);
    const targetTemp = getEffectiveTarget(request, body);
    const readyAt = request.occurrence?.readyAt ?? null;
    const forecast = createForecast(body, context, { caution: 0, pauses: listSpaPauses(body, state.plans, context) });
    const course = { startAt: now, targetTemp, endsAt: getRequestEnd(request, body) };
    const isReady = isWaterReady(request, body);
    const expectedReadyAt = isReady ? request.reachedAt : findExpectedReadyTime(forecast, course);
    const firstReadyAt = request.reachedAt ?? expectedReadyAt;
    const expectedRequests = run.requests.map((other) =>
        other === request ? { ...request, reachedAt: firstReadyAt } : other,
    );
    return {
        id: run.id,
        scheduleId: request.scheduleId,
        bodyId: body.id,
        state: getRunState(run, request, { ...context, body }),
        startedBy: request.startedBy,
        requests: (run.ending ? [request] : run.requests).map(({ scheduleId, startedBy }) => ({
            scheduleId,
            startedBy,
        })),
        targetTemp,
        startTemp: run.startTemp,
        startedAt: run.startedAt,
        readyAt,
        expectedReadyAt: run.ending ? request.reachedAt : expectedReadyAt,
        endsAt: run.ending?.since ?? getRunEnd({ requests: expectedRequests }, body),
        outlook: expectedReadyAt === null ? 'unreachable' : getOutlook(firstReadyAt, readyAt),
        progress: isReady ? 1 : getProgress(run, body, targetTemp),
    };
}

export function getScheduleState(schedule, { state, system }) {
    const body = findBody(system, schedule.bodyId);
    const requests = state.runs.flatMap((run) => run.requests).filter(({ scheduleId }) => scheduleId === schedule.id);
    if (requests.length > 0) {
        return requests.every((request) => isWaterReady(request, body)) ? 'ready' : 'heating';
    }
    return schedule.failed ? 'failed' : 'idle';
}
