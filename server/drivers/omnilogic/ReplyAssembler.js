import { inflateSync } from 'node:zlib';
import { decodeXmlPayload, MESSAGE_TYPES } from './message.js';
import { getAttributes, getDescendants, getText, MAX_DOCUMENT_BYTES, parseInteger, parseXml } from './xml.js';

const BLOCK_PREFIX_BYTES = 8;
const MAX_BLOCK_COUNT = 512;
const ZLIB_FIRST_BYTE = 0x78;

function parseLead({ payload, isCompressed }) {
    const parameters = getDescendants(parseXml(decodeXmlPayload(payload), 'Response'), ['Parameters', 'Parameter']);

    function readParameter(name, maxValue) {
        const value = parseInteger(getText(parameters.find((parameter) => getAttributes(parameter).name === name)));
        if (value === null || value < 1 || value > maxValue) {
            throw new Error(`Lead parameter ${name} is ${value}; expected 1 to ${maxValue}`);
        }
        return value;
    }

    return {
        byteCount: readParameter('MsgSize', MAX_DOCUMENT_BYTES),
        blockCount: readParameter('MsgBlockCount', MAX_BLOCK_COUNT),
        // The flag describes the joined blocks. The lead itself is never compressed.
        isCompressed,
    };
}

function decodeReply(bytes, isCompressed) {
    // Telemetry in a single message is compressed even when its flag is 0.
    const isZlibStream = isCompressed || bytes[0] === ZLIB_FIRST_BYTE;
    return decodeXmlPayload(isZlibStream ? inflateSync(bytes, { maxOutputLength: MAX_DOCUMENT_BYTES }) : bytes);
}

/** Assembles the reply to one read: a single message of `replyType`, or a lead and its blocks in any order. */
export class ReplyAssembler {
    #replyType;
    #lead = null;
    #blocksById = new Map();
    #bufferedByteCount = 0;

    constructor(replyType) {
        this.#replyType = replyType;
    }

    /** Returns the reply's XML once it is complete, and null before. Throws when it is corrupt or exceeds a limit. */
    addMessage(message) {
        if (message.type === this.#replyType) {
            return decodeReply(message.payload, message.isCompressed);
        }
        if (message.type === MESSAGE_TYPES.lead) {
            this.#lead ??= parseLead(message);
        } else if (message.type === MESSAGE_TYPES.block && !this.#blocksById.has(message.id)) {
            this.#addBlock(message);
        }
        return this.#lead && this.#blocksById.size >= this.#lead.blockCount ? this.#joinBlocks() : null;
    }

    #addBlock({ id, payload }) {
        const block = payload.subarray(BLOCK_PREFIX_BYTES);
        this.#bufferedByteCount += block.length;
        if (this.#blocksById.size >= MAX_BLOCK_COUNT || this.#bufferedByteCount > MAX_DOCUMENT_BYTES) {
            throw new Error(`Reply exceeds ${MAX_BLOCK_COUNT} blocks or ${MAX_DOCUMENT_BYTES} bytes`);
        }
        this.#blocksById.set(id, block);
    }

    #joinBlocks() {
        const { byteCount, isCompressed } = this.#lead;
        // The signed 32-bit difference keeps the order when ids wrap around.
        const sortedIds = [...this.#blocksById.keys()].sort((left, right) => (left - right) | 0);
        const bytes = Buffer.concat(sortedIds.map((id) => this.#blocksById.get(id)));
        if (bytes.length < byteCount) {
            throw new Error(`Blocks hold ${bytes.length} bytes; MsgSize is ${byteCount}`);
        }
        return decodeReply(bytes.subarray(0, byteCount), isCompressed);
    }
}
