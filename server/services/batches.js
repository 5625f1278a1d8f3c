import { setTimeout as sleep } from 'node:timers/promises';

const BATCH_SIZE = 25;

/** For periodic saves: the pause between batches leaves the event loop to live traffic. */
export const BACKGROUND_PACING = { pauseMs: 250 };

export async function writeInBatches(items, writeBatch, { pauseMs = 0 } = {}) {
    for (let index = 0; index < items.length; index += BATCH_SIZE) {
        if (index > 0) {
            await sleep(pauseMs);
        }
        await writeBatch(items.slice(index, index + BATCH_SIZE));
    }
}
