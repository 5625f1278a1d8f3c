import net from 'node:net';
import { encodeFrame } from '../../../server/drivers/screenlogic/frames.js';
import { PoolModel } from '../PoolModel.js';
import { listenOnLoopback, startSimulatorHost } from '../simulatorHost.js';
import { ClientConnection } from './ClientConnection.js';
import { encodeStatus } from './payloads.js';
import { RequestDecoder } from './RequestDecoder.js';
import { SimulatedGateway } from './SimulatedGateway.js';

const DEFAULT_QUIRKS = {
    macAddress: '00-C0-33-01-02-03',
    // Builds up to 736 fill the upper 16 equipment flags with ones.
    firmwareBuild: 738,
    // The displaced pool's circuit reads `on`, or is `paused`: it reads off, then resumes.
    poolWhileSpaOn: 'on',
    // A write that follows another sooner than this is lost without a reply.
    minWriteGapMs: 0,
    // A connection that sends nothing for this long is closed, subscribed or not.
    idleTimeoutMs: 600_000,
};

/**
 * Starts a ScreenLogic gateway on loopback. A `password` is enforced, as it is for a client on another subnet.
 * Beyond the common simulator interface it has `setSyncing(isSyncing)`, under which every value reads 0, and
 * `setBooting(isBooting)`, under which a connection is closed on its first bytes.
 */
export async function startScreenLogicSimulator({ model = new PoolModel(), port, password, ...quirkOverrides } = {}) {
    const quirks = { ...DEFAULT_QUIRKS, ...quirkOverrides };
    const gateway = new SimulatedGateway(model, quirks);
    const clients = new Set();
    let lastStatusPayload;
    let isBooting = false;

    function pushStatusIfChanged() {
        const payload = encodeStatus(gateway.getStatus());
        if (payload.equals(lastStatusPayload)) {
            return;
        }
        lastStatusPayload = payload;
        clients.forEach((client) => client.pushStatus(payload));
    }

    function acceptClient(socket, { faults, sendReply }) {
        const sendFrame = (frame) => sendReply(() => socket.write(encodeFrame(frame)));
        const client = new ClientConnection({ gateway, faults, quirks, password, sendFrame });
        const requestDecoder = new RequestDecoder();
        const idleTimer = setTimeout(() => socket.destroy(), quirks.idleTimeoutMs);
        clients.add(client);
        socket.on('data', (chunk) => {
            idleTimer.refresh();
            try {
                const requests = requestDecoder.decodeChunk(chunk);
                if (isBooting) {
                    socket.destroy();
                } else if (!faults.silent) {
                    requests.forEach((request) => client.handleRequest(request));
                }
            } catch (error) {
                socket.destroy(error);
            }
        });
        socket.once('close', () => {
            clearTimeout(idleTimer);
            clients.delete(client);
        });
    }

    async function listen({ port: listenPort, ...hostContext }) {
        const server = net.createServer((socket) => acceptClient(socket, hostContext));
        const listener = await listenOnLoopback(server, listenPort);
        lastStatusPayload = encodeStatus(gateway.getStatus());
        model.on('change', pushStatusIfChanged);
        server.once('close', () => model.off('change', pushStatusIfChanged));
        return listener;
    }

    return {
        ...(await startSimulatorHost({ model, port, listen })),
        setSyncing(isSyncing) {
            gateway.isSyncing = isSyncing;
            pushStatusIfChanged();
        },
        setBooting(value) {
            isBooting = value;
        },
    };
}
