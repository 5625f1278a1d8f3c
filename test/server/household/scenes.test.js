import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes, countParallelStatuses } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();

const buildCircuitItem = async (pool, name, values) => ({
    targetType: 'circuit',
    targetId: (await pool.getCircuit(name)).id,
    on: true,
    ...values,
});
const buildBodyItem = async (pool, kind, values) => ({
    targetType: 'body',
    targetId: (await pool.getBody(kind)).id,
    on: true,
    ...values,
});

async function runItems(owner, itemPromises) {
    const scene = await owner.api.post('/scenes', { name: 'Scene', items: await Promise.all(itemPromises) });
    return owner.api.post(`/scenes/${scene.id}/run`);
}

async function removeCleaner(pool) {
    pool.model.circuits.pop();
    pool.model.emit('change');
    await waitUntil(async () => (await pool.getCircuit('Cleaner')).missing);
}

test('items are applied in order', async () => {
    const { owner, pool } = await stack.createHousehold();
    const names = ['Spa Jets', 'Path Lights', 'Cleaner', 'Waterfall'];
    const switchedNames = new Set();
    pool.model.on('change', () =>
        pool.model.circuits.filter(({ on }) => on).forEach(({ name }) => switchedNames.add(name)),
    );
    assertIncludes(
        await runItems(
            owner,
            names.map((name) => buildCircuitItem(pool, name)),
        ),
        { result: 'ok', failedCount: 0 },
    );
    assert.deepEqual([...switchedNames], names);
});

test('a partial failure gives the count and names, and later items still run', async () => {
    const { owner, pool } = await stack.createHousehold();
    await removeCleaner(pool);
    const outcome = await runItems(owner, [buildCircuitItem(pool, 'Cleaner'), buildCircuitItem(pool, 'Waterfall')]);
    assertIncludes(outcome, { result: 'failed', itemCount: 2, failedCount: 1, failedNames: ['Cleaner'] });
    assert.equal(pool.model.getCircuit('Waterfall').on, true);
});

test('a scene keeps its item for missing equipment through an edit', async () => {
    const { owner, pool } = await stack.createHousehold();
    const scene = await owner.api.post('/scenes', { name: 'Clean', items: [await buildCircuitItem(pool, 'Cleaner')] });
    await removeCleaner(pool);
    assert.deepEqual(
        (await owner.api.patch(`/scenes/${scene.id}`, { name: 'Sweep', items: scene.items })).items,
        scene.items,
    );
});

test('a controller-wide theme does not leave on a light that the scene turns off', async () => {
    const { owner, pool } = await stack.createHousehold({ family: 'familyA_gateway' });
    await runItems(owner, [
        buildCircuitItem(pool, 'Pool Light', { on: false }),
        buildCircuitItem(pool, 'Spa Light', { colorTheme: 'Blue' }),
    ]);
    assert.deepEqual([pool.model.getCircuit('Pool Light').on, pool.model.getCircuit('Spa Light').on], [false, true]);
});

test('a scene that starts while another runs has the last word', async () => {
    const { owner, pool } = await stack.createHousehold();
    const onItems = await Promise.all(pool.model.circuits.map(({ name }) => buildCircuitItem(pool, name)));
    const onScene = await owner.api.post('/scenes', { name: 'On', items: onItems });
    const offScene = await owner.api.post('/scenes', {
        name: 'Off',
        items: onItems.map((item) => ({ ...item, on: false })).reverse(),
    });
    pool.simulator.faults.responseDelayMs = 40;
    const firstRun = owner.api.post(`/scenes/${onScene.id}/run`);
    await waitUntil(() => pool.model.circuits[0].on);
    await Promise.all([firstRun, owner.api.post(`/scenes/${offScene.id}/run`)]);
    assert.deepEqual(
        pool.model.circuits.filter(({ on }) => on),
        [],
    );
});

