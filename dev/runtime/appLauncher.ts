import { flushSync } from 'react-dom';
import type { AppDependencies } from '../../app/appDependencies';
import type { Services } from '../../services/createServices';
import type { DeviceAdapters } from '../../services/interfaces/deviceAdapters';
import { SECOND_MS } from '../../utils/durations';
import { loadBrowserDevice } from '../browser/browserDevice';
import { waitForPaint } from '../browser/timers';
import type { FakeDevice } from '../fakes/fakeDevice';
import { injectRenderFault } from './injectRenderFault';
import { useLaunchStore } from './launchStore';

const TICK_INTERVAL_MS = SECOND_MS;

interface AppProcess {
    device: FakeDevice;
    /** Null until the app has opened its database. */
    services: Services | null;
    tickIntervalId: number;
}

export interface AppLauncher {
    /** Stops the app if it runs, awaits `whileStopped`, starts the app, and resolves when its splash screen hides. */
    restartApp(whileStopped?: () => Promise<void> | void): Promise<void>;
    getDevice(): FakeDevice;
    getServices(): Services;
    /** Resolves when the services have no work left and the screen shows the result. */
    waitUntilIdle(): Promise<void>;
}

export function createAppLauncher(createDependencies: (adapters: DeviceAdapters) => AppDependencies): AppLauncher {
    let currentProcess: AppProcess | null = null;

    async function startApp() {
        const device = await loadBrowserDevice();
        // Delivers the notifications that came due while the page was closed.
        device.clock.emitTick();
        const tickIntervalId = window.setInterval(device.clock.emitTick, TICK_INTERVAL_MS);
        const appProcess: AppProcess = { device, services: null, tickIntervalId };
        currentProcess = appProcess;

        const dependencies = createDependencies(device);
        async function loadServices() {
            appProcess.services = await dependencies.loadServices();
            return injectRenderFault(appProcess.services);
        }
        await new Promise<void>((resolve) => {
            device.appLifecycle.hideSplashScreen = resolve;
            useLaunchStore.setState({ dependencies: { ...dependencies, loadServices } });
        });
        useLaunchStore.setState({ isSplashScreenVisible: false });
    }

    async function stopApp({ services, tickIntervalId }: AppProcess) {
        currentProcess = null;
        window.clearInterval(tickIntervalId);
        // The roots must unmount before the database closes.
        flushSync(() => useLaunchStore.setState(useLaunchStore.getInitialState()));
        await services?.closeServices();
    }

    return {
        async restartApp(whileStopped) {
            if (currentProcess) await stopApp(currentProcess);
            try {
                await whileStopped?.();
            } finally {
                await startApp();
            }
        },
        getDevice() {
            if (!currentProcess) throw new Error('The app is not running');
            return currentProcess.device;
        },
        getServices() {
            if (!currentProcess?.services) throw new Error('The app has not opened its database');
            return currentProcess.services;
        },
        async waitUntilIdle() {
            await currentProcess?.services?.waitUntilIdle();
            await waitForPaint();
        },
    };
}
