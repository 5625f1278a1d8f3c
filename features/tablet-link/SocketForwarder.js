import { isAllowedTarget } from './targetGuard.js';

export const MAX_SOCKETS = 64;
// Lengths count base64 characters. A chunk holds the largest datagram and fits in one live message.
export const MAX_CHUNK_LENGTH = 96 * 1024;
export const MAX_UNWRITTEN_LENGTH = 256 * 1024;
export const MAX_UNACKNOWLEDGED_LENGTH = 1024 * 1024;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

function isValidChunk(data) {
    return (
        typeof data === 'string' &&
        data.length <= MAX_CHUNK_LENGTH &&
        data.length % 4 === 0 &&
        BASE64_PATTERN.test(data)
    );
}

/** Opens sockets for the server and forwards their bytes. A socket that would overflow a buffer is closed. */
export class SocketForwarder {
    #sockets;
    #sendEvent;
    #targets = [];
    #channelsById = new Map();
    /** Also counts cancelled sockets that are still connecting, which have left `#channelsById`. */
    #socketCount = 0;
    #unacknowledgedLength = 0;

    constructor({ sockets, sendEvent }) {
        this.#sockets = sockets;
        this.#sendEvent = sendEvent;
    }

    setTargets({ targets }) {
        this.#targets = Array.isArray(targets) ? targets : [];
        for (const [id, { target }] of this.#channelsById) {
            if (!isAllowedTarget(target, this.#targets)) {
                this.#endChannel(id, 'not_allowed');
            }
        }
    }

    openChannel({ id, protocol, host, port }) {
        if (typeof id !== 'string' || this.#channelsById.has(id)) {
            return;
        }
        const target = { host, port };
        if (!['tcp', 'udp'].includes(protocol) || !isAllowedTarget(target, this.#targets)) {
            this.#sendEvent('link:close', { id, reason: 'not_allowed' });
        } else if (this.#socketCount >= MAX_SOCKETS) {
            this.#sendEvent('link:close', { id, reason: 'too_many_sockets' });
        } else {
            this.#channelsById.set(id, { target, socket: this.#openSocket(id, protocol, target), unwrittenLength: 0 });
        }
    }

    writeToController({ id, data }) {
        const channel = this.#channelsById.get(id);
        if (!channel || !isValidChunk(data)) {
            return;
        }
        channel.unwrittenLength += data.length;
        if (channel.unwrittenLength > MAX_UNWRITTEN_LENGTH) {
            this.#endChannel(id, 'overflow');
            return;
        }
        channel.socket.write(data, () => {
            channel.unwrittenLength -= data.length;
        });
    }

    closeChannel({ id }) {
        const channel = this.#channelsById.get(id);
        this.#channelsById.delete(id);
        channel?.socket.close();
    }

    /** Closes every socket without telling the server, and discards the state of the ended live connection. */
    resetState() {
        [...this.#channelsById.keys()].forEach((id) => this.closeChannel({ id }));
        this.#targets = [];
        this.#unacknowledgedLength = 0;
    }

    #openSocket(id, protocol, target) {
        const handlers = {
            onOpen: () => this.#sendEvent('link:opened', { id }),
            onData: (data) => this.#sendToServer(id, data),
            onClose: () => {
                this.#socketCount -= 1;
                this.#endChannel(id, 'closed');
            },
        };
        this.#socketCount += 1;
        return protocol === 'tcp'
            ? this.#sockets.openStream(target, handlers)
            : this.#sockets.openDatagramSocket(target, handlers);
    }

    #sendToServer(id, data) {
        if (this.#unacknowledgedLength + data.length > MAX_UNACKNOWLEDGED_LENGTH) {
            this.#endChannel(id, 'overflow');
            return;
        }
        this.#unacknowledgedLength += data.length;
        for (let offset = 0; offset < data.length; offset += MAX_CHUNK_LENGTH) {
            const chunk = data.slice(offset, offset + MAX_CHUNK_LENGTH);
            this.#sendEvent('link:data', { id, data: chunk }, () => {
                this.#unacknowledgedLength -= chunk.length;
            });
        }
    }

    #endChannel(id, reason) {
        if (this.#channelsById.has(id)) {
            this.closeChannel({ id });
            this.#sendEvent('link:close', { id, reason });
        }
    }
}
