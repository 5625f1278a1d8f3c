import { SETPOINT_LIMITS } from '../../../common/limits.js';
import { getLightShows } from './lightShows.js';
import { getChildren, getChildText, getDescendants, parseInteger, parseXml } from './xml.js';

const BACKYARD_ID = 0;
const MODELS_BY_BOARD_TYPE = new Map([
    ['MP', 'OmniLogic'],
    ['OPLMP', 'OmniPL'],
]);
const HEATER_MODES_BY_SOURCE_TYPE = new Map([
    ['HTR_SOLAR', 'solar'],
    ['HTR_HEAT_PUMP', 'heatpump'],
    ['HTR_SMART_HEAT_PUMP', 'heatpump'],
    ['HTR_GEOTHERMAL', 'heatpump'],
]);
const LIGHT_FUNCTIONS = ['LIGHT', 'POOL_LIGHT', 'BACKYARD_LIGHT'];
const FEATURE_FUNCTIONS = ['WATER_FEATURE', 'WATERFALL', 'WATER_SLIDE', 'FOUNTAIN', 'LAMINARS', 'JETS', 'BLOWER'];

function getChildInteger(element, name) {
    return parseInteger(getChildText(element, name));
}

/** Maps `elements` to `{ id, bodyId, ...parseFields(element) }`, leaving out those without a system id. */
function parseItems(elements, bodyId, parseFields) {
    return elements
        .map((element) => ({ id: getChildInteger(element, 'System-Id'), bodyId, ...parseFields(element) }))
        .filter(({ id }) => id !== null);
}

function removeDuplicateIds(items) {
    return [...new Map(items.map((item) => [item.id, item])).values()];
}

function getCircuitKind(element, defaultKind) {
    const circuitFunction = getChildText(element, 'Function').replace(/^(RLY|PMP)_/, '');
    if (LIGHT_FUNCTIONS.includes(circuitFunction)) {
        return 'light';
    }
    return FEATURE_FUNCTIONS.includes(circuitFunction) ? 'feature' : defaultKind;
}

function parseSpeedSettings(element, typeField) {
    return {
        speedType: getChildText(element, typeField).replace(/^(FMT|PMP)_/, ''),
        minSpeed: getChildInteger(element, 'Min-Pump-Speed'),
        maxSpeed: getChildInteger(element, 'Max-Pump-Speed'),
    };
}

function parseCircuit(element, device, kind) {
    return {
        device,
        kind,
        name: getChildText(element, 'Name') || `Circuit ${getChildInteger(element, 'System-Id')}`,
        shows: [],
    };
}

function parseRelay(element) {
    return parseCircuit(element, 'relay', getCircuitKind(element, 'aux'));
}

function parsePump(element) {
    return {
        ...parseCircuit(element, 'pump', getCircuitKind(element, 'pump')),
        ...parseSpeedSettings(element, 'Type'),
    };
}

function parseColorLight(element) {
    const shows = getLightShows(getChildText(element, 'Type'), getChildText(element, 'V2-Active') === 'yes');
    return { ...parseCircuit(element, 'colorLight', 'light'), shows };
}

function parseCircuits(parent, bodyId) {
    // Hayward's manuals warn against automating fire equipment.
    const relays = getChildren(parent, 'Relay').filter((relay) => getChildText(relay, 'Function') !== 'RLY_FIREPIT');
    return [
        ...parseItems(getChildren(parent, 'ColorLogic-Light'), bodyId, parseColorLight),
        ...parseItems(getChildren(parent, 'Pump'), bodyId, parsePump),
        ...parseItems(relays, bodyId, parseRelay),
    ];
}

function parseSetpointLimit(element, name, defaultLimit) {
    const limit = getChildInteger(element, name) ?? defaultLimit;
    return Math.min(SETPOINT_LIMITS.F.max, Math.max(SETPOINT_LIMITS.F.min, limit));
}

function parseHeatSource(element) {
    return {
        heaterMode: HEATER_MODES_BY_SOURCE_TYPE.get(getChildText(element, 'Heater-Type')) ?? 'heater',
        minPumpSpeed: getChildInteger(element, 'Min-Speed-For-Operation') ?? 0,
    };
}

function parseThermostat(element, bodyId) {
    const heatSources = getDescendants(element, ['Operation', 'Heater-Equipment']).filter(
        (source) => getChildText(source, 'Heater-Type') !== 'HTR_CHILLER',
    );
    return {
        minSetpoint: parseSetpointLimit(element, 'Min-Settable-Water-Temp', SETPOINT_LIMITS.F.min),
        maxSetpoint: parseSetpointLimit(element, 'Max-Settable-Water-Temp', SETPOINT_LIMITS.F.max),
        sources: parseItems(heatSources, bodyId, parseHeatSource),
    };
}

function parseBody(element) {
    const id = getChildInteger(element, 'System-Id');
    const filters = parseItems(getChildren(element, 'Filter'), id, (filter) =>
        parseSpeedSettings(filter, 'Filter-Type'),
    );
    const thermostats = parseItems(getChildren(element, 'Heater'), id, (heater) => parseThermostat(heater, id));
    return {
        id,
        kind: getChildText(element, 'Type') === 'BOW_SPA' ? 'spa' : 'pool',
        sharesEquipment: getChildText(element, 'Shared-Type') === 'BOW_SHARED_EQUIPMENT',
        filter: filters[0] ?? null,
        thermostat: thermostats.find(({ sources }) => sources.length > 0) ?? null,
        circuits: parseCircuits(element, id),
    };
}

/** Returns the inventory in an `<MSPConfig>` document. Its setpoints and enabled flags go stale, so none is read. */
export function parseConfiguration(xml) {
    const root = parseXml(xml, 'MSPConfig');
    const [backyard] = getChildren(root, 'Backyard');
    if (!backyard) {
        throw new Error('<MSPConfig> has no <Backyard> element');
    }
    const bodies = getChildren(backyard, 'Body-of-water')
        .map(parseBody)
        .filter(({ id }) => id !== null);
    const boardTypes = getDescendants(root, ['DMT', 'Device']).map((board) => getChildText(board, 'Type'));
    return {
        model: boardTypes.map((boardType) => MODELS_BY_BOARD_TYPE.get(boardType)).find(Boolean) ?? null,
        checksum: getChildInteger(root, 'CHECKSUM'),
        bodies: removeDuplicateIds(bodies),
        circuits: removeDuplicateIds([
            ...bodies.flatMap((body) => body.circuits),
            ...parseCircuits(backyard, BACKYARD_ID),
        ]),
    };
}
