import { findBodyOfKind } from './observedState.js';

// Valves take about 35 s to turn, and a poll may follow later still.
const CHANGEOVER_MS = 60_000;

/**
 * Some controllers report the pool as off while the spa has the shared pump, and as on again afterwards. Some stop the
 * spa when the pool is switched on. `sideEffectKind` names the body whose on/off change is such a side effect.
 */
export function trackSharedPump(previousState, snapshot, { now, requestedPoolOn }) {
    const isOn = (state, kind) => Boolean(findBodyOfKind(state, kind)?.on);
    const isSpaOn = isOn(snapshot, 'spa');
    const isPoolOn = isOn(snapshot, 'pool');
    const spaSwitchedAt = isSpaOn === isOn(previousState, 'spa') ? previousState.spaSwitchedAt : now;
    const isChangingOver = snapshot.sharedEquipment && spaSwitchedAt !== null && now - spaSwitchedAt <= CHANGEOVER_MS;
    const isPoolFollowingSpa = isChangingOver && isPoolOn !== isOn(previousState, 'pool') && isPoolOn !== isSpaOn;
    const isPoolDisplaced =
        isSpaOn && !isPoolOn && requestedPoolOn !== false && (isPoolFollowingSpa || previousState.isPoolDisplaced);
    if (isChangingOver && requestedPoolOn && !isSpaOn) {
        return { spaSwitchedAt, isPoolDisplaced, sideEffectKind: 'spa' };
    }
    return { spaSwitchedAt, isPoolDisplaced, sideEffectKind: isPoolFollowingSpa ? 'pool' : null };
}
