import { findBodyOfKind } from './observedState.js';

// A controller may report the spa's start and the pool's stop in separate messages.
const DISPLACEMENT_MS = 5000;
// Valves take about 35 s to turn back, and a poll may follow later still.
const RESUMPTION_MS = 60_000;

function isBodyOn(state, kind) {
    return Boolean(findBodyOfKind(state, kind)?.on);
}

/**
 * Some controllers report the pool as off while the spa has the shared pump, and as on again afterwards. Some stop the
 * spa when the pool is switched on. `sideEffectKind` names the body whose on/off change is such a side effect.
 */
export function trackSharedPump(previousState, snapshot, { now, requestedPoolOn }) {
    const [wasSpaOn, isSpaOn] = [isBodyOn(previousState, 'spa'), isBodyOn(snapshot, 'spa')];
    const [wasPoolOn, isPoolOn] = [isBodyOn(previousState, 'pool'), isBodyOn(snapshot, 'pool')];
    const spaSwitchedAt = isSpaOn === wasSpaOn ? previousState.spaSwitchedAt : now;
    const unaffected = { spaSwitchedAt, isPoolDisplaced: false, sideEffectKind: null };
    if (!snapshot.sharedEquipment || requestedPoolOn === false) {
        return unaffected;
    }
    if (requestedPoolOn && wasSpaOn && !isSpaOn) {
        return { ...unaffected, sideEffectKind: 'spa' };
    }
    if (wasPoolOn && !isPoolOn && isSpaOn && now - spaSwitchedAt <= DISPLACEMENT_MS) {
        return { spaSwitchedAt, isPoolDisplaced: true, sideEffectKind: 'pool' };
    }
    if (previousState.isPoolDisplaced && (isSpaOn || now - spaSwitchedAt <= RESUMPTION_MS)) {
        return { spaSwitchedAt, isPoolDisplaced: !isPoolOn, sideEffectKind: isPoolOn ? 'pool' : null };
    }
    return unaffected;
}
