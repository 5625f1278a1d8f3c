import { crc32 } from 'node:zlib';
import { formatDocument, formatElement, formatRecord } from './formatXml.js';
import { createSimulatedCircuit } from './simulatedCircuits.js';
import { SimulatedFilter } from './SimulatedFilter.js';
import { SimulatedThermostat } from './SimulatedThermostat.js';

const BACKYARD_ID = 0;
const BACKYARD_STATES = { normal: 1, service: 2 };
const NO_SENSOR = 255;
const NOT_CIRCULATING_TEMP = -1;
const SERVICE_MODE_PLACEHOLDER_TEMP = 0;
const VARIANTS = {
    standard: { boardType: 'MP', statusVersion: 11, mspVersion: 'R0408000', firstSystemId: 1 },
    compact: { boardType: 'OPLMP', statusVersion: 12, mspVersion: 'R0501000', firstSystemId: 10 },
};
const OLD_FIRMWARE_STATUS_VERSION = 8;
const DEVICE_METHODS_BY_REQUEST_NAME = {
    SetUIEquipmentCmd: 'setEquipment',
    SetUIHeaterCmd: 'setSetpoint',
    SetUISolarSetPointCmd: 'setSolarSetpoint',
    SetHeaterEnable: 'setHeaterEnabled',
    SetStandAloneLightShow: 'setLightShow',
};

/** Presents a PoolModel as the controller's devices, each with a system id. */
export class SimulatedBackyard {
    #model;
    #options;
    #variant;
    #nextSystemId;
    #bodies;
    #devicesByCircuit = new WeakMap();

    constructor(model, options) {
        this.#model = model;
        this.#options = options;
        this.#variant = VARIANTS[options.variant];
        this.#nextSystemId = this.#variant.firstSystemId;
        this.#bodies = model.bodies.map(({ kind }) => this.#createBody(kind));
        this.syncWithModel();
    }

    /** Starts the transitions and updates the flags that follow from changes to the model since the last call. */
    syncWithModel() {
        this.#getDevices().forEach((device) => device.syncWithModel?.());
    }

    finishTransitions() {
        this.syncWithModel();
        this.#getDevices().forEach((device) => device.transition?.finish());
    }

    /** Ignores a write whose ids name no device that takes it, as the controller does. */
    applyWrite({ name, values: [bodyId, systemId, ...values] }) {
        const devices = this.#getDevices().flatMap((device) => [device, ...(device.sources ?? [])]);
        const device = devices.find((candidate) => candidate.id === systemId && candidate.bodyId === bodyId);
        device?.[DEVICE_METHODS_BY_REQUEST_NAME[name]]?.(...values);
        this.syncWithModel();
    }

    formatConfiguration() {
        const sections = this.#formatConfigurationSections();
        return formatDocument(
            formatElement('MSPConfig', {}, [sections, formatElement('CHECKSUM', {}, [crc32(sections)])]),
        );
    }

    formatTelemetry() {
        const { hasOldFirmware, hasAirSensor } = this.#options;
        const statusVersion = hasOldFirmware ? OLD_FIRMWARE_STATUS_VERSION : this.#variant.statusVersion;
        const newerAttributes = {
            ConfigChksum: crc32(this.#formatConfigurationSections()),
            mspVersion: this.#variant.mspVersion,
        };
        const backyard = formatElement('Backyard', {
            systemId: BACKYARD_ID,
            statusVersion,
            airTemp: this.#getReportedTemp(hasAirSensor ? this.#model.airTemp : NO_SENSOR),
            state: this.#model.serviceMode ? BACKYARD_STATES.service : BACKYARD_STATES.normal,
            ...(!hasOldFirmware && newerAttributes),
        });
        const bodies = this.#bodies.map(({ id, kind }) => {
            const waterTemp = this.#model.isCirculating(kind)
                ? this.#model.getBody(kind).waterTemp
                : NOT_CIRCULATING_TEMP;
            return formatElement('BodyOfWater', {
                systemId: id,
                waterTemp: this.#getReportedTemp(waterTemp),
                flow: NO_SENSOR,
            });
        });
        const devices = this.#getDevices().map((device) => device.formatTelemetry());
        return formatDocument(
            formatElement('STATUS', { version: `1.${statusVersion}` }, [backyard, ...bodies, ...devices]),
        );
    }

    #createBody(kind) {
        const allocateId = () => this.#nextSystemId++;
        const id = allocateId();
        const settings = { allocateId, bodyId: id, model: this.#model, kind, options: this.#options };
        const devices = [new SimulatedFilter(settings)];
        if (this.#model.heatSources.length > 0) {
            devices.push(new SimulatedThermostat(settings));
        }
        return { id, kind, devices };
    }

    /** Creates a circuit's device on first use, so that circuits can be added to and removed from a running model. */
    #getCircuitDevice(circuit) {
        if (!this.#devicesByCircuit.has(circuit)) {
            const settings = { id: this.#nextSystemId++, bodyId: this.#selectParentId(circuit), circuit };
            this.#devicesByCircuit.set(
                circuit,
                createSimulatedCircuit({ ...settings, model: this.#model, options: this.#options }),
            );
        }
        return this.#devicesByCircuit.get(circuit);
    }

    /** Plain lights belong to the backyard, and other circuits to the body in their name or else to the first body. */
    #selectParentId(circuit) {
        if (circuit.kind === 'light' && !circuit.supportsColor) {
            return BACKYARD_ID;
        }
        const body = this.#bodies.find(({ kind }) => circuit.name.toLowerCase().includes(kind)) ?? this.#bodies[0];
        return body.id;
    }

    #getDevices() {
        const circuitDevices = this.#model.circuits.map((circuit) => this.#getCircuitDevice(circuit));
        return [...this.#bodies.flatMap((body) => body.devices), ...circuitDevices];
    }

    #getReportedTemp(fahrenheit) {
        return this.#model.serviceMode ? SERVICE_MODE_PLACEHOLDER_TEMP : Math.round(fahrenheit);
    }

    #formatDevices(parentId) {
        return this.#getDevices()
            .filter(({ bodyId }) => bodyId === parentId)
            .map((device) => device.formatConfiguration());
    }

    #formatBody({ id, kind }) {
        const partner = this.#bodies.find((body) => this.#model.sharedEquipment && body.id !== id);
        const fields = {
            'System-Id': id,
            Name: kind === 'spa' ? 'Spa' : 'Pool',
            Type: `BOW_${kind.toUpperCase()}`,
            'Shared-Type': partner ? 'BOW_SHARED_EQUIPMENT' : 'BOW_NO_EQUIPMENT_SHARED',
            'Shared-Equipment-System-ID': partner?.id ?? 0,
            'Supports-Spillover': 'no',
        };
        return formatRecord('Body-of-water', fields, this.#formatDevices(id));
    }

    #formatConfigurationSections() {
        const { boardType } = this.#variant;
        return [
            formatRecord('System', { Units: this.#model.unit === 'C' ? 'Metric' : 'Standard' }),
            formatRecord('Backyard', { 'System-Id': BACKYARD_ID, Name: 'Backyard' }, [
                'MSP Configuration',
                ...this.#formatDevices(BACKYARD_ID),
                ...this.#bodies.map((body) => this.#formatBody(body)),
            ]),
            formatRecord('DMT', {}, [formatRecord('Device', { 'Device-Name': boardType, Type: boardType })]),
        ].join('\n');
    }
}
