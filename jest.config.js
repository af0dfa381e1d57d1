const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    'mrz',
    '@noble',
    '@scure',
    'typeorm',
    'webdav',
    'color',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

function createAppProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.tsx'],
        testMatch,
        transformIgnorePatterns,
    };
}

module.exports = {
    // With a cold cache, the first whole-app test also compiles the modules that React Native loads lazily.
    testTimeout: 300_000,
    // The default leaves one core idle, which halves the throughput of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
        {
            displayName: 'node',
            testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
            testMatch: ['<rootDir>/test/**/*.test.ts'],
            testPathIgnorePatterns: ['/test/adapters/'],
            transformIgnorePatterns: ['/node_modules/(?!(mrz|@noble|@scure|expo/virtual))'],
        },
        createAppProject('ios', ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/adapters/**/*.test.ts']),
        createAppProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    ],
};
