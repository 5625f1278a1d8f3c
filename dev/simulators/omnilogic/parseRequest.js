import { decodeXmlPayload } from '../../../server/drivers/omnilogic/message.js';
import {
    getChildText,
    getDescendants,
    getText,
    parseInteger,
    parseXml,
} from '../../../server/drivers/omnilogic/xml.js';

// Stated independently of the driver, so that a wrong type, name or parameter count there fails its tests.
const REQUEST_FORMATS = {
    0: { name: 'Ack', parameterCount: 0 },
    1: { name: 'RequestConfiguration', parameterCount: 0 },
    11: { name: 'SetUIHeaterCmd', parameterCount: 3 },
    40: { name: 'SetUISolarSetPointCmd', parameterCount: 3 },
    147: { name: 'SetHeaterEnable', parameterCount: 3 },
    164: { name: 'SetUIEquipmentCmd', parameterCount: 10 },
    300: { name: 'RequestTelemetryData', parameterCount: 0 },
    308: { name: 'SetStandAloneLightShow', parameterCount: 13 },
};

function parseEnvelope(payload) {
    try {
        return parseXml(decodeXmlPayload(payload), 'Request');
    } catch {
        return null;
    }
}

/** Returns `{ id, type, name, values }` with the parameter values by position, or null for a malformed request. */
export function parseRequest({ id, type, payload }) {
    const format = REQUEST_FORMATS[type];
    const envelope = format && payload.at(-1) === 0 ? parseEnvelope(payload) : null;
    if (!envelope) {
        return null;
    }
    const name = getChildText(envelope, 'Name');
    const values = getDescendants(envelope, ['Parameters', 'Parameter']).map(getText).map(parseInteger);
    const isValid = name === format.name && values.length === format.parameterCount && !values.includes(null);
    return isValid ? { id, type, name, values } : null;
}
