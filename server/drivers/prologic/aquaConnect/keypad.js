import { ConnectionError, RequestTimeoutError } from '../../errors.js';
import { formatRequest, readResponseBody } from './http.js';
import { buildLayout, buildReading, getKeyCode } from './layout.js';
import { parseStartPage, parseStatusPage } from './pages.js';

const STATUS_PATH = '/WNewSt.htm';
// `KeyId=00&` also returns the status, but counts as a key and in time makes the box drop all presses.
const READ_BODY = 'Update Local Server&';

/** Opens a keypad over the AquaConnect box. Each request has its own connection and is never resent. */
export async function openAquaConnectKeypad({ transport, address, runRequest }, observeReadings) {
    let layout = await fetchLayout();
    let hadNewNames = false;

    function sendRequest({ path, body, timeoutMs, shouldSend = () => true }) {
        async function exchange(signal) {
            const stream = await transport.openStream();
            // A connection that opens after the timeout must not deliver a late key press.
            if (signal.aborted) {
                stream.destroy();
                return null;
            }
            signal.addEventListener('abort', () => stream.destroy());
            if (!shouldSend()) {
                return null;
            }
            const responseBody = readResponseBody(stream);
            stream.write(Buffer.from(formatRequest(address, path, body), 'latin1'));
            return responseBody;
        }
        return runRequest(exchange, { timeoutMs });
    }

    async function fetchLayout() {
        const cells = buildLayout(parseStartPage(await sendRequest({ path: '/' })));
        if (!cells.some(({ name }) => name === 'filter')) {
            throw new ConnectionError('unreachable', 'AquaConnect start page has no Filter key');
        }
        return cells;
    }

    async function readStatus(timeoutMs) {
        const status = parseStatusPage(await sendRequest({ path: STATUS_PATH, body: READ_BODY, timeoutMs }));
        if (!status) {
            throw new ConnectionError('unreachable', 'AquaConnect status page is malformed');
        }
        const needsLayout = status.hasNewNames && !hadNewNames;
        if (needsLayout) {
            layout = await fetchLayout();
        }
        hadNewNames = status.hasNewNames;
        observeReadings([buildReading(layout, status)]);
    }

    async function pressKey(key, shouldPress) {
        try {
            await sendRequest({
                path: STATUS_PATH,
                body: `KeyId=${getKeyCode(layout, key)}&`,
                shouldSend: shouldPress,
            });
        } catch (error) {
            // A request that timed out may still have pressed the key, so the next reads decide.
            if (!(error instanceof RequestTimeoutError)) {
                throw error;
            }
        }
    }

    return { checkLink: readStatus, readLeds: readStatus, readScreen: readStatus, pressKey };
}
