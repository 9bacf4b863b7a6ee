import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useExpiredCount } from '../../hooks/useExpiredCount';
import { useItemList } from '../../hooks/useItemList';
import { useItemSearch } from '../../hooks/useItemSearch';
import { useIsSelecting } from '../../hooks/useItemSelection';
import { useTimeSelector } from '../../hooks/useTimeSelector';
import { buildInboxSections, countDueItems, DUE_SECTION_TITLE, type ListSection } from '../../utils/listSections';
import { InboxBanners } from '../inbox/InboxBanners';
import { InboxCounter } from '../inbox/InboxCounter';
import { InboxRow } from '../inbox/InboxRow';
import { InboxZeroMessage } from '../inbox/InboxZeroMessage';
import { ReviewButton } from '../inbox/ReviewButton';
import { SelectionControls } from '../inbox/SelectionControls';
import { ItemListHeader } from '../itemList/ItemListHeader';
import { NoResultsMessage } from '../itemList/NoResultsMessage';
import { SectionedItemList } from '../itemList/SectionedItemList';
import type { RootNavigation } from '../navigation/routeTypes';
import { RetryMessage } from '../ui/RetryMessage';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function InboxScreen() {
    const navigation = useNavigation<RootNavigation>();
    const { items, hasFailed, retryLoad } = useItemList('active');
    const search = useItemSearch('active', items);
    const { visibleItems } = search;
    const { expiredCount, clearExpiredCount } = useExpiredCount();
    const isSelecting = useIsSelecting();
    const dueCount = useTimeSelector(({ now }) => countDueItems(visibleItems, now));
    const sections = useMemo(() => buildInboxSections(visibleItems, dueCount), [dueCount, visibleItems]);
    const handleOpen = useCallback((itemId: string) => navigation.navigate('Viewer', { itemId }), [navigation]);
    const banners = <InboxBanners expiredCount={expiredCount} onDismissExpiredCount={clearExpiredCount} />;

    function renderSectionAction(section: ListSection) {
        if (section.title !== DUE_SECTION_TITLE || isSelecting) return null;
        return (
            <ReviewButton
                onPress={() => navigation.navigate('Review', { itemIds: section.items.map((item) => item.id) })}
            />
        );
    }

    function renderContent() {
        if (hasFailed) return <RetryMessage title="Couldn't load your inbox" onRetry={retryLoad} />;
        if (!items) return null;
        if (sections.length === 0) {
            return (
                <ScreenScrollView>
                    {banners}
                    {items.length > 0 ? <NoResultsMessage /> : <InboxZeroMessage />}
                </ScreenScrollView>
            );
        }
        return (
            <SectionedItemList
                sections={sections}
                searchQuery={search.query}
                header={banners}
                renderRow={(item) => <InboxRow item={item} onOpen={handleOpen} />}
                renderSectionAction={renderSectionAction}
            />
        );
    }

    return (
        <ScreenLayout
            header={
                isSelecting ? (
                    <SelectionControls items={visibleItems} />
                ) : (
                    <ItemListHeader
                        title="Inbox"
                        badge={items && <InboxCounter itemCount={items.length} />}
                        search={search}
                    />
                )
            }
        >
            {renderContent()}
        </ScreenLayout>
    );
}
