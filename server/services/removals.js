/** Removes controllers, kiosks and accounts. Each first tries to end the heat runs that it would orphan. */
export function createRemovalService({ database, live, tokens, accounts, equipment, heat }) {
    const { Account, Controller, KioskDevice } = database;

    /** Returns the names of the controllers on which heat may still be on. */
    async function endHeatRuns(controllers) {
        const results = await Promise.all(controllers.map((controller) => heat.endAllRuns(controller)));
        return controllers.filter((_, index) => !results[index]).map(({ record }) => record.name);
    }

    async function removeController(principal, controllerId) {
        const controller = equipment.getController(principal, controllerId);
        const heatLeftOn = await endHeatRuns([controller]);
        await database.withAccountLock(principal.accountId, async (transaction) => {
            const kiosks = await KioskDevice.findAll({ where: { controllerId }, transaction });
            await tokens.revokeTokens({ kioskId: kiosks.map(({ id }) => id) }, transaction);
            await Controller.destroy({ where: { id: controllerId }, transaction });
        });
        equipment.removeController(controller);
        live.announceChange(principal.accountId, 'controllers', 'kiosks');
        return { heatLeftOn };
    }

    async function unlinkKiosk({ accountId }, kioskId) {
        const kiosk = await KioskDevice.findOne({ where: { id: kioskId, accountId }, rejectOnEmpty: true });
        await database.withAccountLock(accountId, async (transaction) => {
            await tokens.revokeTokens({ kioskId }, transaction);
            await kiosk.destroy({ transaction });
        });
        live.announceChange(accountId, 'kiosks');
        return { heatLeftOn: [] };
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
