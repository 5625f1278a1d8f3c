import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '../../../common/AppError.js';
import { ControllerSession } from '../../../server/equipment/ControllerSession.js';
import { FAST_SESSION_TIMING } from '../../support/driverSession.js';
import { waitUntil } from '../../support/waitUntil.js';

const TIMING = { connectTimeoutMs: 10_000, pollIntervalMs: 60_000, confirmPollIntervalMs: 5, maxPollFailures: 1 };
const OK = { result: 'ok', code: null };
const REPLACED = { ...OK, replaced: true };

/** Starts a session on a driver whose every write waits until the test calls its `finish` or `reject`. */
async function startScriptedSession(context, timingOverrides) {
    const spa = { key: 'spa', on: false, setpoint: 90 };
    const writes = [];
    let driverContext;
    const publishSnapshot = () => driverContext.publishSnapshot({ bodies: [{ ...spa }], circuits: [] });

    function applyChange({ changes }, { signal, reportProgress }) {
        return new Promise((resolve, reject) => {
            const finish = () => resolve(Object.assign(spa, changes));
            signal.addEventListener('abort', () => reject(signal.reason));
            writes.push({ changes, finish, acknowledge: resolve, reject, reportProgress });
        });
    }

    async function connect(newContext) {
        driverContext = newContext;
        publishSnapshot();
        return { poll: publishSnapshot, applyChange };
    }

    const session = new ControllerSession({
        driver: { defaultPort: 1, timing: TIMING, connect },
        settings: { address: 'scripted' },
        openTransport: () => ({}),
        timingOverrides: { ...FAST_SESSION_TIMING, ...timingOverrides },
    });
    context.after(() => session.stop());
    session.start();
    await once(session, 'snapshot');
    return {
        session,
        spa,
        writes,
        submit: (changes, onProgress) =>
            session.submit({ targetType: 'body', key: 'spa', changes }, onProgress).outcome,
        waitForWrite: (index) => waitUntil(() => writes[index]),
        failConnection: () => driverContext.failConnection(new Error('Scripted failure')),
    };
}

test('an acknowledgement without an observed change times out', async (context) => {
    const { submit, writes } = await startScriptedSession(context, { commandTimeoutMs: 50 });
    const outcome = submit({ on: true });
    writes[0].acknowledge();
    assert.deepEqual(await outcome, { result: 'timeout', code: 'controller_timeout' });
});

test('a snapshot that predates the write does not confirm it', async (context) => {
    const { submit, writes, spa } = await startScriptedSession(context, { commandTimeoutMs: 50 });
    spa.on = true;
    const outcome = submit({ on: false });
    writes[0].acknowledge();
    assert.equal((await outcome).result, 'timeout');
});

test('quick setpoint changes write only the last value, and all share its outcome', async (context) => {
    const { submit, writes, waitForWrite } = await startScriptedSession(context);
    const outcomes = [
        submit({ on: true }),
        submit({ setpoint: 91 }),
        submit({ setpoint: 92 }),
        submit({ setpoint: 93 }),
    ];
    writes[0].finish();
    (await waitForWrite(1)).finish();
    assert.deepEqual(await Promise.all(outcomes), [OK, REPLACED, REPLACED, OK]);
    assert.deepEqual(
        writes.map(({ changes }) => changes),
        [{ on: true }, { setpoint: 93 }],
    );
});

test('a write in progress that is partly overridden starts again with the remaining values', async (context) => {
    const { submit, waitForWrite } = await startScriptedSession(context);
    submit({ on: true, setpoint: 104 });
    submit({ on: false });
    assert.deepEqual((await waitForWrite(1)).changes, { setpoint: 104 });
});

test('slow work moves its own deadline and that of the command waiting behind it', async (context) => {
    const { submit, writes, waitForWrite } = await startScriptedSession(context, { commandTimeoutMs: 50 });
    const slowOutcome = submit({ setpoint: 104 });
    writes[0].reportProgress(60_000);
    submit({ on: true });
    await sleep(100);
    writes[0].finish();
    assert.deepEqual((await waitForWrite(1)).changes, { on: true });
    assert.deepEqual(await slowOutcome, OK);
});

test('a refusal fails the command and keeps the connection', async (context) => {
    const { session, submit, writes } = await startScriptedSession(context);
    const outcome = submit({ on: true });
    writes[0].reject(new AppError('controller_refused'));
    assert.deepEqual(await outcome, { result: 'failed', code: 'controller_refused' });
    assert.notEqual(session.snapshot, null);
});

test('a queued command fails with its connection and is not sent on the next', async (context) => {
    const { session, submit, writes, failConnection } = await startScriptedSession(context);
    submit({ setpoint: 95 });
    const queuedOutcome = submit({ on: true });
    failConnection();
    await once(session, 'snapshot');
    assert.deepEqual([(await queuedOutcome).result, writes.length], ['failed', 1]);
});
