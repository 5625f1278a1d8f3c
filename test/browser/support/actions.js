import { expect } from '@playwright/test';
import { OWNER_PIN } from '../../support/households.js';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getSwitch = (scope, name) => scope.getByRole('switch', { name, exact: true });
export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const getRegion = (scope, name) => scope.getByRole('region', { name, exact: true });
export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getToast = (page) => page.getByRole('status');
export const getLockTiles = (page) => page.getByTestId('lock-tile');

export function pressButton(scope, name) {
    return getButton(scope, name).click();
}

export function openScreen(page, name) {
    return pressButton(page.getByRole('navigation'), name);
}

/** Presses a button, then the button of the same name in the confirmation that it opens. */
export async function pressAndConfirm(page, name) {
    await pressButton(page, name);
    await pressButton(page.getByRole('dialog', { name: /\?$/ }), name);
}

export async function fillFields(page, valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await getField(page, label).fill(value);
    }
}

export async function enterPin(page, pin) {
    const dialog = page.getByRole('dialog');
    await expect(dialog.getByRole('img', { name: 'No digits entered' })).toBeVisible();
    for (const key of [...pin, 'Enter']) {
        await pressButton(dialog, key);
    }
}

export async function chooseNewPin(page, pin) {
    await enterPin(page, pin);
    await enterPin(page, pin);
}

export async function attemptUnlock(page, pin) {
    await pressButton(page, 'Unlock');
    await enterPin(page, pin);
}

export async function unlockKiosk(page, pin = OWNER_PIN) {
    await attemptUnlock(page, pin);
    await expect(getButton(page, 'Lock')).toBeVisible();
}

export async function signIn(page, { email, password }) {
    await fillFields(page, { 'E-mail': email, Password: password });
    await pressButton(page, 'Sign in');
}

/** Requests a code for `email` and enters it from the mail catcher. */
export async function enterMailedCode(page, mail, email) {
    await fillFields(page, { 'E-mail': email });
    await pressButton(page, 'Send code');
    await expect(getField(page, 'Code')).toBeVisible();
    await fillFields(page, { Code: mail.getLatestCode(email) });
}

export async function readIssuedPin(page) {
    const pin = await page.getByTestId('guest-pin').textContent();
    await pressButton(page, 'Done');
    return pin;
}

/** Adds a guest on the Guests screen and resolves to the PIN that it shows. */
export async function addGuest(page, name) {
    await openScreen(page, 'Guests');
    await pressButton(page, 'Add guest');
    await fillFields(page, { Name: name });
    await pressButton(page, 'Save');
    return readIssuedPin(page);
}

/** Waits until a switch shows `isOn` and the controller has confirmed it. */
export async function expectConfirmed(switchLocator, isOn) {
    await expect(switchLocator).toHaveAttribute('aria-busy', 'false');
    await expect(switchLocator).toBeChecked({ checked: isOn });
}

export function installClock(page) {
    return page.clock.install();
}
