import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { AppError } from '../../../common/AppError.js';
import { toFahrenheit } from '../../../common/temperature.js';
import { SimulatedPanel } from '../../../dev/simulators/prologic/SimulatedPanel.js';
import { connectPanel } from '../../../server/drivers/prologic/connection.js';
import { rs485Driver } from '../../../server/drivers/prologic/index.js';
import { assertProperty } from '../../support/properties.js';
import { createModel, NO_PRESS_TIMEOUTS } from './panelSession.js';
import { createPanelState } from './panelState.js';

const TIMING = { ...rs485Driver.timing, ...NO_PRESS_TIMEOUTS };
const RANGES = { F: { min: 65, max: 104 }, C: { min: 18, max: 40 } };

/** Degrees of 0 stand for Off. The ends of the ring are drawn most often. */
const walkRequest = fc.constantFrom('F', 'C').chain((unit) => {
    const { min, max } = RANGES[unit];
    const degrees = fc.oneof(fc.constant(0), fc.constantFrom(min, min + 1, max - 1, max), fc.integer({ min, max }));
    return fc.record({
        unit: fc.constant(unit),
        kind: fc.constantFrom('pool', 'spa'),
        startDegrees: degrees,
        targetDegrees: degrees,
    });
});

/** Draws a sequence in which about one value in `period` comes from `fault`, and the rest are `normalValue`. */
function drawFaults(fault, normalValue, period) {
    const value = fc.oneof(
        { arbitrary: fc.constant(normalValue), weight: period - 1 },
        { arbitrary: fault, weight: 1 },
    );
    return fc.array(value, { maxLength: 150, size: 'max' });
}

/** A keypad without a wire, whose clock is the count of readings. Presses and screens are late but stay in order. */
function createFaultyKeypad(panel, faults, observeReadings) {
    const pendingPresses = [];
    const screens = [];
    let screenIndex = 0;

    function deliverPresses(readingCount) {
        while (pendingPresses[0]?.dueAt <= readingCount) {
            panel.pressKey(pendingPresses.shift().key);
        }
    }

    async function readPanel() {
        deliverPresses(screens.length);
        screens.push(panel.display.readScreen().lines);
        screenIndex = Math.max(screenIndex, screens.length - 1 - faults.screenLag);
        observeReadings([{ lines: screens[screenIndex], leds: panel.readLeds(), outputs: [] }]);
    }

    async function pressKey(key, shouldPress) {
        if (shouldPress() && !faults.lostPresses.shift()) {
            pendingPresses.push({ key, dueAt: screens.length + (faults.pressDelays.shift() ?? 0) });
        }
    }

    return { checkLink: readPanel, readLeds: readPanel, readScreen: readPanel, pressKey, deliverPresses };
}

async function runWalk({ unit, kind, startDegrees, targetDegrees }, drawnFaults) {
    const toChanges = (degrees) =>
        degrees ? { heaterMode: 'heater', setpoint: toFahrenheit(degrees, unit) } : { heaterMode: 'off' };
    const faults = { lostPresses: [], pressDelays: [], blankReadings: [], screenLag: 0 };
    const model = createModel({ unit, bodies: { [kind]: toChanges(startDegrees) } });
    const panel = new SimulatedPanel(model, { pageDurationMs: 0, isBlank: () => faults.blankReadings.shift() });
    const driverState = createPanelState();
    const context = { ...driverState.context, timing: TIMING, publishSnapshot: () => {} };
    let keypad;
    const connection = await connectPanel(context, driverState.panel, (_context, observeReadings) => {
        keypad = createFaultyKeypad(panel, faults, observeReadings);
        return keypad;
    });
    const options = { signal: context.signal, reportProgress: () => {} };
    while (drawnFaults.hasCachedItems && !driverState.panel.heaters.isTrusted) {
        await connection.poll(options);
    }

    Object.assign(faults, structuredClone(drawnFaults));
    const error = await connection
        .applyChange({ targetType: 'body', key: kind, changes: toChanges(targetDegrees) }, options)
        .catch((reason) => reason);
    keypad.deliverPresses(Infinity);
    return { panel, error, item: panel.heaters.items.find((item) => item.kind === kind) };
}

function assertSafeAdjustments({ panel, item }, { startDegrees, targetDegrees }) {
    for (const { label, value } of panel.adjustments) {
        assert.equal(label, item.label);
        const degrees = value === 'Off' ? 0 : parseInt(value, 10);
        assert.ok(
            degrees >= Math.min(startDegrees, targetDegrees) && degrees <= Math.max(startDegrees, targetDegrees),
            `passed through ${value}`,
        );
    }
}

const COMMON_FAULTS = {
    hasCachedItems: fc.boolean(),
    lostPresses: drawFaults(fc.constant(true), false, 5),
    blankReadings: drawFaults(fc.constant(true), false, 4),
};

test('a walk with lost presses and blinking reaches its target directly and leaves the menu', async () => {
    await assertProperty(
        fc.asyncProperty(walkRequest, fc.record(COMMON_FAULTS), async (request, faults) => {
            const result = await runWalk(request, faults);
            assert.ifError(result.error);
            assertSafeAdjustments(result, request);
            assert.equal(result.item.degrees ?? 0, request.targetDegrees);
            assert.equal(result.panel.menus.isOpen, false);
        }),
    );
});

test('a walk whose presses and screens are also later than its timeout never touches another item or wraps', async () => {
    const lateFaults = fc.record({
        ...COMMON_FAULTS,
        pressDelays: drawFaults(fc.nat(12), 0, 8),
        screenLag: fc.oneof(fc.nat(1), fc.nat(5)),
    });
    let completedWalkCount = 0;
    await assertProperty(
        fc.asyncProperty(walkRequest, lateFaults, async (request, faults) => {
            const result = await runWalk(request, faults);
            assertSafeAdjustments(result, request);
            if (result.error) {
                assert.ok(result.error instanceof AppError, result.error);
            } else {
                assert.equal(result.item.degrees ?? 0, request.targetDegrees);
                completedWalkCount += 1;
            }
        }),
        { runCount: 500 },
    );
    assert.ok(completedWalkCount > 100, `only ${completedWalkCount} walks completed`);
});
