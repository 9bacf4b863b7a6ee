import { createServices, type Services } from '../../services/createServices';
import { loadBrowserDevice } from '../browser/browserDevice';
import { createSharePayload } from '../browser/encodedFiles';
import type { ItemSeed } from '../controls/devControlsTypes';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';

interface SeedStep {
    offsetMs: number;
    runStep(): Promise<void>;
}

function createSeedSteps(
    seed: ItemSeed,
    { captureService, itemService }: Services,
    fileStorage: FakeFileStorage,
    now: number,
): SeedStep[] {
    let itemIds: string[] = [];

    async function saveContent() {
        const { entries, refusals } = await captureService.prepareCapture(
            createSharePayload(seed.content, fileStorage),
        );
        const { savedItemIds, failures } = await captureService.saveEntries({
            entries,
            remindAt: now + seed.remindOffsetMs,
            title: seed.content.title,
        });
        const [failure] = [...refusals, ...failures];
        if (failure) throw new Error(`Saving a seed failed with code ${failure.code}`);
        itemIds = savedItemIds;
    }

    const saveStep = { offsetMs: seed.createdOffsetMs, runStep: saveContent };
    if (seed.completedOffsetMs === undefined) return [saveStep];
    return [saveStep, { offsetMs: seed.completedOffsetMs, runStep: () => itemService.completeItems(itemIds) }];
}

/** Replays the history of `seeds` through the services, in chronological order. The app must be stopped. */
export async function saveItemSeeds(seeds: ItemSeed[]): Promise<void> {
    const device = await loadBrowserDevice();
    const services = await createServices(device);
    const { clock, fileStorage } = device;
    const now = clock.getCurrentTime();
    const steps = seeds
        .flatMap((seed) => createSeedSteps(seed, services, fileStorage, now))
        .sort((first, second) => first.offsetMs - second.offsetMs);

    try {
        for (const step of steps) {
            clock.advanceClock(now + step.offsetMs - clock.getCurrentTime());
            await step.runStep();
            await services.waitUntilIdle();
        }
    } finally {
        await services.closeServices();
    }
}
