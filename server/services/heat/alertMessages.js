import { toDisplaySetpoint, toWholeDegrees } from '../../../common/temperature.js';
import { UNATTENDED_HEAT_HOURS } from '../../heat/unattendedHeat.js';

const TABLET_REASONS = ['tablet_offline', 'waiting_for_tablet'];
const BODY_TITLES = { pool: 'Pool', spa: 'Spa' };

function describeObstacle({ online, offlineReason, serviceMode }, body) {
    if (!online) {
        return TABLET_REASONS.includes(offlineReason) ? 'the wall tablet is offline' : 'the pool system is offline';
    }
    if (serviceMode) {
        return 'the pool system is in service mode';
    }
    return body.missing ? `the pool system no longer lists the ${body.kind}` : 'the pool system did not respond';
}

const MESSAGE_BUILDERS = {
    unavailable_at_start: ({ title, water, target, obstacle }) => ({
        kind: 'heat_failed',
        title: `${title} heating did not start`,
        message: `Lanai could not start heating ${water} to ${target}, because ${obstacle}. The next run goes ahead as planned.`,
    }),
    start_unconfirmed: ({ title, water, target, obstacle }) => ({
        kind: 'heat_failed',
        title: `${title} heating did not start`,
        message: `Lanai tried to heat ${water} to ${target}, but ${obstacle}. It is putting the settings back as they were.`,
    }),
    setpoint_unconfirmed: ({ title, water, obstacle }) => ({
        kind: 'heat_failed',
        title: `${title} temperature could not be set`,
        message: `Lanai tried to change the temperature for ${water}, but ${obstacle}. It is stopping this run and putting the settings back as they were.`,
    }),
    water_not_rising: ({ title, water, target, reading }) => ({
        kind: 'heat_failed',
        title: `${title} is not warming up`,
        message: `Heat is on for ${water}, but the water is at ${reading} and not rising toward ${target}. Lanai is stopping this run. Check the heater.`,
    }),
    switched_off_at_controller: ({ title, water, target }) => ({
        kind: 'heat_interrupted',
        title: `${title} heating was switched off`,
        message: `A timer on the pool system, or someone at the equipment, stopped ${water} heating to ${target}. Lanai has ended this run and will not switch it back on.`,
    }),
    offline_during_run: ({ title, water, obstacle }) => ({
        kind: 'heat_offline',
        title: `${title} heating is out of reach`,
        message: `Lanai is heating ${water}, but ${obstacle}. Until it is back, Lanai cannot switch the heat off.`,
    }),
    ending_undelivered: ({ title, water, obstacle }) => ({
        kind: 'heat_left_on',
        title: `${title} heat may still be on`,
        message: `Lanai could not switch off the heat for ${water}, because ${obstacle}. It keeps trying. To be sure, switch the heat off at the pool equipment.`,
    }),
    unattended: ({ title, water, kind }) => ({
        kind: 'heat_left_on',
        title: `${title} heat is still on`,
        message: `A guest or a lock-screen scene switched on the heat for ${water} over ${UNATTENDED_HEAT_HOURS[kind]} hours ago. It stays on until someone switches it off.`,
    }),
};

/** Returns an alert's `kind`, `title` and `message`, with temperatures in `tempUnit`. */
export function describeAlert({ reason, targetTemp }, { system, body, controllerName, tempUnit }) {
    return MESSAGE_BUILDERS[reason]({
        kind: body.kind,
        title: BODY_TITLES[body.kind],
        water: `the ${body.kind} at ${controllerName}`,
        target: `${toDisplaySetpoint(targetTemp, tempUnit)} °${tempUnit}`,
        reading: `${toWholeDegrees(body.waterTemp, tempUnit)} °${tempUnit}`,
        obstacle: describeObstacle(system, body),
    });
}
