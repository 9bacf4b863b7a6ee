import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import { StatusMessage } from '../../components/ui/StatusMessage';
import { useAppFonts } from '../../app/useAppFonts';
import { ControlDrawer } from '../panel/ControlDrawer';
import { ControlPanel } from '../panel/ControlPanel';
import { useDeviceStore } from '../runtime/deviceStore';
import { useLaunchStore } from '../runtime/launchStore';
import { DeviceScreen } from './DeviceScreen';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** The bezel is a ring, which takes no layout space, so the screen measures exactly 390 by 844. */
const PHONE_FRAME_CLASSES =
    'h-full max-h-[844px] w-[390px] overflow-hidden rounded-[46px] ring-1 ring-raised ring-offset-[7px] ring-offset-surface';

export function PreviewPage() {
    const hasPhoneFrame = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
    const showsSystemBars = useDeviceStore((state) => state.showsSystemBars);
    const isWaitingForTabLock = useLaunchStore((state) => state.isWaitingForTabLock);
    const areFontsReady = useAppFonts();

    if (!areFontsReady) return null;
    if (isWaitingForTabLock) {
        return (
            <View role="main" className="flex-1 px-screenMargin">
                <StatusMessage
                    icon="browsers-outline"
                    color="accentText"
                    title="Soonbox is open in another tab"
                    description="Only one tab can use the database. Close the other tab and this one starts by itself."
                />
            </View>
        );
    }
    return (
        <View className={clsx('flex-1 flex-row', hasPhoneFrame && 'items-center justify-center gap-12 px-8 py-5')}>
            <View role="main" className={hasPhoneFrame ? PHONE_FRAME_CLASSES : 'flex-1'}>
                <DeviceScreen showsSystemBars={hasPhoneFrame || showsSystemBars} />
            </View>
            {hasPhoneFrame ? (
                <View role="complementary" className="h-full max-h-[844px] max-w-[700px] flex-1">
                    <ControlPanel />
                </View>
            ) : (
                <ControlDrawer />
            )}
        </View>
    );
}
