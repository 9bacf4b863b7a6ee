/**
 * Replaces the Kotlin and Swift side of the libraries, so that their real JavaScript runs in tests.
 * Import this file before any module that loads React Native or Expo.
 */
import { appState } from './appState';
import { clipboardModules } from './clipboard';
import { blobUtil, sqlite } from './database';
import { fileSystemModules } from './fileSystem';
import { imageManipulatorModules } from './imageManipulator';
import { linking, linkingModules } from './linking';
import { removeNativeListeners } from './nativeModule';
import { notificationCenterModules } from './notificationCenter';
import { notificationResponseModules } from './notificationResponses';
import { shareIntentModules } from './shareIntent';
import { systemServiceModules } from './systemServices';
import { taskManagerModules } from './taskManager';

export * from './appState';
export * from './clipboard';
export * from './database';
export * from './fileSystem';
export * from './imageManipulator';
export * from './linking';
export * from './nativeModule';
export * from './notificationCenter';
export * from './notificationResponses';
export * from './platform';
export * from './shareIntent';
export * from './systemServices';
export * from './taskManager';

export const nativeModules = {
    ...clipboardModules,
    ...fileSystemModules,
    ...imageManipulatorModules,
    ...linkingModules,
    ...notificationCenterModules,
    ...notificationResponseModules,
    ...shareIntentModules,
    ...systemServiceModules,
    ...taskManagerModules,
};

function requireOptionalNativeModule(moduleName: keyof typeof nativeModules) {
    return nativeModules[moduleName] ?? null;
}

function requireNativeModule(moduleName: keyof typeof nativeModules) {
    const nativeModule = requireOptionalNativeModule(moduleName);
    if (!nativeModule) throw new Error(`moduleName ${moduleName} has no mock on this platform`);
    return nativeModule;
}

// jest-expo has already loaded its own mock of expo-modules-core, in which the libraries behave as in Expo Go.
jest.resetModules();
jest.doMock('expo-modules-core', () => ({
    ...jest.requireActual('expo-modules-core'),
    requireNativeModule,
    requireOptionalNativeModule,
}));
jest.doMock('expo-sqlite', () => sqlite);
jest.doMock('react-native-blob-util', () => blobUtil);
jest.doMock('react-native/Libraries/AppState/AppState', () => ({ default: appState }));
jest.doMock('react-native/Libraries/Linking/Linking', () => ({ default: linking }));

afterEach(() => {
    removeNativeListeners();
    jest.clearAllMocks();
    jest.restoreAllMocks();
});
