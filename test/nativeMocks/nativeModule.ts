import { EventEmitter } from 'node:events';

const emitters: EventEmitter[] = [];

/** Adds the event methods of an Expo native module to `members`. */
export function createNativeModule<Members extends object>(members: Members) {
    const emitter = new EventEmitter();
    emitters.push(emitter);
    return Object.assign(members, {
        // Expo's LegacyEventEmitter uses a module with this property as its own emitter.
        __expo_module_name__: 'Mock',
        addListener(eventName: string, listener: (event: unknown) => void) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
        emit: (eventName: string, event?: unknown) => emitter.emit(eventName, event),
    });
}

/** Disconnects the current JavaScript runtime from every native module. */
export function removeNativeListeners(): void {
    for (const emitter of emitters) emitter.removeAllListeners();
}

/** Returns an object whose properties are reset to `buildInitialState()` before each test. */
export function createMockState<State extends object>(buildInitialState: () => State): State {
    const state = buildInitialState();
    beforeEach(() => {
        Object.assign(state, buildInitialState());
    });
    return state;
}
