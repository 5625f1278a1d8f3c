import {
    fillFields,
    getButton,
    getField,
    getSwitch,
    getToast,
    openScreen,
    pressAndConfirm,
    pressButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createScene } from './support/records.js';

test('a saved setup is recalled from the dashboard, except its unticked items', async ({
    household: { pool },
    panel,
}) => {
    const switchBoth = (on) => ['Waterfall', 'Cleaner'].forEach((name) => pool.model.setCircuit(name, { on }));
    switchBoth(true);
    await expect(getSwitch(panel, 'Cleaner')).toBeChecked();
    await pressButton(panel.getByRole('region', { name: 'Scenes' }), 'Create one');
    await fillFields(panel, { Name: 'Party 🎉' });
    await panel.getByRole('checkbox', { name: 'Include Cleaner' }).click();
    await pressButton(panel, 'Save');
    await expect(getButton(panel, 'Save')).toBeHidden();

    switchBoth(false);
    await openScreen(panel, 'Home');
    await expect(getSwitch(panel, 'Cleaner')).not.toBeChecked();
    await Promise.all([panel.waitForResponse(/\/run$/), pressButton(panel, 'Run Party 🎉')]);
    await expect(getSwitch(panel, 'Waterfall')).toBeChecked();
    await expect(getSwitch(panel, 'Cleaner')).not.toBeChecked();
});

test('a partial failure gives the count and the names', async ({ household, panel }) => {
    await createScene(household);
    const outcome = { result: 'failed', itemCount: 5, failedCount: 2, failedNames: ['Spa', 'Waterfall'] };
    await panel.route(/\/run$/, (route) => route.fulfill({ json: outcome }));
    await pressButton(panel, 'Run Evening soak');
    await expect(getToast(panel)).toHaveText('2 of 5 items failed: Spa, Waterfall');
});

test.describe('in the editor', () => {
    test.beforeEach(async ({ household, panel }) => {
        await createScene(household);
        await openScreen(panel, 'Scenes');
    });

    test('a duplicate name is refused beside its field, which keeps the text', async ({ panel }) => {
        await pressButton(panel, 'Save current setup');
        await fillFields(panel, { Name: 'EVENING SOAK' });
        await pressButton(panel, 'Save');
        await expect(panel.getByRole('alert')).toHaveText('Another scene has this name.');
        await expect(getField(panel, 'Name')).toHaveAttribute('aria-invalid', 'true');
        await expect(getField(panel, 'Name')).toHaveValue('EVENING SOAK');
    });

    test('turning the spa on turns the pool off when they share a pump', async ({ panel }) => {
        await pressButton(panel, 'Save current setup');
        await getSwitch(panel, 'Pool').click();
        await getSwitch(panel, 'Spa').click();
        await expect(getSwitch(panel, 'Spa')).toBeChecked();
        await expect(getSwitch(panel, 'Pool')).not.toBeChecked();
    });

    test('an edit from another device updates only the untouched fields', async ({ household: { owner }, panel }) => {
        await pressButton(panel, /^Evening soak/);
        await fillFields(panel, { Name: 'Half typed' });
        await getSwitch(panel, 'Waterfall').click();
        const [{ id }] = await owner.api.get('/scenes');
        await owner.api.patch(`/scenes/${id}`, { name: 'Renamed elsewhere', showOnLock: true });
        await expect(getSwitch(panel, 'Show on lock screen')).toBeChecked();
        await expect(getField(panel, 'Name')).toHaveValue('Half typed');
        await expect(getSwitch(panel, 'Waterfall')).not.toBeChecked();
        await pressButton(panel, 'Cancel');
        await expect(getButton(panel, 'Discard')).toBeVisible();
    });

    test('leaving with unsaved edits asks first', async ({ panel }) => {
        await pressButton(panel, /^Evening soak/);
        await fillFields(panel, { Name: 'Half typed' });
        await openScreen(panel, 'Home');
        await pressButton(panel, 'Keep editing');
        await expect(getField(panel, 'Name')).toHaveValue('Half typed');
    });

    test('Delete removes the scene after a confirmation', async ({ panel }) => {
        await pressButton(panel, /^Evening soak/);
        await pressAndConfirm(panel, 'Delete');
        await expect(getButton(panel, 'Create one')).toBeVisible();
    });
});
