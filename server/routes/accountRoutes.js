import { z } from 'zod';
import { ACCOUNT, ANY_TOKEN, OWNER } from './access.js';
import { newPasswordField, passwordField, serialIdField, tempUnitField } from './fields.js';

export const accountRoutes = {
    'GET /account': {
        tokenKinds: ACCOUNT,
        handle: ({ accounts }, { principal }) => accounts.getAccount(principal.accountId),
    },
    'PATCH /account': {
        tokenKinds: ACCOUNT,
        body: z.object({ tempUnit: tempUnitField, emailAlerts: z.boolean(), pushAlerts: z.boolean() }).partial(),
        handle: ({ accounts }, { principal, body }) => accounts.updateAccount(principal.accountId, body),
    },
    'POST /account/password': {
        tokenKinds: ACCOUNT,
        status: 204,
        body: z.object({ currentPassword: passwordField, newPassword: newPasswordField }),
        handle: ({ accounts }, { principal, body }) => accounts.changePassword(principal, body),
    },
    'DELETE /account': {
        tokenKinds: ACCOUNT,
        body: z.object({ password: passwordField }),
        handle: ({ removals }, { principal, body }) => removals.deleteAccount(principal, body.password),
    },
    'GET /entitlement': {
        tokenKinds: ANY_TOKEN,
        allowsLapsed: true,
        handle: ({ entitlements }, { principal }) => entitlements.getEntitlement(principal),
    },
    'POST /receipts': {
        tokenKinds: OWNER,
        allowsLapsed: true,
        body: z.object({ receipt: z.string().min(1) }),
        handle: ({ entitlements }, { principal, body }) =>
            entitlements.redeemReceipt(principal.accountId, body.receipt),
    },
    'POST /push-tokens': {
        tokenKinds: OWNER,
        status: 204,
        body: z.object({
            token: z.string().regex(/^[\x20-\x7e]{1,4096}$/),
            platform: z.enum(['ios', 'android', 'web']),
        }),
        handle: ({ alerts }, { principal, body }) => alerts.registerPushToken(principal, body),
    },
    'GET /alerts': {
        tokenKinds: OWNER,
        handle: ({ alerts }, { principal }) => alerts.listAlerts(principal.accountId),
    },
    'POST /alerts/read': {
        tokenKinds: OWNER,
        status: 204,
        body: z.object({ throughId: serialIdField }),
        handle: ({ alerts }, { principal, body }) => alerts.markAlertsRead(principal.accountId, body.throughId),
    },
};
