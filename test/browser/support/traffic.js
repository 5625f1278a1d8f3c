import { HOUR_MS } from '../../../common/durations.js';

const HANDSHAKE_PACKET_TYPE = '0';
const EVENT_PACKET_TYPE = '42';

/** Lets `editPayload(eventName, payload)` change each live event in place before the page receives it. */
export function interceptLiveEvents(page, editPayload) {
    function editPacket(packet) {
        const [, type, json] = /^(\d+)(.*)$/s.exec(packet);
        if (type === HANDSHAKE_PACKET_TYPE) {
            // A long heartbeat timeout lets a test advance the page's clock without dropping the connection.
            return type + JSON.stringify({ ...JSON.parse(json), pingTimeout: 12 * HOUR_MS });
        }
        if (type === EVENT_PACKET_TYPE) {
            const event = JSON.parse(json);
            editPayload(...event);
            return type + JSON.stringify(event);
        }
        return packet;
    }

    return page.routeWebSocket(/socket\.io/, (pageSocket) => {
        pageSocket.connectToServer().onMessage((packet) => pageSocket.send(editPacket(packet)));
    });
}

/** Returns a list that collects the JSON body of each request that the page sends to `path`. */
export function recordRequests(page, path) {
    const bodies = [];
    page.on('request', (request) => {
        if (new URL(request.url()).pathname === path) {
            bodies.push(request.postDataJSON());
        }
    });
    return bodies;
}
