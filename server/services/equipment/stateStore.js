import PQueue from 'p-queue';
import { writeInBatches } from '../batches.js';

const SAVE_QUERY = `
    UPDATE controllers SET observed_state = saved.state, driver_memory = saved.memory
    FROM unnest($ids::uuid[], $states::json[], $memories::json[]) AS saved (id, state, memory)
    WHERE controllers.id = saved.id`;

/** Writes observed states and driver memories behind the live path, in batches and in order. */
export function createStateStore(sequelize) {
    const unsavedControllers = new Set();
    const writeQueue = new PQueue({ concurrency: 1 });

    async function writeBatch(candidates) {
        const controllers = candidates.filter((controller) => unsavedControllers.delete(controller));
        if (controllers.length === 0) {
            return;
        }
        const bind = {
            ids: controllers.map(({ id }) => id),
            states: controllers.map(({ state }) => JSON.stringify(state)),
            memories: controllers.map(({ record }) => JSON.stringify(record.driverMemory)),
        };
        try {
            await sequelize.query(SAVE_QUERY, { bind });
        } catch (error) {
            controllers.forEach(markUnsaved);
            throw error;
        }
    }

    function markUnsaved(controller) {
        unsavedControllers.add(controller);
    }

    function saveController(controller) {
        markUnsaved(controller);
        return writeQueue.add(() => writeBatch([controller]));
    }

    function saveAll(pacing) {
        return writeInBatches([...unsavedControllers], (batch) => writeQueue.add(() => writeBatch(batch)), pacing);
    }

    return { markUnsaved, saveController, saveAll };
}
