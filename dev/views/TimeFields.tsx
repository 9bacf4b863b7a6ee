import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { NumberStepper } from './NumberStepper';

const MINUTES_PER_DAY = 24 * 60;

/** Each value is the first hour of the period. */
const PERIOD_OPTIONS = [
    { value: 0, label: 'AM' },
    { value: 12, label: 'PM' },
];

interface TimeFieldsProps {
    /** From 0 to 23, whatever `uses24HourClock` is. */
    hour: number;
    minute: number;
    uses24HourClock: boolean;
    onChange: (hour: number, minute: number) => void;
}

export function TimeFields({ hour, minute, uses24HourClock, onChange }: TimeFieldsProps) {
    const periodStartHour = hour < 12 ? 0 : 12;
    const hourField = uses24HourClock
        ? { value: hour, minimum: 0, maximum: 23 }
        : { value: hour % 12 || 12, minimum: 1, maximum: 12 };

    function handleHourChange(typedHour: number) {
        onChange(uses24HourClock ? typedHour : periodStartHour + (typedHour % 12), minute);
    }

    /** Wraps around midnight without changing the day. */
    function addMinutes(minuteCount: number) {
        const minuteOfDay = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
        onChange(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
    }

    return (
        <View className="gap-2 p-2">
            <View className="flex-row items-center gap-1">
                <NumberStepper
                    label="Hour"
                    {...hourField}
                    onChange={handleHourChange}
                    onStep={(step) => addMinutes(step * 60)}
                />
                <AppText variant="heading" color="subtle" aria-hidden>
                    :
                </AppText>
                <NumberStepper
                    label="Minute"
                    value={minute}
                    minimum={0}
                    maximum={59}
                    onChange={(typedMinute) => onChange(hour, typedMinute)}
                    onStep={addMinutes}
                />
            </View>
            {!uses24HourClock && (
                <SegmentedControl
                    accessibilityLabel="Period"
                    options={PERIOD_OPTIONS}
                    value={periodStartHour}
                    onChange={(startHour) => onChange(startHour + (hour % 12), minute)}
                />
            )}
        </View>
    );
}
