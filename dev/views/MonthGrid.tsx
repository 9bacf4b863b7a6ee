import type { Dayjs } from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { DAYS_PER_WEEK } from '../../utils/presetTimes';
import { getDeviceTime } from '../runtime/deviceStore';
import { DayCell } from './DayCell';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface MonthGridProps {
    selectedDay: Dayjs;
    minimumTime?: number;
    maximumTime?: number;
    onSelect: (day: Dayjs) => void;
}

/** Returns the Monday of every week that overlaps the month starting at `monthStart`. */
function listWeekStarts(monthStart: Dayjs): Dayjs[] {
    const leadingDayCount = monthStart.subtract(1, 'day').day();
    const weekCount = Math.ceil((leadingDayCount + monthStart.daysInMonth()) / DAYS_PER_WEEK);
    return Array.from({ length: weekCount }, (_value, index) =>
        monthStart.add(index * DAYS_PER_WEEK - leadingDayCount, 'day'),
    );
}

/** Its height fits six weeks and is constant, so the month buttons stay under the pointer. */
export function MonthGrid({ selectedDay, minimumTime = -Infinity, maximumTime = Infinity, onSelect }: MonthGridProps) {
    const [monthStart, setMonthStart] = useState(() => selectedDay.startOf('month'));

    function overlapsRange(start: Dayjs, unit: 'day' | 'month') {
        return start.endOf(unit).valueOf() >= minimumTime && start.valueOf() <= maximumTime;
    }

    function renderDay(day: Dayjs) {
        if (!day.isSame(monthStart, 'month')) return <View key={day.date()} className="flex-1" />;
        return (
            <DayCell
                key={day.date()}
                day={day}
                isSelected={day.isSame(selectedDay, 'day')}
                isToday={day.isSame(getDeviceTime(), 'day')}
                disabled={!overlapsRange(day, 'day')}
                onPress={() => onSelect(day)}
            />
        );
    }

    const previousMonthStart = monthStart.subtract(1, 'month');
    const nextMonthStart = monthStart.add(1, 'month');

    return (
        <View className="p-1">
            <View className="flex-row items-center">
                <AppText variant="title" aria-live="polite" className="flex-1 pl-3">
                    {monthStart.format('MMMM YYYY')}
                </AppText>
                <IconButton
                    icon="chevron-back"
                    accessibilityLabel="Previous month"
                    color="accentText"
                    disabled={!overlapsRange(previousMonthStart, 'month')}
                    onPress={() => setMonthStart(previousMonthStart)}
                />
                <IconButton
                    icon="chevron-forward"
                    accessibilityLabel="Next month"
                    color="accentText"
                    disabled={!overlapsRange(nextMonthStart, 'month')}
                    onPress={() => setMonthStart(nextMonthStart)}
                />
            </View>
            <View className="flex-row py-1" aria-hidden>
                {WEEKDAY_LABELS.map((label) => (
                    <AppText key={label} variant="badge" color="subtle" className="flex-1 text-center">
                        {label}
                    </AppText>
                ))}
            </View>
            <View className="h-[264px]">
                {listWeekStarts(monthStart).map((weekStart) => (
                    <View key={weekStart.valueOf()} className="flex-1 flex-row">
                        {WEEKDAY_LABELS.map((_label, index) => renderDay(weekStart.add(index, 'day')))}
                    </View>
                ))}
            </View>
        </View>
    );
}
