import { createTimeStore } from './timeStore';

it('keeps its reading of the clock until refreshTime is called', () => {
    let timeContext = { now: 1000, uses24HourClock: true };
    const { getState } = createTimeStore(() => timeContext);
    timeContext = { now: 2000, uses24HourClock: false };
    expect(getState()).toMatchObject({ now: 1000, uses24HourClock: true });

    getState().refreshTime();

    expect(getState()).toMatchObject({ now: 2000, uses24HourClock: false });
});
