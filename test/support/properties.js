import * as fc from 'fast-check';

const SEED = Number(process.env.TEST_SEED ?? 20270108);

/** Runs a fast-check property with a fixed seed. Set TEST_SEED to draw other inputs. */
export function assertProperty(property, { runCount = 200 } = {}) {
    return fc.assert(property, { seed: SEED, numRuns: runCount });
}
