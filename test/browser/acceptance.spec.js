import { COMMAND_TIMEOUT_MS } from '../../common/limits.js';
import {
    addGuest,
    attemptUnlock,
    enterPin,
    expectConfirmed,
    fillFields,
    getButton,
    getHeading,
    getLockTiles,
    getRegion,
    getSwitch,
    getToast,
    installClock,
    openScreen,
    pressAndConfirm,
    pressButton,
    unlockKiosk,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGuest, createScene, createSchedule } from './support/records.js';

test('acceptance 1: an account with no subscription sees only the Subscription gate', async ({ stack, openDevice }) => {
    const { token } = await stack.createOwner({ isSubscribed: false });
    const page = await openDevice('kiosk', { token });
    await expect(page.getByRole('button')).toHaveText(['Subscribe', 'Restore', 'Sign out']);
});

test('acceptance 2: the pool switch shows on, and the status confirms it', async ({ household, panel }) => {
    const poolSwitch = getSwitch(panel, 'Pool');
    await expect(poolSwitch).not.toBeChecked();
    await poolSwitch.click();
    expect(await poolSwitch.isChecked()).toBe(true);
    await expectConfirmed(poolSwitch, true);
    expect(household.pool.model.getBody('pool').on).toBe(true);
});

test('acceptance 3: a new guest’s PIN opens the Dashboard without Settings', async ({ panel }) => {
    const pin = await addGuest(panel, 'Neighbour');
    await openScreen(panel, 'Lock');
    await unlockKiosk(panel, pin);
    await expect(getSwitch(panel, 'Pool')).toBeEnabled();
    await expect(panel.getByRole('navigation').getByRole('button')).toHaveText(['Home', 'Lock']);
});

test('acceptance 4: a revoked guest’s PIN is no longer valid', async ({ household, panel }) => {
    const { pin } = await createGuest(household);
    await openScreen(panel, 'Guests');
    await pressButton(panel, /^Neighbour/);
    await pressAndConfirm(panel, 'Revoke');
    await expect(getButton(panel, /^Neighbour/)).toContainText('Revoked');
    await openScreen(panel, 'Lock');
    await attemptUnlock(panel, pin);
    await expect(panel.getByRole('dialog')).toContainText('Access code no longer valid.');
});

test('acceptance 5: five wrong PINs disable the pad for 60 s', async ({ openKiosk }) => {
    const page = await openKiosk({ beforeLoad: installClock });
    await pressButton(page, 'Unlock');
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
        await enterPin(page, '0000');
    }
    // The server's clock is not advanced, so a refetch of the kiosk would restart the countdown.
    await page.route('/kiosk', (route) => route.abort());
    const lockedAt = Date.now();
    await page.clock.setFixedTime(lockedAt);
    await enterPin(page, '0000');
    await expect(page.getByRole('dialog')).toContainText('Try again in 60 s.');

    await page.clock.setFixedTime(lockedAt + 59_000);
    await expect(page.getByRole('dialog')).toContainText('Try again in 1 s.');
    await expect(getButton(page, '1')).toBeDisabled();
    await page.clock.setFixedTime(lockedAt + 60_000);
    await expect(getButton(page, '1')).toBeEnabled();
});

test('acceptance 6: a lock-screen scene runs without a PIN and is logged as actor=lock', async ({
    household: { owner, pool },
    panel,
}) => {
    await openScreen(panel, 'Scenes');
    await pressButton(panel, 'Save current setup');
    await fillFields(panel, { Name: 'Evening soak' });
    await getSwitch(panel, 'Waterfall').click();
    await getSwitch(panel, 'Show on lock screen').click();
    await pressButton(panel, 'Save');
    await expect(getButton(panel, 'Save')).toBeHidden();
    await openScreen(panel, 'Lock');

    await pressButton(panel, /^Evening soak/);
    await expect.poll(() => pool.model.getCircuit('Waterfall').on).toBe(true);
    await expect(panel.getByRole('dialog')).toBeHidden();
    await expect
        .poll(() => owner.api.get('/activity'))
        .toContainEqual(expect.objectContaining({ action: 'scene.run', actor: 'lock', result: 'ok' }));
});

test('acceptance 7: turning a scene’s toggle off removes its tile', async ({ household, openKiosk }) => {
    await createScene(household, { showOnLock: true });
    const page = await openKiosk();
    await expect(getLockTiles(page)).toHaveCount(1);
    await unlockKiosk(page);
    await openScreen(page, 'Favourites');
    await getSwitch(page, 'Evening soak').click();
    await expectConfirmed(getSwitch(page, 'Evening soak'), false);
    await openScreen(page, 'Lock');
    await expect(getButton(page, 'Unlock')).toBeVisible();
    await expect(getLockTiles(page)).toHaveCount(0);
});

test('acceptance 8: the spa setpoint stays at 104 °F on +', async ({ household: { pool }, panel }) => {
    const stepper = panel.getByRole('group', { name: 'Spa setpoint' });
    pool.model.setBody('spa', { setpoint: 104 });
    await expect(stepper).toHaveText('104°');
    await pressButton(panel, 'Increase Spa setpoint');
    expect(await stepper.textContent()).toBe('104°');
});

test('acceptance 9: a schedule edited on the phone shows on the kiosk within 2 s', async ({
    household,
    panel,
    phone,
}) => {
    await createSchedule(household);
    await expect(getRegion(panel, 'Smart heat')).toContainText(/by \w+\s19:00/);
    await openScreen(phone, 'Heat');
    await pressButton(phone, /^Spa 102°/);
    await fillFields(phone, { 'Ready by': '20:15' });
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('dialog')).toBeHidden();
    await expect(getRegion(panel, 'Smart heat')).toContainText(/by \w+\s20:15/, { timeout: 2000 });
});

test('acceptance 10: losing the network shows a red banner and disables the controls', async ({ panel }) => {
    await expect(getSwitch(panel, 'Pool')).toBeEnabled();
    await panel.context().setOffline(true);
    await expect(panel.getByRole('alert')).toContainText('No connection');
    await expect(panel.getByRole('alert')).toHaveCSS('background-color', 'rgb(198, 40, 40)');
    await expect(getSwitch(panel, 'Pool')).toBeDisabled();
    for (const role of ['switch', 'radio', 'button']) {
        await expect(panel.getByRole('main').getByRole(role, { disabled: false })).toHaveCount(0);
    }
});

test('acceptance 11: Scenes on a new account shows "Create one" and no items', async ({ panel }) => {
    await openScreen(panel, 'Scenes');
    await expect(getHeading(panel, 'Scenes')).toBeVisible();
    await expect(panel.getByRole('main').getByRole('button')).toHaveText(['Save current setup', 'Create one']);
});

test('acceptance 12: a dropped command reverts after 10 s with an error toast', async ({ household, panel }) => {
    household.pool.simulator.faults.dropCommands = true;
    const lightSwitch = getSwitch(panel, 'Path Lights');
    const pressedAt = Date.now();
    await lightSwitch.click();
    await expect(lightSwitch).toBeChecked();
    await expect(getToast(panel)).toHaveText('Pool system did not respond.');
    await expect(lightSwitch).not.toBeChecked();
    expect(Date.now() - pressedAt).toBeGreaterThanOrEqual(COMMAND_TIMEOUT_MS);
});
