import { MAX_FAVOURITES } from '../../common/limits.js';
import { getButton, getLockTiles, getSwitch, getToast, openScreen, unlockKiosk } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addCircuitFavourites } from './support/records.js';

const CIRCUIT_NAMES = [...'ABCDEFGHIJKLM'].map((letter) => `Jet ${letter}`);
const SWIPE_STEP_COUNT = 15;

/** Moves a finger `distance` dp down from the centre of `locator`. */
async function swipeVertically(locator, distance) {
    const page = locator.page();
    const devTools = await page.context().newCDPSession(page);
    const { x, y, width, height } = await locator.boundingBox();
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
        const touchPoint = { x: x + width / 2, y: y + height / 2 + (distance * step) / SWIPE_STEP_COUNT };
        await devTools.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [touchPoint],
        });
        await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openFavourites(household, openKiosk, favouriteCount) {
    await addCircuitFavourites(household, CIRCUIT_NAMES.slice(0, favouriteCount));
    const page = await openKiosk({ hasTouch: true });
    await unlockKiosk(page);
    await openScreen(page, 'Favourites');
    return page;
}

test.use({ poolOptions: { model: { circuits: CIRCUIT_NAMES.map((name) => ({ name, kind: 'feature' })) } } });

test('dragging a favourite changes the order on the lock screen', async ({ household, openKiosk }) => {
    const page = await openFavourites(household, openKiosk, 3);
    const [firstHandle, lastHandle] = [getButton(page, 'Reorder Jet A'), getButton(page, 'Reorder Jet C')];
    const distance = (await lastHandle.boundingBox()).y - (await firstHandle.boundingBox()).y;
    await Promise.all([page.waitForResponse('/favourites/order'), swipeVertically(firstHandle, distance + 20)]);
    await openScreen(page, 'Lock');
    await expect(getLockTiles(page)).toHaveText([/Jet B/, /Jet C/, /Jet A/]);
});

test('a swipe beside the handles scrolls the tile order', async ({ household, openKiosk }) => {
    const page = await openFavourites(household, openKiosk, MAX_FAVOURITES);
    const lastHandle = getButton(page, 'Reorder Jet J');
    await expect(lastHandle).toBeAttached();
    await expect(lastHandle).not.toBeInViewport();
    await swipeVertically(page.getByRole('region', { name: 'Tile order' }).getByText('Jet F'), -300);
    await expect(lastHandle).toBeInViewport();
});

test('a thirteenth favourite is refused with the reason', async ({ household, openKiosk }) => {
    const page = await openFavourites(household, openKiosk, MAX_FAVOURITES);
    await getSwitch(page, 'Jet M').click();
    await expect(getToast(page)).toHaveText('The lock screen holds at most 12 tiles. Remove one first.');
    await expect(getSwitch(page, 'Jet M')).not.toBeChecked();
});
