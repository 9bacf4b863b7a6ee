import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useTimeSelector } from '../../hooks/useTimeSelector';
import { formatExpiryLabel } from '../../utils/expiryLabels';
import type { Item } from '../../utils/itemTypes';
import { splitHeadingFromBody, splitTextIntoBlocks, type TextSegment } from '../../utils/textBlocks';
import { formatDaysAgo } from '../../utils/timeLabels';
import { AppText } from '../ui/AppText';
import { ContentColumn } from '../ui/ContentColumn';
import { useScreenInsets } from '../ui/useScreenInsets';
import { SelectableTextBlock } from './SelectableTextBlock';

function formatMetadata(item: Item, now: number): string {
    const savedLabel = `Saved ${formatDaysAgo(item.createdAt, now).toLowerCase()}`;
    const expiryLabel = item.status === 'active' ? formatExpiryLabel(item.expiresAt, now) : null;
    return expiryLabel ? `${savedLabel} · ${expiryLabel}` : savedLabel;
}

function renderBlock({ item: segments }: { item: TextSegment[] }) {
    return (
        <ContentColumn>
            <View className="px-2">
                <SelectableTextBlock segments={segments} />
            </View>
        </ContentColumn>
    );
}

interface TextContentProps {
    item: Item;
}

export function TextContent({ item }: TextContentProps) {
    const { contentTop, contentBottom } = useScreenInsets();
    const metadata = useTimeSelector(({ now }) => formatMetadata(item, now));
    const { heading, body } = splitHeadingFromBody(item.title, item.text ?? '');
    const blocks = useMemo(() => splitTextIntoBlocks(body), [body]);

    return (
        <FlashList
            data={blocks}
            renderItem={renderBlock}
            // Lets a hardware keyboard scroll a text that has no link to focus.
            tabIndex={0}
            contentContainerStyle={{ paddingTop: contentTop, paddingBottom: contentBottom }}
            ListHeaderComponent={
                <ContentColumn>
                    <View className="gap-2 px-2 pb-5 pt-6">
                        {heading !== null && (
                            <AppText variant="display" role="heading" selectable>
                                {heading}
                            </AppText>
                        )}
                        <AppText variant="caption" color="subtle">
                            {metadata}
                        </AppText>
                    </View>
                </ContentColumn>
            }
        />
    );
}
