import path from 'node:path';
import { Router, static as serveStatic } from 'express';
import { HOUR_MS } from '../../common/durations.js';
import { STORE_MODES } from '../localStore.js';
import { TEST_LOGINS } from '../testLogins.js';

const SLOW_RESPONSE_DELAY_MS = 1200;
const AIR_TEMP = { freezing: 33, mild: 68 };

const SWITCHES = {
    'Drop commands': {
        isOn: ({ faults }) => faults.dropCommands,
        setOn: ({ faults }, on) => Object.assign(faults, { dropCommands: on }),
    },
    'Answer slowly': {
        isOn: ({ faults }) => faults.responseDelayMs > 0,
        setOn: ({ faults }, on) => Object.assign(faults, { responseDelayMs: on ? SLOW_RESPONSE_DELAY_MS : 0 }),
    },
    Offline: {
        isOn: (simulator) => !simulator.isPoweredOn(),
        setOn: (simulator, on) => (on ? simulator.powerOff() : simulator.powerOn()),
    },
    'Service mode': {
        isOn: ({ model }) => model.serviceMode,
        setOn: ({ model }, on) => model.setServiceMode(on),
    },
    'Freezing air': {
        isOn: ({ model }) => model.airTemp === AIR_TEMP.freezing,
        setOn: ({ model }, on) => model.setAirTemp(on ? AIR_TEMP.freezing : AIR_TEMP.mild),
    },
};

function describeSystem({ name, product, simulator }) {
    const { model, address } = simulator;
    const water = model.bodies.map(
        ({ kind, waterTemp }) => `${kind} ${waterTemp.toFixed(1)} °F${model.isHeating(kind) ? ', heating' : ''}`,
    );
    const switches = Object.entries(SWITCHES).map(([label, { isOn }]) => ({ label, on: isOn(simulator) }));
    return { name, product, address, water, switches };
}

export function createConsoleRouter({ server, mail, store, push, systems }) {
    const router = Router().use(serveStatic(path.join(import.meta.dirname, 'page')));

    router.get('/state', (_request, response) => {
        response.json({
            logins: Object.values(TEST_LOGINS),
            store: { mode: store.mode, modes: STORE_MODES },
            systems: systems.map(describeSystem),
            mail: mail.messages.slice(-30).reverse(),
        });
    });

    const actions = {
        setStoreMode: ({ mode }) => Object.assign(store, { mode }),
        setSwitch: ({ systemIndex, label, on }) => SWITCHES[label].setOn(systems[systemIndex].simulator, on),
        advanceWater: ({ systemIndex }) => systems[systemIndex].simulator.model.advanceTime(HOUR_MS / 6),
        async endSubscriptions() {
            const { database, services } = server.getActive();
            await database.Account.update({ subscriptionExpiresAt: null }, { where: {} });
            await services.liveClients.auditConnections();
        },
        async sendTestPush() {
            for (const { token, platform } of await server.getActive().database.PushRegistration.findAll()) {
                push.sendPush({ token, platform, title: 'Test message', message: 'Sent from the dev console.' });
            }
        },
    };
    for (const [name, runAction] of Object.entries(actions)) {
        router.post(`/actions/${name}`, async (request, response) => {
            await runAction(request.body);
            response.status(204).end();
        });
    }
    return router;
}
