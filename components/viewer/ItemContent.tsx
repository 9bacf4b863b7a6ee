import { useState } from 'react';

import { useAdapters } from '../../hooks/useAppContext';
import { useContentActions } from '../../hooks/useContentActions';
import type { Item } from '../../utils/itemTypes';
import { KIND_APPEARANCES } from '../itemList/kindAppearances';
import { LabelButton } from '../ui/LabelButton';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';
import { ImageContent } from './ImageContent';
import { LinkContent } from './LinkContent';
import { PdfContent } from './PdfContent';
import { TextContent } from './TextContent';

interface ItemContentProps {
    item: Item;
}

function FileContent({ item, filePath }: ItemContentProps & { filePath: string }) {
    const { shareItem } = useContentActions();
    const uri = useAdapters().fileStorage.getFileUri(filePath);
    const [isUndisplayable, setIsUndisplayable] = useState(false);
    const handleError = () => setIsUndisplayable(true);

    if (isUndisplayable) {
        return (
            <ScreenScrollView>
                <StatusMessage
                    {...KIND_APPEARANCES[item.kind]}
                    title="Can't show this file"
                    description="It may be damaged, or in a format that this phone can't display. Another app may be able to open it."
                >
                    <LabelButton
                        label="Share file"
                        icon="share-outline"
                        variant="light"
                        onPress={() => shareItem(item)}
                    />
                </StatusMessage>
            </ScreenScrollView>
        );
    }
    if (item.kind === 'pdf') return <PdfContent uri={uri} onUnreadable={handleError} />;
    return <ImageContent uri={uri} accessibilityLabel={item.title} onUnreadable={handleError} />;
}

export function ItemContent({ item }: ItemContentProps) {
    if (item.filePath !== null) return <FileContent item={item} filePath={item.filePath} />;
    if (item.url !== null) return <LinkContent item={item} url={item.url} />;
    return <TextContent item={item} />;
}
