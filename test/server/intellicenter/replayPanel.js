import http from 'node:http';
import { WebSocketServer } from 'ws';
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';

function readObject(objects, objnam, keys) {
    return { objnam, params: Object.fromEntries(keys.map((key) => [key, objects[objnam]?.[key] ?? key])) };
}

function buildReply(objects, { command, condition, objectList }) {
    if (command === 'GetParamList') {
        const ids = Object.keys(objects).filter((id) => `OBJTYP=${objects[id].OBJTYP}` === condition);
        return { command: 'SendParamList', objectList: ids.map((id) => readObject(objects, id, objectList[0].keys)) };
    }
    if (command === 'RequestParamList') {
        const values = objectList.map(({ objnam, keys }) => readObject(objects, objnam, keys));
        return { command: 'NotifyList', objectList: values };
    }
    return { command };
}

/**
 * Serves `objects` (parameters by object id) without any of the simulator's logic: a write is only acknowledged.
 * A test scripts other behaviour by replacing `panel.respond(request, reply)`.
 */
export async function startReplayPanel(objects) {
    const server = http.createServer();
    const panel = {
        objects,
        requests: [],
        upgradeRequests: [],
        webSocket: null,
        sendMessage: (message) => panel.webSocket.send(JSON.stringify(message)),
        respond: (_request, reply) => panel.sendMessage(reply),
        pushParams(objnam, params) {
            panel.sendMessage({ command: 'NotifyList', messageID: 'push', objectList: [{ objnam, params }] });
        },
        /** Scripts the response to writes, and answers other requests normally. */
        onWrite(respondToWrite) {
            panel.respond = (request, reply) =>
                request.command === 'SetParamList' ? respondToWrite(reply) : panel.sendMessage(reply);
        },
        getRequests: (command) => panel.requests.filter((request) => request.command === command),
        getWrites: () => panel.getRequests('SetParamList').map(({ objectList }) => objectList),
    };
    new WebSocketServer({ server }).on('connection', (webSocket, upgradeRequest) => {
        panel.webSocket = webSocket;
        panel.upgradeRequests.push(upgradeRequest);
        webSocket.on('message', (data) => {
            const request = JSON.parse(data);
            panel.requests.push(request);
            panel.respond(request, { messageID: request.messageID, response: '200', ...buildReply(objects, request) });
        });
    });
    const { port, close } = await listenOnLoopback(server, 0);
    return Object.assign(panel, { address: `${LOOPBACK_HOST}:${port}`, stop: close });
}
