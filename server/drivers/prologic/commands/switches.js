import { AppError } from '../../../../common/AppError.js';
import { isLit } from '../panel/PumpState.js';
import { toggleUntil } from './keyPresses.js';

export async function switchCircuit(operation, key, on) {
    const { panel, keypad } = operation;
    const isOn = () => isLit(panel.leds[key]);
    await keypad.readLeds();
    await toggleUntil(operation, { key, getState: isOn, isDone: () => isOn() === on });
}

function selectValvePosition(operation, position) {
    const { pump } = operation.panel;
    return toggleUntil(operation, {
        key: 'poolSpa',
        getState: () => pump.valvePosition,
        isDone: () => pump.valvePosition === position,
    });
}

/** The Filter LED is dark while the valves turn, so a Filter press then could not be checked. */
async function waitForValves({ panel, keypad, timing, signal, reportProgress }) {
    if (panel.pump.isPaused) {
        reportProgress(timing.valvePauseMs + timing.progressTimeoutMs);
    }
    while (panel.pump.isPaused) {
        signal.throwIfAborted();
        await keypad.readLeds();
    }
}

async function startFilter(operation) {
    const { pump } = operation.panel;
    if (pump.isSwitchedOn) {
        return;
    }
    await waitForValves(operation);
    await toggleUntil(operation, {
        key: 'filter',
        getState: () => pump.isRunning,
        isDone: () => pump.isRunning || pump.isPaused,
    });
    // A pause that showed only after the press hides its result until the valves have turned.
    await waitForValves(operation);
}

async function stopFilter(operation) {
    const { panel, timing } = operation;
    const { pump, memory } = panel;
    let ledsAtPress = null;

    function beforePress() {
        ledsAtPress = panel.leds;
        // Saved before the press, so that a reconnect cannot lead to a second press during the cool-down.
        memory.updateValues({ coolDownEndsAt: isLit(panel.leds.heater) ? Date.now() + timing.coolDownMs : 0 });
    }

    function isDone() {
        // A two-speed pump that has dropped to low speed needs another press.
        const hasChangedSpeed = ledsAtPress !== null && panel.leds.filter !== ledsAtPress.filter;
        return !pump.isRunning || (pump.isCoolingDown && !hasChangedSpeed);
    }

    function canRetry() {
        if (panel.isFreezeProtecting) {
            throw new AppError('freeze_protection');
        }
        memory.updateValues({ coolDownEndsAt: 0 });
        return !isLit(ledsAtPress?.heater);
    }

    await waitForValves(operation);
    await toggleUntil(operation, { key: 'filter', getState: () => panel.leds.filter, isDone, beforePress, canRetry });
}

export async function turnBodyOn(operation, kind) {
    const { pump } = operation.panel;
    if (pump.isCoolingDown) {
        // The LEDs would confirm the command, and the pump would then stop.
        throw new AppError('controller_refused');
    }
    if (pump.selectedBodyKind !== kind) {
        await selectValvePosition(operation, kind);
    }
    await startFilter(operation);
}

async function turnPoolOff(operation) {
    const { pump, memory } = operation.panel;
    if (pump.selectedBodyKind === 'pool') {
        await stopFilter(operation);
    } else if (pump.isBodyOn('spa')) {
        memory.updateValues({ wasFilterOnBeforeSpa: false });
    }
}

async function turnSpaOff(operation) {
    const { panel } = operation;
    if (!panel.pump.isBodyOn('spa')) {
        return;
    }
    const hasPool = panel.leds.pool !== undefined;
    const wasFilterOff = panel.memory.values.wasFilterOnBeforeSpa === false;
    // Stopping the filter first keeps the pool from running, and heating, in between.
    if (!hasPool || (wasFilterOff && !panel.isFreezeProtecting)) {
        await stopFilter(operation);
    }
    if (hasPool) {
        await selectValvePosition(operation, 'pool');
    }
}

export function turnBodyOff(operation, kind) {
    return kind === 'pool' ? turnPoolOff(operation) : turnSpaOff(operation);
}
