import { registerRootComponent } from 'expo';
import type { AppDependencies } from '../app/appDependencies';
import { createServiceLoader } from '../services/createServices';
import type { DeviceAdapters } from '../services/interfaces/deviceAdapters';
import { createDevControls } from './controls/createDevControls';
import { createAppLauncher } from './runtime/appLauncher';
import { startPreview } from './runtime/startPreview';
import { PreviewPage } from './shell/PreviewPage';
import { PreviewDateTimeInput } from './views/PreviewDateTimeInput';
import { PreviewPdfView } from './views/PreviewPdfView';

function createDependencies(adapters: DeviceAdapters): AppDependencies {
    return {
        adapters,
        loadServices: createServiceLoader(adapters),
        PdfView: PreviewPdfView,
        DateTimeInput: PreviewDateTimeInput,
    };
}

const launcher = createAppLauncher(createDependencies);

window.devControls = createDevControls(launcher, startPreview(launcher));
registerRootComponent(PreviewPage);
