// The screens that neither the lock screen nor Home needs. The web build loads them as one separate chunk.
export { default as AccountScreen } from './Account/AccountScreen';
export { default as ActivityScreen } from './Activity/ActivityScreen';
export { default as FavouritesScreen } from './Favourites/FavouritesScreen';
export { default as GuestsScreen } from './Guests/GuestsScreen';
export { default as SignInScreen } from './Onboarding/SignInScreen';
export { default as SystemLinkScreen } from './Onboarding/SystemLinkScreen';
export { default as ForgotPinForm } from './PinPad/ForgotPinForm';
export { default as AddSystemScreen } from './PoolSystems/AddSystemScreen';
export { default as ScenesScreen } from './Scenes/ScenesScreen';
export { default as SettingsScreen } from './Settings/SettingsScreen';
export { default as SmartHeatScreen } from './SmartHeat/SmartHeatScreen';
