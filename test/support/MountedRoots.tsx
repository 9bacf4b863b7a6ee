import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '../../app/appDependencies';
import { AppRoot } from '../../app/AppRoot';
import { CaptureRoot } from '../../app/CaptureRoot';

const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface MountState {
    isAppRootMounted: boolean;
    isCaptureRootMounted: boolean;
}

interface MountedRootsProps {
    dependencies: AppDependencies;
    mountStore: StoreApi<MountState>;
}

/** Renders both roots in one tree, so that `screen` queries whichever is in front. */
export function MountedRoots({ dependencies, mountStore }: MountedRootsProps) {
    const { isAppRootMounted, isCaptureRootMounted } = useStore(mountStore);
    return (
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
            <View aria-hidden={isCaptureRootMounted}>
                {isAppRootMounted && <AppRoot dependencies={dependencies} />}
            </View>
            {isCaptureRootMounted && <CaptureRoot dependencies={dependencies} />}
        </SafeAreaProvider>
    );
}
