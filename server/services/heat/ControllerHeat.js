import PQueue from 'p-queue';
import { AppError } from '../../../common/AppError.js';
import { SECOND_MS } from '../../../common/durations.js';
import { advanceHeat, getNextAdvanceTime } from '../../heat/advanceHeat.js';
import { findRun } from '../../heat/run.js';
import { invalidatePlans, setSchedules } from '../../heat/state.js';
import { ControllerAdapter, SUCCESS } from './ControllerAdapter.js';
import { HeatPublisher } from './HeatPublisher.js';
import { getNextSampleTime } from './temperatureSamples.js';

const ERROR_RETRY_MS = 5 * SECOND_MS;
const REPORT_TYPES = ['alert', 'activity'];

function countRequests(state, bodyId) {
    return findRun(state, bodyId)?.requests.length ?? 0;
}

/** Drives one controller's smart heat, one step at a time: advance the state, store it, and only then send commands. */
export class ControllerHeat {
    controller;
    state;
    hasUnsavedHistory = false;
    #dependencies;
    #adapter;
    #publisher;
    #queue = new PQueue({ concurrency: 1 });
    #isAdvanceQueued = false;
    #hasStatusChanged = false;
    /** What the database holds. Null after a failed save, which may have committed or not. */
    #storedState;
    /** The alerts and activity entries of steps that took effect although their save failed. */
    #unsavedReports = [];
    #isStopped = false;
    #idlePeriod = { from: 0, to: 0 };

    /** `dependencies` holds `clock`, `live`, `tasks`, `store`, `samples` and `reporter`. */
    constructor(controller, state, dependencies) {
        this.controller = controller;
        this.state = state;
        this.#storedState = state;
        this.#dependencies = dependencies;
        this.#adapter = new ControllerAdapter(controller, dependencies.clock.now());
        this.#publisher = new HeatPublisher(controller, dependencies.live);
    }

