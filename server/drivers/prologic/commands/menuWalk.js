import { AppError } from '../../../../common/AppError.js';
import { RequestTimeoutError } from '../../errors.js';
import { createInterruptionError, MenuNavigator } from './MenuNavigator.js';

/** True if a walk of ours, perhaps on an earlier connection, left a menu open. */
export function hasAbandonedMenu(panel, timing) {
    const { menuOpenedAt } = panel.memory.values;
    return menuOpenedAt !== null && Date.now() - menuOpenedAt < timing.menuOwnershipMs;
}

/** All keypads share the display, so any page that is not certainly idle may belong to a person's menu. */
export function canStartWalk(panel, timing) {
    const isDisplayFree = Boolean(panel.page.idleId) || hasAbandonedMenu(panel, timing);
    return isDisplayFree && !panel.pump.mayCaptureStepKeys && !panel.isInService;
}

export async function waitForFreeDisplay({ panel, keypad, timing, signal, extendDeadline }) {
    await keypad.readScreen();
    const pumpWaitMs = panel.pump.mayCaptureStepKeys ? timing.valvePauseMs + timing.speedSelectionMs : 0;
    const deadline = performance.now() + pumpWaitMs + timing.busyDisplayTimeoutMs;
    while (!canStartWalk(panel, timing)) {
        signal.throwIfAborted();
        if (panel.isInService || performance.now() >= deadline) {
            throw createInterruptionError(panel);
        }
        extendDeadline();
        await keypad.readScreen();
    }
}

async function leaveMenu(menu) {
    try {
        await menu.leaveMenu();
    } catch (error) {
        // `menuOpenedAt` stays set, so a later poll leaves the menu. The walk's own result stands.
        if (!(error instanceof AppError || error instanceof RequestTimeoutError)) {
            throw error;
        }
    }
}

/** Opens the Settings menu, runs `task(menu)`, and leaves the menu whatever the outcome. */
export async function runMenuWalk(operation, task) {
    const { panel, timing } = operation;
    const menu = new MenuNavigator(operation, { isResuming: hasAbandonedMenu(panel, timing) });
    panel.isMenuWalkActive = true;
    panel.memory.updateValues({ menuOpenedAt: Date.now() });
    try {
        await menu.openSettings();
        await task(menu);
    } finally {
        await leaveMenu(menu).finally(() => {
            panel.isMenuWalkActive = false;
        });
    }
}
