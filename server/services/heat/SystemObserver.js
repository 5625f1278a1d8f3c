import { findCompetingSpa } from '../../heat/system.js';
import { BodyCommands } from './BodyCommands.js';

const CONTROLLER_FIELDS = ['online', 'serviceMode', 'airTemp', 'timeZone', 'tempUnit'];
const BODY_FIELDS = [
    'on',
    'paused',
    'heating',
    'waterTemp',
    'waterTempLive',
    'setpoint',
    'heaterMode',
    'heaterModes',
    'freezeProtected',
    'missing',
];

/** Turns a TrackedController into the `system` that server/heat works on. */
export class SystemObserver {
    commands = new BodyCommands();
    startsSuspendedUntil = 0;
    #controller;
    #offlineSince;
    #signature = null;

    constructor(controller, now) {
        this.#controller = controller;
        this.#offlineSince = now;
    }

    /** Returns true if the controller's new status differs in anything that smart heat reads. */
    observeStatus(now) {
        const { status, state } = this.#controller;
        this.#offlineSince = status.controller.online ? null : (this.#offlineSince ?? now);
        const previousSignature = this.#signature;
        this.#signature = [
            CONTROLLER_FIELDS.map((field) => status.controller[field]),
            state.bodies.map((body) => BODY_FIELDS.map((field) => body[field])),
        ].join();
        return this.#signature !== previousSignature;
    }

    /** Returns the tracked command, for `commands.settleCommand`. */
    observeCommand({ target, changes }, origin, outcome) {
        const command = { bodyId: target.id, isFromPerson: origin.source !== 'schedule', outcome };
        this.commands.addCommand(command);
        if (command.isFromPerson) {
            this.commands.addPersonChanges(command, target.id, changes);
            const { controller, bodies } = this.#controller.status;
            const spa = findCompetingSpa({ ...controller, bodies }, target);
            // Some controllers stop the spa to give the pool the pump.
            if (spa && changes.on) {
                this.commands.addPersonChanges(command, spa.id, { on: false });
            }
        }
        return command;
    }

    getSystem(now) {
        const { state, status, timeZone } = this.#controller;
        const { serviceMode, sharedEquipment, airTemp, tempUnit } = state;
        const { online, offlineReason } = status.controller;
        const bodies = state.bodies.map((body, index) => {
            const { id, paused } = status.bodies[index];
            const hasPendingCommand = this.commands.hasPendingCommand(id);
            const personChanges = this.commands.getPersonChanges(id, now);
            return { ...body, id, paused, tempUnit, hasPendingCommand, personChanges };
        });
        return {
            online,
            offlineReason,
            offlineSince: this.#offlineSince,
            areStartsSuspended: now < this.startsSuspendedUntil,
            timeZone,
            serviceMode,
            sharedEquipment,
            airTemp,
            bodies,
        };
    }
}
