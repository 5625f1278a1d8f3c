import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE_MS, SECOND_MS } from '../common/durations';

const useClockStore = create(() => ({ now: Date.now() }));

/** Returns the current time in epoch milliseconds, updated at the start of each minute. */
export function useMinuteClock() {
    return useClockStore((clock) => clock.now);
}

export function subscribeToMinuteClock(listener) {
    return useClockStore.subscribe(listener);
}

/** Drives `useMinuteClock` from a single timer. Mounted once. */
export function useMinuteTicker() {
    useEffect(() => {
        let timer;
        function updateClock() {
            const now = Date.now();
            useClockStore.setState({ now });
            clearTimeout(timer);
            timer = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
        }
        updateClock();
        const appStateSubscription = AppState.addEventListener('change', updateClock);
        return () => {
            clearTimeout(timer);
            appStateSubscription.remove();
        };
    }, []);
}

/** Returns the whole seconds that remain of `durationSeconds`, counted from `startedAt` (epoch milliseconds). */
export function useCountdown(startedAt, durationSeconds) {
    const [now, setNow] = useState(Date.now);
    const elapsedSeconds = Math.floor(Math.max(0, now - startedAt) / SECOND_MS);
    const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (isRunning) {
            const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
            return () => clearInterval(timer);
        }
    }, [isRunning]);

    return remainingSeconds;
}
