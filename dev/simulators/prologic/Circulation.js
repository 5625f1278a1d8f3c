/** The filter pump and the pool/spa valves. `onChange` runs when one of their timers ends. */
export class Circulation {
    /** `off`, `high` or `low`. */
    filterSpeed = 'off';
    #model;
    #options;
    #onChange;
    #positions;
    #valveTimer = null;
    #coolDownTimer = null;

    constructor(model, options, onChange) {
        this.#model = model;
        this.#options = options;
        this.#onChange = onChange;
        this.#positions = [...model.bodies.map(({ kind }) => kind), ...(options.hasSpillover ? ['spillover'] : [])];
        this.valvePosition = this.#positions[0];
    }

    get bodyKind() {
        return this.valvePosition === 'spa' ? 'spa' : 'pool';
    }

    get isPaused() {
        return this.#valveTimer !== null;
    }

    get isRunning() {
        const isDriven = this.filterSpeed !== 'off' || this.#coolDownTimer !== null || this.#model.freezeProtection;
        return isDriven && !this.isPaused && !this.#model.serviceMode;
    }

    isBodyOn(kind) {
        // In the model, a pool stays switched on while the spa has the pump.
        if (kind === 'pool' && this.isBodyOn('spa')) {
            return this.#model.getBody('pool').on;
        }
        // The model itself runs the first body under freeze protection, but not one that the valves select instead.
        const isForcedOn = this.#model.freezeProtection && !this.#model.isFreezeProtected(kind);
        return this.bodyKind === kind && (this.filterSpeed !== 'off' || isForcedOn);
    }

    /** Follows switches that were changed in the model. */
    loadModel() {
        const kind = ['spa', 'pool'].find((candidate) => this.#model.isBodyOn(candidate));
        if (kind && kind !== this.bodyKind) {
            this.valvePosition = kind;
        }
        if (!this.#model.bodies.some(({ on }) => on)) {
            this.filterSpeed = 'off';
        } else if (this.filterSpeed === 'off') {
            this.filterSpeed = 'high';
        }
    }

    pressPoolSpa() {
        const nextIndex = (this.#positions.indexOf(this.valvePosition) + 1) % this.#positions.length;
        this.valvePosition = this.#positions[nextIndex];
        if (this.#positions.length > 1 && this.#options.valvePauseMs > 0 && (this.isRunning || this.isPaused)) {
            clearTimeout(this.#valveTimer);
            this.#valveTimer = setTimeout(() => this.endValvePause(), this.#options.valvePauseMs).unref();
        }
    }

    pressFilter(isHeaterLit) {
        const { coolDownMs, hasTwoSpeedPump } = this.#options;
        if (this.#coolDownTimer) {
            this.endCoolDown();
        } else if (this.filterSpeed === 'off' || this.#model.freezeProtection) {
            this.filterSpeed = 'high';
        } else if (this.filterSpeed === 'high' && hasTwoSpeedPump) {
            this.filterSpeed = 'low';
        } else {
            this.filterSpeed = 'off';
            if (isHeaterLit && coolDownMs > 0) {
                this.#coolDownTimer = setTimeout(() => this.endCoolDown(), coolDownMs).unref();
            }
        }
    }

    endValvePause() {
        clearTimeout(this.#valveTimer);
        this.#valveTimer = null;
        this.#onChange();
    }

    endCoolDown() {
        clearTimeout(this.#coolDownTimer);
        this.#coolDownTimer = null;
        this.#onChange();
    }
}
