// Adds a dump of a used database at the newest migration to dumps/. Needs pg_dump on PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { MINUTE_MS } from '../../../common/durations.js';
import { MIGRATIONS } from '../../../server/migrations/index.js';
import { startTestStack } from '../../support/testStack.js';
import { DUMP_TIME, DUMPS_DIRECTORY, readStoredViews } from './storedViews.js';

async function exerciseEveryFeature(stack) {
    const { owner, pool, kiosk } = await stack.createHousehold({ model: { unit: 'C' } });
    const { api } = owner;
    await stack.addPool(owner, {
        family: 'familyA_gateway',
        name: 'Courtyard',
        password: 'gateway',
        quirks: { password: 'gateway' },
    });
    const [spa, light] = [await pool.getBody('spa'), await pool.getCircuit('Spa Light')];
    await api.post('/receipts', { receipt: stack.store.issueReceipt() });
    await api.post('/push-tokens', { token: 'device-token', platform: 'ios' });
    await api.patch(`/circuits/${light.id}`, { name: 'スパのライト', showOnLock: true });
    const scene = await api.post('/scenes', {
        name: 'Soirée 🌙',
        items: [{ targetType: 'circuit', targetId: light.id, on: true, colorTheme: 'Sunset' }],
        showOnLock: true,
    });
    await kiosk.api.post('/lock/run', { type: 'scene', id: scene.id });
    const guest = await api.post('/guests', {
        name: 'Pool service',
        role: 'service',
        startsAt: '2027-06-01',
        expiresAt: '2027-09-30',
    });
    const revokedGuest = await api.post('/guests', { name: 'Weekend visitor', role: 'guest' });
    await kiosk.unlock(guest.pin);
    await api.patch(`/guests/${revokedGuest.id}`, { revoked: true });
    const schedule = await api.post('/heat-schedules', {
        bodyId: spa.id,
        targetTemp: 100.4,
        readyBy: '19:00',
        days: [0, 6],
        showOnLock: true,
    });
    await api.post(`/heat-schedules/${schedule.id}/run`);
    stack.clock.advance(5 * MINUTE_MS);
    pool.model.advanceTime(5 * MINUTE_MS);
    await pool.waitForBody('spa', ({ waterTemp }) => waterTemp > 87);
    await stack.getActive().services.alerts.raiseAlert({
        accountId: owner.id,
        controllerId: pool.id,
        kind: 'pin_lockouts',
        title: 'Stored title',
        message: 'Stored message',
    });
    return {
        api,
        credentials: { email: owner.email, kioskToken: kiosk.token, guestPin: guest.pin, revokedPin: revokedGuest.pin },
    };
}

const stack = await startTestStack();
stack.clock.setTime(Date.parse(DUMP_TIME) - 6 * MINUTE_MS);
const { api, credentials } = await exerciseEveryFeature(stack);
const views = await readStoredViews(api);
await stack.stopServer();
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', stack.settings.databaseUrl], {
    encoding: 'utf8',
});
await stack.stop();

// Comments and psql commands are removed, so that the pg driver can run the file.
const statements = dump.split('\n').filter((line) => line !== '' && !/^(--|\\)/.test(line));
const { name } = MIGRATIONS.at(-1);
mkdirSync(DUMPS_DIRECTORY, { recursive: true });
writeFileSync(new URL(`${name}.sql`, DUMPS_DIRECTORY), `${statements.join('\n')}\n`, { flag: 'wx' });
writeFileSync(new URL(`${name}.json`, DUMPS_DIRECTORY), JSON.stringify({ credentials, views }), { flag: 'wx' });
