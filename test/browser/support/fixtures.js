import { test as baseTest, expect } from '@playwright/test';
import { startTestStack } from '../../support/testStack.js';
import { unlockKiosk } from './actions.js';
import { createStorageState, VIEWPORTS } from './devices.js';

const EXPECTED_CONSOLE_MESSAGES = [
    // Chromium logs each refused request and failed socket, which tests cause on purpose.
    /^Failed to load resource: (net::|the server responded with a status of 4(00|01|02|09|29))/,
    /^WebSocket connection to/,
    // A list that is being refetched as its pool system is removed.
    /^Failed to load resource: .* 404 .*controllerId=/,
    // Paper's Snackbar requests the native animation driver on every platform.
    /useNativeDriver/,
];

function collectConsoleProblems(page, problems) {
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
            problems.push(`${message.text()} (${message.location().url})`);
        }
    });
}

export const test = baseTest.extend({
    webDirectory: [process.env.TEST_WEB_DIRECTORY, { scope: 'worker' }],

    workerStack: [
        async ({ webDirectory }, provide) => {
            const stack = await startTestStack({ webDirectory });
            await provide(stack);
            await stack.stop();
        },
        { scope: 'worker' },
    ],

    async stack({ workerStack }, provide) {
        await provide(workerStack);
        await workerStack.reset();
    },

    expectedConsoleMessages: [[], { option: true }],

    /**
     * `openDevice(deviceMode, options)` opens the app in a new browser context, signed in if `options.token` is set.
     * The test fails if a page logs an unexpected error or warning.
     */
    async openDevice({ browser, stack, expectedConsoleMessages }, provide) {
        const contexts = [];
        const consoleProblems = [];
        await provide(
            async (
                deviceMode,
                { token, kioskId = null, origin = stack.url, path = '/', beforeLoad, ...contextOptions } = {},
            ) => {
                const storageState = token && createStorageState(origin, { deviceMode, token, kioskId });
                const context = await browser.newContext({
                    baseURL: origin,
                    viewport: VIEWPORTS[deviceMode][0],
                    storageState,
                    ...contextOptions,
                });
                contexts.push(context);
                const page = await context.newPage();
                collectConsoleProblems(page, consoleProblems);
                await beforeLoad?.(page);
                await page.goto(path);
                return page;
            },
        );
        await Promise.all(contexts.map((context) => context.close()));
        const expectedPatterns = [...EXPECTED_CONSOLE_MESSAGES, ...expectedConsoleMessages];
        expect(consoleProblems.filter((text) => !expectedPatterns.some((pattern) => pattern.test(text)))).toEqual([]);
    },

    poolOptions: [{}, { option: true }],

    household: async ({ stack, poolOptions }, provide) => provide(await stack.createHousehold(poolOptions)),

    /** `openKiosk(options)` opens the household's linked kiosk on its lock screen. */
    openKiosk: ({ household: { kiosk }, openDevice }, provide) =>
        provide((options) => openDevice('kiosk', { token: kiosk.token, kioskId: kiosk.id, ...options })),

    /** The household's kiosk, unlocked by the owner. */
    async panel({ openKiosk }, provide) {
        const page = await openKiosk();
        await unlockKiosk(page);
        await provide(page);
    },

    phone: async ({ household, openDevice }, provide) =>
        provide(await openDevice('phone', { token: household.owner.token })),
});

export { expect };
