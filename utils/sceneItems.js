// The scene form keeps one entry for each body and circuit, keyed by id, with `isIncluded` for its checkbox.
import { AppError } from '../common/AppError';
import { hasHeater } from './heatRuns';

const UNCHANGED_FIELDS = { setpoint: null, heaterMode: null, colorTheme: null };

function captureBody(body) {
    // A run's heater values are temporary. In a scene they would start heat that never ends.
    const heatFields = hasHeater(body) && !body.heatRun ? { setpoint: body.setpoint, heaterMode: body.heaterMode } : {};
    return { ...UNCHANGED_FIELDS, targetType: 'body', targetId: body.id, on: body.on && !body.paused, ...heatFields };
}

function captureCircuit(circuit) {
    const colorTheme = circuit.on && circuit.colorThemes.includes(circuit.colorTheme) ? circuit.colorTheme : null;
    return { ...UNCHANGED_FIELDS, targetType: 'circuit', targetId: circuit.id, on: circuit.on, colorTheme };
}

/** Returns a scene item with the current state of each body and circuit. */
export function captureSetup({ bodies, circuits }) {
    return [...bodies.map(captureBody), ...circuits.map(captureCircuit)];
}

/** A new scene includes all of `capturedItems`. An existing `scene` keeps its order and offers the rest unticked. */
export function buildItemEntries(scene, capturedItems) {
    const includedItems = scene?.items ?? capturedItems;
    const entries = Object.fromEntries(
        includedItems.map((item) => [item.targetId, { ...UNCHANGED_FIELDS, ...item, isIncluded: true }]),
    );
    for (const item of capturedItems) {
        entries[item.targetId] ??= { ...item, isIncluded: false };
    }
    return entries;
}

export function parseItemEntries(entries) {
    const includedEntries = Object.values(entries).filter((entry) => entry.isIncluded);
    if (includedEntries.length === 0) {
        throw new AppError('scene_empty');
    }
    return includedEntries.map(({ isIncluded, ...item }) => item);
}

export function findTarget({ targetType, targetId }, { allBodies, allCircuits }) {
    return (targetType === 'body' ? allBodies : allCircuits).find(({ id }) => id === targetId);
}

/** Applies `changes` to `entry`. With shared equipment, turning one body on turns the other off. */
export function updateEntry(entries, entry, changes, { sharedEquipment }) {
    const updatedEntry = { ...entry, ...changes };
    if (!updatedEntry.on) {
        // A theme would switch the light on.
        updatedEntry.colorTheme = null;
    }
    const takesSharedPump =
        sharedEquipment && entry.targetType === 'body' && updatedEntry.isIncluded && updatedEntry.on;
    const bodyEntries = takesSharedPump ? Object.values(entries).filter(({ targetType }) => targetType === 'body') : [];
    const switchedOffEntries = Object.fromEntries(bodyEntries.map((body) => [body.targetId, { ...body, on: false }]));
    return { ...entries, ...switchedOffEntries, [entry.targetId]: updatedEntry };
}

/** Replaces each entry's targets with the equipment's current state, and keeps which entries are ticked. */
export function recaptureEntries(entries, status) {
    const capturedEntries = captureSetup(status).map((item) => [
        item.targetId,
        { ...item, isIncluded: entries[item.targetId]?.isIncluded ?? false },
    ]);
    return { ...entries, ...Object.fromEntries(capturedEntries) };
}
