import { use } from 'react';

let screens = null;
let pendingImport = null;

function importScreens() {
    pendingImport ??= import('./deferredScreens').then((importedScreens) => {
        screens = importedScreens;
        return importedScreens;
    });
    return pendingImport;
}

/** Fetches the chunk ahead of need, so that the screens open at once and also after the network is lost. */
export function preloadDeferredScreens() {
    importScreens().catch(() => {
        pendingImport = null;
    });
}

/** Unlike `React.lazy`, this does not suspend on its first render when the chunk is already loaded. */
function deferScreen(name) {
    return function DeferredScreen(props) {
        const Screen = (screens ?? use(importScreens()))[name];
        return <Screen {...props} />;
    };
}

export const AccountScreen = deferScreen('AccountScreen');
export const ActivityScreen = deferScreen('ActivityScreen');
export const AddSystemScreen = deferScreen('AddSystemScreen');
export const FavouritesScreen = deferScreen('FavouritesScreen');
export const ForgotPinForm = deferScreen('ForgotPinForm');
export const GuestsScreen = deferScreen('GuestsScreen');
export const ScenesScreen = deferScreen('ScenesScreen');
export const SettingsScreen = deferScreen('SettingsScreen');
export const SignInScreen = deferScreen('SignInScreen');
export const SmartHeatScreen = deferScreen('SmartHeatScreen');
export const SystemLinkScreen = deferScreen('SystemLinkScreen');
