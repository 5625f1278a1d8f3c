import pTimeout from 'p-timeout';
import { MINUTE_MS } from '../../common/durations.js';

// Long enough for a ProLogic menu walk.
const HEAT_END_TIMEOUT_MS = 2 * MINUTE_MS;

/** Removes controllers, kiosks and accounts. Each first tries to end the heat runs that it would orphan. */
export function createRemovalService({
    database,
    live,
    tasks,
    timing,
    tokens,
    accounts,
    equipment,
    tabletLinks,
    heat,
}) {
    const { Account, Controller, KioskDevice } = database;
    const { heatEndTimeoutMs = HEAT_END_TIMEOUT_MS } = timing;

    /** Resolves to true if the runs ended. It never rejects or hangs, since a lost tablet must always be removable. */
    function tryEndRuns(controller) {
        const ended = tasks.track('end heat runs', heat.endAllRuns(controller));
        return pTimeout(ended, { milliseconds: heatEndTimeoutMs, message: false });
    }

    /** Returns the names of the controllers on which heat may still be on. */
    async function endHeatRuns(controllers) {
        const results = await Promise.all(controllers.map(tryEndRuns));
        return controllers.filter((_, index) => !results[index]).map(({ record }) => record.name);
    }

    async function listKioskIds(controllerId, transaction) {
        return (await KioskDevice.findAll({ where: { controllerId }, transaction })).map(({ id }) => id);
    }

    async function removeController(principal, controllerId) {
        const controller = equipment.getController(principal, controllerId);
        // The controller's kiosks are unlinked with it, and may be carrying other controllers.
        const dependents = await tabletLinks.listDependentControllers(
            principal.accountId,
            await listKioskIds(controllerId),
        );
        const heatLeftOn = await endHeatRuns([...new Set([controller, ...dependents])]);
        await database.withAccountLock(principal.accountId, async (transaction) => {
            await tokens.revokeTokens({ kioskId: await listKioskIds(controllerId, transaction) }, transaction);
            await Controller.destroy({ where: { id: controllerId }, transaction });
        });
        equipment.removeController(controller);
        live.announceChange(principal.accountId, 'controllers', 'kiosks');
        return { heatLeftOn };
    }

    async function unlinkKiosk({ accountId }, kioskId) {
        const kiosk = await KioskDevice.findOne({ where: { id: kioskId, accountId }, rejectOnEmpty: true });
        const heatLeftOn = await endHeatRuns(await tabletLinks.listDependentControllers(accountId, [kioskId]));
        await database.withAccountLock(accountId, async (transaction) => {
            await tokens.revokeTokens({ kioskId }, transaction);
            await kiosk.destroy({ transaction });
        });
        live.announceChange(accountId, 'kiosks');
        return { heatLeftOn };
    }

    async function signOut(principal) {
        if (principal.kioskId) {
            return unlinkKiosk(principal, principal.kioskId);
        }
        await tokens.revokeTokens({ id: principal.tokenId });
        return { heatLeftOn: [] };
    }

    async function deleteAccount({ accountId }, password) {
        await accounts.confirmPassword(accountId, password, 'password');
        const heatLeftOn = await endHeatRuns(equipment.listAccountControllers(accountId));
        await database.withAccountLock(accountId, async (transaction) => {
            await tokens.revokeTokens({ accountId }, transaction);
            await Account.destroy({ where: { id: accountId }, transaction });
        });
        equipment.listAccountControllers(accountId).forEach(equipment.removeController);
        return { heatLeftOn };
    }

    return { removeController, unlinkKiosk, signOut, deleteAccount };
}
