import dayjs from 'dayjs';
import { View } from 'react-native';

import { AppIcon } from '../../components/ui/AppIcon';
import { AppText } from '../../components/ui/AppText';
import { useDeviceStore } from '../runtime/deviceStore';
import { useLaunchStore } from '../runtime/launchStore';
import { useDeviceTime } from '../runtime/useDeviceTime';

export const SYSTEM_BAR_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The status bar and the home indicator, drawn over the screen. */
export function SystemBars() {
    const time = useDeviceTime();
    const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
    const color = useLaunchStore((state) => (state.topActivity === 'sendingApp' ? 'background' : 'foreground'));

    return (
        <View className="pointer-events-none absolute inset-0 justify-between" aria-hidden>
            <View className="flex-row items-center gap-1.5 px-8 pt-2" style={{ height: SYSTEM_BAR_INSETS.top }}>
                <AppText variant="title" color={color} className="flex-1">
                    {dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h:mm')}
                </AppText>
                <AppIcon name="cellular" size={16} color={color} />
                <AppIcon name="battery-full" size={23} color={color} />
            </View>
            <View className="mb-2 h-[5px] w-[134px] self-center rounded-pill bg-subtle" />
        </View>
    );
}
