import http from 'node:http';
import { WebSocketServer } from 'ws';
import { PoolModel } from '../PoolModel.js';
import { listenOnLoopback, startSimulatorHost } from '../simulatorHost.js';
import { ClientConnection } from './ClientConnection.js';
import { SimulatedPanel } from './SimulatedPanel.js';

const MAX_REQUEST_BYTES = 64 * 1024;
const UPGRADE_REQUIRED_STATUS = 426;

/**
 * Starts an IntelliCenter on loopback. The options after `port` select behaviour that varies or is unconfirmed:
 * - `poolWhileSpaOn`: the displaced pool reads `on`; is `paused` (reads off, then resumes); or is `stopped`.
 * - `hybridHeater`: the model's heater and heat pump are one HCOMBO unit, which ignores writes to HEATER.
 * - `pushBeforeReply`: a write's pushes precede its reply.
 */
export function startIntelliCenterSimulator({
    model = new PoolModel(),
    port,
    poolWhileSpaOn = 'on',
    hybridHeater = false,
    pushBeforeReply = false,
} = {}) {
    const panel = new SimulatedPanel(model, { hybridHeater, poolWhileSpaOn });

    async function listen({ port: listenPort, faults, sendReply }) {
        const clients = new Set();
        const server = http.createServer((_request, response) => response.writeHead(UPGRADE_REQUIRED_STATUS).end());
        const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_REQUEST_BYTES });

        function acceptClient(webSocket) {
            const sendMessage = (message) => sendReply(() => webSocket.send(JSON.stringify(message)));
            const client = new ClientConnection({ panel, faults, pushBeforeReply, sendMessage });
            clients.add(client);
            webSocket.on('message', (data) => {
                if (!faults.silent) {
                    client.handleRequest(data.toString());
                }
            });
            webSocket.on('error', () => webSocket.terminate());
            webSocket.on('close', () => clients.delete(client));
        }

        function pushChanges() {
            const changes = panel.refreshObjects();
            clients.forEach((client) => client.pushChanges(changes));
        }

        server.on('upgrade', (request, socket, head) => {
            // An HTTP server allows half-open sockets, so an upgrade left unanswered would otherwise never close.
            socket.once('end', () => socket.end());
            sendReply(() => webSocketServer.handleUpgrade(request, socket, head, acceptClient));
        });
        const listener = await listenOnLoopback(server, listenPort);
        panel.refreshObjects();
        model.on('change', pushChanges);
        server.once('close', () => model.off('change', pushChanges));
        return listener;
    }

    return startSimulatorHost({ model, port, listen });
}
