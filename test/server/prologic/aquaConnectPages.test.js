import assert from 'node:assert/strict';
import { PassThrough, Readable } from 'node:stream';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_RESPONSE_LENGTH, readResponseBody } from '../../../server/drivers/prologic/aquaConnect/http.js';
import { buildLayout, getKeyCode } from '../../../server/drivers/prologic/aquaConnect/layout.js';
import { parseStartPage, parseStatusPage } from '../../../server/drivers/prologic/aquaConnect/pages.js';
import { assertProperty } from '../../support/properties.js';
import { chunkLengths, splitIntoChunks } from './arbitraries.js';

const CHUNKED_HEAD = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';
const markupToken = fc.constantFrom(
    ...['<', '>', '<body', '<body>', '<td', '</td>', ' id="Key_04"', 'WebsProcessKey("09")', '&#', '&', ' ', 'xxx'],
    ...['\r\n', '0\r\n', 'ffffffff\r\n', 'HTTP/', 'Content-Length: ', CHUNKED_HEAD, 'EEST4C333333'],
);

function formatStatus({ secondLine = '&nbsp;', ledField = 'EEST4C333333' } = {}) {
    return `<body>\r\n   Spa Temp  97&#176F   xxx\r\n${secondLine}xxx\r\n${ledField}xxx\r\n</body>`;
}

function parseLayout(cells) {
    const html = cells.map(
        ([slot, keyCode, label]) => `<td id="Key_${slot}" onclick='WebsProcessKey("${keyCode}")'>${label}</td>`,
    );
    return buildLayout(parseStartPage(html.join('\n')));
}

function readChunks(text, lengths = [MAX_RESPONSE_LENGTH]) {
    return readResponseBody(Readable.from(splitIntoChunks(Buffer.from(text, 'latin1'), lengths)));
}

async function assertBoundedResults(text) {
    const body = await readChunks(text);
    assert.ok(body.length <= text.length);
    assert.ok(buildLayout(parseStartPage(body)).length <= 23);
    assert.ok((parseStatusPage(`${body}xxxxxxEEST4C333333xxx`)?.lines.join('') ?? '').length <= 80);
}

test('reads the display lines and one LED from each nibble', () => {
    const { lines, slotStates } = parseStatusPage(formatStatus());
    assert.deepEqual(lines, ['Spa Temp 97°F', '']);
    assert.deepEqual(slotStates.slice(0, 9), ['off', 'on', 'off', 'on', 'on', undefined, 'on', 'off', undefined]);
});

test('accepts entities with and without a semicolon', () => {
    const { lines } = parseStatusPage(formatStatus({ secondLine: '&nbsp88&#176;F&nbsp;88&#176F' }));
    assert.equal(lines[1], '88°F 88°F');
});

test('strips the tag around a blinking value', () => {
    assert.equal(parseStatusPage(formatStatus({ secondLine: '<span class="WBON">Off</span>' })).lines[1], 'Off');
});

test('reads new names and Check System from the control nibble', () => {
    const statuses = ['3', '4', '5', '6'].map((nibble) =>
        parseStatusPage(formatStatus({ ledField: `EEST4C33333${nibble}` })),
    );
    assert.deepEqual(
        statuses.map(({ hasNewNames }) => hasNewNames),
        [false, true, false, true],
    );
    assert.deepEqual(
        statuses.map(({ hasWarning }) => hasWarning),
        [false, false, true, true],
    );
});

test('identifies a slot by its key code, not by its position or label', () => {
    const layout = parseLayout([
        ['00', '09', 'FILTER'],
        ['05', '07', 'LAP'],
        ['06', '07', 'HOT TUB'],
        ['12', '08', 'LIGHTS'],
    ]);
    assert.deepEqual(
        layout.map(({ slot, name }) => `${slot} ${name}`),
        ['0 lights', '5 pool', '6 spa', '12 filter'],
    );
});

test('empty cells, the Check System lamp and panel functions are not outputs', () => {
    const layout = parseLayout([
        ['00', '00', ''],
        ['01', 'xx', 'CHECK'],
        ['02', '04', 'OFF'],
        ['03', '13', 'GAS'],
        ['04', '1B', 'SUPER CHLORINATE'],
    ]);
    assert.deepEqual(
        layout.filter(({ isOutput }) => isOutput),
        [],
    );
});

test('refuses to look up the code of the Service key', () => {
    assert.throws(() => getKeyCode(parseLayout([['00', '04', 'SYSTEM OFF']]), 'service'), RangeError);
});

for (const [title, response, expectedBody] of [
    ['its Content-Length', 'HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok', 'ok'],
    ['the closing body tag', formatStatus(), formatStatus()],
]) {
    test(`a response on a connection that stays open ends at ${title}`, async () => {
        const stream = new PassThrough();
        stream.write(response);
        assert.equal(await readResponseBody(stream), expectedBody);
    });
}

test('a status page survives any framing and splitting', async () => {
    const page = formatStatus();
    const bodyChunks = [page.slice(0, 20), page.slice(20), ''].map(
        (text) => `${text.length.toString(16)}\r\n${text}\r\n`,
    );
    const response = fc.constantFrom(
        page,
        page + page,
        `HTTP/1.0 200 OK\n\n${page}`,
        `HTTP/1.1 200 OK\r\ncontent-length: ${page.length}\r\n\r\n${page}`,
        CHUNKED_HEAD + bodyChunks.join(''),
    );
    await assertProperty(
        fc.asyncProperty(response, chunkLengths, async (text, lengths) => {
            assert.deepEqual(parseStatusPage(await readChunks(text, lengths)), parseStatusPage(page));
        }),
    );
});

test('a status page truncated before the end of its LEDs is rejected', () => {
    const page = formatStatus();
    assertProperty(
        fc.property(fc.nat(page.lastIndexOf('xxx') + 2), (length) => {
            assert.equal(parseStatusPage(page.slice(0, length)), null);
        }),
    );
});

test('an oversized response is rejected', async () => {
    await assert.rejects(readChunks('x'.repeat(MAX_RESPONSE_LENGTH + 1), [1000]), /exceeds/);
});

test('random markup yields bounded results', async () => {
    const markup = fc.array(fc.oneof(markupToken, fc.string({ unit: 'binary' })), { maxLength: 60, size: 'max' });
    await assertProperty(fc.asyncProperty(markup, (tokens) => assertBoundedResults(tokens.join(''))));
});

test('markup repeated up to the size limit causes no catastrophic backtracking', async () => {
    await assertProperty(
        fc.asyncProperty(markupToken, markupToken, (prefix, token) =>
            assertBoundedResults(prefix.padEnd(MAX_RESPONSE_LENGTH, token)),
        ),
        { runCount: 100 },
    );
});
