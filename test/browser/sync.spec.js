import {
    addGuest,
    fillFields,
    getButton,
    getSwitch,
    openScreen,
    pressAndConfirm,
    pressButton,
    unlockKiosk,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGuest, createSchedule } from './support/records.js';

test('equipment syncs both ways', async ({ panel, phone }) => {
    await getSwitch(phone, 'Spa').click();
    await expect(getSwitch(panel, 'Spa')).toBeChecked();
    await getSwitch(panel, 'Waterfall').click();
    await expect(getSwitch(phone, 'Waterfall')).toBeChecked();
});

test('scenes sync both ways', async ({ panel, phone }) => {
    await Promise.all([openScreen(panel, 'Scenes'), openScreen(phone, 'Scenes')]);
    await pressButton(phone, 'Save current setup');
    await fillFields(phone, { Name: 'Pool party' });
    await pressButton(phone, 'Save');
    await expect(getButton(phone, /^Pool party/)).toBeVisible();
    await pressButton(panel, /^Pool party/);
    await pressAndConfirm(panel, 'Delete');
    await expect(getButton(phone, 'Create one')).toBeVisible();
});

test('schedules sync both ways', async ({ household, panel, phone }) => {
    await createSchedule(household);
    await Promise.all([openScreen(panel, 'Smart heat'), openScreen(phone, 'Heat')]);
    await getSwitch(panel, 'Spa 102° by 19:00').click();
    await expect(getSwitch(phone, 'Spa 102° by 19:00')).not.toBeChecked();
    await getSwitch(phone, 'Spa 102° by 19:00').click();
    await expect(getSwitch(panel, 'Spa 102° by 19:00')).toBeChecked();
});

test('guests sync both ways', async ({ panel, phone }) => {
    await openScreen(phone, 'Guests');
    await addGuest(panel, 'Neighbour');
    await expect(getButton(phone, /^Neighbour/)).toBeVisible();
    await addGuest(phone, 'Babysitter');
    await expect(getButton(panel, /^Babysitter/)).toBeVisible();
});

test('favourites sync both ways', async ({ panel, phone }) => {
    await openScreen(panel, 'Favourites');
    await openScreen(phone, 'Account');
    await pressButton(phone, /^Favourites/);
    await getSwitch(phone, 'Waterfall').click();
    await expect(getButton(panel, 'Reorder Waterfall')).toBeVisible();
    await getSwitch(panel, 'Cleaner').click();
    await expect(phone.getByText('2 of 12')).toBeVisible();
    await expect(getSwitch(phone, 'Cleaner')).toBeChecked();
});

test('revoking a guest on the phone locks their open session', async ({ household, openKiosk, phone }) => {
    const { pin } = await createGuest(household);
    const kiosk = await openKiosk();
    await unlockKiosk(kiosk, pin);
    await openScreen(phone, 'Guests');
    await pressButton(phone, /^Neighbour.*Last used/);
    await pressAndConfirm(phone, 'Revoke');
    await expect(getButton(kiosk, 'Unlock')).toBeVisible();
});
