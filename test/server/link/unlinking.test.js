import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLinkStack, waitForOfflineReason, waitForOnline } from './linkStack.js';
import { getSpaState, HEAT_OFF, HEAT_ON, startHeatRun } from './spaHeat.js';

const stack = await startLinkStack();

async function createHeatingHousehold() {
    const household = await stack.createLinkedHousehold();
    await startHeatRun(household);
    return household;
}

async function unlinkKiosk({ owner, kiosk }) {
    const { heatLeftOn } = await owner.api.delete(`/kiosks/${kiosk.id}`);
    assert.equal((await kiosk.api.send('GET', '/kiosk')).status, 401);
    return heatLeftOn;
}

test('unlinking the only tablet ends the heat run first', async () => {
    const household = await createHeatingHousehold();

    assert.deepEqual(await unlinkKiosk(household), []);

    assert.deepEqual(getSpaState(household), HEAT_OFF);
    await waitForOfflineReason(household.pool, 'tablet_offline');
});

test('signing out on the only tablet ends the heat run first', async () => {
    const household = await createHeatingHousehold();
    const ownerSession = await household.kiosk.unlock();

    assert.deepEqual(await ownerSession.post('/auth/sign-out'), { heatLeftOn: [] });

    assert.deepEqual(getSpaState(household), HEAT_OFF);
});

test('a lost tablet is unlinked, and the heat is reported as left on', async () => {
    const household = await createHeatingHousehold();
    household.tablet.disconnect();
    await waitForOfflineReason(household.pool, 'tablet_offline');

    assert.deepEqual(await unlinkKiosk(household), ['Back garden']);
});

test('a tablet is unlinked even if ending the run throws', async (testContext) => {
    const household = await createHeatingHousehold();
    testContext.mock.method(stack.getActive().services.heat, 'endAllRuns', () =>
        Promise.reject(new Error('Test failure')),
    );

    assert.deepEqual(await unlinkKiosk(household), ['Back garden']);
});

test('the run continues when a second tablet can take over', async () => {
    const household = await createHeatingHousehold();
    await stack.startTablet(await stack.linkKiosk(household.owner, household.pool));

    assert.deepEqual(await unlinkKiosk(household), []);

    await waitForOnline(household.pool);
    assert.deepEqual(getSpaState(household), HEAT_ON);
});

test('a second kiosk that offers no link does not keep the run going', async () => {
    const household = await createHeatingHousehold();
    await stack.connectLive((await stack.linkKiosk(household.owner, household.pool)).token);

    await unlinkKiosk(household);

    assert.deepEqual(getSpaState(household), HEAT_OFF);
});

test('unlinking a kiosk that carries nothing leaves the run alone', async () => {
    const { owner, pool } = await createHeatingHousehold();

    await unlinkKiosk({ owner, kiosk: await stack.linkKiosk(owner, pool) });

    assert.deepEqual(getSpaState({ pool }), HEAT_ON);
});

test('removing a controller ends the runs of other controllers that its tablet carries', async () => {
    const { owner, pool: firstPool } = await stack.createLinkedHousehold();
    const pool = await stack.addHomePool(owner, { name: 'Roof spa', waitsForOnline: true });
    await startHeatRun({ owner, pool });

    assert.deepEqual(await owner.api.delete(`/controllers/${firstPool.id}`), { heatLeftOn: [] });

    assert.deepEqual(getSpaState({ pool }), HEAT_OFF);
});
