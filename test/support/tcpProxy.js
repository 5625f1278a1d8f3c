import net from 'node:net';
import { listenOnLoopback } from '../../dev/simulators/simulatorHost.js';

/** Forwards a loopback port to `target`, so that a test can cut or stall connections without touching the target. */
export async function startTcpProxy(target) {
    const sockets = new Set();
    let isRefusing = false;

    function forwardData(source, destination) {
        sockets.add(source);
        source.on('data', (chunk) => destination.write(chunk));
        source.on('error', () => {});
        source.once('close', () => {
            sockets.delete(source);
            destination.destroy();
        });
    }

    const server = net.createServer((client) => {
        if (isRefusing) {
            client.destroy();
            return;
        }
        const upstream = net.connect({ ...target, noDelay: true });
        forwardData(client, upstream);
        forwardData(upstream, client);
    });
    const listener = await listenOnLoopback(server, 0);

    /** Drops open connections and refuses new ones. */
    function cutConnections() {
        isRefusing = true;
        sockets.forEach((socket) => socket.destroy());
    }

    return {
        port: listener.port,
        cutConnections,
        /** Keeps open connections open but carries nothing, as a network partition does. */
        stallConnections() {
            isRefusing = true;
            sockets.forEach((socket) => socket.removeAllListeners('data').removeAllListeners('close'));
        },
        acceptConnections() {
            isRefusing = false;
        },
        stop() {
            cutConnections();
            return listener.close();
        },
    };
}
