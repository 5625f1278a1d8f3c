import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DateTime, Settings } from 'luxon';
import { DAY_MS, HOUR_MS } from '../../../common/durations.js';
import { findNextOccurrence } from '../../../server/heat/calendar.js';
import { assertProperty } from '../../support/properties.js';
import { EVERY_DAY, SPA_SCHEDULE } from './fixtures.js';
import { startScheduledSite } from './SimulatedSite.js';

// Every test in this file runs on a server whose own zone is far from the pool's.
process.env.TZ = 'Pacific/Auckland';

function findReadyTime(readyBy, days, after) {
    return new Date(findNextOccurrence({ readyBy, days }, 'America/New_York', Date.parse(after)).readyAt).toISOString();
}

test('the day is that of the pool, not of the server', () => {
    const fridayEveningAtPool = '2027-06-11T22:00Z';
    assert.equal(new Date(fridayEveningAtPool).getDay(), 6);
    assert.equal(findReadyTime('19:00', [5], fridayEveningAtPool), '2027-06-11T23:00:00.000Z');
});

test('day 0 is Sunday', () => {
    assert.equal(findReadyTime('10:00', [0], '2027-06-11T12:00Z'), '2027-06-13T14:00:00.000Z');
});

test('a time that the spring change skips moves forward', () => {
    assert.equal(findReadyTime('02:30', [0], '2027-03-13T12:00Z'), '2027-03-14T07:30:00.000Z');
});

for (const today of ['2027-01-15', '2027-07-15']) {
    test(`a repeated time is its first instant when asked on ${today}`, (context) => {
        context.mock.getter(Settings, 'now', () => () => Date.parse(today));
        Settings.resetCaches();
        assert.equal(findReadyTime('01:30', [0], '2027-11-06T12:00Z'), '2027-11-07T05:30:00.000Z');
    });
}

test('a time that the autumn change repeats runs once', async () => {
    const schedule = { ...SPA_SCHEDULE, readyBy: '01:30', days: EVERY_DAY, keepWarmMinutes: 15 };
    const { site } = await startScheduledSite(schedule, '2027-11-07T05:00', { startTime: '2027-11-06T20:00' });
    assert.deepEqual(site.activity, ['heat.start', 'heat.end']);
});

test('a lead across the spring change lasts its full length', async () => {
    const startTime = '2027-03-13T20:00';
    const attributes = { ...SPA_SCHEDULE, readyBy: '04:00', days: [0] };
    const { site, schedule } = await startScheduledSite(attributes, startTime, { startTime });
    assert.equal(site.getEstimate(schedule).startAt, '2027-03-14T00:00:00.000-05:00');
});

test('a lead across midnight starts on the day before the ready-by day', async () => {
    const { site } = await startScheduledSite({ ...SPA_SCHEDULE, readyBy: '01:00', days: [6] }, '22:00');
    assert.equal(site.getRun('spa').startedAt, '2027-06-11T22:00:00.000-04:00');
    assert.equal(site.getRun('spa').readyAt, '2027-06-12T01:00:00.000-04:00');
});

// These include half-hour changes, changes at midnight and just before it, and no change at all.
const ZONES = ['America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'America/Nuuk', 'Asia/Kathmandu'];
const CHANGE_DAYS = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31', '2027-11-07'];
const calendarCase = fc.record({
    schedule: fc.record({
        readyBy: fc.constantFrom('00:00', '00:30', '01:30', '02:15', '03:00', '12:00', '23:30', '23:59'),
        days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    }),
    zone: fc.constantFrom(...ZONES),
    after: fc
        .tuple(fc.constantFrom(...CHANGE_DAYS), fc.integer({ min: -8 * DAY_MS, max: DAY_MS }))
        .map(([day, offsetMs]) => Date.parse(day) + offsetMs),
});

function assertForAnyOccurrence(assertOccurrence) {
    const property = fc.property(calendarCase, (input) =>
        assertOccurrence({ ...input, ...findNextOccurrence(input.schedule, input.zone, input.after) }),
    );
    assertProperty(property, { runCount: 1000 });
}

test('the next occurrence is in the coming week', () => {
    assertForAnyOccurrence(({ readyAt, after }) =>
        assert.ok(readyAt > after && readyAt <= after + 7 * DAY_MS + HOUR_MS),
    );
});

test('an occurrence is the same until it has passed', () => {
    assertForAnyOccurrence(({ schedule, zone, readyAt }) => {
        assert.equal(findNextOccurrence(schedule, zone, readyAt - 1).readyAt, readyAt);
    });
});

test('two occurrences are at least 23 hours apart', () => {
    assertForAnyOccurrence(({ schedule, zone, readyAt }) => {
        assert.ok(findNextOccurrence(schedule, zone, readyAt).readyAt - readyAt >= 23 * HOUR_MS);
    });
});

test('an occurrence has its wall time and day unless the clock has just moved forward', () => {
    assertForAnyOccurrence(({ schedule, zone, readyAt }) => {
        const wallTime = DateTime.fromMillis(readyAt, { zone });
        fc.pre(wallTime.offset <= wallTime.minus({ hours: 1 }).offset);
        assert.equal(wallTime.toFormat('HH:mm'), schedule.readyBy);
        assert.ok(schedule.days.includes(wallTime.weekday % 7));
    });
});
