import { MINUTE_MS } from '../../common/durations.js';
import { OWNER_PIN } from '../support/households.js';
import {
    attemptUnlock,
    fillFields,
    getButton,
    getLockTiles,
    getRegion,
    getSwitch,
    getToast,
    installClock,
    openScreen,
    pressButton,
    unlockKiosk,
} from './support/actions.js';
import { VIEWPORTS } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { addCircuitFavourites, createGuest, createSchedule } from './support/records.js';
import { interceptLiveEvents, recordRequests } from './support/traffic.js';

const LIVE_TEXT_COLOR = 'rgb(255, 255, 255)';
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a device tile shows a spinner, then a tick', async ({ household, openKiosk }) => {
    await addCircuitFavourites(household, ['Waterfall']);
    const page = await openKiosk();
    const heldRoutes = [];
    await page.route('/lock/run', (route) => heldRoutes.push(route));
    await getLockTiles(page).click();
    await expect(page.getByRole('progressbar', { name: 'Running…' })).toBeVisible();
    await expect.poll(() => heldRoutes.length).toBe(1);
    await Promise.all([page.getByRole('img', { name: 'Done' }).waitFor(), heldRoutes[0].continue()]);
    expect(household.pool.model.getCircuit('Waterfall').on).toBe(true);
});

test('a tile whose run fails reverts with an error toast', async ({ household, openKiosk }) => {
    await addCircuitFavourites(household, ['Waterfall']);
    const page = await openKiosk();
    await page.route('/lock/run', (route) =>
        route.fulfill({ json: { result: 'timeout', code: 'controller_timeout' } }),
    );
    await getLockTiles(page).click();
    await expect(getToast(page)).toHaveText('Pool system did not respond.');
    await expect(getLockTiles(page)).not.toBeChecked();
});

test('a heat tile starts heating, and a second tap stops it', async ({ household, openKiosk }) => {
    await createSchedule(household, { showOnLock: true });
    const page = await openKiosk();
    await getLockTiles(page).click();
    await expect(getRegion(page, 'Spa')).toContainText('Heating');
    await expect(page.getByRole('progressbar', { name: 'Heating progress' })).toBeVisible();
    await expect(getLockTiles(page)).toHaveAttribute('aria-busy', 'false');
    await getLockTiles(page).click();
    await expect(getLockTiles(page)).toContainText('Heat now');
    expect(household.pool.model.getBody('spa')).toMatchObject({ on: false, heaterMode: 'off' });
});

test('no URL bypasses the PIN', async ({ openKiosk }) => {
    const page = await openKiosk();
    for (const path of ['/panel/settings', '/phone/guests', '/link']) {
        await page.goto(path);
        await expect(page.getByRole('button')).toHaveText(['Unlock']);
    }
});

test('a phone-sized window stays locked', async ({ openKiosk }) => {
    const page = await openKiosk({ viewport: VIEWPORTS.phone[0] });
    await expect(page.getByRole('button')).toHaveText(['Unlock']);
});

test('browser history does not open an owner screen for a guest', async ({ household, openKiosk }) => {
    const { pin } = await createGuest(household);
    const page = await openKiosk();
    await unlockKiosk(page, pin);
    await page.evaluate(() => ['/panel/settings', '/panel'].forEach((path) => history.pushState(null, '', path)));
    await page.goBack();
    await expect(page).not.toHaveURL(/settings/);
    await expect(getRegion(page, 'Pool')).toBeVisible();
    await expect(getButton(page, 'Change owner PIN')).toBeHidden();
});

test('the panel locks after the idle time, counted from the last touch', async ({ openKiosk }) => {
    const page = await openKiosk({ beforeLoad: installClock });
    await unlockKiosk(page);
    await page.clock.fastForward(3 * MINUTE_MS);
    await openScreen(page, 'Home');
    await Promise.all([page.waitForRequest('/kiosk/session/touch'), page.clock.fastForward(3 * MINUTE_MS)]);
    await expect(getButton(page, 'Lock')).toBeVisible();
    await page.clock.fastForward(2 * MINUTE_MS);
    await expect(getButton(page, 'Unlock')).toBeVisible();
});

test('Forgot PIN sets a new owner PIN with the account password', async ({ household, openKiosk }) => {
    const page = await openKiosk();
    await pressButton(page, 'Unlock');
    await pressButton(page, 'Forgot PIN');
    await fillFields(page, { 'Account password': household.owner.password, 'New owner PIN': '97531' });
    await pressButton(page, 'Set PIN');
    await expect(getButton(page, 'Settings')).toBeVisible();
    expect(await household.kiosk.api.post('/kiosk/pin', { pin: '97531' })).toMatchObject({ role: 'owner' });
});

test('a PIN can be typed on a hardware keyboard', async ({ household, openKiosk }) => {
    const page = await openKiosk();
    await pressButton(page, 'Unlock');
    await expect(getButton(page, '1')).toBeVisible();
    await page.keyboard.type(`${household.kiosk.ownerPin}\n`);
    await expect(getButton(page, 'Settings')).toBeVisible();
});

