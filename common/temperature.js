import { SETPOINT_LIMITS } from './limits.js';

/** Converts `degrees` in `unit` to °F. One decimal represents every whole °C exactly. */
export function toFahrenheit(degrees, unit) {
    return unit === 'C' ? Math.round(degrees * 18 + 320) / 10 : degrees;
}

export function fromFahrenheit(fahrenheit, unit) {
    return unit === 'C' ? (fahrenheit - 32) / 1.8 : fahrenheit;
}

/** Returns whole degrees in `unit`: the form in which controllers store setpoints and screens show readings. */
export function toWholeDegrees(fahrenheit, unit) {
    // Adding 0 converts -0 to 0.
    return Math.round(fromFahrenheit(fahrenheit, unit)) + 0;
}

/** Returns the number to display for a setpoint. °C uses halves, so that each 1 °F step has a distinct value. */
export function toDisplaySetpoint(fahrenheit, displayUnit) {
    return displayUnit === 'C' ? Math.round(fromFahrenheit(fahrenheit, 'C') * 2) / 2 : Math.round(fahrenheit);
}

/** Returns the nearest setpoint, in °F, that a controller using `controllerUnit` can store for `body`. */
export function clampSetpoint(fahrenheit, body, controllerUnit) {
    const productLimits = SETPOINT_LIMITS[controllerUnit];
    const min = Math.max(productLimits.min, toWholeDegrees(body.minSetpoint, controllerUnit));
    const max = Math.min(productLimits.max, toWholeDegrees(body.maxSetpoint, controllerUnit));
    const degrees = Math.min(max, Math.max(min, toWholeDegrees(fahrenheit, controllerUnit)));
    return toFahrenheit(degrees, controllerUnit);
}

/** Returns the adjacent setpoint that the controller can store. `direction` is 1 or -1. */
export function stepSetpoint(fahrenheit, direction, body, controllerUnit) {
    const degrees = toWholeDegrees(fahrenheit, controllerUnit) + direction;
    return clampSetpoint(toFahrenheit(degrees, controllerUnit), body, controllerUnit);
}
