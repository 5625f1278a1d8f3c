import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAST_SIMULATOR_OPTIONS, FAST_TIMING } from './fastTiming.js';
import { AQUA_CONNECT, createModel, LINKS } from './panelSession.js';
import { probeAddress, startReplayServer } from './replayServer.js';

for (const { name, driver, startSimulator } of LINKS) {
    async function probeSimulator(testContext, { quirks, timing } = {}) {
        const model = createModel({ bodies: { pool: { on: true, heaterMode: 'heater' } } });
        const simulator = await startSimulator({ model, ...FAST_SIMULATOR_OPTIONS, ...quirks });
        testContext.after(() => simulator.stop());
        const snapshot = await probeAddress(simulator.address, {
            driver,
            timingOverrides: { ...FAST_TIMING, ...timing },
        });
        return { snapshot, panel: simulator.panel };
    }

    test(`${name}: a probe reads one round of idle pages and presses no key`, async (testContext) => {
        const { snapshot, panel } = await probeSimulator(testContext);
        assert.deepEqual([snapshot.airTemp, snapshot.bodies[0].waterTemp, snapshot.bodies[0].setpoint], [68, 78, null]);
        assert.deepEqual(panel.pressedKeys, []);
    });

    test(`${name}: a probe returns what it has if the round never completes`, async (testContext) => {
        const { snapshot } = await probeSimulator(testContext, {
            quirks: { pageDurationMs: Infinity },
            timing: { idleRoundTimeoutMs: 50 },
        });
        assert.deepEqual([snapshot.airTemp, snapshot.bodies[0].waterTemp], [68, null]);
    });
}

test('a probe fails if the stream ends without a valid frame', async (testContext) => {
    const server = await startReplayServer(testContext, (socket) => socket.end('SSH-2.0\r\n'));
    await assert.rejects(probeAddress(server.address), { reason: 'unreachable' });
});

test('a probe fails on a web server that is not an AquaConnect box', async (testContext) => {
    const server = await startReplayServer(testContext, (socket) =>
        socket.end('HTTP/1.1 200 OK\r\n\r\n<body>Printer</body>'),
    );
    await assert.rejects(probeAddress(server.address, { driver: AQUA_CONNECT.driver }), /no Filter key/);
});
