import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack({ settings: { logLevel: 'silent' } });

async function raiseAlert(owner, attributes) {
    const { services, tasks } = stack.getActive();
    await services.alerts.raiseAlert({
        accountId: owner.id,
        kind: 'test',
        title: 'Title',
        message: 'Message',
        ...attributes,
    });
    await tasks.waitUntilIdle();
}

const countAlertMails = (owner) =>
    stack.mail.getMessages(owner.email).filter(({ subject }) => subject === 'Lanai: Title').length;
const countPushes = (owner) => stack.push.messages.filter(({ token }) => token === owner.id).length;

async function createOwnerWithPush() {
    const owner = await stack.createOwner();
    await owner.api.post('/push-tokens', { token: owner.id, platform: 'ios' });
    return owner;
}

test('an alert goes out once by e-mail, by push and in the app, however often it is raised', async () => {
    const owner = await createOwnerWithPush();
    await raiseAlert(owner, { deduplicationKey: owner.id });
    await raiseAlert(owner, { deduplicationKey: owner.id });
    assert.deepEqual([countAlertMails(owner), countPushes(owner), (await owner.api.get('/alerts')).length], [1, 1, 1]);
});

test('an alert raised while SMTP is down is mailed once it is back', async () => {
    const owner = await createOwnerWithPush();
    stack.mail.faults.refuseConnections = true;
    await raiseAlert(owner);
    assert.deepEqual([countAlertMails(owner), countPushes(owner)], [0, 1]);
    stack.mail.faults.refuseConnections = false;
    await stack.getActive().services.alerts.retryDeliveries();
    assert.deepEqual([countAlertMails(owner), countPushes(owner)], [1, 1]);
});

test('channels that the owner turned off stay silent', async () => {
    const owner = await createOwnerWithPush();
    await owner.api.patch('/account', { emailAlerts: false, pushAlerts: false });
    await raiseAlert(owner);
    assert.deepEqual([countAlertMails(owner), countPushes(owner), (await owner.api.get('/alerts')).length], [0, 0, 1]);
});

test('a phone that signed out gets no push', async () => {
    const owner = await createOwnerWithPush();
    await owner.api.post('/auth/sign-out');
    await raiseAlert(owner);
    assert.equal(countPushes(owner), 0);
});

test('marking alerts read leaves newer ones unread', async () => {
    const owner = await stack.createOwner();
    await raiseAlert(owner);
    const [firstAlert] = await owner.api.get('/alerts');
    await raiseAlert(owner);
    await owner.api.post('/alerts/read', { throughId: firstAlert.id });
    assert.deepEqual(
        (await owner.api.get('/alerts')).map(({ read }) => read),
        [false, true],
    );
});
