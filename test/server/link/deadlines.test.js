import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../common/durations.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startLinkStack, waitForOnline } from './linkStack.js';

const stack = await startLinkStack({
    sessionTiming: { minReconnectDelayMs: HOUR_MS, maxReconnectDelayMs: HOUR_MS },
    handedIn: { timing: { heatEndTimeoutMs: 50 } },
});

test('a session skips its backoff delay when a tablet appears', async () => {
    const { pool, kiosk } = await stack.createWaitingHousehold();

    await stack.startTablet(kiosk);

    assert.equal((await waitForOnline(pool)).controller.route, 'tablet');
});

test('a tablet is unlinked when ending its heat runs exceeds the timeout', async (testContext) => {
    const { owner, kiosk } = await stack.createLinkedHousehold();
    const waitUntilUnlinked = () => waitUntil(async () => (await owner.api.get('/kiosks')).length === 0);
    testContext.mock.method(stack.getActive().services.heat, 'endAllRuns', waitUntilUnlinked);

    assert.deepEqual(await owner.api.delete(`/kiosks/${kiosk.id}`), { heatLeftOn: ['Back garden'] });
    assert.deepEqual(await owner.api.get('/kiosks'), []);
});
