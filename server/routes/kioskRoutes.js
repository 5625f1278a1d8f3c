import { z } from 'zod';
import { AUTO_LOCK_MINUTES } from '../../common/limits.js';
import { ACCOUNT, ANY_ON_KIOSK, ANY_SESSION, OWNER_SESSION } from './access.js';
import { idField, nameField, passwordField, pinField, tempUnitField } from './fields.js';

const hourField = z.int().min(0).max(23);
const remoteSettings = z.object({ name: nameField, ownerPin: pinField });
const ownSettings = remoteSettings.extend({
    controllerId: idField,
    tempUnit: tempUnitField,
    autoLockMinutes: z.int().min(AUTO_LOCK_MINUTES.min).max(AUTO_LOCK_MINUTES.max),
    dimEnabled: z.boolean(),
    dimStartHour: hourField,
    dimEndHour: hourField,
});

export const kioskRoutes = {
    'POST /kiosks': {
        tokenKinds: ACCOUNT,
        status: 201,
        body: z.object({ controllerId: idField, ownerPin: pinField, name: nameField.optional() }),
        handle: ({ kiosks }, { principal, body }) => kiosks.linkKiosk(principal, body),
    },
    'GET /kiosks': {
        tokenKinds: ACCOUNT,
        handle: ({ kiosks }, { principal }) => kiosks.listKiosks(principal),
    },
    'PATCH /kiosks/:id': {
        tokenKinds: ACCOUNT,
        body: remoteSettings.partial(),
        handle: ({ kiosks }, { principal, id, body }) => kiosks.updateKiosk(principal, id, body),
    },
    'DELETE /kiosks/:id': {
        tokenKinds: ACCOUNT,
        handle: ({ removals }, { principal, id }) => removals.unlinkKiosk(principal, id),
    },
    'GET /kiosk': {
        tokenKinds: ANY_ON_KIOSK,
        handle: ({ kiosks }, { principal }) => kiosks.getKiosk(principal),
    },
    'PATCH /kiosk': {
        tokenKinds: OWNER_SESSION,
        body: ownSettings.partial(),
        handle: ({ kiosks }, { principal, body }) => kiosks.updateKiosk(principal, principal.kioskId, body),
    },
    'POST /kiosk/pin': {
        tokenKinds: ANY_ON_KIOSK,
        allowsLapsed: true,
        body: z.object({ pin: pinField }),
        handle: ({ pins }, { principal, body }) => pins.unlockWithPin(principal, body.pin),
    },
    'POST /kiosk/pin/reset': {
        tokenKinds: ANY_ON_KIOSK,
        allowsLapsed: true,
        body: z.object({ password: passwordField, ownerPin: pinField }),
        handle: ({ pins }, { principal, body }) => pins.resetOwnerPin(principal, body),
    },
    'POST /kiosk/session/touch': {
        tokenKinds: ANY_SESSION,
        allowsLapsed: true,
        status: 204,
        // Authorising a POST has already restarted the idle time.
        handle: () => {},
    },
    'DELETE /kiosk/session': {
        tokenKinds: ANY_SESSION,
        allowsLapsed: true,
        status: 204,
        handle: ({ tokens }, { principal }) => tokens.revokeTokens({ id: principal.tokenId }),
    },
};
