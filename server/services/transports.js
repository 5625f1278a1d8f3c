import { Op, UniqueConstraintError } from 'sequelize';
import { ConnectionError } from '../equipment/driverConnection.js';
import { createDirectTransport } from '../equipment/transports/directTransport.js';
import { resolveDirectIp } from '../equipment/transports/networkPolicy.js';

/** Decides how the server reaches an address. */
export function createTransportService({ database, controllerNetworks }) {
    const { Controller } = database;

    /** Returns `{ ip, port, endpoint }` if the server may dial `address` itself, otherwise null. */
    async function resolveDirectTarget({ host, port }) {
        const ip = await resolveDirectIp(host, controllerNetworks);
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

    async function openControllerTransport(controller, { address, signal }) {
        const directTarget = await resolveDirectTarget(address);
        if (!directTarget) {
            throw new ConnectionError('address_not_allowed');
        }
        await claimEndpoint(controller, directTarget.endpoint);
        return createDirectTransport({ ...directTarget, signal });
    }

    /** Opens a transport for a connection test. `controllerId` is the saved controller being edited, if any. */
    async function openTestTransport({ controllerId = null }, { address, signal }) {
        const directTarget = await resolveDirectTarget(address);
        if (!directTarget) {
            throw new ConnectionError('address_not_allowed');
        }
        if (
            await Controller.count({ where: { directEndpoint: directTarget.endpoint, id: { [Op.not]: controllerId } } })
        ) {
            throw new ConnectionError('address_in_use');
        }
        return createDirectTransport({ ...directTarget, signal });
    }

    return { resolveDirectTarget, openControllerTransport, openTestTransport };
}
