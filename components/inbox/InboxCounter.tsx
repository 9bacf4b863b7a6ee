import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatCount } from '../../utils/countLabels';
import { AppText } from '../ui/AppText';

interface InboxCounterProps {
    itemCount: number;
}

export function InboxCounter({ itemCount }: InboxCounterProps) {
    return (
        <View
            accessible
            role="status"
            aria-label={formatCount(itemCount, 'active item')}
            className={clsx(
                '-ml-1 mr-2.5 min-h-7 min-w-7 items-center justify-center rounded-pill px-2',
                itemCount > 0 ? 'bg-accentFill' : 'bg-raised',
            )}
        >
            <AppText variant="title" color="white">
                {itemCount}
            </AppText>
        </View>
    );
}
