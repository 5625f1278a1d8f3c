import { isDeepStrictEqual } from 'node:util';
import { startSharedStack } from '../../support/sharedStack.js';
import { waitUntil } from '../../support/waitUntil.js';
import { parsePoolTime } from './fixtures.js';

/** The real server on PostgreSQL. `createHeatHousehold` sets its clock to a Friday at 05:00. */
export async function startHeatStack(options) {
    const stack = await startSharedStack({ handedIn: { timing: { heatTickIntervalMs: 20 } }, ...options });

    function setPoolTime(poolTime) {
        stack.clock.setTime(parsePoolTime(poolTime));
    }

    async function createHeatHousehold(poolOptions) {
        setPoolTime('05:00');
        const owner = await stack.createOwner();
        const pool = await stack.addPool(owner, poolOptions);
        const spa = await pool.getBody('spa');
        // With no reading this starts at 16:00.
        const draft = { bodyId: spa.id, targetTemp: 98, readyBy: '19:00', days: [5] };
        pool.model.setBody('spa', { waterTemp: 68 });

        function getSpaEquipment() {
            const { on, heaterMode, setpoint } = pool.model.getBody('spa');
            return { on, heaterMode, setpoint };
        }

        return {
            ...{ owner, pool, draft, getSpaEquipment },
            createSchedule: (attributes) => owner.api.post('/heat-schedules', { ...draft, ...attributes }),
            getSchedule: async () => (await owner.api.get('/heat-schedules'))[0],
            waitForSpaEquipment: (expected) => waitUntil(() => isDeepStrictEqual(getSpaEquipment(), expected)),
            /** An undefined `state` waits until the spa has no run. */
            waitForRun: async (state) =>
                (await pool.waitForBody('spa', ({ heatRun }) => heatRun?.state === state)).heatRun,
            waitForEntry: (action) =>
                waitUntil(async () =>
                    (await owner.api.get('/activity')).find((entry) => entry.action === action && entry.result),
                ),
            waitForAlert: () => waitUntil(async () => (await owner.api.get('/alerts'))[0]),
            async powerOffController() {
                await pool.simulator.powerOff();
                await pool.waitForStatus(({ controller }) => !controller.online);
            },
        };
    }

    return { ...stack, setPoolTime, createHeatHousehold };
}
