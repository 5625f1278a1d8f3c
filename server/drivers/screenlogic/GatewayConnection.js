import { randomInt } from 'node:crypto';
import { SETPOINT_LIMITS } from '../../../common/limits.js';
import { ConnectionError } from '../errors.js';
import { findBodyStatus, getInstalledBodyKinds } from './bodies.js';
import { GatewayClient } from './GatewayClient.js';
import { encodeLogin } from './login.js';
import { decodeConfiguration, decodeLeadingString, decodeStatus } from './payloads.js';
import { PANEL_STATES, REQUEST_CODES } from './protocol.js';
import { buildControllerRequest, buildWriteRequests } from './requests.js';
import { buildSnapshot } from './snapshot.js';

const CLIENT_ID_RANGE = { min: 32767, max: 65535 };
const MAC_ADDRESS_PATTERN = /^[0-9a-f]{2}([-:][0-9a-f]{2}){5}/i;
const FIRMWARE_BUILD_PATTERN = /Build (\d{1,6})/;

/** Keeps the configuration and status of one connected gateway current, and publishes them as snapshots. */
export class GatewayConnection {
    #context;
    #client;
    #macAddress = null;
    #firmwareBuild = null;
    #configuration = null;
    #configurationReadAt = 0;
    #isConfigurationStale = true;
    #status = null;
    #colorTheme;

    constructor(context) {
        this.#context = context;
        this.#client = new GatewayClient(context, (payload) => this.#handleStatus(decodeStatus(payload)));
        this.#colorTheme = context.memory.colorTheme ?? null;
    }

    async open() {
        await this.#client.open();
        await this.#logIn();
        const version = decodeLeadingString(await this.#client.sendRequest({ code: REQUEST_CODES.version }));
        this.#firmwareBuild = FIRMWARE_BUILD_PATTERN.exec(version)?.[1] ?? null;
        await this.#readConfiguration();
        if (!this.#context.readOnly) {
            const clientId = randomInt(CLIENT_ID_RANGE.min, CLIENT_ID_RANGE.max + 1);
            await this.#client.sendRequest(buildControllerRequest(REQUEST_CODES.subscribe, clientId));
        }
        await this.#readStatus();
    }

    async poll() {
        await this.#client.sendRequest({ code: REQUEST_CODES.ping });
        if (performance.now() - this.#configurationReadAt >= this.#context.timing.configurationIntervalMs) {
            await this.#readConfiguration();
        }
        await this.#readStatus();
    }

    async applyChange(change, { signal }) {
        for (const request of buildWriteRequests(change, {
            configuration: this.#configuration,
            status: this.#status,
        })) {
            await this.#client.sendRequest(request, { signal });
            if (request.code === REQUEST_CODES.lightCommand) {
                this.#saveTheme(change.changes.colorTheme);
            }
        }
    }

    async #logIn() {
        const { password, timing } = this.#context;
        const challenge = decodeLeadingString(
            await this.#client.sendRequest({ code: REQUEST_CODES.challenge }, { gapMs: timing.greetingDelayMs }),
        );
        this.#macAddress = MAC_ADDRESS_PATTERN.exec(challenge)?.[0].toUpperCase() ?? null;
        await this.#client.sendRequest({ code: REQUEST_CODES.login, payload: encodeLogin(challenge, password) });
    }

    async #readConfiguration() {
        const payload = await this.#client.sendRequest(buildControllerRequest(REQUEST_CODES.configuration, 0));
        this.#configuration = decodeConfiguration(payload);
        this.#configurationReadAt = performance.now();
        this.#isConfigurationStale = false;
    }

    async #readStatus() {
        await this.#client.sendRequest(buildControllerRequest(REQUEST_CODES.status));
    }

    #handleStatus(status) {
        if (status.state !== PANEL_STATES.ready && status.state !== PANEL_STATES.service) {
            // Until the gateway has synchronised with the panel, every temperature and circuit reads 0.
            throw new ConnectionError('syncing', `Gateway is not ready: state ${status.state}`);
        }
        if (!this.#configuration) {
            return;
        }
        const previousStatus = this.#status ?? status;
        this.#status = status;
        if (this.#isConfigurationStale) {
            return;
        }
        if (this.#hasCelsiusSetpoints(status) === this.#hasCelsiusSetpoints(previousStatus)) {
            this.#publishSnapshot();
        } else {
            this.#recheckTempUnit().catch(this.#context.failConnection);
        }
    }

    /** A status does not carry its unit, but a change of unit moves the setpoints into the other unit's range. */
    #hasCelsiusSetpoints(status) {
        return getInstalledBodyKinds(this.#configuration).every(
            (kind) => findBodyStatus(status, kind)?.heatSetpoint <= SETPOINT_LIMITS.C.max,
        );
    }

    async #recheckTempUnit() {
        this.#isConfigurationStale = true;
        await this.#readConfiguration();
        this.#publishSnapshot();
    }

    #saveTheme(colorTheme) {
        this.#colorTheme = colorTheme;
        this.#context.saveMemory({ colorTheme });
        if (!this.#isConfigurationStale) {
            this.#publishSnapshot();
        }
    }

    #publishSnapshot() {
        this.#context.publishSnapshot(
            buildSnapshot({
                macAddress: this.#macAddress,
                firmwareBuild: this.#firmwareBuild,
                configuration: this.#configuration,
                status: this.#status,
                colorTheme: this.#colorTheme,
            }),
        );
    }
}
