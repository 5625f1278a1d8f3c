import {
    addGuest,
    chooseNewPin,
    enterMailedCode,
    expectConfirmed,
    fillFields,
    getButton,
    getField,
    getHeading,
    getRadio,
    getSwitch,
    pressButton,
    signIn,
    unlockKiosk,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a new owner gets from an empty database to a guest running the spa', async ({ stack, openDevice }) => {
    const credentials = { email: 'new-owner@lanai.test', password: 'a long password' };
    const simulator = await stack.createSimulator();

    const phone = await openDevice('phone');
    await pressButton(phone, 'Create an account');
    await enterMailedCode(phone, stack.mail, credentials.email);
    await fillFields(phone, { Password: credentials.password });
    await pressButton(phone, 'Create account');
    await pressButton(phone, 'Add pool system');
    await pressButton(phone, /^Pentair IntelliCenter/);
    await fillFields(phone, { Name: 'Back garden', Address: `http://${simulator.address}/` });
    await pressButton(phone, 'Test connection');
    await pressButton(phone, 'Save');
    await expect(getSwitch(phone, 'Spa')).toBeEnabled();
    const guestPin = await addGuest(phone, 'Neighbour');

    const kiosk = await openDevice('kiosk');
    await signIn(kiosk, credentials);
    await pressButton(kiosk, 'Subscribe');
    await pressButton(kiosk, /^Back garden Pentair IntelliCenter · Online/);
    await chooseNewPin(kiosk, '13579');
    await unlockKiosk(kiosk, guestPin);
    await getSwitch(kiosk, 'Spa').click();
    await expectConfirmed(getSwitch(kiosk, 'Spa'), true);
    expect(simulator.model.getBody('spa').on).toBe(true);
});

test('signing in offline asks for a connection', async ({ openDevice }) => {
    const page = await openDevice('kiosk');
    await expect(getField(page, 'E-mail')).toBeVisible();
    await page.context().setOffline(true);
    await signIn(page, { email: 'owner@lanai.test', password: 'a long password' });
    await expect(page.getByRole('alert')).toHaveText('Connect to the internet to sign in.');
});

test('a wrong password shows inline and can be corrected', async ({ stack, openDevice }) => {
    const { email, password } = await stack.createOwner();
    const page = await openDevice('kiosk');
    await signIn(page, { email: ` ${email.toUpperCase()} `, password: 'wrong password' });
    await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
    await fillFields(page, { Password: password });
    await page.keyboard.press('Enter');
    await expect(page.getByText('No pool system on this account; add it in the companion app')).toBeVisible();
});

test('a mailed code signs in without the password', async ({ stack, openDevice }) => {
    const { email } = await stack.createOwner();
    const page = await openDevice('phone');
    await pressButton(page, 'Use a code');
    await enterMailedCode(page, stack.mail, email);
    await pressButton(page, 'Sign in');
    await expect(getButton(page, 'Add pool system')).toBeVisible();
});

test('Forgot password sets a new password', async ({ stack, openDevice }) => {
    const { email } = await stack.createOwner();
    const page = await openDevice('kiosk');
    await pressButton(page, 'Forgot password');
    await enterMailedCode(page, stack.mail, email);
    await fillFields(page, { 'New password': 'a newer password' });
    await pressButton(page, 'Set password');
    await expect(getHeading(page, 'Choose your pool system')).toBeVisible();
    expect(await stack.anonymous.post('/auth/sign-in', { email, password: 'a newer password' })).toHaveProperty(
        'token',
    );
});

test('a tablet can sign in as a phone, which has no gate', async ({ stack, openDevice }) => {
    const owner = await stack.createOwner({ isSubscribed: false });
    const page = await openDevice('kiosk');
    await expect(getRadio(page, 'Wall panel')).toBeChecked();
    await getRadio(page, 'Phone').click();
    await signIn(page, owner);
    await expect(getButton(page, 'Account')).toBeVisible();
});
