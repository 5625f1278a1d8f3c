import { MESSAGE_TYPES } from './message.js';

// The controller appears to read parameters by position, so their order matters.
const TIMER_PARAMETERS = [
    formatParameter('IsCountDownTimer', 0, { dataType: 'bool' }),
    formatParameter('StartTimeHours', 0),
    formatParameter('StartTimeMinutes', 0),
    formatParameter('EndTimeHours', 0),
    formatParameter('EndTimeMinutes', 0),
    formatParameter('DaysActive', 0),
    formatParameter('Recurring', 0, { dataType: 'bool' }),
];

export const ACK_REQUEST = buildRequest(MESSAGE_TYPES.clientAck, 'Ack');
export const CONFIGURATION_REQUEST = buildRequest(MESSAGE_TYPES.requestConfiguration, 'RequestConfiguration');
export const TELEMETRY_REQUEST = buildRequest(MESSAGE_TYPES.requestTelemetry, 'RequestTelemetryData');

function formatParameter(name, value, extraAttributes) {
    const attributes = Object.entries({ name, dataType: 'int', ...extraAttributes });
    return `<Parameter ${attributes.map(([key, text]) => `${key}="${text}"`).join(' ')}>${Number(value)}</Parameter>`;
}

function buildRequest(type, name, content = '') {
    return { type, xml: `<Request xmlns="http://nextgen.hayward.com/api"><Name>${name}</Name>${content}</Request>` };
}

function buildWriteRequest(type, name, { bodyId }, parameters) {
    const content = [formatParameter('poolId', bodyId), ...parameters].join('');
    return buildRequest(type, name, `<Parameters>${content}</Parameters>`);
}

function buildHeaterRequest(type, name, heater, valueParameter) {
    const idParameter = formatParameter('HeaterID', heater.id, { alias: 'EquipmentID' });
    return buildWriteRequest(type, name, heater, [idParameter, valueParameter]);
}

function formatTemperature(fahrenheit) {
    return formatParameter('Temp', fahrenheit, { unit: 'F', alias: 'Data' });
}

/** `value` is a speed in percent for a filter or pump, and 1 or 0 for a relay or light. */
export function buildEquipmentRequest(equipment, value) {
    return buildWriteRequest(MESSAGE_TYPES.setEquipment, 'SetUIEquipmentCmd', equipment, [
        formatParameter('equipmentId', equipment.id),
        formatParameter('isOn', value, { alias: 'Data' }),
        ...TIMER_PARAMETERS,
    ]);
}

export function buildSetpointRequest(thermostat, fahrenheit) {
    return buildHeaterRequest(MESSAGE_TYPES.setSetpoint, 'SetUIHeaterCmd', thermostat, formatTemperature(fahrenheit));
}

export function buildSolarSetpointRequest(thermostat, fahrenheit) {
    const parameter = formatTemperature(fahrenheit);
    return buildHeaterRequest(MESSAGE_TYPES.setSolarSetpoint, 'SetUISolarSetPointCmd', thermostat, parameter);
}

/** `heater` is a thermostat, which acts as the master switch, or one of its heat sources. */
export function buildHeaterEnabledRequest(heater, isEnabled) {
    const parameter = formatParameter('Enabled', isEnabled, { dataType: 'bool', alias: 'Data' });
    return buildHeaterRequest(MESSAGE_TYPES.setHeaterEnabled, 'SetHeaterEnable', heater, parameter);
}

export function buildLightShowRequest(light, { show, speed, brightness }) {
    return buildWriteRequest(MESSAGE_TYPES.setLightShow, 'SetStandAloneLightShow', light, [
        formatParameter('LightID', light.id, { alias: 'equipment_id' }),
        formatParameter('Show', show, { dataType: 'byte' }),
        formatParameter('Speed', speed, { dataType: 'byte' }),
        formatParameter('Brightness', brightness, { dataType: 'byte' }),
        formatParameter('Reserved', 0, { dataType: 'byte' }),
        ...TIMER_PARAMETERS,
    ]);
}
