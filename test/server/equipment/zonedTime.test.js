import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { DAY_MS } from '../../../common/durations.js';
import { formatZonedTime } from '../../../server/services/zonedTime.js';
import { assertProperty } from '../../support/properties.js';

for (const [zone, clockChange] of [
    ['America/New_York', '2027-03-14T07:00:00Z'],
    ['America/New_York', '2027-11-07T06:00:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
]) {
    test(`times in any order around ${clockChange} have the right offset in ${zone}`, () => {
        const distanceArbitrary = fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS });
        assertProperty(
            fc.property(distanceArbitrary, (distanceMs) => {
                const time = Date.parse(clockChange) + distanceMs;
                assert.equal(formatZonedTime(time, zone), DateTime.fromMillis(time, { zone }).toISO());
            }),
        );
    });
}
