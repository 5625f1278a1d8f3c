import { isDeepStrictEqual } from 'node:util';

const MAX_PAGE_COUNT = 32;

/** Detects that the idle display has shown all its pages. */
export class IdleRound {
    isComplete = false;
    #pageIds = [];
    #leds = null;

    observePanel({ page, leds, pump }) {
        // A menu interrupts the round, and a change of equipment changes the set of pages.
        if (page.isMenu || pump.isPaused || !isDeepStrictEqual(leds, this.#leds)) {
            this.#pageIds = [];
            this.isComplete = false;
        }
        this.#leds = leds;
        if (page.idleId && page.idleId !== this.#pageIds.at(-1) && !this.isComplete) {
            this.isComplete = this.#pageIds.includes(page.idleId) || this.#pageIds.length === MAX_PAGE_COUNT;
            this.#pageIds.push(page.idleId);
        }
    }
}
