import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSocketAdapter } from '../../../features/tablet-link/socketAdapter.js';
import { createNativeLibraryFakes } from './nativeLibraryFakes.js';

const TARGET = { host: '192.168.1.50', port: 6680 };
const ALL_BYTES = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
const ALL_BYTES_BASE64 = ALL_BYTES.toString('base64');

function openSocket(openerName) {
    const { nativeSockets, ...libraries } = createNativeLibraryFakes();
    const events = [];
    const socket = createSocketAdapter(libraries)[openerName](TARGET, {
        onOpen: () => events.push('open'),
        onData: (data) => events.push(data),
        onClose: () => events.push('close'),
    });
    const writeAllBytes = () => socket.write(ALL_BYTES_BASE64, () => events.push('written'));
    return { socket, nativeSocket: nativeSockets[0], events, writeAllBytes };
}

test('a stream connects with Nagle off and a timeout of whole seconds', () => {
    const { nativeSocket } = openSocket('openStream');

    assert.deepEqual(nativeSocket.options, { ...TARGET, connectTimeout: 3000 });
    assert.equal(nativeSocket.isNoDelay, true);
});

test('a stream carries every byte value in both directions', () => {
    const { nativeSocket, events, writeAllBytes } = openSocket('openStream');
    nativeSocket.reportConnect();

    writeAllBytes();
    nativeSocket.emit('data', ALL_BYTES);

    assert.deepEqual(nativeSocket.writtenBuffers, [ALL_BYTES]);
    assert.deepEqual(events, ['open', 'written', ALL_BYTES_BASE64]);
});

test('a stream that is closed while connecting is released once it connects', () => {
    const { socket, nativeSocket, events } = openSocket('openStream');

    socket.close();
    nativeSocket.reportConnect();

    assert.equal(nativeSocket.isNativeSocketOpen, false);
    assert.deepEqual(events, ['close']);
});

test('a write before the stream has connected is dropped', () => {
    const { nativeSocket, writeAllBytes } = openSocket('openStream');

    writeAllBytes();
    nativeSocket.reportConnect();

    assert.deepEqual(nativeSocket.writtenBuffers, []);
});

test('a write after the controller has ended the stream is dropped', () => {
    const { nativeSocket, events, writeAllBytes } = openSocket('openStream');
    nativeSocket.reportConnect();

    nativeSocket.reportEnd();
    writeAllBytes();

    assert.deepEqual(events, ['open', 'close']);
});

test('a stream error closes the stream though no close event follows', () => {
    const { nativeSocket, events } = openSocket('openStream');

    nativeSocket.reportError();

    assert.deepEqual(events, ['close']);
});

test('a closed stream reports nothing further', () => {
    const { socket, nativeSocket, events } = openSocket('openStream');
    nativeSocket.reportConnect();

    socket.close();
    nativeSocket.emit('data', ALL_BYTES);
    nativeSocket.reportError();
    nativeSocket.emit('close');

    assert.deepEqual(events, ['open', 'close']);
});

test('a datagram is sent whole to the target', () => {
    const { nativeSocket, writeAllBytes } = openSocket('openDatagramSocket');
    nativeSocket.reportBound();

    writeAllBytes();

    assert.deepEqual(nativeSocket.sentDatagrams, [{ ...TARGET, buffer: ALL_BYTES }]);
});

test('only datagrams from the target are reported', () => {
    const { nativeSocket, events } = openSocket('openDatagramSocket');
    nativeSocket.reportBound();

    nativeSocket.emit('message', Buffer.from('other host'), { address: '192.168.1.51', port: TARGET.port });
    nativeSocket.emit('message', Buffer.from('other port'), { address: TARGET.host, port: 53 });
    nativeSocket.emit('message', ALL_BYTES, { address: TARGET.host, port: TARGET.port });

    assert.deepEqual(events, ['open', ALL_BYTES_BASE64]);
});

test('a failed send leaves the datagram socket open', () => {
    const { nativeSocket, events, writeAllBytes } = openSocket('openDatagramSocket');
    nativeSocket.reportBound();
    nativeSocket.sendError = { code: 'sendError', message: 'Host unreachable' };

    writeAllBytes();

    assert.deepEqual(events, ['open', 'written']);
});

test('a datagram socket that is closed while binding is released once it is bound', () => {
    const { socket, nativeSocket, events } = openSocket('openDatagramSocket');

    socket.close();
    nativeSocket.reportBound();

    assert.equal(nativeSocket.isNativeSocketOpen, false);
    assert.deepEqual(events, ['close']);
});

test('a datagram socket that fails to bind is released exactly once', () => {
    const { socket, nativeSocket, events } = openSocket('openDatagramSocket');

    nativeSocket.emit('error', new Error('Address in use'));
    socket.close();

    assert.equal(nativeSocket.closeCallCount, 1);
    assert.deepEqual(events, ['close']);
});
