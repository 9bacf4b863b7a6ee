import { createStore } from 'zustand';

interface SelectionState {
    selectedItemIds: ReadonlySet<string>;
    toggleItem(itemId: string): void;
    selectItems(itemIds: string[]): void;
    clearSelection(): void;
}

/** The Inbox is in multi-select mode while `selectedItemIds` is not empty. */
export function createSelectionStore() {
    return createStore<SelectionState>((set, get) => ({
        selectedItemIds: new Set(),
        toggleItem(itemId) {
            const selectedItemIds = new Set(get().selectedItemIds);
            if (!selectedItemIds.delete(itemId)) selectedItemIds.add(itemId);
            set({ selectedItemIds });
        },
        selectItems: (itemIds) => set({ selectedItemIds: new Set(itemIds) }),
        clearSelection: () => set({ selectedItemIds: new Set() }),
    }));
}
