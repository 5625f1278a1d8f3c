import { z } from 'zod';
import { ACTIVITY_PAGE_SIZE } from '../../common/limits.js';
import { OWNER } from './access.js';
import { controllerFilter, serialIdField } from './fields.js';

export const activityRoutes = {
    'GET /activity': {
        tokenKinds: OWNER,
        query: controllerFilter.extend({
            before: serialIdField.optional(),
            limit: z.coerce.number().int().min(1).max(ACTIVITY_PAGE_SIZE.max).default(ACTIVITY_PAGE_SIZE.default),
            heatOnly: z.stringbool().default(false),
        }),
        handle: ({ activity }, { principal, query }) => activity.listEntries(principal, query),
    },
};
