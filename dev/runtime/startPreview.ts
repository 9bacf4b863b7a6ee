import { acquireTabLock } from '../browser/tabLock';
import { buildSampleSeeds } from '../samples/sampleSeeds';
import type { AppLauncher } from './appLauncher';
import { useDeviceStore } from './deviceStore';
import { eraseDevice } from './eraseDevice';
import { saveItemSeeds } from './saveItemSeeds';

async function installSamplesOnce() {
    if (useDeviceStore.getState().isInstalled) return;
    // A reload may have interrupted an earlier attempt.
    await eraseDevice();
    await saveItemSeeds(await buildSampleSeeds());
    useDeviceStore.setState({ isInstalled: true });
}

export async function startPreview(launcher: AppLauncher): Promise<void> {
    await acquireTabLock();
    // The tab that held the lock may have changed the stored state.
    await useDeviceStore.persist.rehydrate();
    await launcher.restartApp(installSamplesOnce);
}
