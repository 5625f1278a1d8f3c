import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MINUTE_MS } from '../../../common/durations.js';
import { assertProperty } from '../../support/properties.js';
import { createPanelState } from './panelState.js';

function createRunningPool() {
    const fixture = createPanelState();
    fixture.showLeds({ pool: 'on', filter: 'on' });
    return { ...fixture, getPool: () => fixture.getSnapshot().bodies[0] };
}

for (const [text, expectedTemp, expectedUnit] of [
    ['Air Temp   81°F', 81, 'F'],
    ['Air Temp   81_F', 81, 'F'],
    ['Air Temp    0°F', 0, 'F'],
    ['Air Temp   -3°C', 26.6, 'C'],
]) {
    test(`reads "${text}" as ${expectedTemp} °F, whatever the previous unit`, () => {
        const { showPage, getSnapshot } = createPanelState();
        showPage('Air Temp   20°C');
        showPage(text);
        assert.equal(getSnapshot().airTemp, expectedTemp);
        assert.equal(getSnapshot().tempUnit, expectedUnit);
    });
}

test('ignores the temperatures of the Diagnostic menu', () => {
    const { showPage, getSnapshot, getPool } = createRunningPool();
    ['Water Sensor', 'Cell Temp Sensor', 'Air Temp Sensor'].forEach((label) => showPage(label, '77°F'));
    assert.deepEqual([getPool().waterTemp, getSnapshot().airTemp], [null, null]);
});

test('a temperature expires after five minutes', (testContext) => {
    testContext.mock.timers.enable({ apis: ['Date'] });
    const { showPage, getPool } = createRunningPool();
    showPage('Pool Temp  81°F');
    testContext.mock.timers.tick(5 * MINUTE_MS);
    assert.equal(getPool().waterTemp, 81);
    testContext.mock.timers.tick(1);
    assert.equal(getPool().waterTemp, null);
});

test('a water temperature is discarded when its body stops', () => {
    const { showPage, showLeds, getPool } = createRunningPool();
    showPage('Pool Temp  81°F');
    showLeds({ pool: 'on', filter: 'off' });
    showLeds({ pool: 'on', filter: 'on' });
    assert.equal(getPool().waterTemp, null);
});

for (const [title, leds, expectedOn] of [
    ['a body is off while the Filter LED is dark', { pool: 'on', filter: 'off' }, false],
    ['a blinking Filter LED counts as on', { pool: 'on', filter: 'blinking' }, true],
    ['spillover counts as pool on', { spillover: 'on', filter: 'on' }, true],
]) {
    test(title, () => {
        const { showLeds, getSnapshot } = createPanelState();
        showLeds(leds);
        assert.deepEqual(
            getSnapshot().bodies.map(({ on }) => on),
            [expectedOn, false],
        );
    });
}

test('a body is off if the pump does not restart after the valve pause', (testContext) => {
    testContext.mock.timers.enable({ apis: ['Date'] });
    const { showLeds, getSnapshot } = createRunningPool();
    showLeds({ spa: 'on', filter: 'off' });
    assert.equal(getSnapshot().bodies[1].on, true);
    testContext.mock.timers.tick(MINUTE_MS);
    assert.equal(getSnapshot().bodies[1].on, false);
});

test('Auto Control does not turn on a heater mode whose item reads Off', () => {
    const { showPage, getPool } = createRunningPool();
    showPage('Pool Heater1', 'Off');
    showPage('Heater1', 'Auto Control');
    assert.deepEqual([getPool().heaterMode, getPool().heating], ['off', false]);
});

test('the heater mode is off from a Manual Off page until the override lapses', () => {
    const { showPage, getPool } = createRunningPool();
    showPage('Pool Gas Heater', '88°F');
    showPage('Gas Heater', 'Manual Off');
    assert.equal(getPool().heaterMode, 'off');
    showPage('Gas Heater', 'Auto Control');
    assert.equal(getPool().heaterMode, 'heater');
});

test('the blank half of a blink keeps the setpoint', () => {
    const { showPage, getPool } = createRunningPool();
    showPage('Pool Heater1', '88°F');
    showPage('Pool Heater1', '');
    assert.equal(getPool().setpoint, 88);
});

for (const leds of [{ service: 'on' }, { service: 'blinking' }, { systemOff: 'on' }]) {
    test(`the LEDs ${JSON.stringify(leds)} mean service mode`, () => {
        const { showLeds, getSnapshot } = createPanelState();
        showLeds(leds);
        assert.equal(getSnapshot().serviceMode, true);
    });
}

test('a freeze setting in a menu is not freeze protection', () => {
    const { showPage, getSnapshot } = createRunningPool();
    showPage('Configuration', 'Menu-Unlocked');
    showPage('Freeze Protect', 'Enabled');
    assert.equal(getSnapshot().freezeProtection, false);
});

test('any sequence of pages keeps the memory small and the temperatures finite', () => {
    const words = fc.constantFrom(
        'Pool ',
        'Spa ',
        'Air ',
        'Temp ',
        'Heater',
        'Solar',
        'Off',
        'Manual Off',
        'Menu',
        '°F',
        '°C',
        '-',
    );
    const line = fc
        .array(fc.oneof(words, fc.nat().map(String), fc.string({ unit: 'binary' })), { maxLength: 4 })
        .map((parts) => parts.join('').slice(0, 40));
    const heaterItemPage = fc.nat().map((number) => [`Pool Heater${number}`, '88°F']);
    const pages = fc.array(fc.oneof(fc.tuple(line, line), heaterItemPage), { minLength: 50, maxLength: 100 });
    assertProperty(
        fc.property(pages, (pageLines) => {
            const { panel, showPage, getSnapshot, getPool } = createRunningPool();
            pageLines.forEach((lines) => showPage(...lines));
            const temperatures = [getSnapshot().airTemp, getPool().waterTemp, getPool().setpoint];
            assert.ok(temperatures.every((value) => value === null || Number.isFinite(value)));
            assert.ok(JSON.stringify(panel.memory.values).length < 2000);
        }),
        { runCount: 50 },
    );
});
