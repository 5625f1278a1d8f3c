import { GatewayConnection } from './GatewayConnection.js';

/** Pentair EasyTouch and IntelliTouch behind a ScreenLogic gateway: binary frames over TCP. */
export const screenLogicDriver = {
    defaultPort: 80,
    timing: {
        // The gateway loses commands that arrive in a burst.
        requestGapMs: 250,
        requestTimeoutMs: 3000,
        connectTimeoutMs: 25_000,
        pollIntervalMs: 30_000,
        confirmPollIntervalMs: 1000,
        maxPollFailures: 1,
        greetingDelayMs: 250,
        configurationIntervalMs: 60_000,
    },
    async connect(context) {
        const connection = new GatewayConnection(context);
        await connection.open();
        return connection;
    },
};
