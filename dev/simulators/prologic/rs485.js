import net from 'node:net';
import { LEGACY_KEY_FRAMES } from '../../../common/enums.js';
import { FrameDecoder } from '../../../server/drivers/prologic/rs485/frames.js';
import { listenOnLoopback, startSimulatorHost } from '../simulatorHost.js';
import {
    BUS_NOISE,
    encodeDisplayFrame,
    encodeLedFrame,
    encodeLongDisplayFrame,
    KEEP_ALIVE_FRAME,
    parseKeyFrame,
} from './rs485Frames.js';
import { SimulatedPanel } from './SimulatedPanel.js';

/**
 * Starts a serial-to-TCP adapter on a simulated panel's bus. LEDs and the display are repeated every so many
 * keep-alives. `keyFrames` lists the key frames that the panel obeys. Other options are SimulatedPanel's.
 */
export async function startRs485Simulator({
    model,
    port,
    keepAliveIntervalMs = 100,
    keepAlivesPerLedFrame = 20,
    keepAlivesPerDisplayFrame = 5,
    keyFrames = LEGACY_KEY_FRAMES,
    displayWidth = 16,
    usesLongDisplayForMenus = false,
    ...panelOptions
}) {
    const panel = new SimulatedPanel(model, panelOptions);

    function encodeScreen() {
        const { lines } = panel.display.readScreen();
        const isLong = usesLongDisplayForMenus && panel.menus.isOpen;
        return isLong ? encodeLongDisplayFrame(lines) : encodeDisplayFrame(lines, displayWidth);
    }

    function serveConnection(socket, { faults, sendReply }) {
        const decoder = new FrameDecoder();
        let keepAliveCount = 0;
        let lastLedFrame = Buffer.alloc(0);
        let hasKeySinceKeepAlive = false;

        function broadcastState() {
            const ledFrame = encodeLedFrame(panel.readLeds());
            const areLedsDue = keepAliveCount % keepAlivesPerLedFrame === 0 || !ledFrame.equals(lastLedFrame);
            const isDisplayDue = keepAliveCount % keepAlivesPerDisplayFrame === 0 || hasKeySinceKeepAlive;
            const frames = [areLedsDue && ledFrame, isDisplayDue && encodeScreen(), BUS_NOISE, KEEP_ALIVE_FRAME];
            keepAliveCount += 1;
            lastLedFrame = ledFrame;
            hasKeySinceKeepAlive = false;
            sendReply(() => socket.write(Buffer.concat(frames.filter(Boolean))));
        }

        socket.on('data', (chunk) => {
            for (const { key, keyFrame } of decoder.decodeChunk(chunk).map(parseKeyFrame).filter(Boolean)) {
                // Each keep-alive invites one key.
                const isIgnored = faults.dropCommands || hasKeySinceKeepAlive || !keyFrames.includes(keyFrame);
                hasKeySinceKeepAlive = true;
                panel.receiveKey(key, { isIgnored });
            }
        });
        const broadcastTimer = setInterval(broadcastState, keepAliveIntervalMs);
        socket.once('close', () => clearInterval(broadcastTimer));
    }

    function listen({ port: listenPort, ...host }) {
        const server = net.createServer((socket) => serveConnection(socket, host));
        return listenOnLoopback(server, listenPort);
    }

    return { ...(await startSimulatorHost({ model, port, scheme: 'rs485://', listen })), panel };
}
