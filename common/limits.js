export const SETPOINT_LIMITS = { F: { min: 40, max: 104 }, C: { min: 4, max: 40 } };
export const COMMAND_TIMEOUT_MS = 10_000;

export const MAX_NAME_LENGTH = 30;
export const MAX_EMAIL_LENGTH = 254;
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const SIGN_IN_CODE_LENGTH = 6;
export const PIN_LENGTH = { min: 4, max: 8 };
export const GUEST_PIN_LENGTH = 6;

export const AUTO_LOCK_MINUTES = { min: 1, max: 30, default: 5 };
export const KEEP_WARM_MINUTES = { min: 15, max: 720, default: { spa: 120, pool: 240 } };

export const MAX_FAVOURITES = 12;
export const MAX_CONTROLLERS = 20;
export const MAX_KIOSKS = 50;
export const MAX_GUESTS = 500;
export const MAX_SCENES = 200;
export const MAX_SCENE_ITEMS = 128;
export const MAX_HEAT_SCHEDULES = 50;
export const ACTIVITY_PAGE_SIZE = { default: 50, max: 200 };
