import { z } from 'zod';
import { MAX_SCENE_ITEMS } from '../../common/limits.js';
import { OWNER, OWNER_OR_GUEST } from './access.js';
import { changeFields, controllerFilter, nameField, withErrorCode } from './fields.js';

const sceneSchema = z.object({
    name: nameField,
    items: z
        .array(z.object({ ...changeFields, on: z.boolean() }))
        .max(MAX_SCENE_ITEMS)
        .refine((items) => items.length > 0, withErrorCode('scene_empty')),
    showOnLock: z.boolean().optional(),
});

export const sceneRoutes = {
    'GET /scenes': {
        tokenKinds: OWNER_OR_GUEST,
        query: controllerFilter,
        handle: ({ scenes }, { principal, query }) => scenes.listScenes(principal, query.controllerId),
    },
    'POST /scenes': {
        tokenKinds: OWNER,
        status: 201,
        body: sceneSchema,
        handle: ({ scenes }, { principal, body }) => scenes.createScene(principal, body),
    },
    'PATCH /scenes/:id': {
        tokenKinds: OWNER,
        body: sceneSchema.partial(),
        handle: ({ scenes }, { principal, id, body }) => scenes.updateScene(principal, id, body),
    },
    'DELETE /scenes/:id': {
        tokenKinds: OWNER,
        status: 204,
        handle: ({ scenes }, { principal, id }) => scenes.deleteScene(principal, id),
    },
    'POST /scenes/:id/run': {
        tokenKinds: OWNER_OR_GUEST,
        handle: ({ scenes }, { principal, id }) => scenes.runScene(principal, id),
    },
};
