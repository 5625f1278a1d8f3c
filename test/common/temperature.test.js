import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SETPOINT_LIMITS } from '../../common/limits.js';
import {
    clampSetpoint,
    stepSetpoint,
    toDisplaySetpoint,
    toFahrenheit,
    toWholeDegrees,
} from '../../common/temperature.js';
import { assertProperty } from '../support/properties.js';

const WIDE_BODY = { minSetpoint: 0, maxSetpoint: 200 };
const bodyArbitrary = fc.record({
    minSetpoint: fc.integer({ min: 30, max: 70 }),
    maxSetpoint: fc.integer({ min: 85, max: 120 }),
});

/** Returns every setpoint from one limit to the other, one press at a time. */
function walkSetpoints(body, controllerUnit, direction) {
    const setpoints = [];
    let setpoint = clampSetpoint(-direction * 1000, body, controllerUnit);
    while (setpoint !== setpoints.at(-1)) {
        setpoints.push(setpoint);
        setpoint = stepSetpoint(setpoint, direction, body, controllerUnit);
    }
    return setpoints;
}

for (const controllerUnit of ['F', 'C']) {
    test(`+ visits every whole degree of a °${controllerUnit} controller and stops at the limit`, () => {
        const { min, max } = SETPOINT_LIMITS[controllerUnit];
        const degrees = walkSetpoints(WIDE_BODY, controllerUnit, 1).map((setpoint) =>
            toWholeDegrees(setpoint, controllerUnit),
        );
        assert.deepEqual(
            degrees,
            Array.from({ length: max - min + 1 }, (_, index) => min + index),
        );
    });

    test(`− retraces the steps of + on a °${controllerUnit} controller`, () => {
        assertProperty(
            fc.property(bodyArbitrary, (body) => {
                assert.deepEqual(
                    walkSetpoints(body, controllerUnit, -1).reverse(),
                    walkSetpoints(body, controllerUnit, 1),
                );
            }),
        );
    });

    test(`a clamped setpoint survives the round trip through a °${controllerUnit} controller`, () => {
        assertProperty(
            fc.property(bodyArbitrary, fc.double({ noNaN: true }), (body, requested) => {
                const setpoint = clampSetpoint(requested, body, controllerUnit);
                assert.equal(toFahrenheit(toWholeDegrees(setpoint, controllerUnit), controllerUnit), setpoint);
                assert.ok(setpoint <= 104);
            }),
        );
    });

    for (const displayUnit of ['F', 'C']) {
        test(`each press raises a °${displayUnit} display on a °${controllerUnit} controller, over the whole range`, () => {
            assertProperty(
                fc.property(bodyArbitrary, (body) => {
                    const displayed = walkSetpoints(body, controllerUnit, 1).map((setpoint) =>
                        toDisplaySetpoint(setpoint, displayUnit),
                    );
                    assert.ok(displayed.length > 1);
                    assert.ok(displayed.every((value, index) => index === 0 || value > displayed[index - 1]));
                }),
            );
        });
    }
}

test('a reading just below freezing shows as 0 °C, without a minus sign', () => {
    assert.equal(toWholeDegrees(31.5, 'C'), 0);
});
