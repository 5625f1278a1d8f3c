import dotenv from 'dotenv';
import { AppError } from '../../common/AppError.js';
import { SettingsError } from '../settings.js';

export class UsageError extends Error {}

/** Runs a command-line entry point with `.env` loaded. An expected failure prints one line and exits with status 1. */
export async function runCommand(runMain) {
    dotenv.config({ quiet: true });
    try {
        await runMain(process.argv.slice(2));
    } catch (error) {
        if (![AppError, SettingsError, UsageError].some((errorClass) => error instanceof errorClass)) {
            throw error;
        }
        console.error(error.message);
        process.exit(1);
    }
}

export function stopOnSignal(stop) {
    let stopped;
    for (const signalName of ['SIGINT', 'SIGTERM']) {
        process.on(signalName, () => {
            stopped ??= stop().then(() => process.exit(0));
        });
    }
}
