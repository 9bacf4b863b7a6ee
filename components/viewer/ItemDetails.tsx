import { View } from 'react-native';

import { useTimeContext } from '../../hooks/useTimeSelector';
import { formatSnoozeCount } from '../../utils/countLabels';
import { formatRemainingTime } from '../../utils/expiryLabels';
import type { Item } from '../../utils/itemTypes';
import { formatDaysAgo } from '../../utils/timeLabels';
import { AppText } from '../ui/AppText';

function getLifetimeDetail({ completedAt, expiresAt }: Item, now: number) {
    if (completedAt !== null) return { label: 'Completed', value: formatDaysAgo(completedAt, now) };
    if (expiresAt === null) return { label: 'Expires', value: 'Never' };
    return { label: 'Expires', value: expiresAt > now ? `In ${formatRemainingTime(expiresAt - now)}` : 'Now' };
}

interface ItemDetailsProps {
    item: Item;
}

export function ItemDetails({ item }: ItemDetailsProps) {
    const { now } = useTimeContext();
    const details = [
        { label: 'Saved', value: formatDaysAgo(item.createdAt, now) },
        { label: 'Snoozed', value: formatSnoozeCount(item.snoozeCount) },
        getLifetimeDetail(item, now),
    ];
    return (
        <View className="flex-row flex-wrap gap-3 rounded-row border border-outline bg-card px-5 py-3.5">
            {details.map(({ label, value }) => (
                <View key={label} accessible className="grow">
                    <AppText variant="caption" color="subtle">
                        {label}
                    </AppText>
                    <AppText variant="title">{value}</AppText>
                </View>
            ))}
        </View>
    );
}
