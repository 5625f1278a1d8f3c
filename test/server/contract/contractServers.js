import { CREDENTIALS } from '../../standIn/household.js';
import { startStandInServer } from '../../standIn/index.js';
import { createApiClient } from '../../support/apiClient.js';
import { OWNER_PIN } from '../../support/households.js';
import { connectLiveClient } from '../../support/liveClient.js';

/** Signs a phone in and links a kiosk, using only calls that both servers have. */
async function connectClients(testContext, url, credentials) {
    const createClient = (token) => createApiClient(url, token);
    const signIn = async () => createClient((await createClient().post('/auth/sign-in', credentials)).token);
    const phone = await signIn();
    const [{ id: controllerId }] = await phone.get('/controllers');
    const getStatus = () => phone.get(`/controllers/${controllerId}/status`);
    const getSpa = async () => (await getStatus()).bodies.find(({ kind }) => kind === 'spa');
    const getWaterfall = async () => (await getStatus()).circuits.find(({ name }) => name === 'Waterfall');
    const linkingClient = await signIn();
    const link = await linkingClient.post('/kiosks', { controllerId, ownerPin: OWNER_PIN });
    const live = await connectLiveClient(url, link.token);
    testContext.after(live.close);

    const spaId = (await getSpa()).id;
    const waterfallCommand = { targetType: 'circuit', targetId: (await getWaterfall()).id, on: true };
    const newItems = {
        '/scenes': { name: 'Evening', items: [waterfallCommand], showOnLock: true },
        '/heat-schedules': {
            bodyId: spaId,
            targetTemp: 100,
            readyBy: '18:00',
            days: [getDistantDay()],
            showOnLock: true,
        },
        '/guests': { name: 'Neighbour', role: 'family' },
    };
    return {
        ...{ url, credentials, createClient, phone, linkingClient, link, kiosk: createClient(link.token), live },
        ...{ controllerId, spaId, getStatus, getSpa, getWaterfall, waterfallCommand, newItems },
    };
}

/** Returns a weekday so far ahead that the real server starts no run for it during a test. */
function getDistantDay() {
    return (new Date().getUTCDay() + 3) % 7;
}

export async function openStandInServer(testContext) {
    const { url, household, stop } = await startStandInServer();
    testContext.after(stop);
    const endSubscription = () => Object.assign(household.entitlement, { subscriptionActive: false });
    return { ...(await connectClients(testContext, url, CREDENTIALS)), endSubscription };
}

export async function openRealServer(testContext, stack) {
    const owner = await stack.createOwner();
    await stack.addPool(owner);
    const { email, password } = owner;
    const endSubscription = () => stack.setSubscriptionExpiry(owner.id, new Date(0));
    return { ...(await connectClients(testContext, stack.url, { email, password })), endSubscription };
}
