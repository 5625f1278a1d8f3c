import http from 'node:http';
import { listenOnLoopback, startSimulatorHost } from '../simulatorHost.js';
import { formatStartPage, formatStatusPage, KEY_NAMES, SLOT_LAYOUTS } from './aquaConnectPages.js';
import { SimulatedPanel } from './SimulatedPanel.js';

const MAX_BODY_LENGTH = 256;

/**
 * Starts an AquaConnect box in front of a simulated panel. `slotNames` lists the LED in each slot; by default it is the
 * smallest layout that holds the model's circuits. Other options are SimulatedPanel's.
 */
export async function startAquaConnectSimulator({ model, port, slotNames, ...panelOptions }) {
    const panel = new SimulatedPanel(model, panelOptions);
    const fitsSmallLayout = panel.outputs.every((name) => SLOT_LAYOUTS.small.includes(name));
    const layout = slotNames ?? (fitsSmallLayout ? SLOT_LAYOUTS.small : SLOT_LAYOUTS.large);
    const listNames = () => model.circuits.map(({ name }) => name).join();
    let servedNames = listNames();

    function handleRequest({ method, url }, body, faults) {
        if (method === 'GET' && url === '/') {
            servedNames = listNames();
            return formatStartPage(panel, layout);
        }
        if (url !== '/WNewSt.htm') {
            return null;
        }
        const keyCode = /^KeyId=([0-9A-F]{2})&/.exec(body)?.[1];
        if (keyCode) {
            panel.receiveKey(KEY_NAMES[parseInt(keyCode, 16)] ?? 'unknown', { isIgnored: faults.dropCommands });
            // The real reply to a press is undocumented, so a client must not depend on it.
            return '<html><body></body></html>';
        }
        return formatStatusPage(panel, layout, servedNames !== listNames());
    }

    function listen({ port: listenPort, faults, sendReply }) {
        const server = http.createServer((request, response) => {
            let body = '';
            request.on('data', (chunk) => {
                body = (body + chunk.toString('latin1')).slice(0, MAX_BODY_LENGTH);
            });
            request.on('end', () => {
                const page = handleRequest(request, body, faults);
                response.statusCode = page === null ? 404 : 200;
                response.setHeader('Content-Type', 'text/html; charset=ISO-8859-1');
                response.setHeader('Connection', 'close');
                sendReply(() => response.end(Buffer.from(page ?? '', 'latin1')));
            });
        });
        return listenOnLoopback(server, listenPort);
    }

    return { ...(await startSimulatorHost({ model, port, listen })), panel };
}
