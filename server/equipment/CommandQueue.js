import PQueue from 'p-queue';
import { AppError } from '../../common/AppError.js';
import { RequestTimeoutError } from '../drivers/errors.js';
import { findSnapshotTarget, PendingCommand } from './PendingCommand.js';

/** Returns the error code that forbids `change` in the controller's present state, or null. */
export function getRefusalCode(snapshot, { targetType, key, changes }) {
    const target = findSnapshotTarget(snapshot, targetType, key);
    if (snapshot.serviceMode) {
        return 'service_mode';
    }
    if (!target) {
        return 'not_found';
    }
    return changes.on === false && target.freezeProtected ? 'freeze_protection' : null;
}

/** Serialises the commands and polls of one connection. Nothing in it outlives that connection. */
export class CommandQueue {
    #jobs = new PQueue({ concurrency: 1 });
    #pendingCommands = new Set();
    #connection;
    #timing;
    #abortController;
    #snapshot;
    #snapshotCount = 0;
    #pollTimer;
    #pollDueAt = Infinity;
    #isPollQueued = false;
    #pollFailureCount = 0;
    #slowWorkEndsAt = 0;

    constructor({ connection, timing, abortController, snapshot }) {
        this.#connection = connection;
        this.#timing = timing;
        this.#abortController = abortController;
        this.#snapshot = snapshot;
        abortController.signal.addEventListener('abort', () => this.#close(), { once: true });
        // A random phase keeps controllers that connected together from polling together.
        this.#schedulePoll(timing.pollIntervalMs * (0.5 + Math.random()));
    }

    get pendingCount() {
        return this.#pendingCommands.size;
    }

    submit(change, onProgress) {
        const command = new PendingCommand(change, { timeoutMs: this.#timing.commandTimeoutMs, onProgress });
        this.#pendingCommands.forEach((olderCommand) => olderCommand.yieldTo(command));
        this.#pendingCommands.add(command);
        command.signal.addEventListener('abort', () => this.#pendingCommands.delete(command), { once: true });
        this.#extendForSlowWork(command);
        this.#jobs.add(() => this.#sendCommand(command));
        return command;
    }

    handleSnapshot(snapshot) {
        this.#snapshot = snapshot;
        this.#snapshotCount += 1;
        for (const command of this.#pendingCommands) {
            if (command.isSent && snapshot.serviceMode) {
                command.fail('service_mode');
            } else if (command.isSent && command.matchesSnapshot(snapshot)) {
                command.confirm();
            }
        }
    }

    async #sendCommand(command) {
        const refusalCode = getRefusalCode(this.#snapshot, command);
        if (refusalCode) {
            command.fail(refusalCode);
        }
        if (command.signal.aborted) {
            return;
        }
        if (command.isSlow) {
            command.setDeadline(this.#timing.commandTimeoutMs);
        }
        const snapshotCountBeforeSend = this.#snapshotCount;
        const signal = command.beginAttempt();
        const error = await this.#applyChange(command, signal);
        const wasCancelled = signal.aborted && (error === signal.reason || error?.name === 'AbortError');
        if (error instanceof AppError) {
            command.fail(error.code);
        } else if (error && !wasCancelled && !(error instanceof RequestTimeoutError)) {
            this.#abortController.abort(error);
        } else if (signal.reason === 'overridden') {
            await this.#sendCommand(command);
        } else if (error) {
            // The write may still have arrived, so the next snapshot decides.
            command.markSent();
            this.#schedulePoll(0);
        } else {
            command.markSent();
            this.#awaitConfirmation(command, this.#snapshotCount > snapshotCountBeforeSend);
        }
    }

    /** Resolves to the driver's error, or null. */
    async #applyChange(command, signal) {
        const { targetType, key, changes } = command;
        const reportProgress = (timeoutMs) => this.#startSlowWork(timeoutMs, command);
        try {
            await this.#connection.applyChange({ targetType, key, changes }, { signal, reportProgress });
            return null;
        } catch (error) {
            return error;
        } finally {
            this.#slowWorkEndsAt = 0;
        }
    }

    #awaitConfirmation(command, isSnapshotFresh) {
        if (!command.matchesSnapshot(this.#snapshot)) {
            this.#schedulePoll(this.#timing.confirmPollIntervalMs);
        } else if (isSnapshotFresh) {
            command.confirm();
        } else {
            // A snapshot that predates the write is no evidence of its result.
            this.#schedulePoll(0);
        }
    }

    #startSlowWork(timeoutMs, activeCommand) {
        activeCommand?.reportProgress(timeoutMs);
        if (activeCommand?.isSent) {
            // applyChange has returned, so this work does not block the queue.
            return;
        }
        this.#slowWorkEndsAt = performance.now() + timeoutMs;
        for (const command of this.#pendingCommands) {
            if (command !== activeCommand && !command.isSent) {
                this.#extendForSlowWork(command);
            }
        }
    }

    #extendForSlowWork(waitingCommand) {
        const remainingMs = Math.ceil(this.#slowWorkEndsAt - performance.now());
        if (remainingMs > 0) {
            waitingCommand.reportProgress(remainingMs + this.#timing.commandTimeoutMs);
        }
    }

    /** Schedules a poll in `delayMs`, unless one is due sooner. */
    #schedulePoll(delayMs) {
        const dueAt = performance.now() + delayMs;
        if (this.#isPollQueued || dueAt >= this.#pollDueAt || this.#abortController.signal.aborted) {
            return;
        }
        clearTimeout(this.#pollTimer);
        this.#pollDueAt = dueAt;
        this.#pollTimer = setTimeout(() => {
            this.#pollDueAt = Infinity;
            this.#isPollQueued = true;
            this.#jobs.add(() => this.#poll(), { priority: 1 });
        }, delayMs);
    }

    async #poll() {
        try {
            this.#abortController.signal.throwIfAborted();
            await this.#connection.poll({ reportProgress: (timeoutMs) => this.#startSlowWork(timeoutMs) });
            this.#pollFailureCount = 0;
        } catch (error) {
            this.#pollFailureCount += 1;
            if (!(error instanceof RequestTimeoutError) || this.#pollFailureCount >= this.#timing.maxPollFailures) {
                this.#abortController.abort(error);
            }
        }
        this.#slowWorkEndsAt = 0;
        this.#isPollQueued = false;
        this.#schedulePoll(this.#timing.pollIntervalMs);
        if (this.pendingCount > 0) {
            this.#schedulePoll(this.#timing.confirmPollIntervalMs);
        }
    }

    #close() {
        clearTimeout(this.#pollTimer);
        this.#pendingCommands.forEach((command) => command.abandon());
    }
}
