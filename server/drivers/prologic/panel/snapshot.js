import { BODY_KINDS, DEFAULT_LEGACY_OPTIONS } from '../../../../common/enums.js';
import { getSetpointLimits } from './heaterModes.js';
import { isLit } from './PumpState.js';

const UNANSWERED_PRESSES_BEFORE_NOTICE = 4;

/** A panel lists its Spa LED even where there is no spa, so the owner's answer counts too. */
function getBodyKinds(panel, options) {
    const hasSpa = (options.hasSpa ?? DEFAULT_LEGACY_OPTIONS.hasSpa) && panel.leds.spa !== undefined;
    if (!hasSpa) {
        return ['pool'];
    }
    return panel.leds.pool === undefined ? ['spa'] : BODY_KINDS;
}

/** Returns each body's setpoint, mode and available modes, by body kind. */
export function buildHeaterSettings({ heaters }, otherSources = []) {
    return Object.fromEntries(
        BODY_KINDS.map((kind) => [
            kind,
            { ...heaters.getBodySettings(kind), heaterModes: heaters.getHeaterModes(kind, otherSources) },
        ]),
    );
}

function buildBody(panel, kind, heaterSettings) {
    const circulating = panel.pump.isCirculating(kind);
    return {
        key: kind,
        kind,
        on: panel.pump.isBodyOn(kind),
        circulating,
        waterTemp: circulating ? panel.getTemperature(kind) : null,
        ...getSetpointLimits(panel.memory.values.tempUnit),
        ...heaterSettings,
        heating: circulating && isLit(panel.leds.heater),
        // The spa can still be turned off, since the pump then keeps running on the pool.
        freezeProtected: panel.isFreezeProtecting && circulating && kind === 'pool',
        runTimeLimitMinutes: null,
    };
}

function buildCircuit(panel, { key, label }) {
    return {
        key,
        kind: key === 'lights' || /light/i.test(label) ? 'light' : 'aux',
        name: label || key[0].toUpperCase() + key.slice(1),
        on: isLit(panel.leds[key]),
        supportsColor: false,
        colorTheme: null,
        colorThemes: [],
        hiddenByDefault: false,
        freezeProtected: false,
    };
}

function getNotice(panel, address) {
    // Only the AquaConnect box has a jammed state that a power cycle clears.
    if (!address.isRs485 && panel.unansweredPressCount >= UNANSWERED_PRESSES_BEFORE_NOTICE) {
        return 'power_cycle';
    }
    return isLit(panel.leds.checkSystem) ? 'check_system' : null;
}

export function buildSnapshot(panel, heaterSettings, { address, options }) {
    const bodyKinds = getBodyKinds(panel, options);
    return {
        model: `ProLogic or AquaLogic (${address.isRs485 ? 'RS-485' : 'AquaConnect'})`,
        identity: null,
        tempUnit: panel.memory.values.tempUnit,
        airTemp: panel.getTemperature('air'),
        serviceMode: panel.isInService,
        freezeProtection: panel.isFreezeProtecting,
        sharedEquipment: bodyKinds.length > 1,
        themeScope: 'circuit',
        notice: getNotice(panel, address),
        bodies: bodyKinds.map((kind) => buildBody(panel, kind, heaterSettings[kind])),
        circuits: panel.outputs.map((output) => buildCircuit(panel, output)),
    };
}
