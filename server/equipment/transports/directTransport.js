import dgram from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import net from 'node:net';

/** Calls `close` when `signal` aborts, and releases the listener once `socket` has closed. */
function closeOnAbort(socket, signal, close) {
    signal.addEventListener('abort', close, { once: true });
    socket.once('close', () => signal.removeEventListener('abort', close));
}

/** Returns a transport that dials the IPv4 address `ip` from this machine. Its sockets close when `signal` aborts. */
export function createDirectTransport({ ip, port, signal }) {
    async function openStream() {
        signal.throwIfAborted();
        const socket = net.connect({ host: ip, port, noDelay: true });
        // Every error is followed by `close`, which is the event that drivers handle.
        socket.on('error', () => {});
        closeOnAbort(socket, signal, () => socket.destroy(new Error('Connection aborted')));
        await once(socket, 'connect');
        return socket;
    }

    async function openDatagramSocket() {
        signal.throwIfAborted();
        const socketLifetime = new AbortController();
        const socket = dgram.createSocket({ type: 'udp4', signal: socketLifetime.signal });
        const datagramSocket = Object.assign(new EventEmitter(), {
            send(buffer) {
                if (!socketLifetime.signal.aborted) {
                    socket.send(buffer);
                }
            },
            close: () => socketLifetime.abort(),
        });
        // An ICMP error is treated as packet loss, which the driver's retries cover.
        socket.on('error', () => {});
        socket.on('message', (message) => datagramSocket.emit('message', message));
        socket.once('close', () => datagramSocket.emit('close'));
        closeOnAbort(socket, signal, datagramSocket.close);
        socket.connect(port, ip);
        await once(socket, 'connect', { signal: socketLifetime.signal });
        return datagramSocket;
    }

    return { route: 'direct', openStream, openDatagramSocket };
}
