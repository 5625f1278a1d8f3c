import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runCommand, stopOnSignal, UsageError } from '../server/bin/runCommand.js';
import { startServer } from '../server/startServer.js';
import { createConsoleRouter } from './console/consoleRouter.js';
import { ensureDatabase } from './databases.js';
import { startSimulatedSystems } from './simulatedSystems.js';
import { LOOPBACK_HOST } from './simulators/simulatorHost.js';
import { startStandIns } from './standIns.js';
import { connectSimulatedTablet, ensureTestLogins, TEST_LOGINS } from './testLogins.js';

const HOST = process.env.HOST ?? LOOPBACK_HOST;
const PORT = process.env.PORT ?? '4000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

function startExpo(apiUrl) {
    const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
    const hostFlag = HOST === LOOPBACK_HOST ? '--localhost' : '--lan';
    return spawn(process.execPath, [expoCli, 'start', hostFlag, '--port', EXPO_PORT], {
        cwd: path.join(import.meta.dirname, 'kiosk'),
        stdio: ['ignore', 'inherit', 'inherit'],
        env: {
            ...process.env,
            LANAI_API_URL: apiUrl,
            BROWSER: 'none',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
        },
    });
}

function printAddresses(apiUrl) {
    const appHost = HOST === LOOPBACK_HOST ? 'localhost' : HOST;
    console.log(`\nLanai is starting.\n`);
    console.log(`  App          http://${appHost}:${EXPO_PORT}`);
    console.log(`  Server       ${apiUrl}`);
    console.log(`  Dev console  ${apiUrl}/dev/  (mail, store, simulators)\n`);
    for (const { email, password, description } of Object.values(TEST_LOGINS)) {
        console.log(`  Test login   ${email} / ${password}  (${description})`);
    }
    console.log('');
}

await runCommand(async () => {
    const databaseUrl = await ensureDatabase('lanai_dev');
    const standIns = await startStandIns();
    const server = await startServer(
        { ...standIns.settings, databaseUrl, host: HOST, port: Number(PORT) },
        standIns.handedIn,
    );
    if (!server.getActive()) {
        throw new UsageError('Another "npm run dev" is using the lanai_dev database. Stop it first.');
    }
    const systems = await startSimulatedSystems(server.port);
    standIns.handedIn.extraRouter.use('/dev', createConsoleRouter({ ...standIns, server, systems }));
    await ensureTestLogins(server.getActive(), systems);

    const apiUrl = `http://${HOST}:${server.port}`;
    await connectSimulatedTablet(server.getActive(), apiUrl);
    printAddresses(apiUrl);
    const expo = startExpo(apiUrl);
    expo.once('exit', (exitCode) => server.stop().then(() => process.exit(exitCode ?? 0)));
    stopOnSignal(() => {
        expo.kill();
        return server.stop();
    });
});
