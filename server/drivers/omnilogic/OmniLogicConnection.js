import { AppError } from '../../../common/AppError.js';
import { planBodyWrites } from './bodyWrites.js';
import { ColorLightWriter } from './ColorLightWriter.js';
import { parseConfiguration } from './configuration.js';
import { readDocument, sendWrite } from './exchange.js';
import { getInstalledModes } from './heaterModes.js';
import { MESSAGE_TYPES } from './message.js';
import { selectPumpSpeed } from './pumpSpeed.js';
import { RecentWrites } from './RecentWrites.js';
import { buildEquipmentRequest, CONFIGURATION_REQUEST, TELEMETRY_REQUEST } from './requests.js';
import { buildSnapshot } from './snapshot.js';
import { decodePumpStatus, isInServiceMode } from './states.js';
import { parseTelemetry } from './telemetry.js';

const TELEMETRY_READ = { request: TELEMETRY_REQUEST, replyType: MESSAGE_TYPES.telemetry, parseReply: parseTelemetry };
const CONFIGURATION_READ = {
    request: CONFIGURATION_REQUEST,
    replyType: MESSAGE_TYPES.configuration,
    parseReply: parseConfiguration,
};

function findItem(items, key) {
    return items.find(({ id }) => String(id) === key);
}

function supportsBodyChanges({ filter, thermostat }, { on, setpoint, heaterMode }) {
    const heaterModes = thermostat ? getInstalledModes(thermostat) : [];
    return (
        (on === undefined || filter !== null) &&
        (setpoint === undefined || thermostat !== null) &&
        (heaterMode === undefined || heaterModes.includes(heaterMode))
    );
}

/** The protocol has no sessions, so a connection is only the state that is kept between exchanges. */
export class OmniLogicConnection {
    #context;
    #configuration = null;
    #configurationLoad = null;
    #telemetry = null;
    #recentWrites;
    #startingIds = new Set();
    #lightWritersByKey = new Map();

    constructor(context) {
        this.#context = context;
        this.#recentWrites = new RecentWrites(context.timing.telemetryLagMs);
    }

    async poll() {
        await this.#readTelemetry();
        if (this.#isConfigurationStale()) {
            await this.#readConfiguration();
        }
        // Publishing first lets the session settle commands that are confirmed or that service mode forbids.
        this.#publishSnapshot();
        for (const circuit of this.#configuration.circuits) {
            await this.#lightWritersByKey.get(String(circuit.id))?.sendIfReady(circuit, this.#telemetry);
        }
    }

    applyChange({ targetType, key, changes }, command) {
        return targetType === 'body'
            ? this.#changeBody(findItem(this.#configuration.bodies, key), changes, command)
            : this.#changeCircuit(findItem(this.#configuration.circuits, key), changes, command);
    }

    async #readTelemetry() {
        const requestedAt = performance.now();
        this.#telemetry = { ...(await readDocument(this.#context, TELEMETRY_READ)), requestedAt };
    }

    async #readConfiguration() {
        const timeoutMs = this.#context.timing.configurationTimeoutMs;
        this.#configuration = await readDocument(this.#context, { ...CONFIGURATION_READ, timeoutMs });
        this.#configurationLoad = { checksum: this.#telemetry.backyard.ConfigChksum, loadedAt: performance.now() };
    }

    #isConfigurationStale() {
        if (!this.#configuration) {
            return true;
        }
        const checksum = this.#telemetry.backyard.ConfigChksum;
        if (Number.isInteger(checksum) && checksum === this.#configuration.checksum) {
            return false;
        }
        // Age decides where telemetry has no checksum, or has one that the last load already failed to match.
        const ageMs = performance.now() - this.#configurationLoad.loadedAt;
        return checksum !== this.#configurationLoad.checksum || ageMs >= this.#context.timing.configurationMaxAgeMs;
    }

    #publishSnapshot() {
        const snapshot = buildSnapshot(this.#configuration, this.#telemetry, this.#startingIds);
        const circuits = snapshot.circuits.map((circuit) => ({
            ...circuit,
            ...this.#lightWritersByKey.get(circuit.key)?.getSnapshotOverrides(),
        }));
        this.#context.publishSnapshot(snapshot.serviceMode ? snapshot : { ...snapshot, circuits });
    }

    async #changeBody(body, changes, { signal }) {
        if (!supportsBodyChanges(body, changes)) {
            throw new AppError('controller_refused');
        }
        if ((changes.heaterMode ?? 'off') !== 'off') {
            // These writes depend on the enabled sources and on the filter, which may have changed since the last poll.
            await this.#readTelemetry();
        }
        if (isInServiceMode(this.#telemetry)) {
            throw new AppError('service_mode');
        }
        const writes = planBodyWrites({
            body,
            bodies: this.#configuration.bodies,
            changes,
            observed: this.#telemetry,
            expected: this.#recentWrites.applyEffects(this.#telemetry),
        });
        this.#recordDirection(body.filter, changes);
        for (const { request, effects } of writes) {
            if (signal.aborted) {
                return;
            }
            await sendWrite(this.#context, request, {
                signal,
                onSend: () => this.#recentWrites.recordEffects(effects),
            });
        }
    }

    async #changeCircuit(circuit, changes, command) {
        if (changes.colorTheme !== undefined && !circuit.shows.includes(changes.colorTheme)) {
            throw new AppError('controller_refused');
        }
        if (circuit.device === 'colorLight') {
            const writer = this.#getLightWriter(String(circuit.id));
            writer.addCommand(changes, command);
            await writer.sendIfReady(circuit, this.#telemetry);
            return;
        }
        this.#recordDirection(circuit, changes);
        const value = changes.on ? this.#getOnValue(circuit) : 0;
        await sendWrite(this.#context, buildEquipmentRequest(circuit, value), { signal: command.signal });
    }

    /** A pump reads the value as a speed in percent, so only a relay is turned on with 1. */
    #getOnValue(circuit) {
        if (circuit.device === 'relay') {
            return 1;
        }
        return selectPumpSpeed(circuit, decodePumpStatus(this.#telemetry.getStatus(circuit)).speed);
    }

    #getLightWriter(key) {
        if (!this.#lightWritersByKey.has(key)) {
            this.#lightWritersByKey.set(key, new ColorLightWriter(this.#context));
        }
        return this.#lightWritersByKey.get(key);
    }

    #recordDirection(equipment, { on }) {
        if (on === true) {
            this.#startingIds.add(equipment.id);
        } else if (on === false) {
            this.#startingIds.delete(equipment.id);
        }
    }
}
