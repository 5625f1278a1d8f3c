import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../common/durations.js';
import { startSimulator } from '../../dev/simulators/index.js';
import { PoolModel } from '../../dev/simulators/PoolModel.js';
import { createApiClient } from './apiClient.js';
import { getFastSimulatorOptions } from './fastFamilies.js';
import { connectLiveClient } from './liveClient.js';
import { waitUntil } from './waitUntil.js';

export const OWNER_PIN = '2468';
export const OWNER_PASSWORD = 'test-password';
const POOL_TIME_ZONE = 'America/New_York';

/** Builds owners, pool systems and kiosks on a running server, through its API. */
export function createHouseholdFactory({ url, mail, setSubscriptionExpiry }) {
    const cleanups = [];
    const createClient = (token) => createApiClient(url, token);
    const anonymous = createClient();

    async function createOwner({ isSubscribed = true } = {}) {
        const credentials = { email: `owner-${randomUUID().slice(0, 8)}@lanai.test`, password: OWNER_PASSWORD };
        await anonymous.post('/auth/code', credentials);
        const { token } = await anonymous.post('/auth/sign-up', {
            ...credentials,
            code: mail.getLatestCode(credentials.email),
        });
        const api = createClient(token);
        const { id } = await api.get('/account');
        if (isSubscribed) {
            await setSubscriptionExpiry(id, new Date(Date.now() + 3650 * DAY_MS));
        }
        const signIn = async () => createClient((await anonymous.post('/auth/sign-in', credentials)).token);
        return { id, ...credentials, token, api, signIn };
    }

    async function createSimulator({ family = 'familyA_native', model: modelOptions, quirks } = {}) {
        const model = modelOptions instanceof PoolModel ? modelOptions : new PoolModel(modelOptions);
        const simulator = await startSimulator(family, { ...getFastSimulatorOptions(family), ...quirks, model });
        cleanups.push(simulator.stop);
        return simulator;
    }

    /** Starts a simulator and adds it to the account. `getAddress` maps the simulator's address to the stored one. */
    async function addPool(
        owner,
        { family = 'familyA_native', model, quirks, getAddress, waitsForOnline = true, ...attributes } = {},
    ) {
        const simulator = await createSimulator({ family, model, quirks });
        const address = getAddress?.(simulator.address) ?? simulator.address;
        const { id } = await owner.api.post('/controllers', {
            family,
            name: 'Back garden',
            timeZone: POOL_TIME_ZONE,
            address,
            ...attributes,
        });
        const getStatus = () => owner.api.get(`/controllers/${id}/status`);
        const pool = {
            id,
            simulator,
            model: simulator.model,
            getStatus,
            getBody: async (kind) => (await getStatus()).bodies.find((body) => body.kind === kind),
            getCircuit: async (name) => (await getStatus()).circuits.find((circuit) => circuit.name === name),
            waitForBody: (kind, isExpected) =>
                waitUntil(() => pool.getBody(kind).then((body) => isExpected(body) && body), { intervalMs: 25 }),
            waitForStatus: (isExpected) =>
                waitUntil(() => getStatus().then((status) => isExpected(status) && status), { intervalMs: 25 }),
        };
        if (waitsForOnline) {
            await pool.waitForStatus(({ controller }) => controller.online);
        }
        return pool;
    }

    async function linkKiosk(owner, pool, { ownerPin = OWNER_PIN } = {}) {
        const { id, token } = await (await owner.signIn()).post('/kiosks', { controllerId: pool.id, ownerPin });
        const api = createClient(token);
        const unlock = async (pin = ownerPin) => createClient((await api.post('/kiosk/pin', { pin })).token);
        return { id, token, ownerPin, api, unlock };
    }

    async function createHousehold(poolOptions) {
        const owner = await createOwner();
        const pool = await addPool(owner, poolOptions);
        return { owner, pool, kiosk: await linkKiosk(owner, pool) };
    }

    async function connectLive(token, socketOptions) {
        const liveClient = await connectLiveClient(url, token, socketOptions);
        cleanups.push(liveClient.close);
        return liveClient;
    }

    async function stopClients() {
        await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
    }

    return {
        anonymous,
        createClient,
        createOwner,
        createSimulator,
        addPool,
        linkKiosk,
        createHousehold,
        connectLive,
        stopClients,
    };
}
