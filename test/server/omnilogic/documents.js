import { formatElement, formatRecord } from '../../../dev/simulators/omnilogic/formatXml.js';

export const BODY_ID = 1;

/** Returns a configuration with one pool, whose child elements are `equipment`. */
export function formatConfiguration(equipment = []) {
    const body = formatRecord('Body-of-water', { 'System-Id': BODY_ID, Type: 'BOW_POOL' }, equipment);
    return formatRecord('MSPConfig', { CHECKSUM: 100 }, [formatRecord('Backyard', { 'System-Id': 0 }, [body])]);
}

/** `statuses` is a list of `[elementName, attributes]`. */
export function formatTelemetry(statuses = []) {
    return formatElement(
        'STATUS',
        { version: '1.11' },
        statuses.map(([name, attributes]) => formatElement(name, attributes)),
    );
}
