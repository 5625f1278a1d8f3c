// Transitions for what people and the controller do to a body during a run.
import { MINUTE_MS } from '../../common/durations.js';
import { getBodyHistory } from './history.js';
import { getRunEnd } from './requests.js';
import { isConfirmed, markUnconfirmed, releaseFields, removeRequests, updateRequests } from './run.js';
import { isDisplacedBySpa, mayBeDisplacedSoon } from './sharedPump.js';
import { getUnavailableCode, isBodyChanging } from './system.js';
import { alertOnce, applyTransitions, keepRun } from './transitions.js';

const HEATER_FIELDS = ['heaterMode', 'setpoint'];
const RUN_TIME_LIMIT_TOLERANCE_MS = 5 * MINUTE_MS;

function isSetByPerson(body, field) {
    return body.personChanges[field] === body[field];
}

// An unconfirmed field may hold any value, because a menu walk can stop part-way. Null means unknown.
function isChangedByOthers(run, body, field) {
    const isDifferent = field in run.expected && body[field] !== null && body[field] !== run.expected[field];
    return isDifferent && (isConfirmed(run, field) || isSetByPerson(body, field));
}

function hasReachedRunTimeLimit({ body, state }) {
    const { switchedOnAt, switchedOffAt } = getBodyHistory(state.history, body);
    const differenceMs = switchedOffAt - switchedOnAt - body.runTimeLimitMinutes * MINUTE_MS;
    return body.runTimeLimitMinutes !== null && Math.abs(differenceMs) <= RUN_TIME_LIMIT_TOLERANCE_MS;
}

function endSwitchedOffRun(run, { body, now }, field) {
    const endingRun = removeRequests(run, { reason: 'switched_off', now });
    const isExpected = isSetByPerson(body, field) || now >= getRunEnd(run, body);
    return isExpected ? keepRun(endingRun) : alertOnce(endingRun, 'switched_off_at_controller');
}

function confirmFields(run, { body }) {
    const isRestoring = run.ending !== null && run.attempt !== null;
    if (isRestoring || run.unconfirmedFields.length === 0) {
        return keepRun(run);
    }
    const unconfirmedFields = run.unconfirmedFields.filter((field) => body[field] !== run.expected[field]);
    if (unconfirmedFields.length > 0) {
        return keepRun({ ...run, unconfirmedFields });
    }
    const ending = run.ending && { ...run.ending, isStartUnconfirmed: false };
    return keepRun({ ...run, unconfirmedFields, attempt: null, ending });
}

function observeHeaterFields(run, context) {
    const { body } = context;
    const changedFields = HEATER_FIELDS.filter((field) => isChangedByOthers(run, body, field));
    const nextRun =
        changedFields.length > 0 ? updateRequests(releaseFields(run, changedFields), { isOverridden: true }) : run;
    const isModeLeftToOthers =
        !('heaterMode' in nextRun.expected) && nextRun.requests.some(({ isOverridden }) => isOverridden);
    const isHeaterSwitchedOff = body.heaterMode === 'off' && (isModeLeftToOthers || isSetByPerson(body, 'heaterMode'));
    return isHeaterSwitchedOff ? endSwitchedOffRun(nextRun, context, 'heaterMode') : keepRun(nextRun);
}

function observeSwitch(run, context) {
    const { body } = context;
    if (body.on || run.ending) {
        return keepRun(run);
    }
    if (isSetByPerson(body, 'on')) {
        return endSwitchedOffRun(run, context, 'on');
    }
    if (!isConfirmed(run, 'on')) {
        return keepRun(run);
    }
    if (isDisplacedBySpa(context) || hasReachedRunTimeLimit(context)) {
        return keepRun(markUnconfirmed(run, ['on']));
    }
    return mayBeDisplacedSoon(context) ? keepRun(run) : endSwitchedOffRun(run, context, 'on');
}

/** Once a run is ending, whatever a person asks for is theirs, even if the run had set the same value. */
function yieldToOthers(run, { body }) {
    const fields = HEATER_FIELDS.filter((field) => isSetByPerson(body, field) || isChangedByOthers(run, body, field));
    return keepRun(releaseFields(run, body.personChanges.on ? [...fields, 'on'] : fields));
}

export function observeOutsideChanges(run, context) {
    const { system, body } = context;
    if (getUnavailableCode(system, body) || isBodyChanging(system, body)) {
        return keepRun(run);
    }
    const transitions = run.ending ? [yieldToOthers] : [observeHeaterFields, observeSwitch];
    return applyTransitions(run, context, [confirmFields, ...transitions]);
}
