// Heat that a guest or a lock-screen scene switched on is no run and has no end, so the owner is told about it.
import { HOUR_MS } from '../../common/durations.js';
import { getBodyHistory, updateBodyHistory } from './history.js';
import { findRun } from './run.js';

export const UNATTENDED_HEAT_HOURS = { spa: 4, pool: 12 };

function trackUnattendedHeat(unattendedHeat, { heatCause }) {
    if (heatCause?.actor === 'guest' || heatCause?.actor === 'lock') {
        return unattendedHeat ?? { since: heatCause.at, isReported: false };
    }
    // A run that takes over such heat restores it afterwards, so the count carries on through the run.
    return heatCause?.source === 'schedule' ? unattendedHeat : null;
}

export function watchUnattendedHeat(body, { state, system, now }) {
    const previous = getBodyHistory(state.history, body).unattendedHeat;
    const current = trackUnattendedHeat(previous, body);
    const storeHeat = (unattendedHeat) => ({
        ...state,
        history: updateBodyHistory(state.history, body, { unattendedHeat }),
    });
    const isOverdue =
        current?.isReported === false && now - current.since >= UNATTENDED_HEAT_HOURS[body.kind] * HOUR_MS;
    if (!isOverdue || !system.online || findRun(state, body.id)) {
        return { state: current === previous ? state : storeHeat(current), effects: [] };
    }
    const deduplicationKey = `heat:${body.id}:${current.since}`;
    return {
        state: storeHeat({ ...current, isReported: true }),
        effects: [
            { type: 'alert', reason: 'unattended', bodyId: body.id, targetTemp: body.setpoint, deduplicationKey },
        ],
    };
}
