import { HOUR_MS, MINUTE_MS } from '../../../common/durations.js';
import { openAquaConnectKeypad } from './aquaConnect/keypad.js';
import { connectPanel } from './connection.js';
import { PanelMemory } from './panel/PanelMemory.js';
import { PanelState } from './panel/PanelState.js';
import { probePanel } from './probe.js';
import { openRs485Keypad } from './rs485/keypad.js';

const PANEL_TIMING = {
    // A read-only connect watches the idle pages, and a round of them can take a minute.
    connectTimeoutMs: 75_000,
    idleRoundTimeoutMs: 60_000,
    quietTimeoutMs: 3000,
    readingMaxAgeMs: 5 * MINUTE_MS,

    // A press counts as lost only after its timeout and this many unchanged readings.
    minUnchangedReadings: 2,
    menuKeyTimeoutMs: 2000,

    // The panel's own delays, each with a margin.
    valvePauseMs: 40_000,
    speedSelectionMs: 11_000,
    coolDownMs: 6 * MINUTE_MS,

    busyDisplayTimeoutMs: 40_000,
    menuOwnershipMs: 10 * MINUTE_MS,
    progressTimeoutMs: 30_000,
    progressIntervalMs: 5000,
    setpointRefreshIntervalMs: HOUR_MS,
    setpointRetryDelayMs: MINUTE_MS,
};

function createDriver({ defaultPort, openKeypad, timing }) {
    return {
        defaultPort,
        timing: { ...PANEL_TIMING, ...timing },
        connect(context) {
            const panel = new PanelState(new PanelMemory(context), context.timing);
            return context.readOnly ? probePanel(context, panel, openKeypad) : connectPanel(context, panel, openKeypad);
        },
    };
}

export const aquaConnectDriver = createDriver({
    defaultPort: 80,
    openKeypad: openAquaConnectKeypad,
    timing: {
        // Requests less than 600 ms apart can jam the box.
        requestGapMs: 700,
        requestTimeoutMs: 5000,
        pollIntervalMs: 2000,
        confirmPollIntervalMs: 1000,
        maxPollFailures: 2,
        toggleTimeoutMs: 4000,
        maxTogglePresses: 2,
        maxMenuKeyPresses: 3,
    },
});

export const rs485Driver = createDriver({
    defaultPort: 8899,
    openKeypad: openRs485Keypad,
    timing: {
        // The panel's keep-alives set the pace.
        requestGapMs: 0,
        requestTimeoutMs: 10_000,
        pollIntervalMs: 1000,
        confirmPollIntervalMs: 1000,
        maxPollFailures: 1,
        // Just under two periods of the LED frame, so that the second unchanged frame ends the watch.
        toggleTimeoutMs: 3800,
        // Network adapters lose many presses.
        maxTogglePresses: 5,
        maxMenuKeyPresses: 10,
    },
});
