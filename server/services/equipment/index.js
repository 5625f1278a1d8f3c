import { EventEmitter } from 'node:events';
import { AppError } from '../../../common/AppError.js';
import { ControllerSession } from '../../equipment/ControllerSession.js';
import { getDriver } from '../../equipment/driverRegistry.js';
import { Inventory } from './Inventory.js';
import { createStateStore } from './stateStore.js';
import { getStatusPatch, hasSameEquipment } from './statusView.js';
import { TrackedController } from './TrackedController.js';

/** Holds every controller in memory with its session, and publishes their statuses. See TrackedController for `events`. */
export function createEquipmentService({ database, clock, live, tasks, logger, secrets, transports, timing }) {
    const events = new EventEmitter().setMaxListeners(0);
    const controllersById = new Map();
    const controllersByAccountId = new Map();
    const pendingOutcomes = new Set();
    const stateStore = createStateStore(database.sequelize);
    const saveState = (controller) => tasks.track('save controller state', stateStore.saveController(controller));

    function publishStatus(controller, previousStatus) {
        const { id: controllerId, accountId, status } = controller;
        const isPatchable = hasSameEquipment(previousStatus, status);
        const update = isPatchable ? getStatusPatch(previousStatus, status) : status;
        if (update) {
            live.emitToControllerAudience({ accountId, controllerId }, isPatchable ? 'status:patch' : 'status', update);
        }
        const { offlineReason } = status.controller;
        if (offlineReason !== previousStatus.controller.offlineReason) {
            logger.info({ controllerId, offlineReason }, offlineReason ? 'Controller offline' : 'Controller online');
            live.announceChange(accountId, 'controllers');
        }
        stateStore.markUnsaved(controller);
        if (update?.bodies) {
            saveState(controller);
        }
    }

    /** Starts a session with the controller's stored settings, replacing any earlier one. */
    function connectController(controller) {
        if (!controllersById.has(controller.id)) {
            throw new AppError('not_found');
        }
        const { family, address, encryptedPassword, options, driverMemory } = controller.record;
        const session = new ControllerSession({
            driver: getDriver(family, address),
            settings: { address, options, password: encryptedPassword && secrets.decryptText(encryptedPassword) },
            openTransport: (request) => transports.openControllerTransport(controller, request),
            timingOverrides: timing.byFamily[family],
            memory: driverMemory,
            identity: controller.state.identity,
        });
        session.on('memory', (memory) => {
            controller.record.driverMemory = memory;
            saveState(controller);
        });
        session.on('offline', (_reason, error) =>
            logger.debug({ controllerId: controller.id, error }, 'Connection ended'),
        );
        controller.replaceSession(session);
    }

    function addController(record, inventory = new Inventory(database, record.id)) {
        const { refineOfflineReason } = transports;
        const dependencies = { events, clock, tasks, refineOfflineReason, readingDelayMs: timing.readingDelayMs };
        const controller = new TrackedController(record, inventory, dependencies);
        controllersById.set(controller.id, controller);
        controllersByAccountId.set(controller.accountId, [...listAccountControllers(controller.accountId), controller]);
        return controller;
    }

    function removeController(controller) {
        controller.session.stop();
        controllersById.delete(controller.id);
        const remainingControllers = listAccountControllers(controller.accountId).filter(
            (other) => other !== controller,
        );
        controllersByAccountId.set(controller.accountId, remainingControllers);
        events.emit('removed', controller);
    }

    function listAccountControllers(accountId) {
        return controllersByAccountId.get(accountId) ?? [];
    }

    /** Returns the controllers that `principal` may use: all of an account's, or a kiosk's own. */
    function listControllers({ accountId, controllerId }) {
        return listAccountControllers(accountId).filter(({ id }) => !controllerId || id === controllerId);
    }

    function getController(principal, controllerId) {
        const controller = listControllers(principal).find(({ id }) => id === controllerId);
        if (!controller) {
            throw new AppError('not_found');
        }
        return controller;
    }

    /** Returns the `where` clause for rows that `principal` may use, optionally of one controller only. */
    function getScope(principal, requestedControllerId) {
        const controllerId = requestedControllerId
            ? getController(principal, requestedControllerId).id
            : principal.controllerId;
        return { accountId: principal.accountId, ...(controllerId && { controllerId }) };
    }

    function getTarget(principal, targetType, targetId) {
        for (const controller of listControllers(principal)) {
            const target = controller.findTarget(targetType, targetId);
            if (target) {
                return { controller, target };
            }
        }
        throw new AppError('not_found');
    }

    async function loadControllers() {
        const records = await database.Controller.findAll({ order: ['createdAt'], raw: true });
        const inventories = new Map(records.map(({ id }) => [id, new Inventory(database, id)]));
        for (const [targetType, model] of Object.entries({ body: database.Body, circuit: database.Circuit })) {
            const rows = await model.findAll({ raw: true });
            rows.forEach((row) => inventories.get(row.controllerId).setRows(targetType, [row]));
        }
        records.forEach((record) => addController(record, inventories.get(record.id)));
    }

    events.on('status', publishStatus);
    events.on('command', (_controller, _change, _origin, outcome) => {
        pendingOutcomes.add(outcome);
        outcome.then(() => pendingOutcomes.delete(outcome));
    });

    return {
        events,
        loadControllers,
        addController,
        connectController,
        removeController,
        listAllControllers: () => [...controllersById.values()],
        listAccountControllers,
        listControllers,
        findController: (controllerId) => controllersById.get(controllerId),
        getController,
        getScope,
        getTarget,
        saveState: stateStore.saveController,
        saveAllStates: stateStore.saveAll,
        waitForPendingCommands: () => Promise.all(pendingOutcomes),
        connectAll: () => controllersById.forEach(connectController),
        disconnectAll: () => controllersById.forEach((controller) => controller.session?.stop()),
    };
}
