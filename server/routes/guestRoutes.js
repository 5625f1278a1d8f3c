import { z } from 'zod';
import { GUEST_ROLES } from '../../common/enums.js';
import { parseDate } from '../../common/inputs.js';
import { OWNER } from './access.js';
import { createTextField, nameField } from './fields.js';

const dateField = createTextField((text) => (text.trim() === '' ? null : parseDate(text))).nullish();
const guestSchema = z.object({ name: nameField, role: z.enum(GUEST_ROLES), startsAt: dateField, expiresAt: dateField });

export const guestRoutes = {
    'GET /guests': {
        tokenKinds: OWNER,
        handle: ({ guests }, { principal }) => guests.listGuests(principal),
    },
    'POST /guests': {
        tokenKinds: OWNER,
        status: 201,
        body: guestSchema,
        handle: ({ guests }, { principal, body }) => guests.createGuest(principal, body),
    },
    'PATCH /guests/:id': {
        tokenKinds: OWNER,
        body: guestSchema.extend({ revoked: z.boolean() }).partial(),
        handle: ({ guests }, { principal, id, body }) => guests.updateGuest(principal, id, body),
    },
    'POST /guests/:id/pin': {
        tokenKinds: OWNER,
        handle: ({ guests }, { principal, id }) => guests.regeneratePin(principal, id),
    },
    'DELETE /guests/:id': {
        tokenKinds: OWNER,
        status: 204,
        handle: ({ guests }, { principal, id }) => guests.deleteGuest(principal, id),
    },
};
