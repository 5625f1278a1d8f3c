import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { intelliCenterDriver } from '../../../server/drivers/intellicenter/index.js';
import { waitUntil } from '../../support/waitUntil.js';
import { changeBody, changeCircuit, CONFIRMED, findBody, findCircuit, recordEvents } from './driverHarness.js';
import { connectDriver, connectToPanel, readPanel, readSnapshot, startPanel } from './fixtures.js';

function getSubscribedIds(panel) {
    return panel.getRequests('RequestParamList').flatMap(({ objectList }) => objectList.map(({ objnam }) => objnam));
}

function getRequestedKeys({ objectList }) {
    return objectList.flatMap(({ keys }) => keys);
}

describe('requests', () => {
    test('opens the WebSocket with no compression and no subprotocol', async (t) => {
        const { panel } = await connectToPanel(t);
        const [{ url, headers }] = panel.upgradeRequests;
        assert.deepEqual(
            [url, headers['sec-websocket-extensions'], headers['sec-websocket-protocol']],
            ['/', undefined, undefined],
        );
    });

    test('gives each request a unique id', async (t) => {
        const { panel } = await connectToPanel(t);
        assert.equal(new Set(panel.requests.map(({ messageID }) => messageID)).size, panel.requests.length);
    });

    test('keeps one request in flight', async (t) => {
        const panel = await startPanel();
        const inFlightCounts = [];
        let replyCount = 0;
        panel.respond = (_request, reply) => {
            inFlightCounts.push(panel.requests.length - replyCount);
            setTimeout(() => {
                replyCount += 1;
                panel.sendMessage(reply);
            }, 3);
        };
        const session = await connectDriver(t, panel, { timing: { pollIntervalMs: 1 } });
        changeCircuit(session, 'Light', { on: true });
        changeBody(session, 'spa', { on: true, setpoint: 99 });
        await waitUntil(() => panel.getWrites().length === 3);
        assert.equal(Math.max(...inFlightCounts), 1);
    });

    test('ignores a reply with the id of another request', async () => {
        const panel = await startPanel();
        panel.respond = (_request, reply) => {
            panel.sendMessage({ ...reply, messageID: 'other', objectList: [] });
            panel.sendMessage(reply);
        };
        assert.deepEqual(await readSnapshot(panel), await readPanel());
    });

    test('accepts a trailing CRLF', async () => {
        const panel = await startPanel();
        panel.respond = (_request, reply) => panel.webSocket.send(`${JSON.stringify(reply)}\r\n`);
        assert.deepEqual(await readSnapshot(panel), await readPanel());
    });

    test('subscribes to every circuit with at most 50 keys in a request', async (t) => {
        const ids = Array.from({ length: 45 }, (_, index) => `FTR${index}`);
        const overrides = Object.fromEntries(ids.map((id) => [id, { OBJTYP: 'CIRCUIT', SNAME: id }]));
        const { panel } = await connectToPanel(t, { overrides });
        assert.deepEqual(
            getSubscribedIds(panel).filter((id) => id.startsWith('FTR')),
            ids,
        );
        assert.ok(panel.getRequests('RequestParamList').every((request) => getRequestedKeys(request).length <= 50));
    });

    test('never requests personal details or passcodes', async (t) => {
        const { panel } = await connectToPanel(t);
        assert.doesNotMatch(
            JSON.stringify(panel.requests),
            /"NAME"|ADDRESS|CITY|ZIP|LOC[XY]|PHONE|EMAIL|PERMIT|PASSWRD/,
        );
    });

    test('a read-only connection only reads', async () => {
        const panel = await startPanel();
        await readSnapshot(panel);
        assert.deepEqual([...new Set(panel.requests.map(({ command }) => command))], ['GetParamList']);
    });
});

