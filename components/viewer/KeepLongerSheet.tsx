import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useSettings';
import { formatCount } from '../../utils/countLabels';
import type { Item } from '../../utils/itemTypes';
import { BottomSheet } from '../ui/BottomSheet';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { SheetContent } from '../ui/SheetContent';
import { showToast } from '../ui/ToastHost';

interface KeepLongerSheetProps {
    item: Item;
    onClose: () => void;
}

export function KeepLongerSheet({ item, onClose }: KeepLongerSheetProps) {
    const { services, runUserAction } = useAppContext();
    const { defaultExpiryDays } = useSettings();
    const [isClosing, setIsClosing] = useState(false);

    async function extendExpiry(dayCount: number | null) {
        setIsClosing(true);
        if (
            await runUserAction("Couldn't keep this longer", () => services.itemService.extendExpiry(item.id, dayCount))
        ) {
            showToast('success', dayCount === null ? "Won't expire" : `Added ${formatCount(dayCount, 'day')}`);
        }
    }

    return (
        <BottomSheet title="Keep longer" isClosing={isClosing} onClose={onClose}>
            <SheetContent>
                <GroupedList>
                    {defaultExpiryDays !== null && (
                        <GroupedListRow
                            icon="hourglass-outline"
                            color="warning"
                            label={`Add ${formatCount(defaultExpiryDays, 'day')}`}
                            onPress={() => extendExpiry(defaultExpiryDays)}
                        />
                    )}
                    <GroupedListRow
                        icon="infinite"
                        color="accentText"
                        label="Never expire"
                        onPress={() => extendExpiry(null)}
                    />
                </GroupedList>
            </SheetContent>
        </BottomSheet>
    );
}
