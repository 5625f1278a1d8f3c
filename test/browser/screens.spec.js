// Set SCREENSHOT_DIRECTORY to also save a picture of each screen at each size.
import {
    enterMailedCode,
    enterPin,
    fillFields,
    getButton,
    getField,
    getHeading,
    getRadio,
    getRegion,
    openScreen,
    pressButton,
    signIn,
    unlockKiosk,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createSchedule } from './support/records.js';
import { SAMPLE_HOUSEHOLDS } from './support/sampleHouseholds.js';
import { createScreenAuditor, findAxeViolations, findLayoutProblems } from './support/screenAudit.js';

test.describe.configure({ timeout: 300_000 });

const HEAT_SCREEN_NAMES = { kiosk: 'Smart heat', phone: 'Heat' };

/** Audits Scenes, Smart heat and Guests, with the first item's editor open if there is one. */
async function auditListScreens(page, deviceMode, sampleName) {
    const auditScreen = createScreenAuditor(page, deviceMode);
    for (const [name, label] of Object.entries({
        scenes: 'Scenes',
        heat: HEAT_SCREEN_NAMES[deviceMode],
        guests: 'Guests',
    })) {
        const heading = page.getByRole('heading', { name: label, level: 1 });
        await openScreen(page, label);
        await expect(heading).toBeVisible();
        if (sampleName === 'empty' || deviceMode === 'phone') {
            await auditScreen(`${sampleName}-${name}`, heading);
        }
        if (sampleName !== 'empty') {
            await page.getByRole('group').getByRole('button').first().click();
            await auditScreen(`${sampleName}-${name}-editor`, getButton(page, 'Save'));
            await pressButton(page, deviceMode === 'phone' ? 'Close' : 'Cancel');
        }
    }
}

/** Audits the dialog that each of `buttonsByName` opens. */
async function auditDialogs(page, deviceMode, buttonsByName) {
    for (const [name, buttonName] of Object.entries(buttonsByName)) {
        await pressButton(page, buttonName);
        await createScreenAuditor(page, deviceMode)(`dialog-${name}`, page.getByRole('dialog'));
        await page.keyboard.press('Escape');
    }
}

for (const [sampleName, { poolOptions, populate }] of Object.entries(SAMPLE_HOUSEHOLDS)) {
    test.describe(`${sampleName} household`, () => {
        test.use({ poolOptions });
        test.beforeEach(({ stack, household }) => populate(household, stack.getActive().database));

        test('every kiosk screen is accessible and unclipped', async ({ openKiosk }) => {
            const page = await openKiosk();
            const auditScreen = createScreenAuditor(page, 'kiosk');
            await auditScreen(`${sampleName}-lock`, getRegion(page, 'Pool'));
            await unlockKiosk(page);
            await auditScreen(`${sampleName}-home`, getRegion(page, sampleName === 'empty' ? 'Scenes' : 'Smart heat'));
            await auditListScreens(page, 'kiosk', sampleName);
            for (const name of ['Favourites', 'Activity', 'Settings']) {
                await openScreen(page, name);
                await auditScreen(`${sampleName}-${name.toLowerCase()}`, getHeading(page, name));
            }
            await openScreen(page, 'Home');
            await page.context().setOffline(true);
            await auditScreen(`${sampleName}-home-offline`, page.getByRole('alert'));
            await openScreen(page, 'Lock');
            await auditScreen(`${sampleName}-lock-offline`, getButton(page, 'Unlock'));
        });

        test('every phone screen is accessible and unclipped', async ({ phone }) => {
            const auditScreen = createScreenAuditor(phone, 'phone');
            await auditScreen(`${sampleName}-home`, getRegion(phone, 'Pool'));
            await auditListScreens(phone, 'phone', sampleName);
            await openScreen(phone, 'Account');
            await auditScreen(`${sampleName}-account`, getRegion(phone, 'Wall panels'));
            for (const [name, secondView] of Object.entries({ Favourites: 'Order', Activity: 'Temperatures' })) {
                await pressButton(phone, new RegExp(`^${name}`));
                await auditScreen(`${sampleName}-${name.toLowerCase()}`, getHeading(phone, name));
                await getRadio(phone, secondView).click();
                await auditScreen(`${sampleName}-${secondView.toLowerCase()}`, getHeading(phone, name));
                await pressButton(phone, 'Back');
            }
            await openScreen(phone, 'Home');
            await phone.context().setOffline(true);
            await auditScreen(`${sampleName}-home-offline`, phone.getByRole('alert'));
        });
    });
}

for (const deviceMode of ['kiosk', 'phone']) {
    test(`the ${deviceMode} sign-in screens are accessible and unclipped`, async ({ stack, openDevice }) => {
        const page = await openDevice(deviceMode);
        const auditScreen = createScreenAuditor(page, deviceMode);
        await auditScreen('sign-in', getField(page, 'Password'));
        await pressButton(page, 'Create an account');
        await enterMailedCode(page, stack.mail, `new-${deviceMode}-${Date.now()}@lanai.test`);
        await pressButton(page, 'Create account');
        await auditScreen('sign-up', page.getByText('Enter your password.'));
    });
}

