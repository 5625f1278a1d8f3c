import { isDeepStrictEqual } from 'node:util';
import { createHeatState } from '../../heat/state.js';

// The join skips controllers that have been deleted meanwhile.
const SAVE_HISTORIES_QUERY = `
    INSERT INTO heat_histories (controller_id, history)
    SELECT id, history FROM unnest($ids::uuid[], $histories::json[]) AS saved (id, history) JOIN controllers USING (id)
    ON CONFLICT (controller_id) DO UPDATE SET history = excluded.history`;

/** Converts a HeatSchedule row to the form that server/heat uses, with times in epoch milliseconds. */
export function parseScheduleRow(row) {
    return { ...row, activeSince: row.activeSince.getTime(), skippedReadyAt: row.skippedReadyAt?.getTime() ?? null };
}

function compareLists(previousItems, items, getKey) {
    const findByKey = (candidates, item) => candidates.find((candidate) => getKey(candidate) === getKey(item));
    const keptItems = items.filter((item) => findByKey(previousItems, item));
    return {
        removed: previousItems.filter((item) => !findByKey(items, item)),
        added: items.filter((item) => !keptItems.includes(item)),
        changed: keptItems.filter((item) => !isDeepStrictEqual(findByKey(previousItems, item), item)),
    };
}

export function createHeatStore({ sequelize, HeatSchedule, HeatOccurrence, HeatRun, HeatHistory }) {
    /** Returns a Map from each of `controllerIds` to its stored state. */
    async function loadStates(controllerIds) {
        const states = new Map(controllerIds.map((controllerId) => [controllerId, createHeatState()]));
        const query = { where: { controllerId: controllerIds }, raw: true };
        for (const row of await HeatSchedule.findAll(query)) {
            states.get(row.controllerId).schedules.push(parseScheduleRow(row));
        }
        for (const { controllerId, scheduleId, readyAt, outcome } of await HeatOccurrence.findAll(query)) {
            states.get(controllerId).occurrences.push({ scheduleId, readyAt: readyAt.getTime(), outcome });
        }
        for (const { controllerId, state } of await HeatRun.findAll(query)) {
            states.get(controllerId).runs.push(state);
        }
        for (const { controllerId, history } of await HeatHistory.findAll(query)) {
            states.get(controllerId).history = history;
        }
        return states;
    }

    function listRunWrites(controllerId, previousRuns, runs) {
        const { removed, added, changed } = compareLists(previousRuns, runs, ({ id }) => id);
        const toRow = (run) => ({ id: run.id, controllerId, bodyId: run.bodyId, state: run });
        return [
            ...removed.map((run) => (options) => HeatRun.destroy({ ...options, where: { id: run.id } })),
            ...[...added, ...changed].map((run) => (options) => HeatRun.upsert(toRow(run), options)),
        ];
    }

    function listOccurrenceWrites(controllerId, previousOccurrences, occurrences) {
        const getKey = ({ scheduleId, readyAt }) => `${scheduleId}:${readyAt}`;
        const { removed, added, changed } = compareLists(previousOccurrences, occurrences, getKey);
        const selectRow = ({ scheduleId, readyAt }, options) => ({
            ...options,
            where: { scheduleId, readyAt: new Date(readyAt) },
        });
        return [
            ...removed.map((occurrence) => (options) => HeatOccurrence.destroy(selectRow(occurrence, options))),
            // A plain insert, so that the primary key refuses a second start of the same occurrence.
            ...added.map((occurrence) => (options) => HeatOccurrence.create({ ...occurrence, controllerId }, options)),
            ...changed.map(
                (occurrence) => (options) => HeatOccurrence.update(occurrence, selectRow(occurrence, options)),
            ),
        ];
    }

    function listFailureWrites(previousSchedules, schedules) {
        const failedIds = previousSchedules.filter(({ failed }) => failed).map(({ id }) => id);
        return schedules
            .filter(({ id, failed }) => failed !== failedIds.includes(id))
            .map(
                ({ id, failed }) =>
                    (options) =>
                        HeatSchedule.update({ failed }, { ...options, where: { id } }),
            );
    }

    /** Stores the runs, occurrences and `failed` flags that differ from `previousState`, in one transaction. */
    async function saveChanges(controllerId, previousState, state) {
        const writes = [
            ...listRunWrites(controllerId, previousState.runs, state.runs),
            ...listOccurrenceWrites(controllerId, previousState.occurrences, state.occurrences),
            ...listFailureWrites(previousState.schedules, state.schedules),
        ];
        if (writes.length === 0) {
            return;
        }
        await sequelize.transaction(async (transaction) => {
            for (const runWrite of writes) {
                await runWrite({ transaction });
            }
        });
    }

    /** Takes `[controllerId, history]` entries. */
    function saveHistories(entries) {
        const ids = entries.map(([controllerId]) => controllerId);
        const histories = entries.map(([, history]) => JSON.stringify(history));
        return sequelize.query(SAVE_HISTORIES_QUERY, { bind: { ids, histories } });
    }

    return { loadStates, saveChanges, saveHistories };
}
