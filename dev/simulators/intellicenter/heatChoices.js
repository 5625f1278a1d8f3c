const OFF_CHOICE = { modeNumber: '1', heaterId: '00000', heaterMode: 'off' };
const CHOICES = [
    { modeNumber: '2', heaterId: 'H0001', heaterMode: 'heater', subtype: 'GENERIC', name: 'Gas Heater' },
    { modeNumber: '3', heaterId: 'H0002', heaterMode: 'solar', subtype: 'SOLAR', name: 'Solar' },
    { modeNumber: '5', heaterId: 'H0003', heaterMode: 'heatpump', subtype: 'ULTRA', name: 'UltraTemp' },
];
const PREFERRED_CHOICES = [
    { modeNumber: '4', heaterId: 'HXSLR', heaterMode: 'solar', subtype: 'HXSLR', name: 'Solar Preferred' },
    { modeNumber: '6', heaterId: 'HXULT', heaterMode: 'heatpump', subtype: 'HXULT', name: 'UltraTemp Pref' },
];
const HYBRID_CHOICES = [
    { modeNumber: '7', heaterMode: 'heater' },
    { modeNumber: '8', heaterMode: 'heatpump' },
    { modeNumber: '9', heaterMode: 'heatpump' },
    { modeNumber: '10', heaterMode: 'heater' },
].map((choice) => ({ ...choice, heaterId: 'H0001', subtype: 'HCOMBO', name: 'Hybrid' }));

/** Returns the panel's heat menu. The first choice with a given `heaterMode` is the plain one. */
export function listHeatChoices(heatSources, hybridHeater) {
    const preferredChoices = heatSources.includes('heater') ? PREFERRED_CHOICES : [];
    const choices = hybridHeater
        ? [...HYBRID_CHOICES, ...CHOICES.filter(({ heaterMode }) => heaterMode === 'solar')]
        : [...CHOICES, ...preferredChoices];
    return [OFF_CHOICE, ...choices.filter(({ heaterMode }) => heatSources.includes(heaterMode))];
}
