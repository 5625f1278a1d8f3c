import { getLightShows } from '../../../server/drivers/omnilogic/lightShows.js';
import { LIGHT_STATES } from '../../../server/drivers/omnilogic/states.js';
import { formatElement, formatRecord } from './formatXml.js';
import { Transition } from './Transition.js';

const RELAY_FUNCTIONS = { light: 'RLY_LIGHT', feature: 'RLY_WATER_FEATURE', aux: 'RLY_ACCESSORY' };
const RELAY_MANUAL_REASON = 5;

function createRelay({ id, circuit, updateCircuit }) {
    const isValve = circuit.kind === 'feature';
    return {
        setEquipment: (value) => updateCircuit({ on: value > 0 }),
        formatConfiguration: () =>
            formatRecord('Relay', {
                'System-Id': id,
                Name: circuit.name,
                Type: isValve ? 'RLY_VALVE_ACTUATOR' : 'RLY_HIGH_VOLTAGE_RELAY',
                Function: RELAY_FUNCTIONS[circuit.kind],
            }),
        formatTelemetry: () =>
            formatElement(isValve ? 'ValveActuator' : 'Relay', {
                systemId: id,
                [isValve ? 'valveActuatorState' : 'relayState']: Number(circuit.on),
                whyOn: circuit.on ? RELAY_MANUAL_REASON : 0,
            }),
    };
}

function createPump({ id, circuit, updateCircuit, options }) {
    let lastSpeed = options.initialPumpSpeed;
    return {
        setEquipment(speed) {
            lastSpeed = speed > 0 ? speed : lastSpeed;
            updateCircuit({ on: speed > 0 });
        },
        formatConfiguration: () =>
            formatRecord('Pump', {
                'System-Id': id,
                Name: circuit.name,
                Type: 'PMP_VARIABLE_SPEED_PUMP',
                Function: 'PMP_CLEANER',
                'Min-Pump-Speed': options.minPumpSpeed,
                'Max-Pump-Speed': 100,
            }),
        formatTelemetry: () =>
            formatElement('Pump', {
                systemId: id,
                pumpState: Number(circuit.on),
                pumpSpeed: circuit.on ? lastSpeed : 0,
                lastSpeed,
                whyOn: 0,
            }),
    };
}

function createColorLight({ id, circuit, updateCircuit, options }) {
    const shows = getLightShows(options.lightType, false);
    const transition = new Transition();
    const getShow = () => Math.max(0, shows.indexOf(circuit.colorTheme));
    let previous = { on: circuit.on, show: getShow() };
    let showSettings = { speed: options.initialShowSpeed, brightness: options.initialBrightness };

    function syncWithModel() {
        const changingShowStep = [LIGHT_STATES.changingShow, options.lightChangeMs];
        if (circuit.on && !previous.on) {
            transition.start([[LIGHT_STATES.showingWhite, options.lightWhiteMs], changingShowStep]);
        } else if (circuit.on && getShow() !== previous.show) {
            transition.start([changingShowStep]);
        } else if (!circuit.on && previous.on) {
            transition.start([
                [LIGHT_STATES.poweringOff, options.lightChangeMs],
                [LIGHT_STATES.coolingDown, options.lightCoolDownMs],
            ]);
        }
        previous = { on: circuit.on, show: getShow() };
    }

    return {
        transition,
        syncWithModel,
        setEquipment(value) {
            if (transition.getState() === null) {
                updateCircuit({ on: value > 0 });
            }
        },
        setLightShow(show, speed, brightness) {
            if (transition.getState() === null && shows[show]) {
                showSettings = { speed, brightness };
                updateCircuit({ on: true, colorTheme: shows[show] });
            }
        },
        formatConfiguration: () =>
            formatRecord('ColorLogic-Light', {
                'System-Id': id,
                Name: circuit.name,
                Type: options.lightType,
                Networked: 'no',
            }),
        formatTelemetry: () =>
            formatElement('ColorLogic-Light', {
                systemId: id,
                lightState: transition.getState() ?? (circuit.on ? LIGHT_STATES.on : LIGHT_STATES.off),
                currentShow: getShow(),
                ...showSettings,
                ...(!options.hasOldFirmware && { specialEffect: 0 }),
            }),
    };
}

/** Returns the colour light, pump or relay that stands for the model's `circuit`. */
export function createSimulatedCircuit({ id, bodyId, model, circuit, options }) {
    const updateCircuit = (changes) => model.setCircuit(model.circuits.indexOf(circuit), changes);
    const createSwitch = circuit.kind === 'pump' ? createPump : createRelay;
    const createDevice = circuit.supportsColor ? createColorLight : createSwitch;
    return { id, bodyId, ...createDevice({ id, circuit, updateCircuit, options }) };
}
