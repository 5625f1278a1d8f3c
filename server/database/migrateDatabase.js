import { SequelizeStorage, Umzug } from 'umzug';
import { MIGRATIONS } from '../migrations/index.js';

/** Applies pending migrations. Each commits together with its record, so a crash cannot leave one half applied. */
export async function migrateDatabase(sequelize) {
    const storage = new SequelizeStorage({ sequelize, tableName: 'migrations' });
    const migrations = MIGRATIONS.map(({ name, sql }) => ({
        name,
        up: () =>
            sequelize.transaction(async (transaction) => {
                await sequelize.query(sql, { transaction });
                await storage.model.create({ name }, { transaction });
            }),
    }));
    const umzug = new Umzug({
        migrations,
        storage: { executed: () => storage.executed(), logMigration() {}, unlogMigration() {} },
        logger: undefined,
    });
    await umzug.up();
}
