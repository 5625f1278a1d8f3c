import { ControllerSession } from '../../server/equipment/ControllerSession.js';
import { createDirectTransport } from '../../server/equipment/transports/directTransport.js';
import { LOOPBACK_HOST } from '../../dev/simulators/simulatorHost.js';
import { waitUntil } from './waitUntil.js';

export const FAST_SESSION_TIMING = { minReconnectDelayMs: 20, maxReconnectDelayMs: 100, floodWindowMs: 100 };

export function openLoopbackTransport({ address, signal }) {
    return createDirectTransport({ ip: LOOPBACK_HOST, port: address.port, signal });
}

/** Starts a session against `simulator` without waiting for it to connect. Both stop when the test ends. */
export function startSession(
    testContext,
    { driver, simulator, timingOverrides, password, options, ...sessionOptions },
) {
    const session = new ControllerSession({
        driver,
        settings: { address: simulator.address, password, options },
        openTransport: openLoopbackTransport,
        timingOverrides: { ...FAST_SESSION_TIMING, ...timingOverrides },
        ...sessionOptions,
    });
    testContext.after(async () => {
        session.stop();
        await simulator.stop();
    });
    session.start();
    return session;
}

export async function startConnectedSession(testContext, sessionOptions) {
    const session = startSession(testContext, sessionOptions);
    await waitUntil(() => session.snapshot);
    return session;
}
