import { getSetpointLimits, isItemActive, planItemSetpoints } from '../panel/heaterModes.js';
import { runMenuWalk, waitForFreeDisplay } from './menuWalk.js';
import { pressStepKey, stepItem } from './setpointSteps.js';

export function readHeaterSettings(operation) {
    return runMenuWalk(operation, async (menu) => operation.panel.heaters.recordAllItems(await menu.readHeaterItems()));
}

/**
 * Manual Off hides one heater's numbers for both bodies, and Plus brings all of them back into force. So each is at
 * once lowered to what `plan` allows, the circulating body's first, and the body that asked for no heat is set to Off.
 */
async function endManualOff(walk, heaterName, plan) {
    const { panel, menu } = walk;
    const { heaters, pump } = panel;
    const items = heaters.items
        .filter((item) => item.heaterName === heaterName)
        .sort((first, second) => pump.isCirculating(second.kind) - pump.isCirculating(first.kind));
    for (const { label, kind } of items) {
        await menu.openItem(label);
        let item = await menu.readSettledItem(label);
        while (item.isManualOff) {
            await pressStepKey(walk, item, 'plus');
            item = await menu.readSettledItem(label);
        }
        heaters.recordItem(item);
        const limit = plan.get(label) ?? null;
        if (!plan.has(label) && isItemActive(item)) {
            heaters.rememberSetpoint(kind, item.setpoint);
        }
        if (limit === null || item.setpoint > limit) {
            await stepItem(walk, label, limit);
        }
    }
}

async function applyPlan(walk, plan) {
    const { menu } = walk;
    // Sources are turned off before another is turned on.
    const steps = [...plan].sort(([, first], [, second]) => (first ?? 0) - (second ?? 0));
    for (const [label, setpoint] of steps) {
        const { isManualOff, heaterName } = await menu.openItem(label);
        if (isManualOff && setpoint !== null) {
            await menu.runToCompletion(() => endManualOff(walk, heaterName, plan));
        }
        await stepItem(walk, label, setpoint);
    }
}

/** A person may have changed an item unseen, so no press is planned from the cache. */
async function refreshBodyItems({ panel, menu }, kind) {
    if (!panel.heaters.isTrusted) {
        panel.heaters.recordAllItems(await menu.readHeaterItems());
        return;
    }
    for (const { label } of panel.heaters.getBodyItems(kind)) {
        panel.heaters.recordItem(await menu.openItem(label));
    }
}

export async function changeHeaterSettings(operation, kind, changes) {
    const { panel } = operation;
    const { heaters, memory } = panel;
    if (changes.heaterMode === undefined && heaters.isTrusted && heaters.getBodySettings(kind).heaterMode === 'off') {
        // Writing the number to the panel would start the heater.
        await operation.keypad.checkLink();
        heaters.rememberSetpoint(kind, changes.setpoint);
        return;
    }
    await waitForFreeDisplay(operation);
    await runMenuWalk(operation, async (menu) => {
        const walk = { panel, menu };
        await refreshBodyItems(walk, kind);
        const { minSetpoint } = getSetpointLimits(memory.values.tempUnit);
        const knownSetpoint = changes.setpoint ?? heaters.getBodySettings(kind).setpoint;
        const plan = planItemSetpoints(heaters.getBodyItems(kind), changes, knownSetpoint ?? minSetpoint);
        heaters.rememberSetpoint(kind, knownSetpoint);
        try {
            await applyPlan(walk, plan);
        } catch (error) {
            // A command replaced between two checked presses needs no re-read, which would delay its successor.
            if (error !== operation.signal.reason || menu.mayHavePendingPress) {
                throw error;
            }
        }
        memory.updateValues({ hasUnverifiedSetpoint: false });
    });
}
