import { startDatagramServer } from '../../../dev/simulators/omnilogic/datagramServer.js';
import { DEFAULT_OPTIONS } from '../../../dev/simulators/omnilogic/index.js';
import { buildReplyMessages } from '../../../dev/simulators/omnilogic/replyMessages.js';
import { startSimulatorHost } from '../../../dev/simulators/simulatorHost.js';
import { MESSAGE_TYPES } from '../../../server/drivers/omnilogic/message.js';
import { FAST_SIMULATOR_OPTIONS } from './fastTiming.js';

/** Answers reads with the XML in `documents`. `requests` collects what it receives. */
export async function startReplayServer(testContext, documents) {
    const requests = [];
    const options = { ...DEFAULT_OPTIONS, ...FAST_SIMULATOR_OPTIONS, onRequest: (request) => requests.push(request) };

    function handleRequest({ name }) {
        if (name === 'RequestConfiguration') {
            return buildReplyMessages(MESSAGE_TYPES.configuration, documents.configuration, {
                ...options,
                shape: 'blocks',
            });
        }
        if (name === 'RequestTelemetryData') {
            return buildReplyMessages(MESSAGE_TYPES.telemetry, documents.telemetry, { ...options, shape: 'single' });
        }
        return [];
    }

    const server = await startSimulatorHost({
        listen: (settings) => startDatagramServer({ ...settings, options, handleRequest }),
    });
    testContext.after(server.stop);
    return { ...server, requests };
}
