// With shared equipment the spa takes the pump. Some controllers then report the pool as off, and of those only some
// switch it on again afterwards.
import { MINUTE_MS } from '../../common/durations.js';
import { getBodyHistory } from './history.js';
import { findActiveRun } from './run.js';
import { findCompetingSpa } from './system.js';

// Valves take about 35 s to turn, and a poll may follow later still.
const CHANGEOVER_MS = MINUTE_MS;
const MAX_RESUME_DELAY_MS = 6 * MINUTE_MS;

function hasSpaUsedPumpWithin(durationMs, { system, body, state, now }) {
    const spa = findCompetingSpa(system, body);
    return Boolean(spa) && (spa.on || now - getBodyHistory(state.history, spa).switchedOffAt < durationMs);
}

/** True while the spa has the pump, or a spa run is about to take it. */
export function isPumpTaken({ system, body, state }) {
    const spa = findCompetingSpa(system, body);
    return Boolean(spa && (spa.on || findActiveRun(state, spa.id)));
}

/** True just after the spa has stopped, while the controller may be returning to the pool by itself. */
export function isReturningToPool(context) {
    return !context.body.on && hasSpaUsedPumpWithin(CHANGEOVER_MS, context);
}

/** True while a pool that reads off may still come back on by itself, allowing for a heater's cool-down. */
export function mayResumeAfterSpa(context) {
    return hasSpaUsedPumpWithin(MAX_RESUME_DELAY_MS, context);
}

/** True for a pool that came on as the spa stopped: the pump may only be running on to cool the heater. */
export function mayBeCoolingDown(context) {
    const { system, body, state } = context;
    if (!body.on || !mayResumeAfterSpa(context)) {
        return false;
    }
    const { switchedOffAt } = getBodyHistory(state.history, findCompetingSpa(system, body));
    return getBodyHistory(state.history, body).switchedOnAt >= switchedOffAt;
}

/** True if a pool that reads off went off because the spa came on. */
export function isDisplacedBySpa({ system, body, state: { history } }) {
    const spa = findCompetingSpa(system, body);
    if (body.paused || !spa?.on) {
        return body.paused;
    }
    const intervalMs = getBodyHistory(history, spa).switchedOnAt - getBodyHistory(history, body).switchedOffAt;
    return Math.abs(intervalMs) <= CHANGEOVER_MS;
}

/** True just after a pool has gone off, because a controller may report that before it reports the spa as on. */
export function mayBeDisplacedSoon({ system, body, state, now }) {
    const { switchedOffAt } = getBodyHistory(state.history, body);
    return Boolean(findCompetingSpa(system, body)) && now - switchedOffAt < CHANGEOVER_MS;
}
