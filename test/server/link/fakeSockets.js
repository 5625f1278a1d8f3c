import { createNodeSockets } from '../../../dev/nodeSockets.js';

/** Returns tablet sockets that dial nothing. Each entry of `dials` holds its target, handlers and written data. */
export function createRecordingSockets(onDial = () => {}) {
    const dials = [];
    const createOpener = (protocol) => (target, handlers) => {
        const dial = { protocol, ...target, ...handlers, writes: [], isClosed: false, close };

        function close() {
            if (!dial.isClosed) {
                dial.isClosed = true;
                handlers.onClose();
            }
        }

        dials.push(dial);
        onDial(dial);
        return { write: (data, onWritten) => dial.writes.push({ data, onWritten }), close };
    };
    return { dials, openStream: createOpener('tcp'), openDatagramSocket: createOpener('udp') };
}

/** Returns the sockets of a tablet on a network with no controller. */
export function createRefusingSockets() {
    return createRecordingSockets((dial) => setImmediate(dial.close));
}

/** Returns the sockets of a tablet in a home where `simulator` answers at every TCP address. */
export function createHomeSockets(simulator) {
    const { openStream } = createNodeSockets();
    return { openStream: (target, handlers) => openStream({ ...target, port: simulator.port }, handlers) };
}
