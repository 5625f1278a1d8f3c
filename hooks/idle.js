import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { subscribeToUserInput } from '../services/userInput';

export { reportUserInput } from '../services/userInput';

/** Calls `onIdle` whenever `timeoutMs` passes with no touch or keystroke, and `onInput` on each of those. */
export function useIdleTimeout(timeoutMs, onIdle, onInput = () => {}) {
    const handleIdle = useEffectEvent(onIdle);
    const handleInput = useEffectEvent(onInput);

    useEffect(() => {
        let timer;
        let deadline;
        function restartTimer() {
            clearTimeout(timer);
            deadline = Date.now() + timeoutMs;
            timer = setTimeout(() => handleIdle(), timeoutMs);
        }
        restartTimer();
        const unsubscribe = subscribeToUserInput(() => {
            restartTimer();
            handleInput();
        });
        // Timers are suspended while the app is in the background.
        const appStateSubscription = AppState.addEventListener('change', () => {
            if (Date.now() >= deadline) {
                handleIdle();
            }
        });
        return () => {
            clearTimeout(timer);
            unsubscribe();
            appStateSubscription.remove();
        };
    }, [timeoutMs]);
}
