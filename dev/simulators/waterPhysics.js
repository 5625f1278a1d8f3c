const BTU_PER_GALLON_DEGREE = 8.34;

/** Returns the fraction of its rated output that a heat pump delivers: all at 80 °F air, two thirds at 50 °F. */
export function getHeatPumpOutputFactor(airTemp) {
    return Math.min(1, Math.max(0, 1 - (80 - airTemp) / 90));
}

/** Returns °F per hour. `lossCoefficient` is in BTU/h for each ft² of surface and each °F above the air. */
export function getWaterTempRate({
    gallons,
    surfaceSquareFeet,
    lossCoefficient,
    waterTemp,
    airTemp,
    heatInputBtuPerHour,
}) {
    const lossBtuPerHour = lossCoefficient * surfaceSquareFeet * (waterTemp - airTemp);
    return (heatInputBtuPerHour - lossBtuPerHour) / (gallons * BTU_PER_GALLON_DEGREE);
}
