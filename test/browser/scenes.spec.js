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
import { createScene, createSchedule } from './support/records.js';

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
    await createScene(household, { circuitNames: ['Waterfall', 'Spa Jets', 'Cleaner'] });
    household.pool.model.circuits.splice(-2);
    household.pool.model.emit('change');
    await expect(getSwitch(panel, 'Cleaner')).toBeHidden();
    await pressButton(panel, 'Run Evening soak');
    await expect(getToast(panel)).toHaveText('2 of 3 items failed: Spa Jets, Cleaner');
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

test('a setup saved during a heat run leaves the heater as it is', async ({ household, panel }) => {
    const { api } = household.owner;
    const { id, bodyId } = await createSchedule(household);
    await api.post(`/heat-schedules/${id}/run`);
    await expect(panel.getByText('Heating since')).toBeVisible();
    await pressButton(panel.getByRole('region', { name: 'Scenes' }), 'Create one');
    await fillFields(panel, { Name: 'Soak' });
    await pressButton(panel, 'Save');
    await expect(getButton(panel, 'Save')).toBeHidden();
    const [{ items }] = await api.get('/scenes');
    expect(items.find(({ targetId }) => targetId === bodyId)).toMatchObject({ heaterMode: null, setpoint: null });
});

test('an open editor closes when its pool system is removed elsewhere', async ({ stack, household, phone }) => {
    await stack.addPool(household.owner, { name: 'Courtyard' });
    await openScreen(phone, 'Scenes');
    await pressButton(phone, 'Save current setup');
    await household.owner.api.delete(`/controllers/${household.pool.id}`);
    await expect(getButton(phone, 'Create one')).toBeVisible();
});
