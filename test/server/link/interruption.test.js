import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTROLLER_FAMILIES } from '../../../common/enums.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startLinkStack, waitForOnline, waitForSpaHeater } from './linkStack.js';
import { countPresses, cutLinkAtKey } from './panelKeys.js';

const stack = await startLinkStack();

async function switchCircuitOn({ owner, pool }, circuitName) {
    const { id } = await pool.getCircuit(circuitName);
    return (await stack.runCommand(owner, { targetType: 'circuit', targetId: id, on: true })).state;
}

/** Commands run in order, so anything replayed after the reconnect has arrived once a new command has completed. */
async function reconnectAndDrain(household) {
    await household.tablet.connect();
    await waitForOnline(household.pool);
    assert.equal(await switchCircuitOn(household, 'Air Blower'), 'ok');
}

for (const family of CONTROLLER_FAMILIES) {
    test(`${family}: a command cut short is reported as unanswered and is not sent again`, async () => {
        const household = await stack.createLinkedHousehold({ family });
        const { owner, pool, tablet } = household;
        const phone = await stack.connectLive(owner.token);
        const { id } = await pool.getCircuit('Waterfall');
        pool.simulator.faults.dropCommands = true;
        await owner.api.post('/commands', { targetType: 'circuit', targetId: id, on: true });

        tablet.disconnect();
        await phone.waitForEvent('command', ({ code }) => code === 'controller_timeout');
        await waitUntil(() => pool.simulator.getConnectionCount() === 0);
        pool.simulator.faults.dropCommands = false;
        await reconnectAndDrain(household);

        assert.equal(pool.model.getCircuit('Waterfall').on, false);
    });

    test(`${family}: a cut link closes every socket and is first reported as tablet_offline`, async () => {
        const { owner, pool, tablet } = await stack.createLinkedHousehold({ family });
        const phone = await stack.connectLive(owner.token);

        tablet.disconnect();

        const patch = await phone.waitForEvent('status:patch', ({ controller }) => controller?.online === false);
        assert.equal(patch.controller.offlineReason, 'tablet_offline');
        await waitUntil(() => tablet.getOpenSocketCount() === 0 && pool.simulator.getConnectionCount() === 0);
    });
}

test('a ProLogic toggle whose effect was never seen is not pressed again', async () => {
    const household = await stack.createLinkedHousehold({ family: 'familyB_legacy' });
    const { pool } = household;
    const waterfallKey = pool.simulator.panel.outputs[pool.model.circuits.indexOf(pool.model.getCircuit('Waterfall'))];
    cutLinkAtKey(household, (key) => key === waterfallKey);

    assert.equal(await switchCircuitOn(household, 'Waterfall'), 'timeout');
    await reconnectAndDrain(household);

    assert.equal(countPresses(pool, waterfallKey), 1);
    assert.equal((await pool.getCircuit('Waterfall')).on, true);
});

test('a ProLogic menu walk that is cut short is not resumed', async () => {
    const household = await stack.createLinkedHousehold({ family: 'familyB_legacy' });
    const { owner, pool } = household;
    const { id } = await waitForSpaHeater(pool);
    cutLinkAtKey(household, () => countPresses(pool, 'plus', 'minus') === 3);

    const command = { targetType: 'body', targetId: id, heaterMode: 'heater', setpoint: 80 };
    assert.equal((await stack.runCommand(owner, command)).state, 'timeout');
    await reconnectAndDrain(household);

    assert.equal(countPresses(pool, 'plus', 'minus'), 3);
    await waitUntil(async () => (await pool.getBody('spa')).setpoint === pool.model.getBody('spa').setpoint);
});
