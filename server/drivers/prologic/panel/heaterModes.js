import { AppError } from '../../../../common/AppError.js';
import { toFahrenheit } from '../../../../common/temperature.js';
import { getHeatSource } from './displayPages.js';

/** Whole degrees. The °C range is inferred from the °F range. */
const SETPOINT_RANGES = { F: { min: 65, max: 104 }, C: { min: 18, max: 40 } };

export function getSetpointLimits(unit) {
    const { min, max } = SETPOINT_RANGES[unit];
    return { minSetpoint: toFahrenheit(min, unit), maxSetpoint: toFahrenheit(max, unit) };
}

export function isItemActive(item) {
    return item.setpoint !== null && !item.isManualOff;
}

/** Each heat source has its own number. The first is the body's setpoint; others are listed, as in `Heater1|Solar=88`. */
export function formatNativeMode([primaryItem, ...otherItems]) {
    const otherSettings = otherItems.map(({ heaterName, setpoint }) => `${heaterName}=${setpoint}`);
    return primaryItem ? [primaryItem.heaterName, ...otherSettings].join('|') : null;
}

function parseNativeMode(nativeMode) {
    const [primaryName, ...otherSettings] = nativeMode.split('|');
    const entries = otherSettings
        .map((setting) => setting.split('='))
        .map(([name, text]) => [name, Number(text) || null]);
    return { primaryName, otherSetpoints: new Map(entries) };
}

/** Maps the label of each item that one body must change to its new setpoint in °F, or to null for Off. */
export function planItemSetpoints(items, { heaterMode, nativeHeaterMode }, setpoint) {
    const activeItem = items.find(isItemActive);
    const currentMode = activeItem ? getHeatSource(activeItem.heaterName) : 'off';
    if (heaterMode === undefined || (heaterMode === currentMode && !nativeHeaterMode)) {
        return new Map(activeItem ? [[activeItem.label, setpoint]] : []);
    }
    const plan = new Map(items.filter(isItemActive).map(({ label }) => [label, null]));
    if (heaterMode === 'off') {
        return plan;
    }
    const candidates = items.filter(({ heaterName }) => getHeatSource(heaterName) === heaterMode);
    if (candidates.length === 0) {
        throw new AppError('controller_refused');
    }
    const { primaryName, otherSetpoints } = parseNativeMode(nativeHeaterMode ?? '');
    const restoredItem = candidates.find(({ heaterName }) => heaterName === primaryName);
    if (restoredItem) {
        const otherItems = items.filter(({ heaterName }) => otherSetpoints.has(heaterName));
        otherItems.forEach(({ label, heaterName }) => plan.set(label, otherSetpoints.get(heaterName)));
    }
    return plan.set((restoredItem ?? candidates[0]).label, setpoint);
}
