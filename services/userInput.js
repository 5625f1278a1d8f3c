const listeners = new Set();

/** Reports a touch or a keystroke, which restarts the auto-lock and night-dimming timeouts. */
export function reportUserInput() {
    listeners.forEach((listener) => listener());
}

export function subscribeToUserInput(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}
