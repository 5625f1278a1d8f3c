import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { AppError } from '../../../common/AppError.js';
import { KEEP_WARM_MINUTES, MAX_HEAT_SCHEDULES } from '../../../common/limits.js';
import { clampSetpoint } from '../../../common/temperature.js';
import { findNextOccurrence } from '../../heat/calendar.js';
import { listSpaPauses, planOccurrence, planSchedules } from '../../heat/planning.js';
import { findBody } from '../../heat/system.js';
import { getRequestOrigin } from '../activity.js';
import { parseScheduleRow } from './heatStore.js';
import { describeEstimate, describeSchedule } from './views.js';

const TIMING_FIELDS = ['bodyId', 'readyBy', 'days', 'enabled'];
const TILE_FIELDS = ['bodyId', 'targetTemp'];

/** Returns the target as the body can hold it, and the keep-warm time or its default. */
function normalizeHeatValues(controller, { bodyId, targetTemp, keepWarmMinutes }) {
    const body = controller.findTarget('body', bodyId);
    if (!body) {
        throw new AppError('not_found');
    }
    if (body.heaterModes.length === 0) {
        throw new AppError('heater_missing', { field: 'bodyId' });
    }
    return {
        targetTemp: clampSetpoint(targetTemp, body, controller.state.tempUnit),
        keepWarmMinutes: keepWarmMinutes ?? KEEP_WARM_MINUTES.default[body.kind],
    };
}

function listChangedResources(row) {
    const hasTileChanged = row.showOnLock && TILE_FIELDS.some((field) => row.changed(field));
    const hasJoinedOrLeftTiles = row.showOnLock !== Boolean(row.previous('showOnLock'));
    return ['heatSchedules', ...(hasTileChanged || hasJoinedOrLeftTiles ? ['favourites'] : [])];
}

export function createScheduleService({ database, clock, live, equipment, favourites, reporter, getControllerHeat }) {
    const { HeatSchedule } = database;

    async function findScheduleHeat(principal, id) {
        const where = { ...equipment.getScope(principal), id };
        const { controllerId } = await HeatSchedule.findOne({ where, rejectOnEmpty: true });
        return getControllerHeat(equipment.getController(principal, controllerId));
    }

    /** Plans afresh, since the stored plans may be up to an hour old. */
    async function describeRows(heat, rows) {
        const context = heat.getContext();
        const plans = planSchedules(context);
        const views = [];
        for (const row of rows) {
            views.push(describeSchedule(row, plans, context));
            await yieldToEventLoop();
        }
        return views;
    }

    async function listSchedules(principal, controllerId) {
        const where = equipment.getScope(principal, controllerId);
        const rows = await HeatSchedule.findAll({ where, order: ['createdAt'], raw: true });
        const views = [];
        for (const heat of equipment.listControllers(where).map(getControllerHeat)) {
            const controllerRows = rows.filter((row) => row.controllerId === heat.controller.id);
            views.push(...(await describeRows(heat, controllerRows)));
        }
        return views;
    }

    /** Saves the row that `prepareRow(transaction, context)` returns, and resolves to its view. */
    async function saveSchedule(heat, prepareRow) {
        const { accountId } = heat.controller;
        let row;
        let changedResources;
        await heat.changeSchedules(async (context) => {
            await database.withAccountLock(accountId, async (transaction) => {
                row = await prepareRow(transaction, context);
                changedResources = row.changed() ? listChangedResources(row) : [];
                await row.save({ transaction });
            });
            return [...context.state.schedules.filter(({ id }) => id !== row.id), parseScheduleRow(row.toJSON())];
        });
        live.announceChange(accountId, ...changedResources);
        const [view] = await describeRows(heat, [await row.reload()]);
        return view;
    }

    async function applyChanges(row, controller, { showOnLock, ...changes }, transaction) {
        row.set(changes);
        if (TILE_FIELDS.some((field) => row.changed(field))) {
            row.set(normalizeHeatValues(controller, row));
        }
        if (TIMING_FIELDS.some((field) => row.changed(field))) {
            row.set({ activeSince: clock.now(), skippedReadyAt: null, failed: false });
        }
        await favourites.setShowOnLock(row, showOnLock, transaction);
        return row;
    }

    function createSchedule(principal, attributes) {
        const { controller } = equipment.getTarget(principal, 'body', attributes.bodyId);
        const owner = { accountId: controller.accountId, controllerId: controller.id };
        return saveSchedule(getControllerHeat(controller), async (transaction) => {
            if ((await HeatSchedule.count({ where: owner, transaction })) >= MAX_HEAT_SCHEDULES) {
                throw new AppError('too_many_heat_schedules');
            }
            return applyChanges(HeatSchedule.build(owner), controller, attributes, transaction);
        });
    }

    async function updateSchedule(principal, scheduleId, changes) {
        const heat = await findScheduleHeat(principal, scheduleId);
        return saveSchedule(heat, async (transaction) => {
            const row = await HeatSchedule.findByPk(scheduleId, { transaction, rejectOnEmpty: true });
            return applyChanges(row, heat.controller, changes, transaction);
        });
    }

    async function deleteSchedule(principal, scheduleId) {
        const heat = await findScheduleHeat(principal, scheduleId);
        await heat.changeSchedules(async ({ state }) => {
            const row = await HeatSchedule.findByPk(scheduleId, { rejectOnEmpty: true });
            await row.destroy();
            live.announceChange(row.accountId, 'heatSchedules', ...(row.showOnLock ? ['favourites'] : []));
            return state.schedules.filter(({ id }) => id !== scheduleId);
        });
    }

    /** Skips the next occurrence that has not started. Skipping again changes nothing until that one has passed. */
    async function setSkip(principal, scheduleId, skip) {
        const heat = await findScheduleHeat(principal, scheduleId);
        let isNewSkip = false;
        const view = await saveSchedule(heat, async (transaction, context) => {
            const row = await HeatSchedule.findByPk(scheduleId, { transaction, rejectOnEmpty: true });
            const plan = planSchedules(context).find(({ schedule }) => schedule.id === scheduleId);
            const isSkipping = row.skippedReadyAt > context.now;
            if (!plan || skip === isSkipping) {
                return row;
            }
            isNewSkip = skip;
            return row.set({ skippedReadyAt: skip ? plan.readyAt : null, activeSince: context.now });
        });
        if (isNewSkip) {
            const event = { action: 'heat.skip', bodyId: view.bodyId, targetTemp: view.targetTemp, result: 'ok' };
            await reporter.addEntry(heat.controller, event, getRequestOrigin(principal));
        }
        return view;
    }

    function estimateSchedule(principal, draft) {
        const { controller } = equipment.getTarget(principal, 'body', draft.bodyId);
        const schedule = { ...draft, ...normalizeHeatValues(controller, draft) };
        const context = getControllerHeat(controller).getContext();
        const occurrence = findNextOccurrence(schedule, controller.timeZone, context.now);
        const pauses = listSpaPauses(findBody(context.system, schedule.bodyId), context.state.plans, context);
        return describeEstimate(planOccurrence(schedule, occurrence, pauses, context), context);
    }

    return {
        findScheduleHeat,
        listSchedules,
        createSchedule,
        updateSchedule,
        deleteSchedule,
        setSkip,
        estimateSchedule,
    };
}
