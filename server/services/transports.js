import { lookup } from 'node:dns/promises';
import { isDeepStrictEqual } from 'node:util';
import { Op, UniqueConstraintError } from 'sequelize';
import { ConnectionError, resolveDriverAddress } from '../equipment/driverConnection.js';
import { getDriver } from '../equipment/driverRegistry.js';
import { createDirectTransport } from '../equipment/transports/directTransport.js';
import { resolveDirectIp } from '../equipment/transports/networkPolicy.js';
import { createTabletTransport, getTabletTarget } from '../equipment/transports/tabletTransport.js';
import { createTabletRouter } from './tabletRouter.js';

/** Returns the `{ host, port }` that a tablet may dial for a stored controller, or null. */
export function getRecordTarget({ family, address }) {
    return getTabletTarget(resolveDriverAddress(getDriver(family, address), address));
}

/** Decides how the server reaches an address: directly inside `controllerNetworks`, otherwise through a tablet. */
export function createTransportService({
    database,
    controllerNetworks,
    lookupHost = lookup,
    dialDirect = createDirectTransport,
}) {
    const { Controller } = database;
    const tabletRouter = createTabletRouter(database);
    /** Each controller's latest attempt through a tablet: `{ link, unreachableReason, attemptIndex }`. */
    const tabletAttempts = new WeakMap();

    /** Returns `{ ip, port, endpoint }` if the server may dial `address` itself, otherwise null. */
    async function resolveDirectTarget({ host, port }) {
        const ip = await resolveDirectIp(host, controllerNetworks, lookupHost);
        return ip && { ip, port, endpoint: `${ip}:${port}` };
    }

    // A name may resolve elsewhere than when it was saved, so ownership is checked on each connection.
    async function claimEndpoint({ record }, directEndpoint) {
        if (record.directEndpoint === directEndpoint) {
            return;
        }
        try {
            await Controller.update({ directEndpoint }, { where: { id: record.id } });
        } catch (error) {
            throw error instanceof UniqueConstraintError ? new ConnectionError('address_in_use') : error;
        }
        record.directEndpoint = directEndpoint;
    }

    /** Successive attempts rotate among the tablets, since one that is online may still be on the wrong network. */
    async function selectLink({ id, accountId, state }, target, attemptIndex) {
        const wasReached = Boolean(state?.lastSeenAt);
        const missingTabletReason = wasReached ? 'tablet_offline' : 'waiting_for_tablet';
        const { links, isAtHome } = await tabletRouter.findCandidates({ id, accountId, wasReached }, target);
        if (links.length === 0) {
            throw new ConnectionError(missingTabletReason);
        }
        const link = links[attemptIndex % links.length];
        return { link, attemptIndex, unreachableReason: isAtHome ? 'unreachable' : missingTabletReason };
    }

    function requireTabletTarget(address) {
        const target = getTabletTarget(address);
        if (!target) {
            throw new ConnectionError('address_not_allowed');
        }
        return target;
    }

    async function openControllerTransport(controller, { address, signal, failConnection }) {
        const attemptIndex = (tabletAttempts.get(controller)?.attemptIndex ?? -1) + 1;
        tabletAttempts.delete(controller);
        const directTarget = await resolveDirectTarget(address);
        if (directTarget) {
            await claimEndpoint(controller, directTarget.endpoint);
            return dialDirect({ ...directTarget, signal });
        }
        if (controller.record.directEndpoint) {
            // A name can stop resolving while its controller is off. The lookup's error then reads as `unreachable`.
            await lookupHost(address.host, { family: 4 });
        }
        const target = requireTabletTarget(address);
        await claimEndpoint(controller, null);
        const attempt = await selectLink(controller, target, attemptIndex);
        const transport = createTabletTransport({ link: attempt.link, target, signal, failConnection });
        tabletAttempts.set(controller, attempt);
        return transport;
    }

    /** A tablet dials only saved addresses, so any other address can be tested only after it has been saved. */
    async function openTabletTestTransport(controllerId, { address, signal, failConnection }) {
        const target = requireTabletTarget(address);
        const record = await Controller.findByPk(controllerId);
        if (!record || !isDeepStrictEqual(getRecordTarget(record), target)) {
            throw new ConnectionError('waiting_for_tablet');
        }
        const { id, accountId, observedState: state } = record;
        const { link } = await selectLink({ id, accountId, state }, target, 0);
        return createTabletTransport({ link, target, signal, failConnection });
    }

    /** Opens a transport for a connection test. `controllerId` is the saved controller being edited, if any. */
    async function openTestTransport({ controllerId = null }, request) {
        const directTarget = await resolveDirectTarget(request.address);
        if (!directTarget) {
            return openTabletTestTransport(controllerId, request);
        }
        const where = { directEndpoint: directTarget.endpoint, id: { [Op.not]: controllerId } };
        if (await Controller.count({ where })) {
            throw new ConnectionError('address_in_use');
        }
        return dialDirect({ ...directTarget, signal: request.signal });
    }

    /** A failure through a tablet that may be in another home says nothing about the controller. */
    function refineOfflineReason(controller, reason) {
        const attempt = tabletAttempts.get(controller);
        return attempt && reason === 'unreachable' ? attempt.unreachableReason : reason;
    }

    /** Returns the link through which `controller` is online, or undefined. */
    function getActiveLink(controller) {
        return controller.status.controller.online ? tabletAttempts.get(controller)?.link : undefined;
    }

    return {
        tabletRouter,
        resolveDirectTarget,
        openControllerTransport,
        openTestTransport,
        refineOfflineReason,
        getActiveLink,
    };
}
