import { createUndoStore } from './undoStore';

const TIDES = { id: 'tides', title: 'Tides' };
const LEASE = { id: 'lease', title: 'Lease' };

function createTestStore() {
    const operations = {
        completeItems: jest.fn(async () => true),
        undoCompletion: jest.fn(async () => true),
        deleteItems: jest.fn(async () => true),
    };
    const { getState } = createUndoStore(operations);
    return { ...getState(), getState, operations };
}

describe('deleteItems', () => {
    it('hides the items without storing the deletion', () => {
        const { deleteItems, getState, operations } = createTestStore();

        deleteItems([TIDES]);

        expect([...getState().hiddenItemIds]).toEqual(['tides']);
        expect(operations.deleteItems).not.toHaveBeenCalled();
    });

    it('commits consecutive deletions as one operation, once', async () => {
        const { commitPendingAction, deleteItems, operations } = createTestStore();
        deleteItems([TIDES]);
        deleteItems([LEASE]);

        await Promise.all([commitPendingAction(), commitPendingAction()]);

        expect(operations.deleteItems.mock.calls).toEqual([[['tides', 'lease']]]);
    });

    it('counts an item once when a double tap deletes it twice', () => {
        const { deleteItems, getState } = createTestStore();

        deleteItems([TIDES]);
        deleteItems([TIDES]);

        expect(getState().pendingUndo).toEqual({ action: 'delete', items: [TIDES] });
    });

    it('shows only the uncommitted items again on undo', async () => {
        const { commitPendingAction, deleteItems, getState, undoPendingAction } = createTestStore();
        deleteItems([TIDES]);
        await commitPendingAction();
        deleteItems([LEASE]);

        await undoPendingAction();

        expect([...getState().hiddenItemIds]).toEqual(['tides']);
    });

    it('shows the items again when the commit fails', async () => {
        const { commitPendingAction, deleteItems, getState, operations } = createTestStore();
        operations.deleteItems.mockResolvedValue(false);
        deleteItems([TIDES]);

        await commitPendingAction();

        expect([...getState().hiddenItemIds]).toEqual([]);
    });
});

describe('completeItems', () => {
    it('reverts only the latest completion on undo', async () => {
        const { completeItems, operations, undoPendingAction } = createTestStore();
        await completeItems([TIDES]);
        await completeItems([LEASE]);

        await undoPendingAction();

        expect(operations.undoCompletion.mock.calls).toEqual([[['lease']]]);
    });

    it('offers no undo when the write fails', async () => {
        const { completeItems, getState, operations } = createTestStore();
        operations.completeItems.mockResolvedValue(false);

        expect(await completeItems([TIDES])).toBe(false);
        expect(getState().pendingUndo).toBeNull();
    });

    it('commits an earlier deletion', async () => {
        const { completeItems, deleteItems, operations } = createTestStore();
        deleteItems([TIDES]);

        await completeItems([LEASE]);

        expect(operations.deleteItems).toHaveBeenCalledWith(['tides']);
    });

    it('keeps the undo of a deletion that happens while the completion is being stored', async () => {
        const { completeItems, deleteItems, getState } = createTestStore();
        const completion = completeItems([LEASE]);

        deleteItems([TIDES]);
        await completion;

        expect(getState().pendingUndo).toEqual({ action: 'delete', items: [TIDES] });
    });
});
