// A frame is u16 id, u16 code, u32 payload length and the payload, all little-endian.
const HEADER_BYTES = 8;
export const MAX_PAYLOAD_BYTES = 64 * 1024;

export function encodeFrame({ id, code, payload = Buffer.alloc(0) }) {
    const header = Buffer.alloc(HEADER_BYTES);
    header.writeUInt16LE(id, 0);
    header.writeUInt16LE(code, 2);
    header.writeUInt32LE(payload.length, 4);
    return Buffer.concat([header, payload]);
}

/** Returns how many bytes the frame at the start of `buffer` needs, as far as that is known. */
function getRequiredByteCount(buffer) {
    const payloadLength = buffer.length < HEADER_BYTES ? 0 : buffer.readUInt32LE(4);
    if (payloadLength > MAX_PAYLOAD_BYTES) {
        throw new RangeError(`Frame payload of ${payloadLength} bytes exceeds ${MAX_PAYLOAD_BYTES}`);
    }
    return HEADER_BYTES + payloadLength;
}

/** Reassembles frames from a byte stream that splits and joins them anywhere. */
export class FrameDecoder {
    #chunks = [];
    #bufferedByteCount = 0;
    #requiredByteCount = HEADER_BYTES;

    /** Returns the frames that `chunk` completes. Throws a RangeError as soon as a header is oversized. */
    decodeChunk(chunk) {
        this.#chunks.push(chunk);
        this.#bufferedByteCount += chunk.length;
        if (this.#bufferedByteCount < this.#requiredByteCount) {
            return [];
        }
        const frames = [];
        let buffer = Buffer.concat(this.#chunks);
        let frameLength = getRequiredByteCount(buffer);
        while (buffer.length >= frameLength) {
            const payload = buffer.subarray(HEADER_BYTES, frameLength);
            frames.push({ id: buffer.readUInt16LE(0), code: buffer.readUInt16LE(2), payload });
            buffer = buffer.subarray(frameLength);
            frameLength = getRequiredByteCount(buffer);
        }
        this.#chunks = [buffer];
        this.#bufferedByteCount = buffer.length;
        this.#requiredByteCount = frameLength;
        return frames;
    }
}
