import { parseNumber } from './messages.js';

// SYSTEM also holds the owner's address, phone and e-mail, so keys are always requested by name.
export const OBJECT_TYPES = {
    SYSTEM: { maxCount: 1, keys: ['MODE', 'SERVICE', 'VER'] },
    BODY: {
        maxCount: 8,
        keys: [
            'SUBTYP',
            'LISTORD',
            'STATUS',
            'LSTTMP',
            'LOTMP',
            'HEATER',
            'HTSRC',
            'MODE',
            'HTMODE',
            'FILTER',
            'SHARE',
        ],
    },
    CIRCUIT: {
        maxCount: 256,
        keys: ['SUBTYP', 'LISTORD', 'SNAME', 'STATUS', 'FEATR', 'USE', 'FREEZE', 'TIME', 'DNTSTP'],
    },
    HEATER: { maxCount: 32, keys: ['SUBTYP', 'LISTORD', 'BODY'] },
    SENSE: { maxCount: 32, keys: ['SUBTYP', 'SOURCE'] },
};
export const MAX_VALUE_LENGTH = 64;

/** Returns undefined for a key with no value, which the panel reports by echoing the key's name. */
function readValue(params, key) {
    const value = params[key];
    return typeof value === 'string' && value !== key ? value.slice(0, MAX_VALUE_LENGTH).trim() : undefined;
}

function createObject(type, { id, params }) {
    const entries = OBJECT_TYPES[type].keys.map((key) => [key, readValue(params, key)]);
    return { id, type, params: Object.fromEntries(entries) };
}

/** Firmware 3.008 lists an object `_FDR` whose every key is an echo. */
function hasValues({ params }) {
    return Object.values(params).some((value) => value !== undefined);
}

/** Internal circuits have believable names such as "Cleaner". Only the freeze indicator among them is needed. */
function isUnusedInternalCircuit({ id, type, params }) {
    return type === 'CIRCUIT' && /^[X_]/.test(id) && params.SUBTYP !== 'FRZ';
}

function getListOrder({ params }) {
    return parseNumber(params.LISTORD) ?? Number.MAX_SAFE_INTEGER;
}

/** A size-limited copy of the panel's objects, each `{ id, type, params }`. */
export class Inventory {
    #objectsById = new Map();

    getObject(id) {
        return this.#objectsById.get(id);
    }

    getAllObjects() {
        return [...this.#objectsById.values()];
    }

    /** Returns the objects of `type` in the panel's display order. */
    getObjects(type) {
        return this.getAllObjects()
            .filter((object) => object.type === type)
            .sort((first, second) => getListOrder(first) - getListOrder(second));
    }

    findBySubtype(type, subtype) {
        return this.getAllObjects().find((object) => object.type === type && object.params.SUBTYP === subtype);
    }

    replaceObjects(type, reportedObjects) {
        const objects = reportedObjects
            .filter(({ params }) => (readValue(params, 'OBJTYP') ?? type) === type)
            .map((reportedObject) => createObject(type, reportedObject))
            .filter((object) => hasValues(object) && !isUnusedInternalCircuit(object))
            .slice(0, OBJECT_TYPES[type].maxCount);
        this.getObjects(type).forEach(({ id }) => this.#objectsById.delete(id));
        objects.forEach((object) => this.#objectsById.set(object.id, object));
    }

    /** Merges pushed values key by key, ignoring unknown ids and keys. Returns whether any value changed. */
    mergeUpdates(updates) {
        let hasChanged = false;
        for (const { id, params } of updates) {
            const object = this.#objectsById.get(id);
            const updatedKeys = object ? OBJECT_TYPES[object.type].keys.filter((key) => key in params) : [];
            for (const key of updatedKeys) {
                const value = readValue(params, key);
                hasChanged ||= value !== object.params[key];
                object.params[key] = value;
            }
        }
        return hasChanged;
    }
}
