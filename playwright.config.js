import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
    testDir: 'test/browser',
    globalSetup: './test/browser/support/exportWebBuild.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 3,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
