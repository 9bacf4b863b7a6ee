import { useState } from 'react';
import { View } from 'react-native';

import { useContentActions } from '../../hooks/useContentActions';
import type { Item } from '../../utils/itemTypes';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { LabelButton } from '../ui/LabelButton';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ItemDetails } from './ItemDetails';
import { LinkBanner } from './LinkBanner';
import { useCopyToClipboard } from './useCopyToClipboard';

interface LinkContentProps {
    item: Item;
    url: string;
}

export function LinkContent({ item, url }: LinkContentProps) {
    const { openLink } = useContentActions();
    const copyToClipboard = useCopyToClipboard();
    const [hasOpenFailed, setHasOpenFailed] = useState(false);

    async function handleOpen() {
        setHasOpenFailed(!(await openLink(url)));
    }

    return (
        <ScreenScrollView className="gap-2.5 pt-4">
            <View className="overflow-hidden rounded-dialog border border-outline bg-card">
                <LinkBanner host={item.sourceHost ?? ''} />
                <View className="gap-2 p-5">
                    {item.sourceHost !== item.title && (
                        <AppText variant="title" color="cyan">
                            {item.sourceHost}
                        </AppText>
                    )}
                    <AppText variant="headline" role="heading" selectable>
                        {item.title}
                    </AppText>
                    <AppText variant="caption" color="subtle" numberOfLines={4}>
                        {url}
                    </AppText>
                    <View className="mt-2.5 flex-row items-center gap-2">
                        <LabelButton
                            label="Open in browser"
                            icon="open-outline"
                            variant="light"
                            className="flex-1"
                            onPress={handleOpen}
                        />
                        <IconButton
                            icon="copy-outline"
                            variant="block"
                            accessibilityLabel="Copy link"
                            onPress={() => copyToClipboard(url)}
                        />
                    </View>
                    {hasOpenFailed && <ErrorText message="No browser responded. You can copy the link instead." />}
                </View>
            </View>
            <ItemDetails item={item} />
        </ScreenScrollView>
    );
}
