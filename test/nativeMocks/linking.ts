import { createMockState, createNativeModule } from './nativeModule';

const registry = createMockState(() => ({ latestUrl: null as string | null }));
const linkingEvents = createNativeModule({});

/** Replaces React Native's Linking. */
export const linking = {
    addEventListener: linkingEvents.addListener,
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
};

/** Opens the app with `url`. The URL stays readable, across runtime reloads, until it is cleared. */
export function openAppLink(url: string): void {
    registry.latestUrl = url;
    linkingEvents.emit('url', { url });
}

export const linkingModules = {
    ExpoLinking: createNativeModule({
        getLinkingURL: () => registry.latestUrl,
        clearInitialURL: () => (registry.latestUrl = null),
    }),
};
