import { useOverlayState } from '../../hooks/useOverlayState';
import { useSettings } from '../../hooks/useSettings';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import { PRESET_NAMES } from '../../utils/presetLabels';
import { formatTimeOfDay } from '../../utils/timeLabels';
import { parseTimeSetting } from '../../utils/timeOfDaySetting';
import { PRESET_APPEARANCES } from '../scheduling/presetAppearances';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { Overlay } from '../ui/Overlay';
import { SectionHeading } from '../ui/SectionHeading';
import { ValueBadge } from '../ui/ValueBadge';
import { EDITABLE_PRESETS, type EditablePreset } from './editablePresets';
import { PresetTimeSheet } from './PresetTimeSheet';

const WEEKEND_DAY_LABELS = { sat: 'Sat', sun: 'Sun' };

export function ReminderTimesSection() {
    const settings = useSettings();
    const uses24HourClock = useTimeSelector((timeContext) => timeContext.uses24HourClock);
    const [editedPreset, setEditedPreset] = useOverlayState<EditablePreset | null>(null);

    function formatValue({ presetId, settingName }: EditablePreset) {
        const timeLabel = formatTimeOfDay(parseTimeSetting(settings[settingName]), uses24HourClock);
        return presetId === 'weekend' ? `${WEEKEND_DAY_LABELS[settings.weekendDay]} ${timeLabel}` : timeLabel;
    }

    return (
        <>
            <SectionHeading title="Reminder times" />
            <GroupedList>
                {EDITABLE_PRESETS.map((preset) => (
                    <GroupedListRow
                        key={preset.presetId}
                        {...PRESET_APPEARANCES[preset.presetId]}
                        label={PRESET_NAMES[preset.presetId]}
                        accessibilityLabel={`${PRESET_NAMES[preset.presetId]}, ${formatValue(preset)}`}
                        trailing={<ValueBadge label={formatValue(preset)} />}
                        onPress={() => setEditedPreset(preset)}
                    />
                ))}
            </GroupedList>
            {editedPreset && (
                <Overlay>
                    <PresetTimeSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
                </Overlay>
            )}
        </>
    );
}
