import { AppError } from '../../../../common/AppError.js';
import { isMenuHeader } from '../panel/displayPages.js';
import { pressAndWatch } from './keyPresses.js';

const MAX_HEADER_COUNT = 8;
const MAX_ITEM_COUNT = 16;
const MAX_PRESS_COUNT = 400;
const MAX_BLANK_READINGS = 12;
const MAX_EXIT_ATTEMPTS = 2;
/** These Settings items come after every heater item. */
const LATER_ITEM_PATTERN = /Speed|Chlorinat|Set Day/;

export function createInterruptionError(panel) {
    return new AppError(panel.isInService ? 'service_mode' : 'controller_busy');
}

/** Moves through the panel's menus for one walk, deciding each press by the text on screen. */
export class MenuNavigator {
    #operation;
    #panel;
    /** The labels passed so far in the Settings menu, starting with its header. */
    #labels = [];
    #hasOpenedMenu;
    #pressCount = 0;
    /** Consecutive unanswered presses, by key. */
    #unansweredCounts = {};
    /** True if a press had no visible effect: it was lost, or its screen is late. */
    #mayHavePendingPress;

    constructor(operation, { isResuming }) {
        this.#operation = operation;
        this.#panel = operation.panel;
        this.#hasOpenedMenu = isResuming;
        this.#mayHavePendingPress = isResuming || operation.panel.unansweredPressCount > 0;
    }

    get mayHavePendingPress() {
        return this.#mayHavePendingPress;
    }

    /** Runs `task` without the command's signal, for steps that are unsafe to abandon. */
    async runToCompletion(task) {
        const operation = this.#operation;
        operation.signal?.throwIfAborted();
        this.#operation = { ...operation, signal: undefined };
        await task();
        this.#operation = operation;
    }

    async pressKey(key, { isAnswered, beforePress }) {
        const { keypad, timing, extendDeadline } = this.#operation;
        const unansweredCount = this.#unansweredCounts[key] ?? 0;
        if (this.#pressCount === MAX_PRESS_COUNT || unansweredCount >= timing.maxMenuKeyPresses) {
            throw new AppError('controller_timeout');
        }
        this.#pressCount += 1;
        const wasAnswered = await pressAndWatch(this.#operation, {
            key,
            readPanel: keypad.readScreen,
            timeoutMs: timing.menuKeyTimeoutMs,
            isAnswered: () => isAnswered(this.#panel.page),
            beforePress,
        });
        this.#unansweredCounts[key] = wasAnswered ? 0 : unansweredCount + 1;
        this.#mayHavePendingPress ||= !wasAnswered;
        this.#hasOpenedMenu ||= wasAnswered;
        if (this.#hasOpenedMenu) {
            extendDeadline();
        }
    }

    async openSettings() {
        await this.#openHeader('Settings');
        this.#labels = [this.#panel.page.label];
    }

    /** Returns every heater item. The Settings header must be on screen. */
    async readHeaterItems() {
        const itemsByLabel = new Map();
        let mayHaveMoreItems = true;
        while (mayHaveMoreItems) {
            mayHaveMoreItems = await this.#moveToNextItem();
            const { type, label } = this.#panel.page;
            // A late Right could have skipped an item.
            await this.#flushPendingPresses(label);
            if (type === 'heaterItem') {
                itemsByLabel.set(label, await this.readItem(label));
            }
        }
        return [...itemsByLabel.values()];
    }

    /** Moves to the heater item `label` and returns it. */
    async openItem(label) {
        while (this.#panel.page.label !== label) {
            const targetIndex = this.#labels.indexOf(label);
            if (targetIndex !== -1 && targetIndex < this.#labels.indexOf(this.#panel.page.label)) {
                await this.#moveToPreviousItem();
            } else if (!(await this.#moveToNextItem())) {
                // The panel has been reconfigured, so the cached list of items is wrong.
                this.#panel.memory.updateValues({ heaterItemsReadAt: null });
                throw new AppError('controller_refused');
            }
        }
        return this.readItem(label);
    }

    /** Returns the item on screen once its blinking value shows. Any other page means that someone has intervened. */
    async readItem(label) {
        for (let readingCount = 0; readingCount < MAX_BLANK_READINGS; readingCount += 1) {
            this.#assertLabel(label);
            if (this.#panel.page.item) {
                return this.#panel.page.item;
            }
            await this.#operation.keypad.readScreen();
        }
        throw new AppError('controller_refused');
    }

    /** Returns the item on screen once no earlier press can still change it. */
    async readSettledItem(label) {
        await this.#flushPendingPresses(label);
        return this.readItem(label);
    }

    /**
     * The panel handles keys in order, so once a Left and then a single Right have both shown on screen, every earlier
     * press has either taken effect or been lost. No timeout could prove that.
     */
    async #flushPendingPresses(label) {
        while (this.#mayHavePendingPress) {
            this.#assertLabel(label);
            await this.#moveToPreviousItem();
            this.#mayHavePendingPress = false;
            await this.#moveToAnotherPage('right');
        }
    }

    #assertLabel(label) {
        if (this.#panel.page.label !== label) {
            throw createInterruptionError(this.#panel);
        }
    }

    /** Returns to the idle display, also after the command has been aborted or has used up its presses. */
    async leaveMenu() {
        this.#operation = { ...this.#operation, signal: undefined };
        this.#pressCount = 0;
        this.#unansweredCounts = {};
        await this.#operation.keypad.readScreen();
        let isMenuOpen = this.#hasOpenedMenu ? !this.#panel.page.idleId : this.#panel.page.isMenu;
        for (let attemptCount = 0; isMenuOpen && attemptCount < MAX_EXIT_ATTEMPTS; attemptCount += 1) {
            await this.#openHeader('Default');
            await this.#moveToAnotherPage('right');
            isMenuOpen = this.#panel.page.isMenu;
        }
        if (!isMenuOpen) {
            this.#panel.memory.updateValues({ menuOpenedAt: null });
        }
    }

    async #pressUntil(key, isAnswered) {
        while (!isAnswered(this.#panel.page)) {
            await this.pressKey(key, { isAnswered });
        }
    }

    async #openHeader(menuName) {
        for (let headerCount = 0; !isMenuHeader(this.#panel.page, menuName); headerCount += 1) {
            if (headerCount === MAX_HEADER_COUNT) {
                throw new AppError('controller_refused');
            }
            const { label } = this.#panel.page;
            await this.#pressUntil('menu', (page) => page.type === 'menuHeader' && page.label !== label);
        }
    }

    #moveToAnotherPage(key) {
        const { label } = this.#panel.page;
        return this.#pressUntil(key, (page) => page.label !== label);
    }

    async #moveToPreviousItem() {
        const previousLabel = this.#labels.at(this.#labels.indexOf(this.#panel.page.label) - 1);
        await this.#moveToAnotherPage('left');
        this.#assertLabel(previousLabel);
    }

    /** Returns false once no heater item can follow. */
    async #moveToNextItem() {
        await this.#moveToAnotherPage('right');
        const { page } = this.#panel;
        if (isMenuHeader(page, 'Settings')) {
            return false;
        }
        if (page.idleId || !['heaterItem', 'other'].includes(page.type)) {
            throw createInterruptionError(this.#panel);
        }
        if (!this.#labels.includes(page.label)) {
            this.#labels.push(page.label);
        }
        return !LATER_ITEM_PATTERN.test(page.label) && this.#labels.length <= MAX_ITEM_COUNT;
    }
}
