import { findBodyOfKind } from './equipment/observedState.js';

/** A controller-wide theme turns on every colour light, so themes go before the switches. */
function moveThemesFirst(items) {
    return [...items.filter((item) => item.colorTheme), ...items.filter((item) => !item.colorTheme)];
}

/**
 * The spa switches before the pool is set. Otherwise a stopped pool would resume when the spa stops, and the pump would
 * stop, perhaps for a heater cool-down, just before the spa needs it.
 */
function moveSpaBeforePool(items, status) {
    const spa = findBodyOfKind(status, 'spa');
    const poolIndex = items.findIndex(({ targetId }) => targetId === findBodyOfKind(status, 'pool')?.id);
    const spaIndex = items.findIndex(({ targetId, on }) => targetId === spa?.id && on !== spa.on);
    const isPoolFirst = poolIndex !== -1 && poolIndex < spaIndex;
    return isPoolFirst ? items.with(poolIndex, items[spaIndex]).with(spaIndex, items[poolIndex]) : items;
}

/** Keeps the scene's order, except where one item would undo or block another. */
export function orderSceneItems(items, status) {
    const { themeScope, sharedEquipment } = status.controller;
    const themeOrderedItems = themeScope === 'controller' ? moveThemesFirst(items) : items;
    return sharedEquipment ? moveSpaBeforePool(themeOrderedItems, status) : themeOrderedItems;
}
