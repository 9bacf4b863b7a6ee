import { create } from 'zustand';
import type { AppDependencies } from '../../app/appDependencies';
import type { OutgoingContent } from '../fakes/fakeOutgoingShare';

/** 'capture' is Android's translucent activity over the sending app. */
export type ActivityName = 'main' | 'sendingApp' | 'capture';

interface LaunchState {
    /** Null while the app is not running. */
    dependencies: AppDependencies | null;
    isWaitingForTabLock: boolean;
    isSplashScreenVisible: boolean;
    topActivity: ActivityName;
    /** The content of the open system share sheet. */
    outgoingContent: OutgoingContent | null;
    isNotificationSettingsOpen: boolean;
    /** When not null, replaces the browser's clipboard. */
    clipboardText: string | null;
}

/** The state of the preview that ends with each launch of the app. */
export const useLaunchStore = create<LaunchState>(() => ({
    dependencies: null,
    isWaitingForTabLock: false,
    isSplashScreenVisible: true,
    topActivity: 'main',
    outgoingContent: null,
    isNotificationSettingsOpen: false,
    clipboardText: null,
}));
