import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { MINUTE_MS } from '../../../common/durations.js';
import { KEEP_WARM_MINUTES } from '../../../common/limits.js';
import { PoolModel } from '../../../dev/simulators/PoolModel.js';
import { getScheduleState } from '../../../server/heat/estimates.js';
import { planSchedules } from '../../../server/heat/planning.js';
import { startByHand } from '../../../server/heat/starting.js';
import { createHeatState, stopRequests } from '../../../server/heat/state.js';
import { Inventory } from '../../../server/services/equipment/Inventory.js';
import { TrackedController } from '../../../server/services/equipment/TrackedController.js';
import { ControllerHeat } from '../../../server/services/heat/ControllerHeat.js';
import { describeEstimate } from '../../../server/services/heat/views.js';
import { FakeSession } from './FakeSession.js';
import { parsePoolTime, TIME_ZONE } from './fixtures.js';

const OWNER_ORIGIN = { actor: 'owner', source: 'phone' };

/** The real ControllerHeat and TrackedController over a fake session and store, on a clock that the test steps. */
class SimulatedSite {
    alerts = [];
    activity = [];
    /** The commands that smart heat sent: `{ kind, changes }`. */
    commands = [];
    /** Set to stop the server between storing a run and sending its command. */
    stopsAfterNextRunSave = false;
    #storedState = createHeatState();

    constructor({ startTime = '05:00', waterTemp = 68, model: modelOptions, ...sessionOptions }) {
        this.now = parsePoolTime(startTime);
        this.clock = { now: () => this.now };
        this.model = new PoolModel(modelOptions);
        this.model.bodies.forEach(({ kind }) => this.model.setBody(kind, { waterTemp }));
        this.session = new FakeSession({ model: this.model, clock: this.clock, ...sessionOptions });
    }

    /** Starts a server that knows only what the previous one stored. */
    async restartServer() {
        this.stopServer();
        const { clock } = this;
        const tasks = { track: (_description, promise) => promise };
        const events = new EventEmitter();
        const inventory = new Inventory({}, 'controller');
        inventory.setRows(
            'body',
            this.model.bodies.map(({ kind }) => ({ id: kind, key: kind })),
        );
        const record = { id: 'controller', timeZone: TIME_ZONE, observedState: this.controller?.state };
        const refineOfflineReason = (_controller, reason) => reason;
        const dependencies = { events, clock, tasks, refineOfflineReason, readingDelayMs: 2 * MINUTE_MS };
        this.controller = new TrackedController(record, inventory, dependencies);
        const heat = new ControllerHeat(
            this.controller,
            createHeatState(JSON.parse(JSON.stringify(this.#storedState))),
            {
                clock,
                tasks,
                live: { announceChange() {} },
                samples: { recordSample() {} },
                store: { saveChanges: (_controllerId, _previousState, state) => this.#saveState(state) },
                reporter: {
                    raiseAlerts: (_controller, _system, effects) =>
                        this.alerts.push(...effects.filter(({ type }) => type === 'alert').map(({ reason }) => reason)),
                    logActivity: (_controller, effects) =>
                        this.activity.push(
                            ...effects.filter(({ type }) => type === 'activity').map(({ action }) => action),
                        ),
                },
            },
        );
        this.heat = heat;
        events.on('status', () => heat.handleStatus());
        events.on('command', (_controller, change, origin, outcome) => {
            heat.handleCommand(change, origin, outcome);
            if (origin.source === 'schedule') {
                this.commands.push({ kind: change.target.kind, changes: change.changes });
            }
        });
        this.controller.replaceSession(this.session);
        await this.poll();
    }

    stopServer() {
        this.heat?.stop();
        this.session.removeAllListeners().stop();
    }

    async poll() {
        await flushPromises();
        this.session.poll();
        if (this.heat.isDue(this.now)) {
            this.heat.requestAdvance();
        }
        await flushPromises();
    }

    async advanceMinutes(minuteCount, stepMinutes = 1) {
        for (let remainingMinutes = minuteCount; remainingMinutes > 0; remainingMinutes -= stepMinutes) {
            const stepMs = Math.min(remainingMinutes, stepMinutes) * MINUTE_MS;
            this.now += stepMs;
            this.model.advanceTime(stepMs);
            await this.poll();
        }
    }

    advanceTo(poolTime, stepMinutes = 5) {
        return this.advanceMinutes((parsePoolTime(poolTime) - this.now) / MINUTE_MS, stepMinutes);
    }

    async addSchedule(attributes) {
        const schedule = {
            id: `${attributes.bodyId} ${attributes.readyBy}`,
            days: [5],
            keepWarmMinutes: KEEP_WARM_MINUTES.default[attributes.bodyId],
            enabled: true,
            failed: false,
            activeSince: this.now,
            ...attributes,
        };
        await this.heat.changeSchedules(({ state }) => [...state.schedules, schedule]);
        return schedule;
    }

    /** Null `changes` delete the schedule. */
    async editSchedule({ id }, changes) {
        const applyEdit = (schedule) => (changes ? { ...schedule, ...changes } : []);
        await this.heat.changeSchedules(({ state }) =>
            state.schedules.flatMap((schedule) => (schedule.id === id ? applyEdit(schedule) : schedule)),
        );
        await this.poll();
    }

    async runFromTile(schedule) {
        await this.heat.advanceFrom((context) => startByHand(schedule, 'tile', context));
        await this.poll();
    }

    async stopRun(kind) {
        await this.heat.advanceFrom((context) => stopRequests(kind, context));
        await this.poll();
    }

    sendPersonCommand(kind, changes, origin = OWNER_ORIGIN) {
        this.controller.submitChange(this.controller.prepareChange('body', kind, changes), { origin });
        return this.poll();
    }

    changeAtPanel(kind, changes) {
        this.model.setBody(kind, changes);
        return this.poll();
    }

    setOnline(isOnline) {
        this.session.isOnline = isOnline;
        return this.poll();
    }

    /** Returns the body's true switch, heater mode and setpoint. */
    getEquipment(kind) {
        const { on, heaterMode, setpoint } = this.model.getBody(kind);
        return { on, heaterMode, setpoint };
    }

    getRun(kind) {
        return this.controller.findTarget('body', kind).heatRun;
    }

    getScheduleState({ id }) {
        const schedule = this.heat.state.schedules.find((candidate) => candidate.id === id);
        return getScheduleState(schedule, this.heat.getContext());
    }

    getEstimate({ id }) {
        const context = this.heat.getContext();
        return describeEstimate(
            planSchedules(context).find(({ schedule }) => schedule.id === id),
            context,
        );
    }

    #saveState(state) {
        const hasNewAttempt = state.runs.some(({ attempt }) => attempt?.at === this.now);
        this.#storedState = state;
        if (this.stopsAfterNextRunSave && hasNewAttempt) {
            this.stopsAfterNextRunSave = false;
            this.stopServer();
        }
    }
}

export async function startSite(options = {}) {
    const site = new SimulatedSite(options);
    await site.restartServer();
    return site;
}

/** Starts a site with one schedule, and advances it to `poolTime`. */
export async function startScheduledSite(scheduleAttributes, poolTime, options) {
    const site = await startSite(options);
    const schedule = await site.addSchedule(scheduleAttributes);
    await site.advanceTo(poolTime);
    return { site, schedule };
}
