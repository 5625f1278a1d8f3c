import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const stack = await startSharedStack();

const ON_KIOSK = ['kiosk', 'guest session', 'owner session'];
const CONTROLLER_AUDIENCE = ['account', ...ON_KIOSK];

const EVENT_TABLE = {
    status: {
        receivers: CONTROLLER_AUDIENCE,
        isMatch: ({ controller }, { pool }) => controller.id === pool.id,
    },
    'status:patch': {
        receivers: CONTROLLER_AUDIENCE,
        trigger: ({ pool }) => pool.model.setCircuit('Waterfall', { on: true }),
    },
    command: {
        receivers: CONTROLLER_AUDIENCE,
        trigger: async ({ owner, pool }) =>
            owner.api.post('/commands', { targetType: 'body', targetId: (await pool.getBody('spa')).id, on: true }),
    },
    changed: {
        receivers: [...CONTROLLER_AUDIENCE, 'kiosk of another controller'],
        trigger: ({ owner }) => owner.api.patch('/account', { tempUnit: 'C' }),
        isMatch: ({ resource }) => resource === 'account',
    },
    'session:ended': {
        receivers: ON_KIOSK,
        trigger: async ({ kiosk }) => (await kiosk.unlock()).delete('/kiosk/session'),
    },
    'signed-out': {
        receivers: ON_KIOSK,
        trigger: ({ owner, kiosk }) => owner.api.delete(`/kiosks/${kiosk.id}`),
    },
};

async function connectEveryKind({ owner, kiosk }) {
    const otherHousehold = await stack.createHousehold();
    const guest = await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
    const holders = {
        account: owner,
        kiosk,
        'guest session': await kiosk.unlock(guest.pin),
        'owner session': await kiosk.unlock(),
        'kiosk of another controller': await stack.linkKiosk(owner, await stack.addPool(owner)),
        'another account': otherHousehold.owner,
        'kiosk of another account': otherHousehold.kiosk,
    };
    return Promise.all(
        Object.entries(holders).map(async ([name, { token }]) => ({ name, ...(await stack.connectLive(token)) })),
    );
}

/** Events arrive in order, so a client that has this marker has everything that was sent before it. */
async function flushEvents(clients) {
    stack.getActive().live.io.emit('marker');
    await waitUntil(() =>
        clients.every(({ socket, getPayloads }) => socket.disconnected || getPayloads('marker').length > 0),
    );
}

for (const [eventName, { receivers, trigger, isMatch = () => true }] of Object.entries(EVENT_TABLE)) {
    test(`${eventName} reaches only: ${receivers.join(', ')}`, async () => {
        const household = await stack.createHousehold();
        const clients = await connectEveryKind(household);
        const hasReceived = ({ getPayloads }) => getPayloads(eventName).some((payload) => isMatch(payload, household));
        await trigger?.(household);
        await waitUntil(() => clients.some(hasReceived));
        await flushEvents(clients);
        assert.deepEqual(
            clients.filter(hasReceived).map(({ name }) => name),
            receivers,
        );
    });
}

for (const token of [undefined, 'unknown', 42, { nested: true }]) {
    test(`the live channel refuses the token ${JSON.stringify(token)}`, async () => {
        await assert.rejects(stack.connectLive(token), { message: 'unauthorized' });
    });
}
