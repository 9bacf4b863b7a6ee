import { Mutex } from 'async-mutex';
import { executeBrowserSql } from '../browser/browserDatabase';
import { showActivity } from '../browser/browserDevice';
import type { AppLauncher } from '../runtime/appLauncher';
import { useDeviceStore } from '../runtime/deviceStore';
import { eraseDevice } from '../runtime/eraseDevice';
import { useLaunchStore } from '../runtime/launchStore';
import { saveItemSeeds } from '../runtime/saveItemSeeds';
import { buildSampleContent } from '../samples/sampleContents';
import { buildSampleSeeds } from '../samples/sampleSeeds';
import type { DevControls } from './devControlsTypes';
import {
    advanceDeviceClock,
    applyDeviceOptions,
    changePermission,
    listItems,
    listScheduledNotifications,
    respondToNotification,
    shareContent,
} from './deviceCommands';

/** No call runs before `firstLaunch` has resolved. */
export function createDevControls(launcher: AppLauncher, firstLaunch: Promise<void>): DevControls {
    const { getDevice, getServices, restartApp, waitUntilIdle } = launcher;
    const mutex = new Mutex();

    function runCommand(command: () => unknown): Promise<void> {
        return mutex.runExclusive(async () => {
            await firstLaunch;
            await command();
            await waitUntilIdle();
        });
    }

    function runQuery<Result>(query: () => Result | Promise<Result>): Promise<Result> {
        return mutex.runExclusive(async () => {
            await firstLaunch;
            await waitUntilIdle();
            return query();
        });
    }

    return {
        resetDevice: (options) => runCommand(() => restartApp(() => eraseDevice(options))),
        relaunchApp: () => runCommand(() => restartApp()),
        setDeviceOptions: (options) => runCommand(() => restartApp(() => applyDeviceOptions(options))),
        setFaults: (faults) => runCommand(() => useDeviceStore.setState(faults)),
        setForeground: (isInForeground) =>
            runCommand(() => showActivity(isInForeground ? 'main' : 'sendingApp', getDevice().appLifecycle)),
        advanceClock: (durationMs) => runCommand(() => advanceDeviceClock(getDevice(), durationMs)),

        seedItems: (seeds) => runCommand(() => restartApp(() => saveItemSeeds(seeds))),
        seedSampleItems: () => runCommand(() => restartApp(async () => saveItemSeeds(await buildSampleSeeds()))),
        executeSql: (sql) => runCommand(() => restartApp(() => executeBrowserSql(sql))),
        shareContent: (content) => runCommand(() => shareContent(getDevice(), content)),
        shareSample: (name) => runCommand(async () => shareContent(getDevice(), await buildSampleContent(name))),
        setClipboardText: (clipboardText) => runCommand(() => useLaunchStore.setState({ clipboardText })),
        removeStoredFile: (path) => runCommand(() => getDevice().fileStorage.deleteFile(path)),

        setPermissionStatus: (status) =>
            runCommand(() => changePermission(getDevice(), (notifier) => notifier.setPermissionStatus(status))),
        setExactAlarmStatus: (status) =>
            runCommand(() => changePermission(getDevice(), (notifier) => notifier.setExactAlarmStatus(status))),
        respondToNotification: (notificationId, type) =>
            runCommand(() => respondToNotification(getDevice(), notificationId, type)),

        listItems: () => runQuery(() => listItems(getServices())),
        listScheduledNotifications: () => runQuery(() => listScheduledNotifications(getDevice())),
        listPresentedNotifications: () => runQuery(() => getDevice().notifier.listPresentedNotifications()),
        listStoredFiles: () => runQuery(() => getDevice().fileStorage.listFiles('items')),
        listOpenedUrls: () => runQuery(() => getDevice().externalApps.openedUrls),
    };
}
