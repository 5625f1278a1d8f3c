import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../common/durations.js';
import { CONTROLLER_FAMILIES } from '../../../common/enums.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startLinkStack, waitForOfflineReason } from './linkStack.js';
import { countPresses, cutLinkAtKey } from './panelKeys.js';
import { getSpaState, HEAT_OFF, HEAT_ON, requestHeatRun, startHeatRun } from './spaHeat.js';

const stack = await startLinkStack();

async function cutLink({ pool, tablet }) {
    tablet.disconnect();
    await waitForOfflineReason(pool, 'tablet_offline');
}

function waitForHeatOff({ pool }) {
    return pool.waitForStatus(({ controller, bodies }) => {
        const { on, heaterMode, heatRun } = bodies.find(({ kind }) => kind === 'spa');
        return controller.online && !on && heaterMode === 'off' && !heatRun;
    });
}

for (const family of CONTROLLER_FAMILIES) {
    test(`${family}: a run that expires while the link is down ends when it returns`, async () => {
        const household = await stack.createLinkedHousehold({ family });
        await startHeatRun(household);
        await cutLink(household);
        stack.clock.advance(12 * HOUR_MS);
        assert.deepEqual(getSpaState(household), HEAT_ON);

        await household.tablet.connect();

        await waitForHeatOff(household);
        assert.deepEqual(getSpaState(household), HEAT_OFF);
    });
}

test('a ProLogic run cut during its opening menu walk leaves no heater on', async () => {
    const household = await stack.createLinkedHousehold({ family: 'familyB_legacy' });
    cutLinkAtKey(household, () => countPresses(household.pool, 'plus', 'minus') === 2);
    await requestHeatRun(household);
    await waitForOfflineReason(household.pool, 'tablet_offline');
    assert.equal(getSpaState(household).heaterMode, 'heater');
    stack.clock.advance(12 * HOUR_MS);

    await household.tablet.connect();

    await waitUntil(() => getSpaState(household).heaterMode === 'off');
    await waitForHeatOff(household);
    assert.deepEqual(getSpaState(household), HEAT_OFF);
});

test('a link that stays down during a run alerts the owner', async () => {
    const household = await stack.createLinkedHousehold();
    await startHeatRun(household);
    await cutLink(household);

    stack.clock.advance(30 * MINUTE_MS);

    const alert = await waitUntil(async () => (await household.owner.api.get('/alerts'))[0]);
    assert.equal(alert.controllerId, household.pool.id);
    assert.match(alert.message, /tablet/);
});
