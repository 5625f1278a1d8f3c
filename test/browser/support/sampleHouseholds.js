import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/durations.js';
import { addCircuitFavourites, createGuest, createScene, createSchedule } from './records.js';

const USUAL_CIRCUITS = [
    { name: 'Pool light', kind: 'light', supportsColor: true, on: true, colorTheme: 'Caribbean' },
    { name: 'Spa light', kind: 'light', supportsColor: true },
    { name: 'Path lights', kind: 'light', on: true },
    { name: 'Waterfall', kind: 'feature', on: true },
    { name: 'Air blower', kind: 'feature' },
    { name: 'Spa jets', kind: 'feature', on: true },
    { name: 'Deck jets', kind: 'feature' },
    { name: 'Spillway', kind: 'feature' },
    { name: 'Cleaner', kind: 'pump' },
];
const listLongNames = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix} ${index + 10}`);
const LONG_CIRCUIT_NAMES = listLongNames('Waterfall by the west walls', 40);

/** Returns a week of samples in which the pool circulates by day and the spa heats each evening. */
function generateTemperatureSamples(controllerId) {
    const intervalMs = 15 * MINUTE_MS;
    const endTime = Date.now() - (Date.now() % intervalMs);
    return Array.from({ length: (7 * DAY_MS) / intervalMs }, (_, index) => {
        const at = endTime - (index + 1) * intervalMs;
        const hour = ((at - 5 * HOUR_MS) % DAY_MS) / HOUR_MS;
        const warmth = Math.sin(((hour - 9) / 12) * Math.PI);
        const temps = {
            air: 66 + 8 * warmth,
            ...(hour >= 7 && hour < 17 && { pool: 80 + 2 * warmth }),
            ...(hour >= 18 && hour < 21 && { spa: Math.min(102, 84 + 18 * (hour - 18)) }),
        };
        const heating = Math.floor(hour) === 18 ? { spa: { from: at, to: at + intervalMs } } : {};
        return { controllerId, at, temps, heating };
    });
}

async function populateUsualHousehold(household, database) {
    const { owner, pool } = household;
    await database.TemperatureSample.bulkCreate(generateTemperatureSamples(pool.id));
    for (const [index, name] of ['Evening soak', 'Pool party', 'All off', 'Morning laps'].entries()) {
        await createScene(household, { name, circuitNames: ['Pool light', 'Waterfall'], showOnLock: index < 3 });
    }
    const spaSchedule = await createSchedule(household, { showOnLock: true });
    await createSchedule(household, { kind: 'pool', targetTemp: 84, readyBy: '11:00', showOnLock: true });
    await createSchedule(household, { targetTemp: 100, readyBy: '06:30', days: [1, 2, 3, 4, 5], enabled: false });
    await addCircuitFavourites(household, ['Pool light', 'Waterfall', 'Spa jets', 'Air blower']);
    await createGuest(household, { role: 'family' });
    await createGuest(household, { name: 'Weekly cleaner', role: 'service', startsAt: '2099-06-01' });

    pool.model.setBody('pool', { on: true, waterTemp: 81 });
    await pool.waitForBody('pool', (body) => body.waterTemp === 81);
    pool.model.setBody('pool', { on: false });
    await pool.waitForBody('pool', (body) => !body.on);
    await owner.api.post(`/heat-schedules/${spaSchedule.id}/run`);
    await pool.waitForBody('spa', (body) => body.heating);
    pool.model.advanceTime(12 * MINUTE_MS);
}

async function populateCrowdedHousehold(household) {
    for (const [index, name] of listLongNames('Wednesday evening long soak', 30).entries()) {
        await createScene(household, { name, circuitNames: LONG_CIRCUIT_NAMES, showOnLock: index < 5 });
    }
    const schedule = await createSchedule(household, { showOnLock: true });
    await createSchedule(household, { kind: 'pool', targetTemp: 104 });
    await addCircuitFavourites(household, LONG_CIRCUIT_NAMES.slice(6, 12));
    await Promise.all(
        listLongNames('Summer holiday guest Гость🌴', 12).map((name) => createGuest(household, { name })),
    );
    await household.owner.api.post(`/heat-schedules/${schedule.id}/run`);
    household.pool.model.setBody('spa', { waterTemp: 100 });
}

export const SAMPLE_HOUSEHOLDS = {
    usual: {
        poolOptions: { model: { circuits: USUAL_CIRCUITS, heatSources: ['heater', 'solar'] } },
        populate: populateUsualHousehold,
    },
    // 40 circuits, 30 scenes, 12 tiles, every heater mode and 30-character names.
    crowded: {
        poolOptions: {
            name: 'Grandmother’s summer house spa',
            model: {
                heatSources: ['heater', 'solar', 'heatpump'],
                circuits: LONG_CIRCUIT_NAMES.map((name, index) => ({
                    name,
                    kind: index < 10 ? 'light' : 'feature',
                    supportsColor: index < 8,
                    on: index % 3 === 0,
                })),
            },
        },
        populate: populateCrowdedHousehold,
    },
    // A pool with no spa, no heater and no records, shown in °C.
    empty: {
        poolOptions: {
            model: { unit: 'C', bodyKinds: ['pool'], heatSources: [], circuits: USUAL_CIRCUITS.slice(2, 4) },
        },
        async populate({ owner, kiosk }) {
            await owner.api.patch('/account', { tempUnit: 'C' });
            await (await kiosk.unlock()).patch('/kiosk', { tempUnit: 'C' });
        },
    },
};
