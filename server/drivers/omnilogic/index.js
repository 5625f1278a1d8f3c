import { HOUR_MS } from '../../../common/durations.js';
import { OmniLogicConnection } from './OmniLogicConnection.js';

/** Hayward OmniLogic, OmniPL and OmniHub: XML over UDP, without authentication or unsolicited updates. */
export const omniLogicDriver = {
    defaultPort: 10444,
    timing: {
        // About 25 commands in 2 s silence the controller for a minute.
        requestGapMs: 500,
        retryIntervalMs: 1500,
        requestTimeoutMs: 6000,
        // The configuration has several blocks, each of which may wait for the previous one's ack.
        configurationTimeoutMs: 20_000,
        connectTimeoutMs: 30_000,
        pollIntervalMs: 5000,
        confirmPollIntervalMs: 1000,
        maxPollFailures: 3,
        telemetryLagMs: 4000,
        // Up to 60 s for a light to finish its transition, and 30 s for the result.
        busyLightTimeoutMs: 90_000,
        configurationMaxAgeMs: HOUR_MS,
    },

    async connect(context) {
        const connection = new OmniLogicConnection(context);
        await connection.poll();
        return connection;
    },
};
