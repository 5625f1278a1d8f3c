import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../common/durations.js';
import { assertIncludes } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();

function waitForEntries(owner, count) {
    return waitUntil(async () => {
        const entries = await owner.api.get('/activity');
        return entries.length === count && entries.every(({ result }) => result) && entries;
    });
}

async function switchCircuit({ owner, pool }, name) {
    await owner.api.post('/commands', { targetType: 'circuit', targetId: (await pool.getCircuit(name)).id, on: true });
}

test('the log names the guest who turned the heater on, also after the guest is removed', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const guest = await owner.api.post('/guests', { name: 'Pool service', role: 'service' });
    await (
        await kiosk.unlock(guest.pin)
    ).post('/commands', { targetType: 'body', targetId: (await pool.getBody('spa')).id, heaterMode: 'heater' });
    await owner.api.delete(`/guests/${guest.id}`);
    const [entry] = await waitForEntries(owner, 1);
    assertIncludes(entry, {
        actor: 'guest',
        source: 'kiosk',
        guestId: guest.id,
        guestName: 'Pool service',
        result: 'ok',
        detail: { kind: 'spa', changes: { heaterMode: 'heater' } },
    });
});

test('a command from the phone has the phone as its source', async () => {
    const household = await stack.createHousehold();
    await switchCircuit(household, 'Waterfall');
    assertIncludes((await waitForEntries(household.owner, 1))[0], { actor: 'owner', source: 'phone', deviceId: null });
});

test('a change made while the controller was unreachable is logged on its return', async () => {
    const { owner, pool } = await stack.createHousehold();
    await pool.simulator.powerOff();
    pool.model.setBody('spa', { heaterMode: 'heater' });
    await pool.simulator.powerOn();
    assertIncludes((await waitForEntries(owner, 1))[0], { actor: null, source: 'controller', action: 'body.set' });
});

test('pages run newest first without gaps or repeats', async () => {
    const household = await stack.createHousehold();
    const names = ['Waterfall', 'Spa Jets', 'Cleaner'];
    for (const name of names) {
        await switchCircuit(household, name);
    }
    const firstPage = await household.owner.api.get('/activity?limit=2');
    const secondPage = await household.owner.api.get(`/activity?limit=2&before=${firstPage.at(-1).id}`);
    assert.deepEqual(
        [...firstPage, ...secondPage].map(({ detail }) => detail.name),
        names.toReversed(),
    );
});

test('heatOnly leaves out circuits', async () => {
    const household = await stack.createHousehold();
    await switchCircuit(household, 'Waterfall');
    household.pool.model.setBody('spa', { setpoint: 99 });
    await waitForEntries(household.owner, 2);
    assert.deepEqual(
        (await household.owner.api.get('/activity?heatOnly=true')).map(({ action }) => action),
        ['body.set'],
    );
});

test('entries are kept for 90 days', async () => {
    const household = await stack.createHousehold();
    await switchCircuit(household, 'Waterfall');
    stack.clock.advance(2 * DAY_MS);
    await switchCircuit(household, 'Cleaner');
    await waitForEntries(household.owner, 2);
    stack.clock.advance(89 * DAY_MS);
    await stack.restartServer();
    assert.equal((await waitForEntries(household.owner, 1))[0].detail.name, 'Cleaner');
});
