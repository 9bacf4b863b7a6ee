import { useEffect } from 'react';
import { useStore } from 'zustand';

import { UNDO_TIMEOUT_MS } from '../store/undoStore';
import { useAppContext } from './useAppContext';

/** Returns the pending Undo, and commits it after `UNDO_TIMEOUT_MS` or when the app leaves the foreground. */
export function useUndoTimeout() {
    const { adapters, services, undoStore } = useAppContext();
    const pendingUndo = useStore(undoStore, (state) => state.pendingUndo);

    useEffect(() => {
        if (!pendingUndo) return;
        const { commitPendingAction } = undoStore.getState();
        const unblockReload = services.maintenanceService.blockReload();
        const timeoutId = setTimeout(() => void commitPendingAction(), UNDO_TIMEOUT_MS);
        const unsubscribe = adapters.appLifecycle.subscribeToForegroundChanges((isInForeground) => {
            if (!isInForeground) void commitPendingAction();
        });
        return () => {
            clearTimeout(timeoutId);
            unsubscribe();
            unblockReload();
        };
    }, [adapters, pendingUndo, services, undoStore]);

    return pendingUndo;
}
