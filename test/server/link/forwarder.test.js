import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
    MAX_CHUNK_LENGTH,
    MAX_SOCKETS,
    MAX_UNACKNOWLEDGED_LENGTH,
    MAX_UNWRITTEN_LENGTH,
    SocketForwarder,
} from '../../../features/tablet-link/SocketForwarder.js';
import { assertProperty } from '../../support/properties.js';
import { createRecordingSockets } from './fakeSockets.js';

const TARGET = { host: '192.168.1.50', port: 6680 };
const FULL_CHUNK = 'A'.repeat(MAX_CHUNK_LENGTH);
const FLOOD_CHUNK_COUNT = 30;
const PRIVATE_HOSTS = ['10.0.0.9', '172.16.0.1', '172.31.255.254', '192.168.0.1'];
const FORBIDDEN_HOSTS = [
    ...['127.0.0.1', '0.0.0.0', '169.254.10.10', '100.64.0.1', '172.32.0.1', '203.0.113.7', '224.0.0.1'],
    ...['255.255.255.255', 'localhost', 'pool.local', '10.1', '010.0.0.1', '0x0a000001', '::1', '::ffff:10.0.0.1'],
];

function createForwarder(targets = [TARGET]) {
    const sockets = createRecordingSockets();
    const sentEvents = [];
    const sendEvent = (name, payload, acknowledge) => sentEvents.push({ name, ...payload, acknowledge });
    const forwarder = new SocketForwarder({ sockets, sendEvent });
    forwarder.setTargets({ targets });
    return {
        forwarder,
        dials: sockets.dials,
        openChannel: (request) => forwarder.openChannel({ id: 'first', protocol: 'tcp', ...TARGET, ...request }),
        getChunks: () => sentEvents.filter(({ name }) => name === 'link:data'),
        getCloseReasons: () => sentEvents.filter(({ name }) => name === 'link:close').map(({ reason }) => reason),
    };
}

function repeatAction(count, runAction) {
    for (let index = 0; index < count; index += 1) {
        runAction(index);
    }
}

for (const protocol of ['tcp', 'udp']) {
    test(`among registered hosts, only private IPv4 addresses are dialled over ${protocol}`, () => {
        const targets = [...PRIVATE_HOSTS, ...FORBIDDEN_HOSTS].map((host) => ({ host, port: 80 }));
        const { openChannel, dials } = createForwarder(targets);

        targets.forEach((target) => openChannel({ id: target.host, protocol, ...target }));

        assert.deepEqual(
            dials.map(({ host }) => host),
            PRIVATE_HOSTS,
        );
    });
}

test('an unregistered host or port is refused', () => {
    const { openChannel, dials, getCloseReasons } = createForwarder();

    openChannel({ host: '192.168.1.1' });
    openChannel({ port: 22 });

    assert.deepEqual(dials, []);
    assert.deepEqual(getCloseReasons(), ['not_allowed', 'not_allowed']);
});

test('a socket closes when its controller is no longer registered', () => {
    const { forwarder, openChannel, dials } = createForwarder();
    openChannel();

    forwarder.setTargets({ targets: [] });

    assert.equal(dials[0].isClosed, true);
});

test('the number of sockets is limited, and a closed one frees its slot', () => {
    const { forwarder, openChannel, dials, getCloseReasons } = createForwarder();

    repeatAction(MAX_SOCKETS + 1, (index) => openChannel({ id: String(index) }));
    assert.equal(dials.length, MAX_SOCKETS);

    forwarder.closeChannel({ id: '0' });
    openChannel();
    assert.equal(dials.length, MAX_SOCKETS + 1);
    assert.deepEqual(getCloseReasons(), ['too_many_sockets']);
});

test('a large read is split into chunks that decode separately', () => {
    const { openChannel, dials, getChunks } = createForwarder();
    const bytes = Buffer.alloc(200_000, 'abcdefg');
    openChannel();

    dials[0].onData(bytes.toString('base64'));

    assert.ok(getChunks().every(({ data }) => data.length <= MAX_CHUNK_LENGTH));
    assert.deepEqual(Buffer.concat(getChunks().map(({ data }) => Buffer.from(data, 'base64'))), bytes);
});

test('a controller that sends faster than the server acknowledges is disconnected', () => {
    const { openChannel, dials, getChunks, getCloseReasons } = createForwarder();
    openChannel();

    repeatAction(FLOOD_CHUNK_COUNT, () => dials[0].onData(FULL_CHUNK));

    assert.ok(getChunks().length * MAX_CHUNK_LENGTH <= MAX_UNACKNOWLEDGED_LENGTH);
    assert.deepEqual(getCloseReasons(), ['overflow']);
    assert.equal(dials[0].isClosed, true);
});

test('a controller that stops reading is disconnected', () => {
    const { forwarder, openChannel, dials, getCloseReasons } = createForwarder();
    openChannel();

    repeatAction(FLOOD_CHUNK_COUNT, () => forwarder.writeToController({ id: 'first', data: FULL_CHUNK }));

    assert.ok(dials[0].writes.length * MAX_CHUNK_LENGTH <= MAX_UNWRITTEN_LENGTH);
    assert.deepEqual(getCloseReasons(), ['overflow']);
});

test('data that is written and acknowledged does not count towards the limits', () => {
    const { forwarder, openChannel, dials, getChunks, getCloseReasons } = createForwarder();
    openChannel();

    repeatAction(FLOOD_CHUNK_COUNT, (index) => {
        forwarder.writeToController({ id: 'first', data: FULL_CHUNK });
        dials[0].writes[index].onWritten();
        dials[0].onData(FULL_CHUNK);
        getChunks()[index].acknowledge();
    });

    assert.deepEqual(getCloseReasons(), []);
});

test('random requests dial only the registered target and write only base64', () => {
    const validOrRandom = (...values) => fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 4 }, fc.jsonValue());
    const request = fc.record({
        method: fc.constantFrom('setTargets', 'openChannel', 'writeToController', 'closeChannel'),
        id: validOrRandom('first', '__proto__'),
        protocol: validOrRandom('tcp', 'udp'),
        host: validOrRandom(TARGET.host),
        port: validOrRandom(TARGET.port),
        data: validOrRandom('AAAA', 'AAA', 'A=A=', '!!!!'),
        targets: validOrRandom([TARGET], [null, TARGET]),
    });

    assertProperty(
        fc.property(fc.array(request, { minLength: 10 }), (requests) => {
            const { forwarder, dials } = createForwarder();
            requests.forEach(({ method, ...payload }) => forwarder[method](payload));
            for (const { host, port, writes } of dials) {
                assert.deepEqual({ host, port }, TARGET);
                writes.forEach(({ data }) => assert.doesNotThrow(() => atob(data)));
            }
        }),
    );
});
