import net from 'node:net';
import { RequestDecoder } from '../../../dev/simulators/screenlogic/RequestDecoder.js';
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { encodeString } from '../../../server/drivers/screenlogic/fields.js';
import { encodeFrame } from '../../../server/drivers/screenlogic/frames.js';

export const MAC_ADDRESS = '00-C0-33-01-02-03';
// Declared apart from the driver's table, so that a wrong code there fails the tests.
export const CODES = {
    challenge: 14,
    login: 27,
    version: 8120,
    configuration: 12532,
    subscribe: 12522,
    status: 12526,
    ping: 16,
    circuit: 12530,
    setpoint: 12528,
    heatMode: 12538,
    light: 12556,
    statusPush: 12500,
};
const WRITE_CODES = [CODES.circuit, CODES.setpoint, CODES.heatMode, CODES.light];

export function decodeIntegers(payload) {
    return Array.from({ length: payload.length / 4 }, (_, index) => payload.readUInt32LE(index * 4));
}

/**
 * Serves fixed `configuration` and `status` payloads, and acknowledges every other request.
 * A test scripts other behaviour by changing `gateway.payloads` or replacing `gateway.respond(request, reply)`.
 */
export async function startReplayGateway({ configuration, status, firmware = 'POOL: 5.2 Build 738.0 Rel' }) {
    const gateway = {
        payloads: {
            [CODES.challenge]: encodeString(MAC_ADDRESS),
            [CODES.version]: encodeString(firmware),
            [CODES.configuration]: configuration,
            [CODES.status]: status,
        },
        requests: [],
        socket: null,
        sendFrames: (...frames) => gateway.socket.write(Buffer.concat(frames.map(encodeFrame))),
        respond: (_request, reply) => gateway.sendFrames(reply),
        /** Scripts the response to requests with `code`, and answers the others normally. */
        onRequest(code, respondToRequest) {
            gateway.respond = (request, reply) =>
                request.code === code ? respondToRequest(reply) : gateway.sendFrames(reply);
        },
        pushStatus(payload) {
            gateway.payloads[CODES.status] = payload;
            gateway.sendFrames({ id: 32767, code: CODES.statusPush, payload });
        },
        getRequestCodes: () => gateway.requests.map(({ code }) => code),
        getRequestPayload: (code) => gateway.requests.find((request) => request.code === code).payload,
        /** Returns each write as its code followed by its fields. */
        getWrites: () =>
            gateway.requests
                .filter(({ code }) => WRITE_CODES.includes(code))
                .map(({ code, payload }) => [code, ...decodeIntegers(payload)]),
    };
    const server = net.createServer((socket) => {
        const requestDecoder = new RequestDecoder();
        gateway.socket = socket;
        socket.on('data', (chunk) => {
            for (const request of requestDecoder.decodeChunk(chunk)) {
                gateway.requests.push(request);
                gateway.respond(request, {
                    id: request.id,
                    code: request.code + 1,
                    payload: gateway.payloads[request.code],
                });
            }
        });
    });
    const { port, close } = await listenOnLoopback(server, 0);
    return Object.assign(gateway, { address: `${LOOPBACK_HOST}:${port}`, stop: close });
}
