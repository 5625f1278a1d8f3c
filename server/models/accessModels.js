import { DataTypes } from 'sequelize';
import { AUTO_LOCK_MINUTES } from '../../common/limits.js';
import { defineCreationTime, defineFlag, defineUuidKey } from './columns.js';

const { DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineAccessModels(sequelize) {
    sequelize.define('KioskDevice', {
        id: defineUuidKey(),
        accountId: UUID,
        controllerId: UUID,
        // The controller chosen at linking. Unlike controllerId it never changes, so it says which home the tablet is in.
        homeControllerId: UUID,
        name: TEXT,
        ownerPinHash: TEXT,
        tempUnit: TEXT,
        autoLockMinutes: { type: INTEGER, defaultValue: AUTO_LOCK_MINUTES.default },
        dimEnabled: defineFlag(false),
        dimStartHour: { type: INTEGER, defaultValue: 22 },
        dimEndHour: { type: INTEGER, defaultValue: 6 },
        failedAttempts: { type: INTEGER, defaultValue: 0 },
        lastFailureAt: DATE,
        lockedUntil: DATE,
        recentLockoutTimes: { type: JSONB, defaultValue: [] },
        lastSeenAt: DATE,
        createdAt: defineCreationTime(),
    });

    sequelize.define('Guest', {
        id: defineUuidKey(),
        accountId: UUID,
        name: TEXT,
        role: TEXT,
        pinHash: TEXT,
        startsAt: DATEONLY,
        expiresAt: DATEONLY,
        revoked: defineFlag(false),
        lastUsedAt: DATE,
        createdAt: defineCreationTime(),
    });

    // Every PIN that a guest has ever held, so that none is issued again or becomes an owner PIN.
    sequelize.define('IssuedPin', {
        accountId: { type: UUID, primaryKey: true },
        pinHash: { type: TEXT, primaryKey: true },
    });

    sequelize.define('Token', {
        id: defineUuidKey(),
        tokenHash: TEXT,
        kind: TEXT,
        accountId: UUID,
        kioskId: UUID,
        guestId: UUID,
        idleExpiresAt: DATE,
        accessEndsAt: DATE,
    });
}
