import { AppError } from '../../../common/AppError.js';
import { ConnectionError } from '../errors.js';
import { Inventory, OBJECT_TYPES } from './Inventory.js';
import { PanelClient } from './PanelClient.js';
import { buildReadRequest, buildSubscribeRequests, buildWriteRequests } from './requests.js';
import { buildSnapshot, getTempUnit } from './snapshot.js';

/** Keeps the inventory of one connected panel current, and publishes it as snapshots. */
export class PanelConnection {
    #context;
    #client;
    #inventory = new Inventory();
    #inventoryReadAt = 0;
    #subscribedIds = new Set();
    #writtenAtByType = new Map();
    #pendingThemes = new Map();
    /** Null until the first inventory is complete. */
    #tempUnit = null;

    constructor(context) {
        this.#context = context;
        this.#client = new PanelClient(context, (updates) => this.#handlePush(updates));
    }

    async open() {
        await this.#client.open();
        await this.#readInventory();
        this.#tempUnit = getTempUnit(this.#inventory);
        this.#publishSnapshot();
    }

    async poll() {
        if (performance.now() - this.#inventoryReadAt >= this.#context.timing.inventoryIntervalMs) {
            await this.#readInventory();
        } else {
            await this.#readObjects(['SYSTEM', ...this.#getRecentlyWrittenTypes()]);
        }
        this.#publishSnapshot();
    }

    async applyChange({ key, changes }, { signal }) {
        const object = this.#inventory.getObject(key);
        if (!object) {
            throw new AppError('not_found');
        }
        const previousThemeCode = object.params.USE;
        for (const request of buildWriteRequests(this.#inventory, object, changes)) {
            signal.throwIfAborted();
            this.#writtenAtByType.set(object.type, performance.now());
            await this.#client.sendRequest(request);
        }
        if (changes.colorTheme !== undefined) {
            const expiresAt = performance.now() + this.#context.timing.themeSettleMs;
            this.#pendingThemes.set(key, { colorTheme: changes.colorTheme, previousThemeCode, expiresAt });
            this.#publishSnapshot();
        }
    }

    #getRecentlyWrittenTypes() {
        const windowStart = performance.now() - this.#context.timing.readBackWindowMs;
        return [...this.#writtenAtByType].filter(([, writtenAt]) => writtenAt > windowStart).map(([type]) => type);
    }

    async #readInventory() {
        this.#inventoryReadAt = performance.now();
        await this.#readObjects(Object.keys(OBJECT_TYPES));
        if (!this.#context.readOnly) {
            await this.#subscribeToNewObjects();
        }
    }

    async #readObjects(types) {
        for (const type of types) {
            this.#inventory.replaceObjects(type, await this.#client.sendRequest(buildReadRequest(type)));
        }
    }

    async #subscribeToNewObjects() {
        const objects = this.#inventory.getAllObjects();
        for (const request of buildSubscribeRequests(objects.filter(({ id }) => !this.#subscribedIds.has(id)))) {
            await this.#client.sendRequest(request);
        }
        this.#subscribedIds = new Set(objects.map(({ id }) => id));
    }

    #handlePush(updates) {
        const hasChanged = this.#inventory.mergeUpdates(updates);
        if (hasChanged && this.#tempUnit !== null) {
            this.#publishSnapshot();
        }
    }

    #removeSettledThemes() {
        for (const [id, { previousThemeCode, expiresAt }] of this.#pendingThemes) {
            if (this.#inventory.getObject(id)?.params.USE !== previousThemeCode || performance.now() > expiresAt) {
                this.#pendingThemes.delete(id);
            }
        }
    }

    #publishSnapshot() {
        if (getTempUnit(this.#inventory) !== this.#tempUnit) {
            // The stored temperatures may still be in the previous unit. Reconnecting reads all of them again.
            this.#context.failConnection(new ConnectionError('syncing', 'Panel changed its temperature unit'));
            return;
        }
        this.#removeSettledThemes();
        this.#context.publishSnapshot(buildSnapshot(this.#inventory, this.#pendingThemes));
    }
}
