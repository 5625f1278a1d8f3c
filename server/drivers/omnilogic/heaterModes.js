import { HEATER_MODES } from '../../../common/enums.js';

// The controller has no heater mode. One is derived from the enabled flags of a thermostat and its heat sources.
const MODE_PRECEDENCE = ['heater', 'heatpump', 'solar'];
const NATIVE_MODE_PREFIX = 'enabled:';

function hasSource(sources, heaterMode) {
    return sources.some((source) => source.heaterMode === heaterMode);
}

export function getInstalledModes({ sources }) {
    return HEATER_MODES.filter((heaterMode) => heaterMode === 'off' || hasSource(sources, heaterMode));
}

/** Returns the system ids of those among `thermostat` and its sources that are enabled. */
export function getEnabledIds(thermostat, telemetry) {
    return [thermostat, ...thermostat.sources]
        .filter((item) => telemetry.getStatus(item).enable === 1)
        .map(({ id }) => id);
}

/** Returns the mode that applies when exactly the items in `enabledIds` are enabled. */
export function getHeaterMode(thermostat, enabledIds) {
    if (!enabledIds.includes(thermostat.id)) {
        return 'off';
    }
    const enabledSources = thermostat.sources.filter(({ id }) => enabledIds.includes(id));
    return MODE_PRECEDENCE.find((heaterMode) => hasSource(enabledSources, heaterMode)) ?? 'off';
}

export function formatNativeMode(enabledIds) {
    return `${NATIVE_MODE_PREFIX}${enabledIds.join(',')}`;
}

/** Returns the enabled ids in `nativeHeaterMode`, or null when it is absent or comes from another driver. */
export function parseNativeMode(nativeHeaterMode) {
    return nativeHeaterMode?.startsWith(NATIVE_MODE_PREFIX) ? (nativeHeaterMode.match(/\d+/g) ?? []).map(Number) : null;
}
