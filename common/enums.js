export const CONTROLLER_FAMILIES = [
    'familyA_native',
    'familyA_gateway',
    'familyB_standard',
    'familyB_compact',
    'familyB_legacy',
];
export const TEMP_UNITS = ['F', 'C'];
export const BODY_KINDS = ['pool', 'spa'];
export const HEATER_MODES = ['off', 'heater', 'solar', 'heatpump'];
export const GUEST_ROLES = ['family', 'guest', 'service'];
export const TILE_TYPES = ['scene', 'heatSchedule', 'circuit'];

// The ProLogic RS-485 bus has no inventory, so the owner selects the installed outputs from this list.
export const LEGACY_OUTPUTS = [
    'lights',
    ...Array.from({ length: 14 }, (_, index) => `aux${index + 1}`),
    'valve3',
    'valve4',
];
export const LEGACY_KEY_FRAMES = ['remote', 'local', 'wireless'];
export const DEFAULT_LEGACY_OPTIONS = { hasSpa: true, outputs: ['lights', 'aux1', 'aux2'], keyFrame: 'remote' };
