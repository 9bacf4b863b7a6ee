import {
    clearLastResponse,
    databaseStorage,
    deliverNotification,
    describeOnPlatform,
    executeTask,
    IS_ANDROID,
    notificationCenter,
    removeNativeListeners,
    respondToNotification,
    setAppState,
    sqlite,
    taskManager,
} from './test/nativeMocks';
import { renderAsync } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import * as React from 'react';
import type { AppDependencies } from './app/appDependencies';

// The services and adapters are real. The views are host components, whose props expose the dependencies.
jest.mock('./app/AppRoot', () => ({ AppRoot: 'AppRoot' }));
jest.mock('./app/CaptureRoot', () => ({ CaptureRoot: 'CaptureRoot' }));
jest.mock('./components/native/NativeDateTimeInput', () => ({ NativeDateTimeInput: 'NativeDateTimeInput' }));
jest.mock('./components/native/NativePdfView', () => ({ NativePdfView: 'NativePdfView' }));
jest.mock('react-native-safe-area-context', () => ({ SafeAreaProvider: 'SafeAreaProvider' }));

function setCurrentTime(isoTime: string): void {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTime));
}

function listPendingFireTimes(): string[] {
    return [...notificationCenter.pendingRequests.values()].map(({ trigger }) =>
        new Date(trigger.timestamp).toISOString(),
    );
}

function killProcess(): void {
    removeNativeListeners();
    clearLastResponse();
    setAppState('background');
}

/** Evaluates the bundle in a new JavaScript runtime, and mounts nothing. */
function startRuntime() {
    jest.resetModules();
    // Hooks work only with the React instance of the test renderer.
    jest.doMock('react', () => React);
    const registerComponent = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerComponent');
    jest.requireActual('./index');
    const componentProviders = Object.fromEntries(registerComponent.mock.calls);

    async function mountRoot(appKey: string, rootType: string): Promise<AppDependencies> {
        const { root } = await renderAsync(React.createElement(componentProviders[appKey]()));
        return root.findByType('SafeAreaProvider').findByType(rootType).props.dependencies;
    }

    return { appKeys: Object.keys(componentProviders), mountRoot };
}

/** Mounts the main root and runs its launch sequence. */
async function openApp(runtime = startRuntime()) {
    setAppState('active');
    const { loadServices } = await runtime.mountRoot('main', 'AppRoot');
    const services = await loadServices();
    await services.maintenanceService.runMaintenance('launch');
    await services.waitUntilIdle();
    return services;
}

/** Saves an item at 09:00, and delivers its 10:00 reminder. The time is then 10:05. */
async function openAppWithDeliveredReminder() {
    setCurrentTime('2027-01-13T09:00:00Z');
    const services = await openApp();
    const { entries } = await services.captureService.prepareCapture({ text: 'https://example.com/' });
    const { savedItemIds } = await services.captureService.saveEntries({
        entries,
        remindAt: Date.parse('2027-01-13T10:00:00Z'),
    });
    await services.waitUntilIdle();
    const [notificationId] = notificationCenter.pendingRequests.keys();
    deliverNotification(notificationId);
    setCurrentTime('2027-01-13T10:05:00Z');
    return { services, itemId: savedItemIds[0], notificationId };
}

describe('roots', () => {
    it('registers the capture root only on Android', () => {
        expect(startRuntime().appKeys).toEqual(IS_ANDROID ? ['main', 'capture'] : ['main']);
    });

    it('passes the native views to the main root', async () => {
        expect(await startRuntime().mountRoot('main', 'AppRoot')).toMatchObject({
            PdfView: 'NativePdfView',
            DateTimeInput: 'NativeDateTimeInput',
        });
    });

    describeOnPlatform('android', () => {
        it('passes the same dependencies to both roots', async () => {
            const { mountRoot } = startRuntime();

            expect(await mountRoot('capture', 'CaptureRoot')).toBe(await mountRoot('main', 'AppRoot'));
        });
    });
});

