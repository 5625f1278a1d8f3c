// Constraints live in the migrations. These are functions because Sequelize mutates column definitions.
import { DataTypes } from 'sequelize';

export function defineUuidKey() {
    return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function defineSerialKey() {
    return { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true };
}

export function defineFlag(defaultValue) {
    return { type: DataTypes.BOOLEAN, defaultValue };
}

export function defineCreationTime() {
    return { type: DataTypes.DATE, defaultValue: DataTypes.NOW };
}

export function defineLockScreenColumns() {
    return { showOnLock: defineFlag(false), lockOrder: { type: DataTypes.INTEGER, defaultValue: 0 } };
}
