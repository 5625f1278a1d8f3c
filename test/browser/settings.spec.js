import {
    chooseNewPin,
    enterPin,
    fillFields,
    getButton,
    getHeading,
    getRadio,
    getRegion,
    getSwitch,
    getToast,
    openScreen,
    pressAndConfirm,
    pressButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ panel }) => openScreen(panel, 'Settings'));

test('°C shows on the dashboard, where each step is one that the controller holds', async ({
    household: { pool },
    panel,
}) => {
    await getRadio(panel, '°C').click();
    await openScreen(panel, 'Home');
    await expect(panel.getByText('Air 20°')).toBeVisible();
    await pressButton(panel, 'Increase Pool setpoint');
    await expect(panel.getByRole('group', { name: 'Pool setpoint' })).toHaveText('29.5°');
    await expect.poll(() => pool.model.getBody('pool').setpoint).toBe(85);
});

test('auto-lock and night dimming are saved as they are changed', async ({ household: { kiosk }, panel }) => {
    await getButton(panel, 'Decrease Auto-lock').click({ clickCount: 6 });
    await getSwitch(panel, 'Dim at night').click();
    await getButton(panel, 'Increase Dim from').click({ clickCount: 2 });
    await expect
        .poll(() => kiosk.api.get('/kiosk'))
        .toMatchObject({ autoLockMinutes: 1, dimEnabled: true, dimStartHour: 0 });
});

test('the owner PIN changes only when both entries match', async ({ household: { kiosk }, panel }) => {
    await pressButton(panel, 'Change owner PIN');
    await enterPin(panel, '1111');
    await enterPin(panel, '2222');
    await expect(panel.getByRole('dialog')).toContainText('The two PINs differ.');
    await chooseNewPin(panel, '3333');
    await expect(getToast(panel)).toHaveText('Owner PIN changed.');
    expect(await kiosk.api.post('/kiosk/pin', { pin: '3333' })).toMatchObject({ role: 'owner' });
});

test('renamed and hidden circuits change the dashboard', async ({ panel }) => {
    await pressButton(panel, /^Lights and features/);
    await getSwitch(panel, 'Show Cleaner').click();
    await pressButton(panel, 'Rename Waterfall');
    await fillFields(panel, { Name: 'Grotto' });
    await pressButton(panel, 'Save');
    await pressButton(panel.getByRole('dialog', { name: 'Lights and features' }), 'Close');
    await openScreen(panel, 'Home');
    await expect(getRegion(panel, 'Features').getByRole('switch')).toHaveText([/Grotto/, /Air Blower/, /Spa Jets/]);
});

test('switching controller shows the other pool’s equipment', async ({ stack, household, panel }) => {
    await stack.addPool(household.owner, { name: 'Cabin', model: { bodyKinds: ['spa'] } });
    await pressButton(panel, /^Switch controller/);
    await getRadio(panel, /^Cabin/).click();
    await openScreen(panel, 'Home');
    await expect(panel.getByText('Cabin')).toBeVisible();
    await expect(getSwitch(panel, 'Spa')).toBeEnabled();
    await expect(getRegion(panel, 'Pool')).toBeHidden();
});

test('Sign out unlinks the kiosk', async ({ household: { owner }, panel }) => {
    await pressAndConfirm(panel, 'Sign out');
    await expect(getHeading(panel, 'Sign in')).toBeVisible();
    await expect.poll(() => owner.api.get('/kiosks')).toEqual([]);
});
