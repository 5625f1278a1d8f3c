const DLE = 0x10;
const STX = 0x02;
const ETX = 0x03;
const TYPE_LENGTH = 2;
const CHECKSUM_LENGTH = 2;
export const MAX_FRAME_LENGTH = 256;

function computeChecksum(bytes) {
    return bytes.reduce((sum, byte) => sum + byte, DLE + STX) & 0xffff;
}

export function encodeFrame(type, data) {
    const payload = [type >> 8, type & 0xff, ...data];
    const checksum = computeChecksum(payload);
    const stuffedBytes = [...payload, checksum >> 8, checksum & 0xff].flatMap((byte) =>
        byte === DLE ? [DLE, 0] : byte,
    );
    return Buffer.from([DLE, STX, ...stuffedBytes, DLE, ETX]);
}

function parseFrame(bytes) {
    if (bytes.length < TYPE_LENGTH + CHECKSUM_LENGTH) {
        return null;
    }
    const payload = bytes.subarray(0, -CHECKSUM_LENGTH);
    const isIntact = computeChecksum(payload) === bytes.readUInt16BE(payload.length);
    return isIntact ? { type: payload.readUInt16BE(0), data: payload.subarray(TYPE_LENGTH) } : null;
}

/** Extracts frames from a byte stream that may start mid-frame and carries noise between frames. */
export class FrameDecoder {
    /** The unstuffed bytes of the current frame, or null between frames. */
    #frameBytes = null;
    #isAfterDle = false;

    /** Returns `{ type, data }` for each valid frame that `chunk` completes. */
    decodeChunk(chunk) {
        const frames = [];
        for (const byte of chunk) {
            if (this.#isAfterDle && byte === 0) {
                this.#appendByte(DLE);
            } else if (this.#isAfterDle) {
                if (byte === ETX && this.#frameBytes) {
                    frames.push(parseFrame(Buffer.from(this.#frameBytes)));
                }
                this.#frameBytes = byte === STX ? [] : null;
            } else if (byte !== DLE) {
                this.#appendByte(byte);
            }
            this.#isAfterDle = byte === DLE;
        }
        return frames.filter(Boolean);
    }

    #appendByte(byte) {
        if (this.#frameBytes?.length === MAX_FRAME_LENGTH) {
            this.#frameBytes = null;
        }
        this.#frameBytes?.push(byte);
    }
}
