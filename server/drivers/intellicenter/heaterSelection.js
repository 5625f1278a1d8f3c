// A selection is `{ heaterMode, key, value }`: one of our modes, and the body parameter that chooses it on the panel.
import { HEATER_MODES } from '../../../common/enums.js';

const NO_HEATER_ID = '00000';
const HYBRID_SUBTYPE = 'HCOMBO';
// Any other subtype, such as GENERIC, MASTER, MAXE or ETI250, is a plain heater.
const HEATER_MODES_BY_SUBTYPE = new Map([
    ['SOLAR', 'solar'],
    ['ULTRA', 'heatpump'],
    ['HTPMP', 'heatpump'],
]);
// "Solar preferred" and "heat pump preferred" are listed as heaters but are not devices.
const HEATER_MODES_BY_PREFERENCE = new Map([
    ['HXSLR', 'solar'],
    ['HXULT', 'heatpump'],
]);
const MODE_NUMBERS = {
    off: ['1'],
    heater: ['2', '7', '10', '11', '12', '13'],
    solar: ['3', '4'],
    heatpump: ['5', '6', '8', '9', '14', '15'],
};
const PREFERRED_MODE_NUMBERS = ['4', '6', '15'];
const HYBRID_BODY_MODE_NUMBERS = { off: '1', solar: '3', heater: '7', heatpump: '8' };

function getPreferredMode(heaterId, subtype) {
    return HEATER_MODES_BY_PREFERENCE.get(heaterId) ?? HEATER_MODES_BY_PREFERENCE.get(subtype);
}

function isHybrid(heater) {
    return heater.params.SUBTYP === HYBRID_SUBTYPE;
}

function selectModeNumber(modeNumber) {
    const heaterMode = HEATER_MODES.find((mode) => MODE_NUMBERS[mode].includes(modeNumber));
    return heaterMode && { heaterMode, key: 'MODE', value: modeNumber };
}

function selectHeaterId(heaterId, heaterMode) {
    return { heaterMode, key: 'HEATER', value: heaterId };
}

function selectHeater({ id, params: { SUBTYP } }) {
    return selectHeaterId(id, getPreferredMode(id, SUBTYP) ?? HEATER_MODES_BY_SUBTYPE.get(SUBTYP) ?? 'heater');
}

function getBodyHeaters(inventory, body) {
    return inventory.getObjects('HEATER').filter(({ params }) => params.BODY?.split(' ').includes(body.id));
}

function getOfferedSelections(heaters) {
    const devices = heaters.filter(({ id, params }) => !getPreferredMode(id, params.SUBTYP));
    const selections = [selectHeaterId(NO_HEATER_ID, 'off'), ...devices.map(selectHeater)];
    if (!heaters.some(isHybrid)) {
        return selections;
    }
    // A body with a hybrid heater ignores writes to HEATER.
    const heaterModes = [...selections.map(({ heaterMode }) => heaterMode), 'heatpump'];
    return heaterModes.map((heaterMode) => selectModeNumber(HYBRID_BODY_MODE_NUMBERS[heaterMode]));
}

function getCurrentSelection({ params }, heaters) {
    const heaterId = params.HTSRC || params.HEATER;
    const heater = heaters.find(({ id }) => id === heaterId);
    const modeSelection = selectModeNumber(params.MODE);
    if (modeSelection && (!heaterId || heaters.some(isHybrid))) {
        return modeSelection;
    }
    if (!heaterId || heaterId === NO_HEATER_ID) {
        return selectHeaterId(NO_HEATER_ID, 'off');
    }
    const preferredMode = getPreferredMode(heaterId, heater?.params.SUBTYP);
    if (preferredMode) {
        return selectHeaterId(heaterId, preferredMode);
    }
    const selection = heater ? selectHeater(heater) : selectHeaterId(heaterId, modeSelection?.heaterMode ?? 'heater');
    // Where HTSRC names the device itself, only MODE tells "preferred" from "only".
    const isPreferred =
        PREFERRED_MODE_NUMBERS.includes(params.MODE) && modeSelection.heaterMode === selection.heaterMode;
    return isPreferred ? modeSelection : selection;
}

function formatNativeMode({ key, value }) {
    return `${key}=${value}`;
}

/** Returns undefined if `nativeHeaterMode` names nothing that the body can still select. */
function parseNativeMode(nativeHeaterMode, heaters) {
    const [key, value] = nativeHeaterMode.split('=');
    if (key === 'MODE') {
        return selectModeNumber(value);
    }
    const heater = heaters.find(({ id }) => id === value);
    const preferredMode = getPreferredMode(value);
    return heater ? selectHeater(heater) : preferredMode && selectHeaterId(value, preferredMode);
}

/** Returns the `heaterMode`, `nativeHeaterMode` and `heaterModes` of a body's snapshot. */
export function getHeaterState(inventory, body) {
    const heaters = getBodyHeaters(inventory, body);
    const currentSelection = getCurrentSelection(body, heaters);
    const selections = [currentSelection, ...getOfferedSelections(heaters)];
    const heaterModes = HEATER_MODES.filter((mode) => selections.some(({ heaterMode }) => heaterMode === mode));
    return {
        heaterMode: currentSelection.heaterMode,
        nativeHeaterMode: formatNativeMode(currentSelection),
        heaterModes: heaterModes.length > 1 ? heaterModes : [],
    };
}

/** Returns the body parameters that choose `heaterMode`, or null if the body has no such heat source. */
export function getHeaterParams(inventory, body, { heaterMode, nativeHeaterMode }) {
    const heaters = getBodyHeaters(inventory, body);
    // The current selection precedes the offered ones, so that "solar" leaves "solar preferred" as it is.
    const selection = [
        parseNativeMode(nativeHeaterMode ?? '', heaters),
        getCurrentSelection(body, heaters),
        ...getOfferedSelections(heaters),
    ].find((candidate) => candidate?.heaterMode === heaterMode);
    return selection ? { [selection.key]: selection.value } : null;
}
