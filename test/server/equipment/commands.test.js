import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();

async function sendToSpa({ owner, pool }, changes) {
    return owner.api.send('POST', '/commands', {
        targetType: 'body',
        targetId: (await pool.getBody('spa')).id,
        ...changes,
    });
}

test('a second client gets the confirming patch and then the result', async () => {
    const household = await stack.createHousehold();
    const kioskLive = await stack.connectLive(household.kiosk.token);
    assert.equal((await sendToSpa(household, { on: true, requestId: 'request-1' })).status, 202);
    assertIncludes(await kioskLive.waitForEvent('command'), { requestId: 'request-1', state: 'ok' });
    const patchIndex = kioskLive.events.findIndex(
        ({ name, payload }) => name === 'status:patch' && payload.bodies?.[0].on,
    );
    assert.ok(patchIndex !== -1 && patchIndex < kioskLive.events.findIndex(({ name }) => name === 'command'));
});

for (const [unit, requested, expected] of [
    ['F', 120, 104],
    ['F', -5, 40],
    ['F', 99.6, 100],
    ['C', 100, 100.4],
    ['C', 500, 104],
]) {
    test(`a setpoint of ${requested} °F reaches a °${unit} controller as ${expected} °F`, async () => {
        const household = await stack.createHousehold({ model: { unit } });
        const phoneLive = await stack.connectLive(household.owner.token);
        await sendToSpa(household, { setpoint: requested });
        await phoneLive.waitForEvent('command');
        assert.equal(household.pool.model.getBody('spa').setpoint, expected);
    });
}

for (const [changes, expectedError] of [
    [{}, { code: 'change_required' }],
    [{ heaterMode: 'solar' }, { code: 'change_unsupported', field: 'heaterMode' }],
    [{ colorTheme: 'Blue' }, { code: 'change_unsupported', field: 'colorTheme' }],
    [{ on: 'toggle' }, { code: 'invalid_input', field: 'on' }],
]) {
    test(`a spa with a gas heater refuses ${JSON.stringify(changes)}`, async () => {
        assertApiError(await sendToSpa(await stack.createHousehold(), changes), { status: 400, ...expectedError });
    });
}

test('a command for an offline controller is refused, logged and never replayed', async () => {
    const household = await stack.createHousehold();
    const { owner, pool } = household;
    await pool.simulator.powerOff();
    await pool.waitForStatus(({ controller }) => !controller.online);
    assertApiError(await sendToSpa(household, { on: true }), { status: 409, code: 'controller_offline' });
    assert.equal((await owner.api.get('/activity'))[0].result, 'failed');
    await pool.simulator.powerOn();
    await pool.waitForStatus(({ controller }) => controller.online);
    await sendToSpa(household, { setpoint: 90 });
    await waitUntil(() => pool.model.getBody('spa').setpoint === 90);
    assert.equal(pool.model.getBody('spa').on, false);
});

test('a guest cannot switch a hidden circuit', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const { id: targetId } = await pool.getCircuit('Cleaner');
    await owner.api.patch(`/circuits/${targetId}`, { hidden: true });
    const session = await kiosk.unlock((await owner.api.post('/guests', { name: 'Visitor', role: 'guest' })).pin);
    assertApiError(await session.send('POST', '/commands', { targetType: 'circuit', targetId, on: true }), {
        status: 403,
    });
});

test("a kiosk session cannot command the account's other controller", async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const { id: targetId } = await (await stack.addPool(owner)).getBody('spa');
    const response = await (await kiosk.unlock()).send('POST', '/commands', { targetType: 'body', targetId, on: true });
    assertApiError(response, { status: 404 });
});

test('a clean shutdown lets a command in progress finish', async () => {
    const household = await stack.createHousehold();
    household.pool.simulator.faults.responseDelayMs = 100;
    await sendToSpa(household, { on: true });
    await stack.restartServer();
    assert.equal((await household.owner.api.get('/activity')).at(-1).result, 'ok');
});
