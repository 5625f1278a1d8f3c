import {
    attemptUnlock,
    fillFields,
    getButton,
    getToast,
    openScreen,
    pressAndConfirm,
    pressButton,
    readIssuedPin,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGuest } from './support/records.js';

test('a regenerated PIN can be copied and unlocks the panel', async ({ household, phone }) => {
    await createGuest(household);
    await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openScreen(phone, 'Guests');
    await pressButton(phone, /^Neighbour/);
    await pressAndConfirm(phone, 'New PIN');
    await pressButton(phone, 'Copy');
    await expect(getToast(phone)).toHaveText('PIN copied.');
    const pin = await readIssuedPin(phone);
    expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(pin);
    expect(await household.kiosk.api.post('/kiosk/pin', { pin })).toMatchObject({ guestName: 'Neighbour' });
});

test('a last day before the first day is refused', async ({ phone }) => {
    await openScreen(phone, 'Guests');
    await pressButton(phone, 'Create one');
    await fillFields(phone, {
        Name: 'Neighbour',
        'First day (optional)': '2099/6/5',
        'Last day (optional)': '20990604',
    });
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('alert')).toHaveText('The last day cannot be before the first day.');
});

test('a PIN does not work before its first day', async ({ household, panel }) => {
    const { pin } = await createGuest(household);
    await openScreen(panel, 'Guests');
    await pressButton(panel, /^Neighbour/);
    await fillFields(panel, { 'First day (optional)': '2099-06-05' });
    await pressButton(panel, 'Save');
    await expect(getButton(panel, 'Save')).toBeHidden();
    await expect(getButton(panel, /^Neighbour/)).toContainText('Starts 5 Jun 2099');
    await openScreen(panel, 'Lock');
    await attemptUnlock(panel, pin);
    await expect(panel.getByRole('dialog')).toContainText('Access code not valid yet.');
});

test.describe('a new PIN on the kiosk', () => {
    test.beforeEach(async ({ panel }) => {
        await openScreen(panel, 'Guests');
        await pressButton(panel, 'Add guest');
        await fillFields(panel, { Name: 'Neighbour' });
        await pressButton(panel, 'Save');
        await expect(panel.getByTestId('guest-pin')).toBeVisible();
    });

    test('stays on screen after a touch beside its dialog', async ({ panel }) => {
        await panel.mouse.click(20, 20);
        expect(await readIssuedPin(panel)).toMatch(/^\d{6}$/);
    });

    test('leaves the clipboard when the panel locks', async ({ panel }) => {
        const readClipboard = () => panel.evaluate(() => navigator.clipboard.readText());
        await panel.context().grantPermissions(['clipboard-read', 'clipboard-write']);
        await pressButton(panel, 'Copy');
        await expect.poll(readClipboard).toBe(await readIssuedPin(panel));
        await openScreen(panel, 'Lock');
        await expect.poll(readClipboard).toBe(' ');
    });
});
