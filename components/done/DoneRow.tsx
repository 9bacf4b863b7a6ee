import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useTimeSelector } from '../../hooks/useTimeSelector';
import type { ItemSummary } from '../../utils/itemTypes';
import { formatTimeOfDay } from '../../utils/timeLabels';
import { ItemRowText } from '../itemList/ItemRowText';
import { KIND_APPEARANCES, KIND_NAMES } from '../itemList/kindAppearances';
import { IconTile } from '../ui/IconTile';
import { useIsLargeText } from '../ui/useIsLargeText';
import { ValueBadge } from '../ui/ValueBadge';

interface DoneRowProps {
    item: ItemSummary;
    onPress: (item: ItemSummary) => void;
}

export const DoneRow = memo(function DoneRow({ item, onPress }: DoneRowProps) {
    const isLargeText = useIsLargeText();
    const timeLabel = useTimeSelector(({ now, uses24HourClock }) =>
        formatTimeOfDay(item.completedAt ?? now, uses24HourClock),
    );
    const timeBadge = <ValueBadge size="small" icon="checkmark" color="success" label={timeLabel} />;

    return (
        <Pressable
            testID="done-row"
            role="button"
            aria-label={`${item.title}, ${KIND_NAMES[item.kind]}, completed at ${timeLabel}`}
            onPress={() => onPress(item)}
            className="flex-row items-center gap-3 rounded-row border border-outline bg-card p-3 active:bg-raised"
        >
            <IconTile {...KIND_APPEARANCES[item.kind]} />
            <View className="flex-1">
                <ItemRowText item={item} maxTitleLineCount={isLargeText ? 2 : 1} />
                {isLargeText && <View className="mt-1.5 flex-row">{timeBadge}</View>}
            </View>
            {!isLargeText && timeBadge}
        </Pressable>
    );
});
