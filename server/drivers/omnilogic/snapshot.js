import { SETPOINT_LIMITS } from '../../../common/limits.js';
import { formatNativeMode, getEnabledIds, getHeaterMode, getInstalledModes } from './heaterModes.js';
import {
    decodeFilterStatus,
    decodeLightStatus,
    decodePumpStatus,
    decodeRelayStatus,
    isInServiceMode,
} from './states.js';

const NO_READING_VALUES = [-1, 255, 65535, undefined];
const SOURCE_RUNNING_STATE = 1;
const THERMOSTAT_COOL_MODE = 1;
const STATUS_DECODERS = { relay: decodeRelayStatus, pump: decodePumpStatus, colorLight: decodeLightStatus };

const NO_HEATER = {
    setpoint: null,
    minSetpoint: SETPOINT_LIMITS.F.min,
    maxSetpoint: SETPOINT_LIMITS.F.max,
    heaterMode: 'off',
    nativeHeaterMode: null,
    heaterModes: [],
    heating: false,
};
// In service mode the equipment is stopped, but telemetry keeps its last states and placeholder temperatures.
const STOPPED_CIRCUIT = { on: false, freezeProtected: false };
const STOPPED_BODY = { ...STOPPED_CIRCUIT, paused: false, circulating: false, heating: false, waterTemp: null };

function decodeTemperature(value) {
    return NO_READING_VALUES.includes(value) ? null : value;
}

function buildHeaterFields(thermostat, telemetry) {
    const status = telemetry.getStatus(thermostat);
    const enabledIds = getEnabledIds(thermostat, telemetry);
    const isSourceRunning = thermostat.sources.some(
        (source) => telemetry.getStatus(source).heaterState === SOURCE_RUNNING_STATE,
    );
    return {
        setpoint: decodeTemperature(status['Current-Set-Point']),
        minSetpoint: thermostat.minSetpoint,
        maxSetpoint: thermostat.maxSetpoint,
        heaterMode: getHeaterMode(thermostat, enabledIds),
        nativeHeaterMode: formatNativeMode(enabledIds),
        heaterModes: getInstalledModes(thermostat),
        heating: isSourceRunning && status.Mode !== THERMOSTAT_COOL_MODE,
    };
}

function buildBody(body, telemetry, startingIds) {
    const filter = decodeFilterStatus(body.filter ? telemetry.getStatus(body.filter) : {});
    return {
        key: String(body.id),
        kind: body.kind,
        on: filter.isOn || (filter.isWaiting && startingIds.has(body.filter.id)),
        paused: filter.isSuspended,
        circulating: filter.isOn,
        waterTemp: decodeTemperature(telemetry.getStatus(body).waterTemp),
        ...(body.thermostat ? buildHeaterFields(body.thermostat, telemetry) : NO_HEATER),
        freezeProtected: filter.isFreezeProtected,
        runTimeLimitMinutes: null,
    };
}

function buildCircuit(circuit, telemetry, startingIds) {
    const status = telemetry.getStatus(circuit);
    const { isOn, isWaiting, isFreezeProtected } = STATUS_DECODERS[circuit.device](status);
    return {
        key: String(circuit.id),
        kind: circuit.kind,
        name: circuit.name,
        on: isOn || (isWaiting && startingIds.has(circuit.id)),
        supportsColor: circuit.shows.length > 0,
        colorTheme: circuit.shows[status.currentShow] ?? null,
        colorThemes: circuit.shows,
        hiddenByDefault: false,
        freezeProtected: isFreezeProtected,
    };
}

/**
 * Joins the inventory with its live values. Equipment that waits for valves or for the filter reports no direction,
 * so it counts as on only if it is in `startingIds`: the system ids whose latest write turned them on.
 */
export function buildSnapshot(configuration, telemetry, startingIds = new Set()) {
    const serviceMode = isInServiceMode(telemetry);
    const bodies = configuration.bodies.map((body) => ({
        ...buildBody(body, telemetry, startingIds),
        ...(serviceMode && STOPPED_BODY),
    }));
    const circuits = configuration.circuits.map((circuit) => ({
        ...buildCircuit(circuit, telemetry, startingIds),
        ...(serviceMode && STOPPED_CIRCUIT),
    }));
    return {
        model: configuration.model,
        identity: null,
        // The Metric setting changes only the panel's display.
        tempUnit: 'F',
        airTemp: serviceMode ? null : decodeTemperature(telemetry.backyard.airTemp),
        serviceMode,
        freezeProtection: [...bodies, ...circuits].some((item) => item.freezeProtected),
        sharedEquipment: configuration.bodies.filter((body) => body.sharesEquipment).length > 1,
        themeScope: 'circuit',
        notice: null,
        bodies,
        circuits,
    };
}
