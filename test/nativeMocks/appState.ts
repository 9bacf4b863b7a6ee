import { createMockState, createNativeModule } from './nativeModule';

const appStateEvents = createNativeModule({});

/** Replaces React Native's AppState. */
export const appState = createMockState(() => ({
    currentState: 'active',
    addEventListener: appStateEvents.addListener,
}));

export function setAppState(state: 'active' | 'inactive' | 'background'): void {
    appState.currentState = state;
    appStateEvents.emit('change', state);
}
