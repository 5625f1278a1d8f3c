import { randomUUID } from 'node:crypto';
import { AppError } from '../../common/AppError.js';

export const CREDENTIALS = { email: 'owner@lanai.test', password: 'test-password' };

function createController(accountId) {
    return {
        ...{ id: randomUUID(), accountId, family: 'familyA_native', name: 'Back garden', model: 'IntelliCenter' },
        ...{ timeZone: 'UTC', utcOffsetMinutes: 0, tempUnit: 'F', sharedEquipment: false, themeScope: 'circuit' },
        ...{ online: true, lastSeenAt: new Date().toISOString(), offlineReason: null, route: 'direct' },
        ...{ airTemp: 68, serviceMode: false, freezeProtection: false, notice: null },
    };
}

function createBody(controllerId, kind, setpoint) {
    return {
        ...{ id: randomUUID(), controllerId, kind, on: false, paused: false, changing: false, missing: false },
        ...{ waterTemp: null, waterTempLive: false, waterTempAt: null, setpoint, minSetpoint: 40, maxSetpoint: 104 },
        ...{ heaterMode: 'off', heaterModes: ['off', 'heater'], heating: false, heatCause: null, heatRun: null },
    };
}

function createCircuit(controllerId, kind, name, colorThemes = []) {
    return {
        ...{ id: randomUUID(), controllerId, kind, name, defaultName: name, on: false },
        ...{ supportsColor: colorThemes.length > 0, colorTheme: colorThemes[0] ?? null, colorThemes },
        ...{ hidden: false, changing: false, missing: false, showOnLock: false, lockOrder: 0 },
    };
}

export function createKiosk({ id: controllerId, accountId }) {
    return {
        ...{ id: randomUUID(), accountId, controllerId, name: 'Wall panel', tempUnit: 'F', autoLockMinutes: 5 },
        ...{ dimEnabled: false, dimStartHour: 22, dimEndHour: 6, online: true, lastSeenAt: null },
    };
}

/** Returns all of the stand-in's data: one subscribed account with one pool system, and no kiosk yet. */
export function createHousehold() {
    const account = { id: randomUUID(), email: CREDENTIALS.email, tempUnit: 'F', emailAlerts: true, pushAlerts: true };
    const controller = createController(account.id);
    return {
        account,
        entitlement: { subscriptionActive: true, subscriptionExpiresAt: '2100-01-01T00:00:00.000Z' },
        controller,
        bodies: [createBody(controller.id, 'pool', 84), createBody(controller.id, 'spa', 102)],
        circuits: [
            createCircuit(controller.id, 'light', 'Pool Light', ['White', 'Blue']),
            createCircuit(controller.id, 'feature', 'Waterfall'),
        ],
        kiosk: null,
        pinPad: { ownerPin: null, failureCount: 0, lockedUntil: 0 },
        tokenKinds: new Map(),
        guestsByPin: new Map(),
        ...{ scenes: [], heatSchedules: [], guests: [], activity: [], pushTokens: [] },
    };
}

export function getStatus({ controller, bodies, circuits }) {
    return { controller, bodies, circuits };
}

export function findItem(items, id) {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) {
        throw new AppError('not_found');
    }
    return item;
}
