import { EventEmitter } from 'node:events';
import { HOUR_MS, MINUTE_MS } from '../../common/durations.js';
import { toFahrenheit, toWholeDegrees } from '../../common/temperature.js';
import { getHeatPumpOutputFactor, getWaterTempRate } from './waterPhysics.js';

const FREEZE_PROTECTION_AIR_TEMP = 36;
const HEAT_OUTPUT_BTU_PER_HOUR = { heater: 270_000, heatpump: 120_000, solar: 50_000 };
const BODY_DEFAULTS = {
    pool: { gallons: 16_000, surfaceSquareFeet: 450, lossCoefficient: 3, waterTemp: 78, setpoint: 84 },
    spa: { gallons: 550, surfaceSquareFeet: 45, lossCoefficient: 8, waterTemp: 85, setpoint: 102 },
};
const DEFAULT_CIRCUITS = [
    { name: 'Pool Light', kind: 'light', supportsColor: true },
    { name: 'Spa Light', kind: 'light', supportsColor: true },
    { name: 'Path Lights', kind: 'light' },
    { name: 'Waterfall', kind: 'feature' },
    { name: 'Air Blower', kind: 'feature' },
    { name: 'Spa Jets', kind: 'feature' },
    { name: 'Cleaner', kind: 'pump' },
];

/**
 * The water and equipment behind every simulator. Temperatures are °F; `unit` is the panel's display unit.
 * Calling a setter from a test is a change made at the panel. Emits `change`.
 */
export class PoolModel extends EventEmitter {
    serviceMode = false;

    constructor({
        unit = 'F',
        bodyKinds = ['pool', 'spa'],
        heatSources = ['heater'],
        sharedEquipment = bodyKinds.length > 1,
        circuits = DEFAULT_CIRCUITS,
        airTemp = 68,
    } = {}) {
        super();
        this.unit = unit;
        this.heatSources = heatSources;
        this.sharedEquipment = sharedEquipment;
        this.airTemp = airTemp;
        this.bodies = bodyKinds.map((kind) => ({
            ...BODY_DEFAULTS[kind],
            kind,
            on: false,
            heaterMode: 'off',
            setpoint: toFahrenheit(toWholeDegrees(BODY_DEFAULTS[kind].setpoint, unit), unit),
            // The sensor sits in the pipe, so this value freezes while the body does not circulate.
            sensorTemp: BODY_DEFAULTS[kind].waterTemp,
        }));
        this.circuits = circuits.map((circuit) => ({ on: false, supportsColor: false, colorTheme: null, ...circuit }));
    }

    get freezeProtection() {
        return !this.serviceMode && this.airTemp <= FREEZE_PROTECTION_AIR_TEMP;
    }

    getBody(kind) {
        return this.bodies.find((body) => body.kind === kind);
    }

    getCircuit(name) {
        return this.circuits.find((circuit) => circuit.name === name);
    }

    /** Freeze protection runs the first body whatever its switch says. */
    isFreezeProtected(kind) {
        return this.freezeProtection && this.bodies[0].kind === kind;
    }

    isBodyOn(kind) {
        return Boolean(this.getBody(kind)?.on) || this.isFreezeProtected(kind);
    }

    /** With shared equipment the spa takes the pump, and a pool that is switched on waits. */
    isCirculating(kind) {
        const isDisplacedBySpa = this.sharedEquipment && kind === 'pool' && this.isBodyOn('spa');
        return !this.serviceMode && this.isBodyOn(kind) && !isDisplacedBySpa;
    }

    isHeating(kind) {
        const body = this.getBody(kind);
        return this.isCirculating(kind) && body.heaterMode !== 'off' && body.waterTemp < body.setpoint;
    }

    /** `changes` may hold `on`, `setpoint`, `heaterMode`, `waterTemp`, and `heaterBroken` for a heater that never lights. */
    setBody(kind, changes) {
        Object.assign(this.getBody(kind), changes);
        this.#publishChange();
    }

    /** `nameOrIndex` selects the circuit. `changes` may hold `on` and `colorTheme`. */
    setCircuit(nameOrIndex, changes) {
        Object.assign(
            typeof nameOrIndex === 'number' ? this.circuits[nameOrIndex] : this.getCircuit(nameOrIndex),
            changes,
        );
        this.#publishChange();
    }

    setAirTemp(airTemp) {
        this.airTemp = airTemp;
        this.#publishChange();
    }

    setServiceMode(serviceMode) {
        this.serviceMode = serviceMode;
        this.#publishChange();
    }

    /** Warms and cools the water by `durationMs` of simulated time. */
    advanceTime(durationMs) {
        for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MINUTE_MS) {
            const stepHours = Math.min(remainingMs, MINUTE_MS) / HOUR_MS;
            for (const body of this.bodies) {
                const heatInputBtuPerHour = this.#getHeatInput(body);
                body.waterTemp += getWaterTempRate({ ...body, airTemp: this.airTemp, heatInputBtuPerHour }) * stepHours;
            }
        }
        this.#publishChange();
    }

    #getHeatInput(body) {
        if (!this.isHeating(body.kind) || body.heaterBroken) {
            return 0;
        }
        const outputFactor = body.heaterMode === 'heatpump' ? getHeatPumpOutputFactor(this.airTemp) : 1;
        return HEAT_OUTPUT_BTU_PER_HOUR[body.heaterMode] * outputFactor;
    }

    #publishChange() {
        for (const body of this.bodies.filter(({ kind }) => this.isCirculating(kind))) {
            body.sensorTemp = body.waterTemp;
        }
        this.emit('change');
    }
}
