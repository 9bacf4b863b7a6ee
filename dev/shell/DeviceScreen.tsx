import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '../../app/AppRoot';
import { CaptureRoot } from '../../app/CaptureRoot';
import { PermissionControls } from '../panel/PermissionControls';
import { useLaunchStore } from '../runtime/launchStore';
import { SendingApp } from './SendingApp';
import { SplashScreenImage } from './SplashScreenImage';
import { SYSTEM_BAR_INSETS, SystemBars } from './SystemBars';
import { SystemShareSheet } from './SystemShareSheet';
import { SystemSheet } from './SystemSheet';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface DeviceScreenProps {
    showsSystemBars: boolean;
}

/** Everything on the simulated display, from back to front. */
export function DeviceScreen({ showsSystemBars }: DeviceScreenProps) {
    const { dependencies, isSplashScreenVisible, topActivity, outgoingContent, isNotificationSettingsOpen } =
        useLaunchStore();
    const [frame, setFrame] = useState({ x: 0, y: 0, width: 0, height: 0 });
    const isMainOnTop = topActivity === 'main';

    return (
        <View
            testID="device-screen"
            className="flex-1 overflow-hidden bg-background"
            onLayout={(event) => setFrame(event.nativeEvent.layout)}
        >
            <SafeAreaFrameContext value={frame}>
                <SafeAreaInsetsContext value={showsSystemBars ? SYSTEM_BAR_INSETS : ZERO_INSETS}>
                    <div
                        className={clsx('absolute inset-0 flex', !isMainOnTop && 'invisible')}
                        inert={outgoingContent !== null || isNotificationSettingsOpen}
                    >
                        {dependencies && <AppRoot dependencies={dependencies} />}
                    </div>
                    {isSplashScreenVisible && <SplashScreenImage />}
                    {!isMainOnTop && <SendingApp isCovered={topActivity === 'capture'} />}
                    {dependencies && topActivity === 'capture' && <CaptureRoot dependencies={dependencies} />}
                    {outgoingContent && <SystemShareSheet content={outgoingContent} />}
                    {isNotificationSettingsOpen && (
                        <SystemSheet
                            title="Soonbox permissions"
                            onClose={() => useLaunchStore.setState({ isNotificationSettingsOpen: false })}
                        >
                            <PermissionControls />
                        </SystemSheet>
                    )}
                    {showsSystemBars && <SystemBars />}
                </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
        </View>
    );
}
