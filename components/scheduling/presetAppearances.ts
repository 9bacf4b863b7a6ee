import type { PresetId } from '../../utils/presetTimes';
import type { IconAppearance } from '../ui/AppIcon';

export const PRESET_APPEARANCES: Record<PresetId, IconAppearance> = {
    inOneHour: { icon: 'timer-outline', color: 'cyan' },
    afternoon: { icon: 'sunny-outline', color: 'warning' },
    tonight: { icon: 'moon-outline', color: 'accentText' },
    tomorrow: { icon: 'partly-sunny-outline', color: 'orange' },
    weekend: { icon: 'cafe-outline', color: 'pink' },
};
