import { CREDENTIALS } from '../../standIn/household';
import { createApiClient } from '../../support/apiClient';

/** The stand-in server of the current test. */
export const server = {};

beforeEach(async () => {
    Object.assign(server, await globalThis.startStandInServer());
});

afterEach(() => server.stop());

/** Returns an API client with a new account token, as another of the owner's devices would have. */
export async function createOwnerClient() {
    const { token } = await createApiClient(server.url).post('/auth/sign-in', CREDENTIALS);
    return createApiClient(server.url, token);
}

export function getBody(kind) {
    return server.household.bodies.find((body) => body.kind === kind);
}

export function getCircuit(name) {
    return server.household.circuits.find((circuit) => circuit.name === name);
}

/** Adds a favourite scene, a favourite schedule, a guest and an activity entry, so that no list is empty. */
export async function addSampleItems() {
    const client = await createOwnerClient();
    const items = [{ targetType: 'circuit', targetId: getCircuit('Waterfall').id, on: true }];
    const schedule = { bodyId: getBody('spa').id, targetTemp: 100, readyBy: '18:00', days: [0, 6], showOnLock: true };
    await client.post('/scenes', { name: 'Evening', items, showOnLock: true });
    await client.post('/heat-schedules', schedule);
    await client.post('/commands', { targetType: 'body', targetId: getBody('pool').id, on: true });
    return { guest: await client.post('/guests', { name: 'Neighbour', role: 'family' }) };
}
