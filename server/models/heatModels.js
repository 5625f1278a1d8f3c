import { DataTypes } from 'sequelize';
import { defineLockScreenColumns, defineUuidKey } from './columns.js';

const { DOUBLE, UUID } = DataTypes;

export function defineHeatModels(sequelize) {
    sequelize.define('HeatSchedule', {
        id: defineUuidKey(),
        accountId: UUID,
        controllerId: UUID,
        bodyId: UUID,
        targetTemp: DOUBLE,
        ...defineLockScreenColumns(),
    });
}
