export function findSnapshotTarget(snapshot, targetType, key) {
    return (targetType === 'body' ? snapshot.bodies : snapshot.circuits).find((target) => target.key === key);
}

/** One command from submission until a snapshot confirms it, it fails or its deadline passes. */
export class PendingCommand {
    isSent = false;
    isSlow = false;
    #abortController = new AbortController();
    #attemptAbortController = null;
    #deadlineTimer;
    #onProgress;
    #resolveSent;
    #resolveOutcome;

    constructor({ targetType, key, changes }, { timeoutMs, onProgress }) {
        this.targetType = targetType;
        this.key = key;
        this.changes = changes;
        this.#onProgress = onProgress;
        this.sent = new Promise((resolve) => {
            this.#resolveSent = resolve;
        });
        this.outcome = new Promise((resolve) => {
            this.#resolveOutcome = resolve;
        });
        this.setDeadline(timeoutMs);
    }

    get signal() {
        return this.#abortController.signal;
    }

    /** Returns the signal for one attempt to send. It also aborts when a newer command overrides some of the values. */
    beginAttempt() {
        this.#attemptAbortController = new AbortController();
        return this.#attemptAbortController.signal;
    }

    setDeadline(timeoutMs) {
        clearTimeout(this.#deadlineTimer);
        this.#deadlineTimer = setTimeout(() => this.#timeOut(), timeoutMs);
    }

    reportProgress(timeoutMs) {
        if (this.signal.aborted) {
            return;
        }
        this.isSlow = true;
        this.setDeadline(timeoutMs);
        this.#onProgress?.(timeoutMs);
    }

    markSent() {
        this.isSent = true;
        this.#resolveSent();
    }

    matchesSnapshot(snapshot) {
        const target = findSnapshotTarget(snapshot, this.targetType, this.key);
        const { nativeHeaterMode, ...observableChanges } = this.changes;
        return Boolean(target) && Object.entries(observableChanges).every(([field, value]) => target[field] === value);
    }

    /** Drops the values that `newerCommand` overrides. With none left, this command takes the newer one's outcome. */
    yieldTo(newerCommand) {
        if (newerCommand.targetType !== this.targetType || newerCommand.key !== this.key) {
            return;
        }
        const remainingChanges = Object.fromEntries(
            Object.entries(this.changes).filter(([field, value]) => (newerCommand.changes[field] ?? value) === value),
        );
        if (remainingChanges.on === undefined) {
            delete remainingChanges.colorTheme;
        }
        if (remainingChanges.heaterMode === undefined) {
            delete remainingChanges.nativeHeaterMode;
        }
        const remainingCount = Object.keys(remainingChanges).length;
        const isOverridden = remainingCount < Object.keys(this.changes).length;
        this.changes = remainingChanges;
        if (remainingCount === 0) {
            this.#settle(newerCommand.outcome.then((outcome) => ({ ...outcome, replaced: true })));
        } else if (isOverridden && !this.isSent) {
            this.#attemptAbortController?.abort('overridden');
        }
    }

    confirm() {
        this.#settle({ result: 'ok', code: null });
    }

    #timeOut() {
        this.#settle({ result: 'timeout', code: 'controller_timeout' });
    }

    /** A write that has begun may have arrived, so its result is unknown rather than a failure. */
    abandon() {
        this.#settle({ result: this.#attemptAbortController ? 'timeout' : 'failed', code: 'controller_timeout' });
    }

    fail(code) {
        this.#settle({ result: 'failed', code });
    }

    #settle(outcome) {
        clearTimeout(this.#deadlineTimer);
        this.#resolveSent();
        this.#resolveOutcome(outcome);
        this.#abortController.abort('settled');
        this.#attemptAbortController?.abort('settled');
    }
}
