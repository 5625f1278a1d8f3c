/** A clock that runs at normal speed from wherever a test sets it. */
export function createTestClock() {
    let offsetMs = 0;
    return {
        now: () => Date.now() + offsetMs,
        advance(durationMs) {
            offsetMs += durationMs;
        },
        setTime(time) {
            offsetMs = new Date(time) - Date.now();
        },
    };
}