    /** Returns the `{ state, system, now }` that the functions of server/heat take. */
    getContext(state = this.state) {
        const now = this.#dependencies.clock.now();
        return { state, system: this.#adapter.getSystem(now), now };
    }

    /** Also true after the clock has been set back. */
    isDue(now) {
        return now >= this.#idlePeriod.to || now < this.#idlePeriod.from;
    }

    stop() {
        this.#isStopped = true;
    }

    suspendStarts(durationMs) {
        this.#adapter.startsSuspendedUntil = this.#dependencies.clock.now() + durationMs;
    }

    publishChanges() {
        this.#publisher.publishChanges(this.getContext());
    }

    handleStatus() {
        if (this.#adapter.observeStatus(this.#dependencies.clock.now())) {
            this.#hasStatusChanged = true;
            this.requestAdvance();
        }
    }

    handleCommand(change, origin, outcome) {
        const command = this.#adapter.observeCommand(change, origin, outcome);
        outcome.then(() => {
            this.#adapter.commands.settleCommand(command, this.#dependencies.clock.now());
            if (this.state.runs.length > 0 && this.#storedState !== null) {
                this.requestAdvance();
            }
        });
    }

    requestAdvance() {
        if (this.#isAdvanceQueued) {
            return;
        }
        this.#isAdvanceQueued = true;
        const advanced = this.#queue.add(async () => {
            // Leaves the event that asked for this step, so that the step's own status events do not nest inside it.
            await Promise.resolve();
            this.#isAdvanceQueued = false;
            await this.#advance();
        });
        this.#dependencies.tasks.track('advance smart heat', advanced);
    }

    /** Advances from the state that `changeState(context)` returns. Resolves as #advance does. */
    async advanceFrom(changeState) {
        const outcomes = await this.#queue.add(() => this.#advance(changeState));
        if (this.#isStopped) {
            throw new AppError('unavailable');
        }
        return outcomes;
    }

    /** Advances until no command is pending. Resolves to the first failure of the body's run, or else to SUCCESS. */
    async applyChange(bodyId, changeState = ({ state }) => state) {
        let pendingCommands;
        const outcomes = await this.advanceFrom((context) => {
            // Listed as the step begins, because it does not see the effect of a command that settles during its save.
            pendingCommands = this.#adapter.commands.listPendingCommands();
            return changeState(context);
        });
        // A step that was queued earlier may have sent the run's command.
        const runCommand = pendingCommands.find((command) => command.bodyId === bodyId && !command.isFromPerson);
        const outcome = await (outcomes.get(bodyId) ?? runCommand?.outcome ?? SUCCESS);
        if (outcome.result !== 'ok' || (pendingCommands.length === 0 && !outcomes.has(bodyId))) {
            return outcome;
        }
        await Promise.all(pendingCommands.map((command) => command.outcome));
        return this.applyChange(bodyId);
    }

    /** `writeSchedules(context)` stores a change and resolves to the new list. No step runs in between. */
    changeSchedules(writeSchedules) {
        return this.#queue.add(async () => {
            this.state = setSchedules(this.state, await writeSchedules(this.getContext()));
            await this.#dependencies.tasks.track('advance smart heat', this.#advance());
        });
    }

    /** Resolves to the outcomes of the commands that it sent, keyed by body id. */
    async #advance(changeState = ({ state }) => state) {
        if (this.#isStopped) {
            return new Map();
        }
        const { clock, samples, reporter } = this.#dependencies;
        const startedAt = clock.now();
        if (this.#hasStatusChanged || startedAt < this.#idlePeriod.from) {
            this.#hasStatusChanged = false;
            this.state = invalidatePlans(this.state);
        }
        this.#idlePeriod = { from: startedAt, to: startedAt + ERROR_RETRY_MS };

        const changedState = changeState(this.getContext());
        this.#forgetOutdatedPersonChanges(changedState);
        const context = this.getContext(changedState);
        const { state, effects } = advanceHeat(context);
        this.#forgetOutdatedPersonChanges(state);
        const commands = effects.filter(({ type }) => type === 'command');
        const reports = [...this.#unsavedReports, ...effects.filter(({ type }) => REPORT_TYPES.includes(type))];
        try {
            await this.#saveStep(state, reports, context.system);
        } catch (error) {
            this.#storedState = null;
            this.#applyUnsavedStep(state, commands, reports);
            throw error;
        }
        if (this.#isStopped) {
            return new Map();
        }

        const outcomes = new Map(commands.map((command) => [command.bodyId, this.#adapter.sendCommand(command)]));
        reporter.logActivity(this.controller, reports, outcomes);
        samples.recordSample(this.controller.id, context);
        this.publishChanges();
        const dueAt = Math.min(getNextAdvanceTime({ ...context, state }), getNextSampleTime(context.now));
        this.#idlePeriod = { from: context.now, to: dueAt };
        return outcomes;
    }

    /** What a person asked for before a run started or began to end says nothing about what it does next. */
    #forgetOutdatedPersonChanges(state) {
        for (const { bodyId, requests } of state.runs) {
            if (findRun(this.state, bodyId)?.requests.length !== requests.length) {
                this.#adapter.commands.forgetPersonChanges(bodyId);
            }
        }
    }

    async #saveStep(state, reports, system) {
        const { store, reporter } = this.#dependencies;
        const { id } = this.controller;
        // Alerts go first: a kill before the save repeats them, which their keys absorb, instead of losing them.
        await reporter.raiseAlerts(this.controller, system, reports);
        const storedState = this.#storedState ?? (await store.loadStates([id])).get(id);
        await store.saveChanges(id, storedState, state);
        this.state = state;
        this.#storedState = state;
        this.#unsavedReports = [];
        this.hasUnsavedHistory = true;
    }

    /** Heat starts only once its run is stored. Any other step takes effect at once, and a later save catches up. */
    #applyUnsavedStep(state, commands, reports) {
        if (this.#isStopped) {
            return;
        }
        const endingCommands = commands.filter(({ bodyId }) => findRun(state, bodyId).ending);
        endingCommands.forEach((command) => this.#adapter.sendCommand(command));
        const hasNewRequest = state.runs.some(
            ({ bodyId, requests }) => requests.length > countRequests(this.state, bodyId),
        );
        if (!hasNewRequest && endingCommands.length === commands.length) {
            this.state = state;
            this.#unsavedReports = reports;
            this.publishChanges();
        }
    }
}
