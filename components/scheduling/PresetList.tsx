import { useAppContext } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useSettings';
import { useTimeContext } from '../../hooks/useTimeSelector';
import { formatPresetTime, PRESET_NAMES, type ReminderChoice } from '../../utils/presetLabels';
import { resolvePresetTimes, type PresetId } from '../../utils/presetTimes';
import { AppIcon } from '../ui/AppIcon';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { showToast } from '../ui/ToastHost';
import { PRESET_APPEARANCES } from './presetAppearances';

interface PresetListProps {
    onSelect: (reminder: ReminderChoice) => void;
    onCustomPress: () => void;
}

export function PresetList({ onSelect, onCustomPress }: PresetListProps) {
    const { timeStore } = useAppContext();
    const settings = useSettings();
    const timeContext = useTimeContext();

    // Resolves the preset again, because the rendered time can be one clock tick old.
    function handlePresetPress(presetId: PresetId) {
        timeStore.getState().refreshTime();
        const pressTimeContext = timeStore.getState();
        const preset = resolvePresetTimes(pressTimeContext.now, settings).find(
            (candidate) => candidate.presetId === presetId,
        );
        if (!preset) {
            showToast('error', 'That time has just passed', 'Pick another one.');
            return;
        }
        onSelect({
            remindAt: preset.remindAt,
            label: `${PRESET_NAMES[presetId]} · ${formatPresetTime(preset, pressTimeContext)}`,
        });
    }

    return (
        <GroupedList>
            {resolvePresetTimes(timeContext.now, settings).map((preset) => (
                <GroupedListRow
                    key={preset.presetId}
                    {...PRESET_APPEARANCES[preset.presetId]}
                    label={PRESET_NAMES[preset.presetId]}
                    detail={formatPresetTime(preset, timeContext)}
                    onPress={() => handlePresetPress(preset.presetId)}
                />
            ))}
            <GroupedListRow
                icon="calendar-outline"
                color="muted"
                label="Custom"
                trailing={<AppIcon name="chevron-forward" size={18} color="subtle" />}
                onPress={onCustomPress}
            />
        </GroupedList>
    );
}
