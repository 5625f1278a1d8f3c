import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it is truthy, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 20_000, intervalMs = 10 } = {}) {
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await sleep(intervalMs);
    }
    throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
}
