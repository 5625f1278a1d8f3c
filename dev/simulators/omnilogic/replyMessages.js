import { deflateSync } from 'node:zlib';
import { encodeXmlPayload, MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { formatDocument, formatElement } from './formatXml.js';

const BLOCK_PREFIX = Buffer.alloc(8);

function formatLead(parameters) {
    const elements = Object.entries(parameters).map(([name, value]) =>
        formatElement('Parameter', { name, dataType: 'int' }, [value]),
    );
    return formatDocument(
        formatElement('Response', { xmlns: 'http://nextgen.hayward.com/api' }, [
            formatElement('Name', {}, ['LeadMessage']),
            formatElement('Parameters', {}, elements),
        ]),
    );
}

/** Returns the messages, without ids, that carry `xml` as a reply of `type`. `shape` is `single` or `blocks`. */
export function buildReplyMessages(type, xml, { shape, isCompressed, blockBytes }) {
    const bytes = isCompressed ? deflateSync(encodeXmlPayload(xml)) : encodeXmlPayload(xml);
    if (shape === 'single') {
        // The controller leaves the flag of a single telemetry message at 0.
        return [{ type, payload: bytes, isCompressed: isCompressed && type !== MESSAGE_TYPES.telemetry }];
    }
    const blocks = Array.from({ length: Math.ceil(bytes.length / blockBytes) }, (_, index) => ({
        type: MESSAGE_TYPES.block,
        // The total length cuts each block to size and pads the last one with zeros.
        payload: Buffer.concat([BLOCK_PREFIX, bytes.subarray(index * blockBytes)], BLOCK_PREFIX.length + blockBytes),
    }));
    const lead = formatLead({ SourceOpId: type, MsgSize: bytes.length, MsgBlockCount: blocks.length, Type: 0 });
    return [{ type: MESSAGE_TYPES.lead, payload: encodeXmlPayload(lead), isCompressed }, ...blocks];
}
