import assert from 'node:assert/strict';
import { waitForSpaHeater } from './linkStack.js';

export const HEAT_ON = { on: true, heaterMode: 'heater' };
export const HEAT_OFF = { on: false, heaterMode: 'off' };

export function getSpaState({ pool }) {
    const { on, heaterMode } = pool.model.getBody('spa');
    return { on, heaterMode };
}

/** Runs a disabled schedule by hand, so that moving the clock never starts another run. */
export async function requestHeatRun({ owner, pool }) {
    const spa = await waitForSpaHeater(pool);
    const schedule = { bodyId: spa.id, targetTemp: 100, readyBy: '19:00', days: [5], enabled: false };
    const { id } = await owner.api.post('/heat-schedules', schedule);
    return owner.api.post(`/heat-schedules/${id}/run`);
}

export async function startHeatRun(household) {
    assert.equal((await requestHeatRun(household)).result, 'ok');
}
