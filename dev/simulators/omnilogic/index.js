import { MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { startSimulatorHost } from '../simulatorHost.js';
import { startDatagramServer } from './datagramServer.js';
import { buildReplyMessages } from './replyMessages.js';
import { SimulatedBackyard } from './SimulatedBackyard.js';

export const DEFAULT_OPTIONS = {
    variant: 'standard',

    // Wire behaviour. A shape is `single` (one message) or `blocks` (a lead and its blocks).
    configurationShape: 'blocks',
    telemetryShape: 'single',
    isCompressed: true,
    blockBytes: 1024,
    waitsForBlockAck: true,
    retransmitIntervalMs: 2100,
    floodRequestCount: 25,
    floodSilenceMs: 60_000,
    telemetryLagMs: 0,

    // Installed equipment.
    hasOldFirmware: false,
    hasAirSensor: true,
    filterType: 'FMT_VARIABLE_SPEED_PUMP',
    minPumpSpeed: 18,
    initialPumpSpeed: 50,
    minSetpoint: 65,
    maxSetpoint: 104,
    lightType: 'COLOR_LOGIC_UCL',
    initialShowSpeed: 4,
    initialBrightness: 4,

    // Transitions. Where enabled on a controller, the first three take 35 s, 120 to 180 s and 300 s.
    valveChangeMs: 0,
    primingMs: 0,
    heaterCoolDownMs: 0,
    // Only the 15 s of white is a known duration.
    lightWhiteMs: 15_000,
    lightChangeMs: 2000,
    lightCoolDownMs: 5000,

    // Test hooks. `isMessageLost` sees messages in both directions; `onRequest` sees every request except acks.
    isMessageLost: () => false,
    onRequest: () => {},
};

function createRequestHandler({ model, backyard, faults, options }) {
    // Each entry is the telemetry from just before a write, which is served until `expiresAt`.
    let staleTelemetry = [];

    function getTelemetry() {
        staleTelemetry = staleTelemetry.filter(({ expiresAt }) => expiresAt > performance.now());
        return staleTelemetry[0]?.xml ?? backyard.formatTelemetry();
    }

    return function handleRequest(request) {
        backyard.syncWithModel();
        if (request.name === 'RequestConfiguration') {
            const shape = options.configurationShape;
            return buildReplyMessages(MESSAGE_TYPES.configuration, backyard.formatConfiguration(), {
                ...options,
                shape,
            });
        }
        if (request.name === 'RequestTelemetryData') {
            const shape = options.telemetryShape;
            return buildReplyMessages(MESSAGE_TYPES.telemetry, getTelemetry(), { ...options, shape });
        }
        if (!faults.dropCommands && !model.serviceMode) {
            staleTelemetry.push({
                xml: backyard.formatTelemetry(),
                expiresAt: performance.now() + options.telemetryLagMs,
            });
            backyard.applyWrite(request);
        }
        return [];
    };
}

/**
 * Starts an OmniLogic (`variant: 'standard'`) or OmniPL (`'compact'`) on a loopback UDP port. `quirks` override
 * DEFAULT_OPTIONS. The result also has `finishTransitions()`, which ends every light and filter transition at once.
 */
export async function startOmniLogicSimulator({ model, port, ...quirks }) {
    const options = { ...DEFAULT_OPTIONS, ...quirks };
    const backyard = new SimulatedBackyard(model, options);
    const host = await startSimulatorHost({
        model,
        port,
        listen: ({ faults, ...serverSettings }) =>
            startDatagramServer({
                ...serverSettings,
                options,
                handleRequest: createRequestHandler({ model, backyard, faults, options }),
            }),
    });
    return { ...host, finishTransitions: () => backyard.finishTransitions() };
}
