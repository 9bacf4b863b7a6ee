import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { DeviceFaults, DeviceOptions } from '../controls/devControlsTypes';
import type { FakeNotifierState } from '../fakes/fakeNotifierTypes';

interface DeviceState extends DeviceOptions, DeviceFaults {
    /** False until the first launch has stored the samples. */
    isInstalled: boolean;
    /** Replaces the real time while the clock is frozen. */
    frozenTime: number | null;
    clockOffsetMs: number;
    notifierState: Partial<FakeNotifierState>;
}

/** The state of the simulated device. It is stored in localStorage, synchronously, so it survives a reload. */
export const useDeviceStore = create<DeviceState>()(
    persist(
        (): DeviceState => ({
            platform: 'ios',
            uses24HourClock: true,
            showsSystemBars: false,
            opensUrlsInNewTab: true,
            isDiskFull: false,
            copyDelayMs: 0,
            databaseErrorCode: null,
            failsOpenUrl: false,
            failsRender: false,
            stallsPdfLoad: false,
            isInstalled: false,
            frozenTime: null,
            clockOffsetMs: 0,
            notifierState: {},
        }),
        { name: 'soonbox-preview-device' },
    ),
);

export function getDeviceTime(): number {
    const { frozenTime, clockOffsetMs } = useDeviceStore.getState();
    return (frozenTime ?? Date.now()) + clockOffsetMs;
}
