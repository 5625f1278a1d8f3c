import { changeHeaterSettings } from './heaterSettings.js';
import { turnBodyOff, turnBodyOn } from './switches.js';

async function stopBody(operation, kind, changes) {
    const alsoStopsHeater = changes.heaterMode === 'off';
    if (alsoStopsHeater) {
        // Otherwise lost presses could use up the command's time before the menu walk starts.
        operation.extendDeadline();
    }
    try {
        await turnBodyOff(operation, kind);
    } catch (error) {
        // A pump that is still running makes it all the more necessary to turn the heater off.
        if (alsoStopsHeater) {
            await changeHeaterSettings(operation, kind, changes);
        }
        throw error;
    }
}

/** Orders a body's changes so that the heater never runs on a setting that is about to be replaced. */
export async function applyBodyChange(operation, kind, changes) {
    const { panel, keypad, timing, reportProgress } = operation;
    if (changes.on === false) {
        await keypad.readLeds();
        await stopBody(operation, kind, changes);
    }
    if (changes.setpoint !== undefined || changes.heaterMode !== undefined) {
        await changeHeaterSettings(operation, kind, changes);
    }
    if (changes.on === true) {
        await keypad.readLeds();
        await turnBodyOn(operation, kind);
    }
    if (changes.on === false && panel.pump.isCoolingDown && panel.pump.isCirculating(kind)) {
        reportProgress(timing.coolDownMs);
    }
}
