export function createCircuitService({ database, live, equipment, favourites }) {
    /** A hidden circuit is on no screen, so hiding removes its tile, and adding a tile reveals it. */
    async function updateCircuit(principal, circuitId, { name, hidden, showOnLock }) {
        const { controller } = equipment.getTarget(principal, 'circuit', circuitId);
        const updatedCircuit = await database.withAccountLock(principal.accountId, async (transaction) => {
            const circuit = await database.Circuit.findByPk(circuitId, { transaction, rejectOnEmpty: true });
            if (name !== undefined) {
                circuit.set({ customName: name });
            }
            if (hidden !== undefined || showOnLock) {
                circuit.set({ hidden: Boolean(hidden) });
            }
            await favourites.setShowOnLock(circuit, hidden ? false : showOnLock, transaction);
            return circuit.save({ transaction });
        });
        controller.inventory.setRows('circuit', [updatedCircuit.toJSON()]);
        controller.publishStatus();
        live.announceChange(principal.accountId, 'favourites');
        return controller.findTarget('circuit', circuitId);
    }

    return { updateCircuit };
}
