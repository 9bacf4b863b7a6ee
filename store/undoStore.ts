import { createStore } from 'zustand';

import type { ItemSummary } from '../utils/itemTypes';

export const UNDO_TIMEOUT_MS = 5000;

export type UndoItem = Pick<ItemSummary, 'id' | 'title'>;

/** A completion is already stored, and Undo reverts it. A deletion is stored only when it is committed. */
export interface PendingUndo {
    action: 'complete' | 'delete';
    items: UndoItem[];
}

interface UndoState {
    pendingUndo: PendingUndo | null;
    /** Items whose deletion is pending or committed. Committed ids remain, since lists reload asynchronously. */
    hiddenItemIds: ReadonlySet<string>;
    /** Resolves to false when the completion could not be stored. */
    completeItems(items: UndoItem[]): Promise<boolean>;
    deleteItems(items: UndoItem[]): void;
    undoPendingAction(): Promise<void>;
    commitPendingAction(): Promise<void>;
}

/** Each operation resolves to false when it fails. */
interface UndoOperations {
    completeItems(itemIds: string[]): Promise<boolean>;
    undoCompletion(itemIds: string[]): Promise<boolean>;
    deleteItems(itemIds: string[]): Promise<boolean>;
}

function getItemIds(items: UndoItem[]): string[] {
    return items.map((item) => item.id);
}

export function createUndoStore(operations: UndoOperations) {
    return createStore<UndoState>((set, get) => {
        function clearPendingUndo(): PendingUndo | null {
            const { pendingUndo } = get();
            set({ pendingUndo: null });
            return pendingUndo;
        }

        function unhideItems(items: UndoItem[]) {
            const hiddenItemIds = new Set(get().hiddenItemIds);
            for (const item of items) hiddenItemIds.delete(item.id);
            set({ hiddenItemIds });
        }

        return {
            pendingUndo: null,
            hiddenItemIds: new Set(),

            async completeItems(items) {
                const earlierUndo = get().pendingUndo;
                if (!(await operations.completeItems(getItemIds(items)))) return false;
                const { pendingUndo } = get();
                // A deletion that happened during the write is the user's latest action, so it keeps its Undo.
                if (pendingUndo?.action === 'delete' && pendingUndo !== earlierUndo) return true;
                void get().commitPendingAction();
                set({ pendingUndo: { action: 'complete', items } });
                return true;
            },

            deleteItems(items) {
                const { pendingUndo, hiddenItemIds } = get();
                const earlierItems = pendingUndo?.action === 'delete' ? pendingUndo.items : [];
                const newItems = items.filter((item) => !hiddenItemIds.has(item.id));
                set({
                    pendingUndo: { action: 'delete', items: [...earlierItems, ...newItems] },
                    hiddenItemIds: new Set([...hiddenItemIds, ...getItemIds(items)]),
                });
            },

            async undoPendingAction() {
                const pendingUndo = clearPendingUndo();
                if (pendingUndo?.action === 'delete') unhideItems(pendingUndo.items);
                if (pendingUndo?.action === 'complete') await operations.undoCompletion(getItemIds(pendingUndo.items));
            },

            async commitPendingAction() {
                const pendingUndo = clearPendingUndo();
                if (pendingUndo?.action !== 'delete') return;
                const isDeleted = await operations.deleteItems(getItemIds(pendingUndo.items));
                if (!isDeleted) unhideItems(pendingUndo.items);
            },
        };
    });
}
