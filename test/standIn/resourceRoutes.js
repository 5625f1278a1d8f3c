import { randomInt, randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../common/durations.js';
import { findItem } from './household.js';

const UNCHANGED_ITEM_VALUES = { setpoint: null, heaterMode: null, colorTheme: null };
const HEAT_RATE = 10;

/** The stand-in plans no heat: every run starts in one hour and takes one more. */
function createEstimate({ targetTemp }) {
    const [now, startAt, readyAt] = [0, 1, 2].map((hours) => new Date(Date.now() + hours * HOUR_MS).toISOString());
    const startTemp = targetTemp - HEAT_RATE;
    const curve = [
        { at: now, temp: startTemp, heating: false },
        { at: startAt, temp: startTemp, heating: true },
        { at: readyAt, temp: targetTemp, heating: true },
    ];
    const times = { startAt, readyAt, expectedReadyAt: readyAt };
    return { ...times, outlook: 'on_time', startTemp, heatRate: HEAT_RATE, learnedRunCount: 0, curve };
}

function describeScene(scene) {
    return { ...scene, items: scene.items.map((item) => ({ ...UNCHANGED_ITEM_VALUES, ...item })) };
}

function describeSchedule(schedule) {
    const estimate = schedule.enabled ? createEstimate(schedule) : null;
    return { ...schedule, state: 'idle', skippedReadyAt: null, nextRunAt: estimate?.startAt ?? null, estimate };
}

function describeGuest(guest) {
    return { ...guest, lastUsedAt: null, access: guest.revoked ? 'revoked' : 'active' };
}

export function createResourceRoutes({ household, broadcast }) {
    const tileDefaults = { controllerId: household.controller.id, showOnLock: false, lockOrder: 0 };

    /** `onCreate(item)` returns fields that only the response to the POST includes. */
    function createCrudRoutes(path, resource, { defaults, describeItem, onCreate }) {
        const items = household[resource];

        function announceChange(item) {
            broadcast('changed', { resource });
            broadcast('changed', { resource: 'favourites' });
            return describeItem(item);
        }

        function createItem({ body }) {
            const item = { id: randomUUID(), accountId: household.account.id, ...defaults, ...body };
            items.push(item);
            return { ...announceChange(item), ...onCreate?.(item) };
        }

        function deleteItem({ id }) {
            const item = findItem(items, id);
            items.splice(items.indexOf(item), 1);
            announceChange(item);
        }

        return {
            [`GET ${path}`]: () => items.map(describeItem),
            [`POST ${path}`]: createItem,
            [`PATCH ${path}/:id`]: ({ id, body }) => announceChange(Object.assign(findItem(items, id), body)),
            [`DELETE ${path}/:id`]: deleteItem,
        };
    }

    function issueGuestPin(guest) {
        const pin = String(randomInt(100_000, 1_000_000));
        household.guestsByPin.set(pin, guest);
        return { pin };
    }

    return {
        ...createCrudRoutes('/scenes', 'scenes', {
            defaults: { ...tileDefaults, updatedAt: new Date().toISOString() },
            describeItem: describeScene,
        }),
        ...createCrudRoutes('/heat-schedules', 'heatSchedules', {
            defaults: { ...tileDefaults, enabled: true, keepWarmMinutes: 120 },
            describeItem: describeSchedule,
        }),
        ...createCrudRoutes('/guests', 'guests', {
            defaults: { startsAt: null, expiresAt: null, revoked: false },
            describeItem: describeGuest,
            onCreate: issueGuestPin,
        }),
        'POST /heat-schedules/estimate': ({ body }) => createEstimate(body),
    };
}
