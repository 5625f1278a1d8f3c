import { z } from 'zod';
import { TILE_TYPES } from '../../common/enums.js';
import { MAX_FAVOURITES } from '../../common/limits.js';
import { ANY_ON_KIOSK, ANY_TOKEN, OWNER } from './access.js';
import { controllerFilter, idField } from './fields.js';

const tileSchema = z.object({ type: z.enum(TILE_TYPES), id: idField });

export const lockScreenRoutes = {
    'GET /favourites': {
        tokenKinds: ANY_TOKEN,
        query: controllerFilter,
        handle: ({ favourites }, { principal, query }) => favourites.listTiles(principal, query.controllerId),
    },
    'PUT /favourites/order': {
        tokenKinds: OWNER,
        body: z.object({ items: z.array(tileSchema).min(1).max(MAX_FAVOURITES) }),
        handle: ({ favourites }, { principal, body }) => favourites.reorderTiles(principal, body.items),
    },
    'POST /lock/run': {
        tokenKinds: ANY_ON_KIOSK,
        body: tileSchema.extend({ on: z.boolean().optional() }),
        handle: ({ lockScreen }, { principal, body }) => lockScreen.runTile(principal, body),
    },
};
