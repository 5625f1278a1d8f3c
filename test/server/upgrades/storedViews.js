import { OWNER_PASSWORD } from '../../support/households.js';

export const DUMPS_DIRECTORY = new URL('dumps/', import.meta.url);
export const DUMP_TIME = '2027-06-11T17:00:00-04:00';

// These follow the clock and the connection, not the stored data.
const TRANSIENT_FIELDS = [
    'online',
    'offlineReason',
    'route',
    'lastSeenAt',
    'waterTempLive',
    'waterTempAt',
    'estimate',
    'nextRunAt',
    'expectedReadyAt',
    'endsAt',
    'outlook',
    'progress',
];

export async function signInAsOwner(stack, email) {
    const { token } = await stack.anonymous.post('/auth/sign-in', { email, password: OWNER_PASSWORD });
    return stack.createClient(token);
}

/** Returns everything that the API shows of an account's stored data, keyed by path. */
export async function readStoredViews(api) {
    const paths = [
        '/account',
        '/controllers',
        '/kiosks',
        '/scenes',
        '/guests',
        '/heat-schedules',
        '/favourites',
        '/activity',
        '/alerts',
    ];
    const statusPaths = (await api.get('/controllers')).map(({ id }) => `/controllers/${id}/status`);
    const views = {};
    for (const path of [...paths, ...statusPaths]) {
        views[path] = await api.get(path);
    }
    return JSON.parse(JSON.stringify(views, (field, value) => (TRANSIENT_FIELDS.includes(field) ? undefined : value)));
}
