import { after, before } from 'node:test';
import { LEGACY_OUTPUTS } from '../../../common/enums.js';
import { toHomeNetworkAddress } from '../../../dev/nodeSockets.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { startSimulatedTablet } from '../../../dev/tabletLink.js';
import { assertIncludes } from '../../support/assertions.js';
import { startTestStack } from '../../support/testStack.js';

function createPoolControls({ owner, pool, phoneLive }) {
    const waitForResult = ({ id }) =>
        phoneLive.waitForEvent('command', (event) => event.id === id && event.state !== 'working');
    const buildBodyCommand = async (kind, changes) => ({
        targetType: 'body',
        targetId: (await pool.getBody(kind)).id,
        ...changes,
    });

    async function applyCommand(command) {
        assertIncludes(await waitForResult(await owner.api.post('/commands', command)), { state: 'ok', code: null });
    }

    return {
        ...pool,
        api: owner.api,
        waitForResult,
        sendBodyCommand: async (kind, changes) =>
            owner.api.send('POST', '/commands', await buildBodyCommand(kind, changes)),
        changeBody: async (kind, changes) => applyCommand(await buildBodyCommand(kind, changes)),
        changeCircuit: async (changes) =>
            applyCommand({ targetType: 'circuit', targetId: (await pool.getStatus()).circuits.at(-1).id, ...changes }),
        countActiveCircuits: () => pool.model.circuits.filter(({ on }) => on).length,
    };
}

/** Starts a server for the enclosing suite, and returns a function that connects a new simulated pool to it. */
export function startConformanceStack({ family, quirks, route }) {
    const usesTablet = route === 'tablet';
    let stack;
    let defaultTiming;
    before(async () => {
        stack = await startTestStack({ settings: usesTablet ? { controllerNetworks: [] } : {} });
        defaultTiming = stack.timing.byFamily[family];
    });
    after(() => stack.stop());

    return async function connectPool(context, { model: modelOptions, timing } = {}) {
        context.after(stack.reset);
        stack.timing.byFamily[family] = { ...defaultTiming, ...timing };
        const model = new PoolModel(modelOptions);
        const legacyOptions = {
            hasSpa: Boolean(model.getBody('spa')),
            outputs: LEGACY_OUTPUTS.slice(0, model.circuits.length),
        };
        const owner = await stack.createOwner();
        const pool = await stack.addPool(owner, {
            family,
            model,
            quirks,
            options: family === 'familyB_legacy' ? legacyOptions : {},
            getAddress: usesTablet ? toHomeNetworkAddress : undefined,
            waitsForOnline: false,
        });
        if (usesTablet) {
            const kiosk = await stack.linkKiosk(owner, pool);
            context.after((await startSimulatedTablet({ serverUrl: stack.url, kioskToken: kiosk.token })).stop);
        }
        // A ProLogic's heaters are known only after its first menu walk.
        const isHeaterKnown = ({ heaterModes }) => model.heatSources.length === 0 || heaterModes.length > 0;
        const status = await pool.waitForStatus(
            ({ controller, bodies }) => controller.online && bodies.every(isHeaterKnown),
        );
        assertIncludes(status.controller, { route });

        return {
            ...createPoolControls({ owner, pool, phoneLive: await stack.connectLive(owner.token) }),
            advanceClock: stack.clock.advance,
        };
    };
}
