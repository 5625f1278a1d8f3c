import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// These stop Chromium from contacting anything but the page under test.
const LAUNCH_FLAGS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
    '--disable-quic',
];
// The omnibox popups start a renderer for each context, which costs a third of a test's CPU time. This list replaces
// Playwright's own, so it repeats the entries that prevent network requests or that automation relies on.
const DISABLED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'DestroyProfileOnBrowserClose',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
];

export function getLaunchOptions() {
    const executablePath =
        process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return { executablePath, args: [...LAUNCH_FLAGS, `--disable-features=${DISABLED_FEATURES.join()}`] };
}
