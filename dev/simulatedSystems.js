import { SECOND_MS } from '../common/durations.js';
import { startSimulator } from './simulators/index.js';
import { PoolModel } from './simulators/PoolModel.js';

const PORT_OFFSET = 100;

// Systems that are not `isOwned` belong to no account, so that they can be added through the phone's screens.
const SYSTEMS = [
    {
        name: 'Back garden',
        product: 'IntelliCenter',
        family: 'familyA_native',
        isOwned: true,
        model: { heatSources: ['heater', 'solar'] },
    },
    { name: 'Courtyard', product: 'ScreenLogic', family: 'familyA_gateway', isOwned: true },
    { name: 'Lake house', product: 'OmniLogic', family: 'familyB_standard', isOwned: true },
    {
        name: 'Lap pool',
        product: 'OmniPL, through a wall tablet',
        usesTablet: true,
        family: 'familyB_compact',
        isOwned: true,
        model: { bodyKinds: ['pool'], heatSources: ['heatpump'] },
    },
    { name: 'Cottage', product: 'ProLogic, AquaConnect', family: 'familyB_legacy', isOwned: true },
    { name: 'Spare', product: 'IntelliCenter', family: 'familyA_native' },
    {
        name: 'Spare, metric',
        product: 'ProLogic, RS-485',
        family: 'familyB_legacy',
        model: { unit: 'C' },
        quirks: { isRs485: true },
    },
];

/** Starts every simulator on a port derived from `serverPort`, so that stored addresses stay valid between runs. */
export async function startSimulatedSystems(serverPort) {
    const systems = await Promise.all(
        SYSTEMS.map(async ({ model: modelOptions, quirks, ...system }, index) => {
            const model = new PoolModel(modelOptions);
            model.setBody('pool', { on: true });
            model.setBody(model.bodies.at(-1).kind, { heaterMode: model.heatSources[0] });
            const simulator = await startSimulator(system.family, {
                model,
                port: serverPort + PORT_OFFSET + index,
                ...quirks,
            });
            return { ...system, simulator };
        }),
    );
    setInterval(() => systems.forEach(({ simulator }) => simulator.model.advanceTime(SECOND_MS)), SECOND_MS);
    return systems;
}
