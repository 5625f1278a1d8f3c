import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { z } from 'zod';
import { ConnectionError } from '../../drivers/errors.js';

export const MAX_CHANNELS = 64;
// Lengths count base64 characters. The tablet uses the same chunk length.
export const MAX_CHUNK_LENGTH = 96 * 1024;
export const MAX_UNACKNOWLEDGED_LENGTH = 256 * 1024;

const openedSchema = z.object({ id: z.string() });
const dataSchema = openedSchema.extend({ data: z.base64().max(MAX_CHUNK_LENGTH) });
const closeSchema = openedSchema.extend({ reason: z.enum(['closed', 'not_allowed', 'too_many_sockets', 'overflow']) });

/** The server's end of one tablet's link: channels, each a socket on the tablet, over the kiosk's live connection. */
export class TabletLink {
    #socket;
    #listeners;
    #handlersByChannelId = new Map();
    #abortController = new AbortController();
    #unacknowledgedLength = 0;

    constructor(socket) {
        this.#socket = socket;
        this.#listeners = Object.entries({
            'link:opened': this.#createListener(openedSchema, (handlers) => handlers.onOpen()),
            'link:data': this.#createListener(dataSchema, (handlers, { data }) => {
                handlers.onData(Buffer.from(data, 'base64'));
            }),
            'link:close': this.#createListener(closeSchema, (handlers, { id, reason }) => {
                this.#handlersByChannelId.delete(id);
                handlers.onClose(reason);
            }),
            'link:withdraw': () => this.close(),
            disconnect: () => this.close(),
        });
        this.#listeners.forEach(([event, listener]) => socket.on(event, listener));
        setMaxListeners(0, this.signal);
    }

    /** Aborts when the link ends. */
    get signal() {
        return this.#abortController.signal;
    }

    get principal() {
        return this.#socket.data.principal;
    }

    sendTargets(targets) {
        this.#socket.emit('link:targets', { targets });
    }

    /** Asks the tablet for a socket and returns the channel's id. `handlers` is `{ onOpen, onData, onClose }`. */
    openChannel({ protocol, host, port }, handlers) {
        this.signal.throwIfAborted();
        if (this.#handlersByChannelId.size >= MAX_CHANNELS) {
            throw new ConnectionError('unreachable', `Tablet link already has ${MAX_CHANNELS} channels`);
        }
        const id = randomUUID();
        this.#handlersByChannelId.set(id, handlers);
        this.#socket.emit('link:open', { id, protocol, host, port });
        return id;
    }

    writeToChannel(id, buffer) {
        if (!this.#handlersByChannelId.has(id)) {
            return;
        }
        const data = buffer.toString('base64');
        this.#unacknowledgedLength += data.length;
        if (this.#unacknowledgedLength > MAX_UNACKNOWLEDGED_LENGTH) {
            // Only ending the connection frees what is queued on it. The kiosk reconnects and offers a new link.
            this.#socket.disconnect(true);
            return;
        }
        for (let offset = 0; offset < data.length; offset += MAX_CHUNK_LENGTH) {
            this.#sendChunk(id, data.slice(offset, offset + MAX_CHUNK_LENGTH));
        }
    }

    closeChannel(id) {
        if (this.#handlersByChannelId.delete(id)) {
            this.#socket.emit('link:close', { id });
        }
    }

    close() {
        this.#listeners.forEach(([event, listener]) => this.#socket.off(event, listener));
        this.#abortController.abort(new ConnectionError('tablet_offline'));
    }

    #sendChunk(id, data) {
        this.#socket.emit('link:data', { id, data }, () => {
            this.#unacknowledgedLength -= data.length;
        });
    }

    /** Returns a listener that ignores invalid payloads, and ids that are not this link's own open channels. */
    #createListener(schema, handleEvent) {
        return (payload, acknowledge) => {
            const parsed = schema.safeParse(payload);
            const handlers = parsed.success && this.#handlersByChannelId.get(parsed.data.id);
            if (handlers) {
                handleEvent(handlers, parsed.data);
            }
            if (typeof acknowledge === 'function') {
                acknowledge();
            }
        };
    }
}
