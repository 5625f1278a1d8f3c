import { RateLimiterMemory } from 'rate-limiter-flexible';
import { AppError } from '../../common/AppError.js';

/** `points` events in `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
    authRequestsPerIp: { points: 120, duration: 60 },
    codesPerEmail: { points: 5, duration: 900 },
    codeFailuresPerEmail: { points: 25, duration: 86_400 },
    passwordFailuresPerEmail: { points: 10, duration: 900 },
    connectionTestsPerAccount: { points: 20, duration: 60 },
    requestsPerDevice: { points: 600, duration: 10 },
    liveEventsPerSocket: { points: 5000, duration: 10 },
    loggedChangesPerController: { points: 300, duration: 600 },
};

export function createRateLimiter(rateLimit) {
    const limiter = new RateLimiterMemory(rateLimit);

    async function consume(key) {
        try {
            await limiter.consume(key);
        } catch (refusal) {
            throw new AppError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000) });
        }
    }

    function tryConsume(key) {
        return limiter.consume(key).then(
            () => true,
            () => false,
        );
    }

    return { consume, tryConsume, reset: (key) => limiter.delete(key) };
}
