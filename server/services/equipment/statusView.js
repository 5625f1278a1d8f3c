import { isDeepStrictEqual } from 'node:util';
import { formatZonedTime, getUtcOffsetMinutes } from '../zonedTime.js';
import { findBodyOfKind } from './observedState.js';

function buildControllerView({ record, state, connection, now }) {
    const { id, accountId, family, name, timeZone } = record;
    return {
        id,
        accountId,
        family,
        name,
        timeZone,
        utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
        online: connection.online,
        offlineReason: connection.offlineReason,
        route: connection.route,
        lastSeenAt: formatZonedTime(state.lastSeenAt, timeZone),
        model: state.model,
        tempUnit: state.tempUnit,
        airTemp: state.airTemp,
        serviceMode: state.serviceMode,
        freezeProtection: state.freezeProtection,
        sharedEquipment: state.sharedEquipment,
        themeScope: state.themeScope,
        notice: state.notice,
    };
}

/** Heat that a finished run has restored belongs again to whoever had it on before. */
function buildHeatCauseView(heatCause, heatRun, timeZone) {
    const { actor, source, at } = (!heatRun && heatCause.causeBeforeRun) || heatCause;
    return { actor, source, at: formatZonedTime(at, timeZone) };
}

function buildBodyView(body, { record, state, inventory, changingTargetIds, heatRuns }) {
    const { id } = inventory.getRow('body', body.key);
    const isSpaUsingPump = state.sharedEquipment && Boolean(findBodyOfKind(state, 'spa')?.on);
    return {
        id,
        controllerId: record.id,
        kind: body.kind,
        on: body.on,
        paused: body.paused ?? (body.kind === 'pool' && isSpaUsingPump && (body.on || state.isPoolDisplaced)),
        waterTemp: body.waterTemp,
        waterTempLive: body.waterTempLive,
        waterTempAt: formatZonedTime(body.waterTempAt, record.timeZone),
        setpoint: body.setpoint,
        minSetpoint: body.minSetpoint,
        maxSetpoint: body.maxSetpoint,
        heaterMode: body.heaterMode ?? 'off',
        heaterModes: body.heaterModes,
        heating: body.heating,
        changing: changingTargetIds.has(id),
        missing: Boolean(body.missing),
        heatCause: body.heatCause && buildHeatCauseView(body.heatCause, heatRuns.get(id), record.timeZone),
        heatRun: heatRuns.get(id) ?? null,
    };
}

function buildCircuitView(circuit, { record, inventory, changingTargetIds }) {
    const { id, customName, hidden, showOnLock, lockOrder } = inventory.getRow('circuit', circuit.key);
    return {
        id,
        controllerId: record.id,
        kind: circuit.kind,
        name: customName ?? circuit.name,
        defaultName: circuit.name,
        on: circuit.on,
        supportsColor: circuit.supportsColor,
        colorTheme: circuit.colorTheme,
        colorThemes: circuit.colorThemes,
        hidden: hidden ?? circuit.hiddenByDefault,
        changing: changingTargetIds.has(id),
        missing: Boolean(circuit.missing),
        showOnLock,
        lockOrder,
    };
}

/** Builds the `{ controller, bodies, circuits }` that clients see. */
export function buildStatus(sources) {
    return {
        controller: buildControllerView(sources),
        bodies: sources.state.bodies.map((body) => buildBodyView(body, sources)),
        circuits: sources.state.circuits.map((circuit) => buildCircuitView(circuit, sources)),
    };
}

export function hasSameEquipment(previousStatus, status) {
    const listIds = ({ bodies, circuits }) => [...bodies, ...circuits].map(({ id }) => id).join();
    return listIds(previousStatus) === listIds(status);
}

// These two times advance with every poll. They matter only once `online` or `waterTempLive` changes too.
const POLL_TIME_FIELDS = ['lastSeenAt', 'waterTempAt'];

function hasChanged(previousView, view) {
    return Object.keys(view).some(
        (field) => !POLL_TIME_FIELDS.includes(field) && !isDeepStrictEqual(previousView[field], view[field]),
    );
}

/** Returns the objects that differ between two statuses with the same equipment, or null if none does. */
export function getStatusPatch(previousStatus, status) {
    const patch = {};
    if (hasChanged(previousStatus.controller, status.controller)) {
        patch.controller = status.controller;
    }
    for (const listName of ['bodies', 'circuits']) {
        const changedViews = status[listName].filter((view, index) =>
            hasChanged(previousStatus[listName][index], view),
        );
        if (changedViews.length > 0) {
            patch[listName] = changedViews;
        }
    }
    return Object.keys(patch).length > 0 ? { controllerId: status.controller.id, ...patch } : null;
}
