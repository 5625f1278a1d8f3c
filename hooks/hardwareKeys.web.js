import { useEffect, useEffectEvent } from 'react';

/** Calls `onKeyDown(event)` for each key press on the page, before the focused control receives it. */
export function useKeyDown(onKeyDown) {
    const handleKeyDown = useEffectEvent(onKeyDown);

    useEffect(() => {
        const listener = (event) => handleKeyDown(event);
        document.addEventListener('keydown', listener, { capture: true });
        return () => document.removeEventListener('keydown', listener, { capture: true });
    }, []);
}

/** Escape is the browser's equivalent of Android's back button. */
export function useBackKey(onBack, isEnabled = true) {
    useKeyDown((event) => {
        if (isEnabled && event.key === 'Escape') {
            onBack();
        }
    });
}
