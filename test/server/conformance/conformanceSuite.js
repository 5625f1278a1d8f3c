import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '../../../common/durations.js';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startConformanceStack } from './conformanceStack.js';

const SHORT_COMMAND_TIMEOUT_MS = 300;

function defineInventoryTests(connectPool, { reportsMissingHeater = true }) {
    test('reads both bodies, every circuit and the air temperature', async (context) => {
        const { getStatus, model, waitForStatus } = await connectPool(context);
        await waitForStatus(({ controller }) => controller.airTemp === 68);
        const { bodies, circuits } = await getStatus();
        assert.deepEqual(
            bodies.map(({ kind, heaterModes }) => [kind, ...heaterModes]),
            [
                ['pool', 'off', 'heater'],
                ['spa', 'off', 'heater'],
            ],
        );
        assert.equal(circuits.length, model.circuits.length);
    });

    test('offers no spa on a pool-only system', async (context) => {
        const pool = await connectPool(context, { model: { bodyKinds: ['pool'] } });
        assert.deepEqual(
            (await pool.getStatus()).bodies.map(({ kind }) => kind),
            ['pool'],
        );
    });

    test('switches a body that has no heater, and offers the modes that the controller reports', async (context) => {
        const pool = await connectPool(context, { model: { heatSources: [] } });
        await pool.changeBody('pool', { on: true });
        assertIncludes(await pool.getBody('pool'), {
            on: true,
            heating: false,
            heaterModes: reportsMissingHeater ? [] : ['off', 'heater'],
        });
    });
}

function defineCommandTests(connectPool, { hasColorLights = true }) {
    test('switches a circuit on and off', async (context) => {
        const pool = await connectPool(context);
        await pool.changeCircuit({ on: true });
        assert.equal(pool.countActiveCircuits(), 1);
        await pool.changeCircuit({ on: false });
        assert.equal(pool.countActiveCircuits(), 0);
    });

    for (const kind of ['pool', 'spa']) {
        test(`switches the ${kind} on and off`, async (context) => {
            const pool = await connectPool(context);
            await pool.changeBody(kind, { on: true });
            await waitUntil(() => pool.model.isCirculating(kind));
            await pool.changeBody(kind, { on: false });
            await waitUntil(() => !pool.model.isCirculating(kind));
            assert.equal((await pool.getBody(kind)).on, false);
        });
    }

    test('shows the pool as paused while the spa has the shared pump', async (context) => {
        const pool = await connectPool(context);
        await pool.changeBody('pool', { on: true });
        await pool.changeBody('spa', { on: true });
        assertIncludes(await pool.getBody('pool'), { paused: true, waterTempLive: false });
    });

    // 95 °F and 86 °F are whole degrees in both units.
    for (const unit of ['F', 'C']) {
        test(`heats to a setpoint and reads the water on a °${unit} panel`, async (context) => {
            const pool = await connectPool(context, { model: { unit } });
            pool.model.setBody('spa', { waterTemp: 86 });
            await pool.changeBody('spa', { on: true, heaterMode: 'heater', setpoint: 95 });
            assertIncludes(pool.model.getBody('spa'), { heaterMode: 'heater', setpoint: 95 });
            assertIncludes(await pool.waitForBody('spa', ({ waterTempLive, heating }) => waterTempLive && heating), {
                waterTemp: 86,
                setpoint: 95,
            });
        });
    }

    test('selects solar and then no heat', async (context) => {
        const pool = await connectPool(context, { model: { heatSources: ['heater', 'solar'] } });
        await pool.changeBody('pool', { heaterMode: 'solar', setpoint: 70 });
        assert.equal(pool.model.getBody('pool').heaterMode, 'solar');
        await pool.changeBody('pool', { heaterMode: 'off' });
        assert.equal(pool.model.getBody('pool').heaterMode, 'off');
    });

    if (hasColorLights) {
        test('sets a theme, which turns the light on', async (context) => {
            const pool = await connectPool(context);
            const light = await pool.getCircuit('Pool Light');
            await pool.changeCircuit({ targetId: light.id, colorTheme: light.colorThemes[2] });
            assertIncludes(pool.model.getCircuit('Pool Light'), { on: true, colorTheme: light.colorThemes[2] });
        });
    } else {
        test('offers no theme', async (context) => {
            const pool = await connectPool(context);
            assert.deepEqual(
                (await pool.getStatus()).circuits.flatMap(({ colorThemes }) => colorThemes),
                [],
            );
        });
    }

    test('logs its own commands once, and a change made at the panel as coming from the controller', async (context) => {
        const pool = await connectPool(context);
        await pool.changeBody('pool', { on: true });
        await pool.changeBody('spa', { on: true, heaterMode: 'heater', setpoint: 70 });
        pool.model.setCircuit('Waterfall', { on: true });
        await waitUntil(async () => (await pool.api.get('/activity'))[0].action === 'circuit.set');
        assert.deepEqual(
            (await pool.api.get('/activity')).map(({ source }) => source),
            ['controller', 'phone', 'phone'],
        );
    });
}

