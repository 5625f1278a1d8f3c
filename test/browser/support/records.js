// Creates a household's records through the API, for tests that are about something else.

export async function createScene(
    { owner, pool },
    { name = 'Evening soak', circuitNames = ['Waterfall'], ...fields } = {},
) {
    const { circuits } = await pool.getStatus();
    const items = circuits
        .filter((circuit) => circuitNames.includes(circuit.name))
        .map(({ id }) => ({ targetType: 'circuit', targetId: id, on: true }));
    return owner.api.post('/scenes', { name, items, ...fields });
}

/** The schedule is due three or more days ahead, beyond the longest lead, so it never starts by itself. */
export async function createSchedule({ owner, pool }, { kind = 'spa', ...fields } = {}) {
    const { id: bodyId } = await pool.getBody(kind);
    const days = [(new Date().getUTCDay() + 4) % 7];
    return owner.api.post('/heat-schedules', { bodyId, targetTemp: 102, readyBy: '19:00', days, ...fields });
}

export function createGuest({ owner }, fields) {
    return owner.api.post('/guests', { name: 'Neighbour', role: 'guest', ...fields });
}

export async function addCircuitFavourites({ owner, pool }, circuitNames) {
    for (const name of circuitNames) {
        const { id } = await pool.getCircuit(name);
        await owner.api.patch(`/circuits/${id}`, { showOnLock: true });
    }
}
