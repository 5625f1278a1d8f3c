export const VIEWPORTS = {
    kiosk: [
        { width: 1024, height: 600 },
        { width: 1024, height: 768 },
        { width: 1280, height: 800 },
        { width: 1366, height: 1024 },
    ],
    phone: [
        { width: 360, height: 640 },
        { width: 430, height: 932 },
    ],
};

/** Returns the Playwright storage state of a signed-in device. `session` is `{ deviceMode, token, kioskId? }`. */
export function createStorageState(origin, session) {
    const value = JSON.stringify({ state: session, version: 0 });
    return { cookies: [], origins: [{ origin, localStorage: [{ name: 'lanai.session', value }] }] };
}
