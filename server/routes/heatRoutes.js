import { z } from 'zod';
import { parseTimeOfDay } from '../../common/inputs.js';
import { KEEP_WARM_MINUTES } from '../../common/limits.js';
import { OWNER, OWNER_OR_GUEST } from './access.js';
import { controllerFilter, createTextField, idField, withErrorCode } from './fields.js';

const draftSchema = z.object({
    bodyId: idField,
    targetTemp: z.number(),
    readyBy: createTextField(parseTimeOfDay),
    days: z
        .array(z.int().min(0).max(6))
        .refine((days) => days.length > 0, withErrorCode('days_required'))
        .transform((days) => [...new Set(days)].sort()),
    keepWarmMinutes: z.int().min(KEEP_WARM_MINUTES.min).max(KEEP_WARM_MINUTES.max).optional(),
});
const scheduleSchema = draftSchema.extend({ enabled: z.boolean().optional(), showOnLock: z.boolean().optional() });

export const heatRoutes = {
    'GET /heat-schedules': {
        tokenKinds: OWNER_OR_GUEST,
        query: controllerFilter,
        handle: ({ heat }, { principal, query }) => heat.listSchedules(principal, query.controllerId),
    },
    'POST /heat-schedules': {
        tokenKinds: OWNER,
        status: 201,
        body: scheduleSchema,
        handle: ({ heat }, { principal, body }) => heat.createSchedule(principal, body),
    },
    'PATCH /heat-schedules/:id': {
        tokenKinds: OWNER,
        body: scheduleSchema.partial(),
        handle: ({ heat }, { principal, id, body }) => heat.updateSchedule(principal, id, body),
    },
    'DELETE /heat-schedules/:id': {
        tokenKinds: OWNER,
        status: 204,
        handle: ({ heat }, { principal, id }) => heat.deleteSchedule(principal, id),
    },
    'POST /heat-schedules/estimate': {
        tokenKinds: OWNER,
        body: draftSchema,
        handle: ({ heat }, { principal, body }) => heat.estimateSchedule(principal, body),
    },
    'POST /heat-schedules/:id/run': {
        tokenKinds: OWNER_OR_GUEST,
        handle: ({ heat }, { principal, id }) => heat.runSchedule(principal, id),
    },
    'POST /heat-schedules/:id/skip': {
        tokenKinds: OWNER,
        body: z.object({ skip: z.boolean() }),
        handle: ({ heat }, { principal, id, body }) => heat.setSkip(principal, id, body.skip),
    },
    'POST /heat-runs/:id/stop': {
        tokenKinds: OWNER_OR_GUEST,
        handle: ({ heat }, { principal, id }) => heat.stopRun(principal, id),
    },
    'GET /controllers/:id/history': {
        tokenKinds: OWNER,
        query: z.object({ range: z.enum(['day', 'week']).default('day') }),
        handle: ({ heat }, { principal, id, query }) => heat.getHistory(principal, id, query.range),
    },
};
