import { nativeModules, setAppState } from '../../test/nativeMocks';
import { createExpoAppLifecycle } from './expoAppLifecycle';

it.each([
    { state: 'active', expected: true },
    { state: 'inactive', expected: true },
    { state: 'background', expected: false },
] as const)('reports isInForeground $expected in state $state', ({ state, expected }) => {
    setAppState(state);

    expect(createExpoAppLifecycle().isInForeground()).toBe(expected);
});

it('reports leaving and returning once each', () => {
    const listener = jest.fn();
    createExpoAppLifecycle().subscribeToForegroundChanges(listener);

    setAppState('inactive');
    setAppState('background');
    setAppState('active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing for the inactive state of a system prompt', () => {
    const listener = jest.fn();
    createExpoAppLifecycle().subscribeToForegroundChanges(listener);

    setAppState('inactive');
    setAppState('active');

    expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createExpoAppLifecycle().subscribeToForegroundChanges(listener);

    unsubscribe();
    setAppState('background');

    expect(listener).not.toHaveBeenCalled();
});

it('prevents the splash screen from hiding on the first render', () => {
    createExpoAppLifecycle();

    expect(nativeModules.ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('hides the splash screen on request', () => {
    createExpoAppLifecycle().hideSplashScreen();

    expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('reloads the runtime', async () => {
    const reloadAppAsync = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();

    await createExpoAppLifecycle().reloadRuntime();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
