import assert from 'node:assert/strict';

/** Checks the `status`, `code` and any other listed member of an API error response. */
export function assertApiError(response, expected) {
    assertIncludes({ status: response.status, ...response.body?.error }, expected);
}

/** Checks only the members of `actual` that `expected` lists. */
export function assertIncludes(actual, expected) {
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

/** Runs `count` requests at once and returns how many answered with each status. */
export async function countParallelStatuses(count, sendRequest) {
    const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
    const statusCounts = {};
    for (const { status } of responses) {
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
    }
    return statusCounts;
}
