import { createSelectionStore } from './selectionStore';

it('deselects an item that is toggled twice', () => {
    const { getState } = createSelectionStore();

    for (const itemId of ['a', 'b', 'a']) getState().toggleItem(itemId);

    expect([...getState().selectedItemIds]).toEqual(['b']);
});

it('replaces the selection in selectItems', () => {
    const { getState } = createSelectionStore();
    getState().toggleItem('a');

    getState().selectItems(['b', 'c']);

    expect([...getState().selectedItemIds]).toEqual(['b', 'c']);
});

it('empties the selection in clearSelection', () => {
    const { getState } = createSelectionStore();
    getState().selectItems(['a', 'b']);

    getState().clearSelection();

    expect([...getState().selectedItemIds]).toEqual([]);
});