test('the touch that wakes a dimmed screen runs nothing', async ({ household, openKiosk }) => {
    await addCircuitFavourites(household, ['Waterfall']);
    await (await household.kiosk.unlock()).patch('/kiosk', { dimEnabled: true, dimStartHour: 22, dimEndHour: 6 });
    const page = await openKiosk({
        hasTouch: true,
        beforeLoad: ({ clock }) => clock.install({ time: '2030-01-01T02:00-05:00' }),
    });
    const runs = recordRequests(page, '/lock/run');
    const { x, y } = await getLockTiles(page).boundingBox();
    await page.clock.fastForward(MINUTE_MS);
    await expect(getButton(page, 'Wake the screen')).toBeVisible();
    await expect(getLockTiles(page)).toBeEnabled();

    await page.touchscreen.tap(x + 40, y + 40);
    await expect(getButton(page, 'Wake the screen')).toBeHidden();
    await getLockTiles(page).tap();
    await expect.poll(() => household.pool.model.getCircuit('Waterfall').on).toBe(true);
    expect(runs).toHaveLength(1);
});

test('after a power cut the kiosk starts locked on its last values, greyed, and reconnects', async ({
    stack,
    household,
    openKiosk,
}) => {
    await addCircuitFavourites(household, ['Waterfall']);
    household.pool.model.setBody('pool', { on: true });
    const page = await openKiosk();
    await unlockKiosk(page);
    await expect.poll(() => readStorage(page)).toMatch(/waterTempLive\\":true/);
    await expect.poll(() => readStorage(page)).toMatch(/type\\":\\"circuit/);

    // A native app's code is on the device, so only the API and the live channel are unreachable.
    let isServerReachable = false;
    await page.route(`${stack.url}/**`, (route) =>
        isServerReachable || route.request().resourceType() !== 'xhr' ? route.continue() : route.abort(),
    );
    await page.routeWebSocket(/socket\.io/, (socket) =>
        isServerReachable ? socket.connectToServer() : socket.close(),
    );
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('No connection');
    await expect(getButton(page, 'Unlock')).toBeDisabled();
    await expect(getLockTiles(page)).toBeDisabled();
    await expect(page.getByText('78°')).not.toHaveCSS('color', LIVE_TEXT_COLOR);

    household.pool.model.setBody('pool', { waterTemp: 75 });
    isServerReachable = true;
    await expect(page.getByText('75°')).toHaveCSS('color', LIVE_TEXT_COLOR);
});

test('neither guests nor the PIN session reach the tablet’s storage', async ({ household, openKiosk }) => {
    await createGuest(household);
    const page = await openKiosk();
    const [pinResponse] = await Promise.all([page.waitForResponse('/kiosk/pin'), unlockKiosk(page)]);
    await openScreen(page, 'Guests');
    await expect(getButton(page, /^Neighbour/)).toBeVisible();
    household.pool.model.setAirTemp(91);
    await expect.poll(() => readStorage(page)).toMatch(/airTemp\\":91/);
    expect(await readStorage(page)).not.toContain('Neighbour');
    expect(await readStorage(page)).not.toContain((await pinResponse.json()).token);
});

test('the kiosk reconnects by itself after a server restart', async ({ stack, panel }) => {
    await stack.stopServer();
    await expect(getSwitch(panel, 'Pool')).toBeDisabled().finally(stack.restartServer);
    await expect(getSwitch(panel, 'Pool')).toBeEnabled();
});

test.describe('after a render error', () => {
    test.use({ expectedConsoleMessages: [/React error #31/] });

    test('the kiosk shows a plain message and returns to the lock screen', async ({ household, openKiosk }) => {
        function corruptCircuitPatch(eventName, payload) {
            if (eventName === 'status:patch' && payload.circuits) {
                payload.circuits[0].name = { notText: true };
            }
        }
        const page = await openKiosk({ beforeLoad: (newPage) => interceptLiveEvents(newPage, corruptCircuitPatch) });
        await unlockKiosk(page);
        household.pool.model.setCircuit('Waterfall', { on: true });
        await page.getByText('Something went wrong').waitFor();
        await unlockKiosk(page);
        await expect(getSwitch(page, 'Waterfall')).toBeChecked();
    });
});

test('a PIN whose reply arrives after Cancel does not unlock', async ({ openKiosk }) => {
    const page = await openKiosk();
    await page.route('**/kiosk/pin', (route) => pressButton(page, 'Cancel').then(() => route.continue()));
    await Promise.all([page.waitForResponse('**/kiosk/session'), attemptUnlock(page, OWNER_PIN)]);
    await expect(getButton(page, 'Unlock')).toBeVisible();
});

test('Lock locks even if the question about unsaved changes goes unanswered', async ({ panel }) => {
    await openScreen(panel, 'Scenes');
    await pressButton(panel, 'Save current setup');
    await fillFields(panel, { Name: 'Unsaved' });
    await openScreen(panel, 'Lock');
    await expect(getButton(panel, 'Keep editing')).toBeVisible();
    await expect(getButton(panel, 'Unlock')).toBeVisible();
});
