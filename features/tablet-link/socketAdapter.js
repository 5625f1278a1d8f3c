// Android connects on a pool of two threads, with no timeout by default. iOS truncates this to whole seconds.
const CONNECT_TIMEOUT_MS = 3000;

/** Orders a native socket's events as `onOpen`, any `onData`, then exactly one `onClose`, and releases it once. */
function createLifecycle({ onOpen, onData, onClose }, releaseSocket) {
    let state = 'opening';

    function handleClose() {
        if (state !== 'closed') {
            state = 'closed';
            releaseSocket();
            onClose();
        }
    }

    function handleOpen() {
        if (state === 'opening') {
            state = 'open';
            onOpen();
        } else {
            handleClose();
        }
    }

    function handleData(buffer) {
        if (state === 'open') {
            onData(buffer.toString('base64'));
        }
    }

    function close() {
        if (state === 'open') {
            handleClose();
        } else if (state === 'opening') {
            // On Android a close can overtake the connect or bind, which leaves a socket that nothing can close.
            state = 'cancelled';
        }
    }

    return { handleOpen, handleData, handleClose, close, isOpen: () => state === 'open' };
}

/**
 * Adapts react-native-tcp-socket (`tcp`) and react-native-udp (`udp`), using only calls that Node's modules share.
 * Each function takes `{ host, port }` and `{ onOpen, onData, onClose }`, and returns `{ write, close }`.
 * Data is base64 text in both directions, since Hermes has no global Buffer.
 */
export function createSocketAdapter({ tcp, udp }) {
    function openStream({ host, port }, handlers) {
        const socket = tcp.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
        const lifecycle = createLifecycle(handlers, () => socket.destroy());
        socket.setNoDelay(true);
        socket.on('connect', lifecycle.handleOpen);
        socket.on('data', lifecycle.handleData);
        // `close` does not follow every `error`, and on Android a write after `end` throws in native code.
        for (const event of ['end', 'error', 'close']) {
            socket.on(event, lifecycle.handleClose);
        }

        function write(data, onWritten) {
            if (lifecycle.isOpen()) {
                socket.write(data, 'base64', onWritten);
            }
        }

        return { write, close: lifecycle.close };
    }

    function openDatagramSocket({ host, port }, handlers) {
        const socket = udp.createSocket({ type: 'udp4' });
        const lifecycle = createLifecycle(handlers, () => socket.close());
        socket.on('listening', lifecycle.handleOpen);
        socket.on('error', lifecycle.handleClose);
        // react-native-udp does not implement connect(), so datagrams from any sender arrive here.
        socket.on('message', (buffer, sender) => {
            if (sender.address === host && sender.port === port) {
                lifecycle.handleData(buffer);
            }
        });
        socket.bind(0);

        function write(data, onWritten) {
            if (lifecycle.isOpen()) {
                const bytes = Uint8Array.from(atob(data), (character) => character.charCodeAt(0));
                // A send error goes to the callback and counts as packet loss, which the driver's retries cover.
                socket.send(bytes, 0, bytes.length, port, host, onWritten);
            }
        }

        return { write, close: lifecycle.close };
    }

    return { openStream, openDatagramSocket };
}
