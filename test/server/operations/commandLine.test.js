import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSettings } from '../../../server/settings.js';
import { assertApiError } from '../../support/assertions.js';
import { runServerCommand } from '../../support/serverCommands.js';
import { startProductionStack } from '../../support/serverProcess.js';

const stack = await startProductionStack();
after(stack.stop);

function assertOneLineFailure({ exitCode, stderr }, pattern) {
    assert.deepEqual([exitCode, stderr.trim().split('\n').length], [1, 1], stderr);
    assert.match(stderr, pattern);
}

for (const [variable, value] of [
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://host/lanai'],
    ['SECRET_KEY', 'too short'],
    ['SMTP_URL', 'mail.example.com'],
    ['MAIL_FROM', ''],
    ['PORT', 'eighty'],
    ['CONTROLLER_NETWORKS', '192.168.1.0/33'],
]) {
    test(`${variable}=${value} is refused by name`, () => {
        assert.throws(() => readSettings({ ...stack.environment, [variable]: value }), new RegExp(`${variable} is`));
    });
}

test('the server dials no network by default', () => {
    assert.deepEqual(readSettings({ ...stack.environment, CONTROLLER_NETWORKS: undefined }).controllerNetworks, []);
});

test('a missing setting stops the server with one line', async () => {
    assertOneLineFailure(
        await runServerCommand('start', [], { ...stack.environment, SECRET_KEY: '' }),
        /SECRET_KEY is missing/,
    );
});

test('a database that does not exist stops the server with one line', async () => {
    const environment = { ...stack.environment, DATABASE_URL: `${stack.environment.DATABASE_URL}_absent` };
    assertOneLineFailure(await runServerCommand('start', [], environment), /DATABASE_URL/);
});

test('the production server refuses every receipt', async () => {
    const owner = await stack.createOwner({ isSubscribed: false });
    assertApiError(await owner.api.send('POST', '/receipts', { receipt: 'any' }), { code: 'receipt_refused' });
});

test('the production server has no dev routes', async () => {
    assertApiError(await stack.anonymous.send('POST', '/dev/store/purchase'), { status: 404 });
});

test('grant subscribes an account through the given day', async () => {
    const owner = await stack.createOwner({ isSubscribed: false });
    await runServerCommand('grant', [owner.email.toUpperCase(), '2099-03-01'], {
        DATABASE_URL: stack.environment.DATABASE_URL,
    });
    assert.deepEqual(await owner.api.get('/entitlement'), {
        subscriptionActive: true,
        subscriptionExpiresAt: '2099-03-01T23:59:59.999Z',
    });
});

test('grant names an unknown account', async () => {
    assertOneLineFailure(
        await runServerCommand('grant', ['nobody@lanai.test', '2099-03-01'], stack.environment),
        /nobody@lanai.test/,
    );
});

test('probe reports a controller that does not answer in one line', async () => {
    const simulator = await stack.createSimulator();
    await simulator.powerOff();
    assertOneLineFailure(await runServerCommand('probe', ['familyA_native', simulator.address]), /Could not read/);
});

test('SIGTERM stops the server with status 0 while clients and a controller are connected', async (context) => {
    context.after(stack.replaceServer);
    await stack.connectLive((await stack.createHousehold()).kiosk.token);
    assert.equal(await stack.server.kill('SIGTERM'), 0);
});

test('a SECRET_KEY other than the one that hashed the PINs stops the server', async (context) => {
    context.after(stack.replaceServer);
    await stack.server.kill('SIGTERM');
    assertOneLineFailure(
        await runServerCommand('start', [], { ...stack.environment, SECRET_KEY: 'x'.repeat(32) }),
        /SECRET_KEY is invalid/,
    );
});

test('a standby with another SECRET_KEY stops at once, not at its takeover', async () => {
    assertOneLineFailure(
        await runServerCommand('start', [], { ...stack.environment, SECRET_KEY: 'x'.repeat(32) }),
        /SECRET_KEY is invalid/,
    );
});
