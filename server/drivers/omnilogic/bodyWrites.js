import { clampSetpoint } from '../../../common/temperature.js';
import { getEnabledIds, getHeaterMode, parseNativeMode } from './heaterModes.js';
import { selectPumpSpeed } from './pumpSpeed.js';
import {
    buildEquipmentRequest,
    buildHeaterEnabledRequest,
    buildSetpointRequest,
    buildSolarSetpointRequest,
} from './requests.js';
import { decodeFilterStatus, FILTER_STATES } from './states.js';

/** Returns the ids to enable among a thermostat and its sources, or null if the sources need no change. */
function selectEnabledIds({ body: { thermostat }, changes, observed, expected }) {
    const { heaterMode, nativeHeaterMode } = changes;
    const restoredIds = parseNativeMode(nativeHeaterMode);
    if (restoredIds && getHeaterMode(thermostat, restoredIds) === heaterMode) {
        return restoredIds;
    }
    // Keeps a combination chosen at the panel, such as solar with gas as its backup.
    const areSourcesSuitable = [observed, expected].every(
        (telemetry) =>
            getHeaterMode(thermostat, [thermostat.id, ...getEnabledIds(thermostat, telemetry)]) === heaterMode,
    );
    if (heaterMode === 'off' || areSourcesSuitable) {
        return null;
    }
    const sources = thermostat.sources.filter((source) => source.heaterMode === heaterMode);
    return [thermostat, ...sources].map(({ id }) => id);
}

function planEnabledWrite(item, isEnabled) {
    return {
        request: buildHeaterEnabledRequest(item, isEnabled),
        effects: [{ item, status: { enable: Number(isEnabled) } }],
    };
}

function planHeaterModeWrites(plan) {
    const { thermostat } = plan.body;
    if (plan.changes.heaterMode === undefined) {
        return [];
    }
    const enabledIds = selectEnabledIds(plan);
    if (!enabledIds) {
        return [planEnabledWrite(thermostat, plan.changes.heaterMode !== 'off')];
    }
    const sourceWrites = thermostat.sources.flatMap((source) => {
        const isEnabled = enabledIds.includes(source.id);
        const statuses = [plan.observed.getStatus(source), plan.expected.getStatus(source)];
        return statuses.every(({ enable }) => enable === Number(isEnabled))
            ? []
            : [planEnabledWrite(source, isEnabled)];
    });
    // The thermostat is enabled last and disabled first, so that it never starts the wrong source.
    return enabledIds.includes(thermostat.id)
        ? [...sourceWrites, planEnabledWrite(thermostat, true)]
        : [planEnabledWrite(thermostat, false), ...sourceWrites];
}

function planSetpointWrites({ body: { thermostat }, changes }, heaterMode) {
    if (changes.setpoint === undefined) {
        return [];
    }
    const setpoint = clampSetpoint(changes.setpoint, thermostat, 'F');
    const requests = [buildSetpointRequest(thermostat, setpoint)];
    if (heaterMode === 'solar') {
        requests.push(buildSolarSetpointRequest(thermostat, setpoint));
    }
    return requests.map((request) => ({ request, effects: [] }));
}

function planSpeedWrite({ body, bodies }, speed) {
    const filterState = speed > 0 ? FILTER_STATES.on : FILTER_STATES.off;
    const effects = [{ item: body.filter, status: { filterState, filterSpeed: speed } }];
    const partner = bodies.find((other) => other !== body && other.sharesEquipment && other.filter);
    if (speed > 0 && body.sharesEquipment && partner) {
        effects.push({ item: partner.filter, status: { filterState: FILTER_STATES.suspended } });
    }
    return { request: buildEquipmentRequest(body.filter, speed), effects };
}

function planFilterWrites(plan, heaterMode) {
    const { body, changes, observed, expected } = plan;
    if (!body.filter) {
        return [];
    }
    const filter = decodeFilterStatus(expected.getStatus(body.filter));
    const sources = body.thermostat?.sources.filter((source) => source.heaterMode === heaterMode) ?? [];
    const requiredSpeed = Math.max(0, ...sources.map((source) => source.minPumpSpeed));
    const speed = selectPumpSpeed(body.filter, filter.speed, requiredSpeed);
    if (changes.on !== undefined) {
        return [planSpeedWrite(plan, changes.on ? speed : 0)];
    }
    // Writing a speed also switches the filter on, so it is raised only for a filter that is certainly running.
    const isRunning = filter.isOn && decodeFilterStatus(observed.getStatus(body.filter)).isOn;
    const isTooSlow = changes.heaterMode !== undefined && filter.speed < requiredSpeed;
    return isRunning && isTooSlow && !filter.isFreezeProtected ? [planSpeedWrite(plan, speed)] : [];
}

/**
 * Returns the `{ request, effects }` writes, in order, that apply `plan.changes` to `plan.body`, one of `plan.bodies`.
 * `plan.observed` is the latest telemetry, and `plan.expected` is the same with the effects of recent writes.
 */
export function planBodyWrites(plan) {
    const { thermostat } = plan.body;
    const currentMode = thermostat ? getHeaterMode(thermostat, getEnabledIds(thermostat, plan.expected)) : 'off';
    const heaterMode = plan.changes.heaterMode ?? currentMode;
    return [
        ...planSetpointWrites(plan, heaterMode),
        ...planHeaterModeWrites(plan),
        ...planFilterWrites(plan, heaterMode),
    ];
}
