import { buildEstimate, getScheduleState } from '../../heat/estimates.js';
import { formatZonedTime } from '../zonedTime.js';

/** Returns `values` with each of `fields` formatted in the pool's time zone. */
export function formatTimeFields(values, fields, timeZone) {
    const formattedEntries = fields.map((field) => [field, formatZonedTime(values[field], timeZone)]);
    return { ...values, ...Object.fromEntries(formattedEntries) };
}

export function describeEstimate(plan, context) {
    const { timeZone } = context.system;
    const estimate = buildEstimate(plan, context);
    return {
        ...formatTimeFields(estimate, ['startAt', 'readyAt', 'expectedReadyAt'], timeZone),
        curve: estimate.curve.map((point) => formatTimeFields(point, ['at'], timeZone)),
    };
}

/** `row` is a HeatSchedule row, and `plans` those of its controller. */
export function describeSchedule(row, plans, context) {
    const { id, accountId, controllerId, bodyId, targetTemp, readyBy, days, keepWarmMinutes, enabled } = row;
    const plan = plans.find(({ schedule }) => schedule.id === id);
    const estimate = plan ? describeEstimate(plan, context) : null;
    const skippedReadyAt = row.skippedReadyAt > context.now ? row.skippedReadyAt : null;
    return {
        id,
        accountId,
        controllerId,
        bodyId,
        targetTemp,
        readyBy,
        days,
        keepWarmMinutes,
        enabled,
        showOnLock: row.showOnLock,
        lockOrder: row.lockOrder,
        state: getScheduleState(row, context),
        nextRunAt: estimate?.startAt ?? null,
        skippedReadyAt: formatZonedTime(skippedReadyAt, context.system.timeZone),
        estimate,
    };
}
