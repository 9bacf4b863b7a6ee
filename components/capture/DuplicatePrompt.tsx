import { View } from 'react-native';

import { useTimeContext } from '../../hooks/useTimeSelector';
import type { DuplicateLink } from '../../utils/captureTypes';
import { formatShortDateTime } from '../../utils/timeLabels';
import { AppIcon } from '../ui/AppIcon';
import { ButtonRow } from '../ui/ButtonRow';
import { GroupedList } from '../ui/GroupedList';
import { LabelButton } from '../ui/LabelButton';
import { SheetContent } from '../ui/SheetContent';
import { ValueBadge } from '../ui/ValueBadge';
import { EntryPreview } from './EntryPreview';

interface DuplicatePromptProps {
    duplicate: DuplicateLink;
    newRemindAt: number;
    onResolve: (resolution: 'update' | 'saveCopy') => void;
}

export function DuplicatePrompt({ duplicate, newRemindAt, onResolve }: DuplicatePromptProps) {
    const timeContext = useTimeContext();
    const oldTimeLabel = formatShortDateTime(duplicate.item.remindAt, timeContext);
    const newTimeLabel = formatShortDateTime(newRemindAt, timeContext);
    return (
        <SheetContent>
            <GroupedList>
                <View className="flex-row p-3">
                    <EntryPreview entry={duplicate.entry} />
                </View>
                <View
                    accessible
                    role="group"
                    aria-label={`From ${oldTimeLabel} to ${newTimeLabel}`}
                    className="flex-row flex-wrap items-center gap-2.5 p-3"
                >
                    <ValueBadge size="small" color="muted" label={oldTimeLabel} />
                    <AppIcon name="arrow-forward" size={16} color="subtle" />
                    <ValueBadge size="small" color="accentText" label={newTimeLabel} />
                </View>
            </GroupedList>
            <ButtonRow>
                <LabelButton label="Save copy" variant="secondary" onPress={() => onResolve('saveCopy')} />
                <LabelButton label="Update" onPress={() => onResolve('update')} />
            </ButtonRow>
        </SheetContent>
    );
}
