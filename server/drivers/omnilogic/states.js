export const FILTER_STATES = {
    off: 0,
    on: 1,
    priming: 2,
    extendedForHeating: 5,
    coolingDown: 6,
    suspended: 7,
    extendedForChemistry: 8,
    superchlorinating: 9,
    forcedPriming: 10,
    waitingForValves: 12,
};
export const LIGHT_STATES = { off: 0, poweringOff: 1, changingShow: 3, showingWhite: 4, on: 6, coolingDown: 7 };
const PUMP_STATES = { on: 1, onForFreeze: 2, waitingForValves: 3, priming: 4 };
const RELAY_STATES = { on: 1, onForFreeze: 2, waitingForFilter: 5 };

const FILTER_PRIMING_STATES = [FILTER_STATES.priming, FILTER_STATES.forcedPriming];
const FILTER_STEADY_STATES = [
    FILTER_STATES.on,
    FILTER_STATES.extendedForHeating,
    FILTER_STATES.extendedForChemistry,
    FILTER_STATES.superchlorinating,
];
const LIGHT_OFF_STATES = [LIGHT_STATES.off, LIGHT_STATES.poweringOff, LIGHT_STATES.coolingDown];
const LIGHT_BUSY_STATES = [
    LIGHT_STATES.poweringOff,
    LIGHT_STATES.changingShow,
    LIGHT_STATES.showingWhite,
    LIGHT_STATES.coolingDown,
];

const BACKYARD_NORMAL_STATE = 1;
const FILTER_FREEZE_REASON = 15;
const RELAY_FREEZE_REASON = 9;

/** The states off, service, configuration and timed service all stop the equipment. */
export function isInServiceMode({ backyard }) {
    return (backyard.state ?? BACKYARD_NORMAL_STATE) !== BACKYARD_NORMAL_STATE;
}

/** `speed` is the present speed, or the last one while the filter is off or priming, when it reads 0 or 100. */
export function decodeFilterStatus({ filterState, filterSpeed, lastSpeed, whyFilterIsOn }) {
    const isSteady = FILTER_STEADY_STATES.includes(filterState);
    const isOn = isSteady || FILTER_PRIMING_STATES.includes(filterState);
    const isSuspended = filterState === FILTER_STATES.suspended;
    return {
        isOn,
        isSuspended,
        isWaiting: filterState === FILTER_STATES.waitingForValves,
        isFreezeProtected: (isOn || isSuspended) && whyFilterIsOn === FILTER_FREEZE_REASON,
        speed: isSteady && filterSpeed > 0 ? filterSpeed : lastSpeed,
    };
}

export function decodePumpStatus({ pumpState, pumpSpeed, lastSpeed }) {
    const isFreezeProtected = pumpState === PUMP_STATES.onForFreeze;
    const isSteady = pumpState === PUMP_STATES.on || isFreezeProtected;
    return {
        isOn: isSteady || pumpState === PUMP_STATES.priming,
        isWaiting: pumpState === PUMP_STATES.waitingForValves,
        isFreezeProtected,
        speed: isSteady && pumpSpeed > 0 ? pumpSpeed : lastSpeed,
    };
}

export function decodeRelayStatus({ relayState, valveActuatorState, whyOn }) {
    const state = relayState ?? valveActuatorState;
    const isOn = state === RELAY_STATES.on || state === RELAY_STATES.onForFreeze;
    return {
        isOn,
        isWaiting: state === RELAY_STATES.waitingForFilter,
        isFreezeProtected: state === RELAY_STATES.onForFreeze || (isOn && whyOn === RELAY_FREEZE_REASON),
    };
}

/** A busy light acknowledges and ignores every command. */
export function decodeLightStatus({ lightState }) {
    return {
        isOn: !LIGHT_OFF_STATES.includes(lightState ?? LIGHT_STATES.off),
        isBusy: LIGHT_BUSY_STATES.includes(lightState),
        isWaiting: false,
        isFreezeProtected: false,
    };
}
