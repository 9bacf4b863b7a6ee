import { createStore } from 'zustand';

import type { TimeContext } from '../utils/timeLabels';

interface TimeState extends TimeContext {
    refreshTime(): void;
}

/** Holds one reading of the clock for all labels, so that a tick renders only those whose text changed. */
export function createTimeStore(readTimeContext: () => TimeContext) {
    return createStore<TimeState>((set) => ({
        ...readTimeContext(),
        refreshTime: () => set(readTimeContext()),
    }));
}
