import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR_MS } from '../../../common/durations.js';
import { BODY_KINDS } from '../../../common/enums.js';
import { assertProperty } from '../../support/properties.js';
import { startSite } from './SimulatedSite.js';

const READY_TIMES = ['05:30', '06:00', '06:30', '07:30', '09:00'];
const LONGEST_RUN_MS = 52 * HOUR_MS;

const kind = fc.constantFrom(...BODY_KINDS);
const targetTemp = fc.integer({ min: 66, max: 104 });
const scheduleIndex = fc.nat(3);
// No event switches a heater mode on, so any that is left on is a run's.
const bodyChanges = fc.oneof(
    fc.record({ on: fc.boolean() }),
    fc.record({ setpoint: targetTemp }),
    fc.constant({ heaterMode: 'off' }),
);
const scheduleChanges = fc.oneof(
    fc.constant(null),
    fc.record({ targetTemp }),
    fc.record({ enabled: fc.boolean() }),
    fc.record({ readyBy: fc.constantFrom(...READY_TIMES) }),
    fc.record({ bodyId: kind }),
);

function canSendCommand({ session, model }) {
    return session.snapshot && session.listenerCount('snapshot') > 0 && !model.serviceMode && !model.freezeProtection;
}

function withSchedule(site, index, applyEvent) {
    const schedule = site.heat.state.schedules[index];
    return schedule && applyEvent(schedule);
}

/** Each event has the arbitraries of its arguments, and the function that applies them to a site. */
const EVENTS = {
    personCommand: [
        [kind, bodyChanges],
        (site, ...command) => canSendCommand(site) && site.sendPersonCommand(...command),
    ],
    panelChange: [[kind, bodyChanges], (site, ...change) => site.changeAtPanel(...change)],
    heaterFault: [
        [kind, fc.boolean()],
        (site, bodyKind, heaterBroken) => site.changeAtPanel(bodyKind, { heaterBroken }),
    ],
    connection: [[fc.boolean()], (site, isOnline) => site.setOnline(isOnline)],
    serviceMode: [[fc.boolean()], (site, isOn) => site.model.setServiceMode(isOn)],
    airTemp: [[fc.constantFrom(30, 50, 80)], (site, airTemp) => site.model.setAirTemp(airTemp)],
    commandBehavior: [
        [fc.constantFrom('confirm', 'drop', 'slow', 'late', 'partial', 'refuse_setpoint')],
        (site, commandBehavior) => Object.assign(site.session, { commandBehavior }),
    ],
    tile: [[scheduleIndex], (site, index) => withSchedule(site, index, (schedule) => site.runFromTile(schedule))],
    edit: [
        [scheduleIndex, scheduleChanges],
        (site, index, changes) => withSchedule(site, index, (schedule) => site.editSchedule(schedule, changes)),
    ],
    stop: [[kind], (site, bodyKind) => site.stopRun(bodyKind)],
    restart: [[], (site) => site.restartServer()],
    killBeforeCommand: [
        [],
        async (site) => {
            site.stopsAfterNextRunSave = true;
            await site.advanceMinutes(30, 10);
            site.stopsAfterNextRunSave = false;
            await site.restartServer();
        },
    ],
};

const event = fc.oneof(
    ...Object.entries(EVENTS).map(([name, [argumentArbitraries]]) =>
        fc.record({
            name: fc.constant(name),
            eventArguments: fc.tuple(...argumentArbitraries),
            waitMinutes: fc.constantFrom(0, 0, 1, 3, 12, 45),
        }),
    ),
);
const scenario = fc.record({
    options: fc.record({
        displacedPool: fc.constantFrom('reads_on', 'resumes', 'stays_off'),
        runTimeLimitMinutes: fc.constantFrom(null, null, 60),
    }),
    schedules: fc.array(
        fc.record({
            bodyId: kind,
            targetTemp,
            readyBy: fc.constantFrom(...READY_TIMES),
            keepWarmMinutes: fc.constantFrom(15, 60),
        }),
        { minLength: 1, maxLength: 4 },
    ),
    events: fc.array(event, { maxLength: 25, size: 'max' }),
});

/** Returns, for each body that a person switched on, how many commands the runs had sent by the latest time. */
async function applyEvents(site, events) {
    const commandCountsAtPersonOn = {};
    for (const { name, eventArguments, waitMinutes } of events) {
        const [, applyEvent] = EVENTS[name];
        if (eventArguments[1]?.on) {
            commandCountsAtPersonOn[eventArguments[0]] = site.commands.length;
        }
        await applyEvent(site, ...eventArguments);
        await site.poll();
        await site.advanceMinutes(Math.min(waitMinutes, 3));
        await site.advanceMinutes(waitMinutes - 3, 15);
    }
    return commandCountsAtPersonOn;
}

async function finishAllRuns(site) {
    Object.assign(site.session, { isOnline: true, commandBehavior: 'confirm' });
    site.model.setServiceMode(false);
    site.model.setAirTemp(68);
    await site.advanceMinutes(3);
    await site.advanceMinutes(6 * 60, 60);
    site.now += LONGEST_RUN_MS;
    await site.advanceMinutes(15, 5);
}

async function assertNothingIsLeftOn({ options, schedules, events }) {
    const site = await startSite(options);
    for (const [index, schedule] of schedules.entries()) {
        await site.addSchedule({ ...schedule, id: `schedule ${index}` });
    }
    const commandCountsAtPersonOn = await applyEvents(site, events);
    await finishAllRuns(site);

    // The spa is checked and stopped first, because a pool that it has displaced may then resume.
    for (const bodyKind of ['spa', 'pool']) {
        const lastRunOnIndex = site.commands.findLastIndex(
            (command) => command.kind === bodyKind && command.changes.on,
        );
        const wasLastSwitchedOnByPerson = commandCountsAtPersonOn[bodyKind] > lastRunOnIndex;
        const { on, heaterMode } = site.getEquipment(bodyKind);
        assert.equal(heaterMode, 'off', `the ${bodyKind} heater is left on`);
        assert.ok(!on || wasLastSwitchedOnByPerson, `the ${bodyKind} is left on`);
        await site.changeAtPanel(bodyKind, { on: false });
        await site.advanceMinutes(10, 5);
    }
    assert.deepEqual(site.heat.state.runs, []);
}

test('once all runs are over and the controller can be reached, nothing that they switched on is left on', () =>
    assertProperty(fc.asyncProperty(scenario, assertNothingIsLeftOn), { runCount: 100 }));
