import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

/** Returns the models, `sequelize` and `withAccountLock`. Connections open on first use. */
export function openDatabase(databaseUrl) {
    const sequelize = new Sequelize(databaseUrl, {
        logging: false,
        define: { underscored: true, timestamps: false },
        pool: { max: 10, min: 1, acquire: 10_000, idle: 60_000 },
        dialectOptions: { connectionTimeoutMillis: 5000, keepAlive: true },
    });
    const models = defineModels(sequelize);

    /** Runs `runTransaction` alone among an account's writers, for rules that span rows, such as limits and PINs. */
    function withAccountLock(accountId, runTransaction) {
        return sequelize.transaction(async (transaction) => {
            await sequelize.query('SELECT 1 FROM accounts WHERE id = $accountId FOR NO KEY UPDATE', {
                bind: { accountId },
                transaction,
            });
            return runTransaction(transaction);
        });
    }

    return { ...models, sequelize, withAccountLock };
}
