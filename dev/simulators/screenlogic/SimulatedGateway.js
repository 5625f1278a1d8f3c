import { BODY_KINDS } from '../../../common/enums.js';
import { SETPOINT_LIMITS } from '../../../common/limits.js';
import { toFahrenheit, toWholeDegrees } from '../../../common/temperature.js';
import {
    BODY_TYPES,
    FREEZE_ACTIVE_FLAG,
    HEAT_MODES,
    LIGHT_COMMANDS_BY_THEME,
    PANEL_STATES,
    REQUEST_CODES,
    STANDARD_BODY_CIRCUIT_IDS,
} from '../../../server/drivers/screenlogic/protocol.js';
import { assignHeatSlots, buildCircuits, buildConfiguration, getCircuitId } from './configuration.js';

const HEAT_STATES = { idle: 0, solar: 1, heater: 2 };
const LIGHT_COMMANDS = { allOff: 0, allOn: 1, max: 21 };
const ZERO_BODY_STATUS = { lastTemp: 0, heatState: 0, heatSetpoint: 0, coolSetpoint: 0, heatMode: 0 };

/** Presents a PoolModel as a gateway's configuration and status, and applies writes to it. */
export class SimulatedGateway {
    isSyncing = false;
    #model;
    #quirks;
    #sourcesByHeatMode;
    /** The model does not tell "solar" from "solar preferred", so each body's last written mode is kept here. */
    #writtenHeatModes = {};

    constructor(model, quirks) {
        const { heaterSlot, solarSlot } = assignHeatSlots(model.heatSources);
        this.#model = model;
        this.#quirks = quirks;
        this.#sourcesByHeatMode = new Map([
            [HEAT_MODES.off, 'off'],
            [HEAT_MODES.solar, solarSlot],
            [HEAT_MODES.solarPreferred, solarSlot],
            [HEAT_MODES.heater, heaterSlot],
        ]);
    }

    get isReady() {
        return !this.isSyncing && !this.#model.serviceMode;
    }

    getConfiguration() {
        const { firmwareBuild } = this.#quirks;
        return buildConfiguration(this.#model, { circuits: this.#getCircuits(), firmwareBuild });
    }

    getStatus() {
        const { serviceMode, freezeProtection, airTemp, unit } = this.#model;
        const status = {
            state: serviceMode ? PANEL_STATES.service : PANEL_STATES.ready,
            freezeFlags: freezeProtection ? FREEZE_ACTIVE_FLAG : 0,
            delays: { pool: 0, spa: 0 },
            airTemp: toWholeDegrees(airTemp, unit),
            bodies: BODY_KINDS.map((kind) => ({ bodyType: BODY_TYPES[kind], ...this.#getBodyStatus(kind) })),
            circuits: this.#getCircuits().map(({ id, on }) => ({ id, on: on && !this.isSyncing })),
        };
        return this.isSyncing ? { ...status, state: PANEL_STATES.syncing, freezeFlags: 0, airTemp: 0 } : status;
    }

    /** Returns a function that applies the write, or null if a parameter is invalid. */
    prepareWrite(code, values) {
        switch (code) {
            case REQUEST_CODES.setCircuit:
                return this.#prepareCircuitWrite(...values);
            case REQUEST_CODES.setSetpoint:
                return this.#prepareSetpointWrite(...values);
            case REQUEST_CODES.setHeatMode:
                return this.#prepareHeatModeWrite(...values);
            default:
                return values[0] <= LIGHT_COMMANDS.max ? () => this.#runLightCommand(values[0]) : null;
        }
    }

    #getCircuits() {
        const model = this.#model;
        const isPoolPaused = this.#quirks.poolWhileSpaOn === 'paused' && model.sharedEquipment && model.isBodyOn('spa');
        return buildCircuits(model, (kind) => model.isBodyOn(kind) && !(kind === 'pool' && isPoolPaused));
    }

    #getHeatMode({ kind, heaterMode }) {
        const heatModes = [this.#writtenHeatModes[kind], ...this.#sourcesByHeatMode.keys()];
        return heatModes.find((heatMode) => this.#sourcesByHeatMode.get(heatMode) === heaterMode) ?? HEAT_MODES.heater;
    }

    #getBodyStatus(kind) {
        const { unit, airTemp } = this.#model;
        const body = this.#model.getBody(kind);
        if (!body || this.isSyncing) {
            return ZERO_BODY_STATUS;
        }
        const heatMode = this.#getHeatMode(body);
        const activeHeatState = heatMode === HEAT_MODES.heater ? HEAT_STATES.heater : HEAT_STATES.solar;
        return {
            lastTemp: toWholeDegrees(body.sensorTemp, unit),
            heatState: this.#model.isHeating(kind) ? activeHeatState : HEAT_STATES.idle,
            heatSetpoint: toWholeDegrees(body.setpoint, unit),
            // Real gateways report the air temperature as the spa's cool setpoint.
            coolSetpoint: toWholeDegrees(kind === 'spa' ? airTemp : 100, unit),
            heatMode,
        };
    }

    #findBodyKind(wireValuesByKind, wireValue) {
        return this.#model.bodies.find(({ kind }) => wireValuesByKind[kind] === wireValue)?.kind;
    }

    #prepareCircuitWrite(circuitId, state) {
        const on = state !== 0;
        const kind = this.#findBodyKind(STANDARD_BODY_CIRCUIT_IDS, circuitId);
        if (kind) {
            return () => this.#model.setBody(kind, { on });
        }
        const circuitIndex = this.#model.circuits.findIndex((_, index) => getCircuitId(index) === circuitId);
        return circuitIndex >= 0 ? () => this.#model.setCircuit(circuitIndex, { on }) : null;
    }

    #prepareSetpointWrite(bodyType, degrees) {
        const { unit } = this.#model;
        const kind = this.#findBodyKind(BODY_TYPES, bodyType);
        const isValid = kind && degrees >= SETPOINT_LIMITS[unit].min && degrees <= SETPOINT_LIMITS[unit].max;
        return isValid ? () => this.#model.setBody(kind, { setpoint: toFahrenheit(degrees, unit) }) : null;
    }

    #prepareHeatModeWrite(bodyType, heatMode) {
        const kind = this.#findBodyKind(BODY_TYPES, bodyType);
        if (!kind || !this.#sourcesByHeatMode.has(heatMode)) {
            return null;
        }
        return () => {
            this.#writtenHeatModes[kind] = heatMode;
            this.#model.setBody(kind, { heaterMode: this.#sourcesByHeatMode.get(heatMode) });
        };
    }

    #runLightCommand(lightCommand) {
        const colorTheme = [...LIGHT_COMMANDS_BY_THEME].find(([, command]) => command === lightCommand)?.[0];
        this.#model.circuits.forEach(({ kind, supportsColor }, index) => {
            if (colorTheme && supportsColor) {
                this.#model.setCircuit(index, { on: true, colorTheme });
            } else if (kind === 'light' && [LIGHT_COMMANDS.allOff, LIGHT_COMMANDS.allOn].includes(lightCommand)) {
                this.#model.setCircuit(index, { on: lightCommand === LIGHT_COMMANDS.allOn });
            }
        });
    }
}
