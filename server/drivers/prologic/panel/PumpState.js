export function isLit(ledState) {
    return ledState === 'on' || ledState === 'blinking';
}

/** Tracks the filter pump and valves, including the periods in which the Filter LED alone is misleading. */
export class PumpState {
    /** `pool`, `spa`, `spillover`, or undefined while no body LED is lit. */
    valvePosition;
    isRunning = false;
    #memory;
    #timing;
    #hasReading = false;
    #isHeaterLit = false;
    #startedAt = -Infinity;
    #pauseEndsAt = 0;
    #restartsAfterPause = true;

    constructor(memory, timing) {
        this.#memory = memory;
        this.#timing = timing;
    }

    get selectedBodyKind() {
        return this.valvePosition === 'spa' ? 'spa' : 'pool';
    }

    /** The panel stops the pump while the valves turn. */
    get isPaused() {
        return !this.isRunning && Date.now() < this.#pauseEndsAt;
    }

    get isSwitchedOn() {
        return this.isRunning || (this.isPaused && this.#restartsAfterPause);
    }

    /** For some seconds after a start, Plus and Minus set the pump's speed. A paused pump can start at any moment. */
    get mayCaptureStepKeys() {
        return this.isPaused || Date.now() < this.#startedAt + this.#timing.speedSelectionMs;
    }

    /** The pump runs on after a Filter press that stopped the heater. Another press would cut that short. */
    get isCoolingDown() {
        return this.isSwitchedOn && !this.#isHeaterLit && Date.now() < this.#memory.values.coolDownEndsAt;
    }

    isCirculating(kind) {
        return this.isRunning && this.selectedBodyKind === kind;
    }

    isBodyOn(kind) {
        return this.isSwitchedOn && this.selectedBodyKind === kind;
    }

    observeLeds(leds) {
        const { valvePosition, isRunning, isSwitchedOn } = this;
        const previous = { valvePosition, isRunning, isSwitchedOn, isSpaOn: this.isBodyOn('spa') };
        this.valvePosition = ['spillover', 'spa', 'pool'].find((position) => isLit(leds[position]));
        this.isRunning = isLit(leds.filter);
        this.#isHeaterLit = isLit(leds.heater);
        if (this.#hasReading) {
            this.#handleTransition(previous);
        }
        this.#hasReading = true;
        if (!this.isSwitchedOn) {
            this.#memory.updateValues({ coolDownEndsAt: 0 });
        }
    }

    observeValvePausePage() {
        if (!this.isPaused) {
            this.#pauseEndsAt = Date.now() + this.#timing.valvePauseMs;
        }
    }

    #handleTransition(previous) {
        if (this.isRunning) {
            this.#pauseEndsAt = 0;
            this.#startedAt = previous.isRunning ? this.#startedAt : Date.now();
        }
        if (this.valvePosition !== previous.valvePosition) {
            this.#restartsAfterPause = previous.isSwitchedOn;
            this.#pauseEndsAt = previous.isSwitchedOn ? Date.now() + this.#timing.valvePauseMs : 0;
        }
        const isSpaOn = this.isBodyOn('spa');
        if (isSpaOn !== previous.isSpaOn) {
            this.#memory.updateValues({ wasFilterOnBeforeSpa: isSpaOn ? previous.isSwitchedOn : null });
        }
    }
}
