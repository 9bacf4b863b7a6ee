// Set on the parent process so that every worker inherits it.
process.env.TZ = 'UTC';

const ESM_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@shopify/flash-list',
    'nativewind',
    'normalize-url',
    'pretty-bytes',
    'standard-navigation',
];

const sharedConfig = {
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
    transformIgnorePatterns: [
        `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

/** Rules, services and build configuration: no React Native module is loaded. */
const nodeProject = {
    ...sharedConfig,
    displayName: 'node',
    testMatch: ['<rootDir>/{dev,plugins,services,store,test,utils}/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/adapters/'],
    transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

/**
 * Screens, adapters and the phone entry point, on the native component tree of `platform`.
 * A file named `*.android.test.tsx` or `*.ios.test.tsx` runs only for that platform.
 */
function createPlatformProject(platform) {
    const otherPlatform = platform === 'ios' ? 'android' : 'ios';
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/adapters/**/*.test.ts', '<rootDir>/index.test.ts'],
        testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.tsx$`],
        setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/viewLibraryMocks.ts'],
        moduleNameMapper: {
            '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
            '^react-native-gesture-handler/jest-utils$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
        },
    };
}

module.exports = {
    projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
    testTimeout: 60_000,
    // A worker with a large heap needs more than the default 500 ms to exit on a slow machine.
    workerGracefulExitTimeout: 10_000,
};
