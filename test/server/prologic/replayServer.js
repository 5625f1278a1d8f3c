import net from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { rs485Driver } from '../../../server/drivers/prologic/index.js';
import { readSnapshotOnce } from '../../../server/equipment/driverConnection.js';
import { openLoopbackTransport } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Starts an RS-485 adapter that calls `replay(socket)` for each client and counts the bytes that it receives. */
export async function startReplayServer(testContext, replay) {
    let receivedByteCount = 0;
    const server = net.createServer((socket) => {
        socket.on('data', (chunk) => {
            receivedByteCount += chunk.length;
        });
        replay(socket);
    });
    const listener = await listenOnLoopback(server, 0);
    testContext.after(() => listener.close());
    return {
        address: `rs485://${LOOPBACK_HOST}:${listener.port}`,
        async countReceivedBytes() {
            await waitUntil(() => listener.getConnectionCount() === 0);
            return receivedByteCount;
        },
    };
}

export function probeAddress(address, { driver = rs485Driver, timingOverrides } = {}) {
    return readSnapshotOnce({ driver, settings: { address }, timingOverrides, openTransport: openLoopbackTransport });
}
