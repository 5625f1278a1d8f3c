import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '../../../common/durations.js';
import { getPlanOutlook, getScheduleState, summarizeRun } from '../../heat/estimates.js';
import { findRun } from '../../heat/run.js';
import { formatTimeFields } from './views.js';

// Between two steps of the reading, a forecast time slides with the clock. That alone is not worth a status patch.
const FORECAST_FIELDS = ['expectedReadyAt', 'endsAt'];
const MIN_FORECAST_CHANGE_MS = 5 * MINUTE_MS;

function isSameSummary(previousSummary, summary) {
    if (!previousSummary || !summary) {
        return previousSummary === summary;
    }
    return Object.entries(summary).every(([field, value]) =>
        FORECAST_FIELDS.includes(field)
            ? Math.abs(value - previousSummary[field]) < MIN_FORECAST_CHANGE_MS
            : value === previousSummary[field],
    );
}

/** Tells one controller's clients about its runs and schedules, but only when something that they show has changed. */
export class HeatPublisher {
    #controller;
    #live;
    #runSummaries = new Map();
    #plans = null;
    #planSummaries = [];
    #scheduleSummary = { states: [], plans: [] };

    constructor(controller, live) {
        this.#controller = controller;
        this.#live = live;
    }

    publishChanges(context) {
        context.system.bodies.forEach(({ id }) => this.#publishRun(id, context));
        this.#announceSchedules(context);
    }

    #publishRun(bodyId, context) {
        const run = findRun(context.state, bodyId);
        const summary = run ? summarizeRun(run, context) : null;
        if (!isSameSummary(this.#runSummaries.get(bodyId) ?? null, summary)) {
            const timeFields = ['startedAt', 'readyAt', ...FORECAST_FIELDS];
            this.#runSummaries.set(bodyId, summary);
            this.#controller.setHeatRun(
                bodyId,
                summary && formatTimeFields(summary, timeFields, context.system.timeZone),
            );
        }
    }

    #announceSchedules(context) {
        const { state, now } = context;
        if (state.plans !== this.#plans) {
            this.#plans = state.plans;
            this.#planSummaries = state.plans.map((plan) => ({
                // An overdue start follows the clock.
                startAt: plan.startAt > now ? plan.startAt : null,
                readyAt: plan.readyAt,
                outlook: getPlanOutlook(plan, context),
                isSkipping: plan.schedule.skippedReadyAt > now,
            }));
        }
        const states = state.schedules.map((schedule) => getScheduleState(schedule, context));
        const summary = { states, plans: this.#planSummaries };
        if (!isDeepStrictEqual(summary, this.#scheduleSummary)) {
            this.#scheduleSummary = summary;
            this.#live.announceChange(this.#controller.accountId, 'heatSchedules');
        }
    }
}
