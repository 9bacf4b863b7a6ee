import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import { PRESET_NAMES } from '../../utils/presetLabels';
import { parseTimeSetting, serializeTimeSetting } from '../../utils/timeOfDaySetting';
import { BottomSheet } from '../ui/BottomSheet';
import { LabelButton } from '../ui/LabelButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetContent } from '../ui/SheetContent';
import type { EditablePreset } from './editablePresets';

const WEEKEND_DAY_OPTIONS = [
    { value: 'sat', label: 'Saturday' },
    { value: 'sun', label: 'Sunday' },
] as const;

interface PresetTimeSheetProps {
    preset: EditablePreset;
    onClose: () => void;
}

export function PresetTimeSheet({ preset: { presetId, settingName }, onClose }: PresetTimeSheetProps) {
    const { platformViews } = useAppContext();
    const settings = useSettings();
    const updateSettings = useUpdateSettings();
    const uses24HourClock = useTimeSelector((timeContext) => timeContext.uses24HourClock);
    const [time, setTime] = useState(() => parseTimeSetting(settings[settingName]));
    const [weekendDay, setWeekendDay] = useState(settings.weekendDay);
    const [isSaved, setIsSaved] = useState(false);

    async function handleSave() {
        setIsSaved(await updateSettings({ [settingName]: serializeTimeSetting(time), weekendDay }));
    }

    return (
        <BottomSheet title={PRESET_NAMES[presetId]} isClosing={isSaved} onClose={onClose}>
            <SheetContent footer={<LabelButton label="Save" onPress={handleSave} />}>
                {presetId === 'weekend' && (
                    <SegmentedControl
                        accessibilityLabel="Weekend day"
                        options={WEEKEND_DAY_OPTIONS}
                        value={weekendDay}
                        onChange={setWeekendDay}
                    />
                )}
                <platformViews.DateTimeInput
                    mode="time"
                    value={time}
                    uses24HourClock={uses24HourClock}
                    onChange={setTime}
                />
            </SheetContent>
        </BottomSheet>
    );
}
