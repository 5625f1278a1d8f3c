import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from '../../../server/logger.js';
import { assertApiError } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';

const logLines = [];
const stack = await startSharedStack({
    handedIn: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

async function readAllRows() {
    const entries = Object.entries(stack.getActive().database.sequelize.models);
    return Object.fromEntries(
        await Promise.all(entries.map(async ([name, model]) => [name, await model.findAll({ raw: true })])),
    );
}

/** Uses every kind of secret once, and returns a pattern that matches any of them. */
async function exerciseSecrets() {
    const password = 'gateway-secret';
    const owner = await stack.createOwner();
    const pool = await stack.addPool(owner, { family: 'familyA_gateway', password, quirks: { password } });
    const kiosk = await stack.linkKiosk(owner, pool, { ownerPin: '73914628' });
    const guest = await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
    const guestSession = await kiosk.unlock(guest.pin);
    await stack.anonymous.post('/auth/code', { email: owner.email });
    const code = stack.mail.getLatestCode(owner.email);
    const secrets = [password, owner.password, owner.token, kiosk.token, kiosk.ownerPin, guestSession.token];
    return new RegExp([...secrets, `"${guest.pin}"`, `"${code}"`].join('|'));
}

test('the database holds no password, PIN, code or token in clear', async () => {
    const secretPattern = await exerciseSecrets();
    assert.doesNotMatch(JSON.stringify(await readAllRows()), secretPattern);
});

test('the log holds requests but no password, PIN, code or token', async () => {
    const secretPattern = await exerciseSecrets();
    assert.match(logLines.join(''), /"path":"\/kiosk\/pin"/);
    assert.doesNotMatch(logLines.join(''), secretPattern);
});

test('deleting an account needs its password', async () => {
    const owner = await stack.createOwner();
    assertApiError(await owner.api.send('DELETE', '/account', { password: 'wrong' }), {
        status: 401,
        field: 'password',
    });
});

test('deleting an account leaves no row that refers to it and closes its controller connection', async () => {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const spa = await pool.getBody('spa');
    const kioskLive = await stack.connectLive(kiosk.token);
    await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
    const scene = await owner.api.post('/scenes', {
        name: 'Spa',
        items: [{ targetType: 'body', targetId: spa.id, on: true }],
    });
    await owner.api.post(`/scenes/${scene.id}/run`);
    await owner.api.delete('/account', { password: owner.password });
    await kioskLive.waitForEvent('signed-out');
    await waitUntil(() => pool.simulator.getConnectionCount() === 0);
    assert.doesNotMatch(
        JSON.stringify(await readAllRows()),
        new RegExp([owner.id, owner.email, pool.id, spa.id].join('|')),
    );
});
