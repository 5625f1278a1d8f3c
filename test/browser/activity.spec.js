import { ACTIVITY_PAGE_SIZE } from '../../common/limits.js';
import { getButton, getRadio, getRegion, openScreen, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGuest } from './support/records.js';

async function openActivityLog(phone) {
    await openScreen(phone, 'Account');
    await pressButton(phone, /^Activity/);
    return getRegion(phone, 'Who changed what');
}

test('the log says who turned the heater on', async ({ household, phone }) => {
    const { pool, kiosk } = household;
    const guestApi = await kiosk.unlock((await createGuest(household)).pin);
    await guestApi.post('/commands', {
        targetType: 'body',
        targetId: (await pool.getBody('spa')).id,
        heaterMode: 'heater',
    });
    pool.model.setCircuit('Waterfall', { on: true });

    const log = await openActivityLog(phone);
    await expect(log).toContainText(/Waterfall turned on.*At the controller/);
    await getRadio(phone, 'Heat only').click();
    await expect(log).toContainText(/Spa heater turned on.*Neighbour at Wall panel/);
    await expect(log).not.toContainText('Waterfall');
});

test('Show older loads the next page', async ({ stack, household: { owner, pool }, phone }) => {
    const entries = Array.from({ length: ACTIVITY_PAGE_SIZE.default + 1 }, (_, index) => ({
        accountId: owner.id,
        controllerId: pool.id,
        source: 'controller',
        action: 'circuit.set',
        detail: { name: `Jet ${index}`, changes: { on: true } },
        result: 'ok',
        affectsHeat: false,
        at: new Date(),
    }));
    await stack.getActive().database.CommandLog.bulkCreate(entries);

    const log = await openActivityLog(phone);
    await getButton(log, 'Show older').dispatchEvent('click');
    await expect(log).toContainText('Jet 0 turned on');
    await expect(getButton(log, 'Show older')).toBeHidden();
});
