import dgram from 'node:dgram';
import net from 'node:net';
import { createSocketAdapter } from '../features/tablet-link/socketAdapter.js';
import { LOOPBACK_HOST } from './simulators/simulatorHost.js';

export const HOME_NETWORK_HOST = '192.168.1.50';

/** Returns a simulator's address with a private host, which the tablet's guard accepts. */
export function toHomeNetworkAddress(simulatorAddress) {
    return simulatorAddress.replace(LOOPBACK_HOST, HOME_NETWORK_HOST);
}

/** Sends to loopback whatever the host, and reports replies as coming from the requested host. */
class LoopbackDatagramSocket extends dgram.Socket {
    #requestedHost;

    constructor(options) {
        super(options);
        this.on('message', (_message, sender) => {
            sender.address = this.#requestedHost;
        });
    }

    bind(port) {
        return super.bind(port, LOOPBACK_HOST);
    }

    send(message, offset, length, port, host, onSent) {
        this.#requestedHost = host;
        super.send(message, offset, length, port, LOOPBACK_HOST, onSent);
    }
}

/** Returns tablet-link sockets that always connect to loopback on the requested port, where the simulators listen. */
export function createNodeSockets() {
    return createSocketAdapter({
        tcp: { createConnection: ({ port }) => net.createConnection({ host: LOOPBACK_HOST, port }) },
        udp: { createSocket: (options) => new LoopbackDatagramSocket(options) },
    });
}
