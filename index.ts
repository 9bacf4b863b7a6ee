import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppDependencies } from './app/appDependencies';
import { AppRoot } from './app/AppRoot';
import { CaptureRoot } from './app/CaptureRoot';
import { NativeDateTimeInput } from './components/native/NativeDateTimeInput';
import { NativePdfView } from './components/native/NativePdfView';
import { createDeviceAdapters } from './services/adapters/createDeviceAdapters';
import { registerMaintenanceTask, registerNotificationActionTask } from './services/adapters/headlessTasks';
import { createServiceLoader } from './services/createServices';

const adapters = createDeviceAdapters();
// Both roots and both tasks share this loader, and therefore one database connection.
const loadServices = createServiceLoader(adapters);
const dependencies: AppDependencies = {
    adapters,
    loadServices,
    PdfView: NativePdfView,
    DateTimeInput: NativeDateTimeInput,
};

function createEntryComponent(Root: ComponentType<{ dependencies: AppDependencies }>) {
    return function EntryComponent() {
        return createElement(SafeAreaProvider, null, createElement(Root, { dependencies }));
    };
}

registerRootComponent(createEntryComponent(AppRoot));

registerMaintenanceTask(async () => {
    const services = await loadServices();
    await services.maintenanceService.runMaintenance('backgroundTask');
    await services.waitUntilIdle();
});

if (Platform.OS === 'android') {
    AppRegistry.registerComponent('capture', () => createEntryComponent(CaptureRoot));

    registerNotificationActionTask(adapters.clock, async (action) => {
        const services = await loadServices();
        await services.notificationResponseService.handleResponse(action);
        await services.waitUntilIdle();
    });
}
