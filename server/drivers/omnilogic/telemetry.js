import { getAttributes, getChildren, parseInteger, parseXml } from './xml.js';

const ITEM_ELEMENT_NAMES = [
    'BodyOfWater',
    'Filter',
    'VirtualHeater',
    'Heater',
    'Pump',
    'Relay',
    'ValveActuator',
    'ColorLogic-Light',
];

function parseStatus(element) {
    return Object.fromEntries(Object.entries(getAttributes(element)).map(([name, text]) => [name, parseInteger(text)]));
}

/**
 * Parses a `<STATUS>` document. A status holds an element's integer attributes under their wire names.
 * `getStatus(item)` returns the status of an inventory item, which is empty when the document omits the item.
 */
export function parseTelemetry(xml) {
    const root = parseXml(xml, 'STATUS');
    const statuses = ITEM_ELEMENT_NAMES.flatMap((name) => getChildren(root, name)).map(parseStatus);
    const statusesById = new Map(statuses.map((status) => [status.systemId, status]));
    return {
        backyard: getChildren(root, 'Backyard').map(parseStatus)[0] ?? {},
        getStatus: (item) => statusesById.get(item.id) ?? {},
    };
}