describe.each(['foreground', 'background', 'killed'])('an action in app state %s', (appState) => {
    /** Presses the button at 10:05, with every delivery that the platform makes, and opens the app at 10:20. */
    async function pressActionAndOpenApp(type: 'done' | 'snooze1h') {
        const { services, itemId, notificationId } = await openAppWithDeliveredReminder();
        if (appState === 'background') setAppState('background');
        if (appState === 'killed') killProcess();

        const taskPayload = respondToNotification(notificationId, type);
        const headlessRuntime = IS_ANDROID && appState === 'killed' ? startRuntime() : undefined;
        if (IS_ANDROID && appState !== 'foreground') await executeTask('notification', taskPayload);
        else await services.waitUntilIdle();
        const fireTimesBeforeOpening = listPendingFireTimes();

        setCurrentTime('2027-01-13T10:20:00Z');
        const currentServices = appState === 'killed' ? await openApp(headlessRuntime) : services;
        await currentServices.maintenanceService.runMaintenance('foreground');
        await currentServices.waitUntilIdle();
        return { item: await currentServices.itemService.getItem(itemId), fireTimesBeforeOpening };
    }

    it('completes the item at the time of "Done"', async () => {
        const { item } = await pressActionAndOpenApp('done');

        expect(item).toMatchObject({ status: 'completed', completedAt: Date.parse('2027-01-13T10:05:00Z') });
    });

    it('snoozes the item once, from the time of "Snooze 1h"', async () => {
        const { item } = await pressActionAndOpenApp('snooze1h');

        expect(item).toMatchObject({ snoozeCount: 1, remindAt: Date.parse('2027-01-13T11:05:00Z') });
    });

    it('schedules the snoozed reminder before the app is opened', async () => {
        const { fireTimesBeforeOpening } = await pressActionAndOpenApp('snooze1h');

        expect(fireTimesBeforeOpening).toEqual(['2027-01-13T11:05:00.000Z']);
    });

    it('adds no second snoozed reminder when the app is opened', async () => {
        await pressActionAndOpenApp('snooze1h');

        expect(listPendingFireTimes()).toEqual(['2027-01-13T11:05:00.000Z']);
    });

    it('leaves no notification in the tray', async () => {
        await pressActionAndOpenApp('done');

        expect(notificationCenter.presentedRequests.size).toBe(0);
    });
});

it('reports a cold-start tap once', async () => {
    const { itemId, notificationId } = await openAppWithDeliveredReminder();
    const listener = jest.fn();
    killProcess();

    respondToNotification(notificationId, 'tap');
    const services = await openApp();
    services.notificationResponseService.subscribeToTaps(listener);
    await services.maintenanceService.runMaintenance('foreground');
    await services.waitUntilIdle();

    expect(listener.mock.calls).toEqual([[{ type: 'tap', notificationId, itemId }]]);
});

it('registers the notification task only on Android', async () => {
    await openApp();

    expect(taskManager.registeredTasks.has('notification')).toBe(IS_ANDROID);
});

describe('background task', () => {
    it('is registered with an interval of 360 minutes', async () => {
        await openApp();

        expect(taskManager.registeredTasks.get('background')?.options).toEqual({ minimumInterval: 360 });
    });

    it('sweeps an expired item in a runtime with no root', async () => {
        await openAppWithDeliveredReminder();
        killProcess();
        setCurrentTime('2027-01-21T09:00:00Z');

        startRuntime();
        await executeTask('background');

        expect(await databaseStorage.databaseFile.getOpenDatabase().getAllAsync('SELECT id FROM items', [])).toEqual(
            [],
        );
    });

    it('dismisses the notification of the expired item before it finishes', async () => {
        await openAppWithDeliveredReminder();
        setCurrentTime('2027-01-21T09:00:00Z');

        await executeTask('background');

        expect(notificationCenter.presentedRequests.size).toBe(0);
    });

    it('uses the database connection of the running app', async () => {
        await openApp();

        await executeTask('background');

        expect(sqlite.openDatabaseAsync).toHaveBeenCalledTimes(1);
    });

    it('reports success', async () => {
        await openApp();

        expect(await executeTask('background')).toBe(BackgroundTaskResult.Success);
    });

    it('reports failure when the database cannot be opened', async () => {
        await openApp();
        killProcess();
        jest.spyOn(console, 'error').mockImplementation();
        sqlite.openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));

        startRuntime();

        expect(await executeTask('background')).toBe(BackgroundTaskResult.Failed);
    });
});
