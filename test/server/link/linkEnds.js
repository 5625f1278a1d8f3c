import { once, setMaxListeners } from 'node:events';
import http from 'node:http';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/simulators/simulatorHost.js';
import { attachTabletLink } from '../../../features/tablet-link/index.js';
import { TabletLink } from '../../../server/equipment/transports/TabletLink.js';
import { createTabletTransport } from '../../../server/equipment/transports/tabletTransport.js';
import { createRecordingSockets } from './fakeSockets.js';

const TARGET = { host: '192.168.1.50', port: 6680 };

/** Joins both ends of the link over a real Socket.IO connection. The tablet's sockets are recording fakes. */
export async function connectLinkEnds(testContext, onDial = (dial) => setImmediate(dial.onOpen)) {
    const httpServer = http.createServer();
    const ioServer = new Server(httpServer);
    const { port } = await listenOnLoopback(httpServer, 0);
    const clientSocket = io(`http://${LOOPBACK_HOST}:${port}`, { transports: ['websocket'], reconnection: false });
    testContext.after(async () => {
        clientSocket.disconnect();
        await ioServer.close();
    });
    const [[serverSocket]] = await Promise.all([once(ioServer, 'connection'), once(clientSocket, 'connect')]);

    const sockets = createRecordingSockets(onDial);
    const detachTabletLink = attachTabletLink({ socket: clientSocket, sockets });
    await once(serverSocket, 'link:offer');
    const link = new TabletLink(serverSocket);
    link.sendTargets([TARGET]);
    const connection = new AbortController();
    setMaxListeners(0, connection.signal);
    const failConnection = (error) => connection.abort(error);
    const transport = createTabletTransport({ link, target: TARGET, signal: connection.signal, failConnection });

    return { ioServer, serverSocket, clientSocket, connection, transport, dials: sockets.dials, detachTabletLink };
}
