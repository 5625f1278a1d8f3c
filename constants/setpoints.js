/** The initial value, in °F, of a new schedule and of a stepper whose controller reports no setpoint. */
export const DEFAULT_SETPOINTS = { pool: 82, spa: 100 };
