import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Expo Router's test library forces Reanimated's mock, which lacks a hook that the reorderable list needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-brightness', () => ({
    isAvailableAsync: async () => true,
    getBrightnessAsync: async () => 0.8,
    setBrightnessAsync: jest.fn(async () => {}),
    restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-network', () => ({
    useNetworkState: () => ({ isConnected: true }),
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-screen-orientation', () => ({
    ...jest.requireActual('expo-screen-orientation'),
    lockAsync: jest.fn(async () => {}),
}));
