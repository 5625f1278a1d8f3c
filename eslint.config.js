import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import globals from 'globals';

const APP = ['app', 'components', 'hooks', 'services', 'features', 'constants', 'utils', 'locales'];
const TOOLING = ['dev', 'test', 'bench'];

/** Each entry lists importing directories and the directories that they must not import from. */
const FORBIDDEN_IMPORTS = [
    { target: [...APP, 'common', 'server', 'scripts', 'index.js', 'Root.jsx'], from: TOOLING },
    { target: APP, from: ['server'] },
    { target: ['common', 'server'], from: APP },
    { target: ['common'], from: ['server'] },
    { target: ['app', 'components'], from: ['services'] },
    { target: ['components'], from: ['app'] },
    { target: ['hooks'], from: ['app', 'components'] },
    { target: ['features'], from: ['app', 'components', 'hooks'] },
    { target: ['services'], from: ['app', 'components', 'hooks', 'features'] },
    { target: ['constants', 'utils', 'locales'], from: ['app', 'components', 'hooks', 'features', 'services'] },
    { target: ['server/routes'], from: ['server/models', 'server/equipment', 'server/drivers', 'server/heat'] },
    { target: ['server/services', 'server/live'], from: ['server/routes', 'server/drivers'] },
    { target: ['server/equipment', 'server/live'], from: ['server/routes', 'server/services', 'server/models'] },
    {
        target: ['server/drivers', 'server/heat'],
        from: ['server/routes', 'server/services', 'server/models', 'server/equipment', 'server/live'],
    },
];

export default [
    { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/'] },
    ...expoConfig,
    prettierConfig,
    {
        rules: {
            curly: 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: FORBIDDEN_IMPORTS }],
        },
    },
    {
        files: ['server/**', 'scripts/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
];
