import * as intelliCenter from '../server/intellicenter/fastTiming.js';
import * as omniLogic from '../server/omnilogic/fastTiming.js';
import * as proLogic from '../server/prologic/fastTiming.js';
import * as screenLogic from '../server/screenlogic/fastTiming.js';
import { FAST_SESSION_TIMING } from './driverSession.js';

const PROTOCOLS_BY_FAMILY = {
    familyA_native: intelliCenter,
    familyA_gateway: screenLogic,
    familyB_standard: omniLogic,
    familyB_compact: omniLogic,
    familyB_legacy: proLogic,
};

export function getFastTimingByFamily(overrides) {
    const entries = Object.entries(PROTOCOLS_BY_FAMILY).map(([family, { FAST_TIMING }]) => [
        family,
        { ...FAST_SESSION_TIMING, ...FAST_TIMING, ...overrides },
    ]);
    return Object.fromEntries(entries);
}

export function getFastSimulatorOptions(family) {
    return PROTOCOLS_BY_FAMILY[family].FAST_SIMULATOR_OPTIONS;
}
