import * as fc from 'fast-check';

export const chunkLengths = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 1 });

/** Splits `bytes` into chunks, repeating `lengths` as often as needed. */
export function splitIntoChunks(bytes, lengths) {
    const chunks = [];
    for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
        chunks.push(bytes.subarray(offset, offset + lengths[chunks.length % lengths.length]));
    }
    return chunks;
}
