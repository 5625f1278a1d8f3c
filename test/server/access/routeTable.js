import { OWNER_PASSWORD, OWNER_PIN } from '../../support/households.js';

const getSceneBody = ({ circuitId }) => ({
    name: 'Second',
    items: [{ targetType: 'circuit', targetId: circuitId, on: true }],
});
const getScheduleBody = ({ bodyId }) => ({ bodyId, targetTemp: 100, readyBy: '19:00', days: [5], enabled: false });

/**
 * Who may use each route. `allows` lists (A)ccount, (K)iosk, (G)uest session and (O)wner session. `id` names the
 * fixture member for `:id`. `namesItem` marks a body or query that holds an id, and `lapsed` a route that a kiosk
 * may use without a subscription.
 */
export const ROUTE_TABLE = {
    'POST /auth/code': { isPublic: true },
    'POST /auth/sign-up': { isPublic: true },
    'POST /auth/reset': { isPublic: true },
    'POST /auth/sign-in': { isPublic: true },
    'POST /auth/sign-out': { allows: 'AO', lapsed: true },
    'GET /account': { allows: 'A' },
    'PATCH /account': { allows: 'A', getBody: () => ({ tempUnit: 'C' }) },
    'POST /account/password': {
        allows: 'A',
        getBody: () => ({ currentPassword: OWNER_PASSWORD, newPassword: OWNER_PASSWORD }),
    },
    'DELETE /account': { allows: 'A', getBody: () => ({ password: OWNER_PASSWORD }) },
    'GET /entitlement': { allows: 'AKGO', lapsed: true },
    'POST /receipts': { allows: 'AO', lapsed: true, getBody: ({ receipt }) => ({ receipt }) },
    'POST /push-tokens': { allows: 'AO', getBody: () => ({ token: 'device-token', platform: 'android' }) },
    'GET /alerts': { allows: 'AO' },
    'POST /alerts/read': { allows: 'AO', getBody: () => ({ throughId: '1' }) },
    'GET /controllers': { allows: 'AO' },
    'POST /controllers/test': {
        allows: 'A',
        namesItem: true,
        getBody: ({ address, controllerId }) => ({ family: 'familyA_native', address, controllerId }),
    },
    'POST /controllers': {
        allows: 'A',
        getBody: ({ spareAddress }) => ({
            family: 'familyA_native',
            name: 'Spare',
            address: spareAddress,
            timeZone: 'UTC',
        }),
    },
    'PATCH /controllers/:id': {
        allows: 'A',
        id: 'controllerId',
        getBody: () => ({ name: 'Renamed', timeZone: 'UTC' }),
    },
    'DELETE /controllers/:id': { allows: 'A', id: 'controllerId' },
    'GET /controllers/:id/status': { allows: 'AKGO', id: 'controllerId' },
    'GET /controllers/:id/history': { allows: 'AO', id: 'controllerId' },
    'PATCH /circuits/:id': { allows: 'AO', id: 'circuitId', getBody: () => ({ name: 'Renamed' }) },
    'POST /commands': {
        allows: 'AGO',
        namesItem: true,
        getBody: ({ bodyId }) => ({
            targetType: 'body',
            targetId: bodyId,
            on: true,
            setpoint: 99,
            heaterMode: 'heater',
        }),
    },
    'GET /time-zones': { allows: 'A' },
    'POST /kiosks': {
        allows: 'A',
        namesItem: true,
        getBody: ({ controllerId }) => ({ controllerId, ownerPin: OWNER_PIN }),
    },
    'GET /kiosks': { allows: 'A' },
    'PATCH /kiosks/:id': { allows: 'A', id: 'kioskId', getBody: () => ({ name: 'Renamed' }) },
    'DELETE /kiosks/:id': { allows: 'A', id: 'kioskId' },
    'GET /kiosk': { allows: 'KGO' },
    'PATCH /kiosk': {
        allows: 'O',
        namesItem: true,
        getBody: ({ controllerId }) => ({ controllerId, autoLockMinutes: 9, dimStartHour: 21 }),
    },
    'POST /kiosk/pin': { allows: 'KGO', lapsed: true, getBody: () => ({ pin: OWNER_PIN }) },
    'POST /kiosk/pin/reset': {
        allows: 'KGO',
        lapsed: true,
        getBody: () => ({ password: OWNER_PASSWORD, ownerPin: OWNER_PIN }),
    },
    'POST /kiosk/session/touch': { allows: 'GO', lapsed: true },
    'DELETE /kiosk/session': { allows: 'GO', lapsed: true },
    'GET /scenes': { allows: 'AGO', namesItem: true },
    'POST /scenes': { allows: 'AO', namesItem: true, getBody: getSceneBody },
    'PATCH /scenes/:id': { allows: 'AO', id: 'sceneId', getBody: getSceneBody },
    'DELETE /scenes/:id': { allows: 'AO', id: 'sceneId' },
    'POST /scenes/:id/run': { allows: 'AGO', id: 'sceneId' },
    'GET /guests': { allows: 'AO' },
    'POST /guests': {
        allows: 'AO',
        getBody: () => ({ name: 'Pool service', role: 'service', expiresAt: '2099-01-01' }),
    },
    'PATCH /guests/:id': { allows: 'AO', id: 'guestId', getBody: () => ({ role: 'family', startsAt: '2020-01-01' }) },
    'POST /guests/:id/pin': { allows: 'AO', id: 'guestId' },
    'DELETE /guests/:id': { allows: 'AO', id: 'guestId' },
    'GET /favourites': { allows: 'AKGO', namesItem: true },
    'PUT /favourites/order': {
        allows: 'AO',
        namesItem: true,
        getBody: ({ sceneId }) => ({ items: [{ type: 'scene', id: sceneId }] }),
    },
    'POST /lock/run': { allows: 'KGO', namesItem: true, getBody: ({ sceneId }) => ({ type: 'scene', id: sceneId }) },
    'GET /activity': { allows: 'AO', namesItem: true },
    'GET /heat-schedules': { allows: 'AGO', namesItem: true },
    'POST /heat-schedules': { allows: 'AO', namesItem: true, getBody: getScheduleBody },
    'PATCH /heat-schedules/:id': { allows: 'AO', id: 'scheduleId', getBody: getScheduleBody },
    'DELETE /heat-schedules/:id': { allows: 'AO', id: 'scheduleId' },
    'POST /heat-schedules/estimate': { allows: 'AO', namesItem: true, getBody: getScheduleBody },
    'POST /heat-schedules/:id/run': { allows: 'AGO', id: 'scheduleId' },
    'POST /heat-schedules/:id/skip': { allows: 'AO', id: 'scheduleId', getBody: () => ({ skip: false }) },
    'POST /heat-runs/:id/stop': { allows: 'AGO', id: 'runId' },
};

