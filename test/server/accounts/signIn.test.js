import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../common/durations.js';
import { assertApiError, countParallelStatuses } from '../../support/assertions.js';
import { startSharedStack } from '../../support/sharedStack.js';

const stack = await startSharedStack();
const { anonymous } = stack;
const PASSWORD = 'a new password';

async function requestCode(email = `${randomUUID()}@lanai.test`) {
    await anonymous.post('/auth/code', { email });
    return { email, code: stack.mail.getLatestCode(email), password: PASSWORD };
}

const signUp = (body) => anonymous.send('POST', '/auth/sign-up', body);
const signIn = (body) => anonymous.send('POST', '/auth/sign-in', body);
const getAccountStatus = async (token) => (await stack.createClient(token).send('GET', '/account')).status;

test('a mailed code creates an account without a subscription', async () => {
    const request = await requestCode();
    const account = await stack.createClient((await signUp(request)).body.token).get('/account');
    assert.deepEqual([account.email, account.subscriptionActive], [request.email, false]);
});

test('an e-mail address in another letter case and a code with spaces work like the clean forms', async () => {
    const { email, code } = await requestCode();
    await signUp({
        email: ` ${email.toUpperCase()} `,
        code: `${code.slice(0, 3)} ${code.slice(3)}`,
        password: PASSWORD,
    });
    assert.equal((await signIn({ email, password: PASSWORD })).status, 200);
});

test('a code works once, also under parallel requests', async () => {
    const request = await requestCode();
    assert.deepEqual(await countParallelStatuses(6, () => signUp(request)), { 200: 1, 401: 5 });
});

test('a code expires after 10 minutes', async () => {
    const request = await requestCode();
    stack.clock.advance(10 * MINUTE_MS);
    assertApiError(await signUp(request), { status: 401, code: 'code_wrong', field: 'code' });
});

test('five wrong tries invalidate a code', async () => {
    const request = await requestCode();
    await countParallelStatuses(5, () => signUp({ ...request, code: request.code === '000000' ? '000001' : '000000' }));
    assertApiError(await signUp(request), { code: 'code_wrong' });
});

test('a refused password leaves the code usable', async () => {
    const request = await requestCode();
    assertApiError(await signUp({ ...request, password: 'short' }), { status: 400, field: 'password' });
    assert.equal((await signUp(request)).status, 200);
});

test('a code signs in instead of the password', async () => {
    const { email, code } = await requestCode((await stack.createOwner()).email);
    assert.equal(await getAccountStatus((await signIn({ email, code })).body.token), 200);
});

test('a wrong password and an unknown address get the same reply', async () => {
    const owner = await stack.createOwner();
    const wrongPassword = await signIn({ email: owner.email, password: 'wrong password' });
    const unknownAddress = await signIn({ email: 'nobody@lanai.test', password: 'wrong password' });
    assert.deepEqual([unknownAddress.status, unknownAddress.body], [401, wrongPassword.body]);
});

test('a reset replaces the password and ends other account sessions, but not kiosks', async () => {
    const { owner, kiosk } = await stack.createHousehold();
    const { token } = await anonymous.post('/auth/reset', await requestCode(owner.email));
    assert.deepEqual([await getAccountStatus(owner.token), await getAccountStatus(token)], [401, 200]);
    assert.equal((await signIn({ email: owner.email, password: owner.password })).status, 401);
    assert.equal((await kiosk.api.send('GET', '/kiosk')).status, 200);
});

test('a password change keeps this session and ends the others', async () => {
    const owner = await stack.createOwner();
    const otherPhone = await owner.signIn();
    await owner.api.post('/account/password', { currentPassword: owner.password, newPassword: PASSWORD });
    assert.deepEqual([await getAccountStatus(owner.token), await getAccountStatus(otherPhone.token)], [200, 401]);
});

test('a password change needs the current password', async () => {
    const owner = await stack.createOwner();
    const response = await owner.api.send('POST', '/account/password', {
        currentPassword: 'wrong',
        newPassword: PASSWORD,
    });
    assertApiError(response, { status: 401, code: 'password_wrong', field: 'currentPassword' });
});

test('the eleventh wrong password for an address is rate limited', async () => {
    const { email } = await stack.createOwner();
    assert.deepEqual(await countParallelStatuses(11, () => signIn({ email, password: 'wrong' })), { 401: 10, 429: 1 });
});

test('the sixth code for an address is rate limited', async () => {
    const sendCodeRequest = () => anonymous.send('POST', '/auth/code', { email: 'flooded@lanai.test' });
    assert.deepEqual(await countParallelStatuses(6, sendCodeRequest), { 202: 5, 429: 1 });
});

test('a code request reports that the mail server is down', async () => {
    stack.mail.faults.refuseConnections = true;
    const response = await anonymous.send('POST', '/auth/code', { email: 'unsent@lanai.test' });
    assertApiError(response, { status: 503, code: 'mail_unavailable' });
});

test('signing out ends the token', async () => {
    const owner = await stack.createOwner();
    await owner.api.post('/auth/sign-out');
    assert.equal(await getAccountStatus(owner.token), 401);
});

test('sign-ins with the old password that overlap a reset leave no working token', async () => {
    const { email, password } = await stack.createOwner();
    const resetRequest = await requestCode(email);
    const [, ...signIns] = await Promise.all([
        anonymous.post('/auth/reset', resetRequest),
        ...Array.from({ length: 9 }, () => signIn({ email, password })),
    ]);
    assert.deepEqual(await Promise.all(signIns.map(({ body }) => getAccountStatus(body.token))), Array(9).fill(401));
});
