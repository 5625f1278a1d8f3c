import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ROUTES } from '../../../server/routes/index.js';
import { assertProperty } from '../../support/properties.js';
import { startSharedStack } from '../../support/sharedStack.js';
import { buildRequest, createRouteFixture, ROUTE_TABLE } from '../access/routeTable.js';

const stack = await startSharedStack();

const PUBLIC_BODY = { email: 'random@lanai.test', code: '123456', password: 'random password' };
const EDGE_VALUES = [
    null,
    '',
    ' ',
    '\u0000',
    'a\ud800',
    '$1',
    "'; --",
    '0000-00-00',
    '9999-12-31',
    -1,
    0.5,
    1e308,
    2 ** 53,
    true,
    [],
    [null],
    {},
];
const valueArbitrary = fc.oneof(
    fc.constantFrom(...EDGE_VALUES),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.jsonValue({ maxDepth: 2 }),
);

/** Draws wholly random bodies, and valid ones with one field, or one field of the first item, replaced. */
function createBodyArbitrary(validBody, fieldNames) {
    const [firstItem] = validBody.items ?? [{ unknown: null }];
    return fc.oneof(
        { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
        {
            weight: 1,
            arbitrary: fc
                .tuple(fc.constantFrom(...Object.keys(firstItem)), valueArbitrary)
                .map(([name, value]) => ({ ...validBody, items: [{ ...firstItem, [name]: value }] })),
        },
        {
            weight: 6,
            arbitrary: fc
                .tuple(fc.constantFrom('unknown', ...fieldNames), valueArbitrary)
                .map(([name, value]) => ({ ...validBody, [name]: value })),
        },
    );
}

// A random host name would be looked up, so random addresses are made unparsable.
function removeHostNames(body, validBody) {
    return typeof body?.address === 'string' && body.address !== validBody.address
        ? { ...body, address: `@${body.address}` }
        : body;
}

for (const [routeName, route] of Object.entries(ROUTES)) {
    test(`${routeName} never answers 500 to random input`, async () => {
        const fixture = await createRouteFixture(stack);
        const { isPublic, allows } = ROUTE_TABLE[routeName];
        const client = isPublic ? stack.anonymous : fixture.clients[allows[0]];
        const [method, path, validBody = isPublic ? PUBLIC_BODY : {}] = buildRequest(routeName, fixture);
        const schema = route.body ?? route.query;
        const inputArbitrary = createBodyArbitrary(validBody, Object.keys(schema?.shape ?? {}));

        async function sendInput(input) {
            const query = new URLSearchParams(
                Object.entries(input ?? {}).map(([name, value]) => [
                    name,
                    typeof value === 'string' ? value : JSON.stringify(value),
                ]),
            );
            const response = await (method === 'GET'
                ? client.send(method, `${path.split('?')[0]}?${query}`)
                : client.send(method, path, removeHostNames(input, validBody)));
            assert.ok(response.status < 500, `Expected a status below 500, got ${response.status}`);
            assert.ok(response.status < 400 || response.body.error.message);
        }

        await assertProperty(fc.asyncProperty(inputArbitrary, sendInput), { runCount: schema ? 50 : 3 });
    });
}
