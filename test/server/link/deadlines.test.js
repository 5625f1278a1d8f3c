import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../common/durations.js';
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

test('a tablet is unlinked even if ending its heat runs never finishes', async (testContext) => {
    const { owner, kiosk } = await stack.createLinkedHousehold();
    testContext.mock.method(stack.getActive().services.heat, 'endAllRuns', () => new Promise(() => {}));

    assert.deepEqual(await owner.api.delete(`/kiosks/${kiosk.id}`), { heatLeftOn: ['Back garden'] });
    assert.deepEqual(await owner.api.get('/kiosks'), []);
});