test('parallel requests cannot make two scenes with one name in any letter case', async () => {
    const { owner, pool } = await stack.createHousehold();
    const items = [await buildCircuitItem(pool, 'Waterfall')];
    const names = ['Große Soirée', 'GROSSE SOIRÉE', ' große  soirée ', 'Große Soire\u0301e'];
    const statusCounts = await countParallelStatuses(4, (index) =>
        owner.api.send('POST', '/scenes', { name: names[index], items }),
    );
    assert.deepEqual(statusCounts, { 201: 1, 409: 3 });
});

test('a name with quotes, markup and bind markers is stored as typed', async () => {
    const { owner, pool } = await stack.createHousehold();
    const name = `<b>'; $1 :id ? \\ "🌙"`;
    await owner.api.post('/scenes', { name, items: [await buildCircuitItem(pool, 'Waterfall')] });
    assert.equal((await owner.api.get('/scenes'))[0].name, name);
});

test('with shared equipment a scene cannot turn on both bodies', async () => {
    const { owner, pool } = await stack.createHousehold();
    const items = [await buildBodyItem(pool, 'pool'), await buildBodyItem(pool, 'spa')];
    assertApiError(await owner.api.send('POST', '/scenes', { name: 'Both', items }), {
        status: 400,
        code: 'scene_shared_equipment',
    });
});

test('with separate equipment a scene turns on both bodies', async () => {
    const { owner, pool } = await stack.createHousehold({ model: { sharedEquipment: false } });
    assert.equal((await runItems(owner, [buildBodyItem(pool, 'pool'), buildBodyItem(pool, 'spa')])).result, 'ok');
});

test("a scene cannot mix two controllers' equipment", async () => {
    const { owner, pool } = await stack.createHousehold();
    const items = [
        await buildCircuitItem(pool, 'Waterfall'),
        await buildCircuitItem(await stack.addPool(owner), 'Waterfall'),
    ];
    assertApiError(await owner.api.send('POST', '/scenes', { name: 'Mixed', items }), { status: 404 });
});

test("a kiosk lists only its own controller's scenes", async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    await owner.api.post('/scenes', { name: 'Here', items: [await buildCircuitItem(pool, 'Waterfall')] });
    await owner.api.post('/scenes', {
        name: 'Elsewhere',
        items: [await buildCircuitItem(await stack.addPool(owner), 'Waterfall')],
    });
    assert.deepEqual(
        (await (await kiosk.unlock()).get('/scenes')).map(({ name }) => name),
        ['Here'],
    );
});

test("a person's command overrides the item that a running scene has yet to send", async () => {
    const { owner, pool } = await stack.createHousehold();
    const spaOffCommand = await buildBodyItem(pool, 'spa', { on: false });
    pool.simulator.faults.responseDelayMs = 200;
    const run = runItems(owner, [
        buildCircuitItem(pool, 'Waterfall'),
        buildBodyItem(pool, 'spa', { heaterMode: 'heater' }),
    ]);
    await waitUntil(() => pool.model.getCircuit('Waterfall').on);
    await Promise.all([run, owner.api.post('/commands', spaOffCommand)]);
    await waitUntil(async () => (await owner.api.get('/activity')).every(({ result }) => result));
    assert.equal(pool.model.getBody('spa').on, false);
});

test('an all-off scene stops the heater of a pool that freeze protection keeps running', async () => {
    const { owner, pool } = await stack.createHousehold({ model: { airTemp: 30 } });
    pool.model.setBody('pool', { heaterMode: 'heater' });
    await pool.waitForBody('pool', ({ heating }) => heating);
    const outcome = await runItems(owner, [buildBodyItem(pool, 'pool', { on: false, heaterMode: 'off' })]);
    assert.deepEqual([outcome.code, pool.model.isHeating('pool')], ['freeze_protection', false]);
});

test('a scene moves a heating ProLogic from pool to spa without a heater cool-down', async () => {
    const { owner, pool } = await stack.createHousehold({ family: 'familyB_legacy', quirks: { coolDownMs: 600_000 } });
    pool.model.setBody('pool', { on: true, heaterMode: 'heater' });
    await pool.waitForBody('pool', ({ heating }) => heating);
    const outcome = await runItems(owner, [buildBodyItem(pool, 'pool', { on: false }), buildBodyItem(pool, 'spa')]);
    assertIncludes(outcome, { result: 'ok' });
});
