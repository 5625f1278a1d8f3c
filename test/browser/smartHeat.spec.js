import {
    fillFields,
    getButton,
    getField,
    getRadio,
    getRegion,
    getToast,
    openScreen,
    pressButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { createSchedule } from './support/records.js';

test('a new schedule shows its estimate and saves what was entered', async ({ household: { owner, pool }, panel }) => {
    await pressButton(getRegion(panel, 'Smart heat'), 'Create one');
    await getRadio(panel, 'Pool').click();
    await pressButton(panel, 'Increase Target');
    await getField(panel, 'Ready by').clear();
    await getField(panel, 'Ready by').pressSequentially('7:30');
    await panel.getByRole('combobox', { name: 'Repeat' }).selectOption('Weekends');
    await panel.getByRole('checkbox', { name: 'Fri' }).click();
    await pressButton(panel, 'Decrease Keep warm for');
    await expect(panel.getByRole('group', { name: 'Estimate' })).toContainText(/Starts .* 1° an hour/);
    await pressButton(panel, 'Save');

    await expect(getButton(panel, /^Pool 83° by 07:30/)).toContainText('Fri, Sat, Sun');
    const { id: bodyId } = await pool.getBody('pool');
    expect(await owner.api.get('/heat-schedules')).toMatchObject([{ bodyId, days: [0, 5, 6], keepWarmMinutes: 180 }]);
});

test('an impossible time is refused', async ({ phone }) => {
    await pressButton(getRegion(phone, 'Smart heat'), 'Create one');
    await fillFields(phone, { 'Ready by': '29:75' });
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('alert')).toHaveText('Enter a time from 00:00 to 23:59.');
});

test('Heat now shows progress on the dashboard until Stop', async ({ household, panel }) => {
    await createSchedule(household);
    await pressButton(panel, /^Spa 102°/);
    await pressButton(panel, 'Heat now');
    await expect(panel.getByRole('dialog')).toContainText('Heating since');
    await expect.poll(() => household.pool.model.isHeating('spa')).toBe(true);
    await pressButton(panel, 'Stop');
    await expect(getButton(panel, 'Heat now')).toBeVisible();
    expect(household.pool.model.isHeating('spa')).toBe(false);
});

test('Skip next can be undone', async ({ household, phone }) => {
    await createSchedule(household);
    await openScreen(phone, 'Heat');
    await pressButton(phone, 'Skip next');
    await expect(getButton(phone, /^Spa 102°/)).toContainText('Skipping');
    await pressButton(phone, 'Undo skip');
    await expect(getButton(phone, /^Spa 102°/)).not.toContainText('Skipping');
});

test('an alert arrives by push and stays on Home until it is read', async ({
    stack,
    household: { owner, pool },
    phone,
}) => {
    const { database, services } = stack.getActive();
    const alert = { kind: 'heat_failed', title: 'Spa heating failed', message: 'The water is not warming.' };
    await expect.poll(() => database.PushRegistration.count()).toBe(1);
    await services.alerts.raiseAlert({ accountId: owner.id, controllerId: pool.id, ...alert });
    await expect(getToast(phone)).toHaveText(alert.message);
    await expect(phone.getByRole('alert')).toContainText(alert.title);
    await pressButton(phone, 'View');
    await pressButton(phone, 'Close');
    await expect(getRegion(phone, 'Pool')).toBeVisible();
    await expect(phone.getByRole('alert')).toBeHidden();
});

test('Skip next on the dashboard stays with its schedule when another becomes the next', async ({
    household,
    panel,
}) => {
    await createSchedule(household, { readyBy: '07:00' });
    await createSchedule(household);
    await pressButton(panel, /^Spa 102°/);
    await pressButton(panel, 'Skip next');
    await expect(getButton(panel, 'Undo skip')).toBeVisible();
});

test('two schedules in one run both show as heating', async ({ household, panel }) => {
    for (const readyBy of ['07:00', '19:00']) {
        const { id } = await createSchedule(household, { readyBy });
        await household.owner.api.post(`/heat-schedules/${id}/run`);
    }
    await openScreen(panel, 'Smart heat');
    await expect(getButton(panel, 'Stop')).toHaveCount(2);
});

test('returning to a body brings back the target chosen for it', async ({ phone }) => {
    await pressButton(getRegion(phone, 'Smart heat'), 'Create one');
    await pressButton(phone, 'Decrease Target');
    await getRadio(phone, 'Pool').click();
    await getRadio(phone, 'Spa').click();
    await expect(phone.getByRole('dialog')).toContainText('99°');
});
