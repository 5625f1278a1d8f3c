export function findSnapshotTarget(snapshot, targetType, key) {
    return (targetType === 'body' ? snapshot.bodies : snapshot.circuits).find((target) => target.key === key);
}

/** One command from submission until a snapshot confirms it, it fails or its deadline passes. */
export class PendingCommand {
    isSent = false;
    isSlow = false;
    #abortController = new AbortController();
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

    setDeadline(timeoutMs) {
        clearTimeout(this.#deadlineTimer);
        this.#deadlineTimer = setTimeout(
            () => this.#settle({ result: 'timeout', code: 'controller_timeout' }),
            timeoutMs,
        );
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
        this.changes = remainingChanges;
        if (Object.keys(remainingChanges).length === 0) {
            this.#settle(newerCommand.outcome);
        }
    }

    confirm() {
        this.#settle({ result: 'ok', code: null });
    }

    fail(code) {
        this.#settle({ result: 'failed', code });
    }

    #settle(outcome) {
        clearTimeout(this.#deadlineTimer);
        this.#resolveSent();
        this.#resolveOutcome(outcome);
        this.#abortController.abort('settled');
    }
}
