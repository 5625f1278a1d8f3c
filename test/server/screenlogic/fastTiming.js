export const FAST_TIMING = {
    requestGapMs: 0,
    greetingDelayMs: 0,
    pollIntervalMs: 200,
    confirmPollIntervalMs: 50,
    configurationIntervalMs: 400,
};

export const FAST_SIMULATOR_OPTIONS = {};
