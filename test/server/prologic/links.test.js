import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { LEGACY_OUTPUTS } from '../../../common/enums.js';
import { waitUntil } from '../../support/waitUntil.js';
import { interceptPress, LINKS, NO_PRESS_TIMEOUTS, OK, startPanel, startReadyPanel } from './panelSession.js';

const HEATED_SPA = { bodies: { spa: { heaterMode: 'heater', setpoint: 100 } } };

for (const link of LINKS) {
    describe(link.name, () => {
        test('reads temperatures, switches and setpoints', async (testContext) => {
            const pool = { bodies: { pool: { on: true, heaterMode: 'heater' } } };
            const { session, getBody } = await startReadyPanel(testContext, { link, pool });
            await waitUntil(() => getBody('pool').waterTemp && session.snapshot.airTemp === 68);
            assert.deepEqual(getBody('pool'), {
                key: 'pool',
                kind: 'pool',
                on: true,
                circulating: true,
                waterTemp: 78,
                setpoint: 84,
                minSetpoint: 65,
                maxSetpoint: 104,
                heaterMode: 'heater',
                nativeHeaterMode: 'Heater1',
                heaterModes: ['off', 'heater'],
                heating: true,
                freezeProtected: false,
                runTimeLimitMinutes: null,
            });
        });

        test('switches each of the 17 outputs with one press of its own key', async (testContext) => {
            const circuits = LEGACY_OUTPUTS.map((name) => ({ name, kind: 'aux' }));
            const { session, panel, switchCircuit } = await startReadyPanel(testContext, {
                link,
                pool: { circuits },
                options: { outputs: LEGACY_OUTPUTS },
            });
            for (const outputName of LEGACY_OUTPUTS) {
                const { key } = session.snapshot.circuits.find(({ name }) => name.toLowerCase() === outputName);
                assert.deepEqual(await switchCircuit(key, true), OK);
            }
            assert.deepEqual(panel.pressedKeys, LEGACY_OUTPUTS);
        });

        test('repeats a lost press', async (testContext) => {
            const { panel, switchCircuit } = await startReadyPanel(testContext, { link, timing: NO_PRESS_TIMEOUTS });
            interceptPress(panel, 'lights', 1, () => 0);
            assert.deepEqual(await switchCircuit('lights', true), OK);
            assert.deepEqual(panel.pressedKeys, ['lights', 'lights']);
        });

        test('does not repeat a press whose LED changes late', async (testContext) => {
            const { panel, switchCircuit } = await startReadyPanel(testContext, {
                link,
                timing: { toggleTimeoutMs: 9000 },
            });
            interceptPress(panel, 'lights', 1, () => {
                setTimeout(() => panel.pressKey('lights'), 80);
                return 0;
            });
            assert.deepEqual(await switchCircuit('lights', true), OK);
            assert.deepEqual(panel.pressedKeys, ['lights']);
        });

        test('changes a setpoint by walking the menu, then leaves it', async (testContext) => {
            const { model, panel, changeBody } = await startReadyPanel(testContext, { link, pool: HEATED_SPA });
            assert.deepEqual(await changeBody('spa', { setpoint: 102 }), OK);
            assert.equal(model.getBody('spa').setpoint, 102);
            assert.equal(panel.pressedKeys.join(' '), 'menu right plus plus menu menu menu menu right');
            assert.equal(panel.menus.isOpen, false);
        });

        test('steps whole degrees on a metric panel', async (testContext) => {
            const pool = { unit: 'C', bodies: { spa: { heaterMode: 'heater', setpoint: 96.8 } } };
            const { session, changeBody, listAdjustments } = await startReadyPanel(testContext, { link, pool });
            assert.deepEqual(await changeBody('spa', { setpoint: 100.4 }), OK);
            assert.deepEqual(listAdjustments(), ['Spa Heater1 37°C', 'Spa Heater1 38°C']);
            assert.equal(session.snapshot.tempUnit, 'C');
        });

        test('picks up a setpoint that passes on screen, without pressing a key', async (testContext) => {
            const { model, panel, getBody } = await startReadyPanel(testContext, { link });
            model.setBody('spa', { heaterMode: 'heater', setpoint: 99 });
            await waitUntil(() => getBody('spa').setpoint === 99);
            assert.deepEqual(panel.pressedKeys, []);
        });

        test('reports Check System and still obeys commands', async (testContext) => {
            const { session, panel, switchCircuit } = await startReadyPanel(testContext, { link });
            panel.warning = 'Low Salt';
            await waitUntil(() => session.snapshot.notice === 'check_system');
            assert.deepEqual(await switchCircuit('lights', true), OK);
        });

        test('presses no key in service mode, and reads the setpoints once it ends', async (testContext) => {
            const { model, session, panel, waitForPolls, waitForSetpoints } = await startPanel(testContext, {
                link,
                prepare: (simulator) => simulator.model.setServiceMode(true),
            });
            await waitForPolls();
            assert.equal(session.snapshot.serviceMode, true);
            assert.deepEqual(panel.pressedKeys, []);
            model.setServiceMode(false);
            await waitForSetpoints();
            assert.equal(session.snapshot.serviceMode, false);
        });

        test('reports freeze protection for as long as its page is in the round', async (testContext) => {
            const { model, session, getBody } = await startReadyPanel(testContext, { link });
            model.setAirTemp(30);
            await waitUntil(() => session.snapshot.freezeProtection);
            assert.equal(getBody('pool').freezeProtected, true);
            model.setAirTemp(50);
            await waitUntil(() => !session.snapshot.freezeProtection);
        });

        test('goes offline when the link is silent', async (testContext) => {
            const { simulator, session } = await startReadyPanel(testContext, {
                link,
                timing: { requestTimeoutMs: 400 },
            });
            simulator.faults.silent = true;
            const [, error] = await once(session, 'offline');
            assert.equal(error.name, 'RequestTimeoutError');
        });

        test('keeps its setpoints across a reconnect without walking the menu', async (testContext) => {
            const { panel, getBody, reconnect, waitForPolls } = await startReadyPanel(testContext, {
                link,
                pool: HEATED_SPA,
            });
            await reconnect();
            await waitForPolls();
            assert.equal(getBody('spa').setpoint, 100);
            assert.deepEqual(panel.pressedKeys, []);
        });

        test('does not resend a press after a reconnect', async (testContext) => {
            const { simulator, panel, switchCircuit, waitForPolls } = await startReadyPanel(testContext, { link });
            interceptPress(panel, 'lights', 1, () => {
                simulator.powerOff();
                return 0;
            });
            assert.equal((await switchCircuit('lights', true)).result, 'timeout');
            await simulator.powerOn();
            await waitForPolls();
            assert.deepEqual(panel.pressedKeys, ['lights']);
        });

        test('re-reads a half-changed setpoint and leaves the menu after a walk was cut', async (testContext) => {
            const { simulator, panel, getBody, changeBody, waitForSetpoints } = await startReadyPanel(testContext, {
                link,
                pool: HEATED_SPA,
            });
            interceptPress(panel, 'minus', 3, () => {
                simulator.powerOff();
            });
            assert.equal((await changeBody('spa', { setpoint: 90 })).result, 'timeout');
            await simulator.powerOn();
            await waitForSetpoints();
            assert.equal(getBody('spa').setpoint, 97);
            assert.equal(panel.adjustments.length, 3);
            assert.equal(panel.menus.isOpen, false);
        });
    });
}
