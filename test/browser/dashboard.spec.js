import {
    expectConfirmed,
    getButton,
    getRadio,
    getRegion,
    getSwitch,
    getToast,
    installClock,
    openScreen,
    pressButton,
    unlockKiosk,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createGuest } from './support/records.js';
import { interceptLiveEvents, recordRequests } from './support/traffic.js';

/** Clicks `clickCount` times inside the page, so that a loaded machine cannot stretch the pauses between clicks. */
function clickQuickly(locator, clickCount) {
    return locator.evaluate(async (element, count) => {
        for (let index = 0; index < count; index += 1) {
            element.click();
            await Promise.resolve();
        }
    }, clickCount);
}

test('quick stepper taps send one setpoint', async ({ household: { pool }, panel }) => {
    const commands = recordRequests(panel, '/commands');
    await expect(getButton(panel, 'Increase Pool setpoint')).toBeEnabled();
    await clickQuickly(getButton(panel, 'Increase Pool setpoint'), 3);
    await expect.poll(() => pool.model.getBody('pool').setpoint).toBe(87);
    expect(commands.map(({ setpoint }) => setpoint)).toEqual([87]);
});

test('a setpoint is sent even if the panel is locked straight after the tap', async ({
    household: { pool },
    panel,
}) => {
    await pressButton(panel, 'Decrease Spa setpoint');
    await openScreen(panel, 'Lock');
    await expect.poll(() => pool.model.getBody('spa').setpoint).toBe(101);
});

test('the spa card says who turned the heat on', async ({ panel }) => {
    await getSwitch(panel, 'Spa').click();
    await getRadio(getRegion(panel, 'Spa'), 'Heater').click();
    await expect(getRegion(panel, 'Spa')).toContainText('Heating · Set by the owner');
});

test('the pool card says that the spa has paused it', async ({ panel }) => {
    await getSwitch(panel, 'Pool').click();
    await expect(getRegion(panel, 'Pool')).toContainText('78°');
    await getSwitch(panel, 'Spa').click();
    await expect(getRegion(panel, 'Pool')).toContainText(/Paused for the spa.*78°As of/);
});

test('a pool that cannot start while the spa runs says why', async ({ household, openKiosk }) => {
    function reportTimeout(eventName, payload) {
        if (eventName === 'command') {
            Object.assign(payload, { state: 'timeout', code: 'controller_timeout' });
        }
    }
    const page = await openKiosk({ beforeLoad: (newPage) => interceptLiveEvents(newPage, reportTimeout) });
    household.pool.model.setBody('spa', { on: true });
    await unlockKiosk(page);
    await expect(getSwitch(page, 'Spa')).toBeChecked();
    await getSwitch(page, 'Pool').click();
    await expect(getToast(page)).toHaveText(/^Pool system did not respond\. The spa is using the pump/);
});

test('choosing a theme turns the light on in that theme', async ({ household: { pool }, panel }) => {
    await pressButton(panel, 'Pool Light colour');
    await getRadio(panel, 'Caribbean').click();
    await expectConfirmed(getSwitch(panel, 'Pool Light'), true);
    await expect(getSwitch(panel, 'Pool Light')).toContainText('Caribbean');
    await expect.poll(() => pool.model.getCircuit('Pool Light').colorTheme).toBe('Caribbean');
});

test('a guest sees no prompt for empty scenes or schedules', async ({ household, openKiosk }) => {
    const { pin } = await createGuest(household);
    const page = await openKiosk();
    await Promise.all([
        page.waitForResponse(/\/scenes/),
        page.waitForResponse(/\/heat-schedules/),
        unlockKiosk(page, pin),
    ]);
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Lights', 'Features']);
});

test('an offline controller shows since when, and recovers', async ({ household: { pool }, panel }) => {
    await pool.simulator.powerOff();
    await expect(panel.getByText(/^Pool system offline since \d\d:\d\d$/)).toBeVisible();
    await expect(getSwitch(panel, 'Pool')).toBeDisabled();
    await pool.simulator.powerOn();
    await expect(getSwitch(panel, 'Pool')).toBeEnabled();
});

test('service mode shows a banner and disables the controls', async ({ household: { pool }, panel }) => {
    pool.model.setServiceMode(true);
    await expect(panel.getByRole('alert')).toContainText('Service mode');
    await expect(getSwitch(panel, 'Waterfall')).toBeDisabled();
});

test('freeze protection shows a banner and keeps its pump on', async ({ household: { pool }, panel }) => {
    pool.model.setAirTemp(0);
    await expect(panel.getByRole('alert')).toContainText('Freeze protection is on');
    await expect(panel.getByText('Air 0°')).toBeVisible();
    await expectConfirmed(getSwitch(panel, 'Pool'), true);
    await getSwitch(panel, 'Pool').click();
    await expect(getToast(panel)).toHaveText('Freeze protection is running this equipment.');
    await expect(getSwitch(panel, 'Pool')).toBeChecked();
});

test('slow work shows "Changing…" beyond the 10 s timeout', async ({ openKiosk }) => {
    function reportWorkInsteadOfSuccess(eventName, payload) {
        if (eventName === 'command') {
            Object.assign(payload, { state: 'working', timeoutMs: 90_000 });
        }
    }
    const page = await openKiosk({
        beforeLoad: (newPage) =>
            Promise.all([installClock(newPage), interceptLiveEvents(newPage, reportWorkInsteadOfSuccess)]),
    });
    await unlockKiosk(page);
    await getSwitch(page, 'Path Lights').click();
    await expect(getSwitch(page, 'Path Lights')).toContainText('Changing…');
    await page.clock.fastForward(11_000);
    await expect(getSwitch(page, 'Path Lights')).toContainText('Changing…');
    await expect(getToast(page)).toBeHidden();
});

test.describe('through a ScreenLogic gateway', () => {
    test.use({ poolOptions: { family: 'familyA_gateway' } });

    test('a theme is shown as applying to all colour lights', async ({ panel }) => {
        await pressButton(panel, 'Pool Light colour');
        await expect(panel.getByRole('dialog')).toContainText('applies to all colour lights');
        await getRadio(panel, 'Party').click();
        await expect(getSwitch(panel, 'Spa Light')).toContainText('Party');
    });
});
