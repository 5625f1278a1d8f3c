// A byte array or string is a u32 byte count, the bytes, and zero padding to a multiple of 4.
const UTF16_LENGTH_FLAG = 0x80000000;

function getPaddingLength(byteCount) {
    return (4 - (byteCount % 4)) % 4;
}

/** Encodes signed or unsigned 32-bit integers. */
export function encodeIntegers(...values) {
    const buffer = Buffer.alloc(values.length * 4);
    values.forEach((value, index) => buffer.writeUInt32LE(value >>> 0, index * 4));
    return buffer;
}

export function encodeByteArray(bytes, lengthFlag = 0) {
    return Buffer.concat([
        encodeIntegers(bytes.length | lengthFlag),
        bytes,
        Buffer.alloc(getPaddingLength(bytes.length)),
    ]);
}

export function encodeString(text) {
    const isAscii = Buffer.byteLength(text) === text.length;
    return isAscii
        ? encodeByteArray(Buffer.from(text))
        : encodeByteArray(Buffer.from(text, 'utf16le'), UTF16_LENGTH_FLAG);
}

/** Reads a payload's fields in order. Each method throws a RangeError if the payload is too short. */
export class FieldReader {
    #payload;
    #offset = 0;

    constructor(payload) {
        this.#payload = payload;
    }

    readBytes(byteCount) {
        const start = this.#offset;
        this.#offset += byteCount;
        if (this.#offset > this.#payload.length) {
            throw new RangeError(
                `Payload of ${this.#payload.length} bytes has no ${byteCount} bytes at offset ${start}`,
            );
        }
        return this.#payload.subarray(start, this.#offset);
    }

    readUint16() {
        return this.readBytes(2).readUInt16LE();
    }

    readUint32() {
        return this.readBytes(4).readUInt32LE();
    }

    readInt32() {
        return this.readBytes(4).readInt32LE();
    }

    readString() {
        const lengthField = this.readUint32();
        const bytes = this.readBytes(lengthField & ~UTF16_LENGTH_FLAG);
        this.#offset += getPaddingLength(bytes.length);
        return bytes.toString(lengthField & UTF16_LENGTH_FLAG ? 'utf16le' : 'utf8');
    }

    /** Reads a u32 count and that many items, each with `readItem(reader)`. */
    readList(readItem, maxCount) {
        const itemCount = this.readUint32();
        if (itemCount > maxCount) {
            throw new RangeError(`List of ${itemCount} items exceeds ${maxCount}`);
        }
        return Array.from({ length: itemCount }, () => readItem(this));
    }
}