test('banners and alerts leave Home accessible and unclipped', async ({
    stack,
    household: { owner, pool },
    panel,
    phone,
}) => {
    const alert = { kind: 'heat_failed', title: 'Spa heating failed', message: 'The water is not warming.' };
    await pool.simulator.powerOff();
    for (const [deviceMode, page] of Object.entries({ kiosk: panel, phone })) {
        await stack.getActive().services.alerts.raiseAlert({ accountId: owner.id, controllerId: pool.id, ...alert });
        await createScreenAuditor(page, deviceMode)('banners', page.getByText('Pool system offline since'));
        await auditDialogs(page, deviceMode, { 'unread-alerts': 'View' });
    }
});

test('the gate and System link are accessible and unclipped', async ({ stack, openDevice }) => {
    const owner = await stack.createOwner({ isSubscribed: false });
    const page = await openDevice('kiosk');
    const auditScreen = createScreenAuditor(page, 'kiosk');
    await signIn(page, owner);
    await auditScreen('gate', getButton(page, 'Subscribe'));
    await pressButton(page, 'Subscribe');
    await auditScreen('link-empty', getButton(page, 'Retry'));
    await stack.addPool(owner);
    await auditScreen('link', getButton(page, /^Back garden/));
    await auditDialogs(page, 'kiosk', { 'new-pin': /^Back garden/ });
});

test('every kiosk dialog is accessible and unclipped', async ({ household, openKiosk }) => {
    const page = await openKiosk();
    const auditScreen = createScreenAuditor(page, 'kiosk');
    await createSchedule(household);
    await pressButton(page, 'Unlock');
    await pressButton(page, 'Forgot PIN');
    await auditScreen('dialog-forgot-pin', getField(page, 'Account password'));
    await pressButton(page, 'Cancel');
    await enterPin(page, '0000');
    await auditScreen('dialog-pin', page.getByText('Wrong PIN.'));
    await enterPin(page, household.kiosk.ownerPin);
    await auditDialogs(page, 'kiosk', { theme: 'Pool Light colour', heat: /^Spa 102°/ });
    await openScreen(page, 'Settings');
    await auditDialogs(page, 'kiosk', { 'switch-controller': /^Switch controller/, circuits: /^Lights and features/ });
    await openScreen(page, 'Guests');
    await pressButton(page, 'Add guest');
    await fillFields(page, { Name: 'Neighbour' });
    await auditDialogs(page, 'kiosk', { discard: 'Cancel', 'guest-pin': 'Save' });
});

test('every phone sheet is accessible and unclipped', async ({ phone }) => {
    await auditDialogs(phone, 'phone', { theme: 'Pool Light colour' });
    await openScreen(phone, 'Account');
    await auditDialogs(phone, 'phone', {
        circuits: /^Lights and features/,
        system: /^Back garden/,
        alerts: 'Recent alerts',
        password: 'Change password',
        'delete-account': 'Delete account',
    });
    await getRegion(phone, 'Wall panels').getByRole('button').click();
    await createScreenAuditor(phone, 'phone')('dialog-kiosk', getButton(phone, 'Unlink'));
    await auditDialogs(phone, 'phone', { 'new-pin': 'Reset owner PIN', unlink: 'Unlink' });
});

test('the phone’s first run is accessible and unclipped', async ({ stack, openDevice }) => {
    const { token } = await stack.createOwner();
    const page = await openDevice('phone', { token });
    const auditScreen = createScreenAuditor(page, 'phone');
    const { address } = await stack.createSimulator();
    await auditScreen('first-run', page.getByText('Connect your pool'));
    await pressButton(page, 'Add pool system');
    await auditScreen('products', getButton(page, /^Pentair IntelliCenter/));
    await pressButton(page, /^Hayward ProLogic/);
    await fillFields(page, { Address: 'rs485://' });
    await auditScreen('dialog-prologic', page.getByText('Installed outputs'));
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await pressButton(page, /^Pentair IntelliCenter/);
    await fillFields(page, { Name: 'Back garden', Address: address });
    await pressButton(page, 'Test connection');
    await auditScreen('dialog-test-result', page.getByText('Found your pool system'));
});

test('the audit reports a small target, clipped text and a missing label', async ({ page }) => {
    await page.setContent(`
        <div id="root">
            <button>OK</button>
            <div style="height: 4px; overflow: hidden"><div>Long text</div></div>
            <input style="width: 60px; height: 60px" />
        </div>`);
    expect(await findLayoutProblems(page)).toEqual(['Target too small: OK', 'Clipped: Long text']);
    expect(await findAxeViolations(page)).toContainEqual(expect.stringMatching(/^label:/));
});