describe('pushes', () => {
    const setpointUpdate = { objnam: 'BSPA', params: { LOTMP: '101' } };
    for (const [title, message] of [
        ['NotifyList', { command: 'NotifyList', objectList: [setpointUpdate] }],
        [
            'WriteParamList changes',
            { command: 'WriteParamList', response: '200', objectList: [{ changes: [setpointUpdate] }] },
        ],
        [
            'WriteParamList created',
            { command: 'WriteParamList', response: '200', objectList: [{ created: [setpointUpdate] }] },
        ],
    ]) {
        test(`merges ${title} key by key`, async (t) => {
            const { panel, session } = await connectToPanel(t);
            const expectedSpa = { ...findBody(session.snapshot, 'spa'), setpoint: 101 };
            panel.sendMessage({ ...message, messageID: 'push' });
            const [snapshot] = await once(session, 'snapshot');
            assert.deepEqual(findBody(snapshot, 'spa'), expectedSpa);
        });
    }

    for (const [title, sendMessage] of [
        ['an unknown command', (panel) => panel.sendMessage({ command: 'Future', objectList: [setpointUpdate] })],
        ['a message with no command', (panel) => panel.sendMessage({ objectList: [setpointUpdate] })],
        ['text that is not JSON', (panel) => panel.webSocket.send('pong')],
        ['an unknown id', (panel) => panel.pushParams('CNEW', { OBJTYP: 'CIRCUIT', STATUS: 'ON' })],
        ['an unchanged value', (panel) => panel.pushParams('BSPA', { LOTMP: '100' })],
    ]) {
        test(`publishes nothing for ${title}`, async (t) => {
            const { panel, session } = await connectToPanel(t);
            const expectedSnapshot = { ...session.snapshot, airTemp: 71 };
            sendMessage(panel);
            panel.pushParams('_AIR', { SOURCE: '71' });
            assert.deepEqual(await once(session, 'snapshot'), [expectedSnapshot]);
        });
    }

    test('a push that directly follows a reply is not overwritten by it', async () => {
        const panel = await startPanel();
        panel.respond = (request, reply) => {
            panel.sendMessage(reply);
            if (request.condition === 'OBJTYP=BODY') {
                panel.pushParams('BSPA', { STATUS: 'ON' });
            }
        };
        assert.equal(findBody(await readSnapshot(panel), 'spa').on, true);
    });

    test('yields to the event loop during a burst of pushes', async (t) => {
        const { panel, session } = await connectToPanel(t);
        for (let airTemp = 1; airTemp <= 50; airTemp += 1) {
            panel.pushParams('_AIR', { SOURCE: String(airTemp) });
        }
        await once(session, 'snapshot');
        await waitForNextTurn();
        assert.ok(session.snapshot.airTemp < 50);
    });

    test('shows a spa that the panel stopped along with a light', async (t) => {
        const overrides = { BSPA: { STATUS: 'ON' }, CLIGHT: { STATUS: 'ON' } };
        const { panel, session } = await connectToPanel(t, { overrides });
        panel.onWrite((reply) => {
            panel.sendMessage(reply);
            Object.keys(overrides).forEach((id) => panel.pushParams(id, { STATUS: 'OFF' }));
        });
        await changeCircuit(session, 'Light', { on: false });
        assert.equal(findBody(session.snapshot, 'spa').on, false);
    });

    test('never reads stored °F values as °C when the unit changes', async (t) => {
        const { panel, session } = await connectToPanel(t);
        panel.objects._SYS.MODE = 'METRIC';
        panel.objects._AIR.SOURCE = '20';
        panel.pushParams('_SYS', { MODE: 'METRIC' });
        const [{ tempUnit, airTemp }] = await once(session, 'snapshot');
        assert.deepEqual([tempUnit, airTemp], ['C', 68]);
    });
});

describe('polling', () => {
    test('defaults to a heartbeat every 30 s and a full read every 60 s', () => {
        const { pollIntervalMs, inventoryIntervalMs } = intelliCenterDriver.timing;
        assert.deepEqual([pollIntervalMs, inventoryIntervalMs], [30_000, 60_000]);
    });

    test('the heartbeat reads only the system object', async (t) => {
        const { panel, session } = await connectToPanel(t, {
            timing: { pollIntervalMs: 10, inventoryIntervalMs: Infinity },
        });
        const requestCount = panel.requests.length;
        panel.objects._SYS.SERVICE = 'MANUAL';
        await waitUntil(() => session.snapshot.serviceMode);
        const conditions = panel.requests.slice(requestCount).map(({ condition }) => condition);
        assert.deepEqual([...new Set(conditions)], ['OBJTYP=SYSTEM']);
    });

    test('a full read finds new equipment and subscribes to it once', async (t) => {
        const { panel, session } = await connectToPanel(t, { timing: { pollIntervalMs: 10, inventoryIntervalMs: 0 } });
        const snapshots = recordEvents(session, 'snapshot');
        panel.objects.CSLIDE = { OBJTYP: 'CIRCUIT', SNAME: 'Slide' };
        await waitUntil(() => snapshots.filter((snapshot) => findCircuit(snapshot, 'Slide')).length >= 3);
        assert.equal(getSubscribedIds(panel).filter((id) => id === 'CSLIDE').length, 1);
    });

    test('a full read drops equipment that was removed', async (t) => {
        const { panel, session } = await connectToPanel(t, { timing: { pollIntervalMs: 10, inventoryIntervalMs: 0 } });
        delete panel.objects.CBLOWER;
        await waitUntil(() => session.snapshot.circuits.length === 1);
        assert.equal(session.snapshot.circuits[0].name, 'Light');
    });

    test('confirms a write whose push is lost by reading it back', async (t) => {
        const timing = { confirmPollIntervalMs: 10, inventoryIntervalMs: Infinity };
        const { panel, session } = await connectToPanel(t, { timing });
        panel.objects.CBLOWER.STATUS = 'ON';
        assert.deepEqual(await changeCircuit(session, 'Blower', { on: true }), CONFIRMED);
    });
});

describe('dead connections', { concurrency: true }, () => {
    test('reconnects and subscribes again when replies stop, although pushes continue', async (t) => {
        const { panel, session } = await connectToPanel(t, { timing: { pollIntervalMs: 10, requestTimeoutMs: 1000 } });
        const deadWebSocket = panel.webSocket;
        panel.requests.length = 0;
        panel.respond = (_request, reply) =>
            panel.webSocket === deadWebSocket ? panel.pushParams('_AIR', { SOURCE: '71' }) : panel.sendMessage(reply);
        await once(session, 'offline');
        await waitUntil(() => session.snapshot);
        assert.deepEqual(new Set(getSubscribedIds(panel)), new Set(Object.keys(panel.objects)));
    });

    test('drops a connection that answers reads but not writes', async (t) => {
        const { panel, session } = await connectToPanel(t, { timing: { requestTimeoutMs: 1000 } });
        panel.onWrite(() => {});
        changeCircuit(session, 'Blower', { on: true });
        const [, error] = await once(session, 'offline');
        assert.equal(error.name, 'RequestTimeoutError');
    });
});
