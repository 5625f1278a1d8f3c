import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { ROUTES } from '../../../server/routes/index.js';
import { assertApiError } from '../../support/assertions.js';
import { startTestStack } from '../../support/testStack.js';
import { buildRequest, createRouteFixture, ROUTE_TABLE } from './routeTable.js';

const TOKEN_NAMES = { A: 'an account token', K: 'a kiosk token', G: 'a guest session', O: 'an owner session' };

// Fixtures pile up in this file, so their controllers are polled rarely.
const stack = await startTestStack({ sessionTiming: { pollIntervalMs: 60_000 } });
after(stack.stop);

// These three serve requests that change nothing.
const sharedFixture = await createRouteFixture(stack);
const otherAccountFixture = await createRouteFixture(stack);
const lapsedFixture = await createLapsedFixture();

async function createLapsedFixture() {
    const fixture = await createRouteFixture(stack);
    await stack.setSubscriptionExpiry(fixture.accountId, null);
    return fixture;
}

function assertSuccess({ status, body }) {
    assert.ok(status >= 200 && status < 300, `Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
}

test('the table lists every route', () => {
    assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), Object.keys(ROUTES).sort());
});

for (const [routeName, { isPublic, allows, id, namesItem, lapsed }] of Object.entries(ROUTE_TABLE)) {
    const sendAs = (letter, fixture) => fixture.clients[letter].send(...buildRequest(routeName, fixture));

    describe(routeName, () => {
        test(isPublic ? 'needs no token' : 'refuses a missing or unknown token', async () => {
            for (const client of [stack.anonymous, stack.createClient('unknown')]) {
                assertApiError(await client.send(...buildRequest(routeName, sharedFixture)), {
                    status: isPublic ? 400 : 401,
                });
            }
        });
        if (isPublic) {
            return;
        }

        for (const [letter, tokenName] of Object.entries(TOKEN_NAMES)) {
            if (allows.includes(letter)) {
                test(`accepts ${tokenName}`, async () => {
                    assertSuccess(
                        await sendAs(
                            letter,
                            routeName.startsWith('GET') ? sharedFixture : await createRouteFixture(stack),
                        ),
                    );
                });
            } else {
                test(`refuses ${tokenName}`, async () => {
                    assertApiError(await sendAs(letter, sharedFixture), { status: 403, code: 'forbidden' });
                });
            }
        }

        if (id || namesItem) {
            test("answers 404 for another account's id", async () => {
                for (const letter of allows) {
                    assertApiError(
                        await otherAccountFixture.clients[letter].send(...buildRequest(routeName, sharedFixture)),
                        { status: 404 },
                    );
                }
            });
        }

        if (lapsed) {
            test('works on a lapsed kiosk', async () => {
                assertSuccess(await sendAs('O', await createLapsedFixture()));
            });
        } else if (allows !== 'A') {
            test('answers 402 on a lapsed kiosk', async () => {
                for (const letter of allows.replace('A', '')) {
                    assertApiError(await sendAs(letter, lapsedFixture), { status: 402 });
                }
            });
        }
    });
}

test('a lapse does not gate the phone', async () => {
    assertSuccess(await lapsedFixture.clients.A.send(...buildRequest('POST /commands', lapsedFixture)));
});
