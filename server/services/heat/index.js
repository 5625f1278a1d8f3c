import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../../../common/durations.js';
import { createHeatState } from '../../heat/state.js';
import { BACKGROUND_PACING, writeInBatches } from '../batches.js';
import { ControllerHeat } from './ControllerHeat.js';
import { createHeatStore } from './heatStore.js';
import { createManualRunService } from './manualRuns.js';
import { createHeatReporter } from './reporter.js';
import { createScheduleService } from './schedules.js';
import { createTemperatureSamples } from './temperatureSamples.js';

const TICK_INTERVAL_MS = 500;

/** Stores and drives smart heat. The rules themselves are the pure functions in server/heat. */
export function createHeatService(dependencies) {
    const { database, clock, live, tasks, timing, equipment } = dependencies;
    const { heatTickIntervalMs = TICK_INTERVAL_MS } = timing;
    const store = createHeatStore(database);
    const samples = createTemperatureSamples(database, clock);
    const reporter = createHeatReporter(dependencies);
    const heatByController = new WeakMap();

    function addControllerHeat(controller, state) {
        const heat = new ControllerHeat(controller, state, { clock, live, tasks, store, samples, reporter });
        heatByController.set(controller, heat);
        return heat;
    }

    function getControllerHeat(controller) {
        return heatByController.get(controller) ?? addControllerHeat(controller, createHeatState());
    }

    function listControllerHeats() {
        return equipment.listAllControllers().map(getControllerHeat);
    }

    async function advanceDueControllers() {
        const now = clock.now();
        for (const heat of listControllerHeats().filter((candidate) => candidate.isDue(now))) {
            heat.requestAdvance();
            await yieldToEventLoop();
        }
    }

    function saveHistories(heats) {
        for (const heat of heats) {
            heat.hasUnsavedHistory = false;
        }
        return store.saveHistories(heats.map(({ controller, state }) => [controller.id, state.history]));
    }

    /** Learning data and chart samples are written behind, so a kill loses only their last minutes. */
    async function saveObservations(sampleEndTime, pacing) {
        const unsavedHeats = listControllerHeats().filter(({ hasUnsavedHistory }) => hasUnsavedHistory);
        await writeInBatches(unsavedHeats, saveHistories, pacing);
        await samples.saveSamples(sampleEndTime, pacing);
    }

    function subscribeToEquipment() {
        equipment.events.on('status', (controller) => getControllerHeat(controller).handleStatus());
        equipment.events.on('command', (controller, change, origin, outcome) => {
            if (change.targetType === 'body') {
                getControllerHeat(controller).handleCommand(change, origin, outcome);
            }
        });
        equipment.events.on('removed', (controller) => {
            getControllerHeat(controller).stop();
            samples.forgetController(controller.id);
        });
    }

    async function start() {
        const controllers = equipment.listAllControllers();
        const states = await store.loadStates(controllers.map(({ id }) => id));
        controllers.forEach((controller) => addControllerHeat(controller, states.get(controller.id)).publishChanges());
        subscribeToEquipment();
        tasks.track('delete old temperature samples', samples.deleteOldSamples());
        tasks.repeat('delete old temperature samples', HOUR_MS, samples.deleteOldSamples);
        tasks.repeat('save heat observations', MINUTE_MS, () => saveObservations(clock.now(), BACKGROUND_PACING));
        tasks.repeat('advance smart heat', heatTickIntervalMs, advanceDueControllers);
    }

    /** Runs stay as they are, for the next server to carry on. */
    function stop() {
        listControllerHeats().forEach((heat) => heat.stop());
        tasks.track('save heat observations', saveObservations(Infinity));
    }

    function getHistory(principal, controllerId, range) {
        return samples.getHistory(equipment.getController(principal, controllerId), range);
    }

    const { findScheduleHeat, ...schedules } = createScheduleService({ ...dependencies, reporter, getControllerHeat });
    const manualRuns = createManualRunService({ equipment, reporter, getControllerHeat, findScheduleHeat });
    return { ...schedules, ...manualRuns, getHistory, start, stop };
}
