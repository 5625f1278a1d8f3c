import { AppError } from '../../../../common/AppError.js';
import { RequestTimeoutError } from '../../errors.js';

/**
 * Sends `key` once, then calls `readPanel` until `isAnswered()` or until `timeoutMs` and enough readings have passed.
 * `beforePress` runs just before the write and may throw. An aborted `signal` prevents the press but not the watch,
 * because the next command must not act on a state that this press is about to change.
 */
export async function pressAndWatch({ panel, keypad, timing, signal }, press) {
    const { key, readPanel, timeoutMs, isAnswered, beforePress } = press;
    await keypad.pressKey(key, () => {
        signal?.throwIfAborted();
        if (panel.isInService) {
            throw new AppError('service_mode');
        }
        if (isAnswered()) {
            return false;
        }
        beforePress?.();
        return true;
    });
    const deadline = performance.now() + timeoutMs;
    for (let readingCount = 0; !isAnswered(); readingCount += 1) {
        if (readingCount >= timing.minUnchangedReadings && performance.now() >= deadline) {
            panel.unansweredPressCount += 1;
            return false;
        }
        await readPanel();
    }
    panel.unansweredPressCount = 0;
    return true;
}

/**
 * Presses a toggle key until `isDone()`. A press is answered when `getState()` changes.
 * An unanswered press is repeated only if `canRetry()`, which may also throw.
 */
export async function toggleUntil(operation, { key, getState, isDone, beforePress, canRetry = () => true }) {
    const { keypad, timing } = operation;
    const visitedStates = new Set();
    let unansweredCount = 0;
    while (!isDone()) {
        const stateBeforePress = getState();
        // A key that has cycled back to an earlier state does not offer the target.
        if (visitedStates.has(stateBeforePress)) {
            throw new AppError('controller_refused');
        }
        const isAnswered = await pressAndWatch(operation, {
            key,
            readPanel: keypad.readLeds,
            timeoutMs: timing.toggleTimeoutMs,
            isAnswered: () => isDone() || getState() !== stateBeforePress,
            beforePress,
        });
        unansweredCount = isAnswered ? 0 : unansweredCount + 1;
        if (isAnswered) {
            visitedStates.add(stateBeforePress);
        } else if (!canRetry() || unansweredCount >= timing.maxTogglePresses) {
            throw new RequestTimeoutError(timing.toggleTimeoutMs);
        }
    }
}
