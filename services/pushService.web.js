/** A browser has no device push token. It gets alerts over the live channel and by e-mail. */
export function createPushService() {
    return { register: async () => null, onMessage: () => () => {} };
}
