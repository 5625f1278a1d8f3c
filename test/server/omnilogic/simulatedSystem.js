import assert from 'node:assert/strict';
import { startOmniLogicSimulator } from '../../../dev/simulators/omnilogic/index.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { omniLogicDriver } from '../../../server/drivers/omnilogic/index.js';
import { startConnectedSession } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';
import { FAST_SIMULATOR_OPTIONS, FAST_TIMING } from './fastTiming.js';

export const CONFIRMED = { result: 'ok', code: null };
export const TIMED_OUT = { result: 'timeout', code: 'controller_timeout' };
/** A duration that does not elapse during a test. */
export const UNREACHED_MS = 600_000;
// Tests compare exact lists of requests, so a slow machine must not cause a retry.
export const NO_RETRY_TIMING = { ...FAST_TIMING, retryIntervalMs: UNREACHED_MS, requestTimeoutMs: 20_000 };

/** Connects a session to a new simulator. A target is named by its body kind or circuit name. */
export async function startSystem(testContext, { model = new PoolModel(), quirks, timing, ...sessionOptions } = {}) {
    const requests = [];
    const onRequest = (request) => requests.push(request);
    const simulator = await startOmniLogicSimulator({ model, ...FAST_SIMULATOR_OPTIONS, onRequest, ...quirks });
    const session = await startConnectedSession(testContext, {
        driver: omniLogicDriver,
        simulator,
        timingOverrides: { ...NO_RETRY_TIMING, ...timing },
        ...sessionOptions,
    });

    function getTarget(name) {
        const { bodies, circuits } = session.snapshot;
        return bodies.find((body) => body.kind === name) ?? circuits.find((circuit) => circuit.name === name);
    }

    function submitChange(name, changes, onProgress) {
        const targetType = model.getBody(name) ? 'body' : 'circuit';
        return session.submit({ targetType, key: getTarget(name).key, changes }, onProgress);
    }

    async function confirmChange(name, changes) {
        assert.deepEqual(await submitChange(name, changes).outcome, CONFIRMED);
    }

    function getRequests(requestName) {
        return requests.filter(({ name }) => name === requestName);
    }

    /** Returns the parameter that follows the body id and the equipment id, for each write named `requestName`. */
    function getWrittenValues(requestName) {
        return getRequests(requestName).map(({ values }) => values[2]);
    }

    async function waitForPolls(pollCount) {
        const initialCount = getRequests('RequestTelemetryData').length;
        await waitUntil(() => getRequests('RequestTelemetryData').length > initialCount + pollCount);
    }

    return {
        model,
        simulator,
        session,
        getTarget,
        submitChange,
        confirmChange,
        getRequests,
        getWrittenValues,
        waitForPolls,
    };
}
