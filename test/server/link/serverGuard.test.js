import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ConnectionError } from '../../../server/drivers/errors.js';
import { createRefusingSockets } from './fakeSockets.js';
import { startLinkStack, waitForOfflineReason } from './linkStack.js';

const dnsRecords = new Map();
const directlyDialledIps = new Set();

async function lookupHost(host) {
    const address = /^[\d.]+$/.test(host) ? host : dnsRecords.get(host);
    if (!address) {
        throw new Error(`getaddrinfo ENOTFOUND ${host}`);
    }
    return { address };
}

function dialDirect({ ip }) {
    directlyDialledIps.add(ip);
    throw new ConnectionError('unreachable');
}

const stack = await startLinkStack({
    settings: { controllerNetworks: ['10.20.0.0/16'] },
    handedIn: { lookupHost, dialDirect },
});

beforeEach(() => {
    directlyDialledIps.clear();
    dnsRecords.set('inside.test', '10.20.0.7').set('outside.test', '192.168.1.50').set('loopback.test', '127.0.0.1');
});

/** Saves `address` on an account with a tablet online. Neither the server nor the tablet opens a real socket. */
async function saveAddress(address) {
    const { pool, kiosk } = await stack.createWaitingHousehold({ family: 'familyB_legacy', getAddress: () => address });
    const sockets = createRefusingSockets();
    await stack.startTablet(kiosk, sockets);
    const reason = await stack.getReasonAfterRetries(pool);
    const tabletHosts = new Set(sockets.dials.map(({ host }) => host));
    return { pool, outcome: { reason, direct: [...directlyDialledIps], tablet: [...tabletHosts] } };
}

const REFUSED = { reason: 'address_not_allowed', direct: [], tablet: [] };
const DIRECT = { reason: 'unreachable', direct: ['10.20.0.7'], tablet: [] };
const THROUGH_TABLET = { reason: 'unreachable', direct: [], tablet: ['10.21.0.7'] };

for (const [title, address, expectedOutcome] of [
    ['an address inside CONTROLLER_NETWORKS is dialled by the server', '10.20.0.7', DIRECT],
    ['a name is dialled at the address that was checked', 'inside.test', DIRECT],
    ['an RS-485 adapter inside CONTROLLER_NETWORKS is dialled by the server', 'rs485://10.20.0.7:8899', DIRECT],
    ['any other private address is dialled by the tablet', '10.21.0.7', THROUGH_TABLET],
    ['an RS-485 adapter is never dialled by the tablet', 'rs485://10.21.0.7:8899', REFUSED],
    ['a name that resolves outside CONTROLLER_NETWORKS is dialled by neither', 'outside.test', REFUSED],
    ['a public address is dialled by neither', '203.0.113.7', REFUSED],
]) {
    test(title, async () => {
        assert.deepEqual((await saveAddress(address)).outcome, expectedOutcome);
    });
}

test('a name that later resolves outside CONTROLLER_NETWORKS is no longer dialled', async () => {
    const { pool } = await saveAddress('inside.test');

    dnsRecords.set('inside.test', '127.0.0.1');

    await waitForOfflineReason(pool, 'address_not_allowed');
    assert.deepEqual([...directlyDialledIps], ['10.20.0.7']);
});

test('a name that stops resolving is unreachable, not forbidden', async () => {
    const { pool } = await saveAddress('inside.test');

    dnsRecords.delete('inside.test');

    assert.equal(await stack.getReasonAfterRetries(pool), 'unreachable');
});

test('a connection test refuses loopback, link-local, public and unknown hosts', async () => {
    const owner = await stack.createOwner();

    for (const address of ['127.0.0.1', '0.0.0.0', '169.254.10.10', '203.0.113.7', 'loopback.test', 'unknown.test']) {
        const result = await owner.api.post('/controllers/test', { family: 'familyA_native', address });
        assert.deepEqual(result, { reachable: false, reason: 'address_not_allowed' }, address);
    }
    assert.equal(directlyDialledIps.size, 0);
});
