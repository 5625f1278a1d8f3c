import { formatElement, formatRecord } from './formatXml.js';

// In the order in which the simulator picks among several enabled sources.
const SOURCE_TYPES = [
    { heaterMode: 'heater', name: 'Gas', type: 'HTR_GAS', minPumpSpeed: 80 },
    { heaterMode: 'heatpump', name: 'Heat Pump', type: 'HTR_HEAT_PUMP', minPumpSpeed: 60 },
    { heaterMode: 'solar', name: 'Solar', type: 'HTR_SOLAR', minPumpSpeed: 75 },
];
const NO_SENSOR = 65535;

/** A body's thermostat and heat sources. Their enabled flags together stand for the model's `heaterMode`. */
export class SimulatedThermostat {
    #model;
    #body;
    #options;
    #isEnabled = false;
    #initialSetpoint;
    #solarSetpoint;

    constructor({ allocateId, bodyId, model, kind, options }) {
        this.id = allocateId();
        this.bodyId = bodyId;
        this.#model = model;
        this.#body = model.getBody(kind);
        this.#options = options;
        this.#initialSetpoint = this.#getSetpoint();
        this.#solarSetpoint = this.#initialSetpoint;
        this.sources = SOURCE_TYPES.filter(({ heaterMode }) => model.heatSources.includes(heaterMode)).map(
            (sourceType) => this.#createSource(sourceType, allocateId()),
        );
    }

    setHeaterEnabled(value) {
        this.#isEnabled = value === 1;
        this.#updateModel();
    }

    setSetpoint(setpoint) {
        // How the controller treats a value outside its limits is unknown. Ignoring it exposes a driver that sends one.
        if (setpoint >= this.#options.minSetpoint && setpoint <= this.#options.maxSetpoint) {
            this.#model.setBody(this.#body.kind, { setpoint });
        }
    }

    setSolarSetpoint(setpoint) {
        this.#solarSetpoint = setpoint;
    }

    syncWithModel() {
        const { heaterMode } = this.#body;
        this.#solarSetpoint = Math.max(this.#solarSetpoint, this.#getSetpoint());
        if (heaterMode === this.#getHeaterMode()) {
            return;
        }
        this.#isEnabled = heaterMode !== 'off';
        if (this.#isEnabled) {
            for (const source of this.sources) {
                source.isEnabled = source.heaterMode === heaterMode;
            }
        }
    }

    /** The enabled flags and the setpoint never change here: the controller's copies go stale too. */
    formatConfiguration() {
        const operations = this.sources.map((source) =>
            formatRecord('Operation', {}, [
                'PEO_HEATER_EQUIPMENT',
                formatRecord('Heater-Equipment', {
                    'System-Id': source.id,
                    Name: source.name,
                    Type: 'PET_HEATER',
                    'Heater-Type': source.type,
                    Enabled: 'yes',
                    'Min-Speed-For-Operation': source.minPumpSpeed,
                }),
            ]),
        );
        const fields = {
            'System-Id': this.id,
            Enabled: 'no',
            'Current-Set-Point': this.#initialSetpoint,
            'Max-Water-Temp': 104,
            'Min-Settable-Water-Temp': this.#options.minSetpoint,
            'Max-Settable-Water-Temp': this.#options.maxSetpoint,
        };
        return formatRecord('Heater', fields, operations);
    }

    formatTelemetry() {
        const newerAttributes = { SolarSetPoint: this.#solarSetpoint, Mode: 0, SilentMode: 0, whyHeaterIsOn: 1 };
        const thermostat = formatElement('VirtualHeater', {
            systemId: this.id,
            'Current-Set-Point': this.#getSetpoint(),
            enable: Number(this.#isEnabled),
            ...(!this.#options.hasOldFirmware && newerAttributes),
        });
        const sources = this.sources.map((source, priority) =>
            formatElement('Heater', {
                systemId: source.id,
                heaterState: Number(
                    this.#model.isHeating(this.#body.kind) && source.heaterMode === this.#body.heaterMode,
                ),
                temp: NO_SENSOR,
                enable: Number(source.isEnabled),
                priority,
                maintainFor: 24,
            }),
        );
        return [thermostat, ...sources].join('\n');
    }

    #createSource(sourceType, id) {
        const source = {
            ...sourceType,
            id,
            bodyId: this.bodyId,
            isEnabled: true,
            setHeaterEnabled: (value) => {
                source.isEnabled = value === 1;
                this.#updateModel();
            },
        };
        return source;
    }

    #getSetpoint() {
        return Math.round(this.#body.setpoint);
    }

    #getHeaterMode() {
        const activeSource = this.sources.find((source) => source.isEnabled);
        return this.#isEnabled && activeSource ? activeSource.heaterMode : 'off';
    }

    #updateModel() {
        this.#model.setBody(this.#body.kind, { heaterMode: this.#getHeaterMode() });
    }
}
