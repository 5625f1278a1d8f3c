import { BaseError } from 'sequelize';
import { parseDate, parseEmail } from '../../common/inputs.js';
import { openDatabase } from '../database/openDatabase.js';
import { readSettings, SettingsError } from '../settings.js';
import { runCommand, UsageError } from './runCommand.js';

await runCommand(async (commandArguments) => {
    if (commandArguments.length !== 2) {
        throw new UsageError('Usage: npm run grant -- EMAIL YYYY-MM-DD');
    }
    const email = parseEmail(commandArguments[0]);
    const lastDay = parseDate(commandArguments[1]);
    const { Account, sequelize } = openDatabase(readSettings(process.env, ['databaseUrl']).databaseUrl);
    try {
        const [updatedCount] = await Account.update(
            { subscriptionExpiresAt: `${lastDay}T23:59:59.999Z` },
            { where: { email } },
        );
        if (updatedCount === 0) {
            throw new UsageError(`No account has the address ${email}. Its owner must create it in the app first.`);
        }
        console.log(`${email} is subscribed through ${lastDay} (UTC).`);
    } catch (error) {
        throw error instanceof BaseError ? new SettingsError(`DATABASE_URL is unusable: ${error.message}.`) : error;
    } finally {
        await sequelize.close();
    }
});
