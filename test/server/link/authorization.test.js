import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CONTROLLER_FAMILIES } from '../../../common/enums.js';
import { createNodeSockets } from '../../../dev/nodeSockets.js';
import { attachTabletLink } from '../../../features/tablet-link/index.js';
import { MAX_OFFERS_PER_CONNECTION } from '../../../server/services/tabletLinks.js';
import { assertProperty } from '../../support/properties.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startLinkStack, waitForOnline } from './linkStack.js';

const CHANNEL_EVENTS = ['link:opened', 'link:data', 'link:close'];
const stack = await startLinkStack();

const TOKEN_GETTERS = {
    'an account token': ({ owner }) => owner.token,
    'an owner session': async ({ kiosk }) => (await kiosk.unlock()).token,
    'a guest session': async ({ owner, kiosk }) => {
        const { pin } = await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
        return (await kiosk.unlock(pin)).token;
    },
    "another account's kiosk token": async () => {
        const { kiosk } = await stack.createWaitingHousehold({ getAddress: () => 'pool.test' });
        return kiosk.token;
    },
};

/** Resolves once the server has handled everything that `client` has emitted so far. */
function waitForDelivery(client) {
    const serverSocket = stack.getActive().live.io.sockets.sockets.get(client.socket.id);
    serverSocket.once('test:barrier', (acknowledge) => acknowledge());
    return client.socket.emitWithAck('test:barrier');
}

for (const [tokenName, getToken] of Object.entries(TOKEN_GETTERS)) {
    test(`${tokenName} that offers a link learns no address and carries nothing`, async () => {
        const household = await stack.createWaitingHousehold();
        const client = await stack.connectLive(await getToken(household));

        client.socket.emit('link:offer');
        await waitForDelivery(client);

        assert.equal(await stack.getReasonAfterRetries(household.pool), 'waiting_for_tablet');
        assert.deepEqual(client.getPayloads('link:open'), []);
        assert.deepEqual(
            client.getPayloads('link:targets').flatMap(({ targets }) => targets),
            [],
        );
    });

    test(`${tokenName} cannot affect a tablet's channel`, async () => {
        const household = await stack.createWaitingHousehold();
        const tablet = await stack.connectLive(household.kiosk.token);
        attachTabletLink({ socket: tablet.socket, sockets: createNodeSockets() });
        await waitForOnline(household.pool);
        const [channel] = tablet.getPayloads('link:open');
        const client = await stack.connectLive(await getToken(household));

        for (const event of ['link:offer', 'link:targets', 'link:open', ...CHANNEL_EVENTS, 'link:withdraw']) {
            client.socket.emit(event, {
                ...channel,
                data: btoa('not a WebSocket frame'),
                reason: 'closed',
                targets: [],
            });
        }
        await waitForDelivery(client);

        assert.equal(await stack.switchSpaOn(household), 'ok');
        assert.deepEqual(tablet.getPayloads('link:open'), [channel]);
    });
}

test('a kiosk that has offered no link is sent no link event', async () => {
    const { pool, kiosk } = await stack.createWaitingHousehold();
    const browserKiosk = await stack.connectLive(kiosk.token);

    assert.equal(await stack.getReasonAfterRetries(pool), 'waiting_for_tablet');
    assert.ok(browserKiosk.events.every(({ name }) => !name.startsWith('link:')));
});

test('a kiosk that keeps repeating its offer is disconnected', async () => {
    const { kiosk } = await stack.createWaitingHousehold();
    const client = await stack.connectLive(kiosk.token);

    for (let offerCount = 0; offerCount <= MAX_OFFERS_PER_CONNECTION; offerCount += 1) {
        client.socket.emit('link:offer');
    }

    assert.deepEqual(await client.waitForEvent('refused'), { code: 'rate_limited' });
});

test('random payloads from a tablet leave the server and every driver working', async () => {
    const owner = await stack.createOwner();
    const pools = await Promise.all(CONTROLLER_FAMILIES.map((family) => stack.addHomePool(owner, { family })));
    const kiosk = await stack.linkKiosk(owner, pools[0]);
    const client = await stack.connectLive(kiosk.token);
    client.socket.emit('link:offer');
    const getChannelId = ({ simulator }) =>
        client.getPayloads('link:open').findLast(({ port }) => port === simulator.port)?.id;
    await waitUntil(() => pools.every(getChannelId));
    const message = fc.record({
        event: fc.constantFrom(...CHANNEL_EVENTS),
        poolIndex: fc.nat(pools.length - 1),
        data: fc.oneof(fc.base64String({ maxLength: 400, size: 'max' }), fc.jsonValue(), fc.uint8Array()),
        reason: fc.oneof(fc.constant('closed'), fc.jsonValue(), fc.string()),
        randomArguments: fc.array(fc.jsonValue(), { maxLength: 3 }),
    });

    await assertProperty(
        fc.asyncProperty(message, async ({ event, poolIndex, randomArguments, ...fields }) => {
            client.socket.emit(event, ...randomArguments);
            client.socket.emit(event, { id: getChannelId(pools[poolIndex]), ...fields }, ...randomArguments);
            await waitForDelivery(client);
        }),
        { runCount: 500 },
    );

    await stack.startTablet(kiosk);
    const statuses = await Promise.all(pools.map(waitForOnline));
    assert.ok(statuses.every(({ bodies }) => bodies.length > 0));
});
