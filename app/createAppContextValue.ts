import { showToast } from '../components/ui/ToastHost';
import type { AppContextValue, RunUserAction } from '../hooks/useAppContext';
import type { Services } from '../services/createServices';
import { createSelectionStore } from '../store/selectionStore';
import { createTimeStore } from '../store/timeStore';
import { createUndoStore } from '../store/undoStore';
import { isStorageFullError } from '../utils/errors';
import type { AppDependencies } from './appDependencies';

export function createAppContextValue(
    { adapters, PdfView, DateTimeInput }: AppDependencies,
    services: Services,
): AppContextValue {
    const { itemService } = services;

    const runUserAction: RunUserAction = async (failureTitle, action) => {
        try {
            await action();
            return true;
        } catch (error) {
            adapters.logError(error);
            showToast('error', failureTitle, isStorageFullError(error) ? 'Not enough storage' : 'Please try again.');
            return false;
        }
    };

    return {
        adapters,
        services,
        platformViews: { PdfView, DateTimeInput },
        runUserAction,
        selectionStore: createSelectionStore(),
        timeStore: createTimeStore(() => ({
            now: adapters.clock.getCurrentTime(),
            uses24HourClock: adapters.locale.uses24HourClock(),
        })),
        undoStore: createUndoStore({
            completeItems: (itemIds) => runUserAction("Couldn't complete", () => itemService.completeItems(itemIds)),
            undoCompletion: (itemIds) => runUserAction("Couldn't undo", () => itemService.undoCompletion(itemIds)),
            deleteItems: (itemIds) => runUserAction("Couldn't delete", () => itemService.deleteItems(itemIds)),
        }),
    };
}
