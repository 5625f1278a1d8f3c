export const MESSAGE_TYPES = {
    clientAck: 0,
    requestConfiguration: 1,
    setSetpoint: 11,
    setSolarSetpoint: 40,
    setHeaterEnabled: 147,
    setEquipment: 164,
    requestTelemetry: 300,
    setLightShow: 308,
    controllerAck: 1002,
    configuration: 1003,
    telemetry: 1004,
    lead: 1998,
    block: 1999,
};

const HEADER_BYTES = 24;
const HEADER_OFFSETS = { id: 0, time: 4, version: 12, type: 16, clientType: 20, compressed: 22 };
const XML_CLIENT = { version: '1.19', clientType: 0 };
// The UDP maximum. A datagram relayed by a tablet has no such limit of its own.
const MAX_DATAGRAM_BYTES = 65_507;

export function encodeMessage({ id, type, payload, isCompressed = false, sentAt = Date.now(), sender = XML_CLIENT }) {
    const header = Buffer.alloc(HEADER_BYTES);
    header.writeUInt32BE(id, HEADER_OFFSETS.id);
    header.writeBigUInt64BE(BigInt(Math.floor(sentAt / 1000)), HEADER_OFFSETS.time);
    header.write(sender.version, HEADER_OFFSETS.version, 'ascii');
    header.writeUInt32BE(type, HEADER_OFFSETS.type);
    header.writeUInt8(sender.clientType, HEADER_OFFSETS.clientType);
    header.writeUInt8(Number(isCompressed), HEADER_OFFSETS.compressed);
    return Buffer.concat([header, payload]);
}

/** Returns `{ id, type, isCompressed, payload }`, or null when `datagram` has an impossible length. */
export function decodeMessage(datagram) {
    if (datagram.length < HEADER_BYTES || datagram.length > MAX_DATAGRAM_BYTES) {
        return null;
    }
    return {
        id: datagram.readUInt32BE(HEADER_OFFSETS.id),
        type: datagram.readUInt32BE(HEADER_OFFSETS.type),
        isCompressed: datagram.readUInt8(HEADER_OFFSETS.compressed) === 1,
        payload: datagram.subarray(HEADER_BYTES),
    };
}

export function encodeXmlPayload(xml) {
    return Buffer.from(`${xml}\0`);
}

export function decodeXmlPayload(payload) {
    const textLength = payload.findLastIndex((byte) => byte !== 0) + 1;
    return payload.toString('utf8', 0, textLength);
}
