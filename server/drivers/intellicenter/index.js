import { COMMAND_TIMEOUT_MS } from '../../../common/limits.js';
import { PanelConnection } from './PanelConnection.js';

/** Pentair IntelliCenter: JSON over a WebSocket, with no login. */
export const intelliCenterDriver = {
    defaultPort: 6680,
    timing: {
        requestGapMs: 0,
        requestTimeoutMs: 10_000,
        connectTimeoutMs: 60_000,
        pollIntervalMs: 30_000,
        confirmPollIntervalMs: 1000,
        maxPollFailures: 1,
        inventoryIntervalMs: 60_000,
        // For this long after a write, polls also read the written object type, in case its push is lost.
        readBackWindowMs: COMMAND_TIMEOUT_MS,
        // Lamps change colour by power cycling, so USE may trail an acknowledged theme by this long.
        themeSettleMs: 60_000,
    },
    async connect(context) {
        const connection = new PanelConnection(context);
        await connection.open();
        return connection;
    },
};
