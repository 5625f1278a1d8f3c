import { AppError } from '../../../common/AppError.js';
import { findCompetingSpa } from '../../heat/system.js';
import { SCHEDULE_ORIGIN } from '../activity.js';
import { BodyCommands } from './BodyCommands.js';

export const SUCCESS = { result: 'ok', code: null };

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

/** Presents a TrackedController as the `system` that server/heat works on, and sends it the runs' commands. */
export class ControllerAdapter {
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

    /** A command that is refused or held back here stays unconfirmed in its run, which retries it. */
    sendCommand({ bodyId, changes }) {
        // A person's command that arrived during the save takes precedence.
        if (this.commands.hasPendingCommand(bodyId)) {
            return SUCCESS;
        }
        try {
            const change = this.#controller.prepareChange('body', bodyId, changes);
            return this.#controller.submitChange(change, { origin: SCHEDULE_ORIGIN }).outcome;
        } catch (error) {
            if (!(error instanceof AppError)) {
                throw error;
            }
            return { result: 'failed', code: error.code };
        }
    }
}
