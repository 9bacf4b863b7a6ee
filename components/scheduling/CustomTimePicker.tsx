import { useState } from 'react';
import { View } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import { useTimeContext } from '../../hooks/useTimeSelector';
import {
    getDefaultCustomTime,
    MAX_LEAD_TIME_MS,
    validateCustomTime,
    type CustomTimeError,
} from '../../utils/customTime';
import type { ReminderChoice } from '../../utils/presetLabels';
import { formatFullDateTime } from '../../utils/timeLabels';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { LabelButton } from '../ui/LabelButton';
import { SheetContent } from '../ui/SheetContent';

const ERROR_MESSAGES: Record<CustomTimeError, string> = {
    belowMinimum: 'Pick a time at least 1 minute from now',
    aboveMaximum: 'Pick a time within the next 365 days',
};

interface CustomTimePickerProps {
    onConfirm: (reminder: ReminderChoice) => void;
}

/** The body of a BottomSheet. */
export function CustomTimePicker({ onConfirm }: CustomTimePickerProps) {
    const { platformViews, timeStore } = useAppContext();
    const timeContext = useTimeContext();
    // Constant bounds: new props on every clock tick would reset the native picker during a gesture.
    const [openedAt] = useState(timeContext.now);
    const [remindAt, setRemindAt] = useState(() => getDefaultCustomTime(openedAt));
    const error = validateCustomTime(remindAt, timeContext.now);
    const label = formatFullDateTime(remindAt, timeContext);

    function handleConfirm() {
        timeStore.getState().refreshTime();
        if (validateCustomTime(remindAt, timeStore.getState().now) === null) onConfirm({ remindAt, label });
    }

    return (
        <SheetContent
            footer={
                <>
                    <View className="min-h-touch items-center justify-center gap-1">
                        <AppText variant="title" color={error ? 'subtle' : 'accentText'} className="text-center">
                            {label}
                        </AppText>
                        {error && <ErrorText message={ERROR_MESSAGES[error]} />}
                    </View>
                    <LabelButton label="Confirm" disabled={error !== null} onPress={handleConfirm} />
                </>
            }
        >
            <platformViews.DateTimeInput
                mode="datetime"
                value={remindAt}
                minimumTime={openedAt}
                maximumTime={openedAt + MAX_LEAD_TIME_MS}
                uses24HourClock={timeContext.uses24HourClock}
                onChange={setRemindAt}
            />
        </SheetContent>
    );
}
