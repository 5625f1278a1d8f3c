import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` for `platforms` in `projectDirectory`. Throws if the export fails. */
export function exportBundles({ projectDirectory, outputDirectory, platforms, flags = [], env = {} }) {
    const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
    execFileSync(
        process.execPath,
        [EXPO_CLI_PATH, 'export', ...platformFlags, '--output-dir', outputDirectory, ...flags],
        {
            cwd: projectDirectory,
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
            stdio: 'inherit',
        },
    );
}
