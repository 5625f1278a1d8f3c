import { EventEmitter } from 'node:events';
import { Duplex } from 'node:stream';
import ipaddr from 'ipaddr.js';
import { ConnectionError } from '../../drivers/errors.js';

export const MAX_UNREAD_BYTES = 1024 * 1024;

/** Returns `{ host, port }` if a tablet may dial the address, otherwise null. */
export function getTabletTarget({ host, port, isRs485 }) {
    const isPrivateIp = ipaddr.IPv4.isValidFourPartDecimal(host) && ipaddr.IPv4.parse(host).range() === 'private';
    // An RS-485 key must follow a keep-alive frame within milliseconds, which the internet cannot promise.
    return isPrivateIp && !isRs485 ? { host, port } : null;
}

function createStreamEndpoint({ writeBuffer, closeChannel }) {
    const stream = new Duplex({
        allowHalfOpen: false,
        read() {},
        writev(writes, callback) {
            writeBuffer(Buffer.concat(writes.map(({ chunk }) => chunk)));
            callback();
        },
        // The tablet's sockets cannot half-close, so end() closes both directions.
        final(callback) {
            closeChannel();
            stream.push(null);
            callback();
        },
        destroy(error, callback) {
            closeChannel();
            callback(error);
        },
    });
    // Every error is followed by `close`, which is the event that drivers handle.
    stream.on('error', () => {});

    function receiveBuffer(buffer) {
        if (stream.readableLength + buffer.length > MAX_UNREAD_BYTES) {
            stream.destroy(new ConnectionError('unreachable', `Unread data exceeds ${MAX_UNREAD_BYTES} bytes`));
        } else {
            stream.push(buffer);
        }
    }

    return { socket: stream, receiveBuffer, end: () => stream.push(null), destroy: () => stream.destroy() };
}

function createDatagramEndpoint({ writeBuffer, closeChannel }) {
    const socket = Object.assign(new EventEmitter(), { send: writeBuffer, close });
    let isClosed = false;

    function close() {
        if (!isClosed) {
            isClosed = true;
            closeChannel();
            process.nextTick(() => socket.emit('close'));
        }
    }

    return { socket, receiveBuffer: (buffer) => socket.emit('message', buffer), end: close, destroy: close };
}

/** Returns a transport that dials `target` from the tablet behind `link`. Its sockets close when `signal` aborts. */
export function createTabletTransport({ link, target, signal, failConnection }) {
    link.signal.throwIfAborted();
    signal.throwIfAborted();
    const handleLinkEnd = () => failConnection(link.signal.reason);
    link.signal.addEventListener('abort', handleLinkEnd);
    signal.addEventListener('abort', () => link.signal.removeEventListener('abort', handleLinkEnd));

    function openSocket(protocol, createEndpoint) {
        return new Promise((resolve, reject) => {
            signal.throwIfAborted();
            const handlers = { onOpen: handleOpen, onData: handleData, onClose: handleClose };
            const id = link.openChannel({ protocol, ...target }, handlers);
            const endpoint = createEndpoint({
                writeBuffer: (buffer) => link.writeToChannel(id, buffer),
                closeChannel: () => link.closeChannel(id),
            });
            let isOpen = false;

            function handleOpen() {
                isOpen = true;
                resolve(endpoint.socket);
            }

            // The driver parses these bytes synchronously, and an error in it must end only this connection.
            function handleData(buffer) {
                try {
                    endpoint.receiveBuffer(buffer);
                } catch (error) {
                    failConnection(error);
                }
            }

            function handleClose(reason) {
                if (isOpen) {
                    endpoint.end();
                } else {
                    reject(new ConnectionError('unreachable', `Tablet could not open the socket: ${reason}`));
                    endpoint.destroy();
                }
            }

            function handleAbort() {
                reject(signal.reason);
                endpoint.destroy();
            }

            signal.addEventListener('abort', handleAbort);
            endpoint.socket.once('close', () => signal.removeEventListener('abort', handleAbort));
        });
    }

    return {
        route: 'tablet',
        openStream: () => openSocket('tcp', createStreamEndpoint),
        openDatagramSocket: () => openSocket('udp', createDatagramEndpoint),
    };
}
