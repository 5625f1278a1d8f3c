import { FILTER_STATES } from '../../../server/drivers/omnilogic/states.js';
import { formatElement, formatRecord } from './formatXml.js';
import { Transition } from './Transition.js';

const REASONS = { none: 0, manual: 11, freeze: 15 };
const VALVE_POSITIONS = { pool: 1, spa: 2 };
const PRIMING_SPEED = 100;

/** A body's filter pump, which is also that body's on/off switch. */
export class SimulatedFilter {
    transition = new Transition();
    #model;
    #kind;
    #options;
    #speed;
    #wasCirculating;

    constructor({ allocateId, bodyId, model, kind, options }) {
        this.id = allocateId();
        this.bodyId = bodyId;
        this.#model = model;
        this.#kind = kind;
        this.#options = options;
        this.#speed = options.initialPumpSpeed;
        this.#wasCirculating = model.isCirculating(kind);
    }

    setEquipment(speed) {
        const on = speed > 0;
        this.#speed = on ? speed : this.#speed;
        if (on && this.#kind === 'pool' && this.#model.sharedEquipment && this.#model.isBodyOn('spa')) {
            // Starting the pool's filter moves the shared valves back from the spa.
            this.#model.setBody('spa', { on: false });
        }
        this.#model.setBody(this.#kind, { on });
    }

    syncWithModel() {
        const isCirculating = this.#model.isCirculating(this.#kind);
        const { valveChangeMs, primingMs, heaterCoolDownMs } = this.#options;
        if (isCirculating && !this.#wasCirculating) {
            this.transition.start([
                [FILTER_STATES.waitingForValves, this.#model.sharedEquipment ? valveChangeMs : 0],
                [FILTER_STATES.priming, primingMs],
            ]);
        } else if (!isCirculating && this.#wasCirculating) {
            this.transition.start([[FILTER_STATES.coolingDown, heaterCoolDownMs]]);
        }
        this.#wasCirculating = isCirculating;
    }

    formatConfiguration() {
        return formatRecord('Filter', {
            'System-Id': this.id,
            Name: 'Filter Pump',
            'Filter-Type': this.#options.filterType,
            'Max-Pump-Speed': 100,
            'Min-Pump-Speed': this.#options.minPumpSpeed,
        });
    }

    formatTelemetry() {
        const filterState = this.transition.getState() ?? this.#getSteadyState();
        const reason = this.#model.isFreezeProtected(this.#kind) ? REASONS.freeze : REASONS.manual;
        return formatElement('Filter', {
            systemId: this.id,
            filterState,
            filterSpeed: this.#getReportedSpeed(filterState),
            valvePosition: this.#model.isCirculating('spa') ? VALVE_POSITIONS.spa : VALVE_POSITIONS.pool,
            whyFilterIsOn: filterState === FILTER_STATES.off ? REASONS.none : reason,
            fpOverride: 0,
            lastSpeed: this.#speed,
        });
    }

    #getSteadyState() {
        if (!this.#model.isBodyOn(this.#kind)) {
            return FILTER_STATES.off;
        }
        // In service mode the pump is stopped, but telemetry keeps its last state and speed.
        return this.#model.isCirculating(this.#kind) || this.#model.serviceMode
            ? FILTER_STATES.on
            : FILTER_STATES.suspended;
    }

    #getReportedSpeed(filterState) {
        if (filterState === FILTER_STATES.priming) {
            return PRIMING_SPEED;
        }
        return [FILTER_STATES.on, FILTER_STATES.coolingDown].includes(filterState) ? this.#speed : 0;
    }
}
