import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimeInputProps } from '../../services/interfaces/platformViews';
import { formatTimeOfDay } from '../../utils/timeLabels';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { colors } from '../ui/themeTokens';
import { ValueBadge } from '../ui/ValueBadge';

const DIALOG_BUTTON = { textColor: colors.accentText };

// The library overwrites `width` with the picker's measured width, which exceeds a 320-point sheet.
const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });

/** The bounds cover whole days: iOS would silently move a time outside them, and Android's time dialog ignores them. */
function buildPickerOptions({ value, minimumTime, maximumTime, onChange }: DateTimeInputProps) {
    return {
        value: new Date(value),
        minimumDate: minimumTime === undefined ? undefined : dayjs(minimumTime).startOf('day').toDate(),
        maximumDate: maximumTime === undefined ? undefined : dayjs(maximumTime).endOf('day').toDate(),
        onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).startOf('minute').valueOf()),
    };
}

/** Without a `locale`, UIDatePicker follows the device's 12- or 24-hour setting, the source of `uses24HourClock`. */
function IosDateTimeInput(props: DateTimeInputProps) {
    return (
        <DateTimePicker
            {...buildPickerOptions(props)}
            mode={props.mode}
            display={props.mode === 'datetime' ? 'inline' : 'spinner'}
            themeVariant="dark"
            accentColor={colors.accent}
            style={styles.picker}
        />
    );
}

/** Android has no inline picker. Its date dialog keeps the time of `value`, and its time dialog keeps the date. */
function AndroidDateTimeInput(props: DateTimeInputProps) {
    const dateLabel = dayjs(props.value).format('ddd D MMM YYYY');
    const timeLabel = formatTimeOfDay(props.value, props.uses24HourClock);

    function openDialog(mode: 'date' | 'time') {
        DateTimePickerAndroid.open({
            ...buildPickerOptions(props),
            mode,
            is24Hour: props.uses24HourClock,
            positiveButton: DIALOG_BUTTON,
            negativeButton: DIALOG_BUTTON,
        });
    }

    return (
        <GroupedList>
            {props.mode === 'datetime' && (
                <GroupedListRow
                    icon="calendar-outline"
                    color="accentText"
                    label="Date"
                    accessibilityLabel={`Date, ${dateLabel}`}
                    trailing={<ValueBadge label={dateLabel} />}
                    onPress={() => openDialog('date')}
                />
            )}
            <GroupedListRow
                icon="time-outline"
                color="cyan"
                label="Time"
                accessibilityLabel={`Time, ${timeLabel}`}
                trailing={<ValueBadge label={timeLabel} />}
                onPress={() => openDialog('time')}
            />
        </GroupedList>
    );
}

export function NativeDateTimeInput(props: DateTimeInputProps) {
    return Platform.OS === 'ios' ? <IosDateTimeInput {...props} /> : <AndroidDateTimeInput {...props} />;
}
