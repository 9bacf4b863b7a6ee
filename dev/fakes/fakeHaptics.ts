import type { HapticFeedback } from '../../services/interfaces/deviceAdapters';

export interface FakeHaptics extends HapticFeedback {
    tickCount: number;
}

export function createFakeHaptics(): FakeHaptics {
    const haptics: FakeHaptics = {
        tickCount: 0,
        playTick() {
            haptics.tickCount += 1;
        },
    };
    return haptics;
}
