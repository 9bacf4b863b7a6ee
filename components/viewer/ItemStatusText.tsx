import { useTimeSelector } from '../../hooks/useTimeSelector';
import type { Item } from '../../utils/itemTypes';
import { getScheduleLabels } from '../../utils/scheduleLabels';
import { formatDaysAgo, type TimeContext } from '../../utils/timeLabels';
import { AppText } from '../ui/AppText';

/** Returns the most urgent fact about `item`. */
function getStatusLabel(item: Item, timeContext: TimeContext) {
    if (item.completedAt !== null) {
        return {
            text: `Completed ${formatDaysAgo(item.completedAt, timeContext.now).toLowerCase()}`,
            isWarning: false,
        };
    }
    const { isDue, reminderLabel, isExpiringSoon, expiryLabel } = getScheduleLabels(item, timeContext);
    if (isExpiringSoon) return { text: expiryLabel, isWarning: true };
    return { text: isDue ? `Due ${reminderLabel.toLowerCase()}` : reminderLabel, isWarning: false };
}

interface ItemStatusTextProps {
    item: Item;
    /** The position in a review, such as '2 of 5'. */
    positionLabel?: string;
}

export function ItemStatusText({ item, positionLabel }: ItemStatusTextProps) {
    const { text, isWarning } = useTimeSelector((timeContext) => getStatusLabel(item, timeContext));
    return (
        <AppText variant="footnote" color={isWarning ? 'warning' : 'subtle'} numberOfLines={1}>
            {positionLabel !== undefined && (
                <>
                    <AppText variant="badge" color="accentText">
                        {positionLabel}
                    </AppText>
                    {' · '}
                </>
            )}
            {text}
        </AppText>
    );
}
