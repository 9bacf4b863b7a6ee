import { setAppState } from '../../test/nativeMocks';
import { createExpoAppLifecycle } from './expoAppLifecycle';
import { createSystemClock } from './systemClock';

const clock = createSystemClock(createExpoAppLifecycle());

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-13T09:00:00Z') });
});

afterEach(() => {
    jest.useRealTimers();
});

it('returns the system time', () => {
    expect(clock.getCurrentTime()).toBe(Date.parse('2027-01-13T09:00:00Z'));
});

it('ticks every 5 seconds', () => {
    const listener = jest.fn();
    clock.subscribeToTicks(listener);

    jest.advanceTimersByTime(15_000);

    expect(listener).toHaveBeenCalledTimes(3);
});

it('ticks on return to the foreground', () => {
    const listener = jest.fn();
    clock.subscribeToTicks(listener);

    setAppState('background');
    setAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
});

it('stops ticking after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = clock.subscribeToTicks(listener);

    unsubscribe();
    setAppState('background');
    setAppState('active');
    jest.advanceTimersByTime(15_000);

    expect(listener).not.toHaveBeenCalled();
});
