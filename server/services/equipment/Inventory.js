// Equipment is never forgotten, so this stops a controller that keeps inventing ids from growing without bound.
const MAX_ROWS_PER_TYPE = 1000;

/** One controller's stored bodies and circuits, which map the driver's keys to stable ids and the owner's settings. */
export class Inventory {
    #controllerId;
    #models;
    #rowsByType = { body: new Map(), circuit: new Map() };

    constructor(database, controllerId) {
        this.#controllerId = controllerId;
        this.#models = { body: database.Body, circuit: database.Circuit };
    }

    setRows(targetType, rows) {
        rows.forEach((row) => this.#rowsByType[targetType].set(row.key, row));
    }

    getRow(targetType, key) {
        return this.#rowsByType[targetType].get(key);
    }

    getKey(targetType, id) {
        return [...this.#rowsByType[targetType].values()].find((row) => row.id === id).key;
    }

    coversSnapshot({ bodies, circuits }) {
        return this.#findNewKeys('body', bodies).length === 0 && this.#findNewKeys('circuit', circuits).length === 0;
    }

    async registerEquipment({ bodies, circuits }) {
        await this.#insertRows('body', this.#findNewKeys('body', bodies));
        await this.#insertRows('circuit', this.#findNewKeys('circuit', circuits));
    }

    #findNewKeys(targetType, targets) {
        return targets.map(({ key }) => key).filter((key) => !this.#rowsByType[targetType].has(key));
    }

    async #insertRows(targetType, keys) {
        const controllerId = this.#controllerId;
        const model = this.#models[targetType];
        if (this.#rowsByType[targetType].size + keys.length > MAX_ROWS_PER_TYPE) {
            throw new Error(
                `Controller ${controllerId} has reported more than ${MAX_ROWS_PER_TYPE} ${targetType} keys`,
            );
        }
        await model.bulkCreate(
            keys.map((key) => ({ controllerId, key })),
            { ignoreDuplicates: true },
        );
        this.setRows(targetType, await model.findAll({ where: { controllerId, key: keys }, raw: true }));
        if (!keys.every((key) => this.getRow(targetType, key))) {
            throw new Error(`Controller ${controllerId} reported a ${targetType} key that PostgreSQL cannot store`);
        }
    }
}
