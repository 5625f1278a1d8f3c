import { sendWrite } from './exchange.js';
import { buildEquipmentRequest, buildLightShowRequest } from './requests.js';
import { decodeLightStatus } from './states.js';

const NORMAL_SHOW_SPEED = 4;
const FULL_BRIGHTNESS = 4;

function buildLightRequest(light, status, { on, colorTheme }) {
    if (colorTheme === undefined) {
        return buildEquipmentRequest(light, Number(on));
    }
    // Setting a show also turns the light on.
    return buildLightShowRequest(light, {
        show: light.shows.indexOf(colorTheme),
        speed: status.speed ?? NORMAL_SHOW_SPEED,
        brightness: status.brightness ?? FULL_BRIGHTNESS,
    });
}

function matchesChanges(light, status, { on, colorTheme }) {
    const matchesTheme = colorTheme === undefined || light.shows[status.currentShow] === colorTheme;
    return decodeLightStatus(status).isOn === on && matchesTheme;
}

/** Delivers commands to one colour light, which ignores them during a transition. They wait here until it ends. */
export class ColorLightWriter {
    #context;
    #commands = [];
    /** The latest write, until telemetry shows that the light's state has changed since. */
    #unobservedWrite = null;

    constructor(context) {
        this.#context = context;
    }

    addCommand(changes, { signal, reportProgress }) {
        this.#commands = [...this.#getPendingCommands(), { changes, signal, reportProgress, isDeferred: false }];
    }

    /** Sends the newest requested values if `telemetry` shows that `light` lacks them and would accept them. */
    async sendIfReady(light, telemetry) {
        const status = telemetry.getStatus(light);
        this.#updateUnobservedWrite(status, telemetry.requestedAt);
        const command = this.#getPendingCommands().at(-1);
        const changes = this.#getRequestedChanges();
        if (!command || this.#unobservedWrite || matchesChanges(light, status, changes)) {
            return;
        }
        if (decodeLightStatus(status).isBusy) {
            this.#deferCommands();
            return;
        }
        await sendWrite(this.#context, buildLightRequest(light, status, changes), {
            signal: command.signal,
            onSend: () => {
                this.#unobservedWrite = { command, changes, previousStatus: status, writtenAt: performance.now() };
            },
        });
    }

    /**
     * Returns the values of an unobserved write that a pending command reverses, for use in the snapshot.
     * Telemetry that predates the write would otherwise confirm that command before it has been sent.
     */
    getSnapshotOverrides() {
        const requestedChanges = this.#getRequestedChanges();
        const writtenEntries = Object.entries(this.#unobservedWrite?.changes ?? {});
        return Object.fromEntries(
            writtenEntries.filter(([field, value]) => (requestedChanges[field] ?? value) !== value),
        );
    }

    #getPendingCommands() {
        return this.#commands.filter(({ signal }) => !signal.aborted);
    }

    #getRequestedChanges() {
        return Object.assign({}, ...this.#getPendingCommands().map(({ changes }) => changes));
    }

    #updateUnobservedWrite({ lightState, currentShow }, requestedAt) {
        if (!this.#unobservedWrite) {
            return;
        }
        const { command, previousStatus, writtenAt } = this.#unobservedWrite;
        const hasChanged = lightState !== previousStatus.lightState || currentShow !== previousStatus.currentShow;
        const wasIgnored = requestedAt >= writtenAt + this.#context.timing.telemetryLagMs;
        // An ignored write stays on record while its command is the newest, so that each poll does not repeat it.
        if (hasChanged || (wasIgnored && command !== this.#getPendingCommands().at(-1))) {
            this.#unobservedWrite = null;
        }
    }

    #deferCommands() {
        for (const command of this.#getPendingCommands().filter(({ isDeferred }) => !isDeferred)) {
            command.isDeferred = true;
            command.reportProgress(this.#context.timing.busyLightTimeoutMs);
        }
    }
}
