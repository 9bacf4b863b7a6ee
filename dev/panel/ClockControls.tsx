import dayjs from 'dayjs';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { GroupedList } from '../../components/ui/GroupedList';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { formatTimeOfDay } from '../../utils/timeLabels';
import { useDeviceStore } from '../runtime/deviceStore';
import { useDeviceTime } from '../runtime/useDeviceTime';
import { PanelButton } from './PanelButton';
import { ToggleRow } from './ToggleRow';

const CLOCK_STEPS = [
    { label: '+10 min', durationMs: 10 * MINUTE_MS },
    { label: '+1 h', durationMs: HOUR_MS },
    { label: '+6 h', durationMs: 6 * HOUR_MS },
    { label: '+1 d', durationMs: DAY_MS },
    { label: '+8 d', durationMs: 8 * DAY_MS },
];

export function ClockControls() {
    const time = useDeviceTime();
    const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);

    return (
        <GroupedList>
            <View className="gap-2 p-3">
                <AppText variant="heading" className="px-0.5">
                    {formatTimeOfDay(time, uses24HourClock)}
                    <AppText color="subtle" className="ml-2.5">
                        {dayjs(time).format('ddd, MMMM D')}
                    </AppText>
                </AppText>
                <View className="flex-row gap-1.5">
                    {CLOCK_STEPS.map(({ label, durationMs }) => (
                        <PanelButton
                            key={label}
                            label={label}
                            onPress={() => window.devControls.advanceClock(durationMs)}
                        />
                    ))}
                </View>
            </View>
            <ToggleRow
                icon="time-outline"
                color="cyan"
                label="24 h format"
                isChecked={uses24HourClock}
                onChange={(isChecked) => window.devControls.setDeviceOptions({ uses24HourClock: isChecked })}
            />
        </GroupedList>
    );
}
