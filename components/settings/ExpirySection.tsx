import { View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatCount } from '../../utils/countLabels';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';

const EXPIRY_OPTIONS = [
    ...[1, 3, 7, 14, 30].map((dayCount) => ({
        value: dayCount,
        label: String(dayCount),
        accessibilityLabel: formatCount(dayCount, 'day'),
    })),
    { value: null, label: 'Never' },
];

export function ExpirySection() {
    const { defaultExpiryDays } = useSettings();
    const updateSettings = useUpdateSettings();
    return (
        <>
            <SectionHeading title="Expiry" />
            <GroupedList>
                <View className="gap-2.5 p-2.5">
                    <View className="px-0.5">
                        <AppText variant="title">
                            {defaultExpiryDays === null
                                ? 'New items never expire'
                                : `Keep new items for ${formatCount(defaultExpiryDays, 'day')}`}
                        </AppText>
                        <AppText variant="caption" color="subtle">
                            Items you already saved keep their date.
                        </AppText>
                    </View>
                    <SegmentedControl
                        accessibilityLabel="Default expiry period"
                        options={EXPIRY_OPTIONS}
                        value={defaultExpiryDays}
                        onChange={(dayCount) => updateSettings({ defaultExpiryDays: dayCount })}
                    />
                </View>
            </GroupedList>
        </>
    );
}
