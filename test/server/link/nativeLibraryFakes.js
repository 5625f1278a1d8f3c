import { EventEmitter } from 'node:events';

/** Reproduces where react-native-tcp-socket 6.4 differs from `net`. Its `report` methods stand for native events. */
class FakeNativeTcpSocket extends EventEmitter {
    isNativeSocketOpen = false;
    isNoDelay = false;
    writtenBuffers = [];
    #isPending = true;
    #isDestroyed = false;

    /** The library ignores Node's `noDelay` option. */
    constructor({ host, port, connectTimeout }) {
        super();
        this.options = { host, port, connectTimeout };
    }

    setNoDelay(isNoDelay) {
        this.isNoDelay = isNoDelay;
    }

    write(data, encoding, onWritten) {
        // The library's JavaScript throws the first error, and Android's native module the second.
        if (this.#isPending || this.#isDestroyed) {
            throw new Error('Socket is closed.');
        }
        if (!this.isNativeSocketOpen) {
            throw new Error('No socket with id 0');
        }
        this.writtenBuffers.push(Buffer.from(data, encoding));
        onWritten();
    }

    /** Only the first call reaches native code, where on Android it does nothing if it overtakes the connect. */
    destroy() {
        if (!this.#isDestroyed && !this.#isPending) {
            this.isNativeSocketOpen = false;
        }
        this.#isDestroyed = true;
    }

    reportConnect() {
        this.#isPending = false;
        this.isNativeSocketOpen = true;
        this.emit('connect');
    }

    /** The library closes the native socket without marking itself destroyed. */
    reportEnd() {
        this.isNativeSocketOpen = false;
        this.emit('end');
    }

    /** No `close` follows when the error precedes the creation of the native socket. */
    reportError() {
        this.destroy();
        this.emit('error', new Error('Network is unreachable'));
    }
}

/** Reproduces where react-native-udp 4.1 differs from `dgram`. It has no working connect(). */
class FakeNativeUdpSocket extends EventEmitter {
    isNativeSocketOpen = false;
    closeCallCount = 0;
    sentDatagrams = [];
    sendError = undefined;
    #isBindRequested = false;

    bind() {
        this.#isBindRequested = true;
    }

    /** It never binds by itself, takes its arguments by position only, and reads `length` as an end index. */
    send(message, offset, length, port, host, onSent) {
        if (!this.#isBindRequested) {
            throw new Error('ERR_SOCKET_BAD_PORT');
        }
        this.sentDatagrams.push({ buffer: Buffer.from(message).subarray(offset, length), port, host });
        if (onSent) {
            onSent(this.sendError);
        } else if (this.sendError) {
            this.emit('error', this.sendError);
        }
    }

    close() {
        this.closeCallCount += 1;
        this.isNativeSocketOpen = false;
        if (this.closeCallCount > 1) {
            this.emit('error', 'no client found with id 0');
        }
    }

    /** On Android a bind completes even if a close ran on the other thread first. */
    reportBound() {
        this.isNativeSocketOpen = true;
        this.emit('listening');
    }
}

/** Returns stand-ins for both libraries, and `nativeSockets`, the sockets that they have created. */
export function createNativeLibraryFakes() {
    const nativeSockets = [];

    function recordSocket(socket) {
        nativeSockets.push(socket);
        return socket;
    }

    return {
        nativeSockets,
        tcp: { createConnection: (options) => recordSocket(new FakeNativeTcpSocket(options)) },
        udp: { createSocket: () => recordSocket(new FakeNativeUdpSocket()) },
    };
}
