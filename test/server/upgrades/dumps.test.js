import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { OWNER_PIN } from '../../support/households.js';
import { startTestStack } from '../../support/testStack.js';
import { DUMP_TIME, DUMPS_DIRECTORY, readStoredViews, signInAsOwner } from './storedViews.js';

const readDumpFile = (fileName) => readFileSync(new URL(fileName, DUMPS_DIRECTORY), 'utf8');

/** Drops the fields that `expected` lacks, since a later release may add some. */
function pickExpectedFields(actual, expected) {
    if (Array.isArray(actual) && Array.isArray(expected)) {
        return actual.map((item, index) => pickExpectedFields(item, expected[index]));
    }
    if (actual && expected && typeof expected === 'object') {
        return Object.fromEntries(
            Object.keys(expected).map((field) => [field, pickExpectedFields(actual[field], expected[field])]),
        );
    }
    return actual;
}

for (const fileName of readdirSync(DUMPS_DIRECTORY).filter((name) => name.endsWith('.sql'))) {
    describe(`a database restored from ${fileName}`, () => {
        const { credentials, views } = JSON.parse(readDumpFile(fileName.replace('.sql', '.json')));
        const tryPin = (pin) => stack.createClient(credentials.kioskToken).send('POST', '/kiosk/pin', { pin });
        let stack;
        before(async () => {
            // The stored addresses name ports that this test does not own, so nothing may be dialled.
            stack = await startTestStack({
                initialSql: readDumpFile(fileName),
                initialTime: DUMP_TIME,
                settings: { controllerNetworks: [] },
            });
        });
        after(() => stack.stop());

        test('shows everything that it held', async () => {
            const restoredViews = await readStoredViews(await signInAsOwner(stack, credentials.email));
            assert.deepEqual(pickExpectedFields(restoredViews, views), views);
        });

        test('accepts its kiosk token, owner PIN and guest PIN', async () => {
            assert.deepEqual(
                [(await tryPin(OWNER_PIN)).body.role, (await tryPin(credentials.guestPin)).body.role],
                ['owner', 'guest'],
            );
        });

        test('still refuses its revoked PIN', async () => {
            assertApiError(await tryPin(credentials.revokedPin), { code: 'pin_no_longer_valid' });
        });
    });
}
