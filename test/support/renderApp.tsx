import './screenTestHooks';
import { act, renderAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import type { AppDependencies } from '../../app/appDependencies';
import { listStoredItems } from '../../dev/runtime/listStoredItems';
import type { NotificationResponse } from '../../services/interfaces/notifier';
import type { SharePayload } from '../../utils/captureTypes';
import type { Item, ListStatus } from '../../utils/itemTypes';
import { createTestContext, type TestContext } from './createTestContext';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { FakePdfView } from './FakePdfView';
import { MountedRoots, type MountState } from './MountedRoots';
import { runInteraction } from './userActions';

/** One process of the app: its services, its fake device and the system events that reach its roots. */
export type TestApp = Omit<TestContext, 'relaunchApp'> &
    Awaited<ReturnType<typeof createSystemControls>> & {
        dependencies: AppDependencies;
        listItems(status?: ListStatus): Promise<Item[]>;
        /** Ends the process, calls `onTerminated`, and opens the app in a new process. */
        relaunchApp(onTerminated?: () => unknown): Promise<TestApp>;
    };

async function createSystemControls(context: TestContext, dependencies: AppDependencies) {
    const { appLifecycle, captureActivity, clock, notifier, shareReceiver } = context;
    const mountStore = createStore<MountState>(() => ({ isAppRootMounted: false, isCaptureRootMounted: false }));
    const { unmountAsync } = await renderAsync(<MountedRoots dependencies={dependencies} mountStore={mountStore} />);

    if (captureActivity) {
        const { finishActivity } = captureActivity;
        captureActivity.finishActivity = () => {
            finishActivity();
            mountStore.setState({ isCaptureRootMounted: false });
        };
    }

    return {
        unmountRoots: unmountAsync,
        openApp: () => runInteraction(() => mountStore.setState({ isAppRootMounted: true })),
        setForeground: (isInForeground: boolean) => runInteraction(() => appLifecycle.setForeground(isInForeground)),

        /** Moves the device clock. Timeouts and animations follow `advanceTimers` instead. */
        advanceClock: (durationMs: number) => act(async () => clock.advanceClock(durationMs)),

        /** Mounts the root that receives shares on this platform: CaptureRoot on Android, AppRoot on iOS. */
        shareContent: (payload: SharePayload, { isProvisional = false } = {}) =>
            runInteraction(() => {
                shareReceiver.emitShare(payload, isProvisional);
                mountStore.setState(captureActivity ? { isCaptureRootMounted: true } : { isAppRootMounted: true });
            }),

        respondToLatestNotification(type: NotificationResponse['type']) {
            const notification = notifier.listDeliveredNotifications().at(-1);
            if (!notification) throw new Error(`No delivered notification exists for response type ${type}`);
            return runInteraction(() => notifier.respondToNotification(notification.notificationId, type));
        },
    };
}

async function startProcess(context: TestContext): Promise<TestApp> {
    const { device, fileStorage, itemService, services } = context;
    const dependencies: AppDependencies = {
        adapters: device,
        loadServices: async () => services,
        PdfView: (props) => <FakePdfView {...props} fileStorage={fileStorage} />,
        DateTimeInput: FakeDateTimeInput,
    };
    const systemControls = await createSystemControls(context, dependencies);

    return {
        ...context,
        ...systemControls,
        dependencies,
        listItems: (status = 'active') => listStoredItems(itemService, status),
        async relaunchApp(onTerminated) {
            await systemControls.unmountRoots();
            await services.closeServices();
            await onTerminated?.();
            const app = await startProcess(await context.relaunchApp({ skipMaintenance: true }));
            await app.openApp();
            return app;
        },
    };
}

/** Starts a fresh install, with no root mounted, on Wednesday 13 January 2027 at 10:00 UTC. */
export async function createTestApp(): Promise<TestApp> {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    return startProcess(await createTestContext({ platform, skipMaintenance: true }));
}

/** Starts a fresh install, runs `prepareApp` and mounts AppRoot. */
export async function renderApp(prepareApp?: (app: TestApp) => unknown): Promise<TestApp> {
    const app = await createTestApp();
    await prepareApp?.(app);
    await app.openApp();
    return app;
}
