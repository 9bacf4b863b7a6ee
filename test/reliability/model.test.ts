import * as fc from 'fast-check';

import type { DevicePlatform } from '../../dev/fakes/fakeNotifierTypes';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { createTestContext } from '../support/createTestContext';
import { ModelRun } from './support/modelRun';
import { stepArbitrary, STEPS } from './support/modelSteps';

/** The total over the four tests. */
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 1);

jest.setTimeout(MINUTE_MS + RUN_COUNT * SECOND_MS);

async function startWithSmallLimit(platform: DevicePlatform, freeSlotCount: number): Promise<ModelRun> {
    return new ModelRun(await createTestContext({ platform, maxPendingCount: freeSlotCount }));
}

async function startNearPlatformLimit(platform: DevicePlatform, freeSlotCount: number): Promise<ModelRun> {
    const run = new ModelRun(await createTestContext({ platform }));
    const itemCount = run.context.notifier.maxPendingCount - freeSlotCount;
    for (let index = 1; index <= itemCount; index += 1)
        run.model.saveItem(`seed-${index}`, run.now + index * HOUR_MS, run.now);
    await run.context.seedItems(itemCount, (index) => run.model.items[index]);
    return run;
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    it.each([
        { description: 'a pending limit of 2 to 5', startRun: startWithSmallLimit, runFraction: 0.48 },
        { description: "the platform's pending limit", startRun: startNearPlatformLimit, runFraction: 0.02 },
    ])('random sequences match the model under $description', async ({ startRun, runFraction }) => {
        const freeSlotCounts = fc.integer({ min: 2, max: 5 });
        const sequences = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });

        const property = fc.asyncProperty(freeSlotCounts, sequences, async (freeSlotCount, steps) => {
            const run = await startRun(platform, freeSlotCount);
            for (const { name, ...parameters } of steps) await STEPS[name](run, parameters);
            await run.openApp();
            await run.stopApp();
        });

        await fc.assert(property, { seed: SEED, numRuns: Math.ceil(RUN_COUNT * runFraction) });
    });
});