/** Creates a household with one item of every kind, and a client for each kind of token. */
export async function createRouteFixture(stack) {
    const { owner, pool, kiosk } = await stack.createHousehold();
    const ids = {
        controllerId: pool.id,
        kioskId: kiosk.id,
        bodyId: (await pool.getBody('spa')).id,
        circuitId: (await pool.getCircuit('Waterfall')).id,
    };
    const guest = await owner.api.post('/guests', { name: 'Visitor', role: 'guest' });
    const scene = await owner.api.post('/scenes', { ...getSceneBody(ids), name: 'First', showOnLock: true });
    const schedule = await owner.api.post('/heat-schedules', getScheduleBody(ids));
    await owner.api.post(`/heat-schedules/${schedule.id}/run`);
    return {
        ...ids,
        accountId: owner.id,
        guestId: guest.id,
        sceneId: scene.id,
        scheduleId: schedule.id,
        runId: (await pool.getBody('spa')).heatRun.id,
        receipt: stack.store.issueReceipt(),
        address: pool.simulator.address,
        spareAddress: (await stack.createSimulator()).address,
        clients: { A: owner.api, K: kiosk.api, G: await kiosk.unlock(guest.pin), O: await kiosk.unlock() },
    };
}

/** Returns `[method, path, body]` for a valid request about `fixture`'s items. */
export function buildRequest(routeName, fixture) {
    const { id, namesItem, getBody } = ROUTE_TABLE[routeName];
    const [method, pathPattern] = routeName.split(' ');
    const query = method === 'GET' && namesItem ? `?controllerId=${fixture.controllerId}` : '';
    return [method, pathPattern.replace(':id', fixture[id]) + query, getBody?.(fixture)];
}
