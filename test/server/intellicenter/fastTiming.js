export const FAST_TIMING = {
    requestTimeoutMs: 3000,
    pollIntervalMs: 200,
    confirmPollIntervalMs: 50,
    inventoryIntervalMs: 400,
};

export const FAST_SIMULATOR_OPTIONS = {};
