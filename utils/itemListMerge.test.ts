import { buildItemSummary } from '../test/support/buildItemSummary';
import { mergeItemListChange } from './itemListMerge';
import type { ItemSummary, ListStatus } from './itemTypes';

const ITEMS = [
    buildItemSummary('b', { remindAt: 10, completedAt: 30 }),
    buildItemSummary('d', { remindAt: 20, completedAt: 20 }),
    buildItemSummary('f', { remindAt: 30, completedAt: 10 }),
];

function listMergedIds(changedItems: ItemSummary[], status: ListStatus): string[] {
    const changedItemIds = changedItems.map(({ id }) => id);
    return mergeItemListChange(ITEMS, { changedItemIds, changedItems }, status).map(({ id }) => id);
}

it('inserts active items by ascending remindAt', () => {
    const newItems = [buildItemSummary('z', { remindAt: 5 }), buildItemSummary('a', { remindAt: 35 })];

    expect(listMergedIds(newItems, 'active')).toEqual(['z', 'b', 'd', 'f', 'a']);
});

it('inserts completed items by descending completedAt', () => {
    expect(listMergedIds([buildItemSummary('z', { completedAt: 25 })], 'completed')).toEqual(['b', 'z', 'd', 'f']);
});

it('orders items with the same time by id', () => {
    const newItems = [buildItemSummary('c', { remindAt: 20 }), buildItemSummary('e', { remindAt: 20 })];

    expect(listMergedIds(newItems, 'active')).toEqual(['b', 'c', 'd', 'e', 'f']);
});

it('moves an item whose time has changed', () => {
    expect(listMergedIds([buildItemSummary('b', { remindAt: 25 })], 'active')).toEqual(['d', 'b', 'f']);
});

it('removes the items that have left the list', () => {
    const mergedItems = mergeItemListChange(ITEMS, { changedItemIds: ['b', 'd'], changedItems: [] }, 'active');

    expect(mergedItems.map(({ id }) => id)).toEqual(['f']);
});

it('keeps the object identity of an unchanged item', () => {
    const mergedItems = mergeItemListChange(ITEMS, { changedItemIds: ['b', 'd'], changedItems: [] }, 'active');

    expect(mergedItems[0]).toBe(ITEMS[2]);
});
