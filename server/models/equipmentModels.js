import { DataTypes } from 'sequelize';
import { defineCreationTime, defineLockScreenColumns, defineSerialKey, defineUuidKey } from './columns.js';

const { BOOLEAN, DATE, JSONB, TEXT, UUID } = DataTypes;

// Text that came from a controller is stored as JSON, because JSONB rejects NUL characters and lone surrogates.
export function defineEquipmentModels(sequelize) {
    sequelize.define('Controller', {
        id: defineUuidKey(),
        accountId: UUID,
        family: TEXT,
        name: TEXT,
        address: TEXT,
        encryptedPassword: TEXT,
        options: { type: JSONB, defaultValue: {} },
        timeZone: TEXT,
        directEndpoint: TEXT,
        driverMemory: { type: DataTypes.JSON, defaultValue: {} },
        // The last known values of the controller, its bodies and its circuits.
        observedState: DataTypes.JSON,
        createdAt: defineCreationTime(),
    });

    sequelize.define('Body', { id: defineUuidKey(), controllerId: UUID, key: TEXT });

    sequelize.define('Circuit', {
        id: defineUuidKey(),
        controllerId: UUID,
        key: TEXT,
        customName: TEXT,
        // Null leaves the choice to the driver.
        hidden: BOOLEAN,
        ...defineLockScreenColumns(),
    });

    sequelize.define(
        'Scene',
        {
            id: defineUuidKey(),
            accountId: UUID,
            controllerId: UUID,
            name: TEXT,
            nameKey: TEXT,
            items: DataTypes.JSON,
            ...defineLockScreenColumns(),
        },
        { timestamps: true },
    );

    sequelize.define('CommandLog', {
        id: defineSerialKey(),
        accountId: UUID,
        controllerId: UUID,
        actor: TEXT,
        source: TEXT,
        deviceId: UUID,
        deviceName: TEXT,
        guestId: UUID,
        guestName: TEXT,
        action: TEXT,
        detail: DataTypes.JSON,
        affectsHeat: BOOLEAN,
        result: TEXT,
        at: DATE,
    });
}
