// node-screenlogic shares no code with our driver, so it shows that the simulator speaks the real protocol.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { BodyIndex, HeatModes, LightCommands, UnitConnection } from 'node-screenlogic';
import { startScreenLogicSimulator } from '../../../dev/simulators/screenlogic/index.js';
import { LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { toRows } from '../intellicenter/driverHarness.js';

// The library subtracts 499 from circuit ids.
const SPA_CIRCUIT_NUMBER = 1;

async function connectClient(t, password) {
    const simulator = await startScreenLogicSimulator({ password });
    const client = new UnitConnection();
    t.after(async () => {
        await client.closeAsync();
        await simulator.stop();
    });
    client.netTimeout = 20_000;
    client.init('Pentair: 01-02-03', LOOPBACK_HOST, simulator.port, password);
    await client.connectAsync();
    return { model: simulator.model, client };
}

test('node-screenlogic logs in with a password', async (t) => {
    const { client } = await connectClient(t, '1234');
    assert.equal((await client.getVersionAsync()).version, 'POOL: 5.2 Build 738.0 Rel');
});

test('node-screenlogic reads the configuration', async (t) => {
    const { client } = await connectClient(t);
    const { degC, minSetPoint, maxSetPoint, circuitArray } = await client.equipment.getControllerConfigAsync();
    assert.deepEqual([degC, minSetPoint, maxSetPoint], [false, [40, 40], [104, 104]]);
    assert.deepEqual(toRows(circuitArray, 'circuitId', 'name', 'function', 'eggTimer'), [
        [1, 'Spa', 1, 720],
        [2, 'Pool Light', 16, 720],
        [3, 'Spa Light', 16, 720],
        [4, 'Path Lights', 7, 720],
        [5, 'Waterfall', 0, 720],
        [6, 'Pool', 2, 720],
        [7, 'Air Blower', 0, 720],
        [8, 'Spa Jets', 0, 720],
        [9, 'Cleaner', 5, 720],
    ]);
});

test('node-screenlogic reads the status', async (t) => {
    const { model, client } = await connectClient(t);
    model.setBody('spa', { on: true, heaterMode: 'heater' });
    const { panelMode, airTemp, bodies } = await client.equipment.getEquipmentStateAsync();
    assert.deepEqual([panelMode, airTemp], [1, 68]);
    assert.deepEqual(toRows(bodies, 'currentTemp', 'setPoint', 'heatMode', 'heatStatus'), [
        [78, 84, 0, 0],
        [85, 102, 3, 2],
    ]);
});

test('node-screenlogic heats the spa', async (t) => {
    const { model, client } = await connectClient(t);
    await client.bodies.setSetPointAsync(BodyIndex.SPA, 99);
    await client.bodies.setHeatModeAsync(BodyIndex.SPA, HeatModes.HEAT_MODE_HEATER);
    await client.circuits.setCircuitStateAsync(SPA_CIRCUIT_NUMBER, true);
    const { on, setpoint, heaterMode } = model.getBody('spa');
    assert.deepEqual([on, setpoint, heaterMode], [true, 99, 'heater']);
});

test('node-screenlogic sets a theme on every colour light', async (t) => {
    const { model, client } = await connectClient(t);
    await client.circuits.sendLightCommandAsync(LightCommands.LIGHT_CMD_COLOR_MODE_CARIBBEAN);
    assert.deepEqual(
        toRows(
            model.circuits.filter(({ on }) => on),
            'name',
            'colorTheme',
        ),
        [
            ['Pool Light', 'Caribbean'],
            ['Spa Light', 'Caribbean'],
        ],
    );
});

test('node-screenlogic receives a change made at the panel', async (t) => {
    const { model, client } = await connectClient(t);
    await client.addClientAsync();
    model.setAirTemp(55);
    const [{ airTemp }] = await once(client, 'equipmentState');
    // Closing a subscribed client leaves an unhandled rejection in the library.
    await client.removeClientAsync();
    assert.equal(airTemp, 55);
});
