import type { Clock } from '../../services/interfaces/deviceAdapters';
import { createEventEmitter } from '../../utils/eventEmitter';

export interface FakeClock extends Clock {
    /** Moves the time by `durationMs`, which may be negative, and emits a tick. */
    advanceClock(durationMs: number): void;
    emitTick(): void;
}

/** The time is `getBaseTime()` plus every advance, so a constant base time gives a frozen clock. */
export function createFakeClock(getBaseTime: () => number): FakeClock {
    const ticks = createEventEmitter();
    let offsetMs = 0;

    return {
        getCurrentTime: () => getBaseTime() + offsetMs,
        subscribeToTicks: ticks.subscribe,
        emitTick: ticks.emit,
        advanceClock(durationMs) {
            offsetMs += durationMs;
            ticks.emit();
        },
    };
}
