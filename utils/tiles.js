import { getCircuitAppearance, getSceneAppearance, HEAT_APPEARANCE } from './appearance';
import { describeHeatTarget } from './heatText';

function resolveTile(tile, { allBodies, allCircuits }, unit) {
    if (tile.type === 'scene') {
        return { ...tile, ...getSceneAppearance(tile) };
    }
    if (tile.type === 'circuit') {
        const circuit = allCircuits.find(({ id }) => id === tile.id);
        return circuit && { ...tile, ...getCircuitAppearance(circuit), name: circuit.name, circuit };
    }
    const body = allBodies.find(({ id }) => id === tile.bodyId);
    return (
        body && {
            ...tile,
            ...HEAT_APPEARANCE,
            name: describeHeatTarget({ kind: body.kind, targetTemp: tile.targetTemp }, unit),
            body,
        }
    );
}

/** Adds each tile's `name`, `icon` and `accent`, and its `circuit` or `body`. Omits tiles that `status` lacks. */
export function resolveTiles(tiles, status, unit) {
    return tiles.map((tile) => resolveTile(tile, status, unit)).filter(Boolean);
}
