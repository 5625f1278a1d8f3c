import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, assertIncludes, countParallelStatuses } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack();
const PATHS = { scene: '/scenes', heatSchedule: '/heat-schedules', circuit: '/circuits' };

/** Returns a household with one `{ type, id }` of each kind, none on the lock screen. */
async function createHouseholdWithItems(poolOptions) {
    const household = await stack.createHousehold(poolOptions);
    const { owner, pool } = household;
    const [circuit] = (await pool.getStatus()).circuits;
    const scene = await owner.api.post('/scenes', {
        name: 'Scene',
        items: [{ targetType: 'circuit', targetId: circuit.id, on: true }],
    });
    const schedule = await owner.api.post('/heat-schedules', {
        bodyId: (await pool.getBody('spa')).id,
        targetTemp: 100,
        readyBy: '19:00',
        days: [5],
        enabled: false,
    });
    const items = [
        { type: 'scene', id: scene.id },
        { type: 'heatSchedule', id: schedule.id },
        { type: 'circuit', id: circuit.id },
    ];
    const setShowOnLock = ({ type, id }, showOnLock = true) =>
        owner.api.send('PATCH', `${PATHS[type]}/${id}`, { showOnLock });
    const getTiles = async () => (await household.kiosk.api.get('/favourites')).map(({ type, id }) => ({ type, id }));
    return { ...household, items, setShowOnLock, getTiles };
}

test('nothing is on the lock screen by default', async () => {
    assert.deepEqual(await (await createHouseholdWithItems()).getTiles(), []);
});

test('a kiosk token cannot run an item that is not on its lock screen', async () => {
    const { kiosk, items } = await createHouseholdWithItems();
    for (const item of items) {
        assertApiError(await kiosk.api.send('POST', '/lock/run', { ...item, on: true }), { status: 404 });
    }
});

test("a kiosk token cannot run a tile of the account's other controller", async () => {
    const { owner, items, setShowOnLock } = await createHouseholdWithItems();
    await setShowOnLock(items[0]);
    const otherKiosk = await stack.linkKiosk(owner, await stack.addPool(owner));
    assertApiError(await otherKiosk.api.send('POST', '/lock/run', items[0]), { status: 404 });
});

for (const [index, type] of Object.keys(PATHS).entries()) {
    test(`a ${type} tile runs with the kiosk token and is logged with actor lock`, async () => {
        const { owner, kiosk, items, setShowOnLock } = await createHouseholdWithItems();
        await setShowOnLock(items[index]);
        assert.equal((await kiosk.api.post('/lock/run', { ...items[index], on: true })).result, 'ok');
        assertIncludes((await owner.api.get('/activity'))[0], { actor: 'lock', source: 'kiosk', deviceId: kiosk.id });
    });
}

test('one order spans scenes, schedules and circuits', async () => {
    const { owner, items, setShowOnLock, getTiles } = await createHouseholdWithItems();
    await Promise.all(items.map((item) => setShowOnLock(item)));
    const newOrder = [items[2], items[0], items[1]];
    await owner.api.put('/favourites/order', { items: newOrder });
    assert.deepEqual(await getTiles(), newOrder);
});

test('a new favourite goes last', async () => {
    const { items, setShowOnLock, getTiles } = await createHouseholdWithItems();
    await setShowOnLock(items[2]);
    await setShowOnLock(items[0]);
    assert.deepEqual(await getTiles(), [items[2], items[0]]);
});

test('parallel requests cannot make a thirteenth favourite', async () => {
    const circuits = Array.from({ length: 14 }, (_, index) => ({ name: `Fountain ${index}`, kind: 'feature' }));
    const { pool, items, setShowOnLock, getTiles } = await createHouseholdWithItems({ model: { circuits } });
    const candidates = [
        ...(await pool.getStatus()).circuits.map(({ id }) => ({ type: 'circuit', id })),
        items[0],
        items[1],
    ];
    assert.deepEqual(await countParallelStatuses(16, (index) => setShowOnLock(candidates[index])), { 200: 12, 409: 4 });
    assert.equal((await getTiles()).length, 12);
});

test('hiding a circuit removes its tile', async () => {
    const { owner, items, setShowOnLock, getTiles } = await createHouseholdWithItems();
    await setShowOnLock(items[2]);
    await owner.api.patch(`/circuits/${items[2].id}`, { hidden: true });
    assert.deepEqual(await getTiles(), []);
});
