const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
    'providers',
    'navigation',
    'screens',
    'containers',
    'store',
    'sync',
    'operations',
    'storage',
    'services',
    'recognition',
    'templates',
    'domain',
];
const PURE_LAYERS = ['recognition', 'templates', 'domain'];
const PRESENTATION_DIRECTORIES = ['components', 'theme', 'assets', 'types'];

function allowImports(directory, allowedDirectories) {
    const except = [directory, ...allowedDirectories].map((name) => `./${name}`);

    return { target: `./src/${directory}`, from: './src', except };
}

const layerZones = LAYERS.map((layer, index) => {
    const isUserInterface = index <= LAYERS.indexOf('containers');

    return allowImports(layer, [...LAYERS.slice(index + 1), ...(isUserInterface ? PRESENTATION_DIRECTORIES : [])]);
});

const importZones = [
    ...layerZones,
    allowImports('components', ['theme', 'assets', 'domain']),
    allowImports('theme', []),
    allowImports('adapters', ['services', 'domain']),
    { target: './src/App.tsx', from: './src/adapters' },
    { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
    { target: './src/!(adapters)/**', from: './modules/**' },
];

module.exports = defineConfig([
    globalIgnores(['build', 'ios', 'android', 'dev/public', '**/.expo', 'test-results']),
    expoConfig,
    {
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            eqeqeq: 'error',
            'import/no-restricted-paths': ['error', { zones: importZones }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            'padding-line-between-statements': [
                'error',
                { blankLine: 'always', prev: ['const', 'let', 'block-like'], next: '*' },
                { blankLine: 'always', prev: '*', next: 'block-like' },
                { blankLine: 'any', prev: ['const', 'let'], next: ['const', 'let'] },
                { blankLine: 'any', prev: ['case', 'default'], next: ['case', 'default'] },
            ],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        rules: {
            'no-console': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/ban-ts-comment': 'error',
        },
    },
    {
        files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'typeorm'] },
            ],
        },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