function defineAutomationTests(connectPool) {
    async function runScene(pool, name, valuesByKind) {
        const { bodies, circuits } = await pool.getStatus();
        const items = [
            ...bodies.map(({ id, kind }) => ({ targetType: 'body', targetId: id, ...valuesByKind[kind] })),
            { targetType: 'circuit', targetId: circuits.at(-1).id, ...valuesByKind.circuit },
        ];
        const scene = await pool.api.post('/scenes', { name, items });
        assertIncludes(await pool.api.post(`/scenes/${scene.id}/run`), { result: 'ok', failedNames: [] });
    }

    test('runs a scene that heats the spa', async (context) => {
        const pool = await connectPool(context);
        await runScene(pool, 'Soak', {
            pool: { on: false },
            spa: { on: true, heaterMode: 'heater', setpoint: 90 },
            circuit: { on: true },
        });
        await waitUntil(() => pool.model.isHeating('spa'));
        assert.equal(pool.countActiveCircuits(), 1);
    });

    test('runs an all-off scene without letting the paused pool resume', async (context) => {
        const pool = await connectPool(context);
        await pool.changeBody('pool', { on: true });
        await pool.changeBody('spa', { on: true });
        await runScene(pool, 'All off', { pool: { on: false }, spa: { on: false }, circuit: { on: false } });
        await waitUntil(() => pool.model.bodies.every(({ on }) => !on));
    });

    test('ends a heat run by itself and restores what it found', async (context) => {
        const pool = await connectPool(context);
        const { id: bodyId } = await pool.getBody('spa');
        const schedule = await pool.api.post('/heat-schedules', {
            bodyId,
            targetTemp: 90,
            readyBy: '19:00',
            days: [5],
            enabled: false,
        });
        await pool.api.post(`/heat-schedules/${schedule.id}/run`);
        await waitUntil(() => pool.model.isHeating('spa'));
        pool.model.setBody('spa', { waterTemp: 90 });
        await pool.waitForBody('spa', ({ heatRun }) => heatRun?.state === 'ready');
        pool.advanceClock(DAY_MS);
        await pool.waitForBody('spa', ({ heatRun }) => heatRun === null);
        await waitUntil(() => pool.model.bodies.every(({ on }) => !on));
        assert.equal(pool.model.getBody('spa').heaterMode, 'off');
    });
}

function defineFaultTests(connectPool) {
    test('refuses commands in service mode', async (context) => {
        const pool = await connectPool(context);
        pool.model.setServiceMode(true);
        await pool.waitForStatus(({ controller }) => controller.serviceMode);
        assertApiError(await pool.sendBodyCommand('pool', { on: true }), { status: 409, code: 'service_mode' });
    });

    test('reports freeze protection and does not fight it', async (context) => {
        const pool = await connectPool(context);
        pool.model.setAirTemp(30);
        await pool.waitForStatus(({ controller, bodies }) => controller.freezeProtection && bodies[0].on);
        assertApiError(await pool.sendBodyCommand('pool', { on: false }), { status: 409, code: 'freeze_protection' });
    });

    test('reports a dropped command as unanswered and does not send it later', async (context) => {
        const pool = await connectPool(context, { timing: { commandTimeoutMs: SHORT_COMMAND_TIMEOUT_MS } });
        pool.simulator.faults.dropCommands = true;
        const { body: command } = await pool.sendBodyCommand('pool', { on: true });
        assert.equal((await pool.waitForResult(command)).code, 'controller_timeout');
        // A write that was already on the wire must still meet the fault.
        await sleep(SHORT_COMMAND_TIMEOUT_MS);
        pool.simulator.faults.dropCommands = false;
        pool.model.setAirTemp(70);
        await pool.waitForStatus(({ controller }) => controller.airTemp === 70);
        assert.equal(pool.model.getBody('pool').on, false);
    });

    test('goes offline on a silent link and recovers', async (context) => {
        const pool = await connectPool(context, { timing: { requestTimeoutMs: 600 } });
        pool.simulator.faults.silent = true;
        await pool.waitForStatus(({ controller }) => controller.offlineReason === 'unreachable');
        pool.simulator.faults.silent = false;
        assert.equal((await pool.waitForStatus(({ controller }) => controller.online)).controller.offlineReason, null);
    });

    test('keeps its ids and takes commands again after a power cycle', async (context) => {
        const pool = await connectPool(context);
        const { id } = await pool.getBody('pool');
        await pool.simulator.powerOff();
        await pool.waitForStatus(({ controller }) => !controller.online);
        await pool.simulator.powerOn();
        await pool.waitForStatus(({ controller }) => controller.online);
        await pool.changeBody('pool', { on: true });
        assertIncludes(await pool.getBody('pool'), { id, on: true });
    });
}

/** Defines the behaviour that every family shows through the API, for each of `routes`. */
export function defineConformanceSuite({ title, routes = ['direct', 'tablet'], ...familyOptions }) {
    for (const route of routes) {
        describe(`${title}, ${route} route`, () => {
            const connectPool = startConformanceStack({ ...familyOptions, route });
            defineInventoryTests(connectPool, familyOptions);
            defineCommandTests(connectPool, familyOptions);
            defineAutomationTests(connectPool);
            defineFaultTests(connectPool);
        });
    }
}
