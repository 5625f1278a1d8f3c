import { once } from 'node:events';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts a TCP or HTTP `server` on loopback. Its `close()` also destroys open connections, as a power cut does. */
export async function listenOnLoopback(server, port) {
    const sockets = new Set();
    server.on('connection', (socket) => {
        sockets.add(socket);
        socket.setNoDelay(true);
        socket.on('error', () => {});
        socket.once('close', () => sockets.delete(socket));
    });
    server.listen(port, LOOPBACK_HOST);
    await once(server, 'listening');
    return {
        port: server.address().port,
        getConnectionCount: () => sockets.size,
        async close() {
            const closed = once(server, 'close');
            server.close();
            sockets.forEach((socket) => socket.destroy());
            await closed;
        },
    };
}

/**
 * Gives a protocol simulator its faults and power switch.
 * `listen({ port, faults, sendReply })` resolves to `{ port, close }`, and runs again on each power-on.
 * Everything that the simulator writes goes through `sendReply(write)`, which applies `silent` and `responseDelayMs`.
 */
export async function startSimulatorHost({ model, port = 0, scheme = '', listen }) {
    const faults = { dropCommands: false, responseDelayMs: 0, silent: false };

    function sendReply(write) {
        if (faults.silent) {
            return;
        }
        if (faults.responseDelayMs > 0) {
            setTimeout(write, faults.responseDelayMs).unref();
        } else {
            write();
        }
    }

    let listener = await listen({ port, faults, sendReply });
    const boundPort = listener.port;

    async function powerOff() {
        const activeListener = listener;
        listener = null;
        await activeListener?.close();
    }

    async function powerOn() {
        listener ??= await listen({ port: boundPort, faults, sendReply });
    }

    return {
        address: `${scheme}${LOOPBACK_HOST}:${boundPort}`,
        port: boundPort,
        model,
        faults,
        isPoweredOn: () => listener !== null,
        getConnectionCount: () => listener?.getConnectionCount?.() ?? 0,
        powerOff,
        powerOn,
        stop: powerOff,
    };
}
