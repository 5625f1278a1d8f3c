import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';

export function getCommandPath(commandName) {
    return path.resolve(import.meta.dirname, `../../server/bin/${commandName}.js`);
}

// The working directory has no .env, so a developer's own settings stay out.
export function getSpawnOptions(environment) {
    return { env: { PATH: process.env.PATH, ...environment }, cwd: import.meta.dirname };
}

/** Runs a command of server/bin to its end. */
export function runServerCommand(commandName, commandArguments, environment) {
    return new Promise((resolve) => {
        execFile(
            process.execPath,
            [getCommandPath(commandName), ...commandArguments],
            getSpawnOptions(environment),
            (error, stdout, stderr) => resolve({ exitCode: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
        );
    });
}

export async function runProbe(family, address) {
    const { exitCode, stdout, stderr } = await runServerCommand('probe', [family, address]);
    assert.equal(exitCode, 0, stderr);
    return JSON.parse(stdout);
}
