import { IANAZone } from 'luxon';
import { z } from 'zod';
import { parseAddress } from '../../common/address.js';
import { AppError } from '../../common/AppError.js';
import { CONTROLLER_FAMILIES, LEGACY_KEY_FRAMES, LEGACY_OUTPUTS } from '../../common/enums.js';
import { normalizeText } from '../../common/inputs.js';
import { ACCOUNT, ANY_TOKEN, OWNER, OWNER_OR_GUEST } from './access.js';
import { changeFields, createTextField, idField, nameField } from './fields.js';

function parseTimeZone(text) {
    const timeZone = normalizeText(text).replaceAll(' ', '_');
    if (!IANAZone.isValidZone(timeZone)) {
        throw new AppError('time_zone_invalid');
    }
    const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Only the letter case is corrected: ICU would also turn Asia/Kolkata into Asia/Calcutta.
    return canonicalName.toLowerCase() === timeZone.toLowerCase() ? canonicalName : timeZone;
}

const familyField = z.enum(CONTROLLER_FAMILIES);
const connectionFields = {
    address: createTextField(parseAddress),
    password: z.string().max(64).nullish(),
    options: z
        .object({
            hasSpa: z.boolean(),
            outputs: z.array(z.enum(LEGACY_OUTPUTS)).transform((outputs) => [...new Set(outputs)]),
            keyFrame: z.enum(LEGACY_KEY_FRAMES),
        })
        .partial()
        .optional(),
};
const controllerFields = { ...connectionFields, name: nameField, timeZone: createTextField(parseTimeZone) };

export const controllerRoutes = {
    'GET /controllers': {
        tokenKinds: OWNER,
        handle: ({ controllers }, { principal }) => controllers.listControllers(principal),
    },
    'POST /controllers/test': {
        tokenKinds: ACCOUNT,
        body: z.object({ family: familyField, ...connectionFields, controllerId: idField.optional() }),
        handle: ({ controllers }, { principal, body }) => controllers.testConnection(principal, body),
    },
    'POST /controllers': {
        tokenKinds: ACCOUNT,
        status: 201,
        body: z.object({ family: familyField, ...controllerFields }),
        handle: ({ controllers }, { principal, body }) => controllers.createController(principal, body),
    },
    'PATCH /controllers/:id': {
        tokenKinds: ACCOUNT,
        body: z.object({ ...controllerFields, acceptNewDevice: z.boolean() }).partial(),
        handle: ({ controllers }, { principal, id, body }) => controllers.updateController(principal, id, body),
    },
    'DELETE /controllers/:id': {
        tokenKinds: ACCOUNT,
        handle: ({ removals }, { principal, id }) => removals.removeController(principal, id),
    },
    'GET /controllers/:id/status': {
        tokenKinds: ANY_TOKEN,
        handle: ({ equipment }, { principal, id }) => equipment.getController(principal, id).status,
    },
    'PATCH /circuits/:id': {
        tokenKinds: OWNER,
        body: z.object({ name: nameField.nullable(), hidden: z.boolean(), showOnLock: z.boolean() }).partial(),
        handle: ({ circuits }, { principal, id, body }) => circuits.updateCircuit(principal, id, body),
    },
    'POST /commands': {
        tokenKinds: OWNER_OR_GUEST,
        status: 202,
        body: z.object({ ...changeFields, on: z.boolean().nullish(), requestId: z.string().max(64).optional() }),
        handle: ({ commands }, { principal, body }) => commands.sendCommand(principal, body),
    },
    'GET /time-zones': {
        tokenKinds: ACCOUNT,
        handle: () => Intl.supportedValuesOf('timeZone'),
    },
};
