import { Op } from 'sequelize';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/durations.js';
import { BODY_KINDS } from '../../../common/enums.js';
import { mergePeriods } from '../../heat/periods.js';
import { getMean, roundToTenth } from '../../heat/statistics.js';
import { writeInBatches } from '../batches.js';
import { findBodyOfKind } from '../equipment/observedState.js';
import { formatTimeFields } from './views.js';

const SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;
const RETENTION_MS = 8 * DAY_MS;
// A firing heater is observed every minute, so shorter gaps between two samples' periods are not real.
const MAX_HEATING_GAP_MS = 3 * MINUTE_MS;
const RANGES = {
    day: { durationMs: DAY_MS, stepMs: SAMPLE_INTERVAL_MS },
    week: { durationMs: 7 * DAY_MS, stepMs: HOUR_MS },
};

// The join skips controllers that have been deleted meanwhile. A restart splits a sample, whose halves are merged.
const SAVE_QUERY = `
    INSERT INTO temperature_samples AS stored (controller_id, at, temps, heating)
    SELECT controllers.id, to_timestamp(at / 1000), temps, heating
    FROM jsonb_to_recordset($samples) AS sample ("controllerId" uuid, at bigint, temps jsonb, heating jsonb)
    JOIN controllers ON controllers.id = sample."controllerId"
    ON CONFLICT (controller_id, at)
    DO UPDATE SET temps = stored.temps || excluded.temps, heating = stored.heating || excluded.heating`;

function floorTime(time, stepMs) {
    return time - (time % stepMs);
}

export function getNextSampleTime(now) {
    return floorTime(now, SAMPLE_INTERVAL_MS) + SAMPLE_INTERVAL_MS;
}

function buildPoints(samples, from, { durationMs, stepMs }) {
    return Array.from({ length: durationMs / stepMs + 1 }, (_, index) => {
        const at = from + index * stepMs;
        const stepSamples = samples.filter((sample) => floorTime(sample.at, stepMs) === at);
        const getMeanTemp = (series) => {
            const temps = stepSamples.flatMap((sample) => sample.temps[series] ?? []);
            return temps.length > 0 ? roundToTenth(getMean(temps)) : null;
        };
        return { at, air: getMeanTemp('air'), pool: getMeanTemp('pool'), spa: getMeanTemp('spa') };
    });
}

function listHeatingPeriods(samples) {
    return BODY_KINDS.flatMap((kind) => {
        const periods = samples.flatMap(({ heating }) => heating[kind] ?? []);
        return mergePeriods(periods, MAX_HEATING_GAP_MS).map((period) => ({ kind, ...period }));
    });
}

/** The chart's data. A sample holds a quarter hour's last live `temps`, and when each body was `heating` in it. */
export function createTemperatureSamples({ sequelize, TemperatureSample }, clock) {
    // Keyed by controller id; each list is oldest first.
    const unsavedSamples = new Map();

    function getOpenSample(controllerId, now) {
        const at = floorTime(now, SAMPLE_INTERVAL_MS);
        const samples = unsavedSamples.get(controllerId) ?? [];
        const openSample = samples.find((sample) => sample.at === at);
        if (openSample) {
            return openSample;
        }
        const newSample = { controllerId, at, temps: {}, heating: {} };
        unsavedSamples.set(controllerId, [...samples, newSample]);
        return newSample;
    }

    function recordSample(controllerId, { system, now }) {
        if (!system.online) {
            return;
        }
        const { temps, heating } = getOpenSample(controllerId, now);
        temps.air = system.airTemp ?? temps.air;
        for (const kind of BODY_KINDS) {
            const body = findBodyOfKind(system, kind);
            if (body?.waterTempLive) {
                temps[kind] = body.waterTemp;
            }
            if (body?.heating) {
                heating[kind] = { from: heating[kind]?.from ?? now, to: now };
            }
        }
    }

    /** Writes the samples whose quarter hour ends by `time`. A failed batch is dropped, which keeps memory bounded. */
    async function saveSamples(time, pacing) {
        const isComplete = ({ at }) => at + SAMPLE_INTERVAL_MS <= time;
        const samples = [...unsavedSamples.values()].flat().filter(isComplete);
        for (const { controllerId } of samples) {
            unsavedSamples.set(
                controllerId,
                unsavedSamples.get(controllerId).filter((sample) => !isComplete(sample)),
            );
        }
        const writeBatch = (batch) => sequelize.query(SAVE_QUERY, { bind: { samples: JSON.stringify(batch) } });
        await writeInBatches(samples, writeBatch, pacing);
    }

    async function getHistory({ id: controllerId, timeZone }, rangeName) {
        const range = RANGES[rangeName];
        const to = clock.now();
        const from = floorTime(to, range.stepMs) - range.durationMs;
        const recentSamples = unsavedSamples.get(controllerId) ?? [];
        const where = { controllerId, at: { [Op.gte]: new Date(from) } };
        const rows = await TemperatureSample.findAll({ where, raw: true });
        const samples = [...rows.map((row) => ({ ...row, at: row.at.getTime() })), ...recentSamples].filter(
            ({ at }) => at >= from && at <= to,
        );
        return {
            ...formatTimeFields({ from, to }, ['from', 'to'], timeZone),
            points: buildPoints(samples, from, range).map((point) => formatTimeFields(point, ['at'], timeZone)),
            heatingPeriods: listHeatingPeriods(samples).map((period) =>
                formatTimeFields(period, ['from', 'to'], timeZone),
            ),
        };
    }

    function deleteOldSamples() {
        return TemperatureSample.destroy({ where: { at: { [Op.lt]: new Date(clock.now() - RETENTION_MS) } } });
    }

    function forgetController(controllerId) {
        unsavedSamples.delete(controllerId);
    }

    return { recordSample, saveSamples, getHistory, deleteOldSamples, forgetController };
}
