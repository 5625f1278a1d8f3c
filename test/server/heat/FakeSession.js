import { EventEmitter } from 'node:events';
import { AppError } from '../../../common/AppError.js';
import { MINUTE_MS, SECOND_MS } from '../../../common/durations.js';
import { toFahrenheit, toWholeDegrees } from '../../../common/temperature.js';
import { getRefusalCode } from '../../../server/equipment/CommandQueue.js';

const CONFIRMED = { result: 'ok', code: null };
const TIMED_OUT = { result: 'timeout', code: 'controller_timeout' };
const REFUSED = { result: 'failed', code: 'controller_refused' };
const INTERMEDIATE_SETPOINT = 71;

/**
 * A ControllerSession over a PoolModel that runs in simulated time.
 * `displacedPool` is how the pool behaves while the spa runs: `reads_on`, `resumes` or `stays_off`. With the last two,
 * any pool switch also stops the spa, which is the worst that a controller does.
 */
export class FakeSession extends EventEmitter {
    snapshot = null;
    isOnline = true;
    /** `confirm`, `drop`, `slow`, `late` (times out, then applies), `partial` (a cut menu walk) or `refuse_setpoint`. */
    commandBehavior = 'confirm';
    #options;
    #timers = [];
    #switchedOnTimes = {};

    constructor({ model, clock, displacedPool = 'reads_on', runTimeLimitMinutes = null }) {
        super();
        this.model = model;
        this.#options = { clock, displacedPool, runTimeLimitMinutes };
    }

    start() {
        this.snapshot = null;
    }

    /** Work that the server was driving stops with it. */
    stop() {
        this.#timers.splice(0).forEach(({ cancel }) => cancel?.());
        this.snapshot = null;
    }

    /** Fires due timers, and reports the model if it has changed. */
    poll() {
        const now = this.#options.clock.now();
        const dueTimers = this.#timers.filter(({ at }) => at <= now);
        this.#timers = this.#timers.filter(({ at }) => at > now);
        dueTimers.forEach(({ run }) => run());
        this.#applyPanelRules(now);
        if (this.isOnline) {
            this.#publishSnapshot();
        } else if (this.snapshot) {
            this.stop();
            this.emit('offline', 'unreachable');
        }
    }

    submit(command) {
        const refusalCode = this.snapshot ? getRefusalCode(this.snapshot, command) : 'controller_offline';
        if (refusalCode) {
            throw new AppError(refusalCode);
        }
        return { outcome: Promise.resolve().then(() => this.#executeCommand(command)) };
    }

    #executeCommand({ key, changes }) {
        const applyChanges = (appliedChanges = changes) => this.#applyChanges(key, appliedChanges);
        const addTimer = (delayMs, timer) => this.#timers.push({ at: this.#options.clock.now() + delayMs, ...timer });
        const isModeChange = changes.heaterMode && changes.heaterMode !== this.model.getBody(key).heaterMode;
        switch (this.commandBehavior) {
            case 'drop':
                return TIMED_OUT;
            case 'late':
                addTimer(30 * SECOND_MS, { run: applyChanges });
                return TIMED_OUT;
            case 'slow':
                return new Promise((resolve) => {
                    addTimer(90 * SECOND_MS, { run: () => resolve(applyChanges()), cancel: () => resolve(TIMED_OUT) });
                });
            case 'partial':
                applyChanges(isModeChange ? { heaterMode: 'heater', setpoint: INTERMEDIATE_SETPOINT } : {});
                return TIMED_OUT;
            case 'refuse_setpoint':
                return 'setpoint' in changes ? REFUSED : applyChanges();
            default:
                return applyChanges();
        }
    }

    #applyChanges(kind, changes) {
        if (kind === 'pool' && 'on' in changes && this.#options.displacedPool !== 'reads_on') {
            this.model.setBody('spa', { on: false });
        }
        this.model.setBody(kind, { ...(changes.heaterMode && { nativeHeaterMode: null }), ...changes });
        this.poll();
        return CONFIRMED;
    }

    #applyPanelRules(now) {
        const { displacedPool, runTimeLimitMinutes } = this.#options;
        for (const { kind, on } of this.model.bodies) {
            this.#switchedOnTimes[kind] = on ? (this.#switchedOnTimes[kind] ?? now) : null;
            const hasTimedOut =
                on && now - this.#switchedOnTimes[kind] >= (runTimeLimitMinutes ?? Infinity) * MINUTE_MS;
            if (hasTimedOut || (kind === 'pool' && displacedPool === 'stays_off' && this.model.isBodyOn('spa'))) {
                this.#switchedOnTimes[kind] = null;
                this.model.setBody(kind, { on: false });
            }
        }
    }

    #publishSnapshot() {
        const { model } = this;
        const { displacedPool, runTimeLimitMinutes } = this.#options;
        const isHidden = (kind) => kind === 'pool' && displacedPool !== 'reads_on' && model.isBodyOn('spa');
        const bodies = model.bodies.map(({ kind, sensorTemp, setpoint, heaterMode, nativeHeaterMode = null }) => ({
            ...{ key: kind, kind, setpoint, heaterMode, nativeHeaterMode, runTimeLimitMinutes },
            on: model.isBodyOn(kind) && !isHidden(kind),
            circulating: model.isCirculating(kind),
            waterTemp: toFahrenheit(toWholeDegrees(sensorTemp, model.unit), model.unit),
            minSetpoint: 40,
            maxSetpoint: 104,
            heaterModes: model.heatSources.length > 0 ? ['off', ...model.heatSources] : [],
            heating: model.isHeating(kind),
            freezeProtected: model.isFreezeProtected(kind),
        }));
        const { unit: tempUnit, airTemp, serviceMode, freezeProtection, sharedEquipment } = model;
        const snapshot = { tempUnit, airTemp, serviceMode, freezeProtection, sharedEquipment, bodies, circuits: [] };
        const isCirculating = bodies.some(({ circulating }) => circulating);
        if (isCirculating || JSON.stringify(snapshot) !== JSON.stringify(this.snapshot)) {
            this.snapshot = snapshot;
            this.emit('snapshot');
        }
    }
}
