import { toFahrenheit } from '../../../common/temperature.js';
import { PANEL_SETPOINT_LIMITS } from '../../../server/drivers/intellicenter/snapshot.js';
import { THEME_NAMES_BY_CODE } from '../../../server/drivers/intellicenter/themes.js';
import { listHeatChoices } from './heatChoices.js';
import { BODY_IDS, buildPanelObjects, getCircuitId } from './panelObjects.js';

const WRITABLE_KEYS = { BODY: ['STATUS', 'LOTMP', 'HEATER', 'MODE'], CIRCUIT: ['STATUS', 'ACT'] };

/** Presents a PoolModel as IntelliCenter objects, and applies writes to it. */
export class SimulatedPanel {
    #hybridHeater;
    #poolWhileSpaOn;
    /** The model does not tell "solar" from "solar preferred", so each body's last written choice is kept here. */
    #writtenHeatChoices = {};

    constructor(model, { hybridHeater, poolWhileSpaOn }) {
        this.#hybridHeater = hybridHeater;
        this.#poolWhileSpaOn = poolWhileSpaOn;
        this.model = model;
        this.heatChoices = listHeatChoices(model.heatSources, hybridHeater);
        this.objects = buildPanelObjects(this);
    }

    getHeatChoice(kind) {
        const { heaterMode } = this.model.getBody(kind);
        const choices = [this.#writtenHeatChoices[kind], ...this.heatChoices];
        return choices.find((choice) => choice?.heaterMode === heaterMode) ?? this.heatChoices[0];
    }

    isBodyReportedOn(kind) {
        const isReportedOff = kind === 'pool' && this.#poolWhileSpaOn !== 'on' && this.#isPoolDisplaced();
        return this.model.isBodyOn(kind) && !isReportedOff;
    }

    /** Rebuilds `objects` from the model, and returns the values that changed as an object list. */
    refreshObjects() {
        if (this.#poolWhileSpaOn === 'stopped' && this.#isPoolDisplaced()) {
            this.model.setBody('pool', { on: false });
        }
        const previousObjects = this.objects;
        this.objects = buildPanelObjects(this);
        return [...this.objects].flatMap(([objnam, params]) => {
            const previousParams = previousObjects.get(objnam) ?? {};
            const changedKeys = Object.keys(params).filter((key) => params[key] !== previousParams[key]);
            return changedKeys.length > 0 ? [this.readObject(objnam, changedKeys)] : [];
        });
    }

    /** A key with no value is answered with its own name. */
    readObject(objnam, keys) {
        const params = this.objects.get(objnam);
        return { objnam, params: Object.fromEntries(keys.map((key) => [key, params[key] ?? key])) };
    }

    /** Returns the response code for a write, without applying it. */
    validateWrite({ objnam, params }) {
        const writableKeys = WRITABLE_KEYS[this.objects.get(objnam)?.OBJTYP];
        if (!writableKeys || !Object.keys(params).every((key) => writableKeys.includes(key))) {
            return '404';
        }
        return Object.entries(params).every(([key, value]) => this.#isValidValue(key, value)) ? '200' : '400';
    }

    applyWrite({ objnam, params }) {
        const { bodies, circuits, serviceMode } = this.model;
        if (serviceMode) {
            return;
        }
        const body = bodies.find(({ kind }) =>
            [BODY_IDS[kind], this.objects.get(BODY_IDS[kind]).FILTER].includes(objnam),
        );
        const circuitIndex = circuits.findIndex((_, index) => getCircuitId(index) === objnam);
        if (body) {
            this.#writeBody(body.kind, params);
        } else if (circuitIndex >= 0) {
            this.#writeCircuit(circuitIndex, params);
        }
    }

    #isPoolDisplaced() {
        return this.model.sharedEquipment && this.model.isBodyOn('spa') && Boolean(this.model.getBody('pool')?.on);
    }

    #findHeatChoice({ HEATER, MODE }) {
        return this.heatChoices.find(({ heaterId, modeNumber }) => heaterId === HEATER || modeNumber === MODE);
    }

    #isValidValue(key, value) {
        const { min, max } = PANEL_SETPOINT_LIMITS[this.model.unit];
        switch (key) {
            case 'STATUS':
                return value === 'ON' || value === 'OFF';
            case 'LOTMP':
                return /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;
            case 'ACT':
                return THEME_NAMES_BY_CODE.has(value);
            default:
                return Boolean(this.#findHeatChoice({ [key]: value }));
        }
    }

    #writeBody(kind, { STATUS, LOTMP, HEATER, MODE }) {
        const changes = {};
        if (STATUS === 'ON' || (STATUS === 'OFF' && !this.model.isFreezeProtected(kind))) {
            changes.on = STATUS === 'ON';
        }
        if (LOTMP) {
            changes.setpoint = toFahrenheit(Number(LOTMP), this.model.unit);
        }
        const heatChoice = this.#findHeatChoice(this.#hybridHeater ? { MODE } : { HEATER, MODE });
        if (heatChoice) {
            this.#writtenHeatChoices[kind] = heatChoice;
            changes.heaterMode = heatChoice.heaterMode;
        }
        this.model.setBody(kind, changes);
    }

    #writeCircuit(circuitIndex, { STATUS, ACT }) {
        const changes = {};
        if (STATUS) {
            changes.on = STATUS === 'ON';
        }
        if (ACT && this.model.circuits[circuitIndex].supportsColor) {
            changes.colorTheme = THEME_NAMES_BY_CODE.get(ACT);
        }
        this.model.setCircuit(circuitIndex, changes);
    }
}
