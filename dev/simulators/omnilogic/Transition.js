/** A timed sequence of intermediate states, such as a pump priming or a light showing white. */
export class Transition {
    #steps = [];

    /** `steps` is a list of `[state, durationMs]`. */
    start(steps) {
        let endsAt = performance.now();
        this.#steps = steps.map(([state, durationMs]) => {
            endsAt += durationMs;
            return { state, endsAt };
        });
    }

    finish() {
        this.#steps = [];
    }

    /** Returns the present intermediate state, or null once the sequence has ended. */
    getState() {
        return this.#steps.find(({ endsAt }) => endsAt > performance.now())?.state ?? null;
    }
}
