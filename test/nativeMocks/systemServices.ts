import { randomUUID } from 'node:crypto';
import appConfig from '../../app.json';
import { createMockState, createNativeModule } from './nativeModule';
import { IS_ANDROID } from './platform';

export const systemCalendar = createMockState(() => ({ uses24hourClock: true, timeZone: 'UTC' }));

const CANCELED_PICKER_RESULT = { canceled: true, assets: null };

/** The native modules that hand a call to the system and keep no state that the app reads back. */
export const systemServiceModules = {
    CaptureActivity: IS_ANDROID ? { finishActivity: jest.fn(), setSaveInProgress: jest.fn() } : undefined,
    ExponentConstants: { executionEnvironment: 'bare', manifest: appConfig.expo },
    ExponentImagePicker: { launchImageLibraryAsync: jest.fn(async (): Promise<object> => CANCELED_PICKER_RESULT) },
    ExpoApplication: {},
    ExpoAsset: {},
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoDocumentPicker: { getDocumentAsync: jest.fn(async (): Promise<object> => CANCELED_PICKER_RESULT) },
    ExpoHaptics: { impactAsync: jest.fn(async () => {}), performHapticsAsync: jest.fn(async () => {}) },
    ExpoIntentLauncher: { startActivity: jest.fn(async () => ({ resultCode: 0 })) },
    ExpoLocalization: createNativeModule({ getCalendars: () => [{ ...systemCalendar }] }),
    ExpoSharing: { shareAsync: jest.fn(async (_uri: string, _options: object) => {}) },
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() },
};
