import { AppError } from '../../../common/AppError.js';
import { clampSetpoint } from '../../../common/temperature.js';

const SUPPORT_CHECKS = {
    on: () => true,
    setpoint: (target) => target.heaterModes?.length > 0,
    heaterMode: (target, heaterMode) => target.heaterModes?.includes(heaterMode),
    nativeHeaterMode: (target) => target.heaterModes?.length > 0,
    colorTheme: (target, colorTheme) => target.colorThemes?.includes(colorTheme),
};

/** Returns the non-null values of `requestedChanges` as the controller can hold them, or throws an AppError. */
export function normalizeChanges(target, requestedChanges, controllerUnit) {
    const changes = {};
    for (const [field, isSupported] of Object.entries(SUPPORT_CHECKS)) {
        const value = requestedChanges[field] ?? null;
        if (value === null) {
            continue;
        }
        if (!isSupported(target, value)) {
            throw new AppError('change_unsupported', { field });
        }
        changes[field] = field === 'setpoint' ? clampSetpoint(value, target, controllerUnit) : value;
    }
    // Setting a theme turns a light on, on every controller.
    if (changes.on === false) {
        delete changes.colorTheme;
    } else if (changes.colorTheme) {
        changes.on = true;
    }
    if (Object.keys(changes).length === 0) {
        throw new AppError('change_required');
    }
    return changes;
}
