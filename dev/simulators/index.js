import { startIntelliCenterSimulator } from './intellicenter/index.js';
import { startOmniLogicSimulator } from './omnilogic/index.js';
import { startAquaConnectSimulator, startRs485Simulator } from './prologic/index.js';
import { startScreenLogicSimulator } from './screenlogic/index.js';

const STARTERS_BY_FAMILY = {
    familyA_native: startIntelliCenterSimulator,
    familyA_gateway: startScreenLogicSimulator,
    familyB_standard: (options) => startOmniLogicSimulator({ ...options, variant: 'standard' }),
    familyB_compact: (options) => startOmniLogicSimulator({ ...options, variant: 'compact' }),
    familyB_legacy: ({ isRs485, ...options }) => (isRs485 ? startRs485Simulator : startAquaConnectSimulator)(options),
};

/** `options` holds `model`, and optionally `port`, `isRs485` and that simulator's quirks. */
export function startSimulator(family, options) {
    return STARTERS_BY_FAMILY[family](options);
}
