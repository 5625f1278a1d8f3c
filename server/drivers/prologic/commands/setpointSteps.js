import { isDeepStrictEqual } from 'node:util';
import { AppError } from '../../../../common/AppError.js';
import { clampSetpoint, toWholeDegrees } from '../../../../common/temperature.js';
import { getSetpointLimits, isItemActive } from '../panel/heaterModes.js';

/**
 * Returns how many presses cannot pass `targetSetpoint` even if all of them arrive: positive for Plus, negative for
 * Minus. The values form a ring (Off, minimum … maximum, Off), so the step to or from Off is always counted alone.
 */
function countSafePresses(item, targetSetpoint, unit) {
    const limits = getSetpointLimits(unit);
    if (!isItemActive(item)) {
        return targetSetpoint === null ? 0 : 1;
    }
    const degrees = toWholeDegrees(item.setpoint, unit);
    if (targetSetpoint === null) {
        return -Math.max(1, degrees - toWholeDegrees(limits.minSetpoint, unit));
    }
    return toWholeDegrees(clampSetpoint(targetSetpoint, limits, unit), unit) - degrees;
}

/** Presses Plus or Minus once on `item`, and returns the item as it then reads. */
export async function pressStepKey({ panel, menu }, item, key) {
    const { memory, heaters, pump } = panel;

    function beforePress() {
        if (pump.mayCaptureStepKeys) {
            throw new AppError('controller_busy');
        }
        memory.updateValues({ hasUnverifiedSetpoint: true });
        if (!isItemActive(item)) {
            // If the link drops now, the cache must not claim that the heater is off.
            const { minSetpoint } = getSetpointLimits(memory.values.tempUnit);
            heaters.recordItem({ ...item, isManualOff: false, setpoint: minSetpoint });
        }
    }

    const isAnswered = (page) =>
        page.label !== item.label || (Boolean(page.item) && !isDeepStrictEqual(page.item, item));
    await menu.pressKey(key, { isAnswered, beforePress });
    const nextItem = await menu.readItem(item.label);
    heaters.recordItem(nextItem);
    return nextItem;
}

/** Steps the heater item `label` to `targetSetpoint` in °F, or to Off for null. */
export async function stepItem(walk, label, targetSetpoint) {
    const { panel, menu } = walk;
    const countPresses = (item) => countSafePresses(item, targetSetpoint, panel.memory.values.tempUnit);

    /** Sends no more presses than `startItem` allows, so a late screen cannot cause an overshoot. */
    async function stepFrom(startItem) {
        const pressCount = countPresses(startItem);
        const direction = Math.sign(pressCount);
        let item = startItem;
        for (let index = 0; index < Math.abs(pressCount) && countPresses(item) !== 0; index += 1) {
            const nextItem = await pressStepKey(walk, item, direction > 0 ? 'plus' : 'minus');
            const hasReversed = Math.sign((nextItem.setpoint ?? 0) - (item.setpoint ?? 0)) === -direction;
            if (hasReversed && targetSetpoint === null && pressCount === -1) {
                // The panel took one press as two and passed Off. Stopping would leave the heater at its maximum.
                return nextItem;
            }
            const hasOvershot = isItemActive(item) && Math.sign(countPresses(nextItem)) === -direction;
            if (hasReversed || hasOvershot || nextItem.isManualOff) {
                throw new AppError('controller_busy');
            }
            item = nextItem;
        }
        return item;
    }

    let item = await menu.openItem(label);
    while (countPresses(item) !== 0) {
        item = await menu.readSettledItem(label);
        if (item.isManualOff) {
            // Someone has just forced the heater off, and Plus would undo that.
            throw new AppError('controller_busy');
        }
        item = await stepFrom(item);
    }
    panel.heaters.recordItem(item);
}
