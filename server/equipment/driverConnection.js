import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { splitAddress } from '../../common/address.js';
import { ConnectionError, RequestTimeoutError } from '../drivers/errors.js';

export { ConnectionError };

// Every wire request passes through here, and p-timeout would capture a stack trace for each.
async function withTimeout(promise, timeoutMs, signal) {
    let timer;
    let handleAbort;
    const interruption = new Promise((_resolve, reject) => {
        timer = setTimeout(() => reject(new RequestTimeoutError(timeoutMs)), timeoutMs);
        handleAbort = () => reject(signal.reason);
    });
    signal.addEventListener('abort', handleAbort);
    try {
        return await Promise.race([promise, signal.aborted ? Promise.reject(signal.reason) : interruption]);
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
    }
}

/** Returns a function that runs wire requests one at a time, `requestGapMs` apart, each under a timeout. */
function createRequestRunner(timing, connectionSignal) {
    const queue = new PQueue({ concurrency: 1 });
    let lastFinishedAt = -Infinity;

    return function runRequest(task, { timeoutMs = timing.requestTimeoutMs, gapMs = timing.requestGapMs } = {}) {
        return queue.add(async () => {
            const remainingGapMs = lastFinishedAt + gapMs - performance.now();
            if (remainingGapMs > 0) {
                await sleep(Math.ceil(remainingGapMs));
            }
            connectionSignal.throwIfAborted();
            const request = new AbortController();
            try {
                return await withTimeout(Promise.resolve(task(request.signal)), timeoutMs, connectionSignal);
            } finally {
                lastFinishedAt = performance.now();
                request.abort('settled');
            }
        });
    };
}

export function resolveDriverAddress(driver, addressText) {
    const address = splitAddress(addressText);
    return { ...address, port: address.port ?? driver.defaultPort };
}

export function getOfflineReason(error) {
    return error instanceof ConnectionError ? error.reason : 'unreachable';
}

/** Opens a transport and connects `driver` over it. Aborting `abortController` closes every socket. */
export function connectDriver({ driver, settings, timing, openTransport, abortController, ...driverCallbacks }) {
    const { signal } = abortController;
    const failConnection = (error) => abortController.abort(error);
    setMaxListeners(0, signal);

    async function connect() {
        const address = resolveDriverAddress(driver, settings.address);
        const transport = await openTransport({ address, signal, failConnection });
        const connection = await driver.connect({
            transport,
            address,
            password: settings.password ?? null,
            options: settings.options ?? {},
            timing,
            signal,
            runRequest: createRequestRunner(timing, signal),
            failConnection,
            ...driverCallbacks,
        });
        return { connection, route: transport.route };
    }

    return withTimeout(connect(), timing.connectTimeoutMs, signal);
}

/** Connects read-only, returns one snapshot and disconnects. */
export async function readSnapshotOnce({ driver, settings, timingOverrides, openTransport }) {
    const abortController = new AbortController();
    let latestSnapshot = null;
    try {
        await connectDriver({
            driver,
            settings,
            timing: { ...driver.timing, ...timingOverrides },
            openTransport,
            abortController,
            readOnly: true,
            memory: {},
            saveMemory: () => {},
            publishSnapshot: (snapshot) => {
                latestSnapshot = snapshot;
            },
        });
        return latestSnapshot;
    } finally {
        abortController.abort();
    }
}
