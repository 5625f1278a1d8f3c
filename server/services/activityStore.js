import { setTimeout as sleep } from 'node:timers/promises';
import { QueryTypes } from 'sequelize';

// Under load, the results that arrive between two writes share one statement and one commit.
const MIN_WRITE_INTERVAL_MS = 25;

// Every command passes through these two statements, and a model instance costs more than the query itself.
const INSERT_QUERY = `
    INSERT INTO command_logs (account_id, controller_id, actor, source, device_id, device_name, guest_id, guest_name,
        action, detail, affects_heat, result, at)
    VALUES ($accountId, $controllerId, $actor, $source, $deviceId, $deviceName, $guestId, $guestName,
        $action, $detail, $affectsHeat, $result, $at)
    RETURNING id`;

const SAVE_RESULTS_QUERY = `
    UPDATE command_logs SET result = saved.result, detail = saved.detail
    FROM unnest($ids::bigint[], $results::text[], $details::json[]) AS saved (id, result, detail)
    WHERE command_logs.id = saved.id`;

const NO_DEVICE_OR_GUEST = { deviceId: null, deviceName: null, guestId: null, guestName: null };

export function createActivityStore(sequelize) {
    let openBatch = null;
    let nextWriteAt = 0;

    async function insertEntry(values) {
        const bind = { ...NO_DEVICE_OR_GUEST, ...values, detail: JSON.stringify(values.detail) };
        const [{ id }] = await sequelize.query(INSERT_QUERY, { bind, type: QueryTypes.SELECT });
        return { id, accountId: values.accountId, detail: values.detail };
    }

    async function writeBatch(entries) {
        await sleep(Math.max(0, nextWriteAt - performance.now()));
        nextWriteAt = performance.now() + MIN_WRITE_INTERVAL_MS;
        openBatch = null;
        const bind = {
            ids: entries.map(({ id }) => id),
            results: entries.map(({ result }) => result),
            details: entries.map(({ detail }) => JSON.stringify(detail)),
        };
        await sequelize.query(SAVE_RESULTS_QUERY, { bind });
    }

    /** `entry` is `{ id, result, detail }`. Resolves once it is committed. */
    function saveResult(entry) {
        if (!openBatch) {
            const entries = [];
            openBatch = { entries, saved: writeBatch(entries) };
        }
        openBatch.entries.push(entry);
        return openBatch.saved;
    }

    return { insertEntry, saveResult };
}
