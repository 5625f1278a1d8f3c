// Shared by the IntelliCenter and ScreenLogic tests.
import { Duplex } from 'node:stream';
import { HOUR_MS } from '../../../common/durations.js';
import { readSnapshotOnce } from '../../../server/equipment/driverConnection.js';
import { openLoopbackTransport, startConnectedSession, startSession } from '../../support/driverSession.js';

export const CONFIRMED = { result: 'ok', code: null };
export const REFUSED = { result: 'failed', code: 'controller_refused' };
/** Timing under which only a push can change the snapshot. */
export const NO_POLLING = { pollIntervalMs: HOUR_MS, confirmPollIntervalMs: HOUR_MS };

/** Returns functions that run `driver` against a simulator or replay server, and stop both when the test ends. */
export function createDriverHarness(driver, fastTiming) {
    const getOptions = (simulator, { timing, password, ...options } = {}) => ({
        driver,
        simulator,
        password,
        timingOverrides: { ...fastTiming, requestTimeoutMs: 20_000, ...timing },
        ...options,
    });
    return {
        startDriver: (t, simulator, options) => startSession(t, getOptions(simulator, options)),
        connectDriver: (t, simulator, options) => startConnectedSession(t, getOptions(simulator, options)),
        async readSnapshot(simulator, options) {
            const { password, ...readOptions } = getOptions(simulator, options);
            const settings = { address: simulator.address, password };
            try {
                return await readSnapshotOnce({ settings, openTransport: openLoopbackTransport, ...readOptions });
            } finally {
                await simulator.stop();
            }
        },
    };
}

export function findBody(snapshot, kind) {
    return snapshot?.bodies.find((body) => body.kind === kind);
}

export function findCircuit(snapshot, name) {
    return snapshot?.circuits.find((circuit) => circuit.name === name);
}

export function changeBody(session, kind, changes) {
    return session.submit({ targetType: 'body', key: findBody(session.snapshot, kind).key, changes }).outcome;
}

export function changeCircuit(session, name, changes) {
    return session.submit({ targetType: 'circuit', key: findCircuit(session.snapshot, name).key, changes }).outcome;
}

/** Returns one array of the `fields` values for each item, so that expectations read as a table. */
export function toRows(items, ...fields) {
    return items.map((item) => fields.map((field) => item[field]));
}

/** Returns an array that collects the first argument of each `eventName`. */
export function recordEvents(emitter, eventName) {
    const events = [];
    emitter.on(eventName, (event) => events.push(event));
    return events;
}

/** Splits `buffer` into chunks whose lengths cycle through `chunkLengths`. */
export function splitBuffer(buffer, chunkLengths) {
    const chunks = [];
    for (let offset = 0; offset < buffer.length; offset += chunks.at(-1).length) {
        chunks.push(buffer.subarray(offset, offset + chunkLengths[chunks.length % chunkLengths.length]));
    }
    return chunks;
}

/** Returns an `openTransport` whose stream is a plain Duplex, as a tablet's is, and splits each read. */
export function createSplittingTransport(chunkLengths) {
    return (options) => ({
        route: 'tablet',
        async openStream() {
            const socket = await openLoopbackTransport(options).openStream();
            const stream = new Duplex({
                read() {},
                write: (chunk, _encoding, callback) => socket.write(chunk, () => callback()),
            });
            socket.on('data', (data) => splitBuffer(data, chunkLengths).forEach((chunk) => stream.push(chunk)));
            socket.on('close', () => stream.destroy());
            return stream;
        },
    });
}
