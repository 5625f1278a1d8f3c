import { AppError } from '../../../common/AppError.js';
import { MINUTE_MS } from '../../../common/durations.js';
import { summarizeRun } from '../../heat/estimates.js';
import { findRun } from '../../heat/run.js';
import { startByHand } from '../../heat/starting.js';
import { stopRequests } from '../../heat/state.js';
import { findBody, getUnavailableCode } from '../../heat/system.js';
import { getRequestOrigin } from '../activity.js';

// Longer than a removal takes, so that no run starts between the last ending and the removal itself.
const REMOVAL_MS = 3 * MINUTE_MS;

function getBodyUnavailableCode(heat, bodyId) {
    const { system } = heat.getContext();
    return getUnavailableCode(system, findBody(system, bodyId));
}

function listScheduleRequests({ state }, schedule) {
    return findRun(state, schedule.bodyId)?.requests.filter(({ scheduleId }) => scheduleId === schedule.id) ?? [];
}

/** The stop is stored whatever the outcome: an ending that cannot be delivered now is retried. */
async function stopBodyRequests(heat, bodyId, shouldStop) {
    const outcome = await heat.applyChange(bodyId, (context) => stopRequests(bodyId, context, shouldStop));
    if (outcome.result === 'ok' && findRun(heat.state, bodyId)?.ending?.isRestored === false) {
        return { result: 'failed', code: getBodyUnavailableCode(heat, bodyId) ?? 'controller_timeout' };
    }
    return outcome;
}

function getStartRefusalCode(heat, bodyId) {
    const { system } = heat.getContext();
    const body = findBody(system, bodyId);
    if (system.areStartsSuspended) {
        return 'unavailable';
    }
    return getUnavailableCode(system, body) ?? (body.heaterModes.length > 0 ? null : 'heater_missing');
}

/** A start that fails is withdrawn: the person has seen it fail, so it must not take effect later. */
async function startSchedule(heat, schedule, startedBy) {
    const { bodyId } = schedule;
    const refusalCode = getStartRefusalCode(heat, bodyId);
    if (refusalCode) {
        return { result: 'failed', code: refusalCode };
    }
    const outcome = await heat.applyChange(bodyId, (context) => startByHand(schedule, startedBy, context));
    if (outcome.result !== 'ok') {
        const isFailedRequest = (request) => request.scheduleId === schedule.id && request.startedBy === startedBy;
        await heat.advanceFrom((context) => stopRequests(bodyId, context, isFailedRequest));
    }
    return outcome;
}

export function createManualRunService({ equipment, reporter, getControllerHeat, findScheduleHeat }) {
    function startAndLog(heat, schedule, startedBy, origin) {
        const event = { action: 'heat.start', bodyId: schedule.bodyId, targetTemp: schedule.targetTemp };
        return reporter.logAction(heat.controller, event, origin, () => startSchedule(heat, schedule, startedBy));
    }

    function stopAndLog(heat, { bodyId, targetTemp }, origin, shouldStop) {
        const event = { action: 'heat.stop', bodyId, targetTemp };
        return reporter.logAction(heat.controller, event, origin, () => stopBodyRequests(heat, bodyId, shouldStop));
    }

    async function runSchedule(principal, scheduleId) {
        const heat = await findScheduleHeat(principal, scheduleId);
        const schedule = heat.state.schedules.find(({ id }) => id === scheduleId);
        if (!schedule) {
            throw new AppError('not_found');
        }
        return startAndLog(heat, schedule, 'person', getRequestOrigin(principal));
    }

    function stopRun(principal, runId) {
        for (const heat of equipment.listControllers(principal).map(getControllerHeat)) {
            const run = heat.state.runs.find(({ id, ending }) => id === runId && !ending?.isRestored);
            if (run) {
                return stopAndLog(heat, summarizeRun(run, heat.getContext()), getRequestOrigin(principal));
            }
        }
        throw new AppError('not_found');
    }

    /** A tile stops only what a tile started. */
    function runTile(controller, schedule, { origin, on }) {
        const heat = getControllerHeat(controller);
        if (on) {
            return startAndLog(heat, schedule, 'tile', origin);
        }
        const isTileRequest = ({ scheduleId, startedBy }) => scheduleId === schedule.id && startedBy === 'tile';
        const requests = listScheduleRequests(heat, schedule);
        if (requests.length > 0 && !requests.some(isTileRequest)) {
            throw new AppError('heat_run_not_from_tile');
        }
        return stopAndLog(heat, schedule, origin, isTileRequest);
    }

    /** Resolves to true if no heat is left on. Each command's own deadline bounds the wait. */
    async function endAllRuns(controller) {
        const heat = getControllerHeat(controller);
        heat.suspendStarts(REMOVAL_MS);
        const outcomes = await Promise.all(controller.status.bodies.map(({ id }) => stopBodyRequests(heat, id)));
        return outcomes.every(({ result }) => result === 'ok');
    }

    return { runSchedule, stopRun, runTile, endAllRuns };
}
