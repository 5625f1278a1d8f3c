import { on } from 'node:events';
import { UniqueConstraintError } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { MAX_CONTROLLERS } from '../../common/limits.js';
import { getOfflineReason, readSnapshotOnce, resolveDriverAddress } from '../equipment/driverConnection.js';
import { getDriver } from '../equipment/driverRegistry.js';
import { createRateLimiter } from './rateLimits.js';

const FIRST_CONNECTION_WAIT_MS = 3000;

function describeForOwner({ status, record }) {
    const { address, options, encryptedPassword } = record;
    return { ...status.controller, address, options, hasPassword: Boolean(encryptedPassword) };
}

function throwAddressInUse(error) {
    throw error instanceof UniqueConstraintError ? new AppError('address_in_use', { field: 'address' }) : error;
}

export function createControllerService({ database, live, secrets, rateLimits, timing, transports, equipment }) {
    const { Controller } = database;
    const testLimiter = createRateLimiter(rateLimits.connectionTestsPerAccount);

    function listControllers({ accountId, kind }) {
        const controllers = equipment.listAccountControllers(accountId);
        return controllers.map(kind === 'account' ? describeForOwner : ({ status }) => status.controller);
    }

    async function getDirectEndpoint(family, address) {
        const directTarget = await transports.resolveDirectTarget(
            resolveDriverAddress(getDriver(family, address), address),
        );
        return directTarget?.endpoint ?? null;
    }

    /** Connects and waits briefly for the result, so that the reply can usually say whether the controller answers. */
    async function connectAndWait(controller) {
        equipment.connectController(controller);
        const signal = AbortSignal.timeout(FIRST_CONNECTION_WAIT_MS);
        try {
            for await (const [{ status }] of on(equipment.events, 'status', { signal })) {
                if (status.controller.id === controller.id && status.controller.offlineReason !== 'connecting') {
                    return;
                }
            }
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        }
    }

    async function createController({ accountId }, { password, ...attributes }) {
        const directEndpoint = await getDirectEndpoint(attributes.family, attributes.address);
        const encryptedPassword = password ? secrets.encryptText(password) : null;
        const record = await database
            .withAccountLock(accountId, async (transaction) => {
                if ((await Controller.count({ where: { accountId }, transaction })) >= MAX_CONTROLLERS) {
                    throw new AppError('too_many_controllers');
                }
                return Controller.create(
                    { ...attributes, accountId, directEndpoint, encryptedPassword },
                    { transaction },
                );
            })
            .catch(throwAddressInUse);
        const controller = equipment.addController(record.get({ plain: true }));
        live.emitToControllerAudience({ accountId, controllerId: controller.id }, 'status', controller.status);
        live.announceChange(accountId, 'controllers');
        await connectAndWait(controller);
        return describeForOwner(controller);
    }

    async function updateController(principal, controllerId, { password, acceptNewDevice, ...changes }) {
        const controller = equipment.getController(principal, controllerId);
        if (changes.address) {
            changes.directEndpoint = await getDirectEndpoint(controller.record.family, changes.address);
        }
        if (password !== undefined) {
            changes.encryptedPassword = password ? secrets.encryptText(password) : null;
        }
        const record = (await Controller.findByPk(controllerId, { rejectOnEmpty: true })).set(changes);
        const hasNewSettings = ['address', 'encryptedPassword', 'options'].some((field) => record.changed(field));
        await record.save().catch(throwAddressInUse);
        Object.assign(controller.record, changes);
        if (acceptNewDevice) {
            controller.state = { ...controller.state, identity: null };
            await equipment.saveState(controller);
        }
        controller.publishStatus();
        live.announceChange(principal.accountId, 'controllers');
        if (hasNewSettings || acceptNewDevice) {
            await connectAndWait(controller);
        }
        return describeForOwner(controller);
    }

    async function readTestSnapshot(principal, { family, controllerId, ...settings }, driver) {
        const savedController = controllerId && equipment.getController(principal, controllerId);
        const { address, encryptedPassword } = savedController?.record ?? {};
        // Controllers take few connections, so one that is already connected is not dialled again.
        if (address === settings.address && !settings.password && savedController.session.snapshot) {
            return savedController.session.snapshot;
        }
        const savedPassword = encryptedPassword && secrets.decryptText(encryptedPassword);
        return readSnapshotOnce({
            driver,
            settings: { ...settings, password: settings.password === undefined ? savedPassword : settings.password },
            timingOverrides: timing.byFamily[family],
            openTransport: (request) => transports.openTestTransport({ controllerId }, request),
        });
    }

    async function testConnection(principal, input) {
        const driver = getDriver(input.family, input.address);
        await testLimiter.consume(principal.accountId);
        try {
            const { model, airTemp, bodies, circuits } = await readTestSnapshot(principal, input, driver);
            return { reachable: true, model, airTemp, bodies, circuits };
        } catch (error) {
            if (error.code === 'not_found') {
                throw error;
            }
            return { reachable: false, reason: getOfflineReason(error) };
        }
    }

    return { listControllers, createController, updateController, testConnection };
}
