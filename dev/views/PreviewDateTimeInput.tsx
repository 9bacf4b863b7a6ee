import dayjs, { type Dayjs } from 'dayjs';

import { GroupedList } from '../../components/ui/GroupedList';
import type { DateTimeInputProps } from '../../services/interfaces/platformViews';
import { MonthGrid } from './MonthGrid';
import { TimeFields } from './TimeFields';

/** The browser's counterpart of NativeDateTimeInput. */
export function PreviewDateTimeInput({
    mode,
    value,
    minimumTime,
    maximumTime,
    uses24HourClock,
    onChange,
}: DateTimeInputProps) {
    const dateTime = dayjs(value);

    function reportChange(day: Dayjs, hour: number, minute: number) {
        onChange(day.hour(hour).minute(minute).startOf('minute').valueOf());
    }

    return (
        <GroupedList>
            <TimeFields
                hour={dateTime.hour()}
                minute={dateTime.minute()}
                uses24HourClock={uses24HourClock}
                onChange={(hour, minute) => reportChange(dateTime, hour, minute)}
            />
            {mode === 'datetime' && (
                <MonthGrid
                    selectedDay={dateTime}
                    minimumTime={minimumTime}
                    maximumTime={maximumTime}
                    onSelect={(day) => reportChange(day, dateTime.hour(), dateTime.minute())}
                />
            )}
        </GroupedList>
    );
}
