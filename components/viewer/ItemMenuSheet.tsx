import { useState } from 'react';

import { useContentActions } from '../../hooks/useContentActions';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import { formatExpiryLabel } from '../../utils/expiryLabels';
import type { Item } from '../../utils/itemTypes';
import { BottomSheet } from '../ui/BottomSheet';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { SheetContent } from '../ui/SheetContent';
import { useCopyToClipboard } from './useCopyToClipboard';

interface ItemMenuSheetProps {
    item: Item;
    onRename: () => void;
    onKeepLonger: () => void;
    onClose: () => void;
}

export function ItemMenuSheet({ item, onRename, onKeepLonger, onClose }: ItemMenuSheetProps) {
    const { shareItem } = useContentActions();
    const copyToClipboard = useCopyToClipboard();
    const expiryLabel = useTimeSelector(({ now }) => formatExpiryLabel(item.expiresAt, now));
    const [isClosing, setIsClosing] = useState(false);
    const copyableText = item.url ?? item.text;

    function closeAndRun(action: () => Promise<unknown>) {
        setIsClosing(true);
        void action();
    }

    return (
        <BottomSheet title={item.title} isClosing={isClosing} onClose={onClose}>
            <SheetContent>
                <GroupedList>
                    <GroupedListRow
                        icon="share-outline"
                        color="cyan"
                        label="Share"
                        onPress={() => closeAndRun(() => shareItem(item))}
                    />
                    {copyableText !== null && (
                        <GroupedListRow
                            icon="copy-outline"
                            color="pink"
                            label={item.kind === 'link' ? 'Copy link' : 'Copy text'}
                            onPress={() => closeAndRun(() => copyToClipboard(copyableText))}
                        />
                    )}
                    <GroupedListRow icon="create-outline" color="accentText" label="Rename" onPress={onRename} />
                    {item.status === 'active' && expiryLabel !== null && (
                        <GroupedListRow
                            icon="hourglass-outline"
                            color="warning"
                            label="Keep longer"
                            detail={expiryLabel}
                            onPress={onKeepLonger}
                        />
                    )}
                </GroupedList>
            </SheetContent>
        </BottomSheet>
    );
}
