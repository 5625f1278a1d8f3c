import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const ENVIRONMENT_PATH = '<rootDir>/test/app/support/environment.js';
const ES_MODULE_PACKAGES = ['lucide-react-native', 'i18n-js', 'make-plural'];

// Keeps Node's fetch, which axios sends through. Expo's own fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Responses arrive in real time, so `waitFor` must not fast-forward the app's clock to its timeouts.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

function createProject(platform, preset) {
    const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
    const babelTransform = [transformer, { caller: { ...caller, engine: 'hermes' } }];
    return {
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/test/app'],
        testEnvironment: ENVIRONMENT_PATH,
        setupFiles: ['<rootDir>/test/app/support/nativeMocks.js'],
        setupFilesAfterEnv: ['<rootDir>/test/app/support/failOnConsole.js'],
        clearMocks: true,
        fakeTimers: { advanceTimers: 10, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
        transform: { [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
        transformIgnorePatterns: [
            ...preset.transformIgnorePatterns.map((pattern) =>
                pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
            ),
            // Already CommonJS, and a large part of a cold start if compiled again.
            '/react-native-(paper|svg|screens|gesture-handler)/lib/commonjs/.+\\.js$',
            ENVIRONMENT_PATH,
        ],
    };
}

export default {
    projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
    maxWorkers: 2,
    // On a cold cache, a file's first test also compiles the app.
    testTimeout: 180_000,
};
