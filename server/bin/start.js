import { readSettings } from '../settings.js';
import { startServer } from '../startServer.js';
import { runCommand, stopOnSignal } from './runCommand.js';

await runCommand(async () => {
    // A deployment with store billing or push delivery passes `{ verifyReceipt, sendPush }` as the second argument.
    const server = await startServer(readSettings(process.env));
    stopOnSignal(server.stop);
});
