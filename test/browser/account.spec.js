import { toHomeNetworkAddress } from '../../dev/nodeSockets.js';
import { startSimulatedTablet } from '../../dev/tabletLink.js';
import {
    chooseNewPin,
    fillFields,
    getButton,
    getField,
    getHeading,
    getRadio,
    getSwitch,
    getToast,
    openScreen,
    pressAndConfirm,
    pressButton,
    signIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createScene, createSchedule } from './support/records.js';

async function openAccountItem(phone, name) {
    await openScreen(phone, 'Account');
    await pressButton(phone, name);
}

test('unlinking a kiosk returns it to Sign-in and ends its token', async ({ household: { kiosk }, panel, phone }) => {
    await openAccountItem(phone, /^Wall panel.*Online/);
    await pressAndConfirm(phone, 'Unlink');
    await expect(getHeading(panel, 'Sign in')).toBeVisible();
    expect(await kiosk.api.send('GET', '/kiosk')).toMatchObject({ status: 401 });
});

test('the phone resets a kiosk’s owner PIN', async ({ household: { kiosk }, phone }) => {
    await openAccountItem(phone, /^Wall panel/);
    await pressButton(phone, 'Reset owner PIN');
    await chooseNewPin(phone, '8642');
    await expect(getToast(phone)).toHaveText('Owner PIN changed.');
    expect(await kiosk.api.post('/kiosk/pin', { pin: '8642' })).toMatchObject({ role: 'owner' });
});

test('a changed address is tested first and keeps the scenes', async ({ stack, household, phone }) => {
    await createScene(household);
    const movedSimulator = await stack.createSimulator();
    await household.pool.simulator.powerOff();
    await openAccountItem(phone, /^Back garden.*Offline/);
    await fillFields(phone, { Address: movedSimulator.address });
    await pressButton(phone, 'Test connection');
    await pressButton(phone, 'Save');
    await openScreen(phone, 'Home');
    await pressButton(phone, 'Run Evening soak');
    await expect.poll(() => movedSimulator.model.getCircuit('Waterfall').on).toBe(true);
});

test('a failed connection test says why and offers no Save', async ({ stack, phone }) => {
    const { address } = await stack.createSimulator({ family: 'familyA_gateway', quirks: { password: 'secret' } });
    await openAccountItem(phone, 'Add pool system');
    await pressButton(phone, /^Pentair EasyTouch/);
    await fillFields(phone, { Name: 'Cabin', Address: address, 'ScreenLogic password': 'wrong' });
    await pressButton(phone, 'Test connection');
    await expect(phone.getByRole('alert')).toContainText('It refused the password.');
    await expect(getButton(phone, 'Save')).toBeHidden();
});

test('a system that only a tablet can reach can be saved', async ({ stack, phone }) => {
    const address = toHomeNetworkAddress((await stack.createSimulator()).address);
    await openAccountItem(phone, 'Add pool system');
    await pressButton(phone, /^Pentair IntelliCenter/);
    await fillFields(phone, { Name: 'Cabin', Address: address, 'Time zone': 'los angeles' });
    await pressButton(phone, 'America/Los_Angeles');
    await pressButton(phone, 'Test connection');
    await expect(phone.getByRole('alert')).toContainText('Waiting for your wall tablet');
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('heading', { name: 'Cabin', level: 1 })).toBeVisible();
});

test('the phone tells an offline pool system from an offline wall tablet', async ({ stack, openDevice }) => {
    const { owner, pool, kiosk } = await stack.createHousehold({
        getAddress: toHomeNetworkAddress,
        waitsForOnline: false,
    });
    const tablet = await startSimulatedTablet({ serverUrl: stack.url, kioskToken: kiosk.token });
    const phone = await openDevice('phone', { token: owner.token });
    await expect(getSwitch(phone, 'Pool')).toBeEnabled();
    await pool.simulator.powerOff();
    await expect(phone.getByRole('alert')).toHaveText(/^Pool system offline since/);
    tablet.stop();
    await expect(phone.getByRole('alert')).toHaveText(/^The wall tablet is offline/);
});

test('Home switches between pool systems', async ({ stack, household, phone }) => {
    const cabin = await stack.addPool(household.owner, { name: 'Cabin' });
    await pressButton(phone, 'Switch pool system');
    await getRadio(phone, /^Cabin/).click();
    await getSwitch(phone, 'Spa').click();
    await expect.poll(() => cabin.model.getBody('spa').on).toBe(true);
    expect(household.pool.model.getBody('spa').on).toBe(false);
});

test('removing an unreachable system during a run warns that the heat may be on', async ({ household, phone }) => {
    const { owner, pool } = household;
    await owner.api.post(`/heat-schedules/${(await createSchedule(household)).id}/run`);
    await pool.simulator.powerOff();
    await openAccountItem(phone, /^Back garden.*Offline/);
    await pressAndConfirm(phone, 'Remove');
    await expect(phone.getByRole('dialog')).toContainText('Switch the heat off at the controller.');
    await pressButton(phone, 'OK');
    await openScreen(phone, 'Home');
    await expect(phone.getByText('Connect your pool')).toBeVisible();
});

test('a changed password works after signing out', async ({ household: { owner }, phone }) => {
    await openAccountItem(phone, 'Change password');
    await fillFields(phone, { 'Current password': owner.password, 'New password': 'a newer password' });
    await pressButton(phone, 'Save');
    await pressAndConfirm(phone, /^Sign out/);
    await signIn(phone, { email: owner.email, password: 'a newer password' });
    await expect(getSwitch(phone, 'Pool')).toBeEnabled();
});

test('deleting the account needs its password', async ({ stack, household: { owner }, phone }) => {
    await openAccountItem(phone, 'Delete account');
    await fillFields(phone, { Password: 'wrong password' });
    await pressButton(phone, 'Delete everything');
    await expect(phone.getByRole('alert')).toHaveText('Wrong password.');
    await fillFields(phone, { Password: owner.password });
    await pressButton(phone, 'Delete everything');
    await expect(getField(phone, 'E-mail')).toBeVisible();
    await expect.poll(() => stack.getActive().database.Account.count()).toBe(0);
});
