/** Timing overrides for both ProLogic drivers. A `responseDelayMs` above `toggleTimeoutMs` counts as a lost press. */
export const FAST_TIMING = {
    requestGapMs: 0,
    requestTimeoutMs: 3000,
    pollIntervalMs: 10,
    confirmPollIntervalMs: 10,
    maxPollFailures: 1,
    toggleTimeoutMs: 400,
    menuKeyTimeoutMs: 400,
    // Readings stop while the event loop stalls, so this keeps a loaded machine from looking like a lost press.
    minUnchangedReadings: 6,
    valvePauseMs: 5000,
    speedSelectionMs: 0,
    setpointRetryDelayMs: 200,
};

/** Options for both ProLogic simulators. */
export const FAST_SIMULATOR_OPTIONS = {
    pageDurationMs: 1,
    valvePauseMs: 30,
    keepAliveIntervalMs: 3,
    keepAlivesPerLedFrame: 2,
    keepAlivesPerDisplayFrame: 1,
};
