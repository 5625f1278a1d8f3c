import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CASES, PLANNERS } from '../../../bench/heat/benchmark.js';
import { scoreSeason, summarizeRuns } from '../../../bench/heat/scoring.js';
import { simulateSeason } from '../../../bench/heat/season.js';
import { createSite } from '../../../bench/heat/site.js';
import { DAY_MS, HOUR_MS } from '../../../common/durations.js';
import { createAirModel, EMPTY_AIR_HISTORY, recordAirTemp } from '../../../server/heat/airModel.js';
import { getDefaultCooling, updateCooling } from '../../../server/heat/cooling.js';
import { buildHeatModel, selectHeatSource } from '../../../server/heat/heatModel.js';

const POOL = { kind: 'pool', heaterModes: ['off', 'solar', 'heatpump', 'heater'] };
const SEGMENT = { firingStartedAt: 0, hours: 4, rate: 1.5, waterTemp: 80, airTemp: 70 };

function createBodyHistory(values) {
    return { cooling: getDefaultCooling('pool'), segments: { heater: [SEGMENT] }, misses: {}, ...values };
}

test('the learned rate is the measured one in the measured conditions', () => {
    assert.equal(buildHeatModel(POOL, createBodyHistory(), 0).getHeatRate(80, 70).toFixed(3), '1.500');
});

test('the learned rate falls as the air gets colder than the water', () => {
    const { getHeatRate } = buildHeatModel(POOL, createBodyHistory());
    assert.ok(getHeatRate(80, 45) < getHeatRate(80, 70));
});

test('past late runs lower the planned rate', () => {
    const getRate = (miss) =>
        buildHeatModel(POOL, createBodyHistory({ misses: { heater: Array(10).fill(miss) } })).getHeatRate(80, 70);
    assert.ok(getRate(3) < getRate(0));
});

test('history of one source does not change the rate of another', () => {
    const model = buildHeatModel(POOL, createBodyHistory({ segments: { solar: [SEGMENT] } }));
    assert.equal(model.getHeatRate(80, 70), 1);
});

test('gas counts as the fastest source without history', () => {
    assert.equal(selectHeatSource(POOL, { segments: {} }), 'heater');
});

test('a heat pump that has proved faster is preferred', () => {
    const segments = { heater: [{ ...SEGMENT, rate: 0.4 }], heatpump: [SEGMENT] };
    assert.equal(selectHeatSource(POOL, { segments }), 'heatpump');
});

test('the cooling rate converges on that of a covered pool', () => {
    const coveredRate = 0.004;
    const readings = [
        { temp: 85, at: 0 },
        { temp: 55 + 30 * Math.exp(-coveredRate * 48), at: 2 * DAY_MS },
    ];
    let cooling = getDefaultCooling('pool');
    for (let count = 0; count < 20; count += 1) {
        cooling = updateCooling(cooling, ...readings, () => 55);
    }
    assert.ok(Math.abs(cooling.rate / coveredRate - 1) < 0.1, `rate is ${cooling.rate}`);
});

test('the air forecast repeats the daily swing', () => {
    const getTrueTemp = (hour) => (hour % 24 < 12 ? 50 : 80);
    const hours = Array.from({ length: 72 }, (_, index) => 240 + index);
    const airHistory = hours.reduce(
        (air, hour) => recordAirTemp(air, getTrueTemp(hour), hour * HOUR_MS),
        EMPTY_AIR_HISTORY,
    );
    const getAirTemp = createAirModel(airHistory, 80, 311 * HOUR_MS);
    assert.deepEqual([getAirTemp(318 * HOUR_MS), getAirTemp(330 * HOUR_MS)], [50, 80]);
});

test('a simulated season of a spa on a heat pump is on time without being early', () => {
    const site = createSite(CASES['spa-heatpump'], 'learning test', 120);
    const summary = summarizeRuns(scoreSeason(site, simulateSeason(site, PLANNERS.lanai)));
    assert.ok(summary.onTimePercent >= 95 && summary.medianEarlyPercent <= 20, JSON.stringify(summary));
});

test('a year of daily runs stores about as much as a month', () => {
    const getStoredLength = (dayCount) => {
        const site = createSite(CASES['spa-gas'], 'learning test', dayCount);
        site.schedule.days = [0, 1, 2, 3, 4, 5, 6];
        const { history, occurrences } = simulateSeason(site, PLANNERS.lanai).state;
        return JSON.stringify({ history, occurrences }).length;
    };
    assert.ok(getStoredLength(365) < 1.1 * getStoredLength(31));
});
