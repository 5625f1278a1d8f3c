import { EventEmitter, once } from 'node:events';
import { AppError } from '../../common/AppError.js';
import { COMMAND_TIMEOUT_MS } from '../../common/limits.js';
import { ConnectionError } from '../drivers/errors.js';
import { CommandQueue, getRefusalCode } from './CommandQueue.js';
import { connectDriver, getOfflineReason } from './driverConnection.js';

const SESSION_TIMING = {
    commandTimeoutMs: COMMAND_TIMEOUT_MS,
    minReconnectDelayMs: 500,
    maxReconnectDelayMs: 15_000,
    floodWindowMs: 1000,
};
const MAX_SNAPSHOTS_PER_WINDOW = 20;

/**
 * Keeps one controller connected and relays commands to it.
 * Emits `snapshot` (snapshot), `offline` (reason, error) and `memory` (the driver's memory).
 */
export class ControllerSession extends EventEmitter {
    /** The latest snapshot, or null while offline. */
    snapshot = null;
    /** `direct` or `tablet`, as of the latest connection. */
    route = null;
    #options;
    #timing;
    #memory;
    #identity;
    #abortController = null;
    #commandQueue = null;
    #isStopped = false;
    #failureCount = 0;
    #reconnectTimer = null;
    #floodWindow = { endsAt: 0, snapshotCount: 0, flushTimer: null };

    constructor({ driver, settings, openTransport, timingOverrides, memory = {}, identity = null }) {
        super();
        this.#options = { driver, settings, openTransport };
        this.#timing = { ...SESSION_TIMING, ...driver.timing, ...timingOverrides };
        this.#memory = memory;
        this.#identity = identity;
    }

    start() {
        this.#runConnection();
    }

    stop() {
        this.#isStopped = true;
        clearTimeout(this.#reconnectTimer);
        this.#abortController?.abort(new ConnectionError('unreachable', 'Session stopped'));
    }

    /** Skips the rest of the backoff delay, for when a route to the controller has just appeared. */
    reconnectNow() {
        this.#failureCount = 0;
        if (this.#reconnectTimer && !this.#isStopped) {
            clearTimeout(this.#reconnectTimer);
            this.#runConnection();
        }
    }

    /** Returns `{ sent, outcome }` promises. Throws an AppError when the command cannot be sent now. */
    submit(change, onProgress) {
        const isConnected = this.#commandQueue && !this.#abortController.signal.aborted;
        const refusalCode = isConnected ? getRefusalCode(this.snapshot, change) : 'controller_offline';
        if (refusalCode) {
            throw new AppError(refusalCode);
        }
        const { sent, outcome } = this.#commandQueue.submit(change, onProgress);
        return { sent, outcome };
    }

    async #runConnection() {
        const abortController = new AbortController();
        this.#abortController = abortController;
        this.#reconnectTimer = null;
        try {
            await this.#connect(abortController);
            const connectedAt = performance.now();
            abortController.signal.throwIfAborted();
            await once(abortController.signal, 'abort');
            // A connection that drops at once must not reset the backoff.
            if (performance.now() - connectedAt > this.#timing.maxReconnectDelayMs) {
                this.#failureCount = 0;
            }
        } catch (error) {
            abortController.abort(error);
        }
        this.#handleDisconnect(abortController.signal.reason);
    }

    async #connect(abortController) {
        const { signal } = abortController;
        let latestSnapshot = null;
        const publishSnapshot = (snapshot) => {
            if (this.#identity && snapshot.identity && snapshot.identity !== this.#identity) {
                abortController.abort(new ConnectionError('wrong_device'));
            }
            latestSnapshot = snapshot;
            if (this.#commandQueue && !signal.aborted) {
                this.#handleSnapshot(snapshot);
            }
        };
        const saveMemory = (memory) => {
            this.#memory = memory;
            this.emit('memory', memory);
        };
        const timing = this.#timing;
        const { connection, route } = await connectDriver({
            ...this.#options,
            timing,
            abortController,
            readOnly: false,
            memory: this.#memory,
            saveMemory,
            publishSnapshot,
        });
        signal.throwIfAborted();
        this.route = route;
        this.#identity ??= latestSnapshot.identity;
        this.#commandQueue = new CommandQueue({ connection, timing, abortController, snapshot: latestSnapshot });
        this.#handleSnapshot(latestSnapshot);
    }

    #handleSnapshot(snapshot) {
        this.snapshot = snapshot;
        if (this.#commandQueue.pendingCount > 0) {
            this.emit('snapshot', snapshot);
        } else {
            this.#emitUnsolicitedSnapshot();
        }
        this.#commandQueue.handleSnapshot(snapshot);
    }

    /** Limits the work that a flooding controller causes: past the limit, only a window's last snapshot is emitted. */
    #emitUnsolicitedSnapshot() {
        const now = performance.now();
        if (now >= this.#floodWindow.endsAt) {
            this.#resetFloodWindow(now + this.#timing.floodWindowMs);
        }
        const floodWindow = this.#floodWindow;
        floodWindow.snapshotCount += 1;
        if (floodWindow.snapshotCount <= MAX_SNAPSHOTS_PER_WINDOW) {
            this.emit('snapshot', this.snapshot);
            return;
        }
        floodWindow.flushTimer ??= setTimeout(() => {
            this.#resetFloodWindow(0);
            this.#emitUnsolicitedSnapshot();
        }, floodWindow.endsAt - now);
    }

    #resetFloodWindow(endsAt) {
        clearTimeout(this.#floodWindow.flushTimer);
        this.#floodWindow = { endsAt, snapshotCount: 0, flushTimer: null };
    }

    #handleDisconnect(error) {
        this.snapshot = null;
        this.#commandQueue = null;
        this.#resetFloodWindow(0);
        if (this.#isStopped) {
            return;
        }
        const { minReconnectDelayMs, maxReconnectDelayMs } = this.#timing;
        const backoffMs = Math.min(maxReconnectDelayMs, minReconnectDelayMs * 2 ** this.#failureCount);
        const jitterFactor = 0.75 + Math.random() / 4;
        this.#failureCount += 1;
        this.#reconnectTimer = setTimeout(() => this.#runConnection(), backoffMs * jitterFactor);
        this.emit('offline', getOfflineReason(error), error);
    }
}
