/** Cuts the link as the panel receives the key for which `isLastKey` holds, so the server never sees its effect. */
export function cutLinkAtKey({ pool, tablet }, isLastKey) {
    const { panel } = pool.simulator;
    panel.options.countKeyEffects = (key) => {
        if (isLastKey(key)) {
            panel.options.countKeyEffects = () => 1;
            tablet.disconnect();
        }
        return 1;
    };
}

export function countPresses(pool, ...keys) {
    return pool.simulator.panel.pressedKeys.filter((key) => keys.includes(key)).length;
}
