import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Recordings of real controllers belong to other projects, so they are kept outside this repository.
const CAPTURES_DIRECTORY =
    process.env.CAPTURES_DIRECTORY ?? path.resolve(import.meta.dirname, '../../../shared/captures');

/** Test options that skip a test when the recordings are absent. */
export const NEEDS_CAPTURES = { skip: !existsSync(CAPTURES_DIRECTORY) && 'controller recordings are absent' };

export function readCapture(protocol, fileName) {
    return readFileSync(path.join(CAPTURES_DIRECTORY, protocol, fileName));
}
