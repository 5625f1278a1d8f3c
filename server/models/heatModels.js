import { DataTypes } from 'sequelize';
import { defineCreationTime, defineFlag, defineLockScreenColumns, defineUuidKey } from './columns.js';

const { ARRAY, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineHeatModels(sequelize) {
    sequelize.define('HeatSchedule', {
        id: defineUuidKey(),
        accountId: UUID,
        controllerId: UUID,
        bodyId: UUID,
        targetTemp: DOUBLE,
        readyBy: TEXT,
        days: ARRAY(INTEGER),
        keepWarmMinutes: INTEGER,
        enabled: defineFlag(true),
        failed: defineFlag(false),
        // When its timing last changed. Earlier ready-by times never run.
        activeSince: DATE,
        skippedReadyAt: DATE,
        ...defineLockScreenColumns(),
        createdAt: defineCreationTime(),
    });

    // One row for each recent ready-by time that has come up, so that none starts twice.
    sequelize.define('HeatOccurrence', {
        scheduleId: { type: UUID, primaryKey: true },
        readyAt: { type: DATE, primaryKey: true },
        controllerId: UUID,
        outcome: TEXT,
    });

    // A row exists from before a run's first command until its ending has been observed. It outlives its schedule.
    sequelize.define('HeatRun', { id: defineUuidKey(), controllerId: UUID, bodyId: UUID, state: DataTypes.JSON });

    sequelize.define('HeatHistory', { controllerId: { type: UUID, primaryKey: true }, history: DataTypes.JSON });

    sequelize.define('TemperatureSample', {
        controllerId: { type: UUID, primaryKey: true },
        at: { type: DATE, primaryKey: true },
        temps: JSONB,
        heating: JSONB,
    });
}
