/** Tracks work that no request awaits, so that failures are logged and shutdown can wait for it. */
export function createBackgroundTasks(logger) {
    const runningTasks = new Set();
    const timers = new Set();

    function track(description, promise) {
        const task = promise
            .catch((error) => logger.error({ error }, `Background task failed: ${description}`))
            .finally(() => runningTasks.delete(task));
        runningTasks.add(task);
        return task;
    }

    /** Runs `runTask` every `intervalMs`, skipping a turn while the previous one is still running. */
    function repeat(description, intervalMs, runTask) {
        let isRunning = false;
        const timer = setInterval(async () => {
            if (!isRunning) {
                isRunning = true;
                await track(description, runTask());
                isRunning = false;
            }
        }, intervalMs);
        timers.add(timer);
    }

    function stopRepeating() {
        timers.forEach(clearInterval);
    }

    async function waitUntilIdle() {
        while (runningTasks.size > 0) {
            await Promise.all(runningTasks);
        }
    }

    return { track, repeat, stopRepeating, waitUntilIdle };
}
