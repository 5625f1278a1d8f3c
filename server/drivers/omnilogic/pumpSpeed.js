const FULL_SPEED = 100;
const DUAL_SPEED_LOW = 50;
// Applies whatever limits are configured. A client that sends 1 for "on" leaves a last speed of 1 % behind.
const MIN_USABLE_SPEED = 10;

/**
 * Returns the percentage at which to run a filter or pump: `preferredSpeed` if the pump supports it, otherwise its
 * maximum. The result is raised to `requiredSpeed` as far as the pump allows.
 */
export function selectPumpSpeed({ speedType, minSpeed, maxSpeed }, preferredSpeed, requiredSpeed = 0) {
    if (speedType === 'SINGLE_SPEED') {
        return FULL_SPEED;
    }
    if (speedType === 'DUAL_SPEED') {
        return preferredSpeed === DUAL_SPEED_LOW && requiredSpeed <= DUAL_SPEED_LOW ? DUAL_SPEED_LOW : FULL_SPEED;
    }
    const lowerLimit = Math.max(minSpeed ?? 0, MIN_USABLE_SPEED);
    const upperLimit = maxSpeed >= lowerLimit ? Math.min(maxSpeed, FULL_SPEED) : FULL_SPEED;
    const speed = preferredSpeed >= lowerLimit ? Math.max(preferredSpeed, requiredSpeed) : upperLimit;
    return Math.min(speed, upperLimit);
}
