import { isDeepStrictEqual } from 'node:util';
import { AppError } from '../../../common/AppError.js';
import { applyBodyChange } from './commands/bodyChange.js';
import { readHeaterSettings } from './commands/heaterSettings.js';
import { canStartWalk, hasAbandonedMenu } from './commands/menuWalk.js';
import { switchCircuit } from './commands/switches.js';
import { buildHeaterSettings, buildSnapshot } from './panel/snapshot.js';

/**
 * Connects to a panel through a keypad. `openKeypad(context, observeReadings)` resolves to:
 * - `checkLink(timeoutMs)`, `readLeds()` and `readScreen()`, which each resolve after a fresh reading;
 * - `pressKey(key, shouldPress)`, which sends `key` at most once, if `shouldPress()` is true just before the write.
 */
export async function connectPanel(context, panel, openKeypad) {
    const { timing } = context;
    let heaterSettings;
    let lastSnapshot = null;
    let readFailureCount = 0;
    let nextReadAttemptAt = 0;

    function publishSnapshot({ onlyIfChanged = false } = {}) {
        // The values that a walk passes through are not reported.
        if (!panel.isMenuWalkActive) {
            heaterSettings = buildHeaterSettings(panel);
        }
        const snapshot = buildSnapshot(panel, heaterSettings, context);
        if (!onlyIfChanged || !isDeepStrictEqual(snapshot, lastSnapshot)) {
            lastSnapshot = snapshot;
            context.publishSnapshot(snapshot);
        }
    }

    const keypad = await openKeypad(context, (readings) => {
        readings.forEach((reading) => panel.observeReading(reading));
        publishSnapshot({ onlyIfChanged: true });
    });
    await keypad.readLeds();

    /** Bundles what one poll or command needs. `extendDeadline` is a throttled `reportProgress`. */
    function createOperation({ signal, reportProgress }) {
        let extendedAt = -Infinity;
        function extendDeadline() {
            if (performance.now() - extendedAt >= timing.progressIntervalMs) {
                extendedAt = performance.now();
                reportProgress(timing.progressTimeoutMs);
            }
        }
        return { panel, keypad, timing, signal, reportProgress, extendDeadline };
    }

    async function refreshHeaterSettings(operation) {
        operation.extendDeadline();
        // Exponential backoff, so that a panel that ignores keys is not sent them constantly.
        const retryDelayMs = Math.min(
            timing.setpointRefreshIntervalMs,
            timing.setpointRetryDelayMs * 2 ** readFailureCount,
        );
        try {
            await readHeaterSettings(operation);
        } catch (error) {
            if (!(error instanceof AppError)) {
                throw error;
            }
        } finally {
            readFailureCount = needsWalk() ? readFailureCount + 1 : 0;
            nextReadAttemptAt = needsWalk() ? performance.now() + retryDelayMs : 0;
        }
    }

    function needsWalk() {
        return panel.heaters.isReadDue || hasAbandonedMenu(panel, timing);
    }

    async function poll(pollOptions) {
        const isWalkDue = needsWalk() && performance.now() >= nextReadAttemptAt;
        await (isWalkDue ? keypad.readScreen() : keypad.checkLink());
        if (isWalkDue && needsWalk() && canStartWalk(panel, timing)) {
            await refreshHeaterSettings(createOperation(pollOptions));
        }
        publishSnapshot();
    }

    async function applyChange({ targetType, key, changes }, commandOptions) {
        const operation = createOperation(commandOptions);
        try {
            await (targetType === 'body'
                ? applyBodyChange(operation, key, changes)
                : switchCircuit(operation, key, changes.on));
        } finally {
            publishSnapshot({ onlyIfChanged: true });
        }
    }

    return { poll, applyChange };
}
