import { SettingsError } from '../settings.js';

/** With another key every PIN would be refused, so the server does not start. */
export async function checkSecretKey({ Installation, sequelize }, keyFingerprint) {
    // A standby may start before the active server has migrated a new database.
    if (!(await sequelize.getQueryInterface().tableExists(Installation.tableName))) {
        return;
    }
    const [installation] = await Installation.findCreateFind({ where: { id: 1 }, defaults: { keyFingerprint } });
    if (installation.keyFingerprint !== keyFingerprint) {
        throw new SettingsError('SECRET_KEY is invalid: set it to the key that this database was created with.');
    }
}
