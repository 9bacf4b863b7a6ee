import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useItemList } from '../../hooks/useItemList';
import { useItemSearch } from '../../hooks/useItemSearch';
import { useOverlayState } from '../../hooks/useOverlayState';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import type { ItemSummary } from '../../utils/itemTypes';
import { buildDoneSections } from '../../utils/listSections';
import { getStartOfDay } from '../../utils/timeLabels';
import { DoneItemSheet } from '../done/DoneItemSheet';
import { DoneRow } from '../done/DoneRow';
import { ItemListHeader } from '../itemList/ItemListHeader';
import { NoResultsMessage } from '../itemList/NoResultsMessage';
import { SectionedItemList } from '../itemList/SectionedItemList';
import type { RootNavigation } from '../navigation/routeTypes';
import { AppText } from '../ui/AppText';
import { Overlay } from '../ui/Overlay';
import { RetryMessage } from '../ui/RetryMessage';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';

export function DoneScreen() {
    const navigation = useNavigation<RootNavigation>();
    const { items, hasFailed, retryLoad } = useItemList('completed');
    const search = useItemSearch('completed', items);
    const startOfToday = useTimeSelector(({ now }) => getStartOfDay(now));
    const sections = useMemo(
        () => buildDoneSections(search.visibleItems, startOfToday),
        [search.visibleItems, startOfToday],
    );
    const [pressedItem, setPressedItem] = useOverlayState<ItemSummary | null>(null);

    function renderContent() {
        if (hasFailed) return <RetryMessage title="Couldn't load completed items" onRetry={retryLoad} />;
        if (!items) return null;
        if (sections.length === 0) {
            return (
                <ScreenScrollView>
                    {items.length > 0 ? (
                        <NoResultsMessage />
                    ) : (
                        <StatusMessage
                            icon="checkmark-done"
                            color="success"
                            title="Nothing completed yet"
                            description="Swipe an item right to complete it. It stays here for 7 days."
                        />
                    )}
                </ScreenScrollView>
            );
        }
        return (
            <SectionedItemList
                sections={sections}
                searchQuery={search.query}
                renderRow={(item) => <DoneRow item={item} onPress={setPressedItem} />}
                footer={
                    <AppText variant="caption" color="subtle" className="py-4 text-center">
                        Completed items are removed after 7 days.
                    </AppText>
                }
            />
        );
    }

    return (
        <ScreenLayout header={<ItemListHeader title="Done" search={search} />}>
            {renderContent()}
            {pressedItem && (
                <Overlay>
                    <DoneItemSheet
                        item={pressedItem}
                        onOpenItem={() => navigation.navigate('Viewer', { itemId: pressedItem.id })}
                        onClose={() => setPressedItem(null)}
                    />
                </Overlay>
            )}
        </ScreenLayout>
    );
}
