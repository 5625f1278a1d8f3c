import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { startAquaConnectSimulator, startRs485Simulator } from '../../../dev/simulators/prologic/index.js';
import { aquaConnectDriver, rs485Driver } from '../../../server/drivers/prologic/index.js';
import { startSession } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';
import { FAST_SIMULATOR_OPTIONS, FAST_TIMING } from './fastTiming.js';

export const AQUA_CONNECT = {
    name: 'AquaConnect',
    driver: aquaConnectDriver,
    startSimulator: startAquaConnectSimulator,
};
export const RS485 = { name: 'RS-485', driver: rs485Driver, startSimulator: startRs485Simulator };
export const LINKS = [AQUA_CONNECT, RS485];

export const OK = { result: 'ok', code: null };
/** Detects a lost press by the count of unchanged readings alone. */
export const NO_PRESS_TIMEOUTS = { toggleTimeoutMs: 0, menuKeyTimeoutMs: 0 };

/** `bodies` holds the initial state of each body, by kind. */
export function createModel({ bodies = {}, ...modelOptions } = {}) {
    const model = new PoolModel(modelOptions);
    Object.entries(bodies).forEach(([kind, changes]) => model.setBody(kind, changes));
    return model;
}

/** Starts a simulator and a session, without waiting for a connection. */
export async function startPanel(testContext, { link = RS485, pool, quirks, timing, prepare, ...sessionOptions } = {}) {
    const model = createModel(pool);
    const simulator = await link.startSimulator({ model, ...FAST_SIMULATOR_OPTIONS, ...quirks });
    const { panel } = simulator;
    prepare?.(simulator);
    const session = startSession(testContext, {
        driver: link.driver,
        simulator,
        timingOverrides: { ...FAST_TIMING, requestTimeoutMs: 15_000, ...timing },
        ...sessionOptions,
    });
    let memory = {};
    let snapshotCount = 0;
    session.on('memory', (value) => {
        memory = value;
    });
    session.on('snapshot', () => {
        snapshotCount += 1;
    });
    const submitChange = (targetType, key, changes, onProgress) =>
        session.submit({ targetType, key, changes }, onProgress).outcome;

    return {
        model,
        simulator,
        panel,
        session,
        getBody: (kind) => session.snapshot?.bodies.find((body) => body.kind === kind),
        getCircuit: (key) => session.snapshot?.circuits.find((circuit) => circuit.key === key),
        changeBody: (kind, changes, onProgress) => submitChange('body', kind, changes, onProgress),
        switchCircuit: (key, on) => submitChange('circuit', key, { on }),
        /** The values that Plus and Minus have produced, each as `label value`. */
        listAdjustments: () => panel.adjustments.map(({ label, value }) => `${label} ${value}`),
        /** Lets the driver run for a number of polls, to show that it does nothing further. */
        async waitForPolls(pollCount = 10) {
            const expectedCount = snapshotCount + pollCount;
            await waitUntil(() => snapshotCount >= expectedCount);
        },
        /** Resolves once the driver has finished every earlier command, by queueing one that needs no press. */
        waitForQueue: () => submitChange('circuit', 'aux2', { on: false }),
        async reconnect() {
            await simulator.powerOff();
            await waitUntil(() => !session.snapshot);
            await simulator.powerOn();
            await waitUntil(() => session.snapshot);
        },
        waitForSetpoints: () =>
            waitUntil(
                () =>
                    session.snapshot &&
                    memory.heaterItemsReadAt &&
                    !memory.hasUnverifiedSetpoint &&
                    !memory.menuOpenedAt,
            ),
    };
}

/** Starts a panel, waits until its setpoints have been read, and clears the log of keys. */
export async function startReadyPanel(testContext, options) {
    const fixture = await startPanel(testContext, options);
    await fixture.waitForSetpoints();
    fixture.panel.pressedKeys.length = 0;
    return fixture;
}

/** Calls `handlePress` for the `ordinal`-th press of `key`. Its result is the number of effects; the default is 1. */
export function interceptPress(panel, key, ordinal, handlePress) {
    let pressCount = 0;
    panel.options.countKeyEffects = (pressedKey) => {
        pressCount += pressedKey === key ? 1 : 0;
        return pressedKey === key && pressCount === ordinal ? (handlePress() ?? 1) : 1;
    };
}
