import { DataTypes } from 'sequelize';
import { defineFlag, defineSerialKey, defineUuidKey } from './columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineAccountModels(sequelize) {
    // One row, which identifies the SECRET_KEY that the stored PINs and passwords depend on.
    sequelize.define('Installation', { id: { type: INTEGER, primaryKey: true }, keyFingerprint: TEXT });

    sequelize.define('Account', {
        id: defineUuidKey(),
        email: TEXT,
        passwordHash: TEXT,
        subscriptionExpiresAt: DATE,
        tempUnit: { type: TEXT, defaultValue: 'F' },
        emailAlerts: defineFlag(true),
        pushAlerts: defineFlag(true),
    });

    sequelize.define('SignInCode', {
        email: { type: TEXT, primaryKey: true },
        codeHash: TEXT,
        attemptCount: INTEGER,
        expiresAt: DATE,
    });

    // Binds a store purchase to the first account that presented it.
    sequelize.define('Purchase', { id: { type: TEXT, primaryKey: true }, accountId: UUID });

    sequelize.define('Alert', {
        id: defineSerialKey(),
        accountId: UUID,
        controllerId: UUID,
        deduplicationKey: TEXT,
        kind: TEXT,
        title: TEXT,
        message: TEXT,
        read: defineFlag(false),
        emailPending: BOOLEAN,
        pushPending: BOOLEAN,
        at: DATE,
    });

    // Keyed by the device's account or kiosk token, so that signing out also stops its notifications.
    sequelize.define('PushRegistration', {
        deviceTokenId: { type: UUID, primaryKey: true },
        accountId: UUID,
        token: TEXT,
        platform: TEXT,
    });
}
