export const FAST_TIMING = {
    requestGapMs: 1,
    retryIntervalMs: 300,
    requestTimeoutMs: 1200,
    configurationTimeoutMs: 5000,
    pollIntervalMs: 50,
    confirmPollIntervalMs: 10,
    maxPollFailures: 2,
    telemetryLagMs: 0,
};

export const FAST_SIMULATOR_OPTIONS = {
    // FAST_TIMING sends requests faster than the controller tolerates.
    floodRequestCount: Infinity,
    lightWhiteMs: 0,
    lightChangeMs: 0,
    lightCoolDownMs: 0,
};
