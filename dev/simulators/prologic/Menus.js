const OTHER_SETTINGS = [
    ['Super Chlorinate', 'Off'],
    ['Spa Chlorinator', '3%'],
    ['Pool Chlorinator', '50%'],
    ['Set Day and Time', 'Wednesday  2:26P'],
    ['Set Day and Time', 'Wednesday  2:26P'],
    ['Set Day and Time', 'Wednesday  2:26P'],
    ['Display Light', 'On for 60 sec'],
    ['Beeper', 'Enabled'],
];

function buildMenus(heaterItems, { hasMaintenanceMenu }) {
    const toItems = (rows) => rows.map(([label, value]) => ({ label, value }));
    return [
        { header: ['Settings', 'Menu'], items: [...heaterItems, ...toItems(OTHER_SETTINGS)] },
        ...(hasMaintenanceMenu
            ? [{ header: ['Maintenance', 'Menu'], items: toItems([['pH Calibration', 'Wizard']]) }]
            : []),
        { header: ['Timers', 'Menu'], items: toItems([['Filter T1-all', '8:00A to 4:00P']]) },
        {
            header: ['Diagnostic', 'Menu'],
            items: toItems([
                ['Cell Temp Sensor', '77°F'],
                ['Water Sensor', '76°F'],
            ]),
        },
        { header: ['Configuration', 'Menu-Locked'], items: [] },
        { header: ['Default', 'Menu'], items: [], isExit: true },
    ];
}

/** The position in the panel's menus. */
export class Menus {
    #heaters;
    #options;
    #menuIndex = -1;
    /** 0 is the header; items start at 1. */
    #position = 0;
    #closeTimer = null;

    constructor(heaters, options) {
        this.#heaters = heaters;
        this.#options = options;
    }

    get #menus() {
        return buildMenus(this.#heaters.items, this.#options);
    }

    get isOpen() {
        return this.#menuIndex !== -1;
    }

    get header() {
        return this.#menus[this.#menuIndex]?.header;
    }

    /** The selected item, or undefined at a header and while closed. */
    get item() {
        return this.#menus[this.#menuIndex]?.items[this.#position - 1];
    }

    openNextMenu() {
        this.#menuIndex = (this.#menuIndex + 1) % this.#menus.length;
        this.#position = 0;
    }

    moveSelection(direction) {
        const menu = this.#menus[this.#menuIndex];
        if (menu?.isExit) {
            this.closeMenu();
        } else if (menu) {
            const positionCount = menu.items.length + 1;
            this.#position = (this.#position + direction + positionCount) % positionCount;
        }
    }

    restartTimeout() {
        clearTimeout(this.#closeTimer);
        this.#closeTimer = setTimeout(() => this.closeMenu(), this.#options.menuTimeoutMs).unref();
    }

    closeMenu() {
        this.#menuIndex = -1;
    }
}
