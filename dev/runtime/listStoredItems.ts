import type { ItemService } from '../../services/itemService';
import type { Item, ListStatus } from '../../utils/itemTypes';

/** Returns every field of the items that have `status`, in list order. */
export async function listStoredItems(itemService: ItemService, status: ListStatus): Promise<Item[]> {
    const summaries = await itemService.listItemSummaries(status);
    const items = await Promise.all(summaries.map(({ id }) => itemService.getItem(id)));
    return items.filter((item) => item !== null);
}
